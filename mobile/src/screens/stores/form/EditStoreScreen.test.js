import { screen } from '@testing-library/react-native';

import { EditStoreScreen } from './EditStoreScreen';
import { getRequestBodies, mockApi, mockList } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/render';
import { buildCity, buildStore } from '../../../../test/storeFactories';

it.each([true, false])(
  'keeps the other fields of a store with isApproximate=%s',
  async (isApproximate) => {
    mockApi.onAny('/stores/store-1').reply(200, buildStore({ isApproximate }));
    await renderScreen(EditStoreScreen, { params: { storeId: 'store-1' } });

    await fillField('Name', 'Casa Azul');
    await pressButton('Save changes');

    expect(getRequestBodies('put', '/stores/store-1')).toEqual([
      {
        name: 'Casa Azul',
        type: 'tea_shop',
        address: 'Verdi 48',
        lat: 41.4043,
        lng: 2.1636,
        isApproximate,
        website: '',
        hours: { wed: [{ open: '09:30', close: '20:00' }] },
      },
    ]);
  },
);

it('warns when the new address of an approximate store is in another city', async () => {
  mockApi.onGet('/stores/store-1').reply(200, buildStore({ isApproximate: true }));
  await renderScreen(EditStoreScreen, { params: { storeId: 'store-1' } });
  mockList('/cities', [buildCity()]);

  await fillField('Address', 'Sarandí 420, Montevideo');

  expect(await screen.findByText(/says Montevideo, but the city is Barcelona/)).toBeOnTheScreen();
});
