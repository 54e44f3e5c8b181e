export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const WORKDAYS = WEEKDAYS.slice(0, 5);
export const ALL_DAY_INTERVAL = { open: '00:00', close: '24:00' };

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const clockFormats = {};

function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

function getWeekMinute(weekday, time) {
  return WEEKDAYS.indexOf(weekday) * MINUTES_PER_DAY + parseMinutes(time);
}

/** A local date for formatters and pickers, in a week without a daylight saving change. */
export function buildWeekDate({ weekday = 'mon', time = '00:00' }) {
  return new Date(2024, 0, 8, 0, getWeekMinute(weekday, time));
}

function createClockFormat(timeZone) {
  const options = { weekday: 'short', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone: timeZone ?? undefined });
  } catch (error) {
    // An older phone lacks recent names, such as Europe/Kyiv. Its own zone fits nearby stores.
    if (!(error instanceof RangeError)) throw error;
    return new Intl.DateTimeFormat('en-US', options);
  }
}

/** The weekday and the time, as HH:MM, that a clock in `timeZone` shows at `now`. */
export function readLocalClock(timeZone, now) {
  clockFormats[timeZone] ??= createClockFormat(timeZone);
  const text = clockFormats[timeZone].format(now);
  return { weekday: text.slice(0, 3).toLowerCase(), time: text.slice(-5) };
}

/** @param {number} weekStartsOn Sunday is 0. */
export function listWeekdays(weekStartsOn) {
  return WEEKDAYS.map((_, index) => WEEKDAYS[(index + weekStartsOn + 6) % 7]);
}

export function hasOpeningHours(hours) {
  return WEEKDAYS.some((weekday) => hours?.[weekday]?.length > 0);
}

export function endsNextDay({ open, close }) {
  return close <= open;
}

export function isAllDay({ open, close }) {
  return open === '00:00' && parseMinutes(close) % MINUTES_PER_DAY === 0;
}

/** The opening periods of the previous, current and next week, sorted and merged. */
function listPeriods(hours) {
  const periods = [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK].flatMap((weekOffset) =>
    WEEKDAYS.flatMap((weekday) =>
      (hours[weekday] ?? []).map((interval) => ({
        ...interval,
        start: weekOffset + getWeekMinute(weekday, interval.open),
        end:
          weekOffset +
          getWeekMinute(weekday, interval.close) +
          (endsNextDay(interval) ? MINUTES_PER_DAY : 0),
      })),
    ),
  );
  const mergedPeriods = [];
  for (const period of periods.sort((first, second) => first.start - second.start)) {
    const previous = mergedPeriods.at(-1);
    if (!previous || period.start > previous.end) mergedPeriods.push(period);
    else if (period.end > previous.end)
      Object.assign(previous, { end: period.end, close: period.close });
  }
  return mergedPeriods;
}

/**
 * @param {import('../api/schema').WeeklyHours | null} hours
 * @param {string | null} timeZone The store's; the device's when null.
 * @param {Date} now
 * @returns {{status: 'open' | 'closed' | 'unknown', nextChange: {weekday: string, time: string, isWithinDay: boolean} | null}}
 */
export function getOpenStatus(hours, timeZone, now) {
  if (!hasOpeningHours(hours)) return { status: 'unknown', nextChange: null };

  const clock = readLocalClock(timeZone, now);
  const currentMinute = getWeekMinute(clock.weekday, clock.time);
  const { start, end, open, close } = listPeriods(hours).find(
    (period) => period.end > currentMinute,
  );
  const buildChange = (minute, time) => ({
    weekday: WEEKDAYS[Math.floor(minute / MINUTES_PER_DAY) % 7],
    time,
    isWithinDay: minute - currentMinute < MINUTES_PER_DAY,
  });

  if (start > currentMinute) return { status: 'closed', nextChange: buildChange(start, open) };
  const isAlwaysOpen = end - start >= MINUTES_PER_WEEK;
  return { status: 'open', nextChange: isAlwaysOpen ? null : buildChange(end, close) };
}
