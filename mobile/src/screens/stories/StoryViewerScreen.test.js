import { act, screen } from '@testing-library/react-native';

import { StoryViewerScreen } from './StoryViewerScreen';
import { mockApi, mockList } from '../../../test/mockApi';
import { advanceTime, pressButton, PREVIOUS_SCREEN_TEXT, renderScreen } from '../../../test/render';
import { buildOwnStory, buildRondaStory, buildStory } from '../../../test/storyFactories';
import { baseApi } from '../../api/baseApi';

function renderViewer(story, ...otherStories) {
  mockList('/stories', [story, ...otherStories]);
  return renderScreen(StoryViewerScreen, { params: { storyId: story.id } });
}

it('opens the viewers from the view count of the own story', async () => {
  const { onNavigate } = await renderViewer(buildOwnStory());

  await pressButton('Seen by 3');

  expect(onNavigate).toHaveBeenCalledWith('StoryViews', { storyId: 'own' });
});

it('has no view count or deletion on the story of another user', async () => {
  await renderViewer(buildRondaStory());

  expect(screen.getByText('Amargos · 3 h')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Seen by|Delete story/ })).toBeNull();
});

it('continues with the next story after a deletion', async () => {
  await renderViewer(buildOwnStory(), buildStory());
  mockApi.onDelete('/stories/own').reply(204);
  mockList('/stories', [buildStory()]);

  await pressButton('Delete story');
  await pressButton('Delete');

  expect(screen.getByText('story-1')).toBeOnTheScreen();
});

it('keeps the story when its deletion fails', async () => {
  await renderViewer(buildOwnStory());
  mockApi.onDelete('/stories/own').networkError();

  await pressButton('Delete story');
  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/can't reach Mateada/);
  expect(screen.getByText('own')).toBeOnTheScreen();
});

it('closes after the owner of the Ronda removes the only story', async () => {
  await renderViewer(buildRondaStory({ canRemove: true }));
  mockApi.onDelete('/rondas/ronda-amargos/stories/ronda-story').reply(204);
  mockList('/stories', []);

  await pressButton('More options');
  await pressButton('Remove from Ronda');
  await pressButton('Remove from Ronda');

  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('labels a removed story "Only me"', async () => {
  await renderViewer(buildOwnStory({ audience: 'ronda', ronda: null }));

  expect(screen.getByText('Only me · 3 h')).toBeOnTheScreen();
});

it('labels a hidden story', async () => {
  await renderViewer(buildOwnStory({ hidden: true }));

  expect(screen.getByText('Hidden by a moderator')).toBeOnTheScreen();
});

it('shows that an expired story is unavailable', async () => {
  await renderViewer(buildStory({ expiresAt: '2027-03-10T14:59:00Z' }));

  expect(screen.getByText('This story is gone')).toBeOnTheScreen();
});

it('shows that a cached story is unavailable once the response omits it', async () => {
  let sendResponse;
  mockApi.onGet('/stories').reply(() => new Promise((resolve) => (sendResponse = resolve)));
  const { store } = await renderScreen(StoryViewerScreen, { params: { storyId: 'story-1' } });
  const entry = { endpointName: 'listStories', arg: {}, value: [buildStory()] };
  await act(async () => {
    store.dispatch(baseApi.util.upsertQueryEntries([entry], { keepRequestState: true }));
  });
  await screen.findByText('story-1');

  sendResponse([200, { items: [], nextCursor: null }]);
  await advanceTime();

  expect(screen.getByText('This story is gone')).toBeOnTheScreen();
});

it('shows the error of a failed request', async () => {
  mockApi.onGet('/stories').networkError();

  await renderScreen(StoryViewerScreen, { params: { storyId: 'story-1' } });

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderScreen(StoryViewerScreen, { params: { storyId: 'story-1' }, user: null });

  expect(screen.getByText('Sign in to watch stories')).toBeOnTheScreen();
});
