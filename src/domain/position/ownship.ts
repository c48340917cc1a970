import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../units/conversionFactors';
import { STALE_FIX_AGE_MS } from './fixAge';
import { MIN_NAVIGATION_SPEED_KT, type PositionFix, type PositionSourceKind } from './positionFix';
import { computeSeaLevelAltitudeFt, type Geoid } from './seaLevelAltitude';

/** Rates over a shorter interval are dominated by delivery jitter. */
const MIN_RATE_INTERVAL_MS = 800;
const VERTICAL_SPEED_TIME_CONSTANT_MS = 5000;

export interface ReceivedFix {
  readonly source: PositionSourceKind;
  readonly fix: PositionFix;
  /** From a clock that never decreases. */
  readonly receivedAtMs: number;
}

interface RateReference extends LatLon {
  readonly altFt: number | null;
  readonly receivedAtMs: number;
}

interface Rates {
  readonly gsKt: number | null;
  readonly trackTrueDeg: number | null;
  readonly verticalSpeedFtPerMin: number | null;
}

/** The aircraft's state. Below 5 kt, `trackTrueDeg` holds its last value. */
export interface Ownship extends LatLon, Rates {
  readonly source: PositionSourceKind;
  readonly receivedAtMs: number;
  /** Above mean sea level; never a pressure altitude. */
  readonly altFt: number | null;
  /** The earlier fix that rates are measured from. */
  readonly rateReference: RateReference;
}

const UNKNOWN_RATES: Rates = { gsKt: null, trackTrueDeg: null, verticalSpeedFtPerMin: null };

/** Speed and track that the source omits are measured between its fixes. */
export function computeOwnship(previous: Ownship | null, received: ReceivedFix, geoid: Geoid | null): Ownship {
  const { source, fix, receivedAtMs } = received;
  const sample = { lat: fix.lat, lon: fix.lon, altFt: computeSeaLevelAltitudeFt(fix, geoid), receivedAtMs };
  const isContinuous = previous?.source === source && receivedAtMs - previous.receivedAtMs < STALE_FIX_AGE_MS;
  const measured = isContinuous ? measureRates(previous, sample) : { ...UNKNOWN_RATES, rateReference: sample };

  const gsKt = fix.gsKt ?? measured.gsKt;
  const isMoving = gsKt !== null && gsKt >= MIN_NAVIGATION_SPEED_KT;
  const currentTrackDeg = isMoving ? (fix.trackTrueDeg ?? measured.trackTrueDeg) : null;
  return {
    ...sample,
    source,
    gsKt,
    trackTrueDeg: currentTrackDeg ?? previous?.trackTrueDeg ?? null,
    verticalSpeedFtPerMin: measured.verticalSpeedFtPerMin,
    rateReference: measured.rateReference,
  };
}

function measureRates(previous: Ownship, sample: RateReference): Rates & Pick<Ownship, 'rateReference'> {
  const reference = previous.rateReference;
  const intervalMs = sample.receivedAtMs - reference.receivedAtMs;
  if (intervalMs < MIN_RATE_INTERVAL_MS) return previous;

  const { distanceNm, finalCourseTrueDeg } = solveGeodesic(reference, sample);
  const climbFt = sample.altFt === null || reference.altFt === null ? null : sample.altFt - reference.altFt;
  return {
    gsKt: (distanceNm / intervalMs) * MS_PER_HOUR,
    trackTrueDeg: finalCourseTrueDeg,
    verticalSpeedFtPerMin: climbFt === null ? null : smoothVerticalSpeed(previous, climbFt, intervalMs),
    rateReference: sample,
  };
}

/** A first-order low-pass filter that starts from level flight. */
function smoothVerticalSpeed(previous: Rates, climbFt: number, intervalMs: number): number {
  const previousFtPerMin = previous.verticalSpeedFtPerMin ?? 0;
  const measuredFtPerMin = (climbFt / intervalMs) * MS_PER_MINUTE;
  const weight = intervalMs / (intervalMs + VERTICAL_SPEED_TIME_CONSTANT_MS);
  return previousFtPerMin + weight * (measuredFtPerMin - previousFtPerMin);
}
