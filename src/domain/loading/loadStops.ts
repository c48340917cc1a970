import { listLoadActions } from '../mission/loadSchedule';
import type { LoadItem, Mission } from '../mission/mission';

/** A point at which load can come on or go off. */
export interface LoadStop {
  readonly kind: 'departure' | 'landing' | 'hover' | 'destination';
  /** Null for the departure and the destination. */
  readonly actionId: string | null;
  /** Null while the route lacks that waypoint. */
  readonly waypointName: string | null;
}

/** The flight between two stops, as indexes into the result of `listLoadStops`. */
export interface StopSpan {
  readonly onIndex: number;
  readonly offIndex: number;
}

export type LoadTiming = Pick<LoadItem, 'onActionId' | 'offActionId'>;

/** Lists the departure, the hovers and landings, and the destination, which includes a final landing action. */
export function listLoadStops({ waypoints }: Pick<Mission, 'waypoints'>): LoadStop[] {
  const destination = waypoints.length > 1 ? waypoints.at(-1) : undefined;
  const actionStops = waypoints.flatMap((waypoint) =>
    listLoadActions([waypoint])
      .filter((action) => action.kind !== 'landing' || action !== destination?.actions.at(-1))
      .map((action): LoadStop => ({
        kind: action.kind === 'hover' ? 'hover' : 'landing',
        actionId: action.id,
        waypointName: waypoint.name,
      })),
  );
  return [
    { kind: 'departure', actionId: null, waypointName: waypoints[0]?.name ?? null },
    ...actionStops,
    { kind: 'destination', actionId: null, waypointName: destination?.name ?? null },
  ];
}

/** An action that is not among `stops` is the final landing. */
export function findStopIndex(stops: readonly LoadStop[], actionId: string): number {
  const index = stops.findIndex((stop) => stop.actionId === actionId);
  return index < 0 ? stops.length - 1 : index;
}

export function getStopSpan(stops: readonly LoadStop[], { onActionId, offActionId }: LoadTiming): StopSpan {
  return {
    onIndex: onActionId === null ? 0 : findStopIndex(stops, onActionId),
    offIndex: offActionId === null ? stops.length - 1 : findStopIndex(stops, offActionId),
  };
}

export function getLoadTiming(stops: readonly LoadStop[], { onIndex, offIndex }: StopSpan): LoadTiming {
  return { onActionId: stops[onIndex]?.actionId ?? null, offActionId: stops[offIndex]?.actionId ?? null };
}

/** Returns the items, other than fuel, that are on board during any part of `span`. */
export function listItemsInSpan(items: readonly LoadItem[], stops: readonly LoadStop[], span: StopSpan): LoadItem[] {
  return items.filter((item) => {
    const { onIndex, offIndex } = getStopSpan(stops, item);
    return item.kind !== 'fuel' && onIndex < span.offIndex && offIndex > span.onIndex;
  });
}

/** Returns the span from the stop at `onIndex` to the next landing. */
export function getSpanToNextLanding(stops: readonly LoadStop[], onIndex: number): StopSpan {
  const offIndex = stops.findIndex((stop, index) => index > onIndex && stop.kind !== 'hover');
  return { onIndex, offIndex: offIndex < 0 ? stops.length - 1 : offIndex };
}

/** Splits the mission at every landing, and at every hover that changes the load. */
export function listCabinSpans(items: readonly LoadItem[], stops: readonly LoadStop[]): StopSpan[] {
  const usedActionIds = new Set(items.flatMap((item) => [item.onActionId, item.offActionId]));
  const indexes = stops.flatMap((stop, index) =>
    stop.kind !== 'hover' || usedActionIds.has(stop.actionId) ? index : [],
  );
  return indexes.slice(1).map((offIndex, spanIndex) => ({ onIndex: indexes[spanIndex] ?? 0, offIndex }));
}
