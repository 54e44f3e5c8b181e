import { readFile } from 'node:fs/promises';

import { DEMO_PASSWORD } from '../support/ApiClient';
import { expect, test } from '../support/fixtures';

const NEW_PASSWORD = 'yerba sin palo';

async function readResetCode(api, recipient) {
  const listEmails = () => api.sendRequest('GET', '/e2e/emails', { params: { recipient } });
  await expect.poll(listEmails).toHaveLength(1);
  const [email] = await listEmails();
  return email.body.match(/^\d+$/m)[0];
}

function logInWithNewPassword(api, { email }) {
  return api.sendRequest('POST', '/auth/login', { data: { email, password: NEW_PASSWORD } });
}

test('12. Account deletion', async ({ api, app }) => {
  const session = await api.createUser();
  const variant = await api.findUnreviewedVariant();
  for (const smoothness of [3, 4, 5]) {
    await api.createReview(await api.createUser(), variant, { smoothness });
  }
  await api.createReview(session, variant, { smoothness: 1, text: 'Too harsh for me.' });
  await app.openVariant(variant, session);
  await expect(app.getByRole('img', /^Smoothness 3\.3,/)).toBeVisible();
  await expect(app.getByText('Too harsh for me.')).toBeVisible();

  await app.openPath('/settings');
  await app.pressButton('Delete account');
  await app.fillField('Password', DEMO_PASSWORD);
  await app.pressButton('Delete my account');
  await expect(app.getByRole('button', 'Browse first')).toBeVisible();
  await app.openVariant(variant);

  await expect(app.getByRole('img', /^Smoothness 4\.0,/)).toBeVisible();
  await expect(app.getByRole('article')).toHaveCount(3);
  await expect(app.getByText('Too harsh for me.')).toHaveCount(0);
});

test('A guest resets the password by emailed code and resumes the review', async ({ api, app }) => {
  const { user } = await api.createUser();
  await app.openVariant(await api.findVariant('Canarias', 'Serena'));
  await app.pressButton('Write review');
  await app.fillField('Email', user.email);

  await app.pressButton('Forgot password?');
  await app.pressButton('Send code');
  await app.fillField('Code', await readResetCode(api, user.email));
  await app.fillField('New password', NEW_PASSWORD);
  await app.pressButton('Save and sign in');

  await expect(app.getByRole('button', 'Post review')).toBeVisible();
  expect((await logInWithNewPassword(api, user)).user.id).toBe(user.id);
});

test('A user changes the password after one wrong attempt', async ({ api, app }) => {
  const session = await api.createUser();
  await app.openPath('/settings', session);
  await app.pressButton('Change password');
  await app.fillField('Current password', 'wrong password');
  await app.fillField('New password', NEW_PASSWORD);
  await app.pressButton('Save password');
  await expect(app.getByText("That isn't your current password.")).toBeVisible();

  await app.fillField('Current password', DEMO_PASSWORD);
  await app.pressButton('Save password');

  await expect(app.getByRole('button', 'Sign out')).toBeVisible();
  expect((await logInWithNewPassword(api, session.user)).user.id).toBe(session.user.id);
});

test('The export is a JSON file with the posts of the account', async ({ api, app, page }) => {
  const session = await api.createUser();
  await api.createCheckin(session, await api.findVariant('Canarias', 'Serena'), { note: '¡Rico!' });
  await app.openPath('/settings', session);
  await app.pressButton('Export my data');

  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Create my file');
  const download = await downloadPromise;

  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: session.user.email },
    records: { posts: [{ variantName: 'Canarias Serena', text: '¡Rico!' }] },
  });
});
