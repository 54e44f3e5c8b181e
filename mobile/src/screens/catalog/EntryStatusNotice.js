import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';

/** Says why a brand, or its selected variant, is not listed for everyone. */
export function EntryStatusNotice({ brand, variant }) {
  const { t } = useTranslation();
  if (brand.hidden || variant?.hidden) {
    return <Notice tone="warning" icon="eye-off-outline" message={t('common.hiddenByModerator')} />;
  }
  if ([brand.status, variant?.status].includes('pending')) {
    return <Notice tone="warning" icon="time-outline" message={t('catalogForm.pendingNotice')} />;
  }
  return null;
}
