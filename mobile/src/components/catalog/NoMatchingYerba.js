import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';
import { useAddYerba } from './useAddYerba';

export function NoMatchingYerba({ searchText = '', onClear, onAdded }) {
  const { t } = useTranslation();
  const addYerba = useAddYerba(onAdded);
  return (
    <EmptyState
      artwork="sprigs"
      title={t('brands.noMatchTitle')}
      message={t('brands.noMatchMessage')}
      actions={[
        { label: t('catalogForm.addTitle'), onPress: () => addYerba(searchText) },
        { label: t('brands.showAll'), onPress: onClear },
      ]}
    />
  );
}
