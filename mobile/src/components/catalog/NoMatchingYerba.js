import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

export function NoMatchingYerba({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      artwork="sprigs"
      title={t('brands.noMatchTitle')}
      message={t('brands.noMatchMessage')}
      actions={[{ label: t('brands.showAll'), onPress: onClear }]}
    />
  );
}
