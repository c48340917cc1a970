import type { LatLon } from '../geodesy/latLon';
import type { ProfilePoint, RouteProfile } from '../terrain/routeProfile';
import { sampleProfile } from '../terrain/sampleProfile';
import { getForecastSampler } from './forecastSampler';
import type { ForecastGrid } from './weatherSet';

const SEARCH_STEP_FT = 500;
const MAX_FREEZING_LEVEL_FT = 30_000;
const PROFILE_INTERVAL_COUNT = 16;

export interface FreezingLevelPoint extends ProfilePoint {
  /** It is freezing at the ground, whose elevation `altFt` then is. */
  readonly isAtSurface: boolean;
}

/** Returns the lowest altitude from `groundElevationFt` up that is at or below 0 °C; null where there is no forecast. */
export function computeFreezingLevelFt(
  grid: ForecastGrid,
  { lat, lon }: LatLon,
  groundElevationFt: number,
  timeMs: number,
): number | null {
  const sampleForecast = getForecastSampler(grid);
  let lowerTempC: number | null = null;
  for (let altFt = groundElevationFt; altFt <= MAX_FREEZING_LEVEL_FT; altFt += SEARCH_STEP_FT) {
    const tempC = sampleForecast(lat, lon, altFt, timeMs)?.tempC;
    if (tempC === undefined) return null;
    if (tempC <= 0) return lowerTempC === null ? altFt : altFt + (SEARCH_STEP_FT * tempC) / (lowerTempC - tempC);
    lowerTempC = tempC;
  }
  return null;
}

/** Evaluates the freezing level at even distances, each at the time that the aircraft passes there. */
export function listFreezingLevelPoints(profile: RouteProfile, grid: ForecastGrid): FreezingLevelPoint[] {
  return Array.from({ length: PROFILE_INTERVAL_COUNT + 1 }).flatMap((_, index) => {
    const sample = sampleProfile(profile, (profile.distanceNm * index) / PROFILE_INTERVAL_COUNT);
    if (!sample || sample.timeMs === null) return [];
    // Over unknown terrain the search starts at sea level.
    const lowestAltFt = sample.groundElevationFt ?? 0;
    const altFt = computeFreezingLevelFt(grid, sample.position, lowestAltFt, sample.timeMs);
    return altFt === null ? [] : [{ distanceNm: sample.distanceNm, altFt, isAtSurface: altFt === lowestAltFt }];
  });
}
