import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StoryPlayer } from './StoryPlayer';
import { GuestState } from '../../components/auth/GuestState';
import { useStoryGroups } from '../../components/stories/useStoryGroups';
import {
  EmptyState,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { radii } from '../../theme';

/** Plays the stories row of Feed, or of `rondaId`, starting at `storyId`. */
export function StoryViewerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { storyId, rondaId } = route.params;
  const user = useCurrentUser();
  // Refetching on mount updates the author's view counts.
  const { query, groups } = useStoryGroups(rondaId, { refetchOnMountOrArgChange: true });

  // A cached story plays at once, but the pending request can still show that it is gone. After
  // that request, playback continues even if the first story is deleted or expires.
  const [isConfirmed, setIsConfirmed] = useState(false);
  const hasStory = groups.some(({ stories }) => stories.some(({ id }) => id === storyId));
  if (hasStory && !query.isFetching && !isConfirmed) setIsConfirmed(true);
  if (hasStory || isConfirmed) return <StoryPlayer groups={groups} initialStoryId={storyId} />;

  // A cached list that is being refetched does not prove that the story is gone.
  const settledQuery =
    query.isSuccess && !query.isFetching ? query : { ...query, currentData: undefined };
  return (
    <Screen>
      <ScreenHeader hasCloseButton />
      <ScrollContent>
        {user ? (
          <QueryView query={settledQuery} skeleton={<Skeleton height={480} radius={radii.card} />}>
            {() => (
              <EmptyState
                artwork="gourd"
                title={t('stories.unavailable')}
                message={t('errors.story_not_found')}
                actions={[{ label: t('common.back'), onPress: navigation.goBack }]}
              />
            )}
          </QueryView>
        ) : (
          <GuestState
            artwork="circle"
            title={t('stories.guestTitle')}
            message={t('stories.guestMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
