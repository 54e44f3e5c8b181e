import { screen } from '@testing-library/react-native';

import { NotificationsScreen } from './NotificationsScreen';
import { buildUserSummary, buildVariant, NOW } from '../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import { advanceTime, pressButton, renderScreen } from '../../../test/render';

const review = { id: 'review-1', type: 'review', variant: buildVariant() };
const checkin = { id: 'checkin-1', type: 'checkin', variant: buildVariant() };

function buildNotification(overrides) {
  return {
    id: 'notification-1',
    type: 'follow',
    actor: buildUserSummary({ id: 'user-thiago', displayName: 'Thiago' }),
    createdAt: NOW,
    isRead: true,
    post: null,
    reactionKind: null,
    commentText: null,
    rondaName: null,
    ...overrides,
  };
}

async function renderNotifications(...overridesList) {
  mockList('/notifications', overridesList.map(buildNotification));
  const rendered = await renderScreen(NotificationsScreen);
  await advanceTime();
  return rendered;
}

it.each([
  ['Thiago started following you', {}],
  ['Thiago reacted to your review', { type: 'reaction', post: review, reactionKind: 'mate' }],
  ['Thiago commented on your check-in:', { type: 'comment', post: checkin, commentText: 'Salud!' }],
  [
    'Thiago shared a mate with <Sur> & Co',
    { type: 'ronda_checkin', post: checkin, rondaName: '<Sur> & Co' },
  ],
])('shows "%s"', async (expectedText, overrides) => {
  await renderNotifications(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("opens a new follower's profile", async () => {
  const { onNavigate } = await renderNotifications({});

  await pressButton(/started following you/);

  expect(onNavigate).toHaveBeenCalledWith('UserProfile', { userId: 'user-thiago' });
});

it("opens a comment's post", async () => {
  const { onNavigate } = await renderNotifications({
    type: 'comment',
    post: review,
    commentText: 'Salud!',
  });

  await pressButton(/Salud!/);

  expect(onNavigate).toHaveBeenCalledWith('PostDetail', { postId: 'review-1' });
});

it('marks everything up to the newest row as read', async () => {
  await renderNotifications(
    { isRead: false },
    { id: 'older', isRead: false, createdAt: '2027-03-09T15:00:00Z' },
  );

  expect(getRequestBodies('put', '/notifications/read-marker')).toEqual([{ readUntil: NOW }]);
});

it('still labels a row as new after the server reports it as read', async () => {
  mockApi.onPut('/notifications/read-marker').reply(() => {
    mockList('/notifications', [buildNotification(), buildNotification({ id: 'older' })]);
    return [204];
  });

  await renderNotifications({ isRead: false });

  expect(screen.getAllByText('Thiago started following you')).toHaveLength(2);
  expect(screen.getAllByText(/^New · /)).toHaveLength(1);
});

it('offers a check-in when it is empty', async () => {
  const { onNavigate } = await renderNotifications();

  await pressButton('Share a mate');

  expect(onNavigate).toHaveBeenCalledWith('Checkin', undefined);
});

it('recovers from an error with Retry', async () => {
  mockApi.onGet('/notifications').networkError();
  await renderScreen(NotificationsScreen);
  mockList('/notifications', [buildNotification()]);

  await pressButton('Retry');

  expect(screen.getByText('Thiago started following you')).toBeOnTheScreen();
});

it('invites a guest to sign in', async () => {
  await renderScreen(NotificationsScreen, { user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
