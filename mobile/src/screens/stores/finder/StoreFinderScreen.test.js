import { fireEvent, screen } from '@testing-library/react-native';

import { StoreFinderScreen } from './StoreFinderScreen';
import { buildBrand, buildVariant } from '../../../../test/factories';
import { DEVICE_POSITION } from '../../../../test/fakeStoreServices';
import { getRequests, mockApi, mockList } from '../../../../test/mockApi';
import { changeAppState } from '../../../../test/realtime';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../../test/render';
import {
  buildCity,
  buildOnlineStore,
  buildStore,
  createServicesWithoutPosition,
  mockStoreSearch,
} from '../../../../test/storeFactories';

const getSearchParams = () => getRequests('get', '/stores').at(-1).params;
const queryPin = () => screen.queryByRole('button', { name: 'Casa Verde, Tea shop' });

async function resumeAtPosition(services, position) {
  await changeAppState('background');
  services.location.readPosition.mockResolvedValue({ status: 'available', position });
  await changeAppState('active');
  await advanceTime();
}

beforeEach(() => {
  mockStoreSearch([buildStore(), buildOnlineStore()]);
  mockList('/cities', [buildCity()]);
  mockList('/cities/suggestions', []);
});

it('searches 25 km around the position, rounded to 3 decimals', async () => {
  await renderScreen(StoreFinderScreen);

  expect(getSearchParams()).toEqual({ lat: 41.402, lng: 2.156, radius: 25 });
});

it('sends no token with a position or a city name', async () => {
  mockStoreSearch([]);
  await renderScreen(StoreFinderScreen);
  await pressButton(/Near you/);
  await fillField('Search a city or address', 'monte');
  await pressButton(/Montevideo/);

  const tokensByUrl = mockApi.history.get.map(({ url, headers }) => [
    url,
    headers.Authorization ?? null,
  ]);

  expect(Object.fromEntries(tokensByUrl)).toEqual({
    '/stores': null,
    '/stores/nearest': null,
    '/cities': null,
    '/cities/suggestions': null,
  });
});

it('shows a card for the selected store', async () => {
  await renderScreen(StoreFinderScreen);

  await pressButton('Casa Verde, Tea shop');

  expect(screen.getByText('Tea shop · 700 m · confirmed 3 days ago')).toBeOnTheScreen();
});

it("measures the card's distance from the user when the search is centered on the store", async () => {
  const store = buildStore({ distanceKm: 0 });
  mockStoreSearch([store]);

  await renderScreen(StoreFinderScreen, { params: { store } });

  expect(screen.getByText(/^Tea shop · 700 m/)).toBeOnTheScreen();
});

it("says that a list's distances are from the center of a selected area", async () => {
  await renderScreen(StoreFinderScreen, { params: { store: buildStore() } });

  await pressButton('Show as a list');

  expect(screen.getByText('Distances are from the center of the search.')).toBeOnTheScreen();
});

it('recenters a moved map on "Use my location"', async () => {
  await renderScreen(StoreFinderScreen);
  fireEvent(screen.getByTestId('map'), 'regionChange', { lat: 42, lng: 3, lngDelta: 0.1 });

  await pressButton('Use my location');

  expect(screen.getByTestId('map').props.region).toMatchObject({ lat: 41.402, lng: 2.156 });
});

it('follows the user to a new position after "Use my location"', async () => {
  const { services } = await renderScreen(StoreFinderScreen);
  await pressButton('Use my location');

  await resumeAtPosition(services, { lat: 52.52, lng: 13.405 });

  expect(getSearchParams()).toMatchObject({ lat: 52.52, lng: 13.405 });
});

it('splits a cluster on tap', async () => {
  mockStoreSearch([buildStore(), buildStore({ id: 'store-2', name: 'Tres Hojas', lng: 2.1626 })]);
  await renderScreen(StoreFinderScreen);
  fireEvent(screen.getByTestId('map'), 'regionChange', { ...DEVICE_POSITION, lngDelta: 4 });

  await pressButton('2 stores');

  expect(queryPin()).toBeOnTheScreen();
});

it('lists the stores of a cluster that share one position', async () => {
  mockStoreSearch([buildStore(), buildStore({ id: 'store-2', name: 'Tres Hojas' })]);
  await renderScreen(StoreFinderScreen);

  await pressButton('2 stores');

  expect(screen.getByText('Tres Hojas')).toBeOnTheScreen();
});

it('searches the area that the map was moved to', async () => {
  await renderScreen(StoreFinderScreen);
  fireEvent(screen.getByTestId('map'), 'regionChange', {
    lat: 41.98311,
    lng: 2.82493,
    lngDelta: 0.1,
  });

  await pressButton('Search this area');

  expect(getSearchParams()).toMatchObject({ lat: 41.983, lng: 2.825 });
});

it('sends the type and brand filters to the server', async () => {
  mockList('/brands', [buildBrand()]);
  await renderScreen(StoreFinderScreen);

  for (const label of ['Type', 'Café', 'Brand', 'Canarias']) {
    await pressControl(/button|radio/, label);
  }

  expect(getSearchParams()).toMatchObject({ type: 'cafe', brandId: 'brand-canarias' });
});

it('filters by a variant that was searched for by name', async () => {
  mockList('/brands', [buildBrand()]);
  await renderScreen(StoreFinderScreen);
  await pressButton('Brand');

  await fillField('Search brands and variants', 'tradicional');
  await pressButton('Canarias Tradicional');

  expect(getSearchParams().variantId).toBe('variant-tradicional');
});

describe('opened for a variant', () => {
  const params = { variantId: 'variant-tradicional' };

  it('names the variant on the filter chip', async () => {
    mockApi.onGet('/variants/variant-tradicional').reply(200, buildVariant());

    await renderScreen(StoreFinderScreen, { params });

    expect(await screen.findByText('Canarias Tradicional')).toBeOnTheScreen();
  });

  it('filters the search even when the variant fails to load', async () => {
    mockApi.onGet('/variants/variant-tradicional').reply(500);

    await renderScreen(StoreFinderScreen, { params });

    expect(getSearchParams().variantId).toBe('variant-tradicional');
  });
});

it('keeps only open stores with "Open now"', async () => {
  mockStoreSearch([
    buildStore(),
    buildStore({ id: 'unknown', hours: null }),
    buildStore({ id: 'closed', timeZone: 'Asia/Tokyo' }),
  ]);
  await renderScreen(StoreFinderScreen);

  await pressControl('checkbox', 'Open now');

  expect(screen.getByText('1 store in 25 km')).toBeOnTheScreen();
});

it('lists online stores without a map', async () => {
  await renderScreen(StoreFinderScreen);

  await pressControl('checkbox', 'Online');

  expect(screen.getByText('Gourd Post')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});

it('says when the limit cuts the list', async () => {
  mockStoreSearch([buildStore()], { isTruncated: true });
  await renderScreen(StoreFinderScreen);

  await pressButton('Show as a list');

  expect(screen.getByText(/Only the nearest/)).toBeOnTheScreen();
});

it('shows the count of a cut list as a lower bound', async () => {
  mockStoreSearch([buildStore(), buildStore({ id: 'store-2' })], { isTruncated: true });

  await renderScreen(StoreFinderScreen);

  expect(await screen.findByText('2+ stores in 25 km')).toBeOnTheScreen();
});

it('shows the nearest match when nothing is within 25 km', async () => {
  mockStoreSearch([]);
  mockApi.onGet('/stores/nearest').reply(200, buildStore({ distanceKm: 505 }));

  await renderScreen(StoreFinderScreen);

  expect(await screen.findByText('Tea shop · Barcelona · 505 km')).toBeOnTheScreen();
});

it('retries a failed search', async () => {
  mockApi.onGet('/stores').reply(500);
  await renderScreen(StoreFinderScreen);
  await screen.findByText("This didn't load");
  mockStoreSearch([buildStore()]);

  await pressButton('Retry');

  expect(queryPin()).toBeOnTheScreen();
});

it('gives the reason before it asks for the permission', async () => {
  const services = createServicesWithoutPosition('undetermined');
  await renderScreen(StoreFinderScreen, { services });
  expect(screen.getByText(/never saved with your account/)).toBeOnTheScreen();

  await pressButton('Use my location');

  expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
});

it.each(['denied', 'disabled', 'unavailable'])(
  'centers on a searched city when the position is %s',
  async (status) => {
    await renderScreen(StoreFinderScreen, { services: createServicesWithoutPosition(status) });

    await fillField('Search a city or address', 'monte');
    await pressButton(/Montevideo/);

    expect(screen.getByTestId('map').props.region).toMatchObject({
      lat: -34.90328,
      lng: -56.18816,
    });
  },
);

it('shows the map after the permission is granted in the system settings', async () => {
  const services = createServicesWithoutPosition('denied');
  await renderScreen(StoreFinderScreen, { services });

  await resumeAtPosition(services, DEVICE_POSITION);

  expect(await screen.findByText('1 store in 25 km')).toBeOnTheScreen();
});
