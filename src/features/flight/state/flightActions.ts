import { type Flight, isFlyingMission, isUnderway } from '../../../domain/guidance/flight';
import {
  advanceFlight,
  applyFlightEvent,
  clearMission,
  correctFuel,
  selectMission,
} from '../../../domain/guidance/flightTransitions';
import { goDirectToLeg, type Guidance, resumeRoute, startDiversion } from '../../../domain/guidance/guidance';
import type { GuidanceTarget } from '../../../domain/guidance/guidanceLeg';
import type { SarPattern } from '../../../domain/mission/legAction';
import type { Ownship } from '../../../domain/position/ownship';
import { useUserScope } from '../../../hooks/useUserScope';
import { memoizeByScope } from '../../../services/UserScope';
import { getAircraftStore, getMissionStore } from '../../records';
import { getPositionStore, selectCurrentOwnship } from '../position/positionStore';
import { restartRecording } from '../recording/recordingActions';
import { getFlightStore, updateFlight } from './flightStore';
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

  /** A trace belongs to one mission, so a running one is saved when the mission that it has followed is replaced. */
  function splitTraceBefore(nextMissionId: string | null): void {
    const { mission, departedFrom } = getFlightStore(scope).getState().value;
    if (mission && departedFrom && mission.id !== nextMissionId) void restartRecording(scope);
  }

  return {
    loadMission(missionId) {
      const mission = getMissionStore(scope).getRecord(missionId);
      if (!mission) return;
      const aircraft = mission.aircraftSnapshot ?? getAircraftStore(scope).getRecord(mission.aircraftId);
      splitTraceBefore(missionId);
      updateFlight(scope, (context, nowMs) =>
        isUnderway(context) && isFlyingMission(context.flight, mission, aircraft)
          ? context.flight
          : selectMission(context, mission, aircraft, nowMs),
      );
    },
    clearMission() {
      splitTraceBefore(null);
      updateFlight(scope, clearMission);
    },
    applyOwnship(ownship) {
      const { pendingUplift } = getFlightStore(scope).getState().value;
      updateFlight(scope, (context, nowMs) => advanceFlight(context, ownship, nowMs));
      const isUpliftApplied = pendingUplift && !getFlightStore(scope).getState().value.pendingUplift;
      if (isUpliftApplied) setFlightMessage(scope, { kind: 'refuelled', fuelKg: pendingUplift.fuelKg });
    },
    activateNextLeg: () => updateFlight(scope, (context) => applyFlightEvent(context, 'passed')),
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
      updateFlight(scope, ({ flight }, nowMs) => correctFuel({ ...flight, ...load }, fuelKg, nowMs)),
  };
});

export function useFlightActions(): FlightActions {
  return getFlightActions(useUserScope());
}
