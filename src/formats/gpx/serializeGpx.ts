import type { LatLon } from '../../domain/geodesy/latLon';
import { createNameAllocator } from '../routeFile/createNameAllocator';
import {
  formatAltitudeM,
  formatLatitude,
  formatLongitude,
  type ExportDocument,
  type ExportTrack,
  type TrackPoint,
} from '../routeFile/exportDocument';
import { createOptionalXmlNode, createXmlNode, serializeXml, type XmlNode } from '../xml/serializeXml';

const ROOT_ATTRIBUTES = { xmlns: 'http://www.topografix.com/GPX/1/1', version: '1.1', creator: 'Hoverline' };

/** `children` must follow the element order of the schema's wptType, in which `ele` is first. */
function createPointNode(
  name: string,
  { lat, lon }: LatLon,
  altitudeFt: number | null,
  children: (XmlNode | null)[],
): XmlNode {
  const elevationNode = altitudeFt === null ? null : createXmlNode('ele', formatAltitudeM(altitudeFt));
  return createXmlNode(name, [elevationNode, ...children], { lat: formatLatitude(lat), lon: formatLongitude(lon) });
}

function createTrackPointNode(point: TrackPoint): XmlNode {
  return createPointNode('trkpt', point, point.altFt, [createXmlNode('time', new Date(point.t).toISOString())]);
}

function createTrackNode({ name, segments }: ExportTrack): XmlNode {
  const segmentNodes = segments.map((points) => createXmlNode('trkseg', points.map(createTrackPointNode)));
  return createXmlNode('trk', [createXmlNode('name', name), ...segmentNodes]);
}

/** Writes GPX 1.1. */
export function serializeGpx(document: ExportDocument): string {
  const { name, routes = [], userPoints = [], tracks = [] } = document;
  const allocateName = createNameAllocator(document);
  const userPointNodes = userPoints.map((point) =>
    createPointNode('wpt', point, point.elevationFt, [
      createXmlNode('name', allocateName(point)),
      createOptionalXmlNode('desc', point.notes),
      createOptionalXmlNode('sym', point.isLandingSite ? 'Heliport' : null),
    ]),
  );
  const routeNodes = routes.map((route) =>
    createXmlNode('rte', [
      createXmlNode('name', route.name),
      ...route.waypoints.map((point) =>
        createPointNode('rtept', point, point.elevationFt, [
          createXmlNode('name', allocateName(point)),
          createOptionalXmlNode('desc', point.description),
        ]),
      ),
    ]),
  );
  const metadataNode = createXmlNode('metadata', [createXmlNode('name', name)]);
  return serializeXml(
    createXmlNode(
      'gpx',
      [metadataNode, ...userPointNodes, ...routeNodes, ...tracks.map(createTrackNode)],
      ROOT_ATTRIBUTES,
    ),
  );
}
