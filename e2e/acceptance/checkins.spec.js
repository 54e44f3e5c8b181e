import { expect, test } from '../support/fixtures';

test('6. First Sip badge', async ({ api, app }) => {
  await app.openPath('/feed', await api.createUser());

  await app.pressButton('Check in');
  await app.pressButton(/^Choose a yerba/);
  await app.fillField('Search brands and variants', 'serena');
  await app.pressButton('Canarias Serena');
  await app.pressButton('Check in');

  await expect(app.getByRole('heading', 'First Sip')).toBeVisible();
  await app.pressButton('Done');
  await app.selectTab('Profile');
  await expect(app.getByRole('button', 'First Sip, Badge earned')).toBeVisible();
});

test('A repeat check-in takes two taps from Feed', async ({ api, app }) => {
  const session = await api.createUser();
  await api.createCheckin(session, await api.findVariant('Canarias', 'Serena'));
  await app.openPath('/feed', session);

  await app.pressButton('Check in');
  await expect(app.getByRole('radio', 'Canarias Serena')).toBeChecked();
  await app.pressButton('Check in');

  await expect(app.getByRole('article')).toHaveText([/Serena/, /Serena/]);
});
