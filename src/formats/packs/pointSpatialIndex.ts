import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { BoundingBox } from '../../domain/geodesy/boundingBox';
import { splitAtAntimeridian } from '../../domain/geodesy/boxIntersection';
import type { LatLon } from '../../domain/geodesy/latLon';
import { computeDisplayPriority } from '../../domain/navdb/displayPriority';
import type { NearestSiteOptions, PointFilter } from '../../domain/navdb/navdb';
import type { NavPoint, NavPointKind } from '../../domain/navdb/navPoint';
import { METRES_PER_NM } from '../../domain/units/conversionFactors';
import { getSection, type Sections } from './sectionFile';

const KIND_FLAGS: Readonly<Record<NavPointKind, number>> = { airport: 1, heliport: 2, navaid: 4, fix: 8, town: 16 };
const ALL_KINDS_MASK = 0xff;
const TREE_NODE_SIZE = 16;
/** Points from this priority up have a second, small tree, which keeps queries of a continent fast. */
const MAJOR_POINT_MIN_PRIORITY = 65;

export interface PointSpatialIndex {
  findRowsInBox(box: BoundingBox, filter: PointFilter): number[];
  findNearestSiteRows(position: LatLon, options: NearestSiteOptions): number[];
}

function encodeTree(positions: readonly LatLon[]): ArrayBufferLike {
  const tree = new KDBush(positions.length, TREE_NODE_SIZE, Float32Array);
  for (const { lat, lon } of positions) tree.add(lon, lat);
  return tree.finish().data;
}

function computeKindMask(kinds: readonly NavPointKind[]): number {
  return kinds.reduce((mask, kind) => mask | KIND_FLAGS[kind], 0);
}

/** `points` must be in display order, so that both trees give a point the same row index. */
export function encodePointSpatialIndex(points: readonly NavPoint[]): Sections {
  return {
    pointTree: encodeTree(points),
    majorPointTree: encodeTree(points.filter((point) => computeDisplayPriority(point) >= MAJOR_POINT_MIN_PRIORITY)),
    kindFlags: Uint8Array.from(points, ({ kind }) => KIND_FLAGS[kind]).buffer,
    priorities: Uint8Array.from(points, computeDisplayPriority).buffer,
  };
}

export function openPointSpatialIndex(sections: Sections): PointSpatialIndex {
  const pointTree = KDBush.from(getSection(sections, 'pointTree'));
  const majorPointTree = KDBush.from(getSection(sections, 'majorPointTree'));
  const kindFlags = new Uint8Array(getSection(sections, 'kindFlags'));
  const priorities = new Uint8Array(getSection(sections, 'priorities'));

  return {
    findRowsInBox(box, { kinds, minPriority = 0, limit }) {
      const tree = minPriority >= MAJOR_POINT_MIN_PRIORITY ? majorPointTree : pointTree;
      const kindMask = kinds ? computeKindMask(kinds) : ALL_KINDS_MASK;
      return splitAtAntimeridian(box)
        .flatMap(({ west, south, east, north }) =>
          tree
            .range(west, south, east, north)
            .filter((row) => (priorities[row] ?? 0) >= minPriority && ((kindFlags[row] ?? 0) & kindMask) !== 0),
        )
        .sort((first, second) => first - second)
        .slice(0, limit);
    },
    findNearestSiteRows({ lat, lon }, { limit, kinds = ['airport', 'heliport'], maxDistanceNm = Infinity }) {
      const kindMask = computeKindMask(kinds);
      // geokdbush visits the whole tree in either case.
      if (limit === 0 || kindMask === 0) return [];
      const maxDistanceKm = (maxDistanceNm * METRES_PER_NM) / 1000;
      return around(pointTree, lon, lat, limit, maxDistanceKm, (row) => ((kindFlags[row] ?? 0) & kindMask) !== 0);
    },
  };
}
