import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PhotoScreen } from './PhotoScreen';
import { advanceTime, pressButton, PREVIOUS_SCREEN_TEXT, renderScreen } from '../../../test/render';

function renderPhoto(url = '/media/media-1', options) {
  return renderScreen(PhotoScreen, { params: { url }, ...options });
}

function getPhotoSource() {
  return screen.getByLabelText('Photo').props.source[0];
}

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

function swipeDown(distance) {
  return fireGesture(
    'zoom-pan',
    [0, 0, distance, distance].map((translationY) => ({ translationY })),
  );
}

it('requests an uploaded photo with the bearer token', async () => {
  await renderPhoto();

  expect(getPhotoSource()).toEqual({
    uri: 'https://api.example.com/media/media-1',
    headers: { Authorization: 'Bearer session-token' },
  });
});

it('sends no token for a guest', async () => {
  await renderPhoto('/media/media-1', { user: null });

  expect(getPhotoSource().headers).toEqual({});
});

it('reads a local photo without headers', async () => {
  await renderPhoto('file:///resized.jpg');

  expect(getPhotoSource()).toEqual({ uri: 'file:///resized.jpg' });
});

it('loads a failed photo again on Retry', async () => {
  await renderPhoto();
  fireEvent(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'offline' } });

  await pressButton('Retry');

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});

it('closes on a long swipe down', async () => {
  await renderPhoto();

  await swipeDown(200);

  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('stays open after a short swipe', async () => {
  await renderPhoto();

  await swipeDown(40);

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});

it('stays open after a swipe while zoomed', async () => {
  await renderPhoto();
  await fireGesture('zoom-double-tap');

  await swipeDown(200);

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});
