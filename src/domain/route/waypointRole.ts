import type { HoverAction, LandingAction, LegAction, MarginBasis } from '../mission/legAction';
import type { Waypoint, WaypointKind } from '../mission/mission';

/** The most demanding thing that the aircraft does at a waypoint. */
export type WaypointRole = 'takeOff' | 'landing' | 'hover' | 'search' | 'flyOver';

function hasAction(waypoint: Waypoint, kind: LegAction['kind']): boolean {
  return waypoint.actions.some((action) => action.kind === kind);
}

export function getWaypointRole(waypoint: Waypoint, waypointCount: number): WaypointRole {
  if (waypoint.seq === 0) return 'takeOff';
  if (waypoint.seq === waypointCount - 1 || hasAction(waypoint, 'landing')) return 'landing';
  if (hasAction(waypoint, 'hover')) return 'hover';
  return hasAction(waypoint, 'sarPattern') ? 'search' : 'flyOver';
}

/** True where the altitude follows the ground and not the cruise altitude. */
export function isSiteRole(role: WaypointRole): boolean {
  return role === 'takeOff' || role === 'landing' || role === 'hover';
}

export function getDefaultMarginBasis(kind: WaypointKind): MarginBasis {
  return kind === 'airport' ? 'ige' : 'oge';
}

/** `action` is null for a first take-off or a final landing that has no landing action. */
export function getMarginBasis(waypoint: Waypoint, action: HoverAction | LandingAction | null): MarginBasis {
  return action?.params.basis ?? waypoint.marginBasis ?? getDefaultMarginBasis(waypoint.kind);
}
