import AsyncStorage from '@react-native-async-storage/async-storage';

import { sessionExpired } from '../authSlice';
import { replayQueue } from './queueReplay';
import { acceptPosts, listSentCheckinIds, LOCAL_PHOTO, TestDevice } from '../../../test/offline';
import { endSession } from '../sessionThunks';

let device;

beforeEach(async () => {
  device = await TestDevice.createSignedIn();
});

describe('after a restart', () => {
  it('sends the pending posts in their original order', async () => {
    for (const id of ['c', 'a', 'b']) await device.enqueueCheckin(id);
    await device.restartApp();
    acceptPosts();

    await device.dispatch(replayQueue());

    expect(listSentCheckinIds()).toEqual(['c', 'a', 'b']);
  });

  it('does not restore a post that was sent', async () => {
    await device.enqueueCheckin('first');
    acceptPosts();
    await device.dispatch(replayQueue());

    await device.restartApp();

    expect(device.listQueuedIds()).toEqual([]);
  });

  it('uploads the copy of the photo in the document directory', async () => {
    const { documentFiles, localFiles } = device.services;
    await device.enqueueCheckin('first', { photo: LOCAL_PHOTO });
    documentFiles.deleteDirectory.mockClear();
    await device.restartApp();

    await device.dispatch(replayQueue());

    const [sourceUri, path] = documentFiles.copyFile.mock.lastCall;
    expect(sourceUri).toBe('file:///cache/photo.jpg');
    expect(localFiles.uploadFile.mock.lastCall[0]).toBe(`file:///documents/${path}`);
    expect(documentFiles.deleteDirectory).not.toHaveBeenCalled();
  });

  it('restores the other posts when one record is corrupt', async () => {
    console.warn.mockImplementation(() => {});
    for (const id of ['first', 'second']) await device.enqueueCheckin(id);
    await AsyncStorage.setItem('offlineQueue:v1:user-lucia:checkin:first', '{"key":');

    await device.restartApp();

    expect(device.listQueuedIds()).toEqual(['second']);
  });
});

describe('with full storage', () => {
  const failNextWrite = () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  it('deletes the response cache to store the post', async () => {
    await AsyncStorage.setItem('responseCache:user-lucia:listFeed', '{}');
    failNextWrite();

    await device.enqueueCheckin('first');

    const keys = await AsyncStorage.getAllKeys();
    expect(keys).toContain('offlineQueue:v1:user-lucia:checkin:first');
    expect(keys).not.toContain('responseCache:user-lucia:listFeed');
  });

  it('rejects a post that it cannot store', async () => {
    console.error.mockImplementation(() => {});
    failNextWrite();
    failNextWrite();

    await expect(device.enqueueCheckin('first')).rejects.toMatchObject({ code: 'storage_full' });

    expect(device.listQueuedIds()).toEqual([]);
  });
});

describe('when another account signs in after an expired session', () => {
  beforeEach(async () => {
    await device.enqueueCheckin('first');
    await device.dispatch(sessionExpired());
    await device.signIn('user-thiago');
    acceptPosts();
  });

  it('neither lists nor sends the posts of the first account', async () => {
    await device.dispatch(replayQueue());

    expect(device.listQueuedIds()).toEqual([]);
    expect(listSentCheckinIds()).toEqual([]);
  });

  it('sends them when the first account returns', async () => {
    await device.dispatch(endSession());
    await device.restartApp();
    await device.signIn('user-lucia');

    await device.dispatch(replayQueue());

    expect(listSentCheckinIds()).toEqual(['first']);
  });
});

it('deletes the posts and their photos on sign-out', async () => {
  const { deleteDirectory } = device.services.documentFiles;
  await device.enqueueCheckin('first', { photo: LOCAL_PHOTO });
  deleteDirectory.mockClear();

  await device.dispatch(endSession());

  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^offline/));
  expect(deleteDirectory).toHaveBeenCalledWith('queued-photos/user-lucia');
});
