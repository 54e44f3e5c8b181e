import { AppText, Card, Column, ProgressBar, Row, SectionHeader } from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';

/**
 * @param {object} props
 * @param {string} props.unit What the values count.
 * @param {{key: string, name: string, value: number, leading: React.ReactNode}[]} props.bars
 */
export function BarChartCard({ title, unit, bars }) {
  const { formatNumber } = useLocale();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Card>
      <SectionHeader title={title} caption={unit} />
      {bars.map(({ key, name, value, leading }) => (
        <Row
          key={key}
          accessible
          role="img"
          aria-label={`${name}: ${formatNumber(value)}`}
          gap="md"
        >
          {leading}
          <Column gap="xs" flex={1}>
            <Row>
              <Column flex={1}>
                <AppText variant="label">{name}</AppText>
              </Column>
              <AppText variant="rowTitle">{formatNumber(value)}</AppText>
            </Row>
            <ProgressBar
              fraction={value / maxValue}
              color={value === maxValue ? 'rating' : 'primary'}
            />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
