import type { Aircraft } from '../aircraft/aircraft';
import type { AircraftModel } from '../aircraft/mergeOperatorData';
import type { ConfigChangeParams, LegAction, SarPatternAction } from '../mission/legAction';
import type { PathLeg } from '../route/routePath';
import { indexByWaypoint } from './indexByWaypoint';
import type { FlightParameters } from './legFlight';
import type { StepKind } from './planStep';
import { getPatternAltFt, type ResolvedWaypoint } from './routeAltitudes';

/** A step before its time is known. It lasts `fixedDurationMin` plus the time to fly `legs`. */
export interface Activity extends FlightParameters {
  readonly kind: StepKind;
  readonly location: ResolvedWaypoint;
  readonly action: LegAction | null;
  readonly fixedDurationMin: number;
  readonly legs: readonly PathLeg[];
  /** The highest speed that a time constraint may set; null when the speed is fixed. */
  readonly maxAdjustedSpeedKt: number | null;
}

/** The waypoint, and the speed and burn of the configuration in effect. */
interface ActivityContext {
  readonly location: ResolvedWaypoint;
  readonly trueAirspeedKt: number;
  readonly fuelBurnKgPerH: number;
}

const NO_LEGS: readonly PathLeg[] = [];

export function createActivity(kind: StepKind, context: ActivityContext, fields: Partial<Activity>): Activity {
  return {
    kind,
    location: context.location,
    action: fields.action ?? null,
    fixedDurationMin: fields.fixedDurationMin ?? 0,
    legs: fields.legs ?? NO_LEGS,
    altFt: fields.altFt === undefined ? context.location.cruiseAltFt : fields.altFt,
    trueAirspeedKt: fields.trueAirspeedKt ?? context.trueAirspeedKt,
    maxAdjustedSpeedKt: fields.maxAdjustedSpeedKt ?? null,
    fuelBurnKgPerH: fields.fuelBurnKgPerH ?? context.fuelBurnKgPerH,
  };
}

/** True for the steps that precede the arrival at a waypoint. */
export function isInboundKind(kind: StepKind): boolean {
  return kind === 'transit' || kind === 'overheadDescent' || kind === 'holding';
}

function listPatternActivities(
  action: SarPatternAction,
  context: ActivityContext,
  waypointLegs: readonly PathLeg[],
): Activity[] {
  const legs = waypointLegs.filter(({ kind, actionId }) => kind === 'pattern' && actionId === action.id);
  const returnLegs = waypointLegs.filter(({ kind, actionId }) => kind === 'patternReturn' && actionId === action.id);
  const parameters = {
    altFt: getPatternAltFt(context.location, action),
    trueAirspeedKt: action.params.speedKt,
    fuelBurnKgPerH: action.params.fuelBurnKgPerH ?? context.fuelBurnKgPerH,
  };
  const search = createActivity('sarPattern', context, { ...parameters, action, legs });
  if (returnLegs.length === 0) return [search];
  return [search, createActivity('patternReturn', context, { ...parameters, legs: returnLegs })];
}

function listActionActivities(
  action: LegAction,
  context: ActivityContext,
  waypointLegs: readonly PathLeg[],
): Activity[] {
  if (action.kind === 'sarPattern') return listPatternActivities(action, context, waypointLegs);

  const isShutDown = action.kind === 'landing' && !action.params.isRotorsRunning;
  const fuelBurnKgPerH = isShutDown ? 0 : (action.params.fuelBurnKgPerH ?? context.fuelBurnKgPerH);
  return [createActivity(action.kind, context, { action, fixedDurationMin: action.durationMin, fuelBurnKgPerH })];
}

/** Returns everything that the aircraft does after the departure time, in order. */
export function listActivities(
  route: readonly ResolvedWaypoint[],
  path: readonly PathLeg[],
  aircraft: Aircraft,
  model: AircraftModel,
): Activity[] {
  const getWaypointLegs = indexByWaypoint(path);
  const activities: Activity[] = [];
  let configuration: ConfigChangeParams | null = null;

  function createContext(location: ResolvedWaypoint): ActivityContext {
    return {
      location,
      trueAirspeedKt: configuration?.cruiseSpeedKt ?? aircraft.cruiseSpeedKt,
      fuelBurnKgPerH: configuration?.fuelBurnKgPerH ?? model.fuelBurnKgPerH,
    };
  }

  function appendTransit(location: ResolvedWaypoint, legs: readonly PathLeg[]): void {
    const { speedKt } = location.waypoint.constraint;
    // A configuration's cruise speed is a limit, as with a sling load, so a time constraint cannot exceed it.
    const maxAdjustedSpeedKt = configuration?.cruiseSpeedKt ?? aircraft.maxCruiseSpeedKt;
    const fields = speedKt === null ? { legs, maxAdjustedSpeedKt } : { legs, trueAirspeedKt: speedKt };
    activities.push(createActivity('transit', createContext(location), fields));
  }

  function appendOverhead(kind: StepKind, location: ResolvedWaypoint, fixedDurationMin: number): void {
    if (fixedDurationMin > 0) activities.push(createActivity(kind, createContext(location), { fixedDurationMin }));
  }

  for (const location of route) {
    const { seq, actions, overheadDescentMin, overheadClimbMin } = location.waypoint;
    const waypointLegs = getWaypointLegs(seq);
    if (seq > 0) {
      appendTransit(location, waypointLegs.slice(0, 1));
      appendOverhead('overheadDescent', location, overheadDescentMin);
    }
    for (const action of actions) {
      if (action.kind === 'configChange') configuration = action.params;
      activities.push(...listActionActivities(action, createContext(location), waypointLegs));
    }
    if (seq < route.length - 1) appendOverhead('overheadClimb', location, overheadClimbMin);
  }
  return activities;
}
