import { act, screen } from '@testing-library/react-native';

import { usePushNotifications } from './usePushNotifications';
import { buildBadge, buildCheckin } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakeServices';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { changeAppState } from '../../../test/realtime';
import { advanceTime, pressButton, renderScreen } from '../../../test/render';
import { baseApi } from '../../api/baseApi';
import '../../api/checkins';
import '../../api/follows';
import '../../api/reviews';
import '../../api/rondaInvites';
import '../../api/rondaMembers';
import '../../api/rondas';
import { PUSH_PROMPT_ENDPOINTS } from '../../state/pushPromptSlice';
import { useBadgeCelebration } from '../badges/useBadgeCelebration';

const PROMPT_TITLE = 'Know when friends join in?';
const DEVICE = { token: 'device-token', platform: 'ios' };

function PushEffects() {
  useBadgeCelebration();
  usePushNotifications();
  return null;
}

async function renderWithPermission(permission, options) {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue(permission);
  const rendered = await renderScreen(PushEffects, { services, ...options });
  await advanceTime();
  return rendered;
}

async function postCheckin(store, { status = 201, earnedBadges = [] } = {}) {
  mockApi.onPost('/checkins').reply(status, { post: buildCheckin(), earnedBadges });
  await act(() => store.dispatch(baseApi.endpoints.createCheckin.initiate({})));
  await advanceTime();
}

it('observes endpoints that exist', () => {
  expect(PUSH_PROMPT_ENDPOINTS.filter((name) => !baseApi.endpoints[name])).toEqual([]);
});

it('does not ask at launch or after a failed action', async () => {
  const { store } = await renderWithPermission('undetermined');

  await postCheckin(store, { status: 500 });

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

it('asks after a check-in, and registers the device once allowed', async () => {
  const { store, services } = await renderWithPermission('undetermined');
  await postCheckin(store);
  services.push.getPermission.mockResolvedValue('granted');

  await pressButton('Turn on alerts');
  await advanceTime();

  expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  expect(getRequestBodies('put', '/me/device-token')).toEqual([DEVICE]);
});

it('asks only after an earned badge has been shown', async () => {
  const { store } = await renderWithPermission('undetermined');
  await postCheckin(store, { earnedBadges: [buildBadge()] });
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

  await pressButton('Done');

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
});

it('does not ask again after "Not now"', async () => {
  const { store } = await renderWithPermission('undetermined');
  await postCheckin(store);
  await pressButton('Not now');

  await postCheckin(store);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

it.each(['granted', 'denied', 'unavailable'])('does not ask when %s', async (permission) => {
  const { store } = await renderWithPermission(permission);

  await postCheckin(store);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

it('registers the device after permission is granted in the system settings', async () => {
  const { services } = await renderWithPermission('denied');
  await changeAppState('background');
  services.push.getPermission.mockResolvedValue('granted');

  await changeAppState('active');
  await advanceTime();

  expect(getRequestBodies('put', '/me/device-token')).toEqual([DEVICE]);
});

it('registers no device for a guest', async () => {
  await renderWithPermission('granted', { user: null });

  expect(getRequestBodies('put', '/me/device-token')).toEqual([]);
});

it('opens Notifications when a push message is tapped', async () => {
  const { services, onNavigate } = await renderWithPermission('granted');

  act(services.push.addTapListener.mock.lastCall[0]);

  expect(onNavigate).toHaveBeenCalledWith('Notifications', undefined);
});
