import { screen } from '@testing-library/react-native';

import { buildCheckin, buildReview } from '../../../test/factories';
import { mockApi } from '../../../test/mockApi';
import { pressButton, PREVIOUS_SCREEN_TEXT, renderScreen } from '../../../test/render';
import { PostDetailScreen } from './PostDetailScreen';

function renderPost(post) {
  mockApi.onGet(`/posts/${post.id}`).reply(200, post);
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
