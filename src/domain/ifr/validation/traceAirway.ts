import { groupBy } from '../../collections/groupBy';
import { solveGeodesic } from '../../geodesy/geodesic';
import { isSamePosition, type LatLon } from '../../geodesy/latLon';
import type { AirwayFix, AirwaySegment } from '../../navdb/airway';
import { type AirwayLeg, formatFixKey, listAirwayLegs } from '../airwayLeg';

/** Airway names and identifiers repeat worldwide, so the fix nearest to `near` is taken. */
export function findAirwayFix(segments: readonly AirwaySegment[], ident: string, near: LatLon): AirwayFix | null {
  const [nearestFix] = segments
    .flatMap(({ from, to }) => [from, to])
    .filter((fix) => fix.ident === ident)
    .sort((first, second) => solveGeodesic(near, first).distanceNm - solveGeodesic(near, second).distanceNm);
  return nearestFix ?? null;
}

/** Follows the segments of one airway from `entryFix` to `exitIdent`. Returns null when a gap separates them. */
export function traceAirway(
  segments: readonly AirwaySegment[],
  entryFix: AirwayFix,
  exitIdent: string,
): AirwayLeg[] | null {
  const legsByIdent = groupBy(listAirwayLegs(segments), ({ from }) => from.ident);

  // Iterating a Map visits the entries that the loop adds, which makes this a breadth-first traversal.
  const tracesByFixKey = new Map([[formatFixKey(entryFix), { fix: entryFix, legs: [] as AirwayLeg[] }]]);
  for (const { fix, legs } of tracesByFixKey.values()) {
    if (fix.ident === exitIdent) return legs;
    for (const leg of legsByIdent.get(fix.ident) ?? []) {
      const startsAtFix = isSamePosition(leg.from, fix);
      const nextKey = formatFixKey(leg.to);
      if (startsAtFix && !tracesByFixKey.has(nextKey))
        tracesByFixKey.set(nextKey, { fix: leg.to, legs: [...legs, leg] });
    }
  }
  return null;
}
