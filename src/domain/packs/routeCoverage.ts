import { containsPosition } from '../geodesy/boundingBox';
import { compareBoxAreas, isWorldwideBox } from '../geodesy/boxIntersection';
import { interpolateChords, splitIntoChords } from '../geodesy/chords';
import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import { getPackKey, PACK_KINDS, type PackKind, type RegionPack } from './dataPack';

const SAMPLE_INTERVAL_NM = 10;
const MAX_SAMPLES_PER_LEG = 100;

/** A position of a route at which no regional pack of `kind` is installed. */
export interface CoverageGap {
  readonly position: LatLon;
  readonly kind: PackKind;
}

function sampleLeg(from: LatLon, to: LatLon): LatLon[] {
  const leg = { from, to, ...solveGeodesic(from, to) };
  const chords = splitIntoChords(leg);
  const length = Math.min(MAX_SAMPLES_PER_LEG, Math.ceil(leg.distanceNm / SAMPLE_INTERVAL_NM));
  return Array.from({ length }, (_, index) => interpolateChords(chords, index / length));
}

function coversGap({ region, pack }: RegionPack, { position, kind }: CoverageGap): boolean {
  return pack.kind === kind && containsPosition(region.bounds, position);
}

export function findCoverageGaps(route: readonly LatLon[], installedPacks: readonly RegionPack[]): CoverageGap[] {
  const regionalPacks = installedPacks.filter(({ region }) => !isWorldwideBox(region.bounds));
  return route
    .flatMap((position, index) => {
      const nextPosition = route[index + 1];
      return nextPosition ? sampleLeg(position, nextPosition) : position;
    })
    .flatMap((position) => PACK_KINDS.map((kind) => ({ position, kind })))
    .filter((gap) => !regionalPacks.some((regionPack) => coversGap(regionPack, gap)));
}

/** Returns the packs, not yet installed, of the smallest published region that fills one of `gaps`. */
export function findNeededPacks(
  gaps: readonly CoverageGap[],
  publishedPacks: readonly RegionPack[],
  installedPacks: readonly RegionPack[],
): RegionPack[] {
  const installedKeys = installedPacks.map(({ pack }) => getPackKey(pack));
  const candidates = publishedPacks
    .filter(
      (candidate) =>
        !installedKeys.includes(getPackKey(candidate.pack)) && gaps.some((gap) => coversGap(candidate, gap)),
    )
    .sort((first, second) => compareBoxAreas(first.region.bounds, second.region.bounds));
  return candidates.filter(({ region }) => region.id === candidates[0]?.region.id);
}
