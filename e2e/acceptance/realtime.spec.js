import { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { createFollowerAndAuthor, openConnectedFeed } from '../support/realtime';

test("A check-in reaches the follower's open feed without a refresh", async ({
  api,
  app,
  browser,
}) => {
  const { follower, author } = await createFollowerAndAuthor(api);
  await openConnectedFeed(app, follower);
  const topPostBox = await app.getByText('Morning mate').boundingBox();

  const authorApp = new AppDriver(await browser.newPage());
  await authorApp.openPath('/feed', author);
  await authorApp.pressButton('Check in');
  await expect(authorApp.getByRole('radio', 'Canarias Serena')).toBeChecked();
  await authorApp.fillField('Note', 'Fresh thermos');
  await authorApp.pressButton('Check in');

  await expect(app.getByRole('button', 'New posts')).toBeVisible();
  expect(await app.getByText('Morning mate').boundingBox()).toEqual(topPostBox);
  await app.pressButton('New posts');
  await expect(app.getByText('Fresh thermos')).toBeVisible();
  await authorApp.page.close();
});

test('A comment shows on the bell, and its notification opens the post', async ({ api, app }) => {
  const { follower, author, checkin } = await createFollowerAndAuthor(api);
  const postComment = (text) =>
    api.sendRequest('POST', `/posts/${checkin.id}/comments`, { session: follower, data: { text } });
  await openConnectedFeed(app, author);
  await expect(app.getByRole('button', 'Notifications, 1 unread')).toBeVisible();

  await postComment('Salud!');
  await app.pressButton('Notifications, 2 unread');
  await app.pressButton(/commented on your check-in/);
  await expect(app.getByRole('heading', 'Check-in')).toBeVisible();
  await postComment('Save me one');
  await expect(app.getByText('Save me one')).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getByRole('button', /Save me one/)).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByRole('button', 'Notifications')).toBeVisible();
});

test('A session revoked elsewhere leads to sign-in', async ({ api, app }) => {
  const session = await api.createUser();
  await openConnectedFeed(app, session);

  await api.sendRequest('POST', '/auth/logout', { session });

  await expect(app.getByText(/^Your session has ended/)).toBeVisible();
});
