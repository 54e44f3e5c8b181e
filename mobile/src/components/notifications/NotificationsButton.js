import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetUnreadCountQuery } from '../../api/notifications';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText, IconButton } from '../ui';

const MAX_BADGE_COUNT = 99;

/** The bell with the unread badge, for a signed-in user. */
export function NotificationsButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: count = 0 } = useGetUnreadCountQuery();
  const badgeText = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={t('notifications.open', { count, badgeText })}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="tag" color="background" maxFontSizeMultiplier={1.1}>
            {badgeText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.background,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
