export { addOpacity, artColors, getAccentColor } from './artColors';
export { createThemedStyles, ThemeProvider, useTheme } from './ThemeProvider';
export {
  fontFamilies,
  HEADER_HEIGHT,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
  typography,
} from './tokens';
