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

const PLANNING_INPUT_KEYS = [
  'id',
  'aircraftId',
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

/** `plan` is the plan of `flight.mission`, or null while it is not available. */
export function createFlightContext(flight: Flight, plan: MissionPlan | null): FlightContext {
  const { mission, aircraft, payloadKg, guidance } = flight;
  const model = aircraft && mergeOperatorData(aircraft, getTypeModel(aircraft.typeModelId));
  const routeLegs = buildRouteLegs(mission?.waypoints ?? []);
  const routeLeg = routeLegs[guidance.legIndex];
  const phase = plan && routeLeg ? getPlanPhase(plan, routeLeg, guidance.hasArrived) : null;
  const isEnRoute = !guidance.diversion && !guidance.hasArrived;
  const enteredWeightKg = aircraft && payloadKg !== null ? aircraft.emptyWeightKg + payloadKg : null;
  return {
    flight,
    plan,
    model,
    routeLegs,
    phase,
    active: getActiveGuidance(routeLegs, guidance),
    timeConstraint: plan && isEnRoute ? findTimeConstraint(plan, guidance.legIndex) : null,
    flightBurnKgPerH: phase?.flightBurnKgPerH ?? model?.fuelBurnKgPerH ?? null,
    zeroFuelWeightKg: phase?.zeroFuelWeightKg ?? enteredWeightKg,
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

/** True when the flight's copy has the same planning inputs as `mission`. Status and sync metadata are ignored. */
export function isFlyingMission(flight: Flight, mission: Mission): boolean {
  return PLANNING_INPUT_KEYS.every((key) => isEqual(flight.mission?.[key], mission[key]));
}
