import { API_URL } from './addresses';
import { expect } from './fixtures';

const PREFETCHED_ENDPOINTS = [
  'listBrands',
  'listFeed',
  'listJoinedRondas',
  'listRecentVariants',
  'listRecommendations',
  'listUserReviews',
];

/** Opens Feed and waits until the app has cached what it needs offline. */
export async function openCachedFeed(app, session) {
  await app.openPath('/feed', session);
  const expectedKeys = PREFETCHED_ENDPOINTS.map(
    (name) => `responseCache:${session.user.id}:${name}`,
  );
  await expect
    .poll(() => app.page.evaluate(() => Object.keys(localStorage)))
    .toEqual(expect.arrayContaining(expectedKeys));
}

/** Turns on airplane mode while Feed is open. */
export async function disconnectNetwork(app, t) {
  await app.page.context().setOffline(true);
  await expect(app.getByText(t('offline.feedBanner'))).toBeVisible();
}

/** Restarts the app with only the API unreachable, because the browser must load the bundle. */
export async function restartWithoutApi({ page }) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
}

export async function reconnectApi({ page }) {
  await page.unroute(`${API_URL}/**`);
}

/** A route handler. The server processes the request, and the app gets no response. */
export async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

/** Checks in with the last variant from Feed. */
export async function submitCheckin(app, t, note) {
  await app.pressButton(t('checkins.checkIn'));
  await app.fillField(t('checkins.note'), note);
  await app.pressButton(t('checkins.checkIn'));
  await expect(app.getByRole('article').first()).toContainText(note);
}
