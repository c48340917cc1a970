import { computeDestination, solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import { LOST_FIX_AGE_MS } from '../position/fixAge';
import { MIN_NAVIGATION_SPEED_KT } from '../position/positionFix';
import { MS_PER_HOUR } from '../units/conversionFactors';
import type { TracePoint } from './trace';

export interface ReplayFrame extends LatLon {
  readonly altFt: number | null;
  readonly gsKt: number | null;
  /** Null below 5 kt and inside a gap. */
  readonly trackTrueDeg: number | null;
  /** Inside a gap the position is the last one recorded. */
  readonly isInGap: boolean;
}

/** Interpolates between the points around `timeMs`, which is clamped to the trace. */
export function computeReplayFrame(points: readonly TracePoint[], timeMs: number): ReplayFrame | null {
  const index = findLastIndexAtOrBefore(points, timeMs);
  const [start, end] = points.slice(index, index + 2);
  if (!start) return null;

  const { lat, lon, altFt, gsKt } = start;
  if (end?.isAfterGap && timeMs > start.t)
    return { lat, lon, altFt: null, gsKt: null, trackTrueDeg: null, isInGap: true };
  if (!end || end.isAfterGap) return { lat, lon, altFt, gsKt, trackTrueDeg: null, isInGap: false };

  const fraction = Math.max(0, timeMs - start.t) / (end.t - start.t);
  const { courseTrueDeg, distanceNm } = solveGeodesic(start, end);
  const meanSpeedKt = (distanceNm / (end.t - start.t)) * MS_PER_HOUR;
  return {
    ...computeDestination(start, courseTrueDeg, distanceNm * fraction),
    altFt: altFt === null || end.altFt === null ? altFt : altFt + (end.altFt - altFt) * fraction,
    // No point is recorded while stationary, so a longer interval that is not a gap was spent at rest.
    gsKt: end.t - start.t >= LOST_FIX_AGE_MS ? meanSpeedKt : (gsKt ?? meanSpeedKt),
    trackTrueDeg: meanSpeedKt >= MIN_NAVIGATION_SPEED_KT ? courseTrueDeg : null,
    isInGap: false,
  };
}

/** Binary search. Returns 0 when `timeMs` precedes every point. */
function findLastIndexAtOrBefore(points: readonly TracePoint[], timeMs: number): number {
  let [lowIndex, highIndex] = [0, points.length - 1];
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((points[middleIndex]?.t ?? Infinity) <= timeMs) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}
