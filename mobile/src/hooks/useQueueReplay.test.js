import { screen } from '@testing-library/react-native';

import { buildBadge } from '../../test/factories';
import { mockApi, mockList } from '../../test/mockApi';
import { acceptPosts, listSentCheckinIds, TestDevice } from '../../test/offline';
import { changeAppState } from '../../test/realtime';
import { advanceTime } from '../../test/render';

let device;

beforeEach(async () => {
  device = await TestDevice.createSignedIn();
  mockList('/feed', []);
  await device.renderApp();
  await device.setIsOnline(false);
  await device.enqueueCheckin('first');
});

it('sends nothing while offline', async () => {
  await advanceTime(10_000);

  expect(listSentCheckinIds()).toEqual([]);
});

it('replaces the pending post with the posted one, even if the feed does not refresh', async () => {
  await device.setIsOnline(true, () => {
    acceptPosts();
    mockApi.onGet().networkError();
  });

  expect(await screen.findByText('On the rambla.')).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});

it('shows a badge earned on replay', async () => {
  await device.setIsOnline(true, () => acceptPosts([buildBadge()]));

  expect(await screen.findByRole('heading', { name: 'First Sip' })).toBeOnTheScreen();
});

it('doubles the delay between attempts up to 60 seconds', async () => {
  const attemptTimes = [];
  const recordAttempt = () => {
    attemptTimes.push(Date.now());
    return [503];
  };
  await device.setIsOnline(true, () => mockApi.onPost('/checkins').reply(recordAttempt));

  await advanceTime(190_000);

  const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delays.map(Math.round)).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

it('sends at once on return to the foreground', async () => {
  await device.setIsOnline(true, () => mockApi.onPost('/checkins').reply(503));
  await changeAppState('background');
  acceptPosts();

  await changeAppState('active');

  expect(device.listQueuedIds()).toEqual([]);
});
