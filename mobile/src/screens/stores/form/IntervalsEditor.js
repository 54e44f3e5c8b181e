import { useTranslation } from 'react-i18next';

import { AppText, Column, IconButton, Row, TextButton } from '../../../components/ui';
import { endsNextDay } from '../../../lib/openingHours';
import { useServices } from '../../../services/ServicesContext';

const MAX_INTERVAL_COUNT = 4;
const MIDDAY_BREAK = { start: '13:00', end: '16:00' };

/** Splits the last interval at midday if it spans it, and otherwise appends a later one. */
function addInterval(intervals) {
  const last = intervals.at(-1);
  if (last.open < MIDDAY_BREAK.start && last.close > MIDDAY_BREAK.end) {
    return [
      ...intervals.slice(0, -1),
      { ...last, close: MIDDAY_BREAK.start },
      { ...last, open: MIDDAY_BREAK.end },
    ];
  }
  const endsBeforeEvening = last.close <= MIDDAY_BREAK.end;
  return [
    ...intervals,
    endsBeforeEvening ? { open: '17:00', close: '20:00' } : { open: '21:00', close: '00:00' },
  ];
}

export function IntervalsEditor({ intervals, onChange }) {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const updateInterval = (target, changes) =>
    onChange(
      intervals.map((interval) => (interval === target ? { ...interval, ...changes } : interval)),
    );

  return (
    <Column gap="sm">
      {intervals.map((interval, index) => (
        <Column key={index} gap="xs">
          <Row justify="center">
            <TimePicker
              label={t('hours.opens')}
              time={interval.open}
              onChange={(open) => updateInterval(interval, { open })}
            />
            <AppText aria-hidden>–</AppText>
            <TimePicker
              label={t('hours.closes')}
              time={interval.close}
              onChange={(close) => updateInterval(interval, { close })}
            />
            {intervals.length > 1 && (
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={t('hours.removeShift')}
                onPress={() => onChange(intervals.filter((other) => other !== interval))}
              />
            )}
          </Row>
          {endsNextDay(interval) && (
            <AppText variant="caption" color="secondary" align="center">
              {t('hours.endsNextDay')}
            </AppText>
          )}
        </Column>
      ))}
      {intervals.length < MAX_INTERVAL_COUNT && (
        <TextButton label={t('hours.addShift')} onPress={() => onChange(addInterval(intervals))} />
      )}
    </Column>
  );
}
