import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { useListCheckinsInfiniteQuery } from '../../api/checkins';
import { PostList } from '../../components/posts/PostList';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';

export function DayCheckinsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { userId, date } = route.params;
  const checkinsQuery = useListCheckinsInfiniteQuery({ userId, date });
  return (
    <Screen>
      <ScreenHeader title={formatDate(parseISO(date), 'longDate')} />
      <PostList
        query={checkinsQuery}
        emptyState={
          <EmptyState
            artwork="gourd"
            title={t('checkins.noneOnDay')}
            actions={[{ label: t('checkins.backToCalendar'), onPress: navigation.goBack }]}
          />
        }
      />
    </Screen>
  );
}
