import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '../ui';

/** Returns a function that hands a URL to another app. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return (url) => openURL(url).catch(() => showToast(t('stores.noAppForLink'), 'error'));
}
