import { expect, test } from '../support/fixtures';
import { createActiveStore, denyPosition, grantPosition } from '../support/stores';

async function fillStoreForm(app, address) {
  await app.pressButton('Add a store');
  await app.fillField('Name', 'Casa Verde');
  await app.getByRole('combobox', 'Type').selectOption('tea_shop');
  await app.fillField('Address', address);
}

test('1. Adding a store', async ({ api, app, context }) => {
  await grantPosition(context, { lat: 38.71, lng: -9.14 });
  await app.openPath('/map', await api.createUser());
  await expect(app.getByText('No stores within 25 km')).toBeVisible();

  await fillStoreForm(app, 'Rua Augusta 120, Lisboa');
  await app.pressButton('Save store');

  await expect(app.getByRole('button', 'Casa Verde, Tea shop, Pending')).toBeInViewport();
  await expect(app.getByText('Pending')).toBeVisible();
});

test('2. Duplicate warning', async ({ api, app, context }) => {
  const position = { lat: 48.86, lng: 2.35 };
  const fiftyMetersNorth = { ...position, lat: 48.86045 };
  await createActiveStore(api, {
    name: 'Casa Verde',
    type: 'tea_shop',
    address: '12 Rue Quincampoix, Paris',
    ...fiftyMetersNorth,
  });
  await grantPosition(context, position);
  await app.openPath('/map', await api.createUser());

  await fillStoreForm(app, '3 Rue des Lombards, Paris');
  await expect(app.getByRole('button', /^Paris/)).toBeVisible();
  await app.pressButton(/^Set the pin/);
  await app.pressButton("I'm here");
  await app.pressButton('Done');
  await app.pressButton('Save store');

  const warning = app.getByRole('dialog', 'Is it already listed?');
  await expect(
    warning.getByRole('button', { name: 'Casa Verde 12 Rue Quincampoix, Paris' }),
  ).toBeVisible();
});

test('9. Location denied', async ({ app, context }) => {
  await denyPosition(context);
  await app.openPath('/map');
  await expect(app.getByRole('button', 'Open settings')).toBeVisible();

  await app.fillField('Search a city or address', 'montevideo');
  await app.pressButton('Montevideo Montevideo Department, Uruguay');

  await expect(app.getByRole('button', 'Montevideo 4 stores in 25 km')).toBeVisible();
  await expect(app.getByRole('button', 'Yuyos del Cerrito, Health food store')).toBeInViewport();
});
