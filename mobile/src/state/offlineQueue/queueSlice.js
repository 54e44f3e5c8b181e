import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

/**
 * A check-in or review as a form submits it.
 *
 * @typedef {object} PostSubmission
 * @property {string} key A submission replaces the queued post that has the same key.
 * @property {'checkin' | 'review'} type
 * @property {object} request The request body, without `mediaId`.
 * @property {import('../../api/media').Attachment | null} photo
 * @property {import('../../api/schema').VariantSummary} variant
 * @property {{id: string, name: string} | null} [store]
 * @property {string[]} [knownFingerprints] The versions of a review that it may replace, then its own.
 */

/**
 * @typedef {object} QueueFields
 * @property {string} accountId
 * @property {string} revision Distinguishes the submissions that share a key.
 * @property {number} sequenceNumber The order of replay.
 * @property {string | null} photoPath Replaces a local `photo`: its copy in `documentFiles`.
 * @property {string | null} mediaId Set once the photo is uploaded.
 * @property {number} serverErrorCount
 * @property {{code: string, postId?: string} | null} refusal Null while the post is pending.
 *
 * @typedef {PostSubmission & QueueFields} QueuedPost
 */

const adapter = createEntityAdapter({
  selectId: (post) => post.key,
  sortComparer: (first, second) => first.sequenceNumber - second.sequenceNumber,
});
const { selectAll, selectById } = adapter.getSelectors();

/** The current account's queued posts. `offlineQueueThunks` keeps them equal to those on disk. */
export const offlineQueueSlice = createSlice({
  name: 'offlineQueue',
  initialState: adapter.getInitialState({ sendingRevision: null }),
  reducers: {
    queueLoaded: adapter.addMany,
    queuedPostSaved: adapter.setOne,
    queuedPostRemoved: adapter.removeOne,
    sendingStarted(state, { payload: revision }) {
      state.sendingRevision = revision;
    },
    sendingEnded(state, { payload: revision }) {
      if (state.sendingRevision === revision) state.sendingRevision = null;
    },
  },
  selectors: {
    selectQueuedPosts: selectAll,
    selectQueuedPost: selectById,
    selectNextPendingPost: (state) => selectAll(state).find((post) => !post.refusal),
    selectSendingRevision: (state) => state.sendingRevision,
    /** False once `post` was sent, edited or discarded, or its account has left the phone. */
    selectIsQueued: (state, post) => selectById(state, post.key)?.revision === post.revision,
  },
});

export const { queueLoaded, queuedPostSaved, queuedPostRemoved, sendingStarted, sendingEnded } =
  offlineQueueSlice.actions;
export const {
  selectQueuedPosts,
  selectQueuedPost,
  selectNextPendingPost,
  selectSendingRevision,
  selectIsQueued,
} = offlineQueueSlice.selectors;
