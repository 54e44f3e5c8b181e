import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { chooseFile } from '../support/media';
import { createStory, getScenePath } from '../support/stories';

function setClockOffset(api, seconds) {
  return api.sendRequest('PUT', '/e2e/clock', { params: { offset_seconds: seconds } });
}

async function shareStory(app, fileName) {
  await app.pressButton('Add a story');
  await chooseFile(app, 'Choose from library', getScenePath(fileName));
  await expect(app.getByRole('button', 'Change photo or video')).toBeVisible();
  await app.fillField('Caption', 'Water still hot');
  await app.pressButton('Share story');
}

async function dragPointer(page, { x = 0, y = 0 }) {
  await page.mouse.move(250, 350);
  await page.mouse.down();
  await page.mouse.move(250 + x, 350 + y, { steps: 6 });
  await page.mouse.up();
}

test.afterEach(({ api }) => setClockOffset(api, 0));

test('7. Story expiry', async ({ api, app, page, request }) => {
  const session = await api.createUser();
  await app.openPath('/feed', session);
  await shareStory(app, 'mountain-lake.jpg');
  await app.pressButton('Your story');
  await expect(app.getByText('Water still hot')).toBeVisible();
  const [story] = (await api.sendRequest('GET', '/stories', { session })).items;

  await setClockOffset(api, 24 * 3600 + 60);

  await page.reload();
  await expect(app.getByRole('heading', 'This story is gone')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByRole('button', 'Add a story')).toBeVisible();
  await expect(app.getByRole('button', 'Your story')).toBeHidden();

  const headers = { Authorization: `Bearer ${session.token}` };
  const listFiles = () => api.sendRequest('GET', `/e2e/users/${session.user.id}${story.mediaUrl}`);
  expect((await request.get(API_URL + story.mediaUrl, { headers })).status()).toBe(404);
  expect(await listFiles()).toEqual(['full', 'thumbnail']);
  await api.sendRequest('POST', '/e2e/media-cleanup');
  expect(await listFiles()).toEqual([]);
});

test('A video story plays to its end', async ({ api, app }) => {
  await app.openPath('/feed', await api.createUser());
  await shareStory(app, 'river-sunset.mp4');

  await app.pressButton('Your story');

  await expect(app.getByRole('button', 'Mute')).toBeVisible();
  await expect(app.getByRole('button', 'Add a story')).toBeVisible();
});

test('Taps and swipes move through stories and mark them as seen', async ({ api, app, page }) => {
  const session = await api.createUser();
  for (const name of ['Bruno', 'Alma']) {
    const author = await api.createUser(name);
    await api.sendRequest('POST', '/follows', { session, data: { followeeId: author.user.id } });
    for (const position of [1, 2, 3]) {
      await createStory(api, author, { caption: `${name} ${position}` });
    }
  }
  async function expectStory(caption) {
    await expect(app.getByText(caption)).toBeVisible();
    await expect(app.getByRole('progressbar', 'Loading')).toBeHidden();
  }
  await app.openPath('/feed', session);
  await app.pressButton('Alma, 3 new stories');
  await app.pressButton('Pause');
  await expectStory('Alma 1');

  await app.pressButton('Next story');
  await expectStory('Alma 2');
  await dragPointer(page, { x: -180 });
  await expectStory('Bruno 1');
  await dragPointer(page, { y: 240 });

  await expect(app.getByRole('button', 'Alma, 1 new story')).toBeVisible();
  await expect(app.getByRole('button', 'Bruno, 2 new stories')).toBeVisible();
});

test('The composer follows the connection state', async ({ api, app, context }) => {
  await app.openPath('/feed', await api.createUser());
  await app.pressButton('Add a story');
  const notice = app.getByText(/^Stories need a connection/);

  await context.setOffline(true);
  await expect(notice).toBeVisible();

  await context.setOffline(false);
  await expect(notice).toBeHidden();
});
