import { act, screen } from '@testing-library/react-native';

import { buildAccount, buildCheckin, buildReview, buildVariant, NOW } from './factories';
import { createFakeServices } from './fakeServices';
import { getRequestBodies, mockApi } from './mockApi';
import { advanceTime, renderWithProviders } from './render';
import { RootStack } from '../src/navigation/RootStack';
import { selectQueuedPosts } from '../src/state/offlineQueue/queueSlice';
import { enqueuePost } from '../src/state/offlineQueue/queueThunks';
import { restoreStore } from '../src/state/persistence';
import { startSession } from '../src/state/sessionThunks';

export const LOCAL_PHOTO = { type: 'photo', uri: 'file:///cache/photo.jpg' };

/** An installation of the app: its storage and services outlive `restartApp`. */
export class TestDevice {
  services = createFakeServices();
  store = null;
  isRendered = false;

  static async createSignedIn() {
    const device = new TestDevice();
    await device.restartApp();
    await device.signIn();
    return device;
  }

  async signIn(accountId = 'user-lucia') {
    const token = `token-of-${accountId}`;
    await this.dispatch(startSession({ token, user: buildAccount({ id: accountId }) }));
  }

  async restartApp() {
    // redux-persist writes from a timer.
    await advanceTime();
    this.store = await restoreStore(this.services);
    // Unmounts last, because a terminated app runs no effect cleanup before the next start.
    this.unmountApp();
  }

  unmountApp() {
    if (this.isRendered) screen.unmount();
    this.isRendered = false;
  }

  async renderApp() {
    const { services, store } = this;
    await renderWithProviders(<RootStack />, { services, store, user: null });
    await advanceTime();
    this.isRendered = true;
  }

  /** Replaces the request handlers: offline, every request fails; online, `mockResponses` sets them. */
  async setIsOnline(isOnline, mockResponses) {
    mockApi.resetHandlers();
    if (!isOnline) mockApi.onAny().networkError();
    mockResponses?.();
    act(() => this.services.connection.setIsOnline(isOnline));
    await advanceTime();
  }

  async dispatch(action) {
    return await act(async () => this.store.dispatch(action));
  }

  /** Queues a check-in whose `id` and `note` are `id`. */
  enqueueCheckin(id, overrides) {
    const variant = buildVariant();
    return this.dispatch(
      enqueuePost({
        key: `checkin:${id}`,
        type: 'checkin',
        accountId: 'user-lucia',
        request: {
          id,
          note: id,
          variantId: variant.id,
          consumedAt: NOW,
          audience: 'followers',
          rondaIds: [],
        },
        variant,
        store: null,
        photo: null,
        ...overrides,
      }),
    );
  }

  listQueuedPosts() {
    return selectQueuedPosts(this.store.getState());
  }

  listQueuedIds() {
    return this.listQueuedPosts().map((post) => post.request.id);
  }
}

export function acceptPosts(earnedBadges = []) {
  mockApi.onPost('/checkins').reply(201, { post: buildCheckin(), earnedBadges });
  mockApi.onPost('/reviews').reply(200, { post: buildReview(), earnedBadges });
}

export function listSentCheckinIds() {
  return getRequestBodies('post', '/checkins').map((body) => body.id);
}
