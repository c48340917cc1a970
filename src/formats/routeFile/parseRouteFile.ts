import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { MAX_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import { parseWaypointCsv } from '../csv/parseWaypointCsv';
import { parseFpl } from '../garmin/parseFpl';
import { parseGpx } from '../gpx/parseGpx';
import { extractKmz, isZipArchive } from '../kml/extractKmz';
import { parseKml } from '../kml/parseKml';
import { parseXml, XmlSyntaxError } from '../xml/parseXml';
import {
  MAX_ROUTE_FILE_BYTES,
  MAX_ROUTE_FILE_SIZE_MB,
  RouteFileError,
  type RouteFile,
  type SkippedEntry,
} from './routeFile';

const PARSERS_BY_ROOT_NAME = new Map([
  ['gpx', parseGpx],
  ['kml', parseKml],
  ['Document', parseKml],
  ['flight-plan', parseFpl],
]);

/** Excel and older Windows programs write Windows-1252, which has no byte order mark. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return legacyHookDecode(bytes, 'windows-1252');
  }
}

function parseXmlDocument(text: string): RouteFile | null {
  try {
    const root = parseXml(text);
    return root && (PARSERS_BY_ROOT_NAME.get(root.name)?.(root) ?? null);
  } catch (error) {
    if (!(error instanceof XmlSyntaxError)) throw error;
    throw new RouteFileError({ code: 'malformedXml', lineNumber: error.lineNumber }, error.message);
  }
}

function createNoPointsError(skippedEntries: readonly SkippedEntry[]): RouteFileError {
  const longRoute = skippedEntries.find(({ reason }) => reason === 'tooManyWaypoints');
  if (longRoute) {
    return new RouteFileError(
      { code: 'tooManyWaypoints', waypointCount: Number(longRoute.value) },
      `The route has ${longRoute.value} waypoints; the limit is ${MAX_WAYPOINT_COUNT}`,
    );
  }
  const [first] = skippedEntries;
  const detail = first ? `; ${first.kind} ${first.ordinal}: ${first.reason} ${first.value}` : '';
  return new RouteFileError({ code: 'noPoints', skippedEntries }, `The file has no valid route or point${detail}`);
}

/**
 * Reads GPX, KML, KMZ, Garmin or ForeFlight FPL, or waypoint CSV, recognised by content.
 * @throws RouteFileError when the file yields neither a route nor a point.
 */
export function parseRouteFile(bytes: Uint8Array): RouteFile {
  if (bytes.length > MAX_ROUTE_FILE_BYTES) {
    throw new RouteFileError(
      { code: 'tooLarge' },
      `The file has ${bytes.length} bytes; the limit is ${MAX_ROUTE_FILE_SIZE_MB} MB`,
    );
  }
  const text = decodeText(isZipArchive(bytes) ? extractKmz(bytes) : bytes);
  const firstCharacter = /\S/.exec(text)?.[0];
  if (!firstCharacter) throw new RouteFileError({ code: 'empty' }, 'The file is empty');

  const routeFile = firstCharacter === '<' ? parseXmlDocument(text) : parseWaypointCsv(text);
  if (!routeFile) {
    throw new RouteFileError(
      { code: 'unknownFormat' },
      'The format is not GPX, KML, KMZ, FPL, or CSV with latitude and longitude columns',
    );
  }
  if (routeFile.routes.length === 0 && routeFile.userPoints.length === 0)
    throw createNoPointsError(routeFile.skippedEntries);
  return routeFile;
}
