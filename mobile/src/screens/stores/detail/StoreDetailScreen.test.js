import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { StoreDetailScreen } from './StoreDetailScreen';
import { buildBrand, buildVariant, NOW } from '../../../../test/factories';
import { mockApi, mockList } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/render';
import { buildOnlineStore, buildStore } from '../../../../test/storeFactories';

const DIRECTIONS_URL = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  android: 'geo:0,0?q=',
});
const stockedStore = buildStore({
  brands: [{ variant: buildVariant(), confirmedAt: '2027-03-05T12:00:00Z' }],
});

function renderStore(store, options) {
  mockApi.onGet(`/stores/${store.id}`).reply(200, store);
  return renderScreen(StoreDetailScreen, { params: { storeId: store.id }, ...options });
}

it.each([
  ['Open until 20:00', {}],
  ['9:30–20:00', {}],
  ['Last confirmed 7 March 2027', {}],
  ['Closed until Sat 10:00', { hours: { sat: [{ open: '10:00', close: '14:00' }] } }],
  ['Hours unknown', { hours: null }],
  [
    'New here. It needs 2 more drinkers to confirm it.',
    { status: 'pending', missingConfirmationCount: 2 },
  ],
  ['Drinkers report that this store has closed for good.', { status: 'closed' }],
  ['The pin is approximate. Directions use the address.', { isApproximate: true }],
])('shows "%s"', async (expected, overrides) => {
  await renderStore(buildStore(overrides));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('hands the coordinates to the maps app', async () => {
  await renderStore(buildStore());

  await pressButton('Directions');

  expect(openURL).toHaveBeenCalledWith(`${DIRECTIONS_URL}41.4043,2.1636`);
});

it('hands over the encoded address and city of an approximate store', async () => {
  await renderStore(buildStore({ isApproximate: true, address: 'Verdi & Or #4' }));

  await pressButton('Directions');

  expect(openURL).toHaveBeenCalledWith(`${DIRECTIONS_URL}Verdi%20%26%20Or%20%234%2C%20Barcelona`);
});

it('opens the website of an online store', async () => {
  await renderStore(buildOnlineStore());

  await pressButton('Website');

  expect(openURL).toHaveBeenCalledWith('https://gourdpost.example/');
});

it('shows the new date after a confirmation', async () => {
  mockApi.onPost('/stores/store-1/confirmations').reply(200, buildStore({ lastConfirmedAt: NOW }));
  await renderStore(buildStore());

  await pressButton("It's still here");

  expect(screen.getByText('Last confirmed 10 March 2027')).toBeOnTheScreen();
});

it('asks a guest to sign in before confirming', async () => {
  const { onNavigate } = await renderStore(buildStore(), { user: null });

  await pressButton("It's still here");

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});

it('lists a suggested brand with its date', async () => {
  mockList('/brands', [buildBrand()]);
  mockApi
    .onPost('/stores/store-1/brands', { variantId: 'variant-tradicional' })
    .reply(200, stockedStore);
  await renderStore(buildStore());

  await pressButton('Suggest brand');
  await pressButton('Canarias Tradicional');

  expect(screen.getByLabelText('Canarias Tradicional, confirmed 5 days ago')).toBeOnTheScreen();
});

it('removes a brand that the server dropped after "Not here anymore"', async () => {
  mockApi.onPost('/stores/store-1/brands/variant-tradicional/absences').reply(200, buildStore());
  await renderStore(stockedStore);

  await pressButton(/Canarias Tradicional/);
  await pressButton('Not here anymore');

  expect(screen.getByText(/No brands listed yet/)).toBeOnTheScreen();
});

it('offers no stock confirmation at a closed store', async () => {
  await renderStore({ ...stockedStore, status: 'closed' });

  await pressButton(/Canarias Tradicional/);

  expect(screen.queryByText('Still here')).toBeNull();
});

it.each([true, false])('offers editing according to canEdit=%s', async (canEdit) => {
  await renderStore(buildStore({ canEdit }));

  await pressButton('More options');

  expect(screen.queryAllByText('Edit store')).toHaveLength(canEdit ? 1 : 0);
});

it('says when the store does not exist', async () => {
  mockApi.onGet('/stores/missing').reply(404, { code: 'store_not_found' });

  await renderScreen(StoreDetailScreen, { params: { storeId: 'missing' } });

  expect(screen.getByText('This store is no longer listed.')).toBeOnTheScreen();
});

it('lists wishlist variants first and marks them', async () => {
  const serena = buildVariant({ id: 'variant-serena', name: 'Serena' });
  mockList('/me/wishlist', [serena]);

  await renderStore(
    buildStore({ brands: [...stockedStore.brands, { variant: serena, confirmedAt: NOW }] }),
  );

  const [firstTile, secondTile] = screen.getAllByRole('button', { name: /^Canarias/ });
  expect(firstTile).toHaveAccessibleName(/^Canarias Serena.*To try$/);
  expect(secondTile).not.toHaveAccessibleName(/To try/);
});
