import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';

import { useCurrentUser } from '../hooks/useCurrentUser';

const AuthGuardContext = createContext(null);

export function AuthGuardProvider({ children }) {
  const navigation = useNavigation();
  const isSignedIn = useCurrentUser() !== null;
  const pendingActionRef = useRef(null);

  useEffect(() => {
    if (!isSignedIn) return;
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  }, [isSignedIn]);

  const requireAuth = useCallback(
    (action, authRouteName = 'SignIn') => {
      if (isSignedIn) return action?.();
      pendingActionRef.current = action;
      navigation.navigate(authRouteName);
    },
    [isSignedIn, navigation],
  );

  return <AuthGuardContext value={requireAuth}>{children}</AuthGuardContext>;
}

/** Returns `requireAuth(action)`, which runs `action` now or, for a guest, after sign-in. */
export function useAuthGuard() {
  return useContext(AuthGuardContext);
}
