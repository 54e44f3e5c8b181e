import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Circle, Marker } from 'react-native-maps';

import { useTheme } from '../theme';

const ANIMATION_DURATION_MS = 350;
// A flat region makes the map fit the region's width.
const REGION_ASPECT_RATIO = 0.1;

function convertPosition({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function convertRegion(region) {
  return {
    ...convertPosition(region),
    latitudeDelta: region.lngDelta * REGION_ASPECT_RATIO,
    longitudeDelta: region.lngDelta,
  };
}

/**
 * @typedef {object} MapMarker Also has `lat` and `lng`.
 * @property {string} key Must change with the look of `element`, which the map draws only once.
 * @property {string} label
 * @property {React.ReactElement} element
 * @property {number} height
 * @property {number} anchorY The part of `element` that is on the position, from 0 (top) to 1.
 * @property {() => void} [onPress]
 */

/**
 * Fills its parent. `ref` has `showRegion(region)`.
 *
 * @param {object} props
 * @param {import('../lib/geo').Region} props.initialRegion
 * @param {MapMarker[]} [props.markers] Later ones are drawn on top.
 * @param {{lat: number, lng: number, radiusKm: number}} [props.circle]
 * @param {{top?: number, bottom?: number}} [props.padding] The edges that other views cover.
 */
export function MapView({
  ref,
  initialRegion,
  markers = [],
  circle,
  userPosition,
  padding,
  isInteractive = true,
  onRegionChange,
  onPress,
}) {
  const { colors, scheme, isMotionReduced } = useTheme();
  const mapRef = useRef(null);
  const [nativeInitialRegion] = useState(() => convertRegion(initialRegion));
  const [isReady, setIsReady] = useState(false);
  // Android ignores camera moves before the map is ready.
  const pendingRegionRef = useRef(null);

  const animateToRegion = (region) =>
    mapRef.current.animateToRegion(
      convertRegion(region),
      isMotionReduced ? 0 : ANIMATION_DURATION_MS,
    );

  useImperativeHandle(ref, () => ({
    showRegion(region) {
      if (isReady) animateToRegion(region);
      else pendingRegionRef.current = region;
    },
  }));

  function handleMapReady() {
    setIsReady(true);
    if (pendingRegionRef.current) animateToRegion(pendingRegionRef.current);
    pendingRegionRef.current = null;
  }

  function handleRegionChange({ latitude, longitude, longitudeDelta }) {
    // Android reports a negative width across the antimeridian.
    const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
    onRegionChange?.({ lat: latitude, lng: longitude, lngDelta });
  }

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.();
  }

  return (
    <View
      aria-hidden={!isInteractive}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={nativeInitialRegion}
        mapPadding={isReady ? { top: 0, right: 0, bottom: 0, left: 0, ...padding } : undefined}
        userInterfaceStyle={scheme}
        showsUserLocation={Boolean(userPosition)}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={handleRegionChange}
        onPress={handlePress}
      >
        {circle && (
          <Circle
            center={convertPosition(circle)}
            radius={circle.radiusKm * 1000}
            strokeColor={colors.primary}
            fillColor="transparent"
          />
        )}
        {markers.map((marker, index) => (
          <Marker
            key={`${marker.key},${scheme}`}
            accessibilityLabel={marker.label}
            coordinate={convertPosition(marker)}
            anchor={{ x: 0.5, y: marker.anchorY }}
            centerOffset={{ x: 0, y: marker.height * (0.5 - marker.anchorY) }}
            zIndex={index}
            tracksViewChanges={false}
            stopPropagation
            onPress={marker.onPress}
          >
            {marker.element}
          </Marker>
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
