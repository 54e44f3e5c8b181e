import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationRow } from './NotificationRow';
import { NotificationsGuestState } from './NotificationsGuestState';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../api/notifications';
import { getPagedItems } from '../../api/pagedQuery';
import { EmptyState, IconButton, PagedList, Screen, ScreenHeader } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** The rows that were unread at any time during this visit, which a refetch reports as read. */
function useNewIds(notifications) {
  const [newIds, setNewIds] = useState(() => new Set());
  const addedIds = notifications
    .filter(({ id, isRead }) => !isRead && !newIds.has(id))
    .map(({ id }) => id);
  if (addedIds.length > 0) setNewIds(new Set([...newIds, ...addedIds]));
  return newIds;
}

function useReadMarker(notifications) {
  const isFocused = useIsFocused();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const readUntil = notifications.find(({ isRead }) => !isRead)?.createdAt;
  // After a failure the badge stays, and the next visit sends the marker again.
  useEffect(() => {
    if (isFocused && readUntil) markNotificationsRead(readUntil);
  }, [isFocused, markNotificationsRead, readUntil]);
}

function NotificationList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListNotificationsInfiniteQuery();
  const notifications = getPagedItems(query.currentData);
  const newIds = useNewIds(notifications);
  useReadMarker(notifications);
  return (
    <PagedList
      isGrouped
      query={query}
      renderItem={(notification) => (
        <NotificationRow notification={notification} isNew={newIds.has(notification.id)} />
      )}
      emptyState={
        <EmptyState
          artwork="gourd"
          title={t('notifications.emptyTitle')}
          message={t('notifications.summary')}
          actions={[
            {
              label: t('notifications.emptyAction'),
              onPress: () => navigation.navigate('Checkin'),
            },
          ]}
        />
      }
    />
  );
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')}>
        {user && (
          <IconButton
            icon="options-outline"
            label={t('notifications.settingsTitle')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
      </ScreenHeader>
      {user ? <NotificationList /> : <NotificationsGuestState />}
    </Screen>
  );
}
