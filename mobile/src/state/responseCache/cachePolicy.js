import { getPagedItems } from '../../api/pagedQuery';

// A query whose argument holds a position, such as a store search, must stay out of these lists.
const PINNED_ENDPOINTS = [
  'getStatistics',
  'listBrands',
  'listFeed',
  'listJoinedRondas',
  'listRecentVariants',
  'listRecommendations',
  'listWishlist',
];
const OWN_PROFILE_ENDPOINTS = [
  'getCalendar',
  'getProfile',
  'listBadges',
  'listCheckins',
  'listUserReviews',
];
const VIEWED_ENDPOINTS = [
  'findUserReview',
  'getBrand',
  'getRonda',
  'getStore',
  'getTasteMatch',
  'listRondaPosts',
  'listStories',
  'listVariantReviews',
];

const POST_LIST_ENDPOINTS = [
  'listCheckins',
  'listFeed',
  'listRondaPosts',
  'listUserReviews',
  'listVariantReviews',
];

const POST_REMOVAL_ENDPOINTS = [
  'applyDecision',
  'blockUser',
  'deletePost',
  'deleteRonda',
  'leaveRonda',
  'mergeListings',
  'removeRondaPost',
];
const STORY_REMOVAL_ENDPOINTS = ['deleteStory', 'removeRondaStory'];

/** Returns the endpoints whose cached data could show what the mutation removed from view. */
export function listEvictedEndpoints(mutationName) {
  if (POST_REMOVAL_ENDPOINTS.includes(mutationName)) {
    return [...POST_LIST_ENDPOINTS, 'findUserReview', 'listStories'];
  }
  return STORY_REMOVAL_ENDPOINTS.includes(mutationName) ? ['listStories'] : [];
}

/** Returns the fields that identify a query's cache entry, or null if the query is not cached. */
export function identifyEntry({ endpointName, originalArgs }, accountId) {
  // A pinned key omits the argument, so that an entry for `today` is still found on a later day.
  const identity = { key: `${accountId}:${endpointName}`, accountId, endpointName, isPinned: true };
  if (PINNED_ENDPOINTS.includes(endpointName)) return identity;
  if (OWN_PROFILE_ENDPOINTS.includes(endpointName)) {
    const isOwn = (originalArgs.userId ?? originalArgs) === accountId;
    return isOwn && !originalArgs.date ? identity : null;
  }
  if (!VIEWED_ENDPOINTS.includes(endpointName)) return null;
  return { ...identity, key: `${identity.key}:${JSON.stringify(originalArgs)}`, isPinned: false };
}

/** A paged list keeps its first page only. */
export function trimData(data) {
  if (!data?.pages) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Returns a query's cached data, or undefined. An item never viewed comes from a cached list. */
export function findCachedData(responseCache, query, accountId) {
  const { endpointName, originalArgs } = query;
  const listData = (...endpointNames) =>
    responseCache
      .listEntries()
      .filter((entry) => entry.accountId === accountId)
      .filter((entry) => endpointNames.includes(entry.endpointName))
      .flatMap((entry) => entry.data);
  const findById = (items) => items.find((item) => item.id === originalArgs);

  if (endpointName === 'getBrand') return findById(listData('getBrand', 'listBrands'));
  if (endpointName === 'getVariant') {
    return findById(listData('getBrand', 'listBrands').flatMap((brand) => brand.variants));
  }
  if (endpointName === 'getPost') {
    return findById(listData(...POST_LIST_ENDPOINTS).flatMap(getPagedItems));
  }

  const data = responseCache.getData(identifyEntry(query, accountId)?.key);
  if (endpointName !== 'findUserReview' || data !== undefined) return data;
  return listData('listUserReviews')
    .flatMap(getPagedItems)
    .find((review) => review.variant.id === originalArgs.variantId);
}
