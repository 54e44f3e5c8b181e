import { AXIS_NAMES } from './ratings';

/** One key per variant, so that the last offline edit of a review replaces the earlier ones. */
export function getReviewKey(variantId) {
  return `review:${variantId}`;
}

/**
 * Identifies a version of a review, from a response or from the form's values. `updatedAt` cannot:
 * after a lost response, the phone does not know that of its own version.
 */
export function getReviewFingerprint(review) {
  const ratings = ['overall', ...AXIS_NAMES].map((name) => review[name]);
  const hasPhoto = Boolean(review.mediaId ?? review.photo);
  return JSON.stringify([ratings, review.text.trim(), hasPhoto]);
}

/**
 * @param {import('../state/offlineQueue/queueSlice').QueuedPost} post
 * @returns {import('../api/media').Attachment | null}
 */
export function getQueuedPhoto({ photo, photoPath }, documentFiles) {
  return photoPath ? { type: 'photo', uri: documentFiles.getUri(photoPath) } : photo;
}
