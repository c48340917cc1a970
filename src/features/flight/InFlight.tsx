import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { FlightView } from './FlightView';
import { useFlightActions } from './state/flightActions';
import { useFlightMode } from './state/useFlightLifecycle';

interface InFlightProps {
  /** A mission to load. The caller clears it in `onMissionLoaded`, so that the same one can be requested again. */
  readonly requestedMissionId: string | undefined;
  readonly onMissionLoaded: () => void;
}

/** Renders nothing while another screen is focused, so that fixes do not render hidden instruments. */
export function InFlight({ requestedMissionId, onMissionLoaded }: InFlightProps): ReactElement | null {
  const isFocused = useIsScreenFocused();
  const { loadMission } = useFlightActions();
  const notifyMissionLoaded = useEffectEvent(onMissionLoaded);
  useFlightMode(isFocused);

  useEffect(() => {
    if (requestedMissionId === undefined) return;
    loadMission(requestedMissionId);
    notifyMissionLoaded();
  }, [loadMission, requestedMissionId]);

  return isFocused ? <FlightView /> : null;
}
