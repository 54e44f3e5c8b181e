import { Platform } from 'react-native';

import { matchesSearch } from './text';

export const SEARCH_RADIUS_KM = 25;

export const STORE_TYPE_ICONS = {
  latin_grocery: 'basket',
  tea_shop: 'leaf',
  health_food: 'nutrition',
  cafe: 'cafe',
  online: 'globe-outline',
  other: 'storefront',
};
export const STORE_TYPES = Object.keys(STORE_TYPE_ICONS);

export function formatWebsite(website) {
  return website.replace(/^https?:\/\/|\/$/g, '');
}

function getFullAddress({ address, cityName }) {
  return matchesSearch(address, cityName) ? address : `${address}, ${cityName}`;
}

/** An approximate position is only the city's center, so the maps app gets the address instead. */
export function buildDirectionsUrl(store) {
  const destination = store.isApproximate
    ? encodeURIComponent(getFullAddress(store))
    : `${store.lat},${store.lng}`;
  return Platform.OS === 'android'
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}
