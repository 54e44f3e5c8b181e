import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';

import { useLocale } from '../../i18n/LocaleProvider';
import { AXIS_NAMES, MAX_RATING, RATING_VALUES } from '../../lib/ratings';
import { useTheme } from '../../theme';
import { AppText, Column, Row } from '../ui';

const RADIUS = 75;
const AXIS_DIRECTIONS = {
  smoothness: [0, -1],
  bitterness: [1, 0],
  intensity: [0, 1],
  value: [-1, 0],
};
const MAX_PLOT_SIZE = 168;
const PLOT_WIDTH_FRACTION = 0.41;

function getPoint(axes, name) {
  return AXIS_DIRECTIONS[name].map((direction) => (direction * RADIUS * axes[name]) / MAX_RATING);
}

function Series({ axes, color = 'primary', isDashed = false }) {
  const { colors } = useTheme();
  const points = AXIS_NAMES.map((name) => getPoint(axes, name));
  return (
    <G fill={colors[color]}>
      <Polygon
        points={points.join(' ')}
        fillOpacity={0.2}
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '5 4' : undefined}
      />
      {points.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={4} stroke={colors.surface} strokeWidth={1.5} />
      ))}
    </G>
  );
}

function AxisLabel({ name, axes }) {
  const { t } = useTranslation();
  const { formatRating } = useLocale();
  return (
    <>
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1} adjustsFontSizeToFit>
        {t(`axes.${name}.name`)}
      </AppText>
      {axes && <AppText variant="label">{formatRating(axes[name])}</AppText>}
    </>
  );
}

/**
 * A single series shows its values in the labels.
 * @param {{series: {axes: import('../../api/schema').Axes, name?: string, color?: string, isDashed?: boolean}[]}} props
 */
export function RadarChart({ series }) {
  const { t } = useTranslation();
  const { formatRating } = useLocale();
  const { colors } = useTheme();
  const size = Math.min(MAX_PLOT_SIZE, useWindowDimensions().width * PLOT_WIDTH_FRACTION);
  const labelAxes = series.length === 1 ? series[0].axes : null;

  function describeSeries({ name, axes }) {
    const values = AXIS_NAMES.map(
      (axis) => `${t(`axes.${axis}.name`)} ${formatRating(axes[axis])}`,
    ).join(', ');
    return name ? `${name}: ${values}` : values;
  }

  return (
    <Column accessible role="img" aria-label={series.map(describeSeries).join('. ')} gap="none">
      <Row gap="xs" justify="center">
        <AxisLabel name="smoothness" axes={labelAxes} />
      </Row>
      <Row gap="xs">
        <Column gap="none" flex={1} align="flex-end">
          <AxisLabel name="value" axes={labelAxes} />
        </Column>
        <Svg width={size} height={size} viewBox="-81 -81 162 162">
          <Circle r={RADIUS} fill={colors.background} />
          <G fill="none" stroke={colors.outline}>
            {RATING_VALUES.map((value) => (
              <Circle key={value} r={(RADIUS * value) / MAX_RATING} />
            ))}
            <Path d={`M0 ${-RADIUS}V${RADIUS}M${-RADIUS} 0H${RADIUS}`} />
          </G>
          {series.map((seriesProps, index) => (
            <Series key={index} {...seriesProps} />
          ))}
        </Svg>
        <Column gap="none" flex={1}>
          <AxisLabel name="bitterness" axes={labelAxes} />
        </Column>
      </Row>
      <Row gap="xs" justify="center">
        <AxisLabel name="intensity" axes={labelAxes} />
      </Row>
    </Column>
  );
}
