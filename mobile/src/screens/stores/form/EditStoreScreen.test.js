import { EditStoreScreen } from './EditStoreScreen';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/render';
import { buildStore } from '../../../../test/storeFactories';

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
