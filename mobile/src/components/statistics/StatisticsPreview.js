import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Card, SectionHeader, Skeleton } from '../ui';
import { MonthChart } from './MonthChart';
import { StatisticsView } from './StatisticsView';

export function StatisticsPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <SectionHeader
        title={t('statistics.title')}
        action={{
          label: t('common.seeAll'),
          'aria-label': t('statistics.seeAll'),
          onPress: () => navigation.navigate('Statistics'),
        }}
      />
      <StatisticsView isCompact skeleton={<Skeleton height={166} />}>
        {({ months }) => (
          <>
            <AppText variant="caption" color="onSurfaceSubtle">
              {t('statistics.months')}
            </AppText>
            <MonthChart months={months} />
          </>
        )}
      </StatisticsView>
    </Card>
  );
}
