import { baseApi } from './baseApi';
import { sendRequest } from './client';

export const {
  useGetPushPermissionQuery,
  useRequestPushPermissionMutation,
  useRegisterDeviceTokenMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['PushPermission'] }).injectEndpoints({
  endpoints: (build) => ({
    getPushPermission: build.query({
      queryFn: async (_argument, { extra }) => ({ data: await extra.push.getPermission() }),
      providesTags: ['PushPermission'],
    }),
    requestPushPermission: build.mutation({
      queryFn: async (channelName, { extra }) => ({
        data: await extra.push.requestPermission(channelName),
      }),
      invalidatesTags: ['PushPermission'],
    }),
    registerDeviceToken: build.mutation({
      async queryFn(_argument, queryApi) {
        const data = await queryApi.extra.push.getDeviceToken();
        return sendRequest({ method: 'PUT', url: '/me/device-token', data }, queryApi);
      },
    }),
  }),
});
