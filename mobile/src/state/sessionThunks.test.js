import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { sessionExpired } from './authSlice';
import { replayQueue } from './offlineQueue/queueReplay';
import { endSession } from './sessionThunks';
import { acceptPosts, listSentCheckinIds, TestDevice } from '../../test/offline';
import { advanceTime } from '../../test/render';

const STATE_KEY = 'persist:mateada';

let device;

beforeEach(async () => {
  device = await TestDevice.createSignedIn();
  await device.enqueueCheckin('first');
  await advanceTime();
});

it.each(['clearDiskCache', 'clearMemoryCache'])('calls Image.%s on sign-out', async (method) => {
  const clearCache = jest.spyOn(Image, method);

  await device.dispatch(endSession());

  expect(clearCache).toHaveBeenCalled();
});

it("posts nothing with the next account's token when only that token was stored", async () => {
  const previousState = await AsyncStorage.getItem(STATE_KEY);
  await device.dispatch(sessionExpired());
  await device.signIn('user-thiago');
  await advanceTime();
  await AsyncStorage.setItem(STATE_KEY, previousState);
  await device.restartApp();
  acceptPosts();

  await device.dispatch(replayQueue());

  expect(listSentCheckinIds()).toEqual([]);
});

it('restores the queue at the next sign-in when the stored state is corrupt', async () => {
  // redux-persist reports the parse error with console.log.
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  await AsyncStorage.setItem(STATE_KEY, '{"auth":');
  await device.restartApp();
  log.mockRestore();

  await device.signIn();

  expect(device.listQueuedIds()).toEqual(['first']);
});
