import { useTranslation } from 'react-i18next';

import { IconButton, useActionSheet } from '../ui';

/**
 * The "…" menu of any piece of content. Renders nothing without actions.
 * @param {{title: string, actions: import('../ui/ActionSheet').Action[], variant?: string, color?: string}} props
 */
export function ContentMenuButton({
  title,
  actions = [],
  variant = 'plain',
  color = 'onSurfaceVariant',
}) {
  const { t } = useTranslation();
  const { showActions } = useActionSheet();
  if (actions.length === 0) return null;
  return (
    <IconButton
      variant={variant}
      icon="ellipsis-horizontal"
      color={color}
      label={t('common.moreOptions')}
      onPress={() => showActions({ title, actions })}
    />
  );
}
