import { baseApi, invalidateOnSuccess } from './baseApi';
import { sendRequest } from './client';
import { definePagedQuery } from './pagedQuery';

/** @typedef {import('./schema').NotificationResponse} Notification */

// Whatever changes the lists of posts, such as a deletion or a block, changes notifications too.
const NOTIFICATION_TAGS = ['Notifications', 'PostList'];

function setCachedSetting(type, isEnabled) {
  return baseApi.util.updateQueryData('getNotificationSettings', undefined, (settings) => {
    settings.mutedTypes = settings.mutedTypes.filter((mutedType) => mutedType !== type);
    if (!isEnabled) settings.mutedTypes.push(type);
  });
}

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadCountQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['Notifications'] }).injectEndpoints({
  endpoints: (build) => ({
    listNotifications: definePagedQuery(build, {
      query: () => ({ url: '/notifications' }),
      providesTags: NOTIFICATION_TAGS,
    }),
    getUnreadCount: build.query({
      query: () => ({ url: '/notifications/unread-count' }),
      transformResponse: (response) => response.unreadCount,
      providesTags: NOTIFICATION_TAGS,
    }),
    markNotificationsRead: build.mutation({
      query: (readUntil) => ({
        method: 'PUT',
        url: '/notifications/read-marker',
        data: { readUntil },
      }),
      invalidatesTags: invalidateOnSuccess(['Notifications']),
    }),
    getNotificationSettings: build.query({
      query: () => ({ url: '/me/notification-settings' }),
    }),
    updateNotificationSetting: build.mutation({
      async queryFn({ type, isEnabled }, queryApi) {
        queryApi.dispatch(setCachedSetting(type, isEnabled));
        const url = `/me/notification-settings/${type}`;
        const result = await sendRequest({ method: 'PUT', url, data: { isEnabled } }, queryApi);
        if (result.error) queryApi.dispatch(setCachedSetting(type, !isEnabled));
        return result;
      },
      invalidatesTags: invalidateOnSuccess(['Notifications']),
    }),
  }),
});
