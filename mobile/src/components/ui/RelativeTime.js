import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useLocale } from '../../i18n/LocaleProvider';

/** The age of `time`, such as "12 min", as a child of `AppText`. Renders again every minute. */
export function RelativeTime({ time }) {
  const { formatRelativeTime } = useLocale();
  useCurrentMinute();
  return formatRelativeTime(time);
}
