import type { FmsWaypoint } from '../../domain/fms/fmsExport';
import { formatFmsText, MAX_FMS_TEXT_LENGTH } from '../../domain/fms/fmsText';
import { formatLatitude, formatLongitude } from '../routeFile/exportDocument';
import { createXmlNode, serializeXml, type XmlNode } from '../xml/serializeXml';

const NAMESPACE = 'http://www8.garmin.com/xmlschemas/FlightPlan/v1';
const COUNTRY_CODE = /^[A-Z0-9]{2}$/;
const WAYPOINT_TYPES: Readonly<Record<FmsWaypoint['type'], string>> = {
  airport: 'AIRPORT',
  vor: 'VOR',
  ndb: 'NDB',
  intersection: 'INT',
  user: 'USER WAYPOINT',
};

interface FplDocument {
  /** Already in Garmin's character set. */
  readonly routeName: string;
  readonly createdAt: string;
  /** A waypoint that recurs must be the same object, so that the table lists it once. */
  readonly route: readonly FmsWaypoint[];
  readonly offRouteWaypoints: readonly FmsWaypoint[];
}

function createKeyNodes({ identifier, type, icaoRegion }: FmsWaypoint, prefix: '' | 'waypoint-'): XmlNode[] {
  return [
    createXmlNode(`${prefix}identifier`, identifier),
    createXmlNode(`${prefix}type`, WAYPOINT_TYPES[type]),
    createXmlNode(`${prefix}country-code`, icaoRegion !== null && COUNTRY_CODE.test(icaoRegion) ? icaoRegion : ''),
  ];
}

function createTableRowNode(waypoint: FmsWaypoint): XmlNode {
  return createXmlNode('waypoint', [
    ...createKeyNodes(waypoint, ''),
    createXmlNode('lat', formatLatitude(waypoint.lat)),
    createXmlNode('lon', formatLongitude(waypoint.lon)),
    createXmlNode('comment', waypoint.type === 'user' ? formatFmsText(waypoint.name, MAX_FMS_TEXT_LENGTH) : ''),
  ]);
}

/** Writes Garmin's FlightPlan v1. The schema fixes the order of the elements. */
export function serializeFpl({ routeName, createdAt, route, offRouteWaypoints }: FplDocument): string {
  const createdNode = createXmlNode('created', new Date(createdAt).toISOString().replace(/\.\d+Z$/, 'Z'));
  const tableWaypoints = [...new Set([...route, ...offRouteWaypoints])];
  const tableNode = createXmlNode('waypoint-table', tableWaypoints.map(createTableRowNode));
  const routeNode = createXmlNode('route', [
    createXmlNode('route-name', routeName),
    createXmlNode('flight-plan-index', '1'),
    ...route.map((waypoint) => createXmlNode('route-point', createKeyNodes(waypoint, 'waypoint-'))),
  ]);
  return serializeXml(createXmlNode('flight-plan', [createdNode, tableNode, routeNode], { xmlns: NAMESPACE }));
}
