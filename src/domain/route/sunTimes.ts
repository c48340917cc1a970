import { getTimes } from 'suncalc';

import type { LatLon } from '../geodesy/latLon';

export interface SunTimes {
  /** Both are null during polar day and polar night. */
  readonly sunriseAtMs: number | null;
  readonly sunsetAtMs: number | null;
  readonly isSunUp: boolean;
}

/** Sunrise and sunset at sea level, on the local solar day that contains `timeMs`. */
export function computeSunTimes({ lat, lon }: LatLon, timeMs: number): SunTimes {
  const { sunrise, sunset, alwaysUp } = getTimes(new Date(timeMs), lat, lon);
  if (!sunrise && !sunset) return { sunriseAtMs: null, sunsetAtMs: null, isSunUp: alwaysUp === true };

  const sunriseAtMs = sunrise?.getTime() ?? null;
  const sunsetAtMs = sunset?.getTime() ?? null;
  return {
    sunriseAtMs,
    sunsetAtMs,
    isSunUp: timeMs >= (sunriseAtMs ?? -Infinity) && timeMs < (sunsetAtMs ?? Infinity),
  };
}
