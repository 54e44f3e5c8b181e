import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { VideoPlayer } from './VideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const source = { uri: 'https://api.example.com/media/1', headers: { Authorization: 'Bearer a' } };
let player;
let listeners;

beforeEach(() => {
  listeners = {};
  player = {
    play: jest.fn(),
    pause: jest.fn(),
    addListener(eventName, listener) {
      listeners[eventName] = listener;
      return { remove: jest.fn() };
    },
  };
  useVideoPlayer.mockReturnValue(player);
});

it('starts playback only once isPaused is false', () => {
  render(<VideoPlayer isPaused source={source} />);
  expect(player.play).not.toHaveBeenCalled();

  screen.rerender(<VideoPlayer source={source} />);

  expect(player.play).toHaveBeenCalledTimes(1);
});

it('mutes the player', () => {
  render(<VideoPlayer isMuted source={source} />);

  expect(player.muted).toBe(true);
});

it('reports the status of the player', () => {
  const onStatusChange = jest.fn();
  render(<VideoPlayer source={source} onStatusChange={onStatusChange} />);

  listeners.statusChange({ status: 'readyToPlay' });

  expect(onStatusChange).toHaveBeenCalledWith('readyToPlay');
});
