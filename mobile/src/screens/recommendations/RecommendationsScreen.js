import { useTranslation } from 'react-i18next';

import { useListRecommendationsQuery } from '../../api/recommendations';
import { GuestState } from '../../components/auth/GuestState';
import { useBrowseBrandsAction } from '../../components/catalog/useBrowseBrandsAction';
import { describeMatch } from '../../components/recommendations/describeMatch';
import { MatchRow } from '../../components/recommendations/MatchRow';
import { QuizPrompt } from '../../components/recommendations/QuizPrompt';
import {
  AppText,
  EmptyState,
  ListGroup,
  QueryView,
  RowsSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  Tag,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRefresh } from '../../hooks/useRefresh';

function RecommendationList() {
  const { t } = useTranslation();
  const browseAction = useBrowseBrandsAction();
  const recommendationsQuery = useListRecommendationsQuery();
  return (
    <QueryView query={recommendationsQuery} skeleton={<RowsSkeleton />}>
      {({ items, hasLikedReviews }) =>
        items.length === 0 ? (
          <EmptyState
            artwork="sprigs"
            title={t('recommendations.emptyTitle')}
            message={t(
              hasLikedReviews ? 'recommendations.noMatches' : 'recommendations.noLikedReviews',
            )}
            actions={[browseAction]}
          />
        ) : (
          <>
            <AppText color="onSurfaceVariant">{t('recommendations.explanation')}</AppText>
            <ListGroup>
              {items.map((item) => (
                <MatchRow
                  key={item.id}
                  variant={item}
                  detail={describeMatch(t, item)}
                  tag={<Tag label={t('recommendations.match', { percent: item.matchPercent })} />}
                />
              ))}
            </ListGroup>
          </>
        )
      }
    </QueryView>
  );
}

export function RecommendationsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const refreshScreen = useRefresh(['Catalog']);
  return (
    <Screen>
      <ScreenHeader title={t('recommendations.title')} />
      <ScrollContent onRefresh={refreshScreen}>
        {user ? (
          <RecommendationList />
        ) : (
          <GuestState
            artwork="sprigs"
            title={t('recommendations.guestTitle')}
            message={t('recommendations.noLikedReviews')}
          />
        )}
        <QuizPrompt />
      </ScrollContent>
    </Screen>
  );
}
