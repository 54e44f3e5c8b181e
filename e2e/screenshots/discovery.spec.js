import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { findStore, grantPosition } from '../support/stores';

const BARCELONA = { lat: 41.402, lng: 2.156 };

function scrollToHeading(app, name) {
  return app.getByRole('heading', name).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

/** Gives the response the fields that it has on a database without reviews. */
async function removeRatings(route) {
  const response = await route.fetch();
  const json = await response.json();
  for (const item of json.items) Object.assign(item, { rating: null, axes: null, traits: null });
  await route.fulfill({ response, json });
}

test('For your taste, sorted and filtered brands', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/brands', await api.logInDemoUser());
  await app.pressButton(t('common.seeAll'));
  await captureScreen('discovery-recommendations');
  await app.pressButton(t('common.back'));

  await app.getByText(t('brandOptions.sortKeys.name')).click();
  await app.selectOption(t('brandOptions.sortKeys.rating'));
  await app.getByText(t('brandOptions.allStyles')).click();
  await captureScreen('discovery-styles');
  await app.selectOption(t('variantStyles.flavored'));
  await captureScreen('discovery-sorted');
});

test('Match and substitutes on Brand Detail', async ({ api, app, captureScreen, context, t }) => {
  const session = await api.createUser();
  const ratings = { overall: 5, smoothness: 3, bitterness: 4, intensity: 4 };
  await api.createReview(session, await api.findVariant('Rosamonte', 'Premium'), ratings);
  await grantPosition(context, BARCELONA);
  await app.openVariant(await api.findVariant('Canarias', 'Tradicional'), session);
  await app.pressButton(t('wishlist.add', { name: 'Canarias Tradicional' }));
  await captureScreen('discovery-match');
  await scrollToHeading(app, t('similarVariants.title'));
  await captureScreen('discovery-similar');
});

test('First yerba', async ({ app, captureScreen, context, page, t }) => {
  await grantPosition(context, BARCELONA);
  await app.openPath('/brands');
  await captureScreen('discovery-brands-guest');
  await app.pressButton(t('quiz.start'));
  for (const [index, option] of ['mate', 'mild', 'plain'].entries()) {
    await captureScreen(`quiz-question-${index + 1}`);
    await app.pressButton(t(`quiz.options.${option}.label`));
  }
  await captureScreen('quiz-results');

  await page.route(`${API_URL}/quiz/suggestions?*`, removeRatings);
  await app.pressButton(t('quiz.options.mate.label'));
  await app.pressButton(t('quiz.options.chimarrao.label'));
  await captureScreen('quiz-results-unrated');
});

test('First yerba without a position', async ({ app, captureScreen, t }) => {
  await app.openPath('/quiz');
  for (const option of ['terere', 'medium', 'flavored']) {
    await app.pressButton(t(`quiz.options.${option}.label`));
  }
  await captureScreen('quiz-results-no-position');
});

test('Preparation guide', async ({ app, captureScreen, t }) => {
  await app.openPath('/guide');
  for (const preparation of ['mate', 'terere', 'chimarrao']) {
    await app.selectOption(t(`quiz.options.${preparation}.label`));
    await captureScreen(`guide-${preparation}`);
  }
  await app.getByText(t('guide.caution')).scrollIntoViewIfNeeded();
  await captureScreen('guide-last-step');
  await scrollToHeading(app, t('guide.problemsTitle'));
  await captureScreen('guide-problems');
});

test('To try and statistics on Profile', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/profile', await api.logInDemoUser());
  await app.selectOption(t('profile.tabs.wishlist'));
  await captureScreen('wishlist');
  await app.selectOption(t('profile.tabs.overview'));
  await scrollToHeading(app, t('statistics.title'));
  await captureScreen('statistics-preview');
  await app.pressButton(t('statistics.seeAll'));
  await captureScreen('statistics');
  await scrollToHeading(app, t('statistics.hours'));
  await captureScreen('statistics-hours');
});

test('To try on Store Detail', async ({ api, app, captureScreen, t }) => {
  const store = await findStore(api, 'Herbolari Fulla Nova');
  await app.openPath(`/stores/${store.id}`, await api.logInDemoUser());
  await app.getByText(t('wishlist.title')).first().scrollIntoViewIfNeeded();
  await captureScreen('wishlist-store');
});

for (const path of ['recommendations', 'wishlist', 'statistics']) {
  test(`/${path} for a guest and a new user`, async ({ api, app, captureScreen, page }) => {
    await app.openPath(`/${path}`);
    await captureScreen(`${path}-guest`);
    await page.evaluate(() => localStorage.clear());
    await app.openPath(`/${path}`, await api.createUser());
    await captureScreen(`${path}-empty`);
  });
}
