import { fetchBadges } from '../../api/badges';
import { fetchUserReview } from '../../api/reviews';
import { getReviewFingerprint } from '../../lib/queuedPosts';

/**
 * A thunk that compares a queued review with the posted one. Its result may have:
 * - `conflictFields`: the changes that refuse `post`, because it would replace a version unknown to
 *   this phone. They record that version as known, so that a retry replaces it.
 * - `missedBadges`: those earned by an earlier attempt whose response was lost.
 *
 * @param {import('./queueSlice').QueuedPost} post
 */
export function inspectPostedReview({ accountId, variant, knownFingerprints }) {
  return async (dispatch) => {
    const review = await dispatch(fetchUserReview(accountId, variant.id)).unwrap();
    if (!review) return {};

    const fingerprint = getReviewFingerprint(review);
    const versionIndex = knownFingerprints.indexOf(fingerprint);
    if (versionIndex === -1) {
      const refusal = { code: 'review_conflict', postId: review.id };
      return {
        conflictFields: { refusal, knownFingerprints: [fingerprint, ...knownFingerprints] },
      };
    }
    if (versionIndex < knownFingerprints.length - 1) return {};

    const badges = await dispatch(fetchBadges(accountId)).unwrap();
    return { missedBadges: badges.filter((badge) => badge.earnedAt === review.updatedAt) };
  };
}
