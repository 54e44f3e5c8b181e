import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CommunityGuestState } from './CommunityGuestState';
import { useListFollowsInfiniteQuery } from '../../api/follows';
import { useGetProfileQuery } from '../../api/users';
import { EmptyState, PagedList, Screen, ScreenHeader, SegmentedControl } from '../../components/ui';
import { UserListingRow } from '../../components/users/UserListingRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const DIRECTIONS = ['followers', 'following'];

function FollowList({ userId, direction, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Following someone does not invalidate these lists, so each visit refetches.
  const usersQuery = useListFollowsInfiniteQuery(
    { userId, direction },
    { refetchOnMountOrArgChange: true },
  );
  const searchAction = {
    label: t('userSearch.title'),
    onPress: () => navigation.navigate('UserSearch'),
  };
  return (
    <PagedList
      isGrouped
      query={usersQuery}
      renderItem={(user) => <UserListingRow user={user} />}
      header={
        <SegmentedControl
          label={t('follows.lists')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`follows.${value}.title`) }))}
          value={direction}
          onChange={(value) => navigation.setParams({ direction: value })}
        />
      }
      emptyState={
        <EmptyState
          artwork="circle"
          title={t(`follows.${direction}.empty`)}
          actions={isOwn ? [searchAction] : []}
        />
      }
    />
  );
}

export function FollowListScreen({ route }) {
  const { userId, direction } = route.params;
  const currentUser = useCurrentUser();
  const profile = useGetProfileQuery(userId).currentData;
  return (
    <Screen>
      <ScreenHeader title={profile?.displayName} />
      {currentUser ? (
        <FollowList userId={userId} direction={direction} isOwn={currentUser.id === userId} />
      ) : (
        <CommunityGuestState />
      )}
    </Screen>
  );
}
