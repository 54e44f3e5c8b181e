import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AddStoreScreen } from './AddStoreScreen';
import { buildBrand, buildVariant } from '../../../../test/factories';
import { getRequestBodies, getRequests, mockApi, mockList } from '../../../../test/mockApi';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../../test/render';
import { buildCity, buildStore } from '../../../../test/storeFactories';

async function renderFilledForm() {
  const result = await renderScreen(AddStoreScreen);
  await fillField('Name', 'Casa Verde');
  await fillField('Address', 'Sarandí 420, Montevideo');
  await screen.findByText('Uruguay');
  return result;
}

async function saveStore() {
  await pressButton('Save store');
  return getRequestBodies('post', '/stores')[0];
}

beforeEach(() => {
  mockList('/cities', [buildCity()]);
  mockList('/stores/duplicates', []);
  mockApi.onPost('/stores').reply(201, buildStore());
});

it('shows the saved store on the map', async () => {
  const { onNavigate } = await renderFilledForm();

  await saveStore();

  expect(onNavigate.mock.calls).toMatchObject([
    ['Home', { screen: 'Map', params: { store: { id: 'store-1' } } }],
  ]);
});

it('saves the center of a chosen city as approximate', async () => {
  mockList('/cities/suggestions', [buildCity({ name: 'Salto', lat: -31.38, lng: -57.96 })]);
  await renderFilledForm();

  await pressButton(/Uruguay/);
  await pressButton(/Salto/);

  expect(await saveStore()).toMatchObject({ lat: -31.38, lng: -57.96, isApproximate: true });
});

describe('in the pin step', () => {
  beforeEach(async () => {
    await renderFilledForm();
    await pressButton(/Set the pin/);
  });

  it("does not accept the city's center as the pin", () => {
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('saves the position that the map was moved to', async () => {
    fireEvent(screen.getByTestId('map'), 'regionChange', {
      lat: -34.9081,
      lng: -56.2062,
      lngDelta: 0.01,
    });
    await pressButton('Done');

    expect(await saveStore()).toMatchObject({ lat: -34.9081, lng: -56.2062, isApproximate: false });
  });

  it('checks for duplicates with the exact pin and no token', async () => {
    await pressButton("I'm here");
    await pressButton('Done');
    await saveStore();

    const [{ params, headers }] = getRequests('get', '/stores/duplicates');

    expect([params.lat, params.lng, headers.Authorization]).toEqual([
      41.402371,
      2.156419,
      undefined,
    ]);
  });
});

it('copies a split shift to the selected days', async () => {
  const intervals = [
    { open: '09:00', close: '13:00' },
    { open: '16:00', close: '21:30' },
  ];
  await renderFilledForm();

  await pressButton('Add opening hours');
  await fillField('Closes', '21:30');
  await pressButton('Add another shift');
  await pressControl('checkbox', 'Wednesday');
  await pressButton('Done');

  expect((await saveStore()).hours).toEqual({
    mon: intervals,
    tue: intervals,
    thu: intervals,
    fri: intervals,
  });
});

it('says when a shift ends after midnight', async () => {
  await renderScreen(AddStoreScreen);

  await pressButton('Add opening hours');
  await fillField('Closes', '02:00');

  expect(screen.getByText('Closes the next day')).toBeOnTheScreen();
});

it('saves the selected brands', async () => {
  mockList('/brands', [buildBrand()]);
  await renderFilledForm();

  await pressButton('Add a brand');
  await pressButton('Canarias Tradicional');

  expect((await saveStore()).variantIds).toEqual(['variant-tradicional']);
});

it('preselects the searched variant', async () => {
  await renderScreen(AddStoreScreen, { params: { variant: buildVariant() } });

  expect(screen.getByRole('button', { name: 'Remove Canarias Tradicional' })).toBeOnTheScreen();
});

it('repeats a timed-out request without a duplicate warning', async () => {
  mockApi.onPost('/stores').timeout();
  await renderFilledForm();
  const firstBody = await saveStore();
  mockList('/stores/duplicates', [buildStore()]);

  await pressButton('Retry');

  expect(getRequestBodies('post', '/stores')).toEqual([firstBody, firstBody]);
});

it('saves an online store without a location', async () => {
  await renderScreen(AddStoreScreen, { params: { isOnline: true } });
  await fillField('Name', 'Gourd Post');
  await fillField('Website', 'example.com');

  expect(await saveStore()).toEqual({
    name: 'Gourd Post',
    type: 'online',
    website: 'example.com',
    hours: null,
    variantIds: [],
    idempotencyKey: expect.any(String),
  });
});

it('requires no address after the type changes to online', async () => {
  await renderScreen(AddStoreScreen);
  await saveStore();
  if (Platform.OS === 'ios') await pressButton('Type, Latin grocery');

  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'online');
  await advanceTime();
  await fillField('Name', 'Gourd Post');
  await fillField('Website', 'example.com');

  expect(await saveStore()).toMatchObject({ type: 'online' });
});

describe('with a possible duplicate', () => {
  beforeEach(() => mockList('/stores/duplicates', [buildStore()]));

  it('opens the match without saving', async () => {
    const { onNavigate } = await renderFilledForm();
    expect(await saveStore()).toBeUndefined();

    await pressButton(/Verdi 48/);

    expect(onNavigate).toHaveBeenCalledWith('StoreDetail', { storeId: 'store-1' });
  });

  it('saves on "Save anyway"', async () => {
    await renderFilledForm();
    await saveStore();

    await pressButton('Save anyway');

    expect(getRequestBodies('post', '/stores')).toHaveLength(1);
  });
});

it.each([
  [422, { code: 'city_not_found', fields: ['address'] }, /Which city is this in/],
  [429, { code: 'daily_store_limit' }, /5 stores a day/],
])('shows the reason for a %i and keeps the form', async (status, error, expected) => {
  mockApi.onPost('/stores').reply(status, error);
  await renderFilledForm();

  await saveStore();

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Casa Verde');
});
