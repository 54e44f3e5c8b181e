import { DEMO_PASSWORD } from '../support/ApiClient';
import { expect, test } from '../support/fixtures';

test('A guest saves a yerba, signs in, and a check-in removes it', async ({ api, app }) => {
  const session = await api.createUser();
  await api.createCheckin(session, await api.findVariant('Canarias', 'Tradicional'));
  await app.openVariant(await api.findVariant('Canarias', 'Serena'));

  await app.pressButton('Save Canarias Serena to try');
  await app.fillField('Email', session.user.email);
  await app.fillField('Password', DEMO_PASSWORD);
  await app.pressButton('Sign in');
  await expect(app.getByText('Canarias Serena is on your list to try.')).toBeVisible();
  await expect(app.getByRole('button', 'Remove Canarias Serena from your list')).toBeVisible();

  await app.pressButton('Check in');
  await expect(app.getByRole('radio', 'Canarias Serena')).toBeChecked();
  await app.pressButton('Check in');

  await expect(app.getByRole('button', 'Save Canarias Serena to try')).toBeVisible();
});

test('A first 5-star review replaces the quiz with matches', async ({ api, app }) => {
  await app.openPath('/brands', await api.createUser());
  await expect(app.getByRole('heading', 'Find your first yerba')).toBeVisible();

  await app.pressButton(/^Amanda/);
  await app.pressButton('Write review');
  await app.selectOption('5 stars');
  await app.pressButton('Post review');
  await app.pressButton('Back');

  await expect(app.getByText('Close in flavor to Amanda Tradicional').first()).toBeVisible();
});
