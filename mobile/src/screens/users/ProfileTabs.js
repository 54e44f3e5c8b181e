import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProfileTotals } from './ProfileTotals';
import { useListCheckinsInfiniteQuery } from '../../api/checkins';
import { useListUserReviewsInfiniteQuery } from '../../api/reviews';
import { BadgeSection } from '../../components/badges/BadgeSection';
import { FlavorProfileCard } from '../../components/catalog/FlavorProfileCard';
import { useBrowseBrandsAction } from '../../components/catalog/useBrowseBrandsAction';
import { CheckinCalendar } from '../../components/checkins/CheckinCalendar';
import { PostList } from '../../components/posts/PostList';
import { StatisticsPreview } from '../../components/statistics/StatisticsPreview';
import { EmptyState, Notice, ScrollContent } from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';

export function OverviewTab({ profile, isOwn, followHint, header }) {
  const { t } = useTranslation();
  const browseAction = useBrowseBrandsAction();
  const refreshProfile = useRefresh(['Profile']);
  return (
    <ScrollContent onRefresh={refreshProfile}>
      {header}
      <FlavorProfileCard
        title={t('profile.tasteProfile')}
        profile={profile.tasteProfile}
        emptyActions={isOwn ? [browseAction] : []}
      />
      <BadgeSection userId={profile.id} />
      {followHint && <Notice tone="neutral" icon="people-outline" message={followHint} />}
      <CheckinCalendar userId={profile.id} />
      {isOwn && <StatisticsPreview />}
      <ProfileTotals profile={profile} />
    </ScrollContent>
  );
}

export function HistoryTab({ profile, isOwn, followHint, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkinsQuery = useListCheckinsInfiniteQuery({ userId: profile.id });
  const checkinAction = {
    label: t('checkins.checkIn'),
    onPress: () => navigation.navigate('Checkin'),
  };
  return (
    <PostList
      query={checkinsQuery}
      header={header}
      emptyState={
        <EmptyState
          artwork="gourd"
          title={followHint ?? t('profile.noCheckins')}
          actions={isOwn ? [checkinAction] : []}
        />
      }
    />
  );
}

export function ReviewsTab({ profile, isOwn, header }) {
  const { t } = useTranslation();
  const browseAction = useBrowseBrandsAction();
  const reviewsQuery = useListUserReviewsInfiniteQuery(profile.id);
  return (
    <PostList
      query={reviewsQuery}
      header={header}
      emptyState={
        <EmptyState
          artwork="sprigs"
          title={t('profile.noReviews')}
          actions={isOwn ? [browseAction] : []}
        />
      }
    />
  );
}
