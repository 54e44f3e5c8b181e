import { useTranslation } from 'react-i18next';

import { buildClusterMarker } from '../../../components/stores/ClusterPin';
import { StoreChoiceSheet } from '../../../components/stores/StoreChoiceSheet';
import { buildStoreMarker } from '../../../components/stores/StorePin';
import { useSheet } from '../../../components/ui';
import { buildClusters, getClusterRegion, getZoomLevel } from '../../../lib/clustering';

// About 100 m. A map cannot zoom in far enough to separate a narrower cluster.
const MIN_LNG_DELTA = 0.001;

/** Pins and clusters for `stores`. The selected store always has its own pin. */
export function useStoreMarkers({ stores, selectedStore, region, onSelectStore, onShowRegion }) {
  const { t } = useTranslation();
  const { openSheet } = useSheet();

  function buildPin(store) {
    const labels = [store.name, t(`stores.types.${store.type}`)];
    if (store.status === 'pending') labels.push(t('stores.pending'));
    return buildStoreMarker(store, {
      label: labels.join(', '),
      isLarge: store === selectedStore,
      onPress: () => onSelectStore(store.id),
    });
  }

  function buildMarker(cluster) {
    if (cluster.items.length === 1) return buildPin(cluster.items[0]);
    const label = t('stores.storeCount', { count: cluster.items.length });

    function expandCluster() {
      const clusterRegion = getClusterRegion(cluster);
      if (clusterRegion.lngDelta >= MIN_LNG_DELTA) onShowRegion(clusterRegion);
      else
        openSheet(
          <StoreChoiceSheet title={label} stores={cluster.items} onSelect={onSelectStore} />,
        );
    }

    return buildClusterMarker(cluster, { label, onPress: expandCluster });
  }

  const unselectedStores = stores.filter((store) => store !== selectedStore);
  const markers = buildClusters(unselectedStores, getZoomLevel(region)).map(buildMarker);
  return selectedStore ? [...markers, buildPin(selectedStore)] : markers;
}
