import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../theme';

/** Decorative: the control around it carries the label. `color` is a palette role or a color. */
export function Icon({ name, size = 20, color = 'onSurface', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
