import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SelectedStoreCard } from './SelectedStoreCard';
import { useMapRegion } from './useMapRegion';
import { useStoreMarkers } from './useStoreMarkers';
import {
  Card,
  Chip,
  Column,
  IconButton,
  QueryView,
  Row,
  Skeleton,
  useBottomInset,
} from '../../../components/ui';
import { calculateDistanceKm } from '../../../lib/geo';
import { SEARCH_RADIUS_KM } from '../../../lib/stores';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme';

const MIN_NEW_AREA_DISTANCE_KM = 1;

export function StoreMap({
  location,
  query,
  stores,
  initialStoreId,
  toolbar,
  notice,
  emptyState,
  onAddStore,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { origin } = location;
  // `data` keeps the previous results while loading, so the map zooms only once.
  const { mapRef, region, setRegion, showRegion } = useMapRegion(location, query.data?.items);
  const [selectedId, setSelectedId] = useState(initialStoreId);
  const selectedStore = stores.find(({ id }) => id === selectedId);
  const markers = useStoreMarkers({
    stores,
    selectedStore,
    region,
    onSelectStore: setSelectedId,
    onShowRegion: showRegion,
  });
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <MapView
        ref={mapRef}
        initialRegion={region}
        markers={markers}
        circle={{ lat: origin.lat, lng: origin.lng, radiusKm: SEARCH_RADIUS_KM }}
        userPosition={location.position}
        padding={{ top: headerHeight, bottom: footerHeight }}
        onRegionChange={setRegion}
        onPress={() => setSelectedId(null)}
      />
      <View
        style={[styles.overlay, { paddingTop: insets.top }]}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        {toolbar}
      </View>
      <Column flex={1} align="center" style={[styles.overlay, styles.uncoveredArea]}>
        {calculateDistanceKm(origin, region) > MIN_NEW_AREA_DISTANCE_KM && (
          <Chip
            isSelected
            role="button"
            icon="refresh"
            label={t('finder.searchArea')}
            onPress={() => location.selectArea(region)}
          />
        )}
      </Column>
      <Column
        gap="sm"
        style={[styles.overlay, styles.footer, { paddingBottom: bottomInset }]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <Row justify="space-between" style={styles.overlay}>
          <Chip role="button" icon="add" label={t('stores.add')} onPress={onAddStore} />
          <IconButton
            variant="floating"
            icon="locate"
            label={t('location.useMine')}
            disabled={location.status === 'locating'}
            onPress={location.selectPosition}
          />
        </Row>
        {/* With large text, the cards are taller than a small screen. */}
        <ScrollView
          bounces={false}
          style={styles.cardViewport}
          contentContainerStyle={styles.cards}
        >
          {selectedStore ? (
            <SelectedStoreCard store={selectedStore} position={location.position} />
          ) : (
            notice
          )}
          {query.currentData ? (
            stores.length === 0 && emptyState
          ) : (
            <Card>
              <QueryView isCompact query={query} skeleton={<Skeleton height={20} />} />
            </Card>
          )}
        </ScrollView>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceVariant },
  overlay: { pointerEvents: 'box-none' },
  uncoveredArea: { minHeight: MIN_TOUCH_SIZE },
  footer: { flexShrink: 1, paddingHorizontal: spacing.lg },
  cardViewport: { flexGrow: 0, marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
