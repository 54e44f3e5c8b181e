import { useTranslation } from 'react-i18next';

import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useLocale } from '../../i18n/LocaleProvider';
import { buildWeekDate, getOpenStatus } from '../../lib/openingHours';
import { Tag } from '../ui';

function OpenStatusTag({ store, isCompact }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  const { status, nextChange } = getOpenStatus(store.hours, store.timeZone, useCurrentMinute());
  if (isCompact && status === 'unknown') return null;

  function describeStatus() {
    if (isCompact || status === 'unknown') return t(`hours.status.${status}`);
    if (!nextChange) return t('hours.alwaysOpen');
    const { weekday, time, isWithinDay } = nextChange;
    const timeText = formatTime(buildWeekDate({ time }));
    const weekdayText = formatDate(buildWeekDate({ weekday }), 'shortWeekday');
    return t(`hours.nextChange.${status}`, {
      time: isWithinDay ? timeText : `${weekdayText} ${timeText}`,
    });
  }

  return <Tag tone={status === 'open' ? 'positive' : 'neutral'} label={describeStatus()} />;
}

/** "Pending", and whether the store is open. `isCompact` shows at most one short tag. */
export function StoreTags({ store, isCompact = false }) {
  const { t } = useTranslation();
  const isPending = store.status === 'pending';
  const hasOpenStatus = store.type !== 'online' && store.status !== 'closed';
  return (
    <>
      {isPending && <Tag tone="warning" label={t('stores.pending')} />}
      {hasOpenStatus && !(isCompact && isPending) && (
        <OpenStatusTag store={store} isCompact={isCompact} />
      )}
    </>
  );
}
