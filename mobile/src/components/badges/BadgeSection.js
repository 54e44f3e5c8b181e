import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useListBadgesQuery } from '../../api/badges';
import { Column, QueryView, Row, SectionHeader, Sheet, Skeleton, Touchable, useSheet } from '../ui';
import { BadgeArt } from './BadgeArt';
import { BadgeProgress } from './BadgeProgress';

const MAX_BADGE_SIZE = 54;

function BadgeList({ badges }) {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const size = Math.min(MAX_BADGE_SIZE, useWindowDimensions().width / (badges.length + 1));
  const earnedCount = badges.filter((badge) => badge.earnedAt).length;

  function showBadges(shownBadges) {
    openSheet(
      <Sheet title={t('badges.title')}>
        {shownBadges.map((badge) => (
          <BadgeProgress key={badge.code} badge={badge} />
        ))}
      </Sheet>,
    );
  }

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('badges.title')}
        action={{
          label: t('badges.progress', { progress: earnedCount, target: badges.length }),
          onPress: () => showBadges(badges),
        }}
      />
      <Row gap="none">
        {badges.map((badge) => (
          <Touchable
            key={badge.code}
            aria-label={`${t(`badges.${badge.code}.name`)}, ${badge.earnedAt ? t('badges.earned') : t('badges.locked')}`}
            onPress={() => showBadges([badge])}
            style={styles.badge}
          >
            <BadgeArt badge={badge} size={size} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

export function BadgeSection({ userId }) {
  const badgesQuery = useListBadgesQuery(userId);
  return (
    <QueryView isCompact query={badgesQuery} skeleton={<Skeleton height={90} />}>
      {(badges) => <BadgeList badges={badges} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  badge: { flex: 1, alignItems: 'center' },
});
