import { badgesEarned } from '../earnedBadgesSlice';
import {
  selectIsQueued,
  selectNextPendingPost,
  selectSendingRevision,
  sendingEnded,
  sendingStarted,
} from './queueSlice';
import { removeQueuedPost, updateQueuedPost } from './queueThunks';
import { inspectPostedReview } from './reviewReplay';
import { uploadAttachment } from '../../api/media';
import { prependToFeed, sendSubmission } from '../../api/postSubmissions';
import { getQueuedPhoto } from '../../lib/queuedPosts';

// A post that always crashes the server must not block the queue forever.
const MAX_SERVER_ERROR_COUNT = 5;
// After 401 the post waits for the next sign-in. 408 is a timeout.
const RETRYABLE_CLIENT_STATUSES = [401, 408];

function isRefusal({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Resolves to the outcome: "posted", "refused" or "skipped". Rejects with an `ApiError`. */
function sendQueuedPost(post) {
  return async (dispatch, getState, { documentFiles }) => {
    const { conflictFields, missedBadges } =
      post.type === 'review' ? await dispatch(inspectPostedReview(post)) : {};
    if (conflictFields) {
      await dispatch(updateQueuedPost(post, conflictFields));
      return 'refused';
    }

    // Checked after each wait, because requests and the store belong to the current account.
    const isQueued = () => selectIsQueued(getState(), post);
    if (!isQueued()) return 'skipped';
    const photo = getQueuedPhoto(post, documentFiles);
    const mediaId = post.mediaId ?? (await dispatch(uploadAttachment(photo)));
    if (mediaId !== post.mediaId) await dispatch(updateQueuedPost(post, { mediaId }));

    if (!isQueued()) return 'skipped';
    const response = await dispatch(sendSubmission(post, { mediaId })).unwrap();
    if (!isQueued()) return 'skipped';
    dispatch(prependToFeed(response.post));
    if (missedBadges) dispatch(badgesEarned(missedBadges));
    await dispatch(removeQueuedPost(post));
    return 'posted';
  };
}

/** Resolves to the outcome: "refused", "skipped", or "postponed" when the queue must wait. */
async function recordFailure(post, error, dispatch) {
  if (error instanceof Error) console.error(`Sending the queued post ${post.key} failed`, error);

  // The server deletes an upload that stays unattached for a day.
  const hasLocalPhoto = Boolean(post.photoPath ?? post.photo?.uri);
  if (error.code === 'media_not_found' && post.mediaId && hasLocalPhoto) {
    await dispatch(updateQueuedPost(post, { mediaId: null }));
    return 'skipped';
  }
  const serverErrorCount = post.serverErrorCount + (error.status === 500 ? 1 : 0);
  const isRefused = isRefusal(error) || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  const refusal = isRefused ? { code: error.code } : null;
  await dispatch(updateQueuedPost(post, { serverErrorCount, refusal }));
  return isRefused ? 'refused' : 'postponed';
}

/**
 * Sends the pending posts in order, one at a time, until one is postponed. Does nothing while
 * another replay is running. Resolves to the outcome of each attempt.
 */
export function replayQueue() {
  return async (dispatch, getState) => {
    const outcomes = [];
    while (outcomes.at(-1) !== 'postponed') {
      const post = selectNextPendingPost(getState());
      if (!post || !getState().auth.token || selectSendingRevision(getState())) break;

      dispatch(sendingStarted(post.revision));
      const handleFailure = (error) => recordFailure(post, error, dispatch);
      outcomes.push(await dispatch(sendQueuedPost(post)).catch(handleFailure));
      dispatch(sendingEnded(post.revision));
    }
    return outcomes;
  };
}
