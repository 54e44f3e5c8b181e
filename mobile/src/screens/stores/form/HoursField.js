import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HoursSheet } from './HoursSheet';
import { useWeekSchedule } from '../../../components/stores/useWeekSchedule';
import { FieldError, ListGroup, ListRow, useSheet } from '../../../components/ui';
import { hasOpeningHours, WORKDAYS } from '../../../lib/openingHours';

export function HoursField({ control, isRequired = false }) {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const validate = (hours) => !isRequired || hasOpeningHours(hours) || t('hours.required');
  const { field, fieldState } = useController({ control, name: 'hours', rules: { validate } });
  const hours = field.value;
  const schedule = useWeekSchedule(hours);

  function editDays(weekdays) {
    openSheet(
      <HoursSheet
        initialWeekdays={weekdays}
        initialIntervals={hours?.[weekdays[0]] ?? []}
        onSave={(changes) => field.onChange({ ...hours, ...changes })}
      />,
    );
  }

  return (
    <>
      <ListGroup>
        {hasOpeningHours(hours) ? (
          schedule.map(({ weekday, name, intervalTexts }) => (
            <ListRow
              key={weekday}
              hasChevron
              title={name}
              subtitle={intervalTexts.join('\n')}
              onPress={() => editDays([weekday])}
            />
          ))
        ) : (
          <ListRow
            hasChevron
            icon="time-outline"
            title={t('hours.add')}
            onPress={() => editDays(WORKDAYS)}
          />
        )}
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
