import { screen } from '@testing-library/react-native';

import { buildVariant } from '../../test/factories';
import { mockApi, mockList } from '../../test/mockApi';
import { acceptPosts, TestDevice } from '../../test/offline';
import { changeAppState } from '../../test/realtime';
import { fillField, pressButton } from '../../test/render';
import { sessionExpired } from '../state/authSlice';

let device;

beforeEach(async () => {
  mockList('/me/recent-variants', [buildVariant()]);
  device = await TestDevice.createSignedIn();
  await device.renderApp();
  await pressButton('Check in');
  await fillField('Note', 'On the bus');
});

async function reopenForm() {
  await device.restartApp();
  await device.renderApp();
  await pressButton('Check in');
}

it('restores the draft after a restart', async () => {
  await reopenForm();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('On the bus');
});

it('restores the draft after the app was unmounted in the background', async () => {
  await changeAppState('background');
  device.unmountApp();

  await reopenForm();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('On the bus');
});

it('restores the draft of a refused check-in', async () => {
  mockApi.onPost('/checkins').reply(429, { code: 'daily_checkin_limit' });
  await pressButton('Check in');

  await reopenForm();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('On the bus');
});

it('restores no draft of a check-in whose request was in flight', async () => {
  mockApi.onPost('/checkins').reply(() => new Promise(() => {}));
  await pressButton('Check in');

  await reopenForm();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

it('restores no draft of a check-in that was posted in the background', async () => {
  acceptPosts();
  await changeAppState('background');
  await pressButton('Check in');

  await reopenForm();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

it('shows no draft to the next account', async () => {
  await device.dispatch(sessionExpired());
  await device.signIn('user-thiago');

  await pressButton('Check in');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});
