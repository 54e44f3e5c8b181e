import { View } from 'react-native';

import { createThemedStyles, radii, useTheme } from '../../theme';

/** Decorative: show the value as text beside it. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, color = 'primary', isReversed = false, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.track, isReversed && styles.reversed, style]}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 7,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  reversed: { alignItems: 'flex-end' },
  fill: { flex: 1, borderRadius: radii.full },
}));
