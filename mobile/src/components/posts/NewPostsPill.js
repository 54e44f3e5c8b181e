import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';
import { useEntranceAnimation } from '../ui/useEntranceAnimation';
import { AvatarStack } from '../users/AvatarStack';

/** @param {{posts: import('../../api/posts').Post[], onPress: () => void}} props */
export function NewPostsPill({ posts, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const animation = useEntranceAnimation(-spacing.lg);
  const authors = [...new Map(posts.map(({ author }) => [author.id, author])).values()];
  return (
    <Animated.View style={[styles.container, animation]}>
      <Touchable aria-label={t('notifications.newPosts')} onPress={onPress} style={styles.pill}>
        <Icon name="arrow-up" size={18} color="onPrimary" />
        <AvatarStack users={authors} />
        <AppText variant="label" color="onPrimary">
          {t('notifications.newPosts')}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', top: spacing.xs, alignSelf: 'center', maxWidth: '90%' },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
