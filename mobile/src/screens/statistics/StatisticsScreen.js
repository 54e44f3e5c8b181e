import { useTranslation } from 'react-i18next';

import { BarChartCard } from './BarChartCard';
import { HourChartCard } from './HourChartCard';
import { GuestState } from '../../components/auth/GuestState';
import { PackTile } from '../../components/catalog/Pack';
import { MonthChart } from '../../components/statistics/MonthChart';
import { StatisticsView } from '../../components/statistics/StatisticsView';
import {
  AppText,
  Card,
  Column,
  Icon,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionHeader,
  Skeleton,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRefresh } from '../../hooks/useRefresh';
import { getFlagEmoji } from '../../i18n/countries';
import { useLocale } from '../../i18n/LocaleProvider';
import { getFullName } from '../../lib/catalog';

function ChartsSkeleton() {
  return (
    <Column>
      <Skeleton height={200} />
      <Skeleton height={150} />
      <Skeleton height={300} />
    </Column>
  );
}

/** @param {{statistics: import('../../api/schema').StatisticsResponse}} props */
function Charts({ statistics }) {
  const { t } = useTranslation();
  const { formatCountry } = useLocale();
  const streakBars = Object.entries({ longestStreak: 'trophy', currentStreak: 'flame' }).map(
    ([key, icon]) => ({
      key,
      name: t(`statistics.${key}`),
      value: statistics[key],
      leading: <Icon name={icon} size={24} color="secondary" />,
    }),
  );
  const variantBars = statistics.topVariants.map(({ variant, checkinCount }) => ({
    key: variant.id,
    name: getFullName(variant),
    value: checkinCount,
    leading: <PackTile variant={variant} height={44} />,
  }));
  const countryBars = statistics.countries.map(({ country, checkinCount }) => ({
    key: country,
    name: formatCountry(country),
    value: checkinCount,
    leading: <AppText variant="subtitle">{getFlagEmoji(country)}</AppText>,
  }));

  return (
    <>
      <Card>
        <SectionHeader title={t('statistics.months')} />
        <MonthChart months={statistics.months} />
      </Card>
      <BarChartCard
        title={t('statistics.streaks')}
        unit={t('statistics.dayUnit')}
        bars={streakBars}
      />
      <BarChartCard
        title={t('statistics.topVariants')}
        unit={t('statistics.checkinUnit')}
        bars={variantBars}
      />
      <HourChartCard hours={statistics.hours} />
      <BarChartCard
        title={t('statistics.countries')}
        unit={t('statistics.checkinUnit')}
        bars={countryBars}
      />
    </>
  );
}

export function StatisticsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const refreshScreen = useRefresh(['Profile']);
  return (
    <Screen>
      <ScreenHeader title={t('statistics.title')} />
      <ScrollContent onRefresh={refreshScreen}>
        {user ? (
          <StatisticsView skeleton={<ChartsSkeleton />}>
            {(statistics) => <Charts statistics={statistics} />}
          </StatisticsView>
        ) : (
          <GuestState
            artwork="gourd"
            title={t('profile.guestTitle')}
            message={t('statistics.emptyMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
