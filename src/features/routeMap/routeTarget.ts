import type { MapTarget } from '../../components/map';

/** A waypoint's marker, or the leg into that waypoint. `id` is the waypoint's id. */
export interface RouteTarget extends MapTarget {
  readonly kind: 'waypoint' | 'leg';
  /** For a leg, this is also the index at which a new waypoint splits it. */
  readonly waypointIndex: number;
}

export function isRouteTarget(target: MapTarget): target is RouteTarget {
  return target.kind === 'waypoint' || target.kind === 'leg';
}
