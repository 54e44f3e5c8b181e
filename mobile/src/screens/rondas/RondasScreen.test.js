import { act, screen } from '@testing-library/react-native';

import { RondaSearchScreen } from './RondaSearchScreen';
import { RondasScreen } from './RondasScreen';
import { getRequests, mockApi, mockList } from '../../../test/mockApi';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../test/render';
import { buildRonda } from '../../../test/rondaFactories';
import { feedChanged } from '../../state/feedRevisionSlice';

const publicRonda = buildRonda({
  id: 'ronda-2',
  name: 'First Gourd',
  visibility: 'public',
  role: null,
});

beforeEach(() => {
  mockList('/me/rondas', [buildRonda()]);
  mockList('/rondas', [publicRonda]);
});

it.each([
  ['3 new check-ins', { newCheckinCount: 3, newStoryCount: 1 }],
  ['99+ new check-ins', { newCheckinCount: 100 }],
  ['1 new story', { newStoryCount: 1 }],
])('shows "%s" on a joined Ronda', async (expectedLabel, counts) => {
  mockList('/me/rondas', [buildRonda(counts)]);

  await renderScreen(RondasScreen);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('updates the count of new check-ins while the tab is open', async () => {
  const { store } = await renderScreen(RondasScreen);
  mockList('/me/rondas', [buildRonda({ newCheckinCount: 1 })]);

  act(() => {
    store.dispatch(feedChanged());
  });

  expect(await screen.findByText('1 new check-in')).toBeOnTheScreen();
});

it('explains Rondas to a user without any', async () => {
  mockList('/me/rondas', []);

  await renderScreen(RondasScreen);

  expect(screen.getByText('Mate tastes better shared')).toBeOnTheScreen();
});

it('offers Retry when the joined Rondas fail to load', async () => {
  mockApi.onGet('/me/rondas').reply(500);
  await renderScreen(RondasScreen);
  mockList('/me/rondas', [buildRonda()]);

  await pressButton('Retry');

  expect(screen.getByText('Amargos del Sur')).toBeOnTheScreen();
});

it('filters public Rondas by topic', async () => {
  await renderScreen(RondasScreen);

  await pressControl('radio', 'Beginners');

  expect(getRequests('get', '/rondas').at(-1).params.topic).toBe('beginners');
});

it.each([
  [200, publicRonda, 'Welcome to First Gourd!'],
  [403, { code: 'removed_from_ronda' }, /^You were removed from this Ronda/],
])('reports status %i of a join', async (status, body, expectedMessage) => {
  mockApi.onPost('/rondas/ronda-2/membership').reply(status, body);
  await renderScreen(RondasScreen);

  await pressButton('Join First Gourd');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('opens sign-in when a guest joins', async () => {
  const { onNavigate } = await renderScreen(RondasScreen, { user: null });

  await pressButton('Join First Gourd');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});

it('searches public Rondas for the typed text', async () => {
  await renderScreen(RondaSearchScreen);
  mockList('/rondas', []);

  await fillField('Search public Rondas', ' tereré ');
  await advanceTime(500);

  expect(await screen.findByText('No Ronda matches')).toBeOnTheScreen();
  expect(getRequests('get', '/rondas').at(-1).params.query).toBe('tereré');
});
