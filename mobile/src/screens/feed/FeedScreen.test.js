import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { FeedScreen } from './FeedScreen';
import { buildUserListing, OTHER_USER } from '../../../test/communityFactories';
import { buildCheckin, buildUserSummary } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { advanceTime, pressButton, renderScreen } from '../../../test/render';

const firstPage = { items: [buildCheckin({ note: 'First page' })], nextCursor: 'next' };
const secondPage = {
  items: [buildCheckin({ id: 'checkin-2', note: 'Second page' })],
  nextCursor: null,
};

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

async function scrollToSecondPage(secondResponse) {
  mockApi.onGet('/feed').reply(({ params }) => (params.cursor ? secondResponse : [200, firstPage]));
  await renderScreen(FeedScreen);
  fireEvent(screen.getByText('First page'), 'endReached');
  await advanceTime();
}

it('loads the next page at the end of the list', async () => {
  await scrollToSecondPage([200, secondPage]);

  expect(screen.getByText('Second page')).toBeOnTheScreen();
});

it('shows the error of a failed next page', async () => {
  await scrollToSecondPage([500]);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Something went wrong/);
});

it('shows new posts after pull to refresh', async () => {
  mockList('/feed', []);
  await renderScreen(FeedScreen);
  mockList('/feed', [buildCheckin({ note: 'Just poured' })]);

  await pullToRefresh();

  expect(screen.getByText('Just poured')).toBeOnTheScreen();
});

it('keeps the posts when a refresh fails', async () => {
  mockList('/feed', [buildCheckin({ note: 'Still here' })]);
  await renderScreen(FeedScreen);
  mockApi.onGet('/feed').networkError();

  await pullToRefresh();

  expect(screen.getByText('Still here')).toBeOnTheScreen();
});

it('links to Brands when it is empty', async () => {
  mockList('/feed', []);
  const { onNavigate } = await renderScreen(FeedScreen);

  await pressButton('Browse brands');

  expect(onNavigate).toHaveBeenCalledWith('Brands', undefined);
});

describe('after following a suggestion of the empty feed', () => {
  async function followSuggestion(feedPost) {
    const otherSuggestion = buildUserListing({ id: 'user-ana', displayName: 'Ana' });
    mockList('/feed', []);
    mockList('/me/suggested-users', [buildUserListing(), otherSuggestion]);
    mockApi.onPost('/follows').reply(204);
    await renderScreen(FeedScreen);
    mockList('/feed', [buildCheckin({ note: 'Just poured', author: OTHER_USER, ...feedPost })]);
    mockList('/me/suggested-users', [otherSuggestion]);
    await pressButton('Follow, Thiago');
  }

  it('keeps the other suggestions', async () => {
    await followSuggestion();

    expect(screen.getByRole('button', { name: 'Follow, Ana' })).toBeOnTheScreen();
  });

  it.each([
    ['New posts', () => pressButton('New posts')],
    ['pull to refresh', pullToRefresh],
  ])('shows the posts after %s', async (_name, performAction) => {
    await followSuggestion();

    await performAction();

    expect(screen.getByText('Just poured')).toBeOnTheScreen();
  });

  it("shows the user's own post at once", async () => {
    await followSuggestion({ author: buildUserSummary() });

    expect(screen.getByText('Just poured')).toBeOnTheScreen();
  });
});

it('invites a guest to create an account', async () => {
  const { onNavigate } = await renderScreen(FeedScreen, { user: null });

  await pressButton('Create account');

  expect(onNavigate).toHaveBeenCalledWith('SignUp', undefined);
});
