import { screen } from '@testing-library/react-native';

import { buildVariant } from '../../test/factories';
import { mockApi, mockList } from '../../test/mockApi';
import { acceptPosts, listSentCheckinIds, TestDevice } from '../../test/offline';
import { fillField, pressButton } from '../../test/render';

let device;

beforeEach(async () => {
  mockList('/me/recent-variants', [buildVariant()]);
  device = await TestDevice.createSignedIn();
  await device.renderApp();
  await pressButton('Check in');
  await fillField('Note', 'On the bus');
});

it.each([
  ['a timeout', (handler) => handler.timeout()],
  ['status 504', (handler) => handler.reply(504)],
])('queues the check-in with the same id after %s', async (_description, mockFailure) => {
  mockFailure(mockApi.onPost('/checkins'));
  await pressButton('Check in');

  await device.restartApp();

  expect(device.listQueuedIds()).toEqual([listSentCheckinIds()[0]]);
});

it('queues the check-in with the same id when the app is terminated during the request', async () => {
  mockApi.onPost('/checkins').reply(() => new Promise(() => {}));
  await pressButton('Check in');

  await device.restartApp();

  expect(device.listQueuedIds()).toEqual([listSentCheckinIds()[0]]);
});

it.each([
  ['was posted', () => acceptPosts()],
  ['was refused', () => mockApi.onPost('/checkins').reply(429, { code: 'daily_checkin_limit' })],
])('does not queue a check-in that %s', async (_description, mockResponse) => {
  mockResponse();
  await pressButton('Check in');

  await device.restartApp();

  expect(listSentCheckinIds()).toHaveLength(1);
  expect(device.listQueuedIds()).toEqual([]);
});

it('keeps the form open with its input when the photo cannot be stored', async () => {
  console.error.mockImplementation(() => {});
  device.services.documentFiles.copyFile.mockRejectedValue(new Error('ENOSPC'));
  await device.setIsOnline(false);
  await pressButton('Add photo');
  await pressButton('Choose from library');

  await pressButton('Check in');

  expect(screen.getByRole('alert')).toHaveTextContent(/^We couldn't save this on your phone/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('On the bus');
});
