import { useTranslation } from 'react-i18next';

import { RequireModerator } from './RequireModerator';
import { useListActionsInfiniteQuery } from '../../api/moderation';
import { useOpenTarget } from '../../components/moderation/useOpenTarget';
import { EmptyState, ListRow, PagedList } from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';

const ACTION_ICONS = {
  approve: 'checkmark-circle-outline',
  reopen: 'lock-open-outline',
  unhide: 'eye-outline',
  reinstate: 'person-add-outline',
  dismiss: 'flag-outline',
  hide: 'eye-off-outline',
  suspend: 'person-remove-outline',
  edit: 'create-outline',
  merge: 'git-merge-outline',
};

/** @param {{action: import('../../api/schema').ActionResponse}} props */
function ActionRow({ action }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useLocale();
  const openTarget = useOpenTarget();
  const { type, moderator, targetType, targetId, targetName, survivorName, createdAt } = action;
  const name = survivorName
    ? t('moderation.log.mergedNames', { duplicate: targetName, survivor: survivorName })
    : targetName;
  const lines = [
    `${t(`moderation.types.${targetType}`)} · ${name}`,
    t('moderation.log.byline', {
      name: moderator?.displayName ?? t('moderation.log.formerModerator'),
      time: formatRelativeTime(createdAt, 'long'),
    }),
  ];
  return (
    <ListRow
      hasChevron
      icon={ACTION_ICONS[type]}
      title={t(`moderation.actions.${type}.done`)}
      subtitle={lines.join('\n')}
      onPress={() => openTarget(targetType, targetId)}
    />
  );
}

function ActionList() {
  const { t } = useTranslation();
  const actionsQuery = useListActionsInfiniteQuery();
  return (
    <PagedList
      isGrouped
      query={actionsQuery}
      renderItem={(action) => <ActionRow action={action} />}
      emptyState={
        <EmptyState
          artwork="thermos"
          title={t('moderation.log.emptyTitle')}
          message={t('moderation.log.emptyMessage')}
        />
      }
    />
  );
}

export function ActionLogScreen() {
  const { t } = useTranslation();
  return (
    <RequireModerator title={t('moderation.log.title')}>
      <ActionList />
    </RequireModerator>
  );
}
