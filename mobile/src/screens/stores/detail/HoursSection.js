import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWeekSchedule } from '../../../components/stores/useWeekSchedule';
import {
  AppText,
  Card,
  Column,
  ListGroup,
  ListRow,
  Row,
  SectionHeader,
} from '../../../components/ui';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { readLocalClock } from '../../../lib/openingHours';
import { useAuthGuard } from '../../../navigation/AuthGuard';
import { fontFamilies, spacing } from '../../../theme';

function HoursTable({ store }) {
  const schedule = useWeekSchedule(store.hours);
  const today = readLocalClock(store.timeZone, useCurrentMinute()).weekday;
  return (
    <Card style={styles.table}>
      {schedule.map(({ weekday, name, intervalTexts }) => {
        const color = weekday === today ? 'primary' : 'onSurfaceVariant';
        const style = weekday === today && styles.today;
        return (
          <Row key={weekday} accessible align="flex-start">
            <AppText color={color} style={style}>
              {name}
            </AppText>
            <Row wrap flex={1} gap="none" justify="flex-end" style={styles.intervals}>
              {intervalTexts.map((text, index) => (
                <AppText key={index} color={color} align="right" style={style}>
                  {text}
                </AppText>
              ))}
            </Row>
          </Row>
        );
      })}
    </Card>
  );
}

export function HoursSection({ store, onReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAuth = useAuthGuard();
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('hours.title')}
        action={{ label: t('stores.reportProblem'), onPress: onReport }}
      />
      {store.hours ? (
        <HoursTable store={store} />
      ) : (
        <ListGroup>
          <ListRow
            hasChevron
            icon="time-outline"
            title={t('hours.add')}
            subtitle={t('hours.addHint')}
            onPress={() =>
              requireAuth(() => navigation.navigate('StoreHours', { storeId: store.id }))
            }
          />
        </ListGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  today: { fontFamily: fontFamilies.strong },
  intervals: { columnGap: spacing.md },
});
