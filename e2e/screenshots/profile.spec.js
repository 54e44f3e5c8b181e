import { test } from '../support/fixtures';

test('Profile', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/profile', await api.logInDemoUser());
  await captureScreen('profile');
  await app.pressButton(/^\d \w+ 6$/);
  await captureScreen('profile-badges');
  await app.pressButton(t('common.close'));
  await app.pressButton(new RegExp(`, ${t('checkins.count', { count: 1 })}$`));
  await captureScreen('profile-day');
  await app.pressButton(t('common.back'));
  await app.selectOption(t('profile.tabs.history'));
  await captureScreen('profile-history');
  await app.selectOption(t('profile.tabs.reviews'));
  await captureScreen('profile-reviews');
});

test('Profile of a new user', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/profile', await api.createUser());
  await captureScreen('profile-new');
  await app.selectOption(t('profile.tabs.history'));
  await captureScreen('profile-history-empty');
});

test('Settings', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/settings', await api.logInDemoUser());
  await captureScreen('settings');
  await app.pressButton(new RegExp(`^${t('settings.language')}`));
  await captureScreen('settings-language');
  await app.pressButton(t('common.close'));
  await app.pressButton(new RegExp(`^${t('settings.editProfile')}`));
  await captureScreen('settings-edit-profile');
});
