import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { InviteEmailScreen } from './InviteEmailScreen';
import { RondaInviteScreen } from './RondaInviteScreen';
import { mockApi } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/render';
import { buildRonda } from '../../../test/rondaFactories';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const params = { rondaId: 'ronda-1' };

function mockInvite(inviteCode) {
  const inviteUrl = `mateada://invite?code=${inviteCode}`;
  mockApi.onGet('/rondas/ronda-1/invite').reply(200, { inviteCode, inviteUrl });
}

beforeEach(() => {
  mockApi.onGet('/rondas/ronda-1').reply(200, buildRonda({ role: 'owner' }));
  mockInvite('ABCDE23456');
});

it('shares the link', async () => {
  const { services } = await renderScreen(RondaInviteScreen, { params });

  await pressButton('Share link');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Join my Ronda “Amargos del Sur” on Mateada: mateada://invite?code=ABCDE23456',
  );
});

it.each([
  ['Copy link', 'mateada://invite?code=ABCDE23456'],
  [/^Copy code/, 'ABCDE23456'],
])('%s writes %s to the clipboard', async (label, expectedText) => {
  await renderScreen(RondaInviteScreen, { params });

  await pressButton(label);

  expect(setStringAsync).toHaveBeenCalledWith(expectedText);
});

it('shows the new code after replacing it', async () => {
  mockApi.onPost('/rondas/ronda-1/invite').reply(200);
  await renderScreen(RondaInviteScreen, { params });
  mockInvite('FGHJK78923');

  await pressButton('Replace code');
  await pressButton('Replace code');

  expect(await screen.findByText('FGHJK 78923')).toBeOnTheScreen();
});

it.each([
  [204, undefined, 'Invite sent to ana@example.com'],
  [503, { code: 'email_not_configured' }, "Sending email isn't set up on this Mateada server."],
])('reports status %i of an invite email', async (status, body, expectedMessage) => {
  mockApi.onPost('/rondas/ronda-1/invite/emails', { email: 'ana@example.com' }).reply(status, body);
  await renderScreen(InviteEmailScreen, { params });
  await fillField('Email', 'ana@example.com ');

  await pressButton('Send invite');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
