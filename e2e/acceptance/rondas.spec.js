import { randomUUID } from 'node:crypto';

import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { createRonda } from '../support/rondas';

const NOTE = 'Just for the circle';

async function shareCheckin(api, session, ronda) {
  const variant = await api.findVariant('Canarias', 'Serena');
  return api.createCheckin(session, variant, {
    note: NOTE,
    audience: 'rondas',
    rondaIds: [ronda.id],
  });
}

test('8. Ronda privacy', async ({ api, app }) => {
  const owner = await api.createUser();
  const ronda = await createRonda(api, owner);
  const post = await shareCheckin(api, owner, ronda);

  await app.openPath(`/posts/${post.id}`, await api.createUser('User B'));
  await expect(app.getByText("This post was deleted or isn't shared with you.")).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByText('Follow drinkers or join a Ronda to fill your feed')).toBeVisible();

  await app.pressButton('Find a Ronda');
  await app.pressButton('Enter code');
  await app.fillField('Invite code', ronda.inviteCode.toLowerCase());
  await app.pressButton('Join Ronda');

  await expect(app.getByText(NOTE)).toBeVisible();
  await app.pressButton('Back');
  await app.selectTab('Feed');
  await expect(app.getByText(NOTE)).toBeVisible();
});

test('An invite link works from a signed-out start', async ({ api, app, page }) => {
  const owner = await api.createUser();
  const ronda = await createRonda(api, owner);
  await shareCheckin(api, owner, ronda);
  await page.goto(`${API_URL}/invite?code=${ronda.inviteCode}`);
  const appUrl = await app.getByRole('link', 'Open in Mateada').getAttribute('href');

  await app.openPath(appUrl.replace('mateada://', '/'));
  await app.pressButton('Join Ronda');
  await app.fillField('Display name', 'Nueva');
  await app.fillField('Email', `${randomUUID()}@example.com`);
  await app.fillField('Password', 'long enough password');
  await app.pressButton('Create account');

  await expect(app.getByText(NOTE)).toBeVisible();
  await expect(app.getByText('2 members')).toBeVisible();
});

test('Creating a Ronda earns Circle Founder, and Check in preselects it', async ({ api, app }) => {
  const session = await api.createUser();
  await api.createCheckin(session, await api.findVariant('Canarias', 'Serena'));
  await app.openPath('/rondas', session);

  await app.pressButton('Create');
  await app.fillField('Name', 'Oficina');
  await app.pressButton('Create Ronda');
  await expect(app.getByRole('heading', 'Circle Founder')).toBeVisible();
  await app.pressButton('Done');
  await app.pressButton('Check in');
  await expect(app.getByRole('checkbox', /Oficina/)).toBeChecked();
  await app.pressButton('Check in');

  await expect(app.getByRole('article')).toHaveText([/Serena/]);
});

test('An owner removes a post, transfers the Ronda and leaves', async ({ api, app }) => {
  const [owner, member] = [await api.createUser(), await api.createUser('Bruno')];
  const ronda = await createRonda(api, owner, { members: [member] });
  await shareCheckin(api, member, ronda);
  await app.openPath(`/rondas/${ronda.id}`, owner);

  await app.getByRole('article').getByRole('button', { name: 'More options' }).click();
  await app.pressButton('Remove from Ronda');
  await app.pressButton('Remove from Ronda');
  await expect(app.getByText('Nobody has poured yet')).toBeVisible();

  await app.pressButton('Leave');
  await app.pressButton('Transfer ownership');
  await app.pressButton(/Bruno/);
  await app.pressButton('Transfer ownership');
  await expect(app.getByText('2 members')).toBeVisible();
  await expect(app.getByRole('button', 'Invite')).toBeHidden();
  await app.pressButton('Leave');
  await app.pressButton('Leave Ronda');

  await expect(app.getByText('You left Sunday Circle')).toBeVisible();
});

test('A shared check-in reaches an open Ronda without a refresh', async ({ api, app }) => {
  const [owner, member] = [await api.createUser(), await api.createUser('Bruno')];
  const ronda = await createRonda(api, owner, { members: [member] });
  await app.openPath(`/rondas/${ronda.id}`, member);
  await expect(app.getByText('Nobody has poured yet')).toBeVisible();

  await shareCheckin(api, owner, ronda);

  await expect(app.getByText(NOTE)).toBeVisible();
});
