import { useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { INITIAL_ZOOM, scaleZoom, translateZoom } from './zoom';
import { useTheme } from '../../theme';

const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const ANIMATION_DURATION_MS = 180;

/** Gestures write to animated values, so that they render no component. */
function createZoomController({ viewport, animationDurationMs, onDismiss }) {
  const values = {
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  };
  let zoom = INITIAL_ZOOM;

  function setZoom(nextZoom) {
    zoom = nextZoom;
    Object.entries(values).forEach(([name, value]) => value.setValue(zoom[name]));
  }

  function animateZoom(nextZoom) {
    zoom = nextZoom;
    const options = { duration: animationDurationMs, useNativeDriver: true };
    Object.entries(values).forEach(([name, value]) =>
      Animated.timing(value, { ...options, toValue: zoom[name] }).start(),
    );
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setZoom(scaleZoom(zoom, scaleChange, { x: focalX, y: focalY }, viewport)),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) =>
      animateZoom(
        zoom.scale > 1 ? INITIAL_ZOOM : scaleZoom(zoom, DOUBLE_TAP_SCALE, { x, y }, viewport),
      ),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('zoom-pan')
    .onChange(({ changeX, changeY }) => {
      if (zoom.scale > 1) setZoom(translateZoom(zoom, { x: changeX, y: changeY }, viewport));
      else setZoom({ ...zoom, y: zoom.y + changeY });
    })
    .onEnd(() => {
      if (zoom.scale > 1) return;
      if (Math.abs(zoom.y) > DISMISS_DISTANCE) onDismiss();
      else animateZoom(INITIAL_ZOOM);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, doubleTap, pan),
    transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }],
  };
}

/** Zooms on a pinch or a double tap. When not zoomed, a vertical swipe calls `onDismiss`. */
export function ZoomableView({ onDismiss, children }) {
  const { isMotionReduced } = useTheme();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const animationDurationMs = isMotionReduced ? 0 : ANIMATION_DURATION_MS;
  const { gesture, transform } = useMemo(
    () => createZoomController({ viewport, animationDurationMs, onDismiss }),
    [viewport, animationDurationMs, onDismiss],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.content, { transform }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});
