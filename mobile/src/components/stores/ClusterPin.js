import { View } from 'react-native';

import { addOpacity, createThemedStyles, radii } from '../../theme';
import { AppText } from '../ui';

const CLUSTER_SIZE = 52;

function ClusterPin({ storeCount }) {
  const styles = useStyles();
  return (
    <View style={styles.outerCircle}>
      <View style={styles.innerCircle}>
        <AppText variant="label" color="onPrimary" allowFontScaling={false}>
          {storeCount}
        </AppText>
      </View>
    </View>
  );
}

/** @returns {import('../../services/MapView').MapMarker} */
export function buildClusterMarker({ lat, lng, items }, { label, onPress }) {
  return {
    key: `cluster,${items[0].id},${items.length}`,
    lat,
    lng,
    label,
    height: CLUSTER_SIZE,
    anchorY: 0.5,
    element: <ClusterPin storeCount={items.length} />,
    onPress,
  };
}

const useStyles = createThemedStyles((colors) => ({
  outerCircle: {
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    padding: 7,
    borderRadius: radii.full,
    backgroundColor: addOpacity(colors.primary, 0.24),
  },
  innerCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
