import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

/** One of several choices by default. Pass `role="checkbox"` or `role="button"` otherwise. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'radio',
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <Row style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 260, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
