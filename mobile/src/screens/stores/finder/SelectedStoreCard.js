import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useGetStoreQuery } from '../../../api/stores';
import { PackTile } from '../../../components/catalog/Pack';
import { DirectionsButton } from '../../../components/stores/DirectionsButton';
import { StoreTags } from '../../../components/stores/StoreTags';
import { useStoreSummary } from '../../../components/stores/useStoreSummary';
import { AppText, Card, Row, TextButton, Touchable } from '../../../components/ui';
import { calculateDistanceKm } from '../../../lib/geo';
import { MIN_TOUCH_SIZE } from '../../../theme';

const NARROW_SCREEN_WIDTH = 380;

/** @param {{store: import('../../../api/schema').StoreMatch, position: object | null}} props */
export function SelectedStoreCard({ store, position }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // `store.distanceKm` is from the center of the search, which can be far from the user.
  const distanceKm = position && calculateDistanceKm(position, store);
  const summary = useStoreSummary(
    { ...store, distanceKm },
    { showsType: true, confirmedAt: store.lastConfirmedAt },
  );
  const stockRows = useGetStoreQuery(store.id).currentData?.brands ?? [];
  const packCount = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 2 : 3;
  const openStore = () => navigation.navigate('StoreDetail', { storeId: store.id });

  return (
    <Card>
      <Touchable onPress={openStore} style={styles.summary}>
        <Row wrap gap="xs">
          <AppText variant="heading" numberOfLines={2} style={styles.name}>
            {store.name}
          </AppText>
          <StoreTags store={store} />
        </Row>
        <AppText variant="caption" color="onSurfaceSubtle">
          {summary}
        </AppText>
      </Touchable>
      <Row wrap justify="space-between">
        {stockRows.length === 0 ? (
          <TextButton label={t('finder.seeDetails')} onPress={openStore} />
        ) : (
          <Touchable aria-label={t('stock.title')} onPress={openStore}>
            <Row gap="xs">
              {stockRows.slice(0, packCount).map(({ variant }) => (
                <PackTile key={variant.id} variant={variant} height={MIN_TOUCH_SIZE} />
              ))}
              {stockRows.length > packCount && (
                <AppText variant="label" color="onSurfaceSubtle">
                  +{stockRows.length - packCount}
                </AppText>
              )}
            </Row>
          </Touchable>
        )}
        <DirectionsButton isCompact store={store} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  name: { flexGrow: 1 },
});
