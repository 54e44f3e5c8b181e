import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenTarget } from '../moderation/useOpenTarget';
import { useOpenReport } from '../reports/useOpenReport';
import { IconButton, useActionSheet } from '../ui';
import { useBlockAction } from '../users/useBlockAction';

/**
 * The "…" menu of any piece of content. It adds Moderate, Report and Block where they apply.
 *
 * @param {object} props Also takes the `variant` and `color` of `IconButton`.
 * @param {{type: import('../../api/schema').TargetType, id: string}} props.target
 * @param {import('../../api/schema').UserSummary} [props.author] Omitted where it is not public.
 * @param {import('../ui/ActionSheet').Action[]} [props.actions] Those specific to this content.
 * @param {() => void} [props.onBlocked]
 */
export function ContentMenuButton({
  title,
  target,
  author,
  actions = [],
  onBlocked,
  variant = 'plain',
  color = 'onSurfaceVariant',
}) {
  const { t } = useTranslation();
  const { showActions } = useActionSheet();
  const user = useCurrentUser();
  const openTarget = useOpenTarget();
  const openReport = useOpenReport(target.type, target.id);
  const blockAction = useBlockAction(author, { onBlocked });
  const isAuthor = user !== null && user.id === author?.id;

  const menuActions = [
    ...actions,
    user?.isModerator && {
      label: t('moderation.moderate'),
      icon: 'shield-checkmark-outline',
      onPress: () => openTarget(target.type, target.id),
    },
    !isAuthor && { label: t('reports.action'), icon: 'flag-outline', onPress: openReport },
    blockAction,
  ].filter(Boolean);

  if (menuActions.length === 0) return null;
  return (
    <IconButton
      variant={variant}
      icon="ellipsis-horizontal"
      color={color}
      label={t('common.moreOptions')}
      onPress={() => showActions({ title, actions: menuActions })}
    />
  );
}
