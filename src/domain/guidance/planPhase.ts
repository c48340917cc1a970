import type { MissionPlan } from '../plan/missionPlan';
import type { LegFlight, PlanStep } from '../plan/planStep';
import { MS_PER_MINUTE } from '../units/conversionFactors';
import type { RouteLeg } from './guidanceLeg';

/** The plan's figures for the active leg, or for the hover or landing at its end. */
export interface PlanPhase {
  /** The heaviest of the phase. */
  readonly zeroFuelWeightKg: number;
  /** The part of `zeroFuelWeightKg` that the configuration adds. */
  readonly configurationWeightKg: number;
  readonly hoverPenaltyKg: number;
  readonly flightBurnKgPerH: number;
  /** While stationary at the end of the leg: 0 with rotors stopped and after the final landing. */
  readonly stationaryBurnKgPerH: number;
  /** Minimum fuel for the rest of the mission; null when a later leg cannot be flown. */
  readonly leaveFuelKg: number | null;
  /** Fuel on board after a planned uplift at the end of the leg. */
  readonly fillToFuelKg: number | null;
}

export interface TimeConstraint {
  readonly waypointName: string;
  readonly requiredAtMs: number;
  /** Planned time from the end of the active leg to the arrival at the waypoint. */
  readonly remainingMs: number;
}

/** Returns null from the first leg that cannot be flown. */
export function getPlanPhase(plan: MissionPlan, leg: RouteLeg, hasArrived: boolean): PlanPhase | null {
  const steps = plan.rows[leg.waypointIndex]?.steps ?? [];
  const legStep = steps.find((step) => (leg.actionId ? step.action?.id === leg.actionId : step.kind === 'transit'));
  if (!legStep) return null;

  const stopSteps = steps.filter((step) => leg.stopActions.some(({ id }) => id === step.action?.id));
  const phaseSteps = hasArrived && stopSteps.length > 0 ? stopSteps : [legStep];
  const loads = phaseSteps.flatMap(({ start, loaded, end }) => [start.load, (loaded ?? end).load, end.load]);
  const leaveStep = phaseSteps.findLast(({ timeOnScene }) => timeOnScene !== null) ?? legStep;
  return {
    zeroFuelWeightKg: Math.max(...loads.map(({ zeroFuelLoad }) => zeroFuelLoad.weightKg)),
    configurationWeightKg: Math.max(...loads.map(({ configuration }) => configuration?.weightChange?.weightKg ?? 0)),
    hoverPenaltyKg: Math.max(...loads.map(({ configuration }) => configuration?.hoverWeightPenaltyKg ?? 0)),
    flightBurnKgPerH: legStep.fuelBurnKgPerH,
    stationaryBurnKgPerH: Math.max(0, ...stopSteps.map(getStationaryBurnKgPerH)),
    leaveFuelKg: leaveStep.timeOnScene?.leaveFuelKg ?? leaveStep.minimumFuelKg,
    fillToFuelKg: stopSteps.findLast(({ upliftKg }) => upliftKg > 0)?.end.fuelKg ?? null,
  };
}

/** Returns the first time constraint at or after the end of leg `legIndex`. */
export function findTimeConstraint(plan: MissionPlan, legIndex: number): TimeConstraint | null {
  const activeFlight = plan.legs[legIndex]?.flight;
  if (!activeFlight) return null;

  for (const { kind, waypointIndex, flight } of plan.legs.slice(legIndex)) {
    const waypoint = plan.mission.waypoints[waypointIndex];
    if (kind !== 'transit' || !flight || !waypoint?.constraint.timeAt) continue;
    return {
      waypointName: waypoint.name,
      requiredAtMs: Date.parse(waypoint.constraint.timeAt),
      remainingMs: computeEndTimeMs(flight) - computeEndTimeMs(activeFlight),
    };
  }
  return null;
}

function computeEndTimeMs({ startTimeMs, durationMin }: LegFlight): number {
  return startTimeMs + durationMin * MS_PER_MINUTE;
}

function getStationaryBurnKgPerH({ action, fuelBurnKgPerH }: PlanStep): number {
  return action?.kind === 'landing' && !action.params.isRotorsRunning ? 0 : fuelBurnKgPerH;
}
