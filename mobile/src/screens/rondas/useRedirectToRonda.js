import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Replaces the current screen with Ronda Detail once `rondaId` is set. */
export function useRedirectToRonda(rondaId) {
  const navigation = useNavigation();
  useEffect(() => {
    if (rondaId) navigation.replace('RondaDetail', { rondaId });
  }, [navigation, rondaId]);
}
