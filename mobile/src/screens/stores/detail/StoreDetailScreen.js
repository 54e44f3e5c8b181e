import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HoursSection } from './HoursSection';
import { StockSection } from './StockSection';
import { StoreActions } from './StoreActions';
import { StoreMenuButton } from './StoreMenuButton';
import { StoreOverview } from './StoreOverview';
import { useGetStoreQuery } from '../../../api/stores';
import { EmptyStateArt } from '../../../components/art/EmptyStateArt';
import { OfflineBanner } from '../../../components/offline/OfflineBanner';
import { useOpenReport } from '../../../components/reports/useOpenReport';
import { buildStoreMarker } from '../../../components/stores/StorePin';
import {
  Column,
  IconButton,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Skeleton,
  TextButton,
} from '../../../components/ui';
import { buildRegion } from '../../../lib/geo';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

const COVER_HEIGHT = 190;
const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;
const STREET_WIDTH_KM = 0.7;
const CITY_WIDTH_KM = 15;

function StoreCover({ store }) {
  const styles = useStyles();
  const { MapView } = useServices();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.cover, { height: top + COVER_HEIGHT, paddingTop: top }]}>
      {store.type === 'online' ? (
        <EmptyStateArt composition="table" width={190} />
      ) : (
        <MapView
          key={`${store.lat},${store.lng}`}
          isInteractive={false}
          initialRegion={buildRegion(store, store.isApproximate ? CITY_WIDTH_KM : STREET_WIDTH_KM)}
          markers={[buildStoreMarker(store, { isLarge: true })]}
          padding={{ top: top + HEADER_HEIGHT, bottom: radii.card }}
        />
      )}
    </View>
  );
}

function StoreSkeleton() {
  return (
    <Column>
      <Skeleton height={110} />
      <Skeleton height={50} />
      <Skeleton height={130} />
      <Skeleton height={200} />
    </Column>
  );
}

export function StoreDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { storeId } = route.params;
  const storeQuery = useGetStoreQuery(storeId);
  const openReport = useOpenReport('store', storeId);
  const store = storeQuery.error?.status === 404 ? undefined : storeQuery.currentData;

  // A merged store answers with the surviving ID, under which mutations update the cache.
  useEffect(() => {
    if (store && store.id !== storeId) navigation.setParams({ storeId: store.id });
  }, [navigation, store, storeId]);

  return (
    <Screen backdrop={store && <StoreCover store={store} />}>
      <Row justify="space-between" style={styles.header}>
        <IconButton
          variant="floating"
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        {store && <StoreMenuButton store={store} />}
      </Row>
      <ScrollContent onRefresh={storeQuery.refetch}>
        <QueryView query={storeQuery} skeleton={<StoreSkeleton />}>
          {() => (
            <Column gap="lg" style={styles.panel}>
              <OfflineBanner />
              <StoreOverview store={store} />
              {store.status !== 'closed' && <StoreActions store={store} />}
              <StockSection store={store} />
              {store.type === 'online' ? (
                <TextButton label={t('stores.reportProblem')} onPress={openReport} />
              ) : (
                <HoursSection store={store} onReport={openReport} />
              )}
            </Column>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    backgroundColor: colors.primaryContainer,
  },
  header: { height: HEADER_HEIGHT, paddingHorizontal: spacing.lg },
  panel: {
    marginTop: COVER_HEIGHT - HEADER_HEIGHT - radii.card,
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
