import { screen } from '@testing-library/react-native';

import { ActionLogScreen } from './ActionLogScreen';
import { buildUserSummary, NOW } from '../../../test/factories';
import { mockList } from '../../../test/mockApi';
import { renderAsModerator } from '../../../test/moderationFactories';
import { pressButton } from '../../../test/render';

const MERGE_ACTION = {
  id: 'action-1',
  type: 'merge',
  moderator: buildUserSummary(),
  targetType: 'store',
  targetId: 'store-1',
  targetName: 'Casa Verda',
  survivorName: 'Casa Verde',
  createdAt: NOW,
};

function renderLog(actions) {
  mockList('/moderation/actions', actions);
  return renderAsModerator(ActionLogScreen);
}

it('says who did what', async () => {
  await renderLog([MERGE_ACTION]);

  expect(
    screen.getByText('Store · Casa Verda into Casa Verde By Lucía, just now'),
  ).toBeOnTheScreen();
});

it('keeps the action of a moderator whose account is deleted', async () => {
  await renderLog([{ ...MERGE_ACTION, moderator: null }]);

  expect(screen.getByText(/By a former moderator/)).toBeOnTheScreen();
});

it('opens the target of an action', async () => {
  const { onNavigate } = await renderLog([MERGE_ACTION]);

  await pressButton(/Merged/);

  expect(onNavigate).toHaveBeenCalledWith('ModerationTarget', {
    targetType: 'store',
    targetId: 'store-1',
  });
});

it('explains an empty log', async () => {
  await renderLog([]);

  expect(screen.getByText('No actions yet')).toBeOnTheScreen();
});
