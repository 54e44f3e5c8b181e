import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

/** A timer that can pause. Returns its progress as an animated value from 0 to 1. */
export function useStoryTimer({ durationMs, isRunning, onEnd }) {
  const [progress] = useState(() => new Animated.Value(0));
  const elapsedMsRef = useRef(0);
  const reportEnd = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    if (!isRunning) return;
    const startTime = Date.now();
    const remainingMs = Math.max(0, durationMs - elapsedMsRef.current);
    const timeoutId = setTimeout(() => reportEnd(), remainingMs);
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: remainingMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => {
      clearTimeout(timeoutId);
      animation.stop();
      elapsedMsRef.current += Date.now() - startTime;
    };
  }, [durationMs, isRunning, progress]);

  return progress;
}
