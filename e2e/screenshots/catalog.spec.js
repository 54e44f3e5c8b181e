import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';

test('Brands', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/brands', await api.logInDemoUser());
  await captureScreen('brands');
  await app.fillField(t('brands.search'), 'zzz');
  await captureScreen('brands-no-match');
});

test('Brands while loading and after an error', async ({ app, captureScreen, page }) => {
  const pendingRoutes = [];
  await page.route(`${API_URL}/brands?*`, (route) => pendingRoutes.push(route));
  await app.openPath('/brands');
  await captureScreen('brands-loading', { isLoading: true });
  await pendingRoutes[0].fulfill({ status: 500 });
  await captureScreen('brands-error');
});

test('Brand Detail and Compare', async ({ api, app, captureScreen, t }) => {
  await app.openVariant(
    await api.findVariant('Canarias', 'Tradicional'),
    await api.logInDemoUser(),
  );
  await captureScreen('brand-detail');
  await app.pressButton(t('reviews.seeAll'));
  await captureScreen('brand-reviews');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('compare.title'));
  await captureScreen('compare-empty');
  await app.pressButton(t('brands.pickerTitle'));
  await captureScreen('compare-picker');
  await app.fillField(t('brands.search'), 'playadito');
  await app.pressButton('Playadito Tradicional');
  await captureScreen('compare');
});

test('A variant without ratings', async ({ api, app, captureScreen }) => {
  const variant = await api.findUnreviewedVariant();
  const ratedVariant = await api.findVariant('Canarias', 'Tradicional');
  await app.openVariant(variant);
  await captureScreen('brand-detail-unrated');
  await app.openPath(`/compare?firstId=${ratedVariant.id}&secondId=${variant.id}`);
  await captureScreen('compare-unrated');
});
