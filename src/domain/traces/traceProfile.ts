import { solveGeodesic } from '../geodesy/geodesic';
import type { TracePoint } from './trace';

const TARGET_SAMPLE_COUNT = 400;

export interface TraceProfilePoint extends TracePoint {
  /** From the first point. A gap counts as its straight-line distance, so that later points align with the plan. */
  readonly distanceNm: number;
}

/** Thins the trace for a chart, and keeps the points on both sides of every gap. */
export function buildTraceProfile(points: readonly TracePoint[]): TraceProfilePoint[] {
  const stride = Math.ceil(points.length / TARGET_SAMPLE_COUNT);
  const profile: TraceProfilePoint[] = [];
  let distanceNm = 0;
  points.forEach((point, index) => {
    distanceNm += solveGeodesic(points[index - 1] ?? point, point).distanceNm;
    const isSegmentEnd = points[index + 1]?.isAfterGap ?? true;
    if (index % stride === 0 || point.isAfterGap || isSegmentEnd) profile.push({ ...point, distanceNm });
  });
  return profile;
}
