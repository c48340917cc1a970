import { isSamePosition, type LatLon } from '../geodesy/latLon';
import { clampNumber } from '../math/clampNumber';
import { getWaypointRole, type WaypointRole } from '../route/waypointRole';
import { reconcileLoadItems } from './loadSchedule';
import type { Constraint, Mission, RoutePoint, Waypoint } from './mission';
import { MISSION_RANGES } from './missionLimits';

export type WaypointChanges = Partial<
  Omit<Waypoint, keyof LatLon | 'id' | 'missionId' | 'seq' | 'actions' | 'constraint'>
>;

/** Copies only the fields of a route point. An elevation outside the valid range, as files contain, is unknown. */
function copyRoutePoint({ lat, lon, name, kind, navRef, description, elevationFt }: RoutePoint): RoutePoint {
  const { min, max } = MISSION_RANGES.altitudeFt;
  const isElevationValid = elevationFt !== null && elevationFt >= min && elevationFt <= max;
  return { lat, lon, name, kind, navRef, description, elevationFt: isElevationValid ? elevationFt : null };
}

/** `setWaypoints` assigns `seq`. */
export function createWaypoint(id: string, missionId: string, point: RoutePoint): Waypoint {
  return {
    ...copyRoutePoint(point),
    id,
    missionId,
    seq: 0,
    altFt: null,
    cruiseAltFt: null,
    airway: null,
    flightRules: 'vfr',
    tempC: null,
    qnhHpa: null,
    marginBasis: null,
    overheadDescentMin: 0,
    overheadClimbMin: 0,
    actions: [],
    constraint: { waypointId: id, timeAt: null, speedKt: null },
  };
}

/** The height above the site to which `altFt` refers: that of the first hover at a hover waypoint, and otherwise 0. */
export function getAltitudeOffsetFt(waypoint: Waypoint, role: WaypointRole): number {
  const hover = role === 'hover' ? waypoint.actions.find((action) => action.kind === 'hover') : undefined;
  return hover?.params.heightFt ?? 0;
}

/** Keeps the site elevation that an entered altitude implies when the waypoint's role or hover height changes. */
function convertEnteredAltFt(
  edited: Waypoint,
  editedCount: number,
  original: Waypoint,
  originalCount: number,
): number | null {
  if (edited.altFt === null || edited.altFt !== original.altFt) return edited.altFt;

  const offsetChangeFt =
    getAltitudeOffsetFt(edited, getWaypointRole(edited, editedCount)) -
    getAltitudeOffsetFt(original, getWaypointRole(original, originalCount));
  const { min, max } = MISSION_RANGES.altitudeFt;
  return clampNumber(edited.altFt + offsetChangeFt, min, max);
}

/** Replaces the route. It assigns `seq`, makes an airway leg direct when either end moved, and keeps every load. */
export function setWaypoints(mission: Mission, waypoints: readonly Waypoint[]): Mission {
  const originals = new Map(mission.waypoints.map((waypoint) => [waypoint.id, waypoint]));
  const sequenced = waypoints.map((waypoint, seq) => {
    const original = originals.get(waypoint.id);
    const hasLegMoved =
      original !== undefined &&
      !(isSamePosition(original, waypoint) && isSamePosition(mission.waypoints[original.seq - 1], waypoints[seq - 1]));
    const airway = hasLegMoved ? null : waypoint.airway;
    const edited = waypoint.seq === seq && waypoint.airway === airway ? waypoint : { ...waypoint, seq, airway };
    const altFt = original ? convertEnteredAltFt(edited, waypoints.length, original, originals.size) : edited.altFt;
    return altFt === edited.altFt ? edited : { ...edited, altFt };
  });
  return { ...mission, waypoints: sequenced, loadItems: reconcileLoadItems(mission.loadItems, sequenced) };
}

export function mapWaypoint(
  mission: Mission,
  waypointId: string,
  editWaypoint: (waypoint: Waypoint) => Waypoint,
): Mission {
  const waypoints = mission.waypoints.map((waypoint) =>
    waypoint.id === waypointId ? editWaypoint(waypoint) : waypoint,
  );
  return setWaypoints(mission, waypoints);
}

/** A waypoint that splits a leg takes that leg's altitude, speed and flight rules. */
export function insertWaypoint(
  mission: Mission,
  waypointId: string,
  point: RoutePoint,
  index = mission.waypoints.length,
): Mission {
  const waypoint = createWaypoint(waypointId, mission.id, point);
  const splitLegEnd = index > 0 ? mission.waypoints[index] : undefined;
  const waypoints = [...mission.waypoints];
  waypoints.splice(index, 0, copyInboundLeg(waypoint, splitLegEnd));
  return setWaypoints(mission, waypoints);
}

/** Gives `waypoint` the inbound leg settings of `source`, or the defaults when there is no source. */
export function copyInboundLeg(waypoint: Waypoint, source: Waypoint | undefined): Waypoint {
  return {
    ...waypoint,
    cruiseAltFt: source?.cruiseAltFt ?? null,
    flightRules: source?.flightRules ?? 'vfr',
    constraint: { ...waypoint.constraint, speedKt: source?.constraint.speedKt ?? null },
  };
}

/** Changes the order of the route. `relocateWaypoint` changes a position. */
export function moveWaypoint(mission: Mission, fromIndex: number, toIndex: number): Mission {
  const waypoints = [...mission.waypoints];
  const moved = waypoints.splice(fromIndex, 1);
  waypoints.splice(toIndex, 0, ...moved);
  return setWaypoints(mission, waypoints);
}

/** Keeps the actions and constraints. The entered altitude, temperature and QNH described the previous position. */
export function relocateWaypoint(mission: Mission, waypointId: string, point: RoutePoint): Mission {
  return mapWaypoint(mission, waypointId, (waypoint) => ({
    ...waypoint,
    ...copyRoutePoint(point),
    altFt: null,
    tempC: null,
    qnhHpa: null,
  }));
}

export function updateWaypoint(mission: Mission, waypointId: string, changes: WaypointChanges): Mission {
  return mapWaypoint(mission, waypointId, (waypoint) => ({ ...waypoint, ...changes }));
}

export function updateConstraint(
  mission: Mission,
  waypointId: string,
  changes: Partial<Omit<Constraint, 'waypointId'>>,
): Mission {
  return mapWaypoint(mission, waypointId, (waypoint) => ({
    ...waypoint,
    constraint: { ...waypoint.constraint, ...changes },
  }));
}

export function removeWaypoint(mission: Mission, waypointId: string): Mission {
  const waypoints = mission.waypoints.filter(({ id }) => id !== waypointId);
  return setWaypoints(mission, waypoints);
}

/** Each leg keeps its altitude, speed, flight rules and loads, so an item comes on where it went off before. */
export function reverseRoute(mission: Mission): Mission {
  const waypoints = mission.waypoints.map((waypoint) => ({
    ...copyInboundLeg(waypoint, mission.waypoints[waypoint.seq + 1]),
    overheadClimbMin: waypoint.overheadDescentMin,
    overheadDescentMin: waypoint.overheadClimbMin,
  }));
  const loadItems = mission.loadItems.map((item) => ({
    ...item,
    onActionId: item.offActionId,
    offActionId: item.onActionId,
  }));
  return setWaypoints({ ...mission, loadItems }, waypoints.reverse());
}
