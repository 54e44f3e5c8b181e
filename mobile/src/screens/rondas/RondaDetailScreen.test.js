import { act, screen } from '@testing-library/react-native';

import { RondaDetailScreen } from './RondaDetailScreen';
import { buildCheckin } from '../../../test/factories';
import { getRequests, mockApi, mockList } from '../../../test/mockApi';
import { advanceTime, pressButton, PREVIOUS_SCREEN_TEXT, renderScreen } from '../../../test/render';
import { buildRonda } from '../../../test/rondaFactories';
import { feedChanged } from '../../state/feedRevisionSlice';

async function renderRonda(overrides, options) {
  mockApi.onGet('/rondas/ronda-1').reply(200, buildRonda(overrides));
  const result = await renderScreen(RondaDetailScreen, {
    params: { rondaId: 'ronda-1' },
    ...options,
  });
  await advanceTime();
  return result;
}

beforeEach(() => {
  mockList('/rondas/ronda-1/posts', [buildCheckin()]);
  mockList('/stories', []);
  mockApi.onDelete().reply(204);
});

it('shows a member the shared check-ins and records the visit', async () => {
  await renderRonda();
  await advanceTime();

  expect(screen.getByText('On the rambla.')).toBeOnTheScreen();
  expect(getRequests('post', '/rondas/ronda-1/visits')).toHaveLength(1);
});

it('updates the member count while it is open', async () => {
  const { store } = await renderRonda({ memberCount: 1 });
  mockApi.onGet('/rondas/ronda-1').reply(200, buildRonda({ memberCount: 2 }));

  act(() => {
    store.dispatch(feedChanged());
  });

  expect(await screen.findByText('2 members')).toBeOnTheScreen();
});

it('shows an empty state without check-ins', async () => {
  mockList('/rondas/ronda-1/posts', []);

  await renderRonda();

  expect(screen.getByText('Nobody has poured yet')).toBeOnTheScreen();
});

it('opens Check-in with this Ronda', async () => {
  const { onNavigate } = await renderRonda();

  await pressButton('Check in');

  expect(onNavigate).toHaveBeenCalledWith('Checkin', { rondaId: 'ronda-1' });
});

it('offers a guest to join and requests no posts', async () => {
  await renderRonda({ role: null, visibility: 'public' }, { user: null });

  expect(screen.getByRole('button', { name: 'Join Ronda' })).toBeOnTheScreen();
  expect(getRequests('get', '/rondas/ronda-1/posts')).toEqual([]);
});

it('explains a 404', async () => {
  mockApi.onGet('/rondas/ronda-1').reply(404, { code: 'ronda_not_found' });

  await renderScreen(RondaDetailScreen, { params: { rondaId: 'ronda-1' } });

  expect(screen.getByText('This Ronda was deleted or is only for its members.')).toBeOnTheScreen();
});

it('closes after a member leaves', async () => {
  await renderRonda();

  await pressButton('Leave');
  await pressButton('Leave Ronda');

  expect(getRequests('delete', '/rondas/ronda-1/membership')).toHaveLength(1);
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('offers transfer to an owner who taps Leave', async () => {
  const { onNavigate } = await renderRonda({ role: 'owner' });

  await pressButton('Leave');
  await pressButton('Transfer ownership');

  expect(onNavigate).toHaveBeenCalledWith('TransferRonda', { rondaId: 'ronda-1' });
});

it('offers only deletion to an owner without other members', async () => {
  await renderRonda({ role: 'owner', memberCount: 1 });

  await pressButton('Leave');

  expect(screen.getByRole('button', { name: 'Delete Ronda' })).toBeOnTheScreen();
  expect(screen.queryByText('Transfer ownership')).toBeNull();
});

it('deletes the Ronda after a confirmation', async () => {
  await renderRonda({ role: 'owner' });

  await pressButton('Leave');
  await pressButton('Delete Ronda');
  await pressButton('Delete Ronda');

  expect(getRequests('delete', '/rondas/ronda-1')).toHaveLength(1);
});
