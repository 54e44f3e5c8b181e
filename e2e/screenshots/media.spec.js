import { expect, test } from '../support/fixtures';
import { addPhoto } from '../support/media';

function waitForPhoto(app, name) {
  return expect(app.getByRole('img', name).first()).toHaveJSProperty('complete', true);
}

test('Photo on a check-in', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/feed', await api.logInDemoUser());
  await app.pressButton(t('checkins.checkIn'));
  await app.fillField(t('checkins.note'), 'Last thermos of the day on the rambla.');
  await addPhoto(app, t);
  await captureScreen('media-checkin');
  await app.pressButton(t('media.changePhoto'));
  await captureScreen('media-sources');
});

test('Avatar upload', async ({ api, app, page, captureScreen, t }) => {
  await app.openPath('/settings', await api.createUser());
  await app.pressButton(new RegExp(t('settings.editProfile')));
  await addPhoto(app, t);
  await captureScreen('media-avatar');

  // The request is never answered, so the upload stays in progress.
  await page.route('**/media', () => {}, { times: 1 });
  await app.pressButton(t('common.saveChanges'));
  await expect(app.getByRole('progressbar', t('media.uploading'))).toBeVisible();
  await captureScreen('media-uploading');
  await app.pressButton(t('media.cancelUpload'));
  await expect(app.getByRole('button', t('common.retry'))).toBeVisible();
  await captureScreen('media-upload-cancelled');
});

test('Photo on a post', async ({ api, app, page, captureScreen, t }) => {
  const photoLabel = new RegExp(t('media.photoBy', { name: '' }));
  await app.openPath('/feed', await api.logInDemoUser());
  await waitForPhoto(app, photoLabel);
  await captureScreen('media-feed');
  await app.pressButton(photoLabel);
  await expect(app.getByRole('button', t('media.viewPhoto')).locator('img')).toBeVisible();
  await captureScreen('media-post');
  await app.pressButton(t('media.viewPhoto'));
  await waitForPhoto(app, t('media.photo'));
  await captureScreen('media-full-screen');

  await app.pressButton(t('common.close'));
  await page.route('**/media/*', (route) => route.abort());
  await app.pressButton(t('media.viewPhoto'));
  await expect(app.getByRole('button', t('common.retry'))).toBeVisible();
  await captureScreen('media-full-screen-error');
});
