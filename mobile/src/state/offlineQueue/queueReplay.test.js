import { sessionExpired } from '../authSlice';
import { replayQueue } from './queueReplay';
import { enqueuePost } from './queueThunks';
import { buildAccount, buildBadge, buildCheckin } from '../../../test/factories';
import { buildUploadResponse } from '../../../test/fakeMediaServices';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { acceptPosts, listSentCheckinIds, LOCAL_PHOTO, TestDevice } from '../../../test/offline';
import { advanceTime } from '../../../test/render';
import { createSeededChooser } from '../../../test/seededRandom';
import { startSession } from '../sessionThunks';

const SUCCESS_RESPONSE = [201, { post: buildCheckin(), earnedBadges: [] }];

let device;

const runReplay = () => device.dispatch(replayQueue());

async function switchAccount() {
  device.store.dispatch(sessionExpired());
  const user = buildAccount({ id: 'user-thiago' });
  await device.store.dispatch(startSession({ token: 'token-of-thiago', user }));
}

beforeEach(async () => {
  device = await TestDevice.createSignedIn();
});

describe('with three pending check-ins', () => {
  beforeEach(async () => {
    for (const id of ['first', 'second', 'third']) await device.enqueueCheckin(id);
  });

  it('repeats the same request after a lost response', async () => {
    mockApi.onPost('/checkins').timeoutOnce();
    await runReplay();
    acceptPosts();

    await runReplay();

    const [firstBody, secondBody] = getRequestBodies('post', '/checkins');
    expect(secondBody).toEqual(firstBody);
    expect(device.listQueuedIds()).toEqual([]);
  });

  it('resumes at the post that got a server error', async () => {
    mockApi.onPost('/checkins').replyOnce(...SUCCESS_RESPONSE);
    mockApi.onPost('/checkins').replyOnce(503);
    await runReplay();
    acceptPosts();

    await runReplay();

    expect(listSentCheckinIds()).toEqual(['first', 'second', 'second', 'third']);
  });

  it.each([403, 404, 409, 422, 429])(
    'keeps a post refused with %i and sends the rest',
    async (status) => {
      mockApi.onPost('/checkins').replyOnce(status, { code: 'refusal_code' });
      acceptPosts();

      await runReplay();

      expect(device.listQueuedPosts()).toMatchObject([
        { request: { id: 'first' }, refusal: { code: 'refusal_code' } },
      ]);
    },
  );

  it('sends the rest after one post got status 500 five times', async () => {
    mockApi
      .onPost('/checkins')
      .reply(({ data }) => (JSON.parse(data).id === 'first' ? [500] : SUCCESS_RESPONSE));

    for (let replayCount = 0; replayCount < 5; replayCount += 1) await runReplay();

    expect(device.listQueuedPosts()).toMatchObject([{ refusal: { code: 'unexpected' } }]);
  });

  it('waits for the next sign-in after an expired session', async () => {
    mockApi.onPost('/checkins').replyOnce(401, { code: 'session_expired' });
    acceptPosts();
    await runReplay();
    await runReplay();
    expect(listSentCheckinIds()).toEqual(['first']);

    await device.signIn();
    await runReplay();

    expect(listSentCheckinIds()).toEqual(['first', 'first', 'second', 'third']);
  });

  it('sends each post once when two replays overlap', async () => {
    acceptPosts();

    await Promise.all([device.store.dispatch(replayQueue()), device.store.dispatch(replayQueue())]);

    expect(listSentCheckinIds()).toEqual(['first', 'second', 'third']);
  });

  it('stops, and shows no badge, when the account changes during a request', async () => {
    mockApi.onPost('/checkins').reply(async () => {
      await switchAccount();
      return [201, { post: buildCheckin(), earnedBadges: [buildBadge()] }];
    });

    await runReplay();
    await advanceTime();

    expect(listSentCheckinIds()).toEqual(['first']);
    expect(device.store.getState().earnedBadges).toEqual([]);
  });
});

it('also sends an edit that was saved while the earlier version was in flight', async () => {
  await device.enqueueCheckin('first');
  const [post] = device.listQueuedPosts();
  mockApi.onPost('/checkins').replyOnce(async () => {
    await device.store.dispatch(enqueuePost({ ...post, request: { id: 'edited' } }));
    return SUCCESS_RESPONSE;
  });
  acceptPosts();

  await runReplay();

  expect(listSentCheckinIds()).toEqual(['first', 'edited']);
});

describe('with a photo', () => {
  let uploadFile;

  beforeEach(async () => {
    ({ uploadFile } = device.services.localFiles);
    await device.enqueueCheckin('first', { photo: LOCAL_PHOTO });
  });

  it('uploads it once across failed attempts and a restart', async () => {
    mockApi.onPost('/checkins').networkError();
    await runReplay();
    await device.restartApp();

    await runReplay();

    expect(uploadFile).toHaveBeenCalledTimes(1);
    expect(getRequestBodies('post', '/checkins')[1].mediaId).toBe('media-1');
  });

  it('uploads it again when the server has deleted the first upload', async () => {
    mockApi.onPost('/checkins').networkErrorOnce();
    await runReplay();
    mockApi.onPost('/checkins').replyOnce(404, { code: 'media_not_found' });
    acceptPosts();
    uploadFile.mockResolvedValue(buildUploadResponse(201, { id: 'media-2' }));

    await runReplay();

    expect(getRequestBodies('post', '/checkins').at(-1).mediaId).toBe('media-2');
    expect(device.listQueuedIds()).toEqual([]);
  });

  it('postpones the post when the upload makes no progress for 30 seconds', async () => {
    uploadFile.mockImplementation(
      (_uri, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
    );
    const outcomesPromise = device.store.dispatch(replayQueue());

    await advanceTime(30_100);

    expect(await outcomesPromise).toEqual(['postponed']);
  });

  it('posts nothing as the account that signed in during the upload', async () => {
    acceptPosts();
    uploadFile.mockImplementation(async () => {
      await switchAccount();
      return buildUploadResponse(201, { id: 'media-1' });
    });

    await runReplay();

    expect(listSentCheckinIds()).toEqual([]);
  });
});

// The Playwright suite runs this property against the real server, without restarts.
it.each([1, 2, 3, 4, 5])(
  'delivers 40 posts in order through random failures and restarts, seed %i',
  async (seed) => {
    const chooseItem = createSeededChooser(seed);
    const expectedIds = Array.from({ length: 40 }, (_value, index) => `checkin-${index}`);
    const storedIds = new Set();
    const acknowledgedIds = [];
    mockApi.onPost('/checkins').reply(async ({ data }) => {
      const outcome = chooseItem(['success', 'success', 'lostRequest', 'lostResponse', 'outage']);
      if (outcome === 'outage') return [503];
      if (outcome !== 'lostRequest') storedIds.add(JSON.parse(data).id);
      if (outcome !== 'success') throw new Error('Network Error');
      acknowledgedIds.push(JSON.parse(data).id);
      return SUCCESS_RESPONSE;
    });
    const runRandomEvent = () => chooseItem([runReplay, () => device.restartApp()])();

    for (const id of expectedIds) {
      await device.enqueueCheckin(id, { photo: chooseItem([null, LOCAL_PHOTO]) });
      await runRandomEvent();
    }
    for (let eventCount = 0; eventCount < 300; eventCount += 1) await runRandomEvent();

    expect([...storedIds]).toEqual(expectedIds);
    expect(acknowledgedIds).toEqual(expectedIds);
    expect(device.listQueuedIds()).toEqual([]);
  },
);
