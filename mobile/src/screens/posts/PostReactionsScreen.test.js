import { screen } from '@testing-library/react-native';

import { PostReactionsScreen } from './PostReactionsScreen';
import { OTHER_USER } from '../../../test/communityFactories';
import { mockList } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

function renderReactions(reactions) {
  mockList('/posts/review-1/reactions', reactions);
  return renderScreen(PostReactionsScreen, { params: { postId: 'review-1' } });
}

it('opens the profile of a user who reacted', async () => {
  const { onNavigate } = await renderReactions([{ user: OTHER_USER, kind: 'love' }]);

  await pressButton('Thiago, Love');

  expect(onNavigate).toHaveBeenCalledWith('UserProfile', { userId: 'user-thiago' });
});

it('says when there are no reactions', async () => {
  await renderReactions([]);

  expect(screen.getByText('No reactions to show')).toBeOnTheScreen();
});
