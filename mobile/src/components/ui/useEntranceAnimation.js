import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useTheme } from '../../theme';

/** Returns a style that fades a view in on mount, while it slides from `offsetY` to its position. */
export function useEntranceAnimation(offsetY, durationMs = 240) {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    if (isMotionReduced) return;
    const easing = Easing.out(Easing.cubic);
    Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing,
      useNativeDriver: true,
    }).start();
  }, [durationMs, isMotionReduced, progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
  return { opacity: progress, transform: [{ translateY }] };
}
