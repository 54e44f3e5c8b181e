import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetTasteMatchQuery } from '../../api/recommendations';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  AppText,
  Card,
  ListGroup,
  ListRow,
  ProgressBar,
  QueryView,
  Row,
  Skeleton,
  Tag,
} from '../ui';
import { describeMatch } from './describeMatch';

function MatchPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        hasChevron
        icon="sparkles-outline"
        title={t('recommendations.promptTitle')}
        subtitle={t('recommendations.noLikedReviews')}
        onPress={() => navigation.navigate('Recommendations')}
      />
    </ListGroup>
  );
}

/** @param {{match: import('../../api/schema').TasteMatch}} props */
function MatchSummary({ match }) {
  const { t } = useTranslation();
  const isRecommended = match.verdict === 'recommended';
  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText role="heading" variant="heading">
          {t('recommendations.title')}
        </AppText>
        <Tag
          tone={isRecommended ? 'positive' : 'warning'}
          label={t('recommendations.match', { percent: match.matchPercent })}
        />
      </Row>
      <ProgressBar
        fraction={match.matchPercent / 100}
        color={isRecommended ? 'primary' : 'rating'}
      />
      <AppText color="onSurfaceVariant">{describeMatch(t, match)}</AppText>
    </Card>
  );
}

/**
 * Renders nothing for a variant with too few ratings, or one that the user has reviewed.
 * @param {{variant: import('../../api/schema').VariantResponse}} props
 */
export function TasteMatchCard({ variant }) {
  const user = useCurrentUser();
  const matchQuery = useGetTasteMatchQuery(variant.id, { skip: !user || !variant.axes });
  if (!variant.axes) return null;
  if (!user) return <MatchPrompt />;

  return (
    <QueryView isCompact query={matchQuery} skeleton={<Skeleton height={108} />}>
      {({ hasLikedReviews, match }) =>
        hasLikedReviews ? match && <MatchSummary match={match} /> : <MatchPrompt />
      }
    </QueryView>
  );
}
