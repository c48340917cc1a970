import type { BoundingBox } from '../geodesy/boundingBox';
import type { LatLon } from '../geodesy/latLon';
import type { GridAxes } from './weatherSet';

export interface TimeRange {
  readonly startMs: number;
  readonly endMs: number;
}

function getAxisEnds<Value>(axis: readonly Value[]): [Value, Value] {
  const [first] = axis;
  const last = axis[axis.length - 1];
  if (first === undefined || last === undefined) throw new RangeError('a grid axis must not be empty');
  return [first, last];
}

export function getGridBounds(axes: Pick<GridAxes, 'lat' | 'lon'>): BoundingBox {
  const [south, north] = getAxisEnds(axes.lat);
  const [west, east] = getAxisEnds(axes.lon);
  return { west, south, east, north };
}

export function getGridPeriod(axes: Pick<GridAxes, 'time'>): TimeRange {
  const [startAt, endAt] = getAxisEnds(axes.time);
  return { startMs: Date.parse(startAt), endMs: Date.parse(endAt) };
}

/** Returns the positions in the grid's index order. */
export function listGridPositions(axes: Pick<GridAxes, 'lat' | 'lon'>): LatLon[] {
  return axes.lat.flatMap((lat) => axes.lon.map((lon) => ({ lat, lon })));
}
