import { View } from 'react-native';

import { spacing } from '../../theme';

/** `gap` is a key of `spacing`, or "none". */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  flex,
  wrap = false,
  style,
  ...viewProps
}) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Column({ gap = 'md', align, flex, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap], alignItems: align, flex }, style]} {...viewProps} />;
}
