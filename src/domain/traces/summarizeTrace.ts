import { solveGeodesic } from '../geodesy/geodesic';
import type { TracePoint, TraceSummary } from './trace';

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
