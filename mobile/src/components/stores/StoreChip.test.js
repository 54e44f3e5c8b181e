import { buildCheckin, buildVariant } from '../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/render';
import { buildOnlineStore, buildStore, mockStoreSearch } from '../../../test/storeFactories';
import { CheckinScreen } from '../../screens/checkins/CheckinScreen';

async function postCheckin() {
  await pressButton('Check in');
  return getRequestBodies('post', '/checkins')[0];
}

beforeEach(async () => {
  mockList('/me/recent-variants', [buildVariant()]);
  mockStoreSearch([buildStore(), buildOnlineStore()]);
  mockApi.onPost('/checkins').reply(201, { post: buildCheckin(), earnedBadges: [] });
  await renderScreen(CheckinScreen);
  await pressButton('Add store');
});

it('adds a nearby store to the check-in', async () => {
  await pressButton(/Casa Verde/);

  expect((await postCheckin()).storeId).toBe('store-1');
});

it('finds an online store by name', async () => {
  await fillField('Search stores by name', 'gourd');
  await pressButton(/Gourd Post/);

  expect((await postCheckin()).storeId).toBe('store-online');
});

it('removes the selected store', async () => {
  await pressButton(/Casa Verde/);

  await pressButton('Casa Verde');
  await pressButton('Remove store');

  expect(await postCheckin()).not.toHaveProperty('storeId');
});
