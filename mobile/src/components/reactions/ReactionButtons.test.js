import { fireEvent, screen } from '@testing-library/react-native';

import { buildCheckin, buildReview } from '../../../test/factories';
import { getRequestBodies, getRequests, mockApi, mockList } from '../../../test/mockApi';
import { advanceTime, renderScreen } from '../../../test/render';
import { useListFeedInfiniteQuery } from '../../api/feed';
import { useGetPostQuery } from '../../api/posts';
import { PostBody } from '../posts/PostBody';
import { PostItem } from '../posts/PostItem';
import { PostList } from '../posts/PostList';

// Each render of a card calls this once.
jest.mock('../posts/PostBody', () => ({ PostBody: jest.fn(() => null) }));

const RESPONSE_DELAY_MS = 2000;
const review = buildReview({ reactionCounts: { like: 3, love: 8, mate: 14 } });

function FeedList() {
  return <PostList query={useListFeedInfiniteQuery()} />;
}

function FeedListAndDetail() {
  const { data: post } = useGetPostQuery('review-1');
  return (
    <>
      <FeedList />
      {post && <PostItem post={post} />}
    </>
  );
}

function renderFeed(posts, options) {
  mockList('/feed', posts);
  return renderScreen(FeedList, options);
}

async function pressReaction(name) {
  fireEvent.press(screen.getAllByRole('checkbox', { name })[0]);
  await advanceTime();
}

function getCheckedLabels() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((element) => element.props.accessibilityLabel);
}

function replyAfterDelay(status) {
  return () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, [status]));
}

beforeEach(() => {
  mockApi.onPost('/reactions').reply(replyAfterDelay(204));
  mockApi.onDelete('/reactions').reply(replyAfterDelay(204));
});

it('shows a reaction before the server answers', async () => {
  await renderFeed([review]);

  await pressReaction('Love, 8');

  expect(getCheckedLabels()).toEqual(['Love, 9']);
});

it('removes the reaction when its emoji is pressed again', async () => {
  await renderFeed([{ ...review, viewerReaction: 'love' }]);

  await pressReaction('Love, 8');
  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByRole('checkbox', { name: 'Love, 7' })).not.toBeChecked();
  expect(getRequests('delete', '/reactions')[0].params).toEqual({ postId: 'review-1' });
});

it('moves the reaction to another emoji', async () => {
  await renderFeed([{ ...review, viewerReaction: 'love' }]);

  await pressReaction('Mate, 14');
  await advanceTime(RESPONSE_DELAY_MS);

  expect(getCheckedLabels()).toEqual(['Mate, 15']);
  expect(screen.getByRole('checkbox', { name: 'Love, 7' })).toBeOnTheScreen();
});

it('sends one request at a time and ends on the last of rapid taps', async () => {
  await renderFeed([review]);

  for (const name of ['Love, 8', 'Love, 9', 'Like, 3', 'Mate, 14']) await pressReaction(name);
  expect(getRequests('post', '/reactions')).toHaveLength(1);
  await advanceTime(2 * RESPONSE_DELAY_MS);

  expect(getRequestBodies('post', '/reactions').map(({ kind }) => kind)).toEqual(['love', 'mate']);
  expect(getCheckedLabels()).toEqual(['Mate, 15']);
});

it('rolls back with a message when the request fails', async () => {
  mockApi.onPost('/reactions').networkError();
  await renderFeed([{ ...review, viewerReaction: 'like' }]);

  await pressReaction('Love, 8');

  expect(getCheckedLabels()).toEqual(['Like, 3']);
  expect(screen.getByRole('alert')).toHaveTextContent(/^We can't reach Mateada/);
});

it('shows a saved reaction in every query that holds the post', async () => {
  mockList('/feed', [review]);
  mockApi.onGet('/posts/review-1').reply(200, review);
  await renderScreen(FeedListAndDetail);

  await pressReaction('Love, 8');
  await advanceTime(RESPONSE_DELAY_MS);

  expect(getCheckedLabels()).toEqual(['Love, 9', 'Love, 9']);
});

it('copies the counts of a loaded detail into the list', async () => {
  mockList('/feed', [review]);
  const detail = { ...review, commentCount: 5 };
  mockApi
    .onGet('/posts/review-1')
    .reply(() => new Promise((resolve) => setTimeout(resolve, 50, [200, detail])));

  await renderScreen(FeedListAndDetail);

  expect(screen.getAllByRole('button', { name: '5 comments' })).toHaveLength(2);
});

it('re-renders only the card that received the reaction', async () => {
  await renderFeed([buildCheckin(), review, buildCheckin({ id: 'checkin-2' })]);
  PostBody.mockClear();

  await pressReaction('Love, 8');
  await advanceTime(RESPONSE_DELAY_MS);

  expect(PostBody.mock.calls.map(([{ post }]) => post.id)).toEqual(['review-1']);
});

it('asks a guest to sign in', async () => {
  const { onNavigate } = await renderFeed([review], { user: null });

  await pressReaction('Love, 8');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
  expect(getCheckedLabels()).toEqual([]);
});
