import { useTranslation } from 'react-i18next';

import { ColumnChart } from '../../components/statistics/ColumnChart';
import { Card, SectionHeader } from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';

// Four labels such as "12:00 a. m." run together at 320 pt.
const AXIS_HOURS = [0, 8, 16];

/** @param {{hours: import('../../api/schema').HourCount[]}} props */
export function HourChartCard({ hours }) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  // A fixed date, because a day on which daylight saving time starts lacks an hour.
  const formatHour = (hour) => formatTime(new Date(2000, 0, 1, hour));
  const peak = hours.reduce((highest, entry) =>
    entry.checkinCount > highest.checkinCount ? entry : highest,
  );
  return (
    <Card>
      <SectionHeader
        title={t('statistics.hours')}
        caption={t('statistics.peakHour', { hour: formatHour(peak.hour) })}
      />
      <ColumnChart
        columns={hours.map(({ hour, checkinCount }) => ({
          name: formatHour(hour),
          value: checkinCount,
        }))}
        axisLabels={AXIS_HOURS.map(formatHour)}
      />
    </Card>
  );
}
