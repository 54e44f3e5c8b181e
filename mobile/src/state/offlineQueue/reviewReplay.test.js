import { replayQueue } from './queueReplay';
import { enqueuePost, removeQueuedPost } from './queueThunks';
import { buildAccount, buildVariant } from '../../../test/factories';
import { mockApi } from '../../../test/mockApi';
import { LOCAL_PHOTO, TestDevice } from '../../../test/offline';
import { startSession } from '../sessionThunks';

const OTHER_SESSION = { token: 'token-of-thiago', user: buildAccount({ id: 'user-thiago' }) };
const REVIEW_SUBMISSION = {
  key: 'review:1',
  type: 'review',
  accountId: 'user-lucia',
  request: {},
  variant: buildVariant(),
  photo: LOCAL_PHOTO,
};

it.each([
  ['the review is discarded', removeQueuedPost],
  ['another account signs in', () => startSession(OTHER_SESSION)],
])('uploads no photo when %s during the conflict check', async (_description, createAction) => {
  const device = await TestDevice.createSignedIn();
  await device.dispatch(enqueuePost(REVIEW_SUBMISSION));
  mockApi.onGet('/users/user-lucia/reviews').reply(async () => {
    await device.store.dispatch(createAction(device.listQueuedPosts()[0]));
    return [200, { items: [], nextCursor: null }];
  });

  await device.dispatch(replayQueue());

  expect(device.listQueuedPosts()).toEqual([]);
  expect(device.services.localFiles.uploadFile).not.toHaveBeenCalled();
});
