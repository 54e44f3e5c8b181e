import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetStatisticsQuery } from '../../api/statistics';
import { formatLocalDate } from '../../lib/calendar';
import { EmptyState, QueryView } from '../ui';

/** Renders the current user's statistics through `children`, once there is a check-in. */
export function StatisticsView({ skeleton, isCompact = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statisticsQuery = useGetStatisticsQuery(formatLocalDate(new Date()));
  return (
    <QueryView query={statisticsQuery} skeleton={skeleton} isCompact={isCompact}>
      {(statistics) =>
        statistics.checkinCount > 0 ? (
          children(statistics)
        ) : (
          <EmptyState
            isCompact={isCompact}
            artwork="gourd"
            title={t('statistics.emptyTitle')}
            message={t('statistics.emptyMessage')}
            actions={[
              {
                label: t('statistics.firstCheckin'),
                onPress: () => navigation.navigate('Checkin'),
              },
            ]}
          />
        )
      }
    </QueryView>
  );
}
