import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListRecommendationsQuery } from '../../api/recommendations';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { radii, spacing } from '../../theme';
import { PackTile } from '../catalog/Pack';
import { useOpenVariant } from '../catalog/useOpenVariant';
import {
  AppText,
  Card,
  Carousel,
  Column,
  Notice,
  QueryView,
  SectionHeader,
  Skeleton,
  Tag,
} from '../ui';
import { describeMatch } from './describeMatch';
import { QuizPrompt } from './QuizPrompt';

const CARD_COUNT = 6;
const CARD_WIDTH = 156;

/** @param {{recommendation: import('../../api/schema').Recommendation}} props */
function RecommendationCard({ recommendation }) {
  const { t } = useTranslation();
  const openVariant = useOpenVariant();
  return (
    <Card onPress={() => openVariant(recommendation)} style={styles.card}>
      <PackTile variant={recommendation} width="100%" height={96} />
      <Column gap="xs" align="flex-start" style={styles.cardText}>
        <Column gap="none" style={styles.names}>
          <AppText variant="label" numberOfLines={1}>
            {recommendation.brand.name}
          </AppText>
          <AppText variant="caption" color="onSurfaceSubtle" numberOfLines={1}>
            {recommendation.name}
          </AppText>
        </Column>
        <Tag label={t('recommendations.match', { percent: recommendation.matchPercent })} />
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={3}>
          {describeMatch(t, recommendation)}
        </AppText>
      </Column>
    </Card>
  );
}

function SectionSkeleton() {
  return (
    <Column gap="sm">
      <Skeleton width={140} height={26} />
      <Carousel scrollEnabled={false}>
        {Array.from({ length: 3 }, (_, index) => (
          <Skeleton key={index} width={CARD_WIDTH} height={240} radius={radii.card} />
        ))}
      </Carousel>
    </Column>
  );
}

/** The user's best matches, or the quiz for someone who has none. */
export function RecommendationSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const recommendationsQuery = useListRecommendationsQuery(undefined, { skip: !user });
  if (!user) return <QuizPrompt />;

  return (
    <QueryView isCompact query={recommendationsQuery} skeleton={<SectionSkeleton />}>
      {({ items, hasLikedReviews }) =>
        items.length === 0 ? (
          <Column gap="sm">
            <QuizPrompt />
            <Notice
              icon="sparkles-outline"
              message={t(
                hasLikedReviews ? 'recommendations.noMatches' : 'recommendations.noLikedReviews',
              )}
            />
          </Column>
        ) : (
          <Column gap="sm">
            <SectionHeader
              title={t('recommendations.title')}
              action={{
                label: t('common.seeAll'),
                onPress: () => navigation.navigate('Recommendations'),
              }}
            />
            <Carousel>
              {items.slice(0, CARD_COUNT).map((item) => (
                <RecommendationCard key={item.id} recommendation={item} />
              ))}
            </Carousel>
          </Column>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, gap: spacing.sm, padding: 6 },
  cardText: { paddingHorizontal: 6, paddingBottom: 6 },
  names: { alignSelf: 'stretch' },
});
