import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Row, Touchable } from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

/** @param {{profile: import('../../api/schema').ProfileResponse}} props */
export function FollowCounts({ profile }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const navigation = useNavigation();
  const countsByDirection = { followers: profile.followerCount, following: profile.followingCount };
  return (
    <Row wrap gap="none" style={styles.counts}>
      {Object.entries(countsByDirection).map(([direction, count]) => (
        <Touchable
          key={direction}
          onPress={() => navigation.navigate('FollowList', { userId: profile.id, direction })}
          style={styles.touchTarget}
        >
          <AppText variant="caption" color="onSurfaceVariant">
            <AppText variant="label">{formatNumber(count)}</AppText>{' '}
            {t(`follows.${direction}.unit`, { count })}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps the touch targets without making the header taller.
  counts: { columnGap: spacing.md, marginVertical: -spacing.sm },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
