import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IntervalsEditor } from './IntervalsEditor';
import { useWeekSchedule } from '../../../components/stores/useWeekSchedule';
import {
  AppText,
  Button,
  Chip,
  Column,
  Row,
  SegmentedControl,
  Sheet,
  useSheet,
} from '../../../components/ui';
import { ALL_DAY_INTERVAL, isAllDay, WORKDAYS } from '../../../lib/openingHours';

const DEFAULT_INTERVAL = { open: '09:00', close: '20:00' };
const WEEKEND_DAYS = ['sat', 'sun'];

/** Edits one day's hours and copies them to every selected weekday. */
export function HoursSheet({ initialWeekdays, initialIntervals, onSave }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const days = useWeekSchedule(null);
  const [weekdays, setWeekdays] = useState(initialWeekdays);
  const [mode, setMode] = useState(initialIntervals.some(isAllDay) ? 'allDay' : 'open');
  const [intervals, setIntervals] = useState(
    mode === 'open' && initialIntervals.length > 0 ? initialIntervals : [DEFAULT_INTERVAL],
  );

  function toggleWeekday(weekday) {
    setWeekdays(
      weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday],
    );
  }

  function saveHours() {
    const sortedIntervals = [...intervals].sort((first, second) =>
      first.open.localeCompare(second.open),
    );
    const dayHours = { open: sortedIntervals, allDay: [ALL_DAY_INTERVAL], closed: [] }[mode];
    closeSheet();
    onSave(Object.fromEntries(weekdays.map((weekday) => [weekday, dayHours])));
  }

  const findDay = (weekday) => days.find((day) => day.weekday === weekday);
  const renderDayChip = ({ weekday, name, shortName }) => (
    <Chip
      key={weekday}
      role="checkbox"
      aria-label={name}
      label={shortName}
      isSelected={weekdays.includes(weekday)}
      onPress={() => toggleWeekday(weekday)}
    />
  );
  const modeOptions = [
    { value: 'open', label: t('hours.status.open') },
    { value: 'allDay', label: t('hours.allDay') },
    { value: 'closed', label: t('hours.status.closed') },
  ];
  return (
    <Sheet title={t('hours.title')}>
      <SegmentedControl
        label={t('hours.title')}
        options={modeOptions}
        value={mode}
        onChange={setMode}
      />
      {mode === 'open' && <IntervalsEditor intervals={intervals} onChange={setIntervals} />}
      <Column gap="xs">
        <AppText variant="label" color="onSurfaceVariant">
          {t('hours.applyTo')}
        </AppText>
        <Row wrap gap="xs">
          {WORKDAYS.map(findDay).map(renderDayChip)}
        </Row>
        <Row wrap gap="xs">
          {WEEKEND_DAYS.map(findDay).map(renderDayChip)}
        </Row>
      </Column>
      <Button label={t('common.done')} disabled={weekdays.length === 0} onPress={saveHours} />
    </Sheet>
  );
}
