import { screen } from '@testing-library/react-native';

import { ModerationScreen } from './ModerationScreen';
import { getRequests, mockList } from '../../../test/mockApi';
import { renderAsModerator } from '../../../test/moderationFactories';
import { pressButton, renderScreen } from '../../../test/render';

beforeEach(() => {
  mockList('/moderation/queues', [
    { name: 'reports', targetCount: 100 },
    { name: 'pending_stores', targetCount: 3 },
  ]);
});

it('shows the size of each queue, up to 99', async () => {
  await renderAsModerator(ModerationScreen);

  expect(screen.getByRole('button', { name: /Reports/ })).toHaveTextContent(/99\+/);
  expect(screen.getByRole('button', { name: /New stores/ })).toHaveTextContent(/3/);
});

it('opens a queue', async () => {
  const { onNavigate } = await renderAsModerator(ModerationScreen);

  await pressButton(/New stores/);

  expect(onNavigate).toHaveBeenCalledWith('ModerationQueue', { queueName: 'pending_stores' });
});

it('requests nothing for an ordinary user', async () => {
  await renderScreen(ModerationScreen);

  expect(screen.getByText('For moderators')).toBeOnTheScreen();
  expect(getRequests('get', '/moderation/queues')).toEqual([]);
});

it('offers sign-in to a guest', async () => {
  await renderScreen(ModerationScreen, { user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
