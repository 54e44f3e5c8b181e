/** Tests call `setIsOnline` to disconnect and reconnect. */
export function createFakeConnection() {
  let isOnline = true;
  const listeners = new Set();
  return {
    getIsOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
