import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the time in epoch milliseconds, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getEpochMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getEpochMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return nowMs;
}
