import { screen } from '@testing-library/react-native';

import { CheckinScreen } from './CheckinScreen';
import { buildVariant } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { TestDevice } from '../../../test/offline';
import { pressButton, renderScreen } from '../../../test/render';
import { buildRonda } from '../../../test/rondaFactories';
import { draftSaved } from '../../state/draftsSlice';

beforeEach(() => {
  mockList('/me/recent-variants', [buildVariant()]);
  mockList('/me/rondas', [buildRonda()]);
});

it('opens before the recent variants have loaded', async () => {
  mockApi.onGet('/me/recent-variants').reply(() => new Promise(() => {}));

  await renderScreen(CheckinScreen);

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});

describe('opened from Feed', () => {
  let device;

  beforeEach(async () => {
    device = await TestDevice.createSignedIn();
    await device.renderApp();
    await pressButton('Check in');
  });

  it('closes without a confirmation when only the default variant is set', async () => {
    await pressButton('Close');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});

describe('with a restored draft', () => {
  const values = {
    variant: buildVariant(),
    note: 'On the bus',
    photo: null,
    store: null,
    audience: 'followers',
    rondaIds: [],
  };
  const actions = [draftSaved({ key: 'checkin', values })];

  it('keeps the variant that it was opened for', async () => {
    mockApi.onGet('/variants/suave').reply(200, buildVariant({ id: 'suave', name: 'Suave' }));

    await renderScreen(CheckinScreen, { actions, params: { variantId: 'suave' } });

    expect(await screen.findByRole('radio', { name: 'Canarias Suave' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('On the bus');
  });

  it('keeps the Ronda that it was opened for', async () => {
    await renderScreen(CheckinScreen, { actions, params: { rondaId: 'ronda-1' } });

    expect(await screen.findByRole('checkbox', { name: /Amargos del Sur/ })).toBeChecked();
  });
});
