import { useEffect } from 'react';

import { MS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useUserScope } from '../../../hooks/useUserScope';
import { useSubscription } from '../../account';
import { pruneWeatherSets } from './pruneWeatherSets';
import { runQueuedDownloads } from './weatherDownloads';

const RETRY_INTERVAL_MS = 3 * MS_PER_MINUTE;

/** Runs the queued downloads at launch, when the connection or the app returns, and at an interval. */
export function WeatherQueueRunner(): null {
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const canDownload = useSubscription().isActive && isOnline;

  useEffect(() => {
    // A set that cannot be deleted only takes space, and the next launch tries again.
    pruneWeatherSets(scope).catch(() => undefined);
  }, [scope]);

  useEffect(() => {
    if (!canDownload) return;
    void runQueuedDownloads(scope);
    const timer = setInterval(() => void runQueuedDownloads(scope), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scope, canDownload]);

  useOnForeground(() => {
    if (canDownload) void runQueuedDownloads(scope);
  });
  return null;
}
