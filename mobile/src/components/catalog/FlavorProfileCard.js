import { useTranslation } from 'react-i18next';

import { MIN_REVIEW_COUNT } from '../../lib/ratings';
import { Card, EmptyState, SectionHeader } from '../ui';
import { RadarChart } from './RadarChart';

/**
 * A variant's flavor profile or a user's taste profile.
 * @param {{title: string, profile: import('../../api/schema').FlavorProfile, emptyActions?: object[]}} props
 */
export function FlavorProfileCard({ title, profile: { axes, reviewCount }, emptyActions }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader title={title} caption={t('ratings.reviewCount', { count: reviewCount })} />
      {axes ? (
        <RadarChart series={[{ axes }]} />
      ) : (
        <EmptyState
          isCompact
          artwork="sprigs"
          title={t('ratings.notEnough')}
          message={t('ratings.missingReviews', { count: MIN_REVIEW_COUNT - reviewCount })}
          actions={emptyActions}
        />
      )}
    </Card>
  );
}
