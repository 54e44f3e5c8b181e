import { baseApi, invalidateOnSuccess } from './baseApi';
import { definePagedQuery } from './pagedQuery';

/** @typedef {import('./schema').StoryResponse} Story */

const PAGE_LIMIT = 100;
// A joined Ronda shows its number of new stories.
const STORY_TAGS = ['StoryList', 'JoinedRondas'];

const storiesApi = baseApi.enhanceEndpoints({ addTagTypes: [...STORY_TAGS, 'Ronda'] });

/** Reads every page, because a group with missing stories would be sorted and played wrongly. */
async function fetchAllStories({ rondaId }, _api, _extraOptions, sendRequest) {
  const stories = [];
  let cursor;
  do {
    const params = { rondaId, cursor, limit: PAGE_LIMIT };
    const { data: page, error } = await sendRequest({ url: '/stories', params });
    if (error) return { error };
    stories.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: stories };
}

/** A view that the server did not record leaves the story unseen, so the next view sends it again. */
async function markCachedStorySeen(storyId, { dispatch, getState, queryFulfilled }) {
  // A list that is still loading would overwrite the change.
  const runningQueries = dispatch(storiesApi.util.getRunningQueriesThunk());
  const [view] = await Promise.allSettled([queryFulfilled, ...runningQueries]);
  if (view.status === 'rejected') return;

  const markSeen = (story) => (story.id === storyId ? { ...story, isSeen: true } : story);
  for (const args of storiesApi.util.selectCachedArgsForQuery(getState(), 'listStories')) {
    dispatch(storiesApi.util.updateQueryData('listStories', args, (list) => list.map(markSeen)));
  }
}

export const {
  useListStoriesQuery,
  useListStoryViewersInfiniteQuery,
  useCreateStoryMutation,
  useDeleteStoryMutation,
  useRemoveRondaStoryMutation,
  useRecordStoryViewMutation,
} = storiesApi.injectEndpoints({
  endpoints: (build) => ({
    listStories: build.query({
      queryFn: fetchAllStories,
      // Follows, blocks and memberships decide the visible stories, as they do the posts.
      providesTags: ['StoryList', 'PostList', 'Ronda'],
    }),
    listStoryViewers: definePagedQuery(build, {
      query: (storyId) => ({ url: `/stories/${storyId}/views` }),
      keepUnusedDataFor: 0,
    }),
    createStory: build.mutation({
      /** @param {import('./schema').StoryRequest} data */
      query: (data) => ({ method: 'POST', url: '/stories', data }),
      invalidatesTags: invalidateOnSuccess(['StoryList']),
    }),
    deleteStory: build.mutation({
      query: (storyId) => ({ method: 'DELETE', url: `/stories/${storyId}` }),
      invalidatesTags: invalidateOnSuccess(['StoryList']),
    }),
    removeRondaStory: build.mutation({
      query: ({ rondaId, storyId }) => ({
        method: 'DELETE',
        url: `/rondas/${rondaId}/stories/${storyId}`,
      }),
      invalidatesTags: invalidateOnSuccess(STORY_TAGS),
    }),
    recordStoryView: build.mutation({
      query: (storyId) => ({ method: 'POST', url: `/stories/${storyId}/views` }),
      onQueryStarted: markCachedStorySeen,
      invalidatesTags: invalidateOnSuccess(['JoinedRondas']),
    }),
  }),
});
