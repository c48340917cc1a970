import { solveGeodesic } from '../geodesy/geodesic';
import { LOST_FIX_AGE_MS } from '../position/fixAge';
import type { TracePoint } from './trace';

const SAMPLE_INTERVAL_MS = 2000;
/** Without a tolerance, delivery jitter would often stretch the interval of a 1 Hz source to 3 s. */
const SAMPLE_TOLERANCE_MS = 200;
const MIN_MOVING_SPEED_KT = 2;
const MIN_ALTITUDE_CHANGE_FT = 20;
/** Replaces the speed test for a source that reports no speed. It exceeds the scatter of a stationary receiver. */
const MIN_DISPLACEMENT_NM = 0.01;

export type TraceSample = Omit<TracePoint, 'isAfterGap'>;

/**
 * Returns a function that is given every fix and returns the point to record, or null.
 * `lastStoredPoint` is the end of a resumed trace; the next point then follows a gap.
 */
export function createTraceSampler(lastStoredPoint: TracePoint | null): (sample: TraceSample) => TracePoint | null {
  let lastPoint = lastStoredPoint;
  let lastFixTimeMs = -Infinity;

  return function samplePoint(sample) {
    if (lastPoint && sample.t <= lastPoint.t) return null;

    const isAfterGap = lastPoint !== null && sample.t - lastFixTimeMs >= LOST_FIX_AGE_MS;
    lastFixTimeMs = sample.t;
    if (lastPoint && !isAfterGap && !(isSampleDue(lastPoint, sample) && hasMoved(lastPoint, sample))) return null;

    lastPoint = { ...sample, isAfterGap };
    return lastPoint;
  };
}

function isSampleDue(lastPoint: TracePoint, sample: TraceSample): boolean {
  return sample.t - lastPoint.t > SAMPLE_INTERVAL_MS - SAMPLE_TOLERANCE_MS;
}

function hasMoved(lastPoint: TracePoint, sample: TraceSample): boolean {
  const hasAltitudes = sample.altFt !== null && lastPoint.altFt !== null;
  if (hasAltitudes && Math.abs(sample.altFt - lastPoint.altFt) >= MIN_ALTITUDE_CHANGE_FT) return true;
  if (sample.gsKt !== null) return sample.gsKt >= MIN_MOVING_SPEED_KT;
  return solveGeodesic(lastPoint, sample).distanceNm >= MIN_DISPLACEMENT_NM;
}
