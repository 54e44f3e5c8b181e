import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '../../i18n/LocaleProvider';
import { formatLocalDate, listMonthWeeks } from '../../lib/calendar';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';
import { AppText, Column, Row, Touchable } from '../ui';

function Day({ day, checkinCount, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const styles = useStyles();
  const level = Math.min(checkinCount, 2);
  const tile = (
    <View
      style={[
        styles.tile,
        isToday(day) && styles.today,
        [null, styles.single, styles.multiple][level],
      ]}
    >
      <AppText
        variant={level > 0 ? 'label' : 'caption'}
        color={['onSurfaceVariant', 'primary', 'onPrimary'][level]}
        maxFontSizeMultiplier={1.4}
      >
        {day.getDate()}
      </AppText>
    </View>
  );
  if (checkinCount === 0) {
    return (
      <View aria-hidden style={styles.cell}>
        {tile}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${formatDate(day, 'longDate')}, ${t('checkins.count', { count: checkinCount })}`}
      onPress={() => onSelect(formatLocalDate(day))}
      style={styles.cell}
    >
      {tile}
    </Touchable>
  );
}

/** @param {{month: Date, days: import('../../api/schema').CalendarDay[], onSelectDate: Function}} props */
export function MonthGrid({ month, days, onSelectDate }) {
  const { formatDate, weekStartsOn } = useLocale();
  const styles = useStyles();
  const weeks = listMonthWeeks(month, weekStartsOn);
  const countsByDate = new Map(days.map((day) => [day.date, day.checkinCount]));

  return (
    <View>
      <Row aria-hidden gap="none">
        {weeks[0].map((day) => (
          <Column key={day.getDay()} flex={1} align="center">
            <AppText variant="tag" color="onSurfaceSubtle">
              {formatDate(day, 'weekdayInitial')}
            </AppText>
          </Column>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map((day) =>
            isSameMonth(day, month) ? (
              <Day
                key={day.getDay()}
                day={day}
                checkinCount={countsByDate.get(formatLocalDate(day)) ?? 0}
                onSelect={onSelectDate}
              />
            ) : (
              <View key={day.getDay()} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, height: MIN_TOUCH_SIZE, paddingHorizontal: 2, paddingVertical: 4 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  single: { backgroundColor: colors.primaryContainer },
  multiple: { backgroundColor: colors.primary },
}));
