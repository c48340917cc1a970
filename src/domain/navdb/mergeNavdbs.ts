import { distance } from 'geokdbush';

import { type BoundingBox, containsPosition } from '../geodesy/boundingBox';
import { compareBoxAreas } from '../geodesy/boxIntersection';
import type { LatLon } from '../geodesy/latLon';
import { compareDisplayOrder, computeDisplayPriority } from './displayPriority';
import type { Navdb } from './navdb';
import type { NavPoint } from './navPoint';
import { computeMatchRank } from './searchWords';

interface NavdbSource {
  readonly navdb: Navdb;
  /** The source's points in these boxes are omitted. */
  readonly excludedAreas: readonly BoundingBox[];
}

interface RegionalNavdb {
  readonly bounds: BoundingBox;
  readonly navdb: Navdb;
}

/** Stable, and computes each key once. */
function sortByKey<Item>(items: readonly Item[], computeKey: (item: Item) => number): Item[] {
  return items
    .map((item, index) => ({ item, index, key: computeKey(item) }))
    .sort((first, second) => first.key - second.key || first.index - second.index)
    .map(({ item }) => item);
}

function sortByProximity<Point extends NavPoint>(points: readonly Point[], near: LatLon | null): Point[] {
  return sortByKey(points, (point) =>
    near ? distance(near.lon, near.lat, point.lon, point.lat) : -computeDisplayPriority(point),
  );
}

/** Presents several navdbs as one. Of two airway segments, airspaces or obstacles with one id, the earlier source's is kept. */
export function mergeNavdbs(sources: readonly NavdbSource[]): Navdb {
  const [firstSource] = sources;
  if (sources.length === 1 && firstSource?.excludedAreas.length === 0) return firstSource.navdb;

  function collectPoints<Point extends NavPoint>(queryNavdb: (navdb: Navdb) => Point[]): Point[] {
    return sources.flatMap(({ navdb, excludedAreas }) =>
      queryNavdb(navdb).filter((point) => !excludedAreas.some((area) => containsPosition(area, point))),
    );
  }

  function collectRecords<Item extends { readonly id: string }>(queryNavdb: (navdb: Navdb) => Item[]): Item[] {
    const recordsById = new Map<string, Item>();
    for (const record of sources.flatMap(({ navdb }) => queryNavdb(navdb))) {
      if (!recordsById.has(record.id)) recordsById.set(record.id, record);
    }
    return [...recordsById.values()];
  }

  return {
    searchPoints(query, options) {
      const matches = collectPoints((navdb) => navdb.searchPoints(query, options));
      const nearestFirst = sortByProximity(matches, options.near);
      return sortByKey(nearestFirst, (point) => computeMatchRank(point, query)).slice(0, options.limit);
    },
    findPointsByIdent(ident, near) {
      const points = collectPoints((navdb) => navdb.findPointsByIdent(ident, near));
      return sortByProximity(points, near);
    },
    findNearestSites(position, options) {
      const sites = collectPoints((navdb) => navdb.findNearestSites(position, options));
      return sortByProximity(sites, position).slice(0, options.limit);
    },
    findPointsInBox(box, filter) {
      const points = collectPoints((navdb) => navdb.findPointsInBox(box, filter));
      return points.sort(compareDisplayOrder).slice(0, filter?.limit);
    },
    findAirwaySegments: (airway) => collectRecords((navdb) => navdb.findAirwaySegments(airway)),
    findAirwaySegmentsInBox: (box) => collectRecords((navdb) => navdb.findAirwaySegmentsInBox(box)),
    findAirspacesInBox: (box) => collectRecords((navdb) => navdb.findAirspacesInBox(box)),
    findObstaclesInBox(box, filter) {
      const obstacles = collectRecords((navdb) => navdb.findObstaclesInBox(box, filter));
      return obstacles.sort((first, second) => second.heightAglFt - first.heightAglFt).slice(0, filter?.limit);
    },
    hasObstacleCoverage: (position) => sources.some(({ navdb }) => navdb.hasObstacleCoverage(position)),
    hasAirspaceCoverage: (position) => sources.some(({ navdb }) => navdb.hasAirspaceCoverage(position)),
  };
}

/**
 * Where regions overlap, the smaller one is taken as the more detailed. Publishers disagree on positions and codes, so
 * points are assigned by area instead of being matched by id.
 */
export function mergeRegionalNavdbs(regionalNavdbs: readonly RegionalNavdb[]): Navdb {
  const smallestFirst = [...regionalNavdbs].sort((first, second) => compareBoxAreas(first.bounds, second.bounds));
  const areas = smallestFirst.map(({ bounds }) => bounds);
  return mergeNavdbs(smallestFirst.map(({ navdb }, index) => ({ navdb, excludedAreas: areas.slice(0, index) })));
}
