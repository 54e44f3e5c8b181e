import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { addOpacity, artColors, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';

function getVariantColors(colors) {
  return {
    primary: { background: colors.primary, text: colors.onPrimary },
    secondary: { background: colors.surface, text: colors.onSurface, border: colors.outline },
    tonal: { background: colors.primaryContainer, text: colors.primary },
    destructive: { background: colors.errorContainer, text: colors.error },
    // For dark artwork, in both themes.
    inverse: { background: artColors.paper, text: artColors.forest },
    inverseOutline: { text: artColors.paper, border: addOpacity(artColors.paper, 0.4) },
    inverseText: { text: artColors.paper },
  };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, text, border = 'transparent' } = getVariantColors(colors)[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <AppText variant={isCompact ? 'label' : 'rowTitle'} align="center" style={{ color: text }}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TextButton({ label, style, ...touchableProps }) {
  return (
    <Touchable style={[styles.textButton, style]} {...touchableProps}>
      <AppText variant="label" color="primary" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs, paddingHorizontal: spacing.md },
  textButton: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
