import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getIsAppActive() {
  return !['background', 'inactive'].includes(AppState.currentState);
}

export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, getIsAppActive);
}
