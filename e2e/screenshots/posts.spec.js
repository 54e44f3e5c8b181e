import { expect, test } from '../support/fixtures';

test('Write Review and Review Detail', async ({ api, app, captureScreen, t }) => {
  const session = await api.createUser();
  await app.openVariant(await api.findVariant('Rosamonte', 'Selección Especial'), session);
  await app.pressButton(t('reviews.write'));
  await app.selectOption(t('reviews.starCount', { count: 4 }));
  await app.fillField(
    t('reviews.text'),
    'Smoky at first, then round and steady. Lasts a full thermos.',
  );
  await captureScreen('review-form');
  await app.pressButton(t('common.close'));
  await captureScreen('review-form-discard');
  await app.pressButton(t('form.keepEditing'));
  await app.pressButton(t('reviews.post'));

  await expect(app.getByText(t('reviews.saved'))).toBeVisible();
  // The list also holds the identical reviews of the other screenshot projects.
  const { items } = await api.sendRequest('GET', `/users/${session.user.id}/reviews`, { session });
  await app.openPath(`/posts/${items[0].id}`, session);
  await captureScreen('review-detail');
  await app.pressButton(t('common.moreOptions'));
  await captureScreen('review-menu');
});

test('Feed and Check-in', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/feed', await api.logInDemoUser());
  await captureScreen('feed');
  await app.pressButton(t('checkins.checkIn'));
  await app.fillField(t('checkins.note'), 'Last thermos of the day on the rambla.');
  await captureScreen('checkin-form');
});

test('First check-in', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/feed', await api.createUser());
  await captureScreen('feed-empty');
  await app.pressButton(t('checkins.checkIn'));
  await app.fillField(t('checkins.note'), 'My very first mate.');
  await app.pressButton(t('checkins.checkIn'));
  await captureScreen('checkin-form-no-variant');

  await app.pressButton(t('common.search'));
  await app.pressButton('Amanda Tradicional');
  await app.pressButton(t('checkins.checkIn'));
  await expect(app.getByText(t('badges.globetrotter.rule'))).toBeVisible();
  await captureScreen('checkin-badge-earned');
  await app.pressButton(t('common.done'));
  await app.pressButton(/My very first mate/);
  await expect(app.getByText(t('checkins.saved'))).toBeHidden();
  await captureScreen('checkin-detail');
});
