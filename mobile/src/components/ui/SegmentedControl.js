import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, useTheme } from '../../theme';

const TRACK_PADDING = 3;

/** @param {{label: string, options: {value: string, label: string}[], value: string, onChange: Function}} props */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const selectedStyle = useTheme().scheme === 'dark' ? styles.darkSelected : styles.lightSelected;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="label"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                align="center"
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control - TRACK_PADDING,
  },
  lightSelected: { backgroundColor: colors.surface, boxShadow: shadows.card },
  // The dark `surface` is barely distinguishable from the track.
  darkSelected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
