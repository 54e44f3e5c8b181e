import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows } from '../../theme';

/** @param {{variant?: 'filled' | 'plain' | 'outlined' | 'floating'}} props */
export function IconButton({ icon, label, variant = 'filled', color, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.plain, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  filled: { backgroundColor: colors.surfaceVariant },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  outlined: {
    width: 52,
    height: 50,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
