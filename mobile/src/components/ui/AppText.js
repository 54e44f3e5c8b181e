import { Text } from 'react-native';

import { typography, useTheme } from '../../theme';

const LARGE_FONT_SIZE = 20;

/**
 * @param {object} props Also takes the props of `Text`.
 * @param {keyof typography} [props.variant]
 * @param {string} [props.color] A role of the palette.
 */
export function AppText({ variant = 'body', color = 'onSurface', align, style, ...textProps }) {
  const { colors } = useTheme();
  const typeStyle = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={typeStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[typeStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
