import { expect, test } from '../support/fixtures';
import { disconnectNetwork, openCachedFeed } from '../support/offline';

test('Offline reading and a pending check-in', async ({ api, app, captureScreen, t }) => {
  await openCachedFeed(app, await api.logInDemoUser());
  await app.page.waitForLoadState('networkidle');
  await disconnectNetwork(app, t);
  await app.pressButton(t('checkins.checkIn'));
  await captureScreen('offline-checkin-form');
  await app.pressButton(t('checkins.checkIn'));
  await expect(app.getByText(t('offline.pending'))).toBeVisible();
  await expect(app.getByText(t('offline.queued'))).toBeHidden();
  await captureScreen('offline-feed');

  for (const tabName of ['brands', 'rondas', 'profile']) {
    await app.selectTab(t(`tabs.${tabName}`));
    await captureScreen(`offline-${tabName}`);
  }
  await app.pressButton(t('settings.title'));
  await app.pressButton(t('settings.signOut'));
  await captureScreen('offline-sign-out');
});

test('An offline review that conflicts with a posted one', async ({
  api,
  app,
  captureScreen,
  context,
  t,
}) => {
  const session = await api.createUser();
  await openCachedFeed(app, session);
  await disconnectNetwork(app, t);
  await api.createReview(session, await api.findVariant('Amanda', 'Tradicional'));
  await app.selectTab(t('tabs.brands'));
  await app.fillField(t('brands.search'), 'Amanda');
  await app.pressButton(/Amanda/);
  await app.pressButton(t('reviews.write'));
  await app.selectOption(t('reviews.starCount', { count: 5 }));
  await captureScreen('offline-review-form');
  await app.fillField(t('reviews.text'), 'Even better at 3,000 metres.');
  await app.pressButton(t('reviews.post'));
  await expect(app.getByRole('button', t('reviews.edit'))).toBeVisible();
  await expect(app.getByText(t('offline.queued'))).toBeHidden();
  await captureScreen('offline-brand-detail');

  await context.setOffline(false);
  await app.getByRole('button', t('offline.replace')).scrollIntoViewIfNeeded();
  await expect(app.getByText(t('offline.refusedToast'))).toBeHidden();
  await captureScreen('offline-refused');
});
