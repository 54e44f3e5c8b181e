import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/LocaleProvider';
import { formatWebsite, SEARCH_RADIUS_KM } from '../../lib/stores';

/**
 * One line about a search result, such as "Tea shop · 650 m · confirmed 3 days ago".
 * @param {import('../../api/schema').StoreMatch} store
 */
export function useStoreSummary(store, { showsType, confirmedAt }) {
  const { t } = useTranslation();
  const { formatDistance, formatRelativeTime } = useLocale();
  const isOnline = store.type === 'online';
  const hasDistance = store.distanceKm !== null;
  const isNearby = hasDistance && store.distanceKm <= SEARCH_RADIUS_KM;

  return [
    isOnline ? formatWebsite(store.website) : showsType && t(`stores.types.${store.type}`),
    !isNearby && store.cityName,
    hasDistance &&
      (isNearby && store.isApproximate
        ? t('stores.approximate')
        : formatDistance(store.distanceKm)),
    confirmedAt && t('stores.confirmedAgo', { time: formatRelativeTime(confirmedAt, 'long') }),
  ]
    .filter(Boolean)
    .join(' · ');
}
