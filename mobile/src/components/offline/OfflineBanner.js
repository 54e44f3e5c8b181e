import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../ui';

/** Renders nothing while the app is online. */
export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Notice tone="warning" icon="cloud-offline-outline" message={message ?? t('offline.banner')} />
  );
}
