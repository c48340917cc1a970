import { solveGeodesic } from '../geodesy/geodesic';
import type { TracePoint, TraceSummary } from './trace';

const STATIONARY_RADIUS_NM = 0.05;

/** The distance excludes gaps. */
export function summarizeTrace(points: readonly TracePoint[]): TraceSummary {
  let distanceNm = 0;
  let maxAltFt: number | null = null;
  let previous: TracePoint | null = null;
  for (const point of points) {
    if (previous && !point.isAfterGap) distanceNm += solveGeodesic(previous, point).distanceNm;
    if (point.altFt !== null) maxAltFt = Math.max(maxAltFt ?? -Infinity, point.altFt);
    previous = point;
  }
  return { pointCount: points.length, distanceNm, maxAltFt };
}

/** A stationary aircraft records only its first fix and one after each gap. */
export function hasMovement(points: readonly TracePoint[]): boolean {
  const [firstPoint] = points;
  if (!firstPoint) return false;
  const sampledPointCount = points.filter(({ isAfterGap }) => !isAfterGap).length;
  return (
    sampledPointCount > 1 || points.some((point) => solveGeodesic(firstPoint, point).distanceNm > STATIONARY_RADIUS_NM)
  );
}
