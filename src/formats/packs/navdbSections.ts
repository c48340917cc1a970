import { type BoundingBox, computePathBounds, containsPosition } from '../../domain/geodesy/boundingBox';
import type { LatLon } from '../../domain/geodesy/latLon';
import type { Airspace } from '../../domain/navdb/airspace';
import type { AirwaySegment } from '../../domain/navdb/airway';
import { compareDisplayOrder } from '../../domain/navdb/displayPriority';
import type { Navdb, NavdbContent } from '../../domain/navdb/navdb';
import { isSite } from '../../domain/navdb/navPoint';
import type { Obstacle } from '../../domain/navdb/obstacle';
import { normalizeIdent } from '../../domain/navdb/searchWords';
import { decodeAsciiJson, encodeAsciiJson } from './asciiJson';
import { encodeBoxIndex, openBoxIndex } from './boxIndex';
import { encodeInvertedIndex, openInvertedIndex } from './invertedIndex';
import { decodeNavPoint, encodeNavPoint, type NavPointRow } from './navPointRows';
import { encodePointSearchIndex, openPointSearchIndex } from './pointSearchIndex';
import { encodePointSpatialIndex, openPointSpatialIndex } from './pointSpatialIndex';
import { createRecordGetter, encodeRecordTable, openRecordTable } from './recordTable';
import { getSection, type Sections } from './sectionFile';

type Coverage = Pick<NavdbContent, 'obstacleCoverage' | 'airspaceCoverage'>;

interface FeatureTable<Feature> {
  findRowsInBox(box: BoundingBox): number[];
  getFeature(rowIndex: number): Feature;
}

function encodeFeatureTable<Feature extends { readonly id: string }>(
  name: string,
  features: readonly Feature[],
  getPath: (feature: Feature) => readonly LatLon[],
): Sections {
  const boxes = features.map((feature) => {
    const box = computePathBounds(getPath(feature));
    if (!box) throw new RangeError(`Record ${feature.id} of ${name} has no positions`);
    return box;
  });
  return { ...encodeRecordTable(name, features), ...encodeBoxIndex(name, boxes) };
}

function openFeatureTable<Feature extends object>(sections: Sections, name: string): FeatureTable<Feature> {
  return {
    findRowsInBox: openBoxIndex(sections, name),
    getFeature: createRecordGetter(openRecordTable<Feature>(sections, name), (row) => row),
  };
}

/** Builds every table and index of a navdb. */
export function encodeNavdbSections(content: NavdbContent): Sections {
  const { airwaySegments, airspaces, obstacleCoverage, airspaceCoverage } = content;
  const points = [...content.points].sort(compareDisplayOrder);
  const obstacles = [...content.obstacles].sort((first, second) => second.heightAglFt - first.heightAglFt);
  const airwayNamesByRow = airwaySegments.map(({ airway }) => [normalizeIdent(airway)]);
  return {
    ...encodeRecordTable('points', points.map(encodeNavPoint)),
    ...encodePointSpatialIndex(points),
    ...encodePointSearchIndex(points),
    ...encodeFeatureTable('airwaySegments', airwaySegments, ({ from, to }) => [from, to]),
    ...encodeInvertedIndex('airwayNames', airwayNamesByRow),
    ...encodeFeatureTable('airspaces', airspaces, ({ boundary }) => boundary),
    ...encodeFeatureTable('obstacles', obstacles, (obstacle) => [obstacle]),
    obstacleHeightsFt: Uint16Array.from(obstacles, ({ heightAglFt }) => heightAglFt).buffer,
    coverage: encodeAsciiJson({ obstacleCoverage, airspaceCoverage } satisfies Coverage).buffer,
  };
}

/** Wraps the prebuilt sections in typed arrays. It builds no index and decodes no record. */
export function openNavdbSections(sections: Sections): Navdb {
  const getPoint = createRecordGetter(openRecordTable<NavPointRow>(sections, 'points'), decodeNavPoint);
  const spatialIndex = openPointSpatialIndex(sections);
  const searchIndex = openPointSearchIndex(sections);
  const airwaySegments = openFeatureTable<AirwaySegment>(sections, 'airwaySegments');
  const airwayNames = openInvertedIndex(sections, 'airwayNames');
  const airspaces = openFeatureTable<Airspace>(sections, 'airspaces');
  const obstacles = openFeatureTable<Obstacle>(sections, 'obstacles');
  const obstacleHeightsFt = new Uint16Array(getSection(sections, 'obstacleHeightsFt'));
  const coverage = decodeAsciiJson(new Uint8Array(getSection(sections, 'coverage'))) as Coverage;

  return {
    searchPoints: (query, options) => searchIndex.searchRows(query, options).map(getPoint),
    findPointsByIdent: (ident, near) =>
      searchIndex
        .findRowsByIdent(ident, near)
        .map(getPoint)
        .filter(({ kind }) => kind !== 'town'),
    findNearestSites: (position, options) =>
      spatialIndex.findNearestSiteRows(position, options).map(getPoint).filter(isSite),
    findPointsInBox: (box, filter = {}) => spatialIndex.findRowsInBox(box, filter).map(getPoint),
    findAirwaySegments: (airway) =>
      Array.from(airwayNames.findRowsByKey(normalizeIdent(airway)), airwaySegments.getFeature),
    findAirwaySegmentsInBox: (box) => airwaySegments.findRowsInBox(box).map(airwaySegments.getFeature),
    findAirspacesInBox: (box) => airspaces.findRowsInBox(box).map(airspaces.getFeature),
    findObstaclesInBox: (box, { minHeightAglFt = 0, limit } = {}) =>
      obstacles
        .findRowsInBox(box)
        .filter((row) => (obstacleHeightsFt[row] ?? 0) >= minHeightAglFt)
        .slice(0, limit)
        .map(obstacles.getFeature),
    hasObstacleCoverage: (position) => coverage.obstacleCoverage.some((box) => containsPosition(box, position)),
    hasAirspaceCoverage: (position) => coverage.airspaceCoverage.some((box) => containsPosition(box, position)),
  };
}
