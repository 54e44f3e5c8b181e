import { useTranslation } from 'react-i18next';

import { useListStoryViewersInfiniteQuery } from '../../api/stories';
import { EmptyState, Notice, PagedList, Screen, ScreenHeader } from '../../components/ui';
import { UserRow } from '../../components/users/UserRow';
import { useLocale } from '../../i18n/LocaleProvider';

/** Shows the author who has seen a story. */
export function StoryViewsScreen({ route }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useLocale();
  const viewersQuery = useListStoryViewersInfiniteQuery(route.params.storyId);
  return (
    <Screen>
      <ScreenHeader title={t('stories.viewers')} />
      <PagedList
        isGrouped
        query={viewersQuery}
        header={<Notice icon="lock-closed-outline" message={t('stories.viewersHint')} />}
        renderItem={(viewer) => (
          <UserRow user={viewer} subtitle={formatRelativeTime(viewer.viewedAt, 'long')} />
        )}
        emptyState={
          <EmptyState
            artwork="circle"
            title={t('stories.noViewers')}
            message={t('stories.noViewersMessage')}
          />
        }
      />
    </Screen>
  );
}
