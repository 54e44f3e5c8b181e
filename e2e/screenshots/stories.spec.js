import { randomUUID } from 'node:crypto';

import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { chooseFile } from '../support/media';
import { createRonda } from '../support/rondas';
import { createStory, getScenePath } from '../support/stories';

test('Story Viewer', async ({ api, app, captureScreen, t }) => {
  const session = await api.logInDemoUser();
  await app.openPath('/feed', session);
  await captureScreen('story-list');
  await app.pressButton(t('stories.own'));
  await app.pressButton(t('stories.pause'));
  await captureScreen('story-viewer-own');

  const { items: stories } = await api.sendRequest('GET', '/stories', { session });
  const { viewCount } = stories.find(({ author }) => author.id === session.user.id);
  await app.pressButton(t('stories.viewCount', { count: viewCount }));
  await captureScreen('story-views');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('stories.delete'));
  await captureScreen('story-delete');
});

test('Stories on Ronda Detail', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/rondas', await api.logInDemoUser());
  await app.pressButton(/Amargos del Sur/);
  await app.getByRole('heading', t('rondas.checkins')).scrollIntoViewIfNeeded();
  await captureScreen('story-list-ronda');
});

test('Story Viewer for the owner of a Ronda', async ({ api, app, page, captureScreen, t }) => {
  const session = await api.createUser();
  const author = await api.createUser('Santiago Pereyra Etcheverry');
  const ronda = await createRonda(api, session, {
    name: 'Amargos de la Rambla',
    members: [author],
  });
  const story = await createStory(api, author, {
    audience: 'ronda',
    rondaId: ronda.id,
    caption: 'Four hours of climbing for this one. Water still hot.',
  });
  await page.route(API_URL + story.mediaUrl, (route) => route.abort());

  await app.openPath(`/stories/${story.id}`, session);
  await app.pressButton(t('stories.pause'));
  await captureScreen('story-viewer-error');
  await page.unrouteAll();
  await app.pressButton(t('common.retry'));
  await captureScreen('story-viewer');
  await app.pressButton(t('common.moreOptions'));
  await app.pressButton(t('stories.remove'));
  await captureScreen('story-remove');
});

test('Unavailable story', async ({ api, app, captureScreen }) => {
  await app.openPath(`/stories/${randomUUID()}`, await api.createUser());
  await captureScreen('story-unavailable');
});

test('Story Viewer for a guest', async ({ app, captureScreen }) => {
  await app.openPath(`/stories/${randomUUID()}`);
  await captureScreen('story-guest');
});

test('Story Composer', async ({ api, app, page, context, captureScreen, t }) => {
  await app.openPath('/feed', await api.logInDemoUser());
  await app.pressButton(t('stories.add'));
  await captureScreen('story-composer-empty');
  await chooseFile(app, t('media.chooseFromLibrary'), getScenePath('park-picnic.jpg'));
  await expect(app.getByRole('img', t('stories.preview'))).toBeVisible();
  await app.fillField(t('stories.caption'), 'Sunday in the park. Bring a thermos.');
  await captureScreen('story-composer');

  await app.selectOption(t('audiences.ronda.name'));
  await app.selectOption(/^Amargos del Sur/);
  // A route without a response keeps the upload pending.
  await page.route(`${API_URL}/media`, () => {});
  await app.pressButton(t('stories.post'));
  await captureScreen('story-composer-uploading');
  await app.pressButton(t('media.cancelUpload'));
  await context.setOffline(true);
  await app.getByText(t('stories.offline')).scrollIntoViewIfNeeded();
  await captureScreen('story-composer-offline');
});

test('Video story', async ({ api, app, page, captureScreen, t }) => {
  const waitForPlayback = () =>
    page.waitForFunction(() => document.querySelector('video')?.currentTime > 1);
  await app.openPath('/feed', await api.createUser());
  await app.pressButton(t('stories.add'));
  await chooseFile(app, t('media.chooseFromLibrary'), getScenePath('river-sunset.mp4'));
  await waitForPlayback();
  await captureScreen('story-composer-video');

  await app.pressButton(t('stories.post'));
  await expect(app.getByRole('button', t('stories.own'))).toBeVisible();
  await expect(app.getByText(t('stories.posted'))).toBeHidden();
  await app.pressButton(t('stories.own'));
  await waitForPlayback();
  await app.pressButton(t('stories.pause'));
  await captureScreen('story-viewer-video');
  await app.pressButton(t('stories.viewCount', { count: 0 }));
  await captureScreen('story-views-empty');
});
