import { createFakeServices } from './fakeServices';
import { mockApi } from './mockApi';

export function buildCity(overrides) {
  return {
    id: 3441575,
    name: 'Montevideo',
    region: '',
    country: 'UY',
    lat: -34.90328,
    lng: -56.18816,
    timeZone: 'America/Montevideo',
    ...overrides,
  };
}

/** Has the fields of a search result and of the detail. It is open at the tests' current time. */
export function buildStore(overrides) {
  return {
    id: 'store-1',
    name: 'Casa Verde',
    type: 'tea_shop',
    status: 'active',
    lat: 41.4043,
    lng: 2.1636,
    isApproximate: false,
    address: 'Verdi 48',
    cityName: 'Barcelona',
    timeZone: 'Europe/Madrid',
    website: null,
    hours: { wed: [{ open: '09:30', close: '20:00' }] },
    lastConfirmedAt: '2027-03-07T12:00:00Z',
    distanceKm: 0.65,
    stockConfirmedAt: null,
    brands: [],
    missingConfirmationCount: 0,
    viewerConfirmedAt: null,
    canEdit: false,
    ...overrides,
  };
}

export function buildOnlineStore(overrides) {
  const location = {
    lat: null,
    lng: null,
    address: null,
    cityName: null,
    timeZone: null,
    distanceKm: null,
  };
  return buildStore({
    ...location,
    id: 'store-online',
    name: 'Gourd Post',
    type: 'online',
    website: 'https://gourdpost.example/',
    hours: null,
    ...overrides,
  });
}

export function mockStoreSearch(stores, { isTruncated = false } = {}) {
  mockApi.onGet('/stores').reply(({ params }) => {
    const items = stores.filter(({ type }) => (type === 'online') === (params.lat === undefined));
    return [200, { items, nextCursor: null, isTruncated }];
  });
}

export function createServicesWithoutPosition(status) {
  const services = createFakeServices();
  services.location.readPosition.mockResolvedValue({ status });
  return services;
}
