import { LAPSE_RATE_C_PER_FT } from '../../src/domain/atmosphere/atmosphere';
import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '../../src/domain/geodesy/angles';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import type { Navdb } from '../../src/domain/navdb/navdb';
import type { Wind } from '../../src/domain/route/windTriangle';
import { MS_PER_HOUR } from '../../src/domain/units/conversionFactors';

const MAX_SITE_DISTANCE_NM = 25;

/** The stand-in takes its stations and ground elevations from the sites of a navdb. */
export interface SimulationContext {
  readonly navdb: Navdb;
  readonly nowMs: number;
}

export interface SimulatedWeather extends Wind {
  readonly tempC: number;
  readonly dewPointC: number;
  readonly qnhHpa: number;
  readonly visKm: number;
  /** Height of a broken layer; null for few clouds. */
  readonly ceilingFt: number | null;
}

export function estimateGroundElevationFt(navdb: Navdb, position: LatLon): number {
  const sites = navdb.findNearestSites(position, { limit: 3, maxDistanceNm: MAX_SITE_DISTANCE_NM });
  return sites.find(({ elevationFt }) => elevationFt !== null)?.elevationFt ?? 0;
}

/** Deterministic and smooth: westerlies that strengthen with height, a daily cycle, and drifting patches of low cloud. */
export function simulateWeather(
  { lat, lon }: LatLon,
  altFt: number,
  groundElevationFt: number,
  timeMs: number,
): SimulatedWeather {
  const hours = timeMs / MS_PER_HOUR;
  const heightFt = Math.max(altFt - groundElevationFt, 0);
  const synopticWave = Math.sin(0.21 * lon + 0.13 * lat - hours / 14);
  const localWave = Math.sin(2.9 * lon - hours / 3) * Math.cos(3.7 * lat + hours / 7);
  const dailyWave = Math.cos(((hours + lon / 15 - 15) / 24) * 2 * Math.PI);
  const moisture = Math.max(0, (localWave - 0.15) / 0.85);
  const tempC =
    34 * Math.cos(lat * RADIANS_PER_DEGREE) -
    5 +
    3 * synopticWave +
    4 * dailyWave * Math.exp(-heightFt / 4000) -
    LAPSE_RATE_C_PER_FT * altFt;
  return {
    windDirDeg: normalizeBearingDeg(270 + 30 * synopticWave + 12 * localWave + Math.min(heightFt / 150, 20)),
    windKt: 9 + 3 * synopticWave + 3 * localWave + Math.min(heightFt / 250, 8) + heightFt / 700,
    tempC,
    dewPointC: tempC - 11 * (1 - moisture),
    qnhHpa: 1015 - 8 * synopticWave,
    visKm: 24 * Math.exp(-3 * moisture),
    ceilingFt: moisture > 0.2 ? 7000 * Math.exp(-2.7 * moisture) : null,
  };
}
