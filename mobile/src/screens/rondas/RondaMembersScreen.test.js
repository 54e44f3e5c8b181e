import { screen } from '@testing-library/react-native';

import { RondaBansScreen } from './RondaBansScreen';
import { RondaMembersScreen } from './RondaMembersScreen';
import { TransferRondaScreen } from './TransferRondaScreen';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import { pressButton, PREVIOUS_SCREEN_TEXT, renderScreen } from '../../../test/render';
import { buildRonda, buildRondaMember } from '../../../test/rondaFactories';

const params = { rondaId: 'ronda-1' };
const thiago = buildRondaMember({ id: 'user-thiago', displayName: 'Thiago' });

beforeEach(() => {
  mockApi.onGet('/rondas/ronda-1').reply(200, buildRonda({ role: 'owner' }));
  mockList('/rondas/ronda-1/members', [buildRondaMember({ role: 'owner' }), thiago]);
});

it('shows a member no owner tools', async () => {
  mockApi.onGet('/rondas/ronda-1').reply(200, buildRonda());

  await renderScreen(RondaMembersScreen, { params });

  expect(screen.getByText('Thiago')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Manage Thiago')).toBeNull();
});

it('lets the owner remove a member', async () => {
  mockApi.onDelete('/rondas/ronda-1/members/user-thiago').reply(204);
  await renderScreen(RondaMembersScreen, { params });

  await pressButton('Manage Thiago');
  await pressButton('Remove member');
  await pressButton('Remove member');

  expect(screen.getByText('Thiago was removed')).toBeOnTheScreen();
});

it('lets the owner allow a removed member back', async () => {
  mockList('/rondas/ronda-1/bans', [thiago]);
  mockApi.onDelete('/rondas/ronda-1/bans/user-thiago').reply(204);
  await renderScreen(RondaBansScreen, { params });

  await pressButton('Allow back Thiago');

  expect(screen.getByText('Thiago can join again')).toBeOnTheScreen();
});

it('transfers the Ronda to the chosen member and closes', async () => {
  mockApi.onPut('/rondas/ronda-1/owner').reply(204);
  await renderScreen(TransferRondaScreen, { params });

  await pressButton(/Thiago/);
  await pressButton('Transfer ownership');

  expect(getRequestBodies('put', '/rondas/ronda-1/owner')).toEqual([{ userId: 'user-thiago' }]);
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});
