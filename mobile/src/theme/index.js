export { addOpacity, artColors, getAccentColor } from './artColors';
export { createThemedStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { fontFamilies, MIN_TOUCH_SIZE, radii, shadows, spacing, typography } from './tokens';
