import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { startOfMonth } from 'date-fns/startOfMonth';

/** The device's local date as YYYY-MM-DD. */
export function formatLocalDate(time) {
  return formatISO(time, { representation: 'date' });
}

/** The weeks that overlap the month of `time`, each as seven dates. */
export function listMonthWeeks(time, weekStartsOn) {
  const month = { start: startOfMonth(time), end: endOfMonth(time) };
  return eachWeekOfInterval(month, { weekStartsOn }).map((weekStart) =>
    Array.from({ length: 7 }, (_, index) => addDays(weekStart, index)),
  );
}
