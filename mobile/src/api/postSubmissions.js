import { baseApi } from './baseApi';
import { checkinsApi } from './checkins';
import { getPagedItems } from './pagedQuery';
import { reviewsApi } from './reviews';

const MUTATIONS_BY_TYPE = {
  checkin: checkinsApi.endpoints.createCheckin,
  review: reviewsApi.endpoints.saveReview,
};

/**
 * Safe to repeat: the server identifies a check-in by its `id` and a review by its variant.
 *
 * @param {import('../state/offlineQueue/queueSlice').PostSubmission} submission
 * @param {{mediaId: string | null, timeout?: number}} options
 */
export function sendSubmission({ type, request }, options) {
  return MUTATIONS_BY_TYPE[type].initiate({ ...request, ...options }, { track: false });
}

/** A thunk that shows a new post on Feed before the refetch, which a weak connection can lose. */
export function prependToFeed(post) {
  return baseApi.util.updateQueryData('listFeed', undefined, (feed) => {
    const isNewest = getPagedItems(feed).every(
      ({ createdAt }) => Date.parse(createdAt) < Date.parse(post.createdAt),
    );
    if (isNewest) feed.pages[0].items.unshift(post);
  });
}
