import { baseApi, invalidateOnSuccess } from './baseApi';
import { sendRequest } from './client';
import { definePagedQuery } from './pagedQuery';
import { accountLoaded } from '../state/authSlice';

async function sendAccountRequest(request, queryApi) {
  const result = await sendRequest({ ...request, url: '/me' }, queryApi);
  if (result.data) queryApi.dispatch(accountLoaded(result.data));
  return result;
}

export const {
  useGetAccountQuery,
  useUpdateAccountMutation,
  useGetProfileQuery,
  useSearchUsersInfiniteQuery,
  useListSuggestedUsersQuery,
} = baseApi.enhanceEndpoints({ addTagTypes: ['UserList'] }).injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query({
      queryFn: (_argument, queryApi) => sendAccountRequest({ method: 'GET' }, queryApi),
    }),
    updateAccount: build.mutation({
      /** @param {import('./schema').AccountUpdateRequest} data */
      queryFn: (data, queryApi) => sendAccountRequest({ method: 'PATCH', data }, queryApi),
      invalidatesTags: invalidateOnSuccess(['Post', 'PostList', 'Profile']),
    }),
    getProfile: build.query({
      query: (userId) => ({ url: `/users/${userId}` }),
      providesTags: ['Profile'],
    }),
    searchUsers: definePagedQuery(build, {
      query: (query) => ({ url: '/users', params: { query } }),
      providesTags: ['UserList'],
    }),
    listSuggestedUsers: build.query({
      query: () => ({ url: '/me/suggested-users' }),
      transformResponse: (page) => page.items,
      providesTags: ['UserList'],
    }),
  }),
});
