import { createSeededChooser } from '../../mobile/test/seededRandom';
import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { addPhoto } from '../support/media';
import {
  disconnectNetwork,
  dropResponse,
  openCachedFeed,
  reconnectApi,
  restartWithoutApi,
  submitCheckin,
} from '../support/offline';

const DAY_MS = 86_400_000;
const UTC_OFFSET = '-03:00';

test.use({ timezoneId: 'America/Montevideo' });

let session;

function getPastDate(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Oldest first, without the check-in that `beforeEach` created. */
async function listPostedCheckins(api) {
  const path = `/users/${session.user.id}/checkins`;
  const { items } = await api.sendRequest('GET', path, { session, params: { limit: 100 } });
  return items.filter((checkin) => checkin.note).reverse();
}

test.beforeEach(async ({ api, app, page }) => {
  session = await api.createUser();
  await api.createCheckin(session, await api.findVariant('Canarias', 'Serena'));
  await page.clock.install();
  await openCachedFeed(app, session);
});

test('10. Offline check-in', async ({ api, app, context, t }) => {
  await disconnectNetwork(app, t);

  await submitCheckin(app, t, 'On the bus');
  await expect(app.getByText('Pending')).toBeVisible();
  expect(await listPostedCheckins(api)).toEqual([]);

  await context.setOffline(false);
  await expect(app.getByText('Pending')).toBeHidden();
  await expect(app.getByText('On the bus')).toBeVisible();
  expect(await listPostedCheckins(api)).toMatchObject([{ note: 'On the bus' }]);
});

test('A pending check-in and its photo survive a restart', async ({ api, app, t }) => {
  await disconnectNetwork(app, t);
  await app.pressButton('Check in');
  await app.fillField('Note', 'At the summit');
  await addPhoto(app, t);
  await app.pressButton('Check in');
  await expect(app.getByText('Pending')).toBeVisible();

  await restartWithoutApi(app);
  await expect(app.getByRole('article')).toHaveText([/Pending.*At the summit/, /Serena/]);

  await reconnectApi(app);
  await expect(app.getByText('Pending')).toBeHidden();
  expect(await listPostedCheckins(api)).toMatchObject([
    { note: 'At the summit', photoUrl: expect.stringMatching(/^\/media\//) },
  ]);
});

test('A check-in whose response was lost posts once', async ({ api, app, page, t }) => {
  await page.route(`${API_URL}/checkins`, dropResponse, { times: 1 });
  const replayResponse = page.waitForResponse(`${API_URL}/checkins`);

  await submitCheckin(app, t, 'In a tunnel');
  await replayResponse;

  await expect(app.getByText('Pending')).toBeHidden();
  expect(await listPostedCheckins(api)).toMatchObject([{ note: 'In a tunnel' }]);
});

test('A check-in made before midnight and sent after it keeps its date', async ({
  api,
  app,
  context,
  page,
  t,
}) => {
  const expectedDate = getPastDate(2);
  await disconnectNetwork(app, t);
  await page.clock.setSystemTime(`${expectedDate}T23:55:00${UTC_OFFSET}`);
  await submitCheckin(app, t, 'Last one today');

  await page.clock.fastForward('10:00');
  await context.setOffline(false);

  await expect(app.getByText('Pending')).toBeHidden();
  expect(await listPostedCheckins(api)).toMatchObject([{ localDate: expectedDate }]);
});

test('40 check-ins queued across three days each post once through random failures', async ({
  api,
  app,
  context,
  page,
  t,
}) => {
  test.slow();
  const expectedCheckins = Array.from({ length: 40 }, (_value, index) => ({
    note: `Mate number ${index}`,
    localDate: getPastDate(4 - Math.floor(index / 14)),
  }));
  await disconnectNetwork(app, t);
  for (const [index, { note, localDate }] of expectedCheckins.entries()) {
    await page.clock.setSystemTime(`${localDate}T12:${10 + index}:00${UTC_OFFSET}`);
    await submitCheckin(app, t, note);
  }
  const chooseItem = createSeededChooser(7);
  const routeHandlers = [
    (route) => route.continue(),
    (route) => route.continue(),
    (route) => route.abort(),
    (route) => route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
    dropResponse,
  ];
  await page.route(`${API_URL}/checkins`, (route) => chooseItem(routeHandlers)(route));

  await context.setOffline(false);
  await expect(async () => {
    // Shortens the backoff.
    await page.clock.fastForward(4000);
    expect(await app.getByText('Pending').count()).toBe(0);
  }).toPass({ intervals: [100] });

  expect(await listPostedCheckins(api)).toMatchObject(expectedCheckins);
});
