import { baseApi } from './baseApi';
import { invalidateAllTags, sendAndUpdateCache } from './cachedItems';
import { definePagedQuery } from './pagedQuery';

// A block applies to every kind of content.
export const { useListBlockedUsersInfiniteQuery, useBlockUserMutation, useUnblockUserMutation } =
  baseApi.enhanceEndpoints({ addTagTypes: ['UserList'] }).injectEndpoints({
    endpoints: (build) => ({
      listBlockedUsers: definePagedQuery(build, {
        query: () => ({ url: '/blocks' }),
        providesTags: ['UserList'],
      }),
      blockUser: build.mutation({
        queryFn: (userId, queryApi) => {
          const request = { method: 'POST', url: '/blocks', data: { userId } };
          return sendAndUpdateCache(request, invalidateAllTags(), queryApi);
        },
      }),
      unblockUser: build.mutation({
        queryFn: (userId, queryApi) => {
          const request = { method: 'DELETE', url: `/blocks/${userId}` };
          return sendAndUpdateCache(request, invalidateAllTags(), queryApi);
        },
      }),
    }),
  });
