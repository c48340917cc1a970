import { decode as decodeEntities } from 'saxen';

import type { LatLon } from '../../domain/geodesy/latLon';
import type { RoutePoint } from '../../domain/mission/mission';
import { createPositionPoint } from '../../domain/route/positionPoint';
import type { UserPointFields } from '../../domain/userPoints/userPoint';
import { collectRoutes, type UnparsedRoute } from '../routeFile/collectRoutes';
import { formatPositionKey } from '../routeFile/exportDocument';
import {
  createRejection,
  isRejection,
  isValidElevationFt,
  normalizeName,
  normalizeNotes,
  normalizePointName,
  parsePosition,
} from '../routeFile/importedPoint';
import type { Rejection, RouteFile, SkippedEntry } from '../routeFile/routeFile';
import { findChildren, findDescendants, getChildText, type XmlElement } from '../xml/parseXml';

const GEOMETRY_NAMES = ['Point', 'LineString', 'Track', 'Polygon', 'LinearRing', 'Model'];

/** Returns a geometry's `lon,lat[,altitude]` tuples. `gx:coord` separates the same values with spaces. */
function listTuples(geometry: XmlElement): string[] {
  if (geometry.name === 'Track') return findChildren(geometry, 'coord').map(({ text }) => text.trim());
  return getChildText(geometry, 'coordinates').match(/[^\s,]+(?: ?, ?[^\s,]+)*/g) ?? [];
}

function parseTuple(tuple: string): LatLon | Rejection {
  const [longitudeText = '', latitudeText = '', , surplus] = tuple.split(/[\s,]+/);
  // Decimal commas give more than three values, and the first two would be read as a position.
  return surplus ? createRejection('invalidCoordinates', tuple) : parsePosition(latitudeText, longitudeText);
}

function convertHtmlToText(html: string): string {
  return decodeEntities(html.replace(/<\/?[a-z][^<>]*>|&nbsp;/gi, ' ').replace(/[ \t]+/g, ' '));
}

/** A KML altitude is a drawing height, so only the extended data that `serializeKml` writes gives an elevation. */
function createUserPoint(name: string, { lat, lon }: LatLon, placemark: XmlElement): UserPointFields {
  const dataElements = findChildren(placemark, 'ExtendedData').flatMap((element) => findChildren(element, 'Data'));
  const data = new Map(dataElements.map((element) => [element.attributes.name, getChildText(element, 'value')]));
  const elevationFt = Number(data.get('elevationFt') || NaN);
  return {
    name,
    lat,
    lon,
    isLandingSite: data.get('isLandingSite') === 'true',
    elevationFt: isValidElevationFt(elevationFt) ? elevationFt : null,
    notes: normalizeNotes(convertHtmlToText(getChildText(placemark, 'description'))),
  };
}

interface Placemarks {
  readonly lines: UnparsedRoute<string>[];
  readonly points: UserPointFields[];
  readonly skippedEntries: SkippedEntry[];
}

function parsePlacemarks(root: XmlElement): Placemarks {
  const { lines, points, skippedEntries }: Placemarks = { lines: [], points: [], skippedEntries: [] };
  findDescendants(root, ['Placemark', 'NetworkLink']).forEach((placemark, index) => {
    const name = normalizeName(getChildText(placemark, 'name'));
    const entry = { kind: 'placemark', ordinal: index + 1, name } as const;
    const geometries = findDescendants(placemark, GEOMETRY_NAMES);
    if (geometries.length === 0) skippedEntries.push({ ...entry, ...createRejection('missingCoordinates') });

    for (const geometry of geometries) {
      if (geometry.name === 'LineString' || geometry.name === 'Track') {
        lines.push({ name, entries: listTuples(geometry) });
        continue;
      }
      const position =
        geometry.name === 'Point'
          ? parseTuple(getChildText(geometry, 'coordinates'))
          : createRejection('unsupportedGeometry');
      if (isRejection(position)) skippedEntries.push({ ...entry, ...position });
      else points.push(createUserPoint(normalizePointName(name, entry.ordinal), position, placemark));
    }
  });
  return { lines, points, skippedEntries };
}

/**
 * Each `LineString` and `gx:Track` is a route. Planners add a placemark per waypoint, so a `Point` on a vertex names
 * that vertex; every other `Point` is a user point.
 */
export function parseKml(root: XmlElement): RouteFile {
  const { lines, points, skippedEntries } = parsePlacemarks(root);
  const pointsByPosition = new Map([...points].reverse().map((point) => [formatPositionKey(point), point]));
  const unusedPoints = new Set(points);

  function parseWaypoints(tuples: readonly string[]): RoutePoint[] {
    return tuples.flatMap((tuple, index) => {
      const vertex = parseTuple(tuple);
      if (isRejection(vertex)) {
        skippedEntries.push({ ...vertex, kind: 'routePoint', ordinal: index + 1, name: '' });
        return [];
      }
      const point = pointsByPosition.get(formatPositionKey(vertex));
      if (point) unusedPoints.delete(point);
      return [createPositionPoint(normalizePointName(point?.name ?? '', index + 1), vertex)];
    });
  }

  const routes = collectRoutes(lines, parseWaypoints, skippedEntries);
  return { routes, userPoints: [...unusedPoints], skippedEntries };
}
