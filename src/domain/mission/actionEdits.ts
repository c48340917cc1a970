import { upsertById } from '../collections/upsertById';
import { computeSarPatternLengthNm } from '../route/sarPattern';
import { MINUTES_PER_HOUR } from '../units/conversionFactors';
import type {
  ConfigChangeAction,
  HoverAction,
  LandingAction,
  LegAction,
  MarginBasis,
  SarPatternAction,
  SarPatternParams,
} from './legAction';
import type { Mission } from './mission';
import { mapWaypoint, updateWaypoint } from './waypointEdits';

type ActionReference = Pick<LegAction, 'id' | 'waypointId'>;

export function createHoverAction(id: string, waypointId: string): HoverAction {
  return {
    id,
    waypointId,
    kind: 'hover',
    durationMin: 10,
    params: { heightFt: 50, basis: 'oge', fuelBurnKgPerH: null },
  };
}

export function createLandingAction(id: string, waypointId: string): LandingAction {
  const params = { isRotorsRunning: true, fillToFuelKg: null, basis: null, alternate: null, fuelBurnKgPerH: null };
  return { id, waypointId, kind: 'landing', durationMin: 5, params };
}

export function createSarPatternAction(id: string, waypointId: string): SarPatternAction {
  const params: SarPatternParams = {
    pattern: { type: 'expandingSquare', courseTrueDeg: 0, turnDirection: 'right', trackSpacingNm: 0.5, legCount: 10 },
    speedKt: 70,
    altitudeFt: 500,
    altitudeReference: 'agl',
    fuelBurnKgPerH: null,
  };
  return { id, waypointId, kind: 'sarPattern', durationMin: computeStillAirDurationMin(params), params };
}

export function createConfigChangeAction(id: string, waypointId: string, name: string): ConfigChangeAction {
  const params = { name, cruiseSpeedKt: null, hoverWeightPenaltyKg: null, weightChange: null, fuelBurnKgPerH: null };
  return { id, waypointId, kind: 'configChange', durationMin: 0, params };
}

/** JSON cannot store the infinite time at 0 kt. The plan does not read this value and reports that speed as an error. */
function computeStillAirDurationMin({ pattern, speedKt }: SarPatternParams): number {
  return speedKt > 0 ? (computeSarPatternLengthNm(pattern) / speedKt) * MINUTES_PER_HOUR : 0;
}

/** Replaces the action that has the same id, or appends it to its waypoint. */
export function saveAction(mission: Mission, action: LegAction): Mission {
  const saved =
    action.kind === 'sarPattern' ? { ...action, durationMin: computeStillAirDurationMin(action.params) } : action;
  return mapWaypoint(mission, action.waypointId, (waypoint) => ({
    ...waypoint,
    actions: upsertById(waypoint.actions, saved),
  }));
}

export function removeAction(mission: Mission, action: ActionReference): Mission {
  return mapWaypoint(mission, action.waypointId, (waypoint) => ({
    ...waypoint,
    actions: waypoint.actions.filter(({ id }) => id !== action.id),
  }));
}

/** Changes the order in which the actions of one waypoint run. */
export function moveAction(mission: Mission, action: ActionReference, toIndex: number): Mission {
  return mapWaypoint(mission, action.waypointId, (waypoint) => {
    const actions = waypoint.actions.filter(({ id }) => id !== action.id);
    actions.splice(toIndex, 0, ...waypoint.actions.filter(({ id }) => id === action.id));
    return { ...waypoint, actions };
  });
}

/** `action` is null for the first take-off and the final landing. A hover has no Category A basis. */
export function setMarginBasis(
  mission: Mission,
  waypointId: string,
  action: HoverAction | LandingAction | null,
  basis: MarginBasis,
): Mission {
  if (!action) return updateWaypoint(mission, waypointId, { marginBasis: basis });
  if (action.kind === 'landing') return saveAction(mission, { ...action, params: { ...action.params, basis } });
  return basis === 'categoryA' ? mission : saveAction(mission, { ...action, params: { ...action.params, basis } });
}
