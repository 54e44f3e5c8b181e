import { screen } from '@testing-library/react-native';

import { CreateRondaScreen } from './CreateRondaScreen';
import { EditRondaScreen } from './EditRondaScreen';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { fillField, pressButton, pressControl, renderScreen } from '../../../test/render';
import { buildRonda } from '../../../test/rondaFactories';

describe('CreateRondaScreen', () => {
  it('creates an invite Ronda by default and opens it', async () => {
    mockApi.onPost('/rondas').reply(201, buildRonda());
    const { onNavigate } = await renderScreen(CreateRondaScreen);
    await fillField('Name', 'Oficina');
    await pressControl('radio', 'Local');

    await pressButton('Create Ronda');

    expect(getRequestBodies('post', '/rondas')).toEqual([
      {
        name: 'Oficina',
        description: '',
        topic: 'local',
        visibility: 'invite',
        idempotencyKey: expect.any(String),
      },
    ]);
    expect(onNavigate).toHaveBeenCalledWith('RondaDetail', { rondaId: 'ronda-1' });
  });

  it('retries a timed-out request with the same idempotencyKey', async () => {
    mockApi.onPost('/rondas').timeout();
    await renderScreen(CreateRondaScreen);
    await fillField('Name', 'Oficina');
    await pressButton('Create Ronda');

    await pressButton('Retry');

    const [firstBody, secondBody] = getRequestBodies('post', '/rondas');
    expect(secondBody.idempotencyKey).toBe(firstBody.idempotencyKey);
  });

  it('requires a name of 3 characters', async () => {
    await renderScreen(CreateRondaScreen);
    await fillField('Name', ' ab ');

    await pressButton('Create Ronda');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 3 characters.');
  });
});

describe('EditRondaScreen', () => {
  beforeEach(async () => {
    mockApi.onAny('/rondas/ronda-1').reply(200, buildRonda({ role: 'owner' }));
    await renderScreen(EditRondaScreen, { params: { rondaId: 'ronda-1' } });
    await pressControl('radio', /^Public/);
  });

  it('explains what making the Ronda public keeps hidden', () => {
    expect(screen.getByText(/^What was shared until now stays hidden/)).toBeOnTheScreen();
  });

  it('saves the changed field with the existing ones', async () => {
    await pressButton('Save changes');

    expect(getRequestBodies('patch', '/rondas/ronda-1')).toEqual([
      { name: 'Amargos del Sur', description: 'No sugar.', topic: 'friends', visibility: 'public' },
    ]);
  });
});
