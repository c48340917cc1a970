import { appendToGroup, groupBy } from '../../domain/collections/groupBy';
import type { RoutePoint } from '../../domain/mission/mission';
import { createPositionPoint } from '../../domain/route/positionPoint';
import type { UserPointFields } from '../../domain/userPoints/userPoint';
import { collectRoutes } from '../routeFile/collectRoutes';
import { formatPositionKey } from '../routeFile/exportDocument';
import {
  createRejection,
  isRejection,
  normalizeName,
  normalizeNotes,
  normalizePointName,
  parsePosition,
  parseXmlElevationFt,
} from '../routeFile/importedPoint';
import { RouteFileError, type Rejection, type RouteFile, type SkippedEntry } from '../routeFile/routeFile';
import { findChildren, findDescendants, getChildText, type XmlElement } from '../xml/parseXml';

/** A table row's key elements have no prefix; a route point's have the prefix `waypoint-`. */
function formatWaypointKey(element: XmlElement, prefix: '' | 'waypoint-'): string {
  return ['identifier', 'type', 'country-code'].map((name) => getChildText(element, prefix + name)).join('|');
}

/**
 * The schema requires unique keys, but some planners write one table row per route point, in route order. Rows that
 * share a key and differ in position can be told apart only in that case.
 */
function selectTableRow(
  rows: readonly UserPointFields[],
  references: readonly XmlElement[],
  reference: XmlElement,
): UserPointFields | Rejection {
  const row = rows[rows.length === references.length ? references.indexOf(reference) : 0];
  if (!row) return createRejection('notInWaypointTable');
  const isAmbiguous =
    rows.length !== references.length && rows.some((other) => formatPositionKey(other) !== formatPositionKey(row));
  return isAmbiguous ? createRejection('duplicateIdentifier') : row;
}

/** Reads Garmin's FlightPlan v1 and ForeFlight's dialect. Table rows that the route does not use are user points. */
export function parseFpl(root: XmlElement): RouteFile {
  const tableElements = findDescendants(root, ['waypoint']);
  if (tableElements.length === 0) {
    throw new RouteFileError({ code: 'noWaypointTable' }, 'The flight plan has no waypoint table, so no coordinates');
  }

  const skippedEntries: SkippedEntry[] = [];
  const unusedRows = new Set<UserPointFields>();
  const rowsByKey = new Map<string, UserPointFields[]>();
  tableElements.forEach((element, index) => {
    const name = normalizeName(getChildText(element, 'identifier'));
    const position = parsePosition(getChildText(element, 'lat'), getChildText(element, 'lon'));
    if (isRejection(position)) {
      skippedEntries.push({ ...position, kind: 'point', ordinal: index + 1, name });
      return;
    }
    const row: UserPointFields = {
      name: normalizePointName(name, index + 1),
      ...position,
      isLandingSite: getChildText(element, 'type') === 'AIRPORT',
      elevationFt: parseXmlElevationFt(getChildText(element, 'elevation')),
      notes: normalizeNotes(getChildText(element, 'comment')),
    };
    unusedRows.add(row);
    appendToGroup(rowsByKey, formatWaypointKey(element, ''), row);
  });

  function resolveWaypoints(references: readonly XmlElement[]): RoutePoint[] {
    const referencesByKey = groupBy(references, (reference) => formatWaypointKey(reference, 'waypoint-'));

    return references.flatMap((reference, index) => {
      const key = formatWaypointKey(reference, 'waypoint-');
      const row = selectTableRow(rowsByKey.get(key) ?? [], referencesByKey.get(key) ?? [], reference);
      if (isRejection(row)) {
        const name = normalizeName(getChildText(reference, 'waypoint-identifier'));
        skippedEntries.push({ ...row, kind: 'routePoint', ordinal: index + 1, name });
        return [];
      }
      unusedRows.delete(row);
      return [createPositionPoint(row.name, row)];
    });
  }

  const routes = collectRoutes(
    findChildren(root, 'route').map((route) => ({
      name: getChildText(route, 'route-name'),
      entries: findChildren(route, 'route-point'),
    })),
    resolveWaypoints,
    skippedEntries,
  );
  return { routes, userPoints: [...unusedRows], skippedEntries };
}
