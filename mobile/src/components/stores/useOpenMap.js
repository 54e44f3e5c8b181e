import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openMap({store, variantId})`, which starts a new search on the Map tab. */
export function useOpenMap() {
  const navigation = useNavigation();
  return useCallback(
    (params) =>
      navigation.navigate(
        'Home',
        { screen: 'Map', params: { ...params, openedAt: Date.now() } },
        { pop: true },
      ),
    [navigation],
  );
}
