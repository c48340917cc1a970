import isEqual from 'lodash.isequal';

import type { Aircraft } from '../aircraft/aircraft';
import { type AircraftModel, mergeOperatorData } from '../aircraft/mergeOperatorData';
import { getTypeModel } from '../aircraft/typeModels';
import type { LatLon } from '../geodesy/latLon';
import { DEFAULT_PLANNING_SETTINGS, type Mission } from '../mission/mission';
import type { MissionPlan } from '../plan/missionPlan';
import { MINUTES_PER_HOUR } from '../units/conversionFactors';
import type { FuelEstimate } from './fuelEstimate';
import { getActiveGuidance, type Guidance, INITIAL_GUIDANCE } from './guidance';
import { buildRouteLegs, type RouteLeg } from './guidanceLeg';
import { findTimeConstraint, getPlanPhase, type PlanPhase, type TimeConstraint } from './planPhase';
import type { ActiveGuidance } from './sequencing';
import { sumCarriedLoadKg } from './sumCarriedLoadKg';

const PLANNING_INPUT_KEYS = [
  'id',
  'aircraftId',
  'departureAt',
  'waypoints',
  'loadItems',
  'settings',
  'manualWeather',
  'appliedWeatherSetId',
] as const;

/** Everything that is restored after a restart. It changes on events, not on every fix. */
export interface Flight {
  /** Both are copies, so that an edit or a sync never alters a flight. */
  readonly mission: Mission | null;
  readonly aircraft: Aircraft | null;
  /** Crew and load of a flight that has no mission. */
  readonly payloadKg: number | null;
  readonly guidance: Guidance;
  /** The hovers and landings of the route at which the aircraft has arrived. */
  readonly reachedActionIds: readonly string[];
  readonly fuel: FuelEstimate | null;
  /** The planned fuel after refuelling at the site where the aircraft has landed. It applies on leaving. */
  readonly pendingUplift: (LatLon & { readonly fuelKg: number }) | null;
  /** Where forward flight began; null until then. */
  readonly departedFrom: LatLon | null;
}

export const NO_FLIGHT: Flight = {
  mission: null,
  aircraft: null,
  payloadKg: null,
  guidance: INITIAL_GUIDANCE,
  reachedActionIds: [],
  fuel: null,
  pendingUplift: null,
  departedFrom: null,
};

/** What follows from a `Flight` and its plan, derived once per change so that a fix takes constant time. */
export interface FlightContext {
  readonly flight: Flight;
  readonly plan: MissionPlan | null;
  readonly model: AircraftModel | null;
  readonly routeLegs: readonly RouteLeg[];
  readonly active: ActiveGuidance | null;
  readonly phase: PlanPhase | null;
  readonly timeConstraint: TimeConstraint | null;
  readonly flightBurnKgPerH: number | null;
  readonly zeroFuelWeightKg: number | null;
}

/** A stop that is skipped, or flown out of order, can leave more on board than the plan has on the active leg. */
function computeZeroFuelWeightKg(flight: Flight, phase: PlanPhase | null): number | null {
  const { mission, aircraft, payloadKg, reachedActionIds } = flight;
  if (!aircraft) return null;
  if (!mission || !phase) return payloadKg === null ? null : aircraft.emptyWeightKg + payloadKg;

  const carriedKg = sumCarriedLoadKg(mission, reachedActionIds) + phase.configurationWeightKg;
  return Math.max(phase.zeroFuelWeightKg, aircraft.emptyWeightKg + carriedKg);
}

/** `plan` is the plan of `flight.mission`, or null while it is not available. */
export function createFlightContext(flight: Flight, plan: MissionPlan | null): FlightContext {
  const { mission, aircraft, guidance } = flight;
  const model = aircraft && mergeOperatorData(aircraft, getTypeModel(aircraft.typeModelId));
  const routeLegs = buildRouteLegs(mission?.waypoints ?? []);
  const routeLeg = routeLegs[guidance.legIndex];
  const phase = plan && routeLeg ? getPlanPhase(plan, routeLeg, guidance.hasArrived) : null;
  const isEnRoute = !guidance.diversion && !guidance.hasArrived;
  return {
    flight,
    plan,
    model,
    routeLegs,
    phase,
    active: getActiveGuidance(routeLegs, guidance),
    timeConstraint: plan && isEnRoute ? findTimeConstraint(plan, guidance.legIndex) : null,
    flightBurnKgPerH: phase?.flightBurnKgPerH ?? model?.fuelBurnKgPerH ?? null,
    zeroFuelWeightKg: computeZeroFuelWeightKg(flight, phase),
  };
}

/** True from the first forward flight to the landing that ends the route or the diversion. */
export function isUnderway({ flight, active }: FlightContext): boolean {
  const hasLanded = active?.hasArrived && active.nextLeg === null && active.leg.stopKind === 'landing';
  return flight.departedFrom !== null && !hasLanded;
}

export function computeReserveFuelKg({ flight, model }: FlightContext): number | null {
  const { reserveMin } = flight.mission?.settings ?? DEFAULT_PLANNING_SETTINGS;
  return model && (model.fuelBurnKgPerH * reserveMin) / MINUTES_PER_HOUR;
}

/** True when the flight's copies equal `aircraft` and the planning inputs of `mission`. */
export function isFlyingMission(flight: Flight, mission: Mission, aircraft: Aircraft | null): boolean {
  return (
    isEqual(flight.mission?.aircraftSnapshot, aircraft) &&
    PLANNING_INPUT_KEYS.every((key) => isEqual(flight.mission?.[key], mission[key]))
  );
}
