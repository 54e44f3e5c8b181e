import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';

test('Welcome, sign-up and sign-in', async ({ app, captureScreen, page, t }) => {
  await app.openPath('/');
  await captureScreen('auth-welcome');

  await app.pressButton(t('auth.createAccount'));
  await captureScreen('auth-sign-up');
  await app.fillField(t('auth.password'), 'short');
  await app.pressButton(t('auth.createAccount'));
  await captureScreen('auth-sign-up-invalid');

  await app.pressButton(t('auth.switchToSignIn'));
  await app.fillField(t('auth.email'), 'lukas@example.com');
  await app.fillField(t('auth.password'), 'wrong password');
  await app.pressButton(t('auth.signIn'));
  await expect(app.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await captureScreen('auth-sign-in-wrong-password');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.pressButton(t('auth.signIn'));
  await expect(app.getByRole('button', t('common.retry'))).toBeVisible();
  await captureScreen('auth-sign-in-unreachable');
});

test('Guest tabs', async ({ app, captureScreen, t }) => {
  await app.openPath('/feed');
  await captureScreen('feed-guest');
  await app.selectTab(t('tabs.profile'));
  await captureScreen('profile-guest');
});
