import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useBadgeCelebration } from '../components/badges/useBadgeCelebration';
import { usePushNotifications } from '../components/notifications/usePushNotifications';
import { useAccountSync } from '../hooks/useAccountSync';
import { useOfflineData } from '../hooks/useOfflineData';
import { useQueueReplay } from '../hooks/useQueueReplay';
import { useServerEvents } from '../hooks/useServerEvents';
import { selectHasSessionExpired } from '../state/authSlice';

function useExpiredSessionRedirect() {
  const navigation = useNavigation();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  useEffect(() => {
    if (hasSessionExpired) navigation.navigate('SignIn');
  }, [hasSessionExpired, navigation]);
}

/** Background work that continues whichever screen is on top. */
export function useSessionEffects() {
  useExpiredSessionRedirect();
  useAccountSync();
  useBadgeCelebration();
  useOfflineData();
  useQueueReplay();
  useServerEvents();
  usePushNotifications();
}
