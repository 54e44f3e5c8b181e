import { useNavigation } from '@react-navigation/native';

import { useAuthGuard } from '../../navigation/AuthGuard';

/** Returns a function that opens the report form, after sign-in for a guest. */
export function useOpenReport(targetType, targetId) {
  const navigation = useNavigation();
  const requireAuth = useAuthGuard();
  return () => requireAuth(() => navigation.navigate('Report', { targetType, targetId }));
}
