import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildBrand, buildCheckin, buildProfile } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { TestDevice } from '../../../test/offline';
import { advanceTime, pressButton, pressControl } from '../../../test/render';
import { buildRonda } from '../../../test/rondaFactories';
import { buildStore } from '../../../test/storeFactories';
import { buildStory } from '../../../test/storyFactories';
import { baseApi } from '../../api/baseApi';
import { sessionExpired } from '../authSlice';
import { endSession } from '../sessionThunks';

let device;

async function runQuery(endpointName, argument) {
  const thunk = baseApi.endpoints[endpointName].initiate(argument, { forceRefetch: true });
  return (await device.dispatch(thunk)).data;
}

async function restartOffline() {
  await device.setIsOnline(false);
  await device.restartApp();
}

async function listCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('responseCache:'));
}

beforeEach(async () => {
  device = await TestDevice.createSignedIn();
  mockList('/feed', [buildCheckin({ note: 'Cached note' })]);
  mockList('/brands', [buildBrand()]);
  mockList('/me/rondas', [buildRonda()]);
  mockApi.onGet('/users/user-lucia').reply(200, buildProfile());
  mockApi.onGet('/stores/store-1').reply(200, buildStore({ id: 'store-1', name: 'Casa Verde' }));
});

describe('on a cold start without a connection, after only Feed was opened', () => {
  beforeEach(async () => {
    const author = (displayName) => ({ id: displayName, displayName, avatarUrl: null });
    mockList('/stories', [
      buildStory({ id: 'story-1', author: author('Alma'), expiresAt: '2027-03-10T16:00:00Z' }),
      buildStory({ id: 'story-2', author: author('Bruno'), expiresAt: '2027-03-11T14:00:00Z' }),
    ]);
    await device.renderApp();
    await restartOffline();
    jest.setSystemTime(new Date('2027-03-11T12:00:00Z'));
    await device.renderApp();
  });

  it('shows the feed with a banner', () => {
    expect(screen.getByText('Cached note')).toBeOnTheScreen();
    expect(screen.getByText("You're offline. Showing your saved feed.")).toBeOnTheScreen();
  });

  it('shows only the stories that have not expired', () => {
    expect(screen.getByText('Bruno')).toBeOnTheScreen();
    expect(screen.queryByText('Alma')).toBeNull();
  });

  it.each([
    ['Rondas', 'Amargos del Sur'],
    ['Profile', 'Taste profile'],
  ])('shows the %s tab', async (tabName, expectedText) => {
    await pressControl('tab', tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Check in', 'radio', 'Canarias Tradicional'],
    ['Write review', 'button', 'Post review'],
    ['Compare', 'button', /Canarias Tradicional/],
  ])('opens "%s" for a variant never viewed', async (buttonName, expectedRole, expectedName) => {
    await pressControl('tab', 'Brands');
    await pressButton(/Canarias/);

    await pressButton(buttonName);

    expect(await screen.findByRole(expectedRole, { name: expectedName })).toBeOnTheScreen();
  });

  it('refreshes the feed on reconnect', async () => {
    await device.setIsOnline(true, () => mockList('/feed', [buildCheckin({ note: 'New note' })]));

    expect(await screen.findByText('New note')).toBeOnTheScreen();
  });
});

it('renders the cached feed before any response, then the new feed', async () => {
  await runQuery('listFeed');
  await device.restartApp();
  const resolversByUrl = {};
  mockApi.resetHandlers();
  mockApi.onGet().reply(({ url }) => new Promise((resolve) => (resolversByUrl[url] = resolve)));

  await device.renderApp();
  expect(screen.getByText('Cached note')).toBeOnTheScreen();

  resolversByUrl['/feed']([200, { items: [buildCheckin({ note: 'New note' })], nextCursor: null }]);
  await advanceTime();
  expect(screen.getByText('New note')).toBeOnTheScreen();
});

it('keeps a viewed store', async () => {
  await runQuery('getStore', 'store-1');

  await restartOffline();

  expect(await runQuery('getStore', 'store-1')).toMatchObject({ name: 'Casa Verde' });
});

it('drops a store that answers 404', async () => {
  await runQuery('getStore', 'store-1');
  mockApi.onGet('/stores/store-1').reply(404);
  await runQuery('getStore', 'store-1');

  await restartOffline();

  expect(await runQuery('getStore', 'store-1')).toBeUndefined();
});

it('stores no store search', async () => {
  mockList('/stores', [buildStore()]);

  await runQuery('searchStores', { origin: { lat: 41.387, lng: 2.17 }, radius: 25 });

  expect(await listCacheKeys()).toEqual([]);
});

it('finds the calendar on a later day', async () => {
  mockApi.onGet('/users/user-lucia/calendar').reply(200, { days: [], currentStreak: 3 });
  await runQuery('getCalendar', { userId: 'user-lucia', today: '2027-03-10' });
  await restartOffline();

  const calendar = await runQuery('getCalendar', { userId: 'user-lucia', today: '2027-03-11' });

  expect(calendar).toEqual({ days: [], currentStreak: 3 });
});

it.each(['blockUser', 'deletePost', 'deleteRonda', 'leaveRonda', 'removeRondaPost'])(
  'drops cached posts after %s',
  async (endpointName) => {
    await runQuery('listFeed');
    await device.restartApp();
    mockApi.onAny().reply(204);

    await device.dispatch(baseApi.endpoints[endpointName].initiate({}));

    expect(await listCacheKeys()).toEqual([]);
  },
);

it.each(['blockUser', 'deleteStory', 'removeRondaStory'])(
  'drops cached stories after %s',
  async (endpointName) => {
    mockList('/stories', [buildStory()]);
    await runQuery('listStories', { rondaId: 'ronda-1' });
    await device.restartApp();
    mockApi.onAny().reply(204);

    await device.dispatch(baseApi.endpoints[endpointName].initiate({}));

    expect(await listCacheKeys()).toEqual([]);
  },
);

it('is empty after sign-out', async () => {
  await runQuery('listFeed');

  await device.dispatch(endSession());

  expect(await listCacheKeys()).toEqual([]);
});

it('is empty after another account signs in', async () => {
  await runQuery('listFeed');
  await device.dispatch(sessionExpired());

  await device.signIn('user-thiago');

  expect(await listCacheKeys()).toEqual([]);
});
