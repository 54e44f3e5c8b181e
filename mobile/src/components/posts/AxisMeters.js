import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AXIS_NAMES, RATING_VALUES } from '../../lib/ratings';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText, Row } from '../ui';

/** @param {{review: import('../../api/schema').ReviewResponse}} props */
export function AxisMeters({ review }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap style={styles.grid}>
      {AXIS_NAMES.map((name) => (
        <Row
          key={name}
          accessible
          role="img"
          aria-label={`${t(`axes.${name}.name`)}, ${t('ratings.outOfFive', { rating: review[name] })}`}
          gap="xs"
          justify="space-between"
          style={styles.meter}
        >
          <AppText variant="caption" color="onSurfaceSubtle">
            {t(`axes.${name}.name`)}
          </AppText>
          <View style={styles.segments}>
            {RATING_VALUES.map((value) => (
              <View key={value} style={[styles.segment, value <= review[name] && styles.filled]} />
            ))}
          </View>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { columnGap: spacing.md },
  meter: { flexGrow: 1, flexBasis: '40%' },
  segments: { flexDirection: 'row', gap: 2, width: '38%' },
  segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.outline },
  filled: { backgroundColor: colors.primary },
}));
