import { parseISO } from 'date-fns/parseISO';

import { ColumnChart } from './ColumnChart';
import { useLocale } from '../../i18n/LocaleProvider';

/** @param {{months: import('../../api/schema').MonthCount[]}} props */
export function MonthChart({ months }) {
  const { formatDate } = useLocale();
  return (
    <ColumnChart
      columns={months.map(({ month, checkinCount }) => ({
        name: formatDate(parseISO(month), 'monthYear'),
        value: checkinCount,
      }))}
      axisLabels={months.map(({ month }) => formatDate(parseISO(month), 'monthInitial'))}
    />
  );
}
