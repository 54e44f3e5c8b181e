import { screen } from '@testing-library/react-native';

import { QueueScreen } from './QueueScreen';
import { mockApi, mockList } from '../../../test/mockApi';
import { buildTarget, renderAsModerator } from '../../../test/moderationFactories';
import { pressButton } from '../../../test/render';

const QUEUE_URL = '/moderation/queues/reports';

function renderQueue() {
  return renderAsModerator(QueueScreen, { queueName: 'reports' });
}

it('previews a target with its author and reports', async () => {
  mockList(QUEUE_URL, [buildTarget()]);

  await renderQueue();

  expect(screen.getByRole('button', { name: /Canarias Tradicional/ })).toHaveTextContent(
    /Review · Thiago.*Buy followers here.*2 reports.*Spam/,
  );
});

it('opens a target', async () => {
  mockList(QUEUE_URL, [buildTarget()]);
  const { onNavigate } = await renderQueue();

  await pressButton(/Canarias Tradicional/);

  expect(onNavigate).toHaveBeenCalledWith('ModerationTarget', {
    targetType: 'review',
    targetId: 'review-1',
  });
});

it('explains an empty queue', async () => {
  mockList(QUEUE_URL, []);

  await renderQueue();

  expect(screen.getByText('What drinkers report shows up here.')).toBeOnTheScreen();
});

it('offers a retry when the queue fails to load', async () => {
  mockApi.onGet(QUEUE_URL).networkError();

  await renderQueue();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
