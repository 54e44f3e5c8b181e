import { getCountryName } from './countries';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const MAX_RELATIVE_DAYS = 30;
const KM_PER_MILE = 1.609344;

const DATE_STYLES = {
  shortDate: { day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'long', year: 'numeric', hour: 'numeric', minute: '2-digit' },
  month: { month: 'long' },
  monthInitial: { month: 'narrow' },
  monthYear: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
};

export function createFormatters({ language, localeTag, measurementSystem, uses24hourClock, t }) {
  const numberFormat = new Intl.NumberFormat(localeTag);
  const ratingFormat = new Intl.NumberFormat(localeTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const clockOptions =
    typeof uses24hourClock === 'boolean' ? { hourCycle: uses24hourClock ? 'h23' : 'h12' } : {};
  const timeFormat = new Intl.DateTimeFormat(localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    ...clockOptions,
  });
  const dateFormats = {};

  /** @param {keyof DATE_STYLES} style */
  function formatDate(time, style) {
    dateFormats[style] ??= new Intl.DateTimeFormat(localeTag, {
      ...DATE_STYLES[style],
      ...clockOptions,
    });
    return dateFormats[style].format(new Date(time));
  }

  /** @param {'short' | 'long'} style "3 d" or "3 days ago". */
  function formatRelativeTime(time, style = 'short') {
    const minutes = Math.floor((Date.now() - new Date(time)) / MINUTE_MS);
    const days = Math.floor(minutes / MINUTES_PER_DAY);
    if (minutes < 1) return t(`time.${style}.now`);
    if (minutes < 60) return t(`time.${style}.minutes`, { count: minutes });
    if (days < 1) return t(`time.${style}.hours`, { count: Math.floor(minutes / 60) });
    if (days <= MAX_RELATIVE_DAYS) return t(`time.${style}.days`, { count: days });
    return t(`time.${style}.date`, { date: formatDate(time, 'shortDate') });
  }

  function formatDistance(distanceKm) {
    const usesMiles = ['us', 'uk'].includes(measurementSystem);
    const meters = Math.max(50, Math.round(distanceKm * 20) * 50);
    if (!usesMiles && meters < 1000) return `${meters}\u00a0m`;
    const distance = usesMiles ? Math.max(0.1, distanceKm / KM_PER_MILE) : distanceKm;
    const roundedDistance = Number(distance.toFixed(distance < 10 ? 1 : 0));
    return `${numberFormat.format(roundedDistance)}\u00a0${usesMiles ? 'mi' : 'km'}`;
  }

  /** @param {import('../api/client').ApiError} error */
  function formatError(error) {
    return t([`errors.${error.code}`, 'errors.unexpected']);
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatRating: (value) => ratingFormat.format(value),
    formatCountry: (countryCode) => getCountryName(countryCode, language),
    formatTime: (time) => timeFormat.format(time),
    formatDate,
    formatDistance,
    formatRelativeTime,
    formatError,
  };
}
