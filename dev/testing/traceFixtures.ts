import { computeDestination } from '../../src/domain/geodesy/geodesic';
import type { TracePoint } from '../../src/domain/traces/trace';

export const TRACE_START_MS = Date.parse('2027-01-10T09:00:00Z');

/** Northbound at 180 kt: each point is 2 s, 0.1 NM and 10 ft of climb after the previous one. */
export function createTracePointsFixture(pointCount: number, gapIndex: number | null = null): TracePoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    ...computeDestination({ lat: 44.2, lon: -35.3 }, 0, index * 0.1),
    t: TRACE_START_MS + index * 2000,
    altFt: 1000 + index * 10,
    gsKt: 180,
    isAfterGap: index === gapIndex,
  }));
}
