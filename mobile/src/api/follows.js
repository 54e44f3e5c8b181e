import { baseApi, invalidateOnSuccess } from './baseApi';
import { sendAndUpdateCache, updateCachedItems } from './cachedItems';
import { definePagedQuery } from './pagedQuery';

// Lists of users are patched, not refetched, so a row stays where it is and its tap can be undone.
function updateCachedFollow(userId, isFollowed) {
  return updateCachedItems(
    (item) => item.id === userId && 'isFollowed' in item,
    (user) => Object.assign(user, { isFollowed }),
  );
}

export const { useListFollowsInfiniteQuery, useSetFollowMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: ['UserList'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listFollows: definePagedQuery(build, {
        /** @param {{userId: string, direction: 'followers' | 'following'}} argument */
        query: ({ userId, direction }) => ({ url: `/users/${userId}/${direction}` }),
        providesTags: ['UserList'],
      }),
      setFollow: build.mutation({
        queryFn: ({ userId, isFollowed }, queryApi) =>
          sendAndUpdateCache(
            isFollowed
              ? { method: 'POST', url: '/follows', data: { followeeId: userId } }
              : { method: 'DELETE', url: `/follows/${userId}` },
            updateCachedFollow(userId, isFollowed),
            queryApi,
          ),
        invalidatesTags: invalidateOnSuccess(['PostList', 'Profile']),
      }),
    }),
  });
