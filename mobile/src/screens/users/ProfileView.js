import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FollowCounts } from './FollowCounts';
import { ProfileHeader, ProfileHeaderSkeleton } from './ProfileHeader';
import { HistoryTab, OverviewTab, ReviewsTab } from './ProfileTabs';
import { prefetchProfile } from '../../api/prefetch';
import { useGetProfileQuery } from '../../api/users';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { QueuedPosts } from '../../components/offline/QueuedPosts';
import { Column, QueryView, ScrollContent, SegmentedControl, Skeleton } from '../../components/ui';
import { FollowButton } from '../../components/users/FollowButton';
import { Wishlist } from '../../components/wishlist/Wishlist';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const TABS = { overview: OverviewTab, history: HistoryTab, reviews: ReviewsTab };
const OWN_TABS = { ...TABS, wishlist: Wishlist };

function ProfileSkeleton({ hasHeader }) {
  return (
    <Column>
      {hasHeader && <ProfileHeaderSkeleton />}
      <Skeleton height={44} />
      <Skeleton height={270} />
      <Skeleton height={90} />
    </Column>
  );
}

/** `action` is the control beside the name. */
export function ProfileView({ userId, action }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const currentUser = useCurrentUser();
  const profileQuery = useGetProfileQuery(userId);
  const [selectedTabName, setSelectedTabName] = useState('overview');
  const isOwn = currentUser?.id === userId;
  const profile = profileQuery.currentData;

  useEffect(() => {
    dispatch(prefetchProfile(userId));
  }, [dispatch, userId]);

  if (!profile || profileQuery.error?.status === 404) {
    return (
      <ScrollContent>
        {isOwn && <ProfileHeader profile={currentUser} action={action} />}
        {isOwn && <QueuedPosts />}
        <QueryView query={profileQuery} skeleton={<ProfileSkeleton hasHeader={!isOwn} />} />
      </ScrollContent>
    );
  }

  const tabs = isOwn ? OWN_TABS : TABS;
  const tabName = selectedTabName in tabs ? selectedTabName : 'overview';
  const Tab = tabs[tabName];
  const header = (
    <>
      <ProfileHeader profile={profile} action={action}>
        <FollowCounts profile={profile} />
      </ProfileHeader>
      <FollowButton user={profile} />
      <OfflineBanner />
      {isOwn && <QueuedPosts />}
      <SegmentedControl
        label={t('tabs.profile')}
        options={Object.keys(tabs).map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
        value={tabName}
        onChange={setSelectedTabName}
      />
    </>
  );
  // Explains why a non-follower's view of the calendar and the history is incomplete.
  const followHint =
    isOwn || profile.isFollowed
      ? null
      : t('profile.followForCheckins', { name: profile.displayName });
  return <Tab profile={profile} isOwn={isOwn} followHint={followHint} header={header} />;
}
