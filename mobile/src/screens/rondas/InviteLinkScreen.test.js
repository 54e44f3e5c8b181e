import { screen } from '@testing-library/react-native';

import { InviteLinkScreen } from './InviteLinkScreen';
import { getRequests, mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';
import { buildRonda } from '../../../test/rondaFactories';

const params = { code: 'ABCDE23456' };

beforeEach(() => {
  mockApi.onGet('/invite/ronda').reply(200, buildRonda({ role: null }));
});

it('shows the Ronda without joining it', async () => {
  await renderScreen(InviteLinkScreen, { params });

  expect(screen.getByText('Amargos del Sur')).toBeOnTheScreen();
  expect(getRequests('post', '/rondas/join')).toEqual([]);
});

it('opens sign-up when a guest joins', async () => {
  const { onNavigate } = await renderScreen(InviteLinkScreen, { params, user: null });

  await pressButton('Join Ronda');

  expect(onNavigate).toHaveBeenCalledWith('SignUp', undefined);
});

it('tells a removed member why they cannot join', async () => {
  mockApi.onPost('/rondas/join').reply(403, { code: 'removed_from_ronda' });
  await renderScreen(InviteLinkScreen, { params });

  await pressButton('Join Ronda');

  expect(screen.getByRole('alert')).toHaveTextContent(/^You were removed from this Ronda/);
});

it('explains a replaced code', async () => {
  mockApi.onGet('/invite/ronda').reply(404, { code: 'invalid_invite_code' });

  await renderScreen(InviteLinkScreen, { params });

  expect(screen.getByText(/^That code doesn't open any Ronda/)).toBeOnTheScreen();
});

it('explains a link without a code', async () => {
  await renderScreen(InviteLinkScreen);

  expect(screen.getByText(/^That code doesn't open any Ronda/)).toBeOnTheScreen();
});
