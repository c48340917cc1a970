import { sumWeightKg } from '../loading/stations';
import { listLoadActions } from '../mission/loadSchedule';
import type { Mission } from '../mission/mission';

/** The load on board after the departure's actions and `reachedActionIds`, in whatever order the route was flown. */
export function sumCarriedLoadKg({ waypoints, loadItems }: Mission, reachedActionIds: readonly string[]): number {
  const departureActionIds = listLoadActions(waypoints.slice(0, 1)).map(({ id }) => id);
  const completedIds = new Set<string | null>([...departureActionIds, ...reachedActionIds]);
  return sumWeightKg(
    loadItems.filter(
      ({ kind, onActionId, offActionId }) =>
        kind !== 'fuel' && (onActionId === null || completedIds.has(onActionId)) && !completedIds.has(offActionId),
    ),
  );
}
