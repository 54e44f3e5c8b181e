import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { StoryViewerScreen } from './StoryViewerScreen';
import { StoryViewsScreen } from './StoryViewsScreen';
import { mockApi, mockList } from '../../../test/mockApi';
import { changeAppState } from '../../../test/realtime';
import {
  advanceTime,
  pressButton,
  PREVIOUS_SCREEN_TEXT,
  renderScreen,
  renderWithProviders,
} from '../../../test/render';
import { buildOwnStory, buildRondaStory, buildStory } from '../../../test/storyFactories';

const PHOTO_DURATION_MS = 6000;

// These play in the order own, first, second, ronda-story.
beforeEach(() => {
  mockApi.onPost(/views$/).reply(204);
  mockList('/stories', [
    buildStory({ id: 'second' }),
    buildStory({ id: 'first' }),
    buildRondaStory({ mediaType: 'video', durationSec: 10 }),
    buildOwnStory(),
  ]);
});

function renderViewer(storyId) {
  return renderScreen(StoryViewerScreen, { params: { storyId } });
}

async function firePhotoEvent(eventName) {
  const nativeEvent = { source: { width: 900, height: 1600 } };
  fireEvent(screen.getByLabelText(/^Photo by/), eventName, { nativeEvent });
  await advanceTime();
}

async function playPhoto(storyId) {
  await renderViewer(storyId);
  await firePhotoEvent('load');
}

async function performGesture(testId, overrides) {
  const event = { translationX: 0, translationY: 0, ...overrides };
  act(() => fireGestureHandler(getByGestureTestId(testId), [event]));
  await advanceTime();
}

// fireGestureHandler always ends a gesture, so it cannot keep a finger down.
function changeHoldState(oldState, state) {
  const { handlerTag } = getByGestureTestId('next-hold');
  act(() =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state }),
  );
}

function getVideoPlayer() {
  return screen.UNSAFE_getByType('VideoPlayer');
}

it('advances 6 seconds after the photo has loaded', async () => {
  await playPhoto('first');

  await advanceTime(PHOTO_DURATION_MS);

  expect(screen.getByRole('progressbar', { name: 'Story 2 of 2' })).toBeOnTheScreen();
});

it('neither advances nor records a view while the photo loads', async () => {
  await renderViewer('first');

  await advanceTime(PHOTO_DURATION_MS);

  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

it('records one view of a story that is played twice', async () => {
  await playPhoto('first');
  await performGesture('next-tap');

  await performGesture('previous-tap');
  await firePhotoEvent('load');

  expect(mockApi.history.post.map(({ url }) => url)).toEqual(['/stories/first/views']);
});

it('preloads the next story without playing it or recording a view', async () => {
  await playPhoto('second');

  act(() => getVideoPlayer().props.onStatusChange('readyToPlay'));
  await advanceTime();

  expect(getVideoPlayer().props.isPaused).toBe(true);
  expect(mockApi.history.post.map(({ url }) => url)).toEqual(['/stories/second/views']);
});

it.each([
  ['a tap on the right', 'first', 'second', 'next-tap', {}],
  ['a tap on the left', 'second', 'first', 'previous-tap', {}],
  ['a swipe to the left', 'first', 'ronda-story', 'next-pan', { translationX: -120 }],
  ['a swipe to the right', 'second', 'own', 'next-pan', { translationX: 120 }],
  ['a short drag', 'first', 'first', 'next-pan', { translationY: 30 }],
  ['a swipe down', 'first', PREVIOUS_SCREEN_TEXT, 'next-pan', { translationY: 120 }],
])('after %s on "%s" shows "%s"', async (_name, storyId, expectedText, testId, event) => {
  await renderViewer(storyId);

  await performGesture(testId, event);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['during a hold', () => changeHoldState(State.BEGAN, State.ACTIVE)],
  ['after Pause is pressed', () => pressButton('Pause')],
  ['while a sheet is open', () => pressButton('Delete story')],
  ['in the background', () => changeAppState('background')],
])('pauses %s', async (_name, pausePlayback) => {
  await playPhoto('own');

  await pausePlayback();
  await advanceTime(PHOTO_DURATION_MS);

  expect(screen.getByText('own', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('pauses under another screen', async () => {
  const Stack = createNativeStackNavigator();
  mockList('/stories/own/views', []);
  await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="StoryViewer"
        component={StoryViewerScreen}
        initialParams={{ storyId: 'own' }}
      />
      <Stack.Screen name="StoryViews" component={StoryViewsScreen} />
    </Stack.Navigator>,
  );
  await firePhotoEvent('load');

  await pressButton('Seen by 3');
  await advanceTime(PHOTO_DURATION_MS);

  expect(screen.getByText('own', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('resumes with the remaining time', async () => {
  await playPhoto('first');
  await advanceTime(4000);
  changeHoldState(State.BEGAN, State.ACTIVE);

  changeHoldState(State.ACTIVE, State.END);
  await advanceTime(2000);

  expect(screen.getByText('second')).toBeOnTheScreen();
});

it('reloads a photo that failed', async () => {
  await renderViewer('first');
  await firePhotoEvent('error');

  await pressButton('Retry');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('requests a video with the session token', async () => {
  await renderViewer('ronda-story');

  expect(getVideoPlayer().props.source.headers).toEqual({ Authorization: 'Bearer session-token' });
});

it('mutes a video', async () => {
  await renderViewer('ronda-story');

  await pressButton('Mute');

  expect(getVideoPlayer().props.isMuted).toBe(true);
});

it('closes when the last story ends', async () => {
  await renderViewer('ronda-story');

  fireEvent(getVideoPlayer(), 'end');
  await advanceTime();

  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});
