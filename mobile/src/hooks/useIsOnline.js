import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';

export function useIsOnline() {
  const { connection } = useServices();
  return useSyncExternalStore(connection.subscribe, connection.getIsOnline);
}
