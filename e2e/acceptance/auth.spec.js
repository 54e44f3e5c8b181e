import { randomUUID } from 'node:crypto';

import { DEMO_PASSWORD } from '../support/ApiClient';
import { expect, test } from '../support/fixtures';

test('A guest finds a yerba, signs up and resumes the review', async ({ app }) => {
  await app.openPath('/');
  await app.pressButton('Browse first');
  await app.fillField('Search brands and variants', 'taragui');
  await app.pressButton(/^Taragüí/);
  await app.pressButton('Write review');

  await app.pressButton('New here? Create an account');
  await app.fillField('Display name', 'Nueva Matera');
  await app.fillField('Email', `${randomUUID()}@example.com`);
  await app.fillField('Password', 'yerba con palo');
  await app.pressButton('Create account');
  await app.selectOption('4 stars');
  await app.pressButton('Post review');

  await app.pressButton('Back');
  await app.selectTab('Feed');
  await expect(app.getByRole('article')).toHaveText([/Nueva Matera.*Taragüí/]);
});

test('An expired session leads to sign-in and keeps the draft', async ({ api, app }) => {
  const session = await api.createUser();
  await app.openVariant(await api.findVariant('Canarias', 'Serena'), session);
  await app.pressButton('Check in');
  await app.fillField('Note', 'Typed before the session ended');
  await api.sendRequest('POST', '/auth/logout', { session });

  await app.pressButton('Check in');
  await app.fillField('Password', DEMO_PASSWORD);
  await app.pressButton('Sign in');

  await expect(app.getByRole('textbox', 'Note')).toHaveValue('Typed before the session ended');
});

test('The next account sees nothing of the one that signed out', async ({ api, app }) => {
  const nextSession = await api.createUser();
  await app.openPath('/feed', await api.logInDemoUser());
  await app.selectTab('Profile');
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await app.pressButton('Sign out');

  await app.pressButton('Sign in');
  await app.fillField('Email', nextSession.user.email);
  await app.fillField('Password', DEMO_PASSWORD);
  await app.pressButton('Sign in');

  await expect(app.getByText('Follow drinkers or join a Ronda to fill your feed')).toBeVisible();
});
