import { screen } from '@testing-library/react-native';

import { CheckinScreen } from './CheckinScreen';
import { buildVariant } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { listSentCheckinIds, TestDevice } from '../../../test/offline';
import { fillField, pressButton, renderScreen } from '../../../test/render';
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

  it('queues the check-in with the same id after a timeout', async () => {
    mockApi.onPost('/checkins').timeout();

    await pressButton('Check in');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(device.listQueuedIds()).toEqual([listSentCheckinIds()[0]]);
  });

  it('stays open with its input when the photo cannot be stored', async () => {
    console.error.mockImplementation(() => {});
    device.services.documentFiles.copyFile.mockRejectedValue(new Error('ENOSPC'));
    await device.setIsOnline(false);
    await fillField('Note', 'On the bus');
    await pressButton('Add photo');
    await pressButton('Choose from library');

    await pressButton('Check in');

    expect(screen.getByRole('alert')).toHaveTextContent(/^We couldn't save this on your phone/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('On the bus');
  });

  it('restores the draft after a restart', async () => {
    await fillField('Note', 'On the bus');
    await device.restartApp();
    await device.renderApp();

    await pressButton('Check in');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('On the bus');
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
