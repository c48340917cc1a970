import { type Flight, type FlightContext, isFlyingMission, isUnderway } from '../../../domain/guidance/flight';
import {
  advanceFlight,
  applyFlightEvent,
  clearMission,
  getRefuelledFuelKg,
  selectMission,
} from '../../../domain/guidance/flightTransitions';
import { createFuelEstimate } from '../../../domain/guidance/fuelEstimate';
import { goDirectToLeg, type Guidance, resumeRoute, startDiversion } from '../../../domain/guidance/guidance';
import type { GuidanceTarget } from '../../../domain/guidance/guidanceLeg';
import type { SarPattern } from '../../../domain/mission/legAction';
import type { Ownship } from '../../../domain/position/ownship';
import { useUserScope } from '../../../hooks/useUserScope';
import { memoizeByScope } from '../../../services/UserScope';
import { getAircraftStore, getMissionStore } from '../../records';
import { getPositionStore, selectCurrentOwnship } from '../position/positionStore';
import { updateFlight } from './flightStore';
import { setFlightMessage } from './messageStore';

interface FlightActions {
  /** Copies the saved mission into the flight. A flight that is underway on the same version continues. */
  loadMission(missionId: string): void;
  clearMission(): void;
  applyOwnship(ownship: Ownship): void;
  activateNextLeg(): void;
  goDirectToLeg(legIndex: number): void;
  goDirectTo(target: GuidanceTarget, pattern?: SarPattern): void;
  resumeRoute(): void;
  correctFuel(fuelKg: number, load: Pick<Flight, 'aircraft' | 'payloadKg'>): void;
}

export const getFlightActions = memoizeByScope((scope): FlightActions => {
  const getOwnship = (): Ownship | null => selectCurrentOwnship(getPositionStore(scope).getState());

  function updateGuidanceFromPosition(computeGuidance: (guidance: Guidance, ownship: Ownship) => Guidance): void {
    const ownship = getOwnship();
    if (ownship)
      updateFlight(scope, ({ flight }) => ({ ...flight, guidance: computeGuidance(flight.guidance, ownship) }));
    else setFlightMessage(scope, { kind: 'needsPosition' });
  }

  /** Tells the pilot when progress along the route has replaced the fuel estimate by a planned uplift. */
  function updateProgress(computeFlight: (context: FlightContext, nowMs: number) => Flight): void {
    updateFlight(scope, (context, nowMs) => {
      const flight = computeFlight(context, nowMs);
      const fuelKg = getRefuelledFuelKg(context, flight.guidance);
      if (fuelKg !== null) setFlightMessage(scope, { kind: 'refuelled', fuelKg });
      return flight;
    });
  }

  return {
    loadMission(missionId) {
      const mission = getMissionStore(scope).getRecord(missionId);
      if (!mission) return;
      const aircraft = mission.aircraftSnapshot ?? getAircraftStore(scope).getRecord(mission.aircraftId);
      updateFlight(scope, (context, nowMs) =>
        isUnderway(context) && isFlyingMission(context.flight, mission)
          ? context.flight
          : selectMission(context, mission, aircraft, nowMs),
      );
    },
    clearMission: () => updateFlight(scope, clearMission),
    applyOwnship: (ownship) => updateProgress((context, nowMs) => advanceFlight(context, ownship, nowMs)),
    activateNextLeg: () => updateProgress((context, nowMs) => applyFlightEvent(context, 'passed', nowMs)),
    goDirectToLeg: (legIndex) =>
      updateGuidanceFromPosition((guidance, ownship) => goDirectToLeg(guidance, legIndex, ownship)),
    goDirectTo: (target, pattern) =>
      updateGuidanceFromPosition((guidance, ownship) => startDiversion(guidance, ownship, target, pattern ?? null)),
    resumeRoute: () =>
      updateFlight(scope, ({ flight, routeLegs }) => ({
        ...flight,
        guidance: resumeRoute(flight.guidance, routeLegs, getOwnship()),
      })),
    correctFuel: (fuelKg, load) =>
      updateFlight(scope, ({ flight }, nowMs) => ({
        ...flight,
        ...load,
        fuel: createFuelEstimate(fuelKg, flight.fuel?.burnKgPerH ?? 0, nowMs),
      })),
  };
});

export function useFlightActions(): FlightActions {
  return getFlightActions(useUserScope());
}
