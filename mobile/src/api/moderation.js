import { baseApi } from './baseApi';
import { invalidateAllTags, sendAndUpdateCache } from './cachedItems';
import { definePagedQuery } from './pagedQuery';

// Other moderators work on the same queues, so a screen always loads its data again.
// A new report and an edit of a store both invalidate StoreList.
const QUERY_OPTIONS = { keepUnusedDataFor: 0, providesTags: ['Moderation', 'StoreList'] };

function getTargetUrl({ targetType, targetId }) {
  return `/moderation/targets/${targetType}/${targetId}`;
}

/** A decision or a merge can change any cached content. */
function defineAction(build, url) {
  return build.mutation({
    queryFn: (data, queryApi) =>
      sendAndUpdateCache({ method: 'POST', url, data }, invalidateAllTags(), queryApi),
    // These statuses mean that somebody else changed the target first.
    invalidatesTags: (_result, error) => ([404, 409].includes(error?.status) ? ['Moderation'] : []),
  });
}

export const {
  useListQueuesQuery,
  useListQueueTargetsInfiniteQuery,
  useGetTargetQuery,
  useListOpenReportsInfiniteQuery,
  useListActionsInfiniteQuery,
  useListMergeCandidatesInfiniteQuery,
  usePreviewMergeQuery,
  useApplyDecisionMutation,
  useMergeListingsMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['Moderation', 'StoreList'] }).injectEndpoints({
  endpoints: (build) => ({
    listQueues: build.query({ ...QUERY_OPTIONS, query: () => ({ url: '/moderation/queues' }) }),
    listQueueTargets: definePagedQuery(build, {
      ...QUERY_OPTIONS,
      query: (queueName) => ({ url: `/moderation/queues/${queueName}` }),
    }),
    getTarget: build.query({
      ...QUERY_OPTIONS,
      query: (reference) => ({ url: getTargetUrl(reference) }),
    }),
    listOpenReports: definePagedQuery(build, {
      ...QUERY_OPTIONS,
      query: (reference) => ({ url: `${getTargetUrl(reference)}/reports` }),
    }),
    listActions: definePagedQuery(build, {
      ...QUERY_OPTIONS,
      query: () => ({ url: '/moderation/actions' }),
    }),
    listMergeCandidates: definePagedQuery(build, {
      ...QUERY_OPTIONS,
      query: ({ query, ...reference }) => ({
        url: `${getTargetUrl(reference)}/merge-candidates`,
        params: { query },
      }),
    }),
    previewMerge: build.query({
      keepUnusedDataFor: 0,
      /** @param {import('./schema').MergeRequest} params */
      query: (params) => ({ url: '/moderation/merges/preview', params }),
    }),
    applyDecision: defineAction(build, '/moderation/actions'),
    mergeListings: defineAction(build, '/moderation/merges'),
  }),
});
