import { findRescheduledLoadItems } from '../mission/loadSchedule';
import type { LegAction } from '../mission/legAction';
import type { Mission } from '../mission/mission';

/** `name` is that of the waypoint, or of the load item whose boarding or leaving point is removed. */
interface RouteRemoval {
  readonly kind: LegAction['kind'] | 'timeConstraint' | 'loadTransfer';
  readonly name: string;
}

/** Lists what the pilot entered at the waypoints that `edited` no longer has. */
export function listRouteRemovals(original: Mission, edited: Mission): RouteRemoval[] {
  const keptIds = new Set(edited.waypoints.map(({ id }) => id));
  const waypointRemovals = original.waypoints
    .filter(({ id }) => !keptIds.has(id))
    .flatMap(({ name, actions, constraint }): RouteRemoval[] => [
      ...actions.map(({ kind }) => ({ kind, name })),
      ...(constraint.timeAt === null ? [] : [{ kind: 'timeConstraint' as const, name }]),
    ]);
  const loadRemovals = findRescheduledLoadItems(original, edited).map(({ name }): RouteRemoval => ({
    kind: 'loadTransfer',
    name,
  }));
  return [...waypointRemovals, ...loadRemovals];
}
