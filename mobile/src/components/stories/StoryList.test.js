import { screen } from '@testing-library/react-native';

import { StoryList } from './StoryList';
import { getRequests, mockApi, mockList } from '../../../test/mockApi';
import { changeAppState } from '../../../test/realtime';
import { advanceTime, pressButton, renderScreen } from '../../../test/render';
import { buildOwnStory, buildRondaStory, buildStory } from '../../../test/storyFactories';

function renderList(props, options) {
  return renderScreen(() => <StoryList {...props} />, options);
}

function getButtonLabels() {
  return screen.queryAllByRole('button').map((button) => button.props.accessibilityLabel);
}

it('orders the own story first, then unseen groups before seen ones', async () => {
  mockList('/stories', [buildStory({ isSeen: true }), buildRondaStory(), buildOwnStory()]);

  await renderList();

  expect(getButtonLabels()).toEqual([
    'Add a story',
    'Your story',
    'Amargos, 1 new story',
    'Thiago, no new stories',
  ]);
});

it('groups the stories of one Ronda by author', async () => {
  mockList('/stories', [buildRondaStory()]);

  await renderList({ rondaId: 'ronda-amargos' });

  expect(getRequests('get', '/stories')[0].params.rondaId).toBe('ronda-amargos');
  expect(getButtonLabels()).toEqual(['Add a story', 'Kasia, 1 new story']);
});

it('builds a group from every page', async () => {
  const firstPage = { items: [buildStory({ id: 'second' })], nextCursor: 'next' };
  const lastPage = { items: [buildStory({ id: 'first' })], nextCursor: null };
  mockApi.onGet('/stories').reply(({ params }) => [200, params.cursor ? lastPage : firstPage]);

  await renderList();

  expect(getButtonLabels()).toContain('Thiago, 2 new stories');
});

it('opens a group at its oldest unseen story', async () => {
  mockList('/stories', [
    buildStory({ id: 'third' }),
    buildStory({ id: 'second' }),
    buildStory({ id: 'first', isSeen: true }),
  ]);
  const { onNavigate } = await renderList();

  await pressButton(/^Thiago/);

  expect(onNavigate).toHaveBeenCalledWith('StoryViewer', { storyId: 'second' });
});

it('passes rondaId to the composer', async () => {
  mockList('/stories', []);
  const { onNavigate } = await renderList({ rondaId: 'ronda-amargos' });

  await pressButton('Add a story');

  expect(onNavigate).toHaveBeenCalledWith('StoryComposer', { rondaId: 'ronda-amargos' });
});

it('drops a cached story when it expires', async () => {
  mockList('/stories', [buildStory({ expiresAt: '2027-03-10T15:01:00Z' }), buildRondaStory()]);
  await renderList();

  await advanceTime(60_000);

  expect(getButtonLabels()).toEqual(['Add a story', 'Amargos, 1 new story']);
});

it('reloads when the app returns from the background', async () => {
  mockList('/stories', []);
  await renderList();
  await changeAppState('background');
  mockList('/stories', [buildStory()]);

  await changeAppState('active');

  expect(getButtonLabels()).toContain('Thiago, 1 new story');
});

it('retries after a failed request', async () => {
  mockApi.onGet('/stories').networkError();
  await renderList();
  mockList('/stories', [buildStory()]);

  await pressButton("Stories didn't load. Retry");

  expect(getButtonLabels()).toEqual(['Add a story', 'Thiago, 1 new story']);
});

it('renders nothing for a guest', async () => {
  await renderList({}, { user: null });

  expect(getButtonLabels()).toEqual([]);
});
