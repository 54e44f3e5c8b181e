import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SchematicStreets } from './SchematicStreets';
import { Tag } from '../../src/components/ui';
import { buildRegion, projectPosition } from '../../src/lib/geo';
import { useTheme } from '../../src/theme';

const MAX_CLICK_DISTANCE = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;
const USER_DOT_COLOR = '#2F7BE0';

/** Wraps a difference of Mercator x coordinates into the range from -0.5 to 0.5. */
function wrapOffset(offset) {
  return offset - Math.round(offset);
}

function translateRegion(region, offsetX, offsetY) {
  const { x, y } = projectPosition(region);
  const lat = (Math.atan(Math.sinh((0.5 - y - offsetY) * 2 * Math.PI)) * 180) / Math.PI;
  return { ...region, lat, lng: wrapOffset(x + offsetX - 0.5) * 360 };
}

/** True positions on schematic streets. Drag to pan; scroll or double-click to zoom. */
export function MapView({
  ref,
  initialRegion,
  markers = [],
  circle,
  userPosition,
  padding: { top = 0, bottom = 0 } = {},
  isInteractive = true,
  onRegionChange,
  onPress,
}) {
  const { colors } = useTheme();
  const [region, setRegion] = useState(initialRegion);
  const [streetAnchor] = useState(initialRegion);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const dragRef = useRef(null);
  const worldSize = (width * 360) / region.lngDelta;

  function showRegion(nextRegion) {
    setRegion(nextRegion);
    onRegionChange?.(nextRegion);
  }
  useImperativeHandle(ref, () => ({ showRegion }));

  function getScreenPoint(position) {
    const center = projectPosition(region);
    const { x, y } = projectPosition(position);
    return {
      left: width / 2 + wrapOffset(x - center.x) * worldSize,
      top: (height + top - bottom) / 2 + (y - center.y) * worldSize,
    };
  }

  function renderCircle(position, attributes) {
    const point = getScreenPoint(position);
    return <circle cx={point.left} cy={point.top} {...attributes} />;
  }

  function renderMarker(marker) {
    const point = getScreenPoint(marker);
    if (point.left < 0 || point.left > width || point.top < 0 || point.top > height) return null;
    return (
      <Pressable
        key={marker.key}
        role={marker.onPress ? 'button' : 'img'}
        aria-label={marker.label}
        onPress={marker.onPress}
        style={[styles.marker, point, { transform: `translate(-50%, ${-100 * marker.anchorY}%)` }]}
      >
        {marker.element}
      </Pressable>
    );
  }

  const scaleRegion = (factor) =>
    showRegion({ ...region, lngDelta: Math.max(0.001, Math.min(180, region.lngDelta * factor)) });

  const gestureHandlers = {
    onPointerDown({ clientX, clientY, currentTarget, pointerId }) {
      currentTarget.setPointerCapture(pointerId);
      dragRef.current = { clientX, clientY, region };
    },
    onPointerMove({ clientX, clientY }) {
      const start = dragRef.current;
      if (!start) return;
      setRegion(
        translateRegion(
          start.region,
          (start.clientX - clientX) / worldSize,
          (start.clientY - clientY) / worldSize,
        ),
      );
    },
    onPointerUp({ clientX, clientY }) {
      const start = dragRef.current;
      if (!start) return;
      dragRef.current = null;
      onRegionChange?.(region);
      if (Math.hypot(start.clientX - clientX, start.clientY - clientY) < MAX_CLICK_DISTANCE)
        onPress?.();
    },
    onWheel: ({ deltaY }) => scaleRegion(2 ** (deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)),
    onDoubleClick: () => scaleRegion(0.5),
  };

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width > 0 && (
        <>
          <svg
            aria-hidden
            width={width}
            height={height}
            style={{ touchAction: 'none' }}
            {...(isInteractive && gestureHandlers)}
          >
            <SchematicStreets anchor={getScreenPoint(streetAnchor)} worldSize={worldSize} />
            {circle &&
              renderCircle(circle, {
                r: (buildRegion(circle, circle.radiusKm).lngDelta / 360) * worldSize,
                fill: 'none',
                stroke: colors.primary,
              })}
            {userPosition &&
              renderCircle(userPosition, { r: 20, fill: USER_DOT_COLOR, opacity: 0.18 })}
            {userPosition &&
              renderCircle(userPosition, {
                r: 8,
                fill: USER_DOT_COLOR,
                stroke: '#FFF',
                strokeWidth: 3,
              })}
          </svg>
          {markers.map(renderMarker)}
        </>
      )}
      <Tag tone="neutral" label="Preview map" style={[styles.label, { bottom: bottom + 6 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  marker: { position: 'absolute' },
  label: { position: 'absolute', left: 16, pointerEvents: 'none' },
});
