import { screen } from '@testing-library/react-native';

import { PostDetailScreen } from './PostDetailScreen';
import { OTHER_USER } from '../../../test/communityFactories';
import { buildCheckin, buildReview } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { pressButton, PREVIOUS_SCREEN_TEXT, renderScreen } from '../../../test/render';

function renderPost(post) {
  mockApi.onGet(`/posts/${post.id}`).reply(200, post);
  mockList(`/posts/${post.id}/comments`, []);
  return renderScreen(PostDetailScreen, { params: { postId: post.id } });
}

async function deleteCheckin() {
  await renderPost(buildCheckin());
  await pressButton('More options');
  await pressButton('Delete');
  await pressButton('Delete');
}

it('opens the edit form from the menu of an own review', async () => {
  const { onNavigate } = await renderPost(buildReview());

  await pressButton('More options');
  await pressButton('Edit');

  expect(onNavigate).toHaveBeenCalledWith('WriteReview', { variantId: 'variant-tradicional' });
});

it('goes back after a confirmed deletion', async () => {
  mockApi.onDelete('/posts/checkin-1').reply(204);

  await deleteCheckin();

  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('shows why a deletion failed', async () => {
  mockApi.onDelete('/posts/checkin-1').networkError();

  await deleteCheckin();

  expect(screen.getByRole('alert')).toHaveTextContent(/^We can't reach Mateada/);
});

it('labels a hidden post', async () => {
  await renderPost(buildReview({ hidden: true }));

  expect(screen.getByText('Hidden by a moderator')).toBeOnTheScreen();
});

it('says when the post is unavailable', async () => {
  mockApi.onGet('/posts/missing').reply(404, { code: 'post_not_found' });

  await renderScreen(PostDetailScreen, { params: { postId: 'missing' } });

  expect(screen.getByText("This post was deleted or isn't shared with you.")).toBeOnTheScreen();
});

it('opens the profile of the author', async () => {
  const { onNavigate } = await renderPost(buildReview({ author: OTHER_USER }));

  await pressButton(/^Thiago/);

  expect(onNavigate).toHaveBeenCalledWith('UserProfile', { userId: 'user-thiago' });
});

it('names the Rondas that a check-in is shared to', async () => {
  const rondas = [{ id: 'ronda-1', name: 'Amargos del Sur' }];

  await renderPost(buildCheckin({ audience: 'rondas', rondas }));

  expect(screen.getByText('Amargos del Sur · now')).toBeOnTheScreen();
});

it('opens the list of who reacted', async () => {
  mockList('/posts/review-1/reactions', [{ user: OTHER_USER, kind: 'love' }]);
  const review = buildReview({ reactionCounts: { like: 2, love: 1, mate: 0 } });
  const { onNavigate } = await renderPost(review);

  await pressButton('Thiago and 2 others');

  expect(onNavigate).toHaveBeenCalledWith('PostReactions', { postId: 'review-1' });
});

it('opens the store of a check-in', async () => {
  const store = { id: 'store-1', name: 'Casa Verde' };
  const { onNavigate } = await renderPost(buildCheckin({ store }));

  await pressButton('Casa Verde');

  expect(onNavigate).toHaveBeenCalledWith('StoreDetail', { storeId: 'store-1' });
});
