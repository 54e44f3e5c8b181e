import { fireEvent, screen } from '@testing-library/react-native';

import { CheckinScreen } from './CheckinScreen';
import { buildCheckin, buildVariant } from '../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../test/render';

const serena = buildVariant({ id: 'variant-serena', name: 'Serena' });

beforeEach(() => {
  mockList('/me/recent-variants', [serena, buildVariant()]);
  mockApi.onPost('/checkins').reply(201, { post: buildCheckin(), earnedBadges: [] });
});

it('preselects the variant of the last check-in', async () => {
  await renderScreen(CheckinScreen);

  expect(screen.getByRole('radio', { name: 'Canarias Serena' })).toBeChecked();
});

it('preselects the variant that it was opened for', async () => {
  mockApi
    .onGet('/variants/variant-suave')
    .reply(200, buildVariant({ id: 'variant-suave', name: 'Suave' }));

  await renderScreen(CheckinScreen, { params: { variantId: 'variant-suave' } });

  expect(screen.getByRole('radio', { name: 'Canarias Suave' })).toBeChecked();
});

it('sends consumedAt with the UTC offset of the phone', async () => {
  await renderScreen(CheckinScreen);

  await pressButton('Check in');

  expect(getRequestBodies('post', '/checkins')[0].consumedAt).toMatch(
    /^2027-03-10T12:00:.*-03:00$/,
  );
});

it('posts once on a double tap', async () => {
  await renderScreen(CheckinScreen);
  const button = screen.getByRole('button', { name: 'Check in' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(getRequestBodies('post', '/checkins')).toHaveLength(1);
});

it('requires a variant', async () => {
  mockList('/me/recent-variants', []);
  await renderScreen(CheckinScreen);

  await pressButton('Check in');

  expect(screen.getByRole('alert')).toHaveTextContent("Choose the yerba you're drinking.");
});

it('remembers the audience', async () => {
  const { store } = await renderScreen(CheckinScreen);
  await pressControl('radio', 'Only me');

  await pressButton('Check in');

  expect(store.getState().drafts.checkinDefaults.audience).toBe('private');
});

describe('at the daily limit', () => {
  beforeEach(async () => {
    mockApi.onPost('/checkins').reply(429, { code: 'daily_checkin_limit' });
    await renderScreen(CheckinScreen);
    await fillField('Note', 'One too many');
    await pressButton('Check in');
  });

  it('shows the reason', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      "You've reached the limit of 20 check-ins for the day.",
    );
  });

  it('keeps the draft', () => {
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('One too many');
  });
});
