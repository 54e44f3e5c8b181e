import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { artColors, createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { AppText, Icon, MediaImage, Skeleton, Touchable } from '../ui';

const DIAMETER = 68;
const RING_INSET = 5;

/** Shows `icon`, or the thumbnail of `mediaUrl`. An unseen story has a thicker, colored ring. */
export function StoryCircle({ label, icon, mediaUrl, isUnseen = false, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ringWidth = isUnseen ? 3 : 1.5;
  const ringColors = isUnseen
    ? [colors.primary, artColors.leaf, colors.rating]
    : [colors.outline, colors.outline];
  return (
    <Touchable aria-label={label} style={styles.item} {...touchableProps}>
      <LinearGradient
        colors={ringColors}
        start={{ x: 0, y: 1 }}
        end={{ x: 1, y: 0 }}
        style={[styles.ring, { padding: ringWidth }]}
      >
        <View style={[styles.gap, { padding: RING_INSET - ringWidth }]}>
          <View style={styles.content}>
            {icon && <Icon name={icon} size={26} color="primary" />}
            {mediaUrl && <MediaImage isThumbnail url={mediaUrl} style={StyleSheet.absoluteFill} />}
          </View>
        </View>
      </LinearGradient>
      <AppText
        variant="caption"
        color={isUnseen ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function StoryCircleSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <Skeleton width={DIAMETER} height={DIAMETER} radius={radii.full} />
      <Skeleton width={44} height={12} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { width: DIAMETER + spacing.xs, alignItems: 'center', gap: spacing.xs },
  ring: { width: DIAMETER, height: DIAMETER, borderRadius: DIAMETER / 2 },
  gap: { flex: 1, borderRadius: radii.full, backgroundColor: colors.background },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
}));
