import { screen } from '@testing-library/react-native';

import { CheckinScreen } from './CheckinScreen';
import { buildCheckin, buildVariant } from '../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import { advanceTime, pressButton, pressControl, renderScreen } from '../../../test/render';
import { buildRonda } from '../../../test/rondaFactories';
import { checkinDefaultsChanged } from '../../state/draftsSlice';

const secondRonda = buildRonda({ id: 'ronda-2', name: 'First Gourd' });

async function submitCheckin() {
  await pressButton('Check in');
  return getRequestBodies('post', '/checkins')[0];
}

beforeEach(() => {
  mockList('/me/recent-variants', [buildVariant()]);
  mockList('/me/rondas', [buildRonda(), secondRonda]);
  mockApi.onPost('/checkins').reply(201, { post: buildCheckin(), earnedBadges: [] });
});

it('shares with the preselected Ronda and a second one', async () => {
  await renderScreen(CheckinScreen, { params: { rondaId: 'ronda-1' } });

  await pressControl('checkbox', /First Gourd/);

  expect(await submitCheckin()).toMatchObject({
    audience: 'rondas',
    rondaIds: ['ronda-1', 'ronda-2'],
  });
});

it('sends no Ronda with another audience', async () => {
  await renderScreen(CheckinScreen, { params: { rondaId: 'ronda-1' } });

  await pressControl('radio', 'Only me');

  expect(await submitCheckin()).toMatchObject({ audience: 'private', rondaIds: [] });
});

it('drops a remembered Ronda that the user has left', async () => {
  const defaults = { audience: 'rondas', rondaIds: ['ronda-left', 'ronda-2'] };

  await renderScreen(CheckinScreen, { actions: [checkinDefaultsChanged(defaults)] });
  await advanceTime();

  expect(await submitCheckin()).toMatchObject({ rondaIds: ['ronda-2'] });
});

describe('with the Rondas audience and no Ronda', () => {
  beforeEach(async () => {
    await renderScreen(CheckinScreen);
    await pressControl('radio', 'Rondas');
  });

  it('shows no error before submission', () => {
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('refuses submission', async () => {
    expect(await submitCheckin()).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one Ronda.');
  });

  it('clears the error for another audience', async () => {
    await submitCheckin();

    await pressControl('radio', 'Followers');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('explains a refused share and removes the row of that Ronda', async () => {
  await renderScreen(CheckinScreen, { params: { rondaId: 'ronda-1' } });
  await screen.findByText('Amargos del Sur');
  mockApi.onPost('/checkins').reply(403, { code: 'not_ronda_member' });
  mockList('/me/rondas', [secondRonda]);

  await submitCheckin();

  expect(screen.getByRole('alert')).toHaveTextContent(/^You're no longer in a Ronda you chose/);
  expect(screen.queryByText('Amargos del Sur')).toBeNull();
});
