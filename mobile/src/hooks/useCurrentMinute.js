import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** The current time, updated at the start of every minute. */
export function useCurrentMinute() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timeoutId = setTimeout(() => setNow(new Date()), MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timeoutId);
  }, [now]);
  return now;
}
