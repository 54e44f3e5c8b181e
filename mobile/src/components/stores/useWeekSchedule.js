import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/LocaleProvider';
import { buildWeekDate, isAllDay, listWeekdays } from '../../lib/openingHours';
import { capitalizeText } from '../../lib/text';

/** Each weekday's names and hours as text, from the locale's first weekday. */
export function useWeekSchedule(hours) {
  const { t } = useTranslation();
  const { formatDate, formatTime, weekStartsOn } = useLocale();

  function formatInterval(interval) {
    if (isAllDay(interval)) return t('hours.allDay');
    return [interval.open, interval.close]
      .map((time) => formatTime(buildWeekDate({ time })))
      .join('–');
  }

  return listWeekdays(weekStartsOn).map((weekday) => ({
    weekday,
    name: capitalizeText(formatDate(buildWeekDate({ weekday }), 'weekday')),
    shortName: capitalizeText(formatDate(buildWeekDate({ weekday }), 'shortWeekday')).replace(
      '.',
      '',
    ),
    intervalTexts: hours?.[weekday]?.length
      ? hours[weekday].map(formatInterval)
      : [t('hours.status.closed')],
  }));
}
