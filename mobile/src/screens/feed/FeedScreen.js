import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeferredPosts } from './useDeferredPosts';
import { useListFeedInfiniteQuery } from '../../api/feed';
import { GourdLogo } from '../../components/art/Gourd';
import { GuestState } from '../../components/auth/GuestState';
import {
  CHECKIN_BUTTON_CLEARANCE,
  FloatingCheckinButton,
} from '../../components/checkins/FloatingCheckinButton';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { QueuedPosts } from '../../components/offline/QueuedPosts';
import { LivePostList } from '../../components/posts/LivePostList';
import { NewPostsPill } from '../../components/posts/NewPostsPill';
import { StoryList } from '../../components/stories/StoryList';
import { Column, EmptyState, Screen, ScrollContent, TabHeader } from '../../components/ui';
import { SuggestedUsers } from '../../components/users/SuggestedUsers';
import { UserSearchButton } from '../../components/users/UserSearchButton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRefresh } from '../../hooks/useRefresh';

function EmptyFeed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        title={t('feed.empty')}
        actions={[
          { label: t('brands.browse'), onPress: () => navigation.navigate('Brands') },
          { label: t('rondas.find'), onPress: () => navigation.navigate('Rondas') },
        ]}
      />
      <SuggestedUsers
        action={{ label: t('common.search'), onPress: () => navigation.navigate('UserSearch') }}
      />
    </>
  );
}

function Feed() {
  const { t } = useTranslation();
  const feedQuery = useListFeedInfiniteQuery();
  const refreshFeed = useRefresh(['PostList', 'StoryList', 'UserList']);
  const { deferredPosts, showDeferredPosts } = useDeferredPosts(
    feedQuery.currentData?.pages[0]?.items,
  );
  return (
    <Column flex={1} gap="none">
      <LivePostList
        url="/feed"
        query={feedQuery}
        header={
          <>
            <OfflineBanner message={t('offline.feedBanner')} />
            <StoryList />
            <QueuedPosts />
          </>
        }
        onRefresh={refreshFeed}
        emptyState={<EmptyFeed />}
        bottomClearance={CHECKIN_BUTTON_CLEARANCE}
        {...(deferredPosts && { data: [] })}
      />
      {deferredPosts && <NewPostsPill posts={deferredPosts} onPress={showDeferredPosts} />}
      <FloatingCheckinButton />
    </Column>
  );
}

export function FeedScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <TabHeader title={t('common.appName')} color="primary" leading={<GourdLogo height={36} />}>
        <UserSearchButton />
        {user && <NotificationsButton />}
      </TabHeader>
      {user ? (
        <Feed />
      ) : (
        <ScrollContent>
          <GuestState
            artwork="circle"
            title={t('feed.guestTitle')}
            message={t('feed.guestMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
