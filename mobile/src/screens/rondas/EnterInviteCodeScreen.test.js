import { screen } from '@testing-library/react-native';

import { EnterInviteCodeScreen } from './EnterInviteCodeScreen';
import { mockApi } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/render';
import { buildRonda } from '../../../test/rondaFactories';

async function submitCode() {
  const result = await renderScreen(EnterInviteCodeScreen);
  await fillField('Invite code', 'abcde 23456');
  await pressButton('Join Ronda');
  return result;
}

it('opens the joined Ronda', async () => {
  mockApi.onPost('/rondas/join', { inviteCode: 'abcde 23456' }).reply(200, buildRonda());

  const { onNavigate } = await submitCode();

  expect(onNavigate).toHaveBeenCalledWith('RondaDetail', { rondaId: 'ronda-1' });
});

it('explains a wrong code and keeps it', async () => {
  mockApi
    .onPost('/rondas/join')
    .reply(404, { code: 'invalid_invite_code', fields: ['inviteCode'] });

  await submitCode();

  expect(screen.getByRole('alert')).toHaveTextContent(/^That code doesn't open any Ronda/);
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('abcde 23456');
});
