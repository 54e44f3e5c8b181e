import { useNavigation } from '@react-navigation/native';
import { addMonths } from 'date-fns/addMonths';
import { isThisYear } from 'date-fns/isThisYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCalendarQuery } from '../../api/checkins';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useLocale } from '../../i18n/LocaleProvider';
import { formatLocalDate } from '../../lib/calendar';
import { capitalizeText } from '../../lib/text';
import { AppText, Card, IconButton, QueryView, Row, Skeleton, Tag } from '../ui';
import { MonthGrid } from './MonthGrid';

export function CheckinCalendar({ userId }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const navigation = useNavigation();
  const [monthOffset, setMonthOffset] = useState(0);
  const today = useCurrentMinute();
  const month = addMonths(startOfMonth(today), monthOffset);
  const calendarQuery = useGetCalendarQuery({ userId, today: formatLocalDate(today) });

  return (
    <QueryView isCompact query={calendarQuery} skeleton={<Skeleton height={300} />}>
      {({ days, currentStreak }) => (
        <Card>
          <Row gap="none">
            <Row wrap flex={1} gap="xs" justify="space-between">
              <AppText role="heading" variant="heading">
                {capitalizeText(formatDate(month, isThisYear(month) ? 'month' : 'monthYear'))}
              </AppText>
              {currentStreak > 0 && (
                <Tag
                  tone="warning"
                  icon="flame"
                  label={t('checkins.streak', { count: currentStreak })}
                />
              )}
            </Row>
            <IconButton
              variant="plain"
              icon="chevron-back"
              label={t('checkins.previousMonth')}
              disabled={!days.some((day) => day.date < formatLocalDate(month))}
              onPress={() => setMonthOffset(monthOffset - 1)}
            />
            <IconButton
              variant="plain"
              icon="chevron-forward"
              label={t('checkins.nextMonth')}
              disabled={monthOffset === 0}
              onPress={() => setMonthOffset(monthOffset + 1)}
            />
          </Row>
          <MonthGrid
            month={month}
            days={days}
            onSelectDate={(date) => navigation.navigate('DayCheckins', { userId, date })}
          />
        </Card>
      )}
    </QueryView>
  );
}
