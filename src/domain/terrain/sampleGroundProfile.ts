import type { ElevationReader } from '../elevation/elevationReader';
import { interpolateChords, type Chord } from '../geodesy/chords';
import type { LatLon } from '../geodesy/latLon';
import { METRES_PER_FOOT } from '../units/conversionFactors';

/** Returns the middle of each of `sectionCount` equal sections of a leg. */
export function listSectionCenters(chords: readonly Chord[], sectionCount: number): LatLon[] {
  const centers: LatLon[] = [];
  for (let index = 0; index < sectionCount; index++) {
    centers.push(interpolateChords(chords, (index + 0.5) / sectionCount));
  }
  return centers;
}

/** Returns the ground elevation in feet at each position; null where it is unknown. */
export async function sampleGroundProfile(
  reader: ElevationReader,
  positions: readonly LatLon[],
): Promise<(number | null)[]> {
  const sampler = await reader.loadSampler(positions);
  return positions.map((position) => {
    const elevationM = sampler.getElevationM(position);
    return elevationM === null ? null : elevationM / METRES_PER_FOOT;
  });
}
