import type { LatLon } from '../../domain/geodesy/latLon';
import { createPositionPoint } from '../../domain/route/positionPoint';
import type { UserPointFields } from '../../domain/userPoints/userPoint';
import { collectRoutes } from '../routeFile/collectRoutes';
import {
  isRejection,
  normalizeName,
  normalizeNotes,
  normalizePointName,
  parsePosition,
  parseXmlElevationFt,
} from '../routeFile/importedPoint';
import type { RouteFile, SkippedEntry } from '../routeFile/routeFile';
import { findChildren, findDescendants, getChildText, type XmlElement } from '../xml/parseXml';

/** Garmin's symbol names. */
const LANDING_SITE_SYMBOLS = ['Heliport', 'Airport'];

function createUserPoint(name: string, { lat, lon }: LatLon, element: XmlElement): UserPointFields {
  const description = getChildText(element, 'desc');
  const comment = getChildText(element, 'cmt');
  return {
    name,
    lat,
    lon,
    isLandingSite: LANDING_SITE_SYMBOLS.includes(getChildText(element, 'sym')),
    elevationFt: parseXmlElevationFt(getChildText(element, 'ele')),
    notes: normalizeNotes(comment === description ? description : `${description}\n${comment}`),
  };
}

/**
 * Reads GPX 1.0 and 1.1. Each `rte` and `trk` is a route, and each `wpt` a user point. The `ele` of a route point is
 * ignored, because it is often a cruising level and not the ground.
 */
export function parseGpx(root: XmlElement): RouteFile {
  const skippedEntries: SkippedEntry[] = [];

  function parsePoints<Point>(
    elements: readonly XmlElement[],
    kind: SkippedEntry['kind'],
    createPoint: (name: string, position: LatLon, element: XmlElement) => Point,
  ): Point[] {
    const points: Point[] = [];
    elements.forEach((element, index) => {
      const name = getChildText(element, 'name');
      const position = parsePosition(element.attributes.lat ?? '', element.attributes.lon ?? '');
      if (isRejection(position))
        skippedEntries.push({ ...position, kind, ordinal: index + 1, name: normalizeName(name) });
      else points.push(createPoint(normalizePointName(name, index + 1), position, element));
    });
    return points;
  }

  const userPoints = parsePoints(findChildren(root, 'wpt'), 'point', createUserPoint);
  const routes = collectRoutes(
    [...findChildren(root, 'rte'), ...findChildren(root, 'trk')].map((element) => ({
      name: getChildText(element, 'name'),
      entries: findDescendants(element, ['rtept', 'trkpt']),
    })),
    (elements) => parsePoints(elements, 'routePoint', createPositionPoint),
    skippedEntries,
  );
  return { routes, userPoints, skippedEntries };
}
