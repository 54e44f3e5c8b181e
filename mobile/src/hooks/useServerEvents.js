import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useIsInForeground, useResumeEffect } from './useForeground';
import { useIsOnline } from './useIsOnline';
import { connectEventSocket } from '../api/eventSocket';
import { useServices } from '../services/ServicesContext';
import { sessionExpired } from '../state/authSlice';
import { handleServerEvent, refetchLiveData } from '../state/eventThunks';

/** Applies the server's events while a user is signed in and the app is online in the foreground. */
export function useServerEvents() {
  const dispatch = useDispatch();
  const { apiUrl, openSocket } = useServices();
  const token = useSelector((state) => state.auth.token);
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isInForeground || !isOnline) return;
    return connectEventSocket({
      openSocket,
      apiUrl,
      token,
      onEvent: (event) => dispatch(handleServerEvent(event)),
      onUnauthorized: () => dispatch(sessionExpired()),
    });
  }, [apiUrl, dispatch, isInForeground, isOnline, openSocket, token]);

  // Does not wait for the socket, which some networks block.
  useResumeEffect(() => dispatch(refetchLiveData()));
}
