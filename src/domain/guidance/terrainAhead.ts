import type { ElevationReader, ElevationSampler } from '../elevation/elevationReader';
import { interpolateChords, splitIntoChords } from '../geodesy/chords';
import { computeDestination } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import type { Ownship } from '../position/ownship';
import { METRES_PER_FOOT } from '../units/conversionFactors';
import { createGeodesicLeg } from './guidanceLeg';

export const TERRAIN_AHEAD_DISTANCE_NM = 5;
/** 46 m along and across the track, which is half the size of a 3 arc-second cell. */
const SAMPLE_SPACING_NM = 0.025;
const SAMPLE_COUNT = TERRAIN_AHEAD_DISTANCE_NM / SAMPLE_SPACING_NM + 1;
const LATERAL_OFFSETS_NM = [-SAMPLE_SPACING_NM, 0, SAMPLE_SPACING_NM];

export interface TerrainSample {
  readonly distanceNm: number;
  /** The highest known sample across the track; null when none is known. */
  readonly elevationFt: number | null;
}

export interface TerrainAhead {
  readonly groundElevationFt: number | null;
  /** Along the track from the aircraft; empty until a track is known. */
  readonly samples: readonly TerrainSample[];
}

export async function loadTerrainAhead(elevationReader: ElevationReader, ownship: Ownship): Promise<TerrainAhead> {
  const rows = ownship.trackTrueDeg === null ? [] : listSampleRows(ownship, ownship.trackTrueDeg);
  const sampler = await elevationReader.loadSampler([ownship, ...rows.flat()]);
  return {
    groundElevationFt: findHighestElevationFt(sampler, [ownship]),
    samples: rows.map((row, rowIndex) => ({
      distanceNm: rowIndex * SAMPLE_SPACING_NM,
      elevationFt: findHighestElevationFt(sampler, row),
    })),
  };
}

/** Each row holds the positions across the track at one distance. */
function listSampleRows(position: LatLon, trackTrueDeg: number): LatLon[][] {
  const lines = LATERAL_OFFSETS_NM.map((offsetNm) => {
    const start = computeDestination(position, trackTrueDeg + 90, offsetNm);
    return splitIntoChords(
      createGeodesicLeg(start, computeDestination(start, trackTrueDeg, TERRAIN_AHEAD_DISTANCE_NM)),
    );
  });
  return Array.from({ length: SAMPLE_COUNT }, (_, rowIndex) =>
    lines.map((chords) => interpolateChords(chords, rowIndex / (SAMPLE_COUNT - 1))),
  );
}

function findHighestElevationFt(sampler: ElevationSampler, positions: readonly LatLon[]): number | null {
  let highestM = -Infinity;
  for (const position of positions) highestM = Math.max(highestM, sampler.getElevationM(position) ?? -Infinity);
  return highestM === -Infinity ? null : highestM / METRES_PER_FOOT;
}
