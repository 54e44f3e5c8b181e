import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { denyPosition, findStore, grantPosition } from '../support/stores';

const BARCELONA = { lat: 41.392, lng: 2.165 };

test('Map', async ({ api, app, captureScreen, context, t }) => {
  await grantPosition(context, BARCELONA);
  await app.openPath('/map', await api.logInDemoUser());
  await app.pressButton(/^El Termo Azul,/);
  await captureScreen('stores-map');
  await app.pressButton(t('finder.showList'));
  await captureScreen('stores-list');
  await app.pressButton(t('finder.brand'));
  await captureScreen('stores-brand-filter');
  await app.fillField(t('brands.search'), 'suave');
  await captureScreen('stores-variant-filter');
  await app.pressButton(t('finder.anyBrand'));
  await app.getByRole('checkbox', t('finder.online')).click();
  await captureScreen('stores-online');
});

test('Map after an error and without nearby stores', async ({
  app,
  captureScreen,
  context,
  page,
  t,
}) => {
  await grantPosition(context, { lat: 40.42, lng: -3.7 });
  await page.route(`${API_URL}/stores?*`, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await app.openPath('/map');
  await expect(app.getByRole('button', t('common.retry'))).toBeVisible();
  await captureScreen('stores-map-error');
  await app.pressButton(t('common.retry'));
  await expect(app.getByText(t('finder.nearestMatch'))).toBeVisible();
  await captureScreen('stores-map-empty');
});

test('Map without a position', async ({ app, captureScreen, context, t }) => {
  await app.openPath('/map');
  await captureScreen('stores-permission');
  await denyPosition(context);
  await app.openPath('/map');
  await captureScreen('stores-permission-denied');
  await app.fillField(t('cities.search'), 'cordoba');
  await expect(app.getByText('Córdoba').first()).toBeVisible();
  await captureScreen('stores-city-search');
});

test('Store Detail', async ({ api, app, captureScreen, t }) => {
  const session = await api.logInDemoUser();
  const stores = {
    'detail-online': await findStore(api, 'Gourd Post'),
    'detail-pending': await findStore(api, 'Kiosco Costanera'),
    detail: await findStore(api, 'Casa Verde', BARCELONA),
  };
  for (const [screenName, store] of Object.entries(stores)) {
    await app.openPath(`/stores/${store.id}`, session);
    await captureScreen(`stores-${screenName}`);
  }
  await app.getByText(/–/).last().scrollIntoViewIfNeeded();
  await captureScreen('stores-detail-hours');
  await app.pressButton(/^Canarias Serena/);
  await captureScreen('stores-stock-actions');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('stores.reportProblem'));
  await captureScreen('stores-report');
});

test('Add Store', async ({ api, app, captureScreen, context, page, t }) => {
  await grantPosition(context, BARCELONA);
  await app.openPath('/map', await api.logInDemoUser());
  await app.pressButton(t('stores.add'));
  await app.fillField(t('storeForm.name'), 'Casa Verde');
  await app.fillField(t('storeForm.address'), 'Verdi 48, Barcelona');
  await expect(app.getByRole('button', /^Barcelona/)).toBeVisible();
  await captureScreen('stores-add');
  await app.pressButton(t('hours.add'));
  await app.pressButton(t('hours.addShift'));
  await captureScreen('stores-add-hours');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('storeForm.save'));
  await expect(app.getByRole('dialog', t('storeForm.duplicateTitle'))).toBeVisible();
  await captureScreen('stores-add-duplicate');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await app.pressButton(new RegExp(`^${t('storeForm.setPin')}`));
  const map = page.getByRole('dialog').locator('svg:has(pattern)');
  await map.dragTo(map, { targetPosition: { x: 40, y: 40 } });
  await expect(app.getByRole('button', t('common.done'))).toBeEnabled();
  await captureScreen('stores-add-pin');
});

test('Editing an approximate store', async ({ api, app, captureScreen, t }) => {
  const session = await api.createUser();
  const data = { name: 'Almacén del Puerto', type: 'cafe', address: 'Uruguay 500, Salto, Uruguay' };
  const store = await api.sendRequest('POST', '/stores', { session, data });
  await app.openPath(`/stores/${store.id}`, session);
  await captureScreen('stores-detail-approximate');

  await app.pressButton(new RegExp(`^${t('hours.add')}`));
  await captureScreen('stores-hours');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.moreOptions'));
  await app.pressButton(t('storeForm.editTitle'));
  await app.fillField(t('storeForm.address'), 'Sarandí 420, Montevideo');
  await expect(app.getByText(/Montevideo.*Salto/)).toBeVisible();
  await captureScreen('stores-edit');
});

test('Where to buy and the check-in store', async ({ api, app, captureScreen, context, t }) => {
  await grantPosition(context, BARCELONA);
  await app.openVariant(await api.findVariant('Canarias', 'Serena'), await api.logInDemoUser());
  await app.getByRole('button', /^Tres Hojas/).scrollIntoViewIfNeeded();
  await captureScreen('stores-where-to-buy');
  await app.pressButton(t('checkins.checkIn'));
  await app.pressButton(t('storePicker.add'));
  await captureScreen('stores-picker');
  await app.pressButton(/^Casa Verde/);
  await captureScreen('stores-checkin');
});
