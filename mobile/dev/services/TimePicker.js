import { fontFamilies, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../src/theme';

export function TimePicker({ label, time, onChange }) {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={time === '24:00' ? '00:00' : time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        height: MIN_TOUCH_SIZE,
        paddingInline: spacing.xs,
        border: `1px solid ${colors.outline}`,
        borderRadius: radii.control,
        font: `13px ${fontFamilies.strong}`,
        color: colors.onSurface,
        background: colors.surface,
        colorScheme: scheme,
      }}
    />
  );
}
