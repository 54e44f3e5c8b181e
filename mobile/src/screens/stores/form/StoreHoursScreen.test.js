import { screen } from '@testing-library/react-native';

import { StoreHoursScreen } from './StoreHoursScreen';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressButton, pressControl, renderScreen } from '../../../../test/render';
import { buildStore } from '../../../../test/storeFactories';

beforeEach(async () => {
  mockApi.onPut('/stores/store-1/hours').reply(200, buildStore());
  await renderScreen(StoreHoursScreen, { params: { storeId: 'store-1' } });
});

it('requires the hours of one day', async () => {
  await pressButton('Save hours');

  expect(screen.getByRole('alert')).toHaveTextContent('Add the hours of at least one day.');
});

it('changes one day and keeps the others', async () => {
  await pressButton('Add opening hours');
  await pressControl('radio', '24 hours');
  await pressButton('Done');

  await pressButton(/Tuesday/);
  await pressControl('radio', 'Closed');
  await pressButton('Done');
  await pressButton('Save hours');

  expect(getRequestBodies('put', '/stores/store-1/hours')[0].hours).toMatchObject({
    mon: [{ open: '00:00', close: '24:00' }],
    tue: [],
  });
});
