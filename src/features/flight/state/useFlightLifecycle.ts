import { useEffect, useState } from 'react';

import { MS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import { useUserScope } from '../../../hooks/useUserScope';
import { usePositionUpdates } from '../position/positionStore';
import { endFlight, recordFlightActivity, restoreFlight } from './flightLifecycle';

/** Returns null until the stored flight has been read, then whether the app should open on the in-flight screen. */
export function useShouldResumeFlight(): boolean | null {
  const scope = useUserScope();
  const [shouldResume, setShouldResume] = useState<boolean | null>(null);
  useEffect(() => void restoreFlight(scope).then(setShouldResume), [scope]);
  return shouldResume;
}

export function useEndFlight(): () => Promise<void> {
  const scope = useUserScope();
  return () => endFlight(scope);
}

/** While `isFocused`: position updates, an awake screen, hidden system bars, and a note to return here after a restart. */
export function useFlightMode(isFocused: boolean): void {
  const scope = useUserScope();
  usePositionUpdates(isFocused);
  useEffect(() => {
    // Not done in the clean-up, which also runs when Android destroys the activity during a flight.
    void recordFlightActivity(scope, isFocused);
    if (!isFocused) return undefined;

    const exitFlightMode = scope.services.cockpit.enterFlightMode();
    const timer = setInterval(() => void recordFlightActivity(scope, true), MS_PER_MINUTE);
    return () => {
      clearInterval(timer);
      exitFlightMode();
    };
  }, [isFocused, scope]);
}
