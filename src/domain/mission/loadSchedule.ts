import type { LegAction } from './legAction';
import type { LoadItem, Mission, Waypoint } from './mission';

/** Returns the hovers and landings, at which loads come on and go off, in the order flown. */
export function listLoadActions(waypoints: readonly Waypoint[]): LegAction[] {
  return waypoints.flatMap(({ actions }) => actions.filter(({ kind }) => kind === 'hover' || kind === 'landing'));
}

/**
 * Keeps every item on the aircraft after a route edit. An item whose on or off action no longer exists is carried from
 * the departure or to the end, and one whose two actions changed order is carried between them in the new order.
 */
export function reconcileLoadItems(loadItems: readonly LoadItem[], waypoints: readonly Waypoint[]): LoadItem[] {
  const actionIds: (string | null)[] = listLoadActions(waypoints).map(({ id }) => id);

  return loadItems.map((item) => {
    if (item.onActionId === null && item.offActionId === null) return item;

    const onIndex = actionIds.indexOf(item.onActionId);
    const offIndex = actionIds.indexOf(item.offActionId);
    if (offIndex >= 0 && offIndex < onIndex) {
      return { ...item, onActionId: item.offActionId, offActionId: item.onActionId };
    }
    return { ...item, onActionId: actionIds[onIndex] ?? null, offActionId: actionIds[offIndex] ?? null };
  });
}

/** False for an item that goes off at a landing at the departure, or comes on at the final landing. */
function isItemFlown({ onActionId, offActionId }: LoadItem, { waypoints }: Mission): boolean {
  const firstAction = listLoadActions(waypoints.slice(0, 1))[0];
  const lastAction = listLoadActions(waypoints.slice(-1)).at(-1);
  const isOffBeforeTakeOff = firstAction?.kind === 'landing' && firstAction.id === offActionId;
  const isOnAfterLanding = lastAction?.kind === 'landing' && lastAction.id === onActionId;
  return !isOffBeforeTakeOff && !isOnAfterLanding;
}

/** Returns the items whose on or off action differs from `original`, or that are no longer flown, to tell the pilot. */
export function findRescheduledLoadItems(original: Mission, edited: Mission): LoadItem[] {
  const originalItems = new Map(original.loadItems.map((item) => [item.id, item]));
  return edited.loadItems.filter((item) => {
    const originalItem = originalItems.get(item.id);
    if (!originalItem) return false;
    if (originalItem.onActionId !== item.onActionId || originalItem.offActionId !== item.offActionId) return true;
    return isItemFlown(originalItem, original) && !isItemFlown(item, edited);
  });
}
