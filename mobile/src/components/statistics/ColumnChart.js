import { View } from 'react-native';

import { useLocale } from '../../i18n/LocaleProvider';
import { createThemedStyles, spacing } from '../../theme';
import { AppText, Column, Row } from '../ui';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;

/** Columns are too narrow for scaled text; the chart's accessibility label has every value. */
function ChartLabel(textProps) {
  return (
    <AppText
      variant="tag"
      color="onSurfaceSubtle"
      align="center"
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    />
  );
}

/**
 * @param {object} props
 * @param {{name: string, value: number}[]} props.columns
 * @param {string[]} props.axisLabels With one for each column, the values show too. Fewer labels
 * mark the starts of equal intervals.
 */
export function ColumnChart({ columns, axisLabels }) {
  const styles = useStyles();
  const { formatNumber } = useLocale();
  const maxValue = Math.max(1, ...columns.map(({ value }) => value));
  const hasColumnLabels = axisLabels.length === columns.length;
  const description = columns
    .map(({ name, value }) => `${name}: ${formatNumber(value)}`)
    .join(', ');

  return (
    <Column accessible role="img" aria-label={description} gap="xs">
      <Row gap="none" align="flex-end">
        {columns.map(({ name, value }) => (
          <Column key={name} gap="xs" flex={1}>
            {hasColumnLabels && value > 0 && (
              <ChartLabel color="onSurface">{formatNumber(value)}</ChartLabel>
            )}
            <View
              style={[
                styles.bar,
                value === 0 && styles.emptyBar,
                value === maxValue && styles.tallestBar,
                { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maxValue) },
              ]}
            />
          </Column>
        ))}
      </Row>
      <Row gap="none">
        {axisLabels.map((label, index) => (
          <ChartLabel
            key={index}
            align={hasColumnLabels ? 'center' : 'left'}
            style={styles.axisLabel}
          >
            {label}
          </ChartLabel>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    width: '72%',
    alignSelf: 'center',
    borderRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  emptyBar: { backgroundColor: colors.outline },
  tallestBar: { backgroundColor: colors.rating },
  axisLabel: { flex: 1 },
}));
