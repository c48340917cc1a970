import FlatQueue from 'flatqueue';

import { solveGeodesic } from '../../src/domain/geodesy/geodesic';
import { formatFixKey, listAirwayLegs } from '../../src/domain/ifr/airwayLeg';
import { computeMagneticCourseDeg } from '../../src/domain/ifr/cruisingLevels';
import type { IfrRouteQuery } from '../../src/domain/ifr/ifrRoute';
import type { PathSearch } from '../../src/domain/ifr/router/pathSearch';
import type { AirwaySegment } from '../../src/domain/navdb/airway';

const EASTBOUND_LEVELS_FT = [1000, 3000, 5000, 7000, 9000, 11_000, 13_000, 15_000, 17_000];
const WESTBOUND_LEVELS_FT = [2000, 4000, 6000, 8000, 10_000, 12_000, 14_000, 16_000];

interface Link {
  readonly toKey: string;
  readonly distanceNm: number;
  readonly isRnav: boolean;
  readonly levelsFt: readonly number[];
}

type DirectLegs = Pick<PathSearch, 'entryDistancesNm' | 'exitDistancesNm' | 'maxDistanceNm'>;

/** The reference for the router's shortest length. It takes the router's direct legs and nothing of its graph or search. */
export function createPlainDijkstra(
  segments: readonly AirwaySegment[],
  timeMs: number,
): (query: IfrRouteQuery, directLegs: DirectLegs) => number | null {
  const linksByKey = new Map<string, Link[]>();
  for (const { from, to, isRnav, meaFt, maxAltFt } of listAirwayLegs(segments)) {
    const directionLevelsFt =
      computeMagneticCourseDeg(from, to, timeMs) < 180 ? EASTBOUND_LEVELS_FT : WESTBOUND_LEVELS_FT;
    const levelsFt = directionLevelsFt.filter(
      (levelFt) => levelFt >= (meaFt ?? Infinity) && levelFt <= (maxAltFt ?? Infinity),
    );
    const link = { toKey: formatFixKey(to), distanceNm: solveGeodesic(from, to).distanceNm, isRnav, levelsFt };
    linksByKey.set(formatFixKey(from), [...(linksByKey.get(formatFixKey(from)) ?? []), link]);
  }

  return ({ ceilingFt, hasGnss }, { entryDistancesNm, exitDistancesNm, maxDistanceNm }) => {
    const exitLegsNm = new Map([...exitDistancesNm].map(([{ fix }, legNm]) => [formatFixKey(fix), legNm]));
    const settledKeys = new Set<string>();
    let shortestNm = Infinity;
    const queue = new FlatQueue<[key: string, distanceNm: number]>();
    for (const [{ fix }, distanceNm] of entryDistancesNm) queue.push([formatFixKey(fix), distanceNm], distanceNm);

    for (let entry = queue.pop(); entry && entry[1] < shortestNm; entry = queue.pop()) {
      const [key, distanceNm] = entry;
      if (settledKeys.has(key)) continue;
      settledKeys.add(key);
      shortestNm = Math.min(shortestNm, distanceNm + (exitLegsNm.get(key) ?? Infinity));
      for (const link of linksByKey.get(key) ?? []) {
        const isUsable = (hasGnss || !link.isRnav) && link.levelsFt.some((levelFt) => levelFt <= ceilingFt);
        if (isUsable && !settledKeys.has(link.toKey))
          queue.push([link.toKey, distanceNm + link.distanceNm], distanceNm + link.distanceNm);
      }
    }
    return shortestNm <= maxDistanceNm ? shortestNm : null;
  };
}
