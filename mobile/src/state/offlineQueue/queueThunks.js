import { randomUUID } from 'expo-crypto';

import { deleteRecord, deleteRecords, readRecords, writeRecord } from '../jsonStorage';
import {
  queuedPostRemoved,
  queuedPostSaved,
  queueLoaded,
  selectIsQueued,
  selectQueuedPost,
  selectQueuedPosts,
} from './queueSlice';
import { buildTransportError } from '../../api/client';
import { requireLocalFile } from '../../api/media';

// A new version must migrate the records of the previous one.
const VERSION = 1;

const getKeyPrefix = (accountId) => `offlineQueue:v${VERSION}:${accountId}:`;
const getPhotoDirectory = (accountId) => `queued-photos/${accountId}`;
const isCurrentAccount = (state, accountId) => state.auth.account?.id === accountId;

/** The record on disk stays as it was. Sending it again after a restart is idempotent. */
function logStorageFailure(error) {
  console.error('An offline queue storage operation failed', error);
}

function throwStorageError(error) {
  logStorageFailure(error);
  throw buildTransportError('storage_full');
}

/** Reads the current account's queue from disk. */
export function loadQueue() {
  return async (dispatch, getState, { documentFiles }) => {
    const accountId = getState().auth.account.id;
    try {
      const posts = await readRecords(getKeyPrefix(accountId));
      if (isCurrentAccount(getState(), accountId)) dispatch(queueLoaded(posts));
      // A photo outlives its post until now, because an open form may still refer to it.
      if (posts.length === 0) documentFiles.deleteDirectory(getPhotoDirectory(accountId));
    } catch (error) {
      logStorageFailure(error);
    }
  };
}

export function deleteQueue(accountId) {
  return async (_dispatch, _getState, { documentFiles }) => {
    await deleteRecords(getKeyPrefix(accountId));
    documentFiles.deleteDirectory(getPhotoDirectory(accountId));
  };
}

async function copyPhoto({ photo, accountId }, { documentFiles, localFiles }) {
  if (!photo?.uri) return { photo };
  await requireLocalFile(localFiles, photo.uri);
  const photoPath = `${getPhotoDirectory(accountId)}/${randomUUID()}.jpg`;
  await documentFiles.copyFile(photo.uri, photoPath).catch(throwStorageError);
  return { photo: null, photoPath };
}

/** If the storage is full, the response cache gives up its space. */
async function writePost(post, responseCache) {
  try {
    await writeRecord(getKeyPrefix(post.accountId), post);
  } catch {
    await responseCache.releaseStorage();
    await writeRecord(getKeyPrefix(post.accountId), post);
  }
}

function buildQueuedPost(state, submission) {
  if (!isCurrentAccount(state, submission.accountId)) throw buildTransportError('session_expired');
  return {
    mediaId: null,
    photoPath: null,
    ...submission,
    revision: randomUUID(),
    sequenceNumber: (selectQueuedPosts(state).at(-1)?.sequenceNumber ?? 0) + 1,
    serverErrorCount: 0,
    refusal: null,
  };
}

/**
 * Stores a submission that a form is about to send, on disk only. If the app is terminated before
 * the response, the next start queues it. Full storage does not prevent posting.
 */
export function writeBackup(submission) {
  return (_dispatch, getState, { responseCache }) =>
    writePost(buildQueuedPost(getState(), submission), responseCache).catch(logStorageFailure);
}

/** Keeps the record if a queued post has replaced it, or if the account has changed. */
export function deleteBackup({ accountId, key }) {
  return async (_dispatch, getState) => {
    if (!isCurrentAccount(getState(), accountId) || selectQueuedPost(getState(), key)) return;
    await deleteRecord(getKeyPrefix(accountId), { key }).catch(logStorageFailure);
  };
}

/**
 * Resolves once the post and its photo are on disk. Otherwise rejects with an `ApiError`.
 * @param {import('./queueSlice').PostSubmission & {accountId: string, mediaId?: string}} submission
 */
export function enqueuePost(submission) {
  return async (dispatch, getState, services) => {
    const photoFields = await copyPhoto(submission, services);
    const post = buildQueuedPost(getState(), { ...submission, ...photoFields });
    const replacedPost = selectQueuedPost(getState(), post.key);
    // The state changes first, so that a replay of `replacedPost` cannot delete the new record.
    dispatch(queuedPostSaved(post));
    try {
      await writePost(post, services.responseCache);
    } catch (error) {
      if (selectIsQueued(getState(), post)) {
        dispatch(replacedPost ? queuedPostSaved(replacedPost) : queuedPostRemoved(post.key));
      }
      throwStorageError(error);
    }
  };
}

export function updateQueuedPost(post, changes) {
  return async (dispatch, getState, { responseCache }) => {
    if (!selectIsQueued(getState(), post)) return;
    const updatedPost = { ...selectQueuedPost(getState(), post.key), ...changes };
    dispatch(queuedPostSaved(updatedPost));
    await writePost(updatedPost, responseCache).catch(logStorageFailure);
  };
}

export function retryQueuedPost(post) {
  return updateQueuedPost(post, { refusal: null, serverErrorCount: 0 });
}

export function removeQueuedPost(post) {
  return async (dispatch, getState) => {
    if (!selectIsQueued(getState(), post)) return;
    dispatch(queuedPostRemoved(post.key));
    await deleteRecord(getKeyPrefix(post.accountId), post).catch(logStorageFailure);
  };
}
