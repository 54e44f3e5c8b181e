import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { STORE_TYPE_ICONS } from '../../lib/stores';
import { useTheme } from '../../theme';
import { Icon } from '../ui';

const PIN_PATH = 'M20 46L7 32.5A18 18 0 1 1 33 32.5Z';
const PIN_HEIGHT = 44;
export const LARGE_PIN_HEIGHT = 60;

/** The icon shows the store's type. A pending store has a dashed outline. */
export function StorePin({ store: { type, status }, height }) {
  const { colors } = useTheme();
  const isPending = status === 'pending';
  return (
    <View style={[styles.pin, { width: height, height, paddingBottom: height / 6 }]}>
      <Svg width={height} height={height} viewBox="-4 0 48 48" style={StyleSheet.absoluteFill}>
        <Path
          d={PIN_PATH}
          fill={isPending ? colors.secondaryContainer : colors.primary}
          stroke={isPending ? colors.secondary : colors.surface}
          strokeWidth={2.4}
          strokeLinejoin="round"
          strokeDasharray={isPending ? '5 3' : undefined}
        />
      </Svg>
      <Icon
        name={STORE_TYPE_ICONS[type]}
        size={height * 0.38}
        color={isPending ? 'secondary' : 'onPrimary'}
      />
    </View>
  );
}

/** @returns {import('../../services/MapView').MapMarker} */
export function buildStoreMarker(store, { label = store.name, isLarge = false, onPress }) {
  const height = isLarge ? LARGE_PIN_HEIGHT : PIN_HEIGHT;
  return {
    key: [store.id, store.type, store.status, height].join(),
    lat: store.lat,
    lng: store.lng,
    label,
    height,
    anchorY: 1,
    element: <StorePin store={store} height={height} />,
    onPress,
  };
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', justifyContent: 'center' },
});
