import { useEffect } from 'react';
import { useStore } from 'zustand';

import { solveGeodesic } from '../../src/domain/geodesy/geodesic';
import { type FlightContext, isUnderway } from '../../src/domain/guidance/flight';
import { MS_PER_SECOND } from '../../src/domain/units/conversionFactors';
import { getFlightContextStore } from '../../src/features/flight';
import { getMissionStore } from '../../src/features/records';
import { useUserScope } from '../../src/hooks/useUserScope';
import type { UserScope } from '../../src/services/UserScope';
import { TRAINING_SITES } from '../trainingArea/trainingPoints';
import { advanceAircraft, convertAircraftToFix, createParkedAircraft, type SimulatedAircraft } from './autopilot';
import { advanceSimulatedClock, simulatedClock, simulatedPositionSources } from './simulatedHardware';
import { simulatorStore } from './simulatorStore';

export const LOW_FLIGHT_OFFSET_FT = 900;
const AT_DEPARTURE_RADIUS_NM = 0.1;
/** From this speed-up a fix covers 2 s instead of 1 s, which is still under the age at which it turns stale. */
const LONG_STEP_SPEED_UP = 10;

/** Before departure the aircraft waits at the mission's first waypoint. With no mission it waits where any mission starts. */
function getStartingAircraft(scope: UserScope, { flight, plan }: FlightContext): SimulatedAircraft {
  const { aircraft } = simulatorStore.getState();
  const departure = flight.departedFrom ? undefined : flight.mission?.waypoints[0];
  if (aircraft && (!departure || solveGeodesic(aircraft, departure).distanceNm < AT_DEPARTURE_RADIUS_NM))
    return aircraft;

  const missions = getMissionStore(scope).listRecords();
  const site = departure ?? missions.flatMap(({ waypoints }) => waypoints)[0] ?? TRAINING_SITES.portAlder;
  return createParkedAircraft(site, site.elevationFt ?? plan?.rows[0]?.altFt ?? 0);
}

function startSimulation(scope: UserScope, speedUp: number): () => void {
  const stepMs = speedUp >= LONG_STEP_SPEED_UP ? 2000 : 1000;
  let steppedAtMs = simulatedClock.getMonotonicMs();

  function simulateStep(): void {
    if (!simulatedPositionSources.tablet.isStarted) return;
    const { source, isFlyingLow } = simulatorStore.getState();
    const context = getFlightContextStore(scope).getState();
    const start = getStartingAircraft(scope, context);
    const aircraft =
      speedUp === 0
        ? start
        : advanceAircraft(start, context, stepMs / MS_PER_SECOND, isFlyingLow ? -LOW_FLIGHT_OFFSET_FT : 0);

    if (isUnderway(context))
      advanceSimulatedClock(Math.max(0, Math.round(steppedAtMs + stepMs - simulatedClock.getMonotonicMs())));
    steppedAtMs = simulatedClock.getMonotonicMs();
    simulatorStore.setState({ aircraft });
    if (source) simulatedPositionSources[source].emitFix(convertAircraftToFix(aircraft));
  }

  const intervalMs = stepMs / Math.max(1, speedUp);
  let tickedAtMs = Date.now();
  const timer = setInterval(() => {
    // A busy browser delays the timer, so a tick runs every step that has become due.
    const dueStepCount = Math.min(Math.round((Date.now() - tickedAtMs) / intervalMs), speedUp);
    tickedAtMs = Date.now();
    for (let stepIndex = 0; stepIndex < Math.max(1, dueStepCount); stepIndex += 1) simulateStep();
  }, intervalMs);
  return () => clearInterval(timer);
}

/** Flies the flight's guidance whenever the app has started the simulated position sources. */
export function FlightSimulator(): null {
  const scope = useUserScope();
  const speedUp = useStore(simulatorStore, (state) => state.speedUp);
  const isLocationDenied = useStore(simulatorStore, (state) => state.isLocationDenied);
  useEffect(() => startSimulation(scope, speedUp), [scope, speedUp]);
  useEffect(
    () => simulatedPositionSources.tablet.setStatus(isLocationDenied ? 'permissionDenied' : 'open'),
    [isLocationDenied],
  );
  return null;
}
