import NetInfo from '@react-native-community/netinfo';

/** Tracks whether the API is reachable. It counts as reachable until a check fails. */
export function createConnection(apiUrl) {
  // The defaults would ask a third party, and say nothing about this server.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  let isOnline = true;
  const listeners = new Set();
  NetInfo.addEventListener(({ isInternetReachable }) => {
    // isInternetReachable is null while a check is in progress.
    if (isInternetReachable === null || isInternetReachable === isOnline) return;
    isOnline = isInternetReachable;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    getIsOnline: () => isOnline,
    /** Calls `listener(isOnline)` on each change. Returns a function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
