import type { HoverAction, SarPatternAction } from '../mission/legAction';
import type { Waypoint } from '../mission/mission';
import { getAltitudeOffsetFt } from '../mission/waypointEdits';
import { getWaypointRole, type WaypointRole } from '../route/waypointRole';
import type { RouteTerrain } from '../terrain/routeTerrain';

const DEFAULT_CRUISE_HEIGHT_FT = 1500;

/** A waypoint with the altitudes that the pilot left unset filled in. A null altitude is unknown. */
export interface ResolvedWaypoint {
  readonly waypoint: Waypoint;
  readonly role: WaypointRole;
  /** At a take-off or landing, the pilot's entry replaces the published or terrain elevation. */
  readonly groundElevationFt: number | null;
  /** Of the leg into the waypoint. */
  readonly cruiseAltFt: number | null;
}

function addHeight(elevationFt: number | null, heightFt: number): number | null {
  return elevationFt === null ? null : elevationFt + heightFt;
}

/** With terrain data for part of the leg only, `fallbackAltFt` is raised to clear that part. */
function resolveCruiseAltFt(
  waypoint: Waypoint,
  terrain: RouteTerrain | null,
  fallbackAltFt: number | null,
): number | null {
  const clearance = terrain?.legClearanceByWaypointId.get(waypoint.id);
  const altFt = waypoint.cruiseAltFt ?? clearance?.safeAltFt ?? null;
  if (altFt !== null) return altFt;

  const knownSafeAltFt = clearance?.knownSafeAltFt ?? null;
  return knownSafeAltFt === null ? fallbackAltFt : Math.max(knownSafeAltFt, fallbackAltFt ?? knownSafeAltFt);
}

export function resolveWaypoints(waypoints: readonly Waypoint[], terrain: RouteTerrain | null): ResolvedWaypoint[] {
  let cruiseAltFt: number | null = null;
  return waypoints.map((waypoint) => {
    const role = getWaypointRole(waypoint, waypoints.length);
    const enteredElevationFt = role === 'takeOff' || role === 'landing' ? waypoint.altFt : null;
    const groundElevationFt =
      enteredElevationFt ?? waypoint.elevationFt ?? terrain?.groundElevationFtByWaypointId.get(waypoint.id) ?? null;
    cruiseAltFt =
      role === 'takeOff'
        ? addHeight(groundElevationFt, DEFAULT_CRUISE_HEIGHT_FT)
        : resolveCruiseAltFt(waypoint, terrain, cruiseAltFt);
    return { waypoint, role, groundElevationFt, cruiseAltFt };
  });
}

export function getHoverAltFt(
  { waypoint, role, groundElevationFt }: ResolvedWaypoint,
  hover: HoverAction,
): number | null {
  if (role === 'hover' && waypoint.altFt !== null) {
    return waypoint.altFt + (hover.params.heightFt - getAltitudeOffsetFt(waypoint, role));
  }
  return addHeight(groundElevationFt, hover.params.heightFt);
}

/** A height above ground is measured at the pattern's waypoint. */
export function getPatternAltFt({ groundElevationFt }: ResolvedWaypoint, { params }: SarPatternAction): number | null {
  return params.altitudeReference === 'msl' ? params.altitudeFt : addHeight(groundElevationFt, params.altitudeFt);
}

export function getWaypointAltFt(resolved: ResolvedWaypoint): number | null {
  if (resolved.role === 'takeOff' || resolved.role === 'landing') return resolved.groundElevationFt;
  const hover = resolved.waypoint.actions.find((action) => action.kind === 'hover');
  return hover ? getHoverAltFt(resolved, hover) : resolved.cruiseAltFt;
}
