import { API_URL } from '../support/addresses';
import { DEMO_PASSWORD } from '../support/ApiClient';
import { expect, test } from '../support/fixtures';

test('Password reset', async ({ api, app, captureScreen, t }) => {
  const { user } = await api.createUser();
  await app.openPath('/');
  await app.pressButton(t('auth.signIn'));
  await app.fillField(t('auth.email'), user.email);
  await app.pressButton(t('passwords.forgot'));
  await captureScreen('accounts-forgot-password');

  await app.pressButton(t('passwords.sendCode'));
  await app.fillField(t('passwords.code'), '48201937');
  await captureScreen('accounts-reset-password');
  await app.fillField(t('passwords.new'), 'yerba sin palo');
  await app.pressButton(t('passwords.saveAndSignIn'));
  await expect(app.getByText(t('errors.invalid_reset_code'))).toBeVisible();
  await captureScreen('accounts-reset-password-wrong-code');
});

test('Password change and deletion', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/settings', await api.createUser());
  await app.getByRole('button', t('settings.signOut')).scrollIntoViewIfNeeded();
  await captureScreen('accounts-settings');
  await app.pressButton(t('passwords.change'));
  await captureScreen('accounts-change-password');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('deletion.title'));
  await captureScreen('accounts-delete');
  await app.fillField(t('auth.password'), 'wrong password');
  await app.pressButton(t('deletion.confirm'));
  await app.getByText(t('errors.wrong_password')).scrollIntoViewIfNeeded();
  await captureScreen('accounts-delete-wrong-password');
  await app.fillField(t('auth.password'), DEMO_PASSWORD);
  await app.pressButton(t('deletion.confirm'));
  await expect(app.getByText(t('deletion.done'))).toBeVisible();
  await captureScreen('accounts-deleted');
});

test('Export', async ({ api, app, captureScreen, page, t }) => {
  await app.openPath('/settings/export', await api.createUser());
  await captureScreen('accounts-export');

  await page.route(`${API_URL}/me/export`, (route) => route.abort());
  await app.pressButton(t('export.create'));
  await expect(app.getByRole('button', t('common.retry'))).toBeVisible();
  await captureScreen('accounts-export-unreachable');
});

test('Export as a guest', async ({ app, captureScreen }) => {
  await app.openPath('/settings/export');
  await captureScreen('accounts-export-guest');
});

test('Guidelines, privacy notice and About', async ({ app, captureScreen, t }) => {
  await app.openPath('/settings');
  for (const name of ['guidelines', 'privacy', 'about']) {
    await app.pressButton(t(`${name}.title`));
    await captureScreen(`accounts-${name}`);
    await app.pressButton(t('common.back'));
  }
});
