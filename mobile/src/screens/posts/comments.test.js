import { fireEvent, screen } from '@testing-library/react-native';

import { PostDetailScreen } from './PostDetailScreen';
import { buildComment, OTHER_USER } from '../../../test/communityFactories';
import { buildReview, buildUserSummary } from '../../../test/factories';
import { getRequestBodies, getRequests, mockApi, mockList } from '../../../test/mockApi';
import { advanceTime, fillField, pressButton, renderScreen } from '../../../test/render';
import { draftSaved } from '../../state/draftsSlice';

const COMMENTS_URL = '/posts/review-1/comments';

async function renderThread({ postAuthor = OTHER_USER, ...options } = {}) {
  mockApi.onGet('/posts/review-1').reply(200, buildReview({ author: postAuthor }));
  const view = await renderScreen(PostDetailScreen, { params: { postId: 'review-1' }, ...options });
  await advanceTime();
  return view;
}

async function postComment(text) {
  await fillField('Add a comment', text);
  await pressButton('Post comment');
}

beforeEach(() => mockList(COMMENTS_URL, []));

describe('list', () => {
  it('says when there are no comments', async () => {
    await renderThread();

    expect(screen.getByText('No comments yet')).toBeOnTheScreen();
  });

  it('keeps the post and offers Retry when the comments fail to load', async () => {
    mockApi.onGet(COMMENTS_URL).reply(500);

    await renderThread();

    expect(screen.getByText('Smoky and steady.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('loads earlier comments above the newest ones', async () => {
    const [first, second, third] = [1, 2, 3].map((index) =>
      buildComment({ id: `comment-${index}`, text: `Text ${index}` }),
    );
    const newestPage = { items: [third, second], nextCursor: 'next' };
    const earlierPage = { items: [first], nextCursor: null };
    mockApi
      .onGet(COMMENTS_URL)
      .reply(({ params }) => [200, params.cursor ? earlierPage : newestPage]);
    await renderThread();

    await pressButton('Show earlier comments');

    const texts = screen.getAllByText(/^Text \d/).map((element) => element.props.children);
    expect(texts).toEqual(['Text 1', 'Text 2', 'Text 3']);
  });

  it('labels a hidden comment', async () => {
    mockList(COMMENTS_URL, [buildComment({ hidden: true })]);

    await renderThread();

    expect(screen.getByText('Hidden by a moderator')).toBeOnTheScreen();
  });

  it.each([
    ['comment', buildUserSummary(), OTHER_USER],
    ['post', OTHER_USER, buildUserSummary()],
  ])('lets the author of the %s delete a comment', async (_name, author, postAuthor) => {
    mockList(COMMENTS_URL, [buildComment({ author })]);
    mockApi.onDelete('/comments/comment-1').reply(204);
    await renderThread({ postAuthor });
    mockList(COMMENTS_URL, []);

    fireEvent.press(screen.getAllByRole('button', { name: 'More options' }).at(-1));
    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.queryByText('Salud!')).not.toBeOnTheScreen();
  });
});

describe('composer', () => {
  it('lists a posted comment and clears the field', async () => {
    mockApi.onPost(COMMENTS_URL).reply(201, buildComment());
    await renderThread();
    mockList(COMMENTS_URL, [buildComment()]);

    await postComment('Salud!');

    expect(getRequestBodies('post', COMMENTS_URL)).toMatchObject([{ text: 'Salud!' }]);
    expect(screen.getByText('Salud!')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
  });

  it('posts once on a double tap', async () => {
    mockApi.onPost(COMMENTS_URL).reply(201, buildComment());
    await renderThread();
    await fillField('Add a comment', 'Salud!');
    const sendButton = screen.getByRole('button', { name: 'Post comment' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await advanceTime();

    expect(getRequests('post', COMMENTS_URL)).toHaveLength(1);
  });

  it('retries a timed-out comment with the same idempotencyKey', async () => {
    mockApi.onPost(COMMENTS_URL).timeout();
    await renderThread();
    await postComment('Salud!');

    await pressButton('Post comment');

    const [firstBody, secondBody] = getRequestBodies('post', COMMENTS_URL);
    expect(secondBody.idempotencyKey).toBe(firstBody.idempotencyKey);
  });

  it('uses a new idempotencyKey after a posted comment', async () => {
    mockApi.onPost(COMMENTS_URL).reply(201, buildComment());
    await renderThread();
    await postComment('Salud!');

    await postComment('Salud!');

    const [firstBody, secondBody] = getRequestBodies('post', COMMENTS_URL);
    expect(secondBody.idempotencyKey).not.toBe(firstBody.idempotencyKey);
  });

  it('sends a restored draft with its idempotencyKey', async () => {
    const values = { text: 'Salud!', idempotencyKey: 'saved-key' };
    mockApi.onPost(COMMENTS_URL).reply(201, buildComment());
    await renderThread({ actions: [draftSaved({ key: 'comment:review-1', values })] });

    await pressButton('Post comment');

    expect(getRequestBodies('post', COMMENTS_URL)).toEqual([values]);
  });

  it('keeps the text and shows why a comment was refused', async () => {
    mockApi.onPost(COMMENTS_URL).reply(429, { code: 'too_many_attempts' });
    await renderThread();

    await postComment('Salud!');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Too many attempts/);
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Salud!');
  });

  it.each([
    ['blank text', ' \n', true],
    ['500 code points', '🧉'.repeat(500), false],
    ['501 code points', 'a'.repeat(501), true],
  ])('validates %s', async (_name, text, disabled) => {
    await renderThread();

    await fillField('Add a comment', text);

    expect(screen.getByRole('button', { name: 'Post comment', disabled })).toBeOnTheScreen();
  });

  it('asks before discarding a typed comment', async () => {
    await renderThread();
    await fillField('Add a comment', 'Salud!');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    const { onNavigate } = await renderThread({ user: null });

    await pressButton('Sign in to comment');

    expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
  });
});
