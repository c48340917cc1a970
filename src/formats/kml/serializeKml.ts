import type { LatLon } from '../../domain/geodesy/latLon';
import type { UserPointFields } from '../../domain/userPoints/userPoint';
import { createNameAllocator, type NameAllocator } from '../routeFile/createNameAllocator';
import {
  formatAltitudeM,
  formatLatitude,
  formatLongitude,
  type ExportDocument,
  type ExportTrack,
  type TrackPoint,
} from '../routeFile/exportDocument';
import type { NamedRoute } from '../routeFile/routeFile';
import { createOptionalXmlNode, createXmlNode, escapeXml, serializeXml, type XmlNode } from '../xml/serializeXml';

const ROOT_ATTRIBUTES = { xmlns: 'http://www.opengis.net/kml/2.2', 'xmlns:gx': 'http://www.google.com/kml/ext/2.2' };

function formatTuple({ lat, lon }: LatLon): string {
  return `${formatLongitude(lon)},${formatLatitude(lat)}`;
}

function createDataNode(name: string, value: number | boolean | null): XmlNode | null {
  return value === null ? null : createXmlNode('Data', [createXmlNode('value', String(value))], { name });
}

function createPointPlacemark(
  name: string,
  position: LatLon,
  description: string,
  extendedData: XmlNode | null,
): XmlNode {
  return createXmlNode('Placemark', [
    createXmlNode('name', name),
    // Viewers render a description as HTML, so it is escaped for HTML and then again for XML.
    createOptionalXmlNode('description', escapeXml(description)),
    extendedData,
    createXmlNode('Point', [createXmlNode('coordinates', formatTuple(position))]),
  ]);
}

function createUserPointPlacemark(point: UserPointFields, allocateName: NameAllocator): XmlNode {
  const extendedData = createXmlNode('ExtendedData', [
    createDataNode('isLandingSite', point.isLandingSite),
    createDataNode('elevationFt', point.elevationFt),
  ]);
  return createPointPlacemark(allocateName(point), point, point.notes, extendedData);
}

function createRouteFolder({ name, waypoints }: NamedRoute, allocateName: NameAllocator): XmlNode {
  const line = createXmlNode('LineString', [
    createXmlNode('tessellate', '1'),
    createXmlNode('coordinates', waypoints.map(formatTuple).join(' ')),
  ]);
  return createXmlNode('Folder', [
    createXmlNode('name', name),
    createXmlNode('Placemark', [createXmlNode('name', name), line]),
    ...waypoints.map((point) => createPointPlacemark(allocateName(point), point, point.description ?? '', null)),
  ]);
}

function formatTrackCoordinate({ lat, lon, altFt }: TrackPoint): string {
  const position = `${formatLongitude(lon)} ${formatLatitude(lat)}`;
  return altFt === null ? position : `${position} ${formatAltitudeM(altFt)}`;
}

/** Viewers draw a missing altitude at sea level, so a segment that lacks any altitude is clamped to the ground. */
function createTrackSegmentNode(points: readonly TrackPoint[]): XmlNode {
  return createXmlNode('gx:Track', [
    createXmlNode('altitudeMode', points.every(({ altFt }) => altFt !== null) ? 'absolute' : 'clampToGround'),
    ...points.map(({ t }) => createXmlNode('when', new Date(t).toISOString())),
    ...points.map((point) => createXmlNode('gx:coord', formatTrackCoordinate(point))),
  ]);
}

function createTrackPlacemark({ name, segments }: ExportTrack): XmlNode {
  return createXmlNode('Placemark', [
    createXmlNode('name', name),
    createXmlNode('gx:MultiTrack', segments.map(createTrackSegmentNode)),
  ]);
}

/** Writes KML 2.2. A track uses Google's `gx:MultiTrack`, which carries the time of each point. */
export function serializeKml(document: ExportDocument): string {
  const { name, routes = [], userPoints = [], tracks = [] } = document;
  const allocateName = createNameAllocator(document);
  const documentNode = createXmlNode('Document', [
    createXmlNode('name', name),
    ...routes.map((route) => createRouteFolder(route, allocateName)),
    ...userPoints.map((point) => createUserPointPlacemark(point, allocateName)),
    ...tracks.map(createTrackPlacemark),
  ]);
  return serializeXml(createXmlNode('kml', [documentNode], ROOT_ATTRIBUTES));
}
