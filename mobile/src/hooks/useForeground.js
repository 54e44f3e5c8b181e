import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

/** iOS's "inactive" state, as under a system prompt, counts as the foreground. */
export function useIsInForeground() {
  const [appState, setAppState] = useState(() => AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

/** Calls `onResume` whenever the app returns from the background. */
export function useResumeEffect(onResume) {
  const isInForeground = useIsInForeground();
  const wasInForegroundRef = useRef(isInForeground);
  const handleResume = useEffectEvent(onResume);
  useEffect(() => {
    if (isInForeground && !wasInForegroundRef.current) handleResume();
    wasInForegroundRef.current = isInForeground;
  }, [isInForeground]);
}
