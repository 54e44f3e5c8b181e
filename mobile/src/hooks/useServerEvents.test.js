import { act, fireEvent, screen } from '@testing-library/react-native';

import { useServerEvents } from './useServerEvents';
import { buildCheckin, buildUserSummary } from '../../test/factories';
import { getRequests, mockApi, mockList } from '../../test/mockApi';
import { changeAppState, emitEvent, getLatestSocket } from '../../test/realtime';
import { advanceTime, pressButton, renderScreen } from '../../test/render';
import { FeedScreen } from '../screens/feed/FeedScreen';

const author = buildUserSummary({ id: 'user-thiago', displayName: 'Thiago' });
const oldPost = buildCheckin({ author, note: 'Old mate', createdAt: '2027-03-10T14:00:00Z' });
const newPost = buildCheckin({ author, id: 'checkin-2', note: 'New mate' });
const feedItem = { type: 'feed.item', id: newPost.id };

function ConnectedFeed() {
  useServerEvents();
  return <FeedScreen />;
}

/** Shows `loadedPosts`, after which the server's feed becomes `serverPosts`. */
async function renderFeed({ loadedPosts = [oldPost], serverPosts = [newPost, oldPost] } = {}) {
  mockList('/feed', loadedPosts);
  const rendered = await renderScreen(ConnectedFeed);
  mockList('/feed', serverPosts);
  return rendered;
}

function queryPill() {
  return screen.queryByRole('button', { name: 'New posts' });
}

describe('new posts', () => {
  it('shows the pill and leaves the list as it is', async () => {
    const { services } = await renderFeed();

    await emitEvent(services, feedItem);

    expect(queryPill()).toBeOnTheScreen();
    expect(screen.queryByText('New mate')).toBeNull();
  });

  it('loads them when the pill is pressed', async () => {
    const { services } = await renderFeed();
    await emitEvent(services, feedItem);

    await pressButton('New posts');

    expect(screen.getByText('New mate')).toBeOnTheScreen();
    expect(queryPill()).toBeNull();
  });

  it('keeps the pill when loading them fails', async () => {
    const { services } = await renderFeed();
    await emitEvent(services, feedItem);
    mockApi.onGet('/feed').networkError();

    await pressButton('New posts');

    expect(screen.getByRole('alert')).toHaveTextContent(/^We can't reach Mateada/);
    expect(queryPill()).toBeOnTheScreen();
  });

  it('fills an empty feed without a pill', async () => {
    const { services } = await renderFeed({ loadedPosts: [] });

    await emitEvent(services, feedItem);

    expect(await screen.findByText('New mate')).toBeOnTheScreen();
  });

  it("shows no pill for the user's own post", async () => {
    const { services } = await renderFeed({ serverPosts: [buildCheckin({ id: 'own' }), oldPost] });

    await emitEvent(services, { type: 'feed.item', id: 'own' });

    expect(queryPill()).toBeNull();
  });

  it('finds those missed before a reconnection', async () => {
    const { services } = await renderFeed();

    await emitEvent(services, { type: 'connected' });

    expect(queryPill()).toBeOnTheScreen();
  });
});

describe('return to the foreground', () => {
  it('refetches a list that is at its top', async () => {
    await renderFeed();

    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByText('New mate')).toBeOnTheScreen();
  });

  it('leaves a scrolled list as it is', async () => {
    await renderFeed();
    const size = { width: 390, height: 800 };
    fireEvent.scroll(screen.getByText('Old mate'), {
      nativeEvent: { contentOffset: { x: 0, y: 200 }, contentSize: size, layoutMeasurement: size },
    });

    await changeAppState('background');
    await changeAppState('active');

    expect(queryPill()).toBeOnTheScreen();
    expect(screen.queryByText('New mate')).toBeNull();
  });
});

describe('other events', () => {
  it.each([
    ['reactions.changed', { reactionCounts: { like: 0, love: 7, mate: 0 } }],
    ['comments.changed', { commentCount: 7 }],
  ])('updates the card after %s', async (type, counts) => {
    const { services } = await renderFeed();
    mockApi.onGet('/posts/checkin-1').reply(200, { ...oldPost, ...counts });

    await emitEvent(services, { type, id: 'checkin-1' });

    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  it('does not fetch a post that no screen holds', async () => {
    const { services } = await renderFeed();

    await emitEvent(services, { type: 'reactions.changed', id: 'other' });

    expect(getRequests('get', '/posts/other')).toEqual([]);
  });

  it.each([
    [3, 'Notifications, 3 unread'],
    [100, 'Notifications, 99+ unread'],
  ])('shows an unread count of %d on the bell', async (unreadCount, name) => {
    const { services } = await renderFeed();
    mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount });

    await emitEvent(services, { type: 'notification.created', id: 'notification-1' });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('connection', () => {
  it('stays closed for a guest', async () => {
    const { services } = await renderScreen(ConnectedFeed, { user: null });

    expect(services.openSocket).not.toHaveBeenCalled();
  });

  it('closes in the background and reopens on return', async () => {
    const { services } = await renderFeed();

    await changeAppState('background');
    expect(getLatestSocket(services).close).toHaveBeenCalledTimes(1);

    await changeAppState('active');
    expect(services.openSocket).toHaveBeenCalledTimes(2);
  });

  it('reopens as soon as the phone is online again', async () => {
    const { services } = await renderFeed();

    act(() => services.connection.setIsOnline(false));
    act(() => services.connection.setIsOnline(true));
    await advanceTime();

    expect(services.openSocket).toHaveBeenCalledTimes(2);
  });

  it('ends a revoked session', async () => {
    const { services, store } = await renderFeed();

    getLatestSocket(services).onclose({ code: 4401 });
    await advanceTime(3000);

    expect(store.getState().auth.token).toBeNull();
  });
});
