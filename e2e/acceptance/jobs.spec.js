// Whole user jobs. They create their own data, so they also pass with E2E_DEMO_DATA=0.
import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { createActiveStore, grantPosition } from '../support/stores';

const BARCELONA = { lat: 41.39, lng: 2.17 };

async function submitSignUpForm(app, displayName) {
  await app.fillField('Display name', displayName);
  await app.fillField('Email', `${randomUUID()}@example.com`);
  await app.fillField('Password', 'long enough password');
  await app.pressButton('Create account');
}

async function selectCity(app, name) {
  await app.fillField('Search a city or address', name);
  await app.pressButton(new RegExp(`^${name}`));
}

test('A traveler finds one brand in a foreign city', async ({ api, app, context }) => {
  const variant = await api.findVariant('Canarias', 'Serena');
  const store = { type: 'tea_shop', address: 'Karl Johans gate 5, Oslo', lng: 10.75 };
  await createActiveStore(api, { ...store, name: 'Tehuset', lat: 59.91 });
  await createActiveStore(api, { ...store, name: 'Sur', lat: 59.95, variantIds: [variant.id] });
  await grantPosition(context, BARCELONA);
  await app.openPath('/');

  await app.pressButton('Browse first');
  await app.selectTab('Map');
  await app.pressButton(/^Near you/);
  await selectCity(app, 'Oslo');
  await expect(app.getByRole('button', 'Oslo 2 stores in 25 km')).toBeVisible();
  await app.pressButton('Brand');
  await app.fillField('Search brands and variants', 'canarias');
  await app.pressButton('Canarias');
  await expect(app.getByRole('button', 'Oslo 1 store in 25 km')).toBeVisible();
  await app.pressButton('Sur, Tea shop');
  await app.pressButton('Brands carried');

  await expect(app.getByRole('heading', 'Sur')).toBeVisible();
  await expect(app.getByRole('button', /Canarias Serena/)).toBeVisible();
  await expect(app.getByRole('button', 'Directions')).toBeVisible();
});

test('A guest who finds no store for a brand signs up and adds one', async ({ app }) => {
  await app.openPath('/');

  await app.pressButton('Browse first');
  await app.fillField('Search brands and variants', 'rosamonte');
  await app.pressButton(/^Rosamonte/);
  await app.pressButton(/^Find it near you/);
  await selectCity(app, 'Helsinki');
  await expect(app.getByText('No match within 25 km')).toBeVisible();
  await app.pressButton('Add a store');
  await app.pressButton('New here? Create an account');
  await submitSignUpForm(app, 'Aino');
  await app.fillField('Name', 'Matekauppa');
  await app.fillField('Address', 'Bulevardi 7, Helsinki');
  await app.pressButton('Save store');

  await expect(app.getByRole('button', 'Matekauppa, Latin grocery, Pending')).toBeInViewport();
  await app.pressButton('Brands carried');
  await expect(app.getByRole('button', /^Rosamonte Tradicional/)).toBeVisible();
});

test('A guest chooses a first yerba, signs up and checks in', async ({ app }) => {
  await app.openPath('/');

  await app.pressButton('Browse first');
  await app.pressButton('Find mine');
  await app.pressButton(/^Mate/);
  await app.pressButton(/^Gentle/);
  await app.pressButton(/^Plain/);
  const saveButton = app.getByRole('button', /^Save .+ to try$/).first();
  const [, variantName] = (await saveButton.getAttribute('aria-label')).match(/^Save (.+) to try$/);
  await saveButton.click();
  await app.pressButton('New here? Create an account');
  await submitSignUpForm(app, 'Nueva');
  await expect(app.getByText(`${variantName} is on your list to try.`)).toBeVisible();

  await app.pressButton('Close');
  await app.selectTab('Profile');
  await app.selectOption('To try');
  await app.pressButton(new RegExp(`^${variantName}`));
  await app.pressButton('Check in');
  await expect(app.getByRole('radio', variantName)).toBeChecked();
  await app.pressButton('Check in');
  await expect(app.getByRole('heading', 'First Sip')).toBeVisible();
  await app.pressButton('Done');
  await app.pressButton('Write review');
  await app.selectOption('4 stars');
  await app.pressButton('Post review');

  await expect(app.getByRole('article').first()).toContainText('Nueva');
});

test('An owner runs a private Ronda', async ({ api, app, otherApp: friendApp }) => {
  const friend = await api.createUser('Bruno');
  await app.openPath('/rondas', await api.createUser('Olga'));

  await app.pressButton('Create');
  await app.fillField('Name', 'Los del jueves');
  await app.pressButton('Create Ronda');
  await app.pressButton('Done');
  await app.pressButton('Invite');
  await app.pressButton('Send by email');
  await app.fillField('Email', friend.user.email);
  await app.pressButton('Send invite');
  await expect(app.getByText(`Invite sent to ${friend.user.email}`)).toBeVisible();
  await app.pressButton('Back');

  const params = { recipient: friend.user.email };
  const [email] = await api.sendRequest('GET', '/e2e/emails', { params });
  await friendApp.openPath('/rondas', friend);
  await friendApp.pressButton('Enter code');
  await friendApp.fillField('Invite code', email.body.match(/\S+\?code=\w+/)[0]);
  await friendApp.pressButton('Join Ronda');
  await friendApp.pressButton('Check in');
  await friendApp.pressButton(/Choose a yerba/);
  await friendApp.fillField('Search brands and variants', 'canarias serena');
  await friendApp.pressButton(/^Canarias Serena/);
  await friendApp.fillField('Note', 'Thursday at six');
  await friendApp.pressButton('Check in');
  await friendApp.pressButton('Done');
  await expect(app.getByText('Thursday at six')).toBeVisible();

  await app.pressButton(/2 members/);
  await app.pressButton('Manage Bruno');
  await app.pressAndConfirm('Remove member');
  await expect(app.getByText('Bruno was removed')).toBeVisible();

  await friendApp.page.reload();
  await expect(
    friendApp.getByText('This Ronda was deleted or is only for its members.'),
  ).toBeVisible();
});

test('A moderator clears the report queue', async ({ api, app }) => {
  const variant = await api.findVariant('Canarias', 'Serena');
  const reporter = await api.createUser();
  for (const text of ['Win a thermos at prizes.example', 'Too dusty for me']) {
    const review = await api.createReview(await api.createUser(), variant, { text });
    const data = { targetType: 'review', targetId: review.id, reason: 'spam' };
    await api.sendRequest('POST', '/reports', { session: reporter, data });
  }
  await app.openPath('/profile', await api.createUser('Marta', { isModerator: true }));

  await app.pressButton('Settings');
  await app.pressButton('Moderation');
  await app.pressButton(/^Reports/);
  await app.pressButton(/Win a thermos/);
  await app.pressAndConfirm('Hide');
  await expect(app.getByRole('button', 'Unhide')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByRole('button', /Too dusty for me/)).toBeVisible();
  await expect(app.getByRole('button', /Win a thermos/)).toBeHidden();
  const reportedTargets = app.getByRole('button', /\d+ reports?/);
  for (let count = await reportedTargets.count(); count > 0; count -= 1) {
    await reportedTargets.first().click();
    await app.pressButton('Dismiss');
    await expect(app.getByRole('heading', 'Reports')).toBeVisible();
    await expect(reportedTargets).toHaveCount(count - 1);
  }

  await expect(app.getByText('All clear')).toBeVisible();
});
