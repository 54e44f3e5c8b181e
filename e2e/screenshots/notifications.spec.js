import { expect, test } from '../support/fixtures';
import { createFollowerAndAuthor, openConnectedFeed } from '../support/realtime';

function setPushPermission(page, permission) {
  return page.addInitScript((value) => (window.MATEADA_PUSH_PERMISSION = value), permission);
}

test('Notifications', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/notifications', await api.logInDemoUser());
  await captureScreen('notifications');
  await app.pressButton(t('notifications.settingsTitle'));
  await captureScreen('notifications-settings');
});

test('Notifications of a new user who denied push', async ({ api, app, captureScreen, t }) => {
  await setPushPermission(app.page, 'denied');
  await app.openPath('/notifications', await api.createUser());
  await captureScreen('notifications-empty');
  await app.pressButton(t('notifications.settingsTitle'));
  await app.getByRole('switch', t('notifications.types.reaction.name')).click();
  await captureScreen('notifications-settings-denied');
});

test('Notifications of a guest', async ({ app, captureScreen }) => {
  await app.openPath('/notifications');
  await captureScreen('notifications-guest');
});

test('New posts and the unread badge', async ({ api, app, captureScreen, t }) => {
  const { follower, author, variant } = await createFollowerAndAuthor(api);
  await openConnectedFeed(app, follower);
  await expect(app.getByText('Morning mate')).toBeVisible();
  const data = { followeeId: follower.user.id };
  await api.sendRequest('POST', '/follows', { session: author, data });
  await api.createCheckin(author, variant);
  await expect(app.getByRole('button', t('notifications.newPosts'))).toBeVisible();
  await captureScreen('notifications-new-posts');
});

test('Push prompt', async ({ api, app, captureScreen, t }) => {
  const { user } = await api.createUser('Bruno Sosa');
  await setPushPermission(app.page, 'undetermined');
  await app.openPath(`/users/${user.id}`, await api.createUser());
  await app.pressButton(new RegExp(`^${t('follows.follow')}\\b`));
  await expect(app.getByRole('button', t('push.enable'))).toBeVisible();
  await captureScreen('notifications-push-prompt');
});
