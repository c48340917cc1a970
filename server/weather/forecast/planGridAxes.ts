import { normalizeSignedAngleDeg } from '../../../src/domain/geodesy/angles';
import { computeLongitudeSpanDeg, type BoundingBox } from '../../../src/domain/geodesy/boundingBox';
import type { TimeRange } from '../../../src/domain/weather/gridExtent';
import type { GridAxes } from '../../../src/domain/weather/weatherSet';

/** Each divides 90 and is exact in binary, so that similar routes ask for identical positions and share cached replies. */
const GRID_STEPS_DEG = [0.125, 0.25, 0.375, 0.5, 0.75, 1, 1.5, 2, 3, 5, 7.5, 15];
/** With 90 positions and 9 levels, the grid then takes about 330 kB. */
const MAX_TIME_COUNT = 20;

function listMultiples(start: number, end: number, step: number): number[] {
  const firstIndex = Math.floor(start / step);
  return Array.from({ length: Math.ceil(end / step) - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

/** Returns the finest grid that covers `area` with at most `maxPositionCount` positions. */
export function planGridAxes(area: BoundingBox, maxPositionCount: number): Pick<GridAxes, 'lat' | 'lon'> {
  for (const stepDeg of GRID_STEPS_DEG) {
    const lat = listMultiples(area.south, area.north, stepDeg);
    const lon = listMultiples(area.west, area.west + computeLongitudeSpanDeg(area), stepDeg);
    if (lat.length * lon.length <= maxPositionCount) return { lat, lon: lon.map(normalizeSignedAngleDeg) };
  }
  throw new RangeError(`area ${JSON.stringify(area)} needs more than ${maxPositionCount} positions`);
}

/** Selects evenly among the ascending `timesMs` that span `period`, always with the first and the last of those. */
export function selectGridTimesMs(timesMs: readonly number[], { startMs, endMs }: TimeRange): number[] {
  const spanningTimesMs = timesMs.filter(
    (_, index) => (timesMs[index + 1] ?? Infinity) > startMs && (timesMs[index - 1] ?? -Infinity) < endMs,
  );
  const lastIndex = spanningTimesMs.length - 1;
  const stride = Math.ceil(lastIndex / (MAX_TIME_COUNT - 1));
  return spanningTimesMs.filter((_, index) => index === lastIndex || index % stride === 0);
}
