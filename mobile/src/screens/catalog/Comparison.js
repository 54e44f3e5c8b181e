import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeComparison } from './describeComparison';
import { RadarChart } from '../../components/catalog/RadarChart';
import { AppText, Card, Notice, ProgressBar, Row } from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';
import { getFullName } from '../../lib/catalog';
import { AXIS_NAMES, MAX_RATING } from '../../lib/ratings';

export const SERIES_STYLES = [
  { color: 'primary', isDashed: false },
  { color: 'rating', isDashed: true },
];

function AxisRow({ name, firstValue, secondValue }) {
  const { t } = useTranslation();
  const { formatRating } = useLocale();
  const formatValue = (value) => (value ? formatRating(value) : '–');
  return (
    <Row accessible>
      <AppText variant="label" style={styles.value}>
        {formatValue(firstValue)}
      </AppText>
      <ProgressBar
        isReversed
        fraction={(firstValue ?? 0) / MAX_RATING}
        color={SERIES_STYLES[0].color}
        style={styles.bar}
      />
      <AppText variant="caption" color="onSurfaceVariant" align="center" style={styles.name}>
        {t(`axes.${name}.name`)}
      </AppText>
      <ProgressBar
        fraction={(secondValue ?? 0) / MAX_RATING}
        color={SERIES_STYLES[1].color}
        style={styles.bar}
      />
      <AppText variant="label" align="right" style={styles.value}>
        {formatValue(secondValue)}
      </AppText>
    </Row>
  );
}

/** @param {{variants: import('../../api/schema').VariantResponse[]}} props Exactly two variants. */
export function Comparison({ variants }) {
  const { t } = useTranslation();
  const [first, second] = variants;
  const series = variants
    .map((variant, index) => ({
      name: getFullName(variant),
      axes: variant.axes,
      ...SERIES_STYLES[index],
    }))
    .filter(({ axes }) => axes);

  return (
    <>
      {variants
        .filter(({ axes }) => !axes)
        .map((variant) => (
          <Notice
            key={variant.id}
            tone="warning"
            message={`${getFullName(variant)}: ${t('ratings.notEnough')}`}
          />
        ))}
      {series.length > 0 && (
        <Card>
          <RadarChart series={series} />
          {AXIS_NAMES.map((name) => (
            <AxisRow
              key={name}
              name={name}
              firstValue={first.axes?.[name]}
              secondValue={second.axes?.[name]}
            />
          ))}
        </Card>
      )}
      {series.length === 2 && (
        <Notice
          tone="positive"
          icon="bulb-outline"
          message={describeComparison(t, first, second)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 26, flexShrink: 0 },
  bar: { flex: 1 },
  name: { minWidth: 78 },
});
