import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` instead of going back, unless `onPress` is null. */
export function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onPress) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
