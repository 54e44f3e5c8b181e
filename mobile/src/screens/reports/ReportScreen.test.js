import { screen } from '@testing-library/react-native';

import { ReportScreen } from './ReportScreen';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { fillField, pressButton, pressControl, renderScreen } from '../../../test/render';

beforeEach(async () => {
  mockApi.onPost('/reports').reply(201, { id: 'report-1', status: 'open' });
  await renderScreen(ReportScreen, { params: { targetType: 'store', targetId: 'store-1' } });
});

it('requires a reason', async () => {
  await pressButton('Send report');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a reason.');
});

it('sends the reason and the details', async () => {
  await pressControl('radio', 'It has closed for good');
  await fillField('Details (optional)', 'It is a bakery now.');

  await pressButton('Send report');

  expect(getRequestBodies('post', '/reports')).toEqual([
    { targetType: 'store', targetId: 'store-1', reason: 'closed', details: 'It is a bakery now.' },
  ]);
});
