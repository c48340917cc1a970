import { clipPolygon, clipPolyline } from 'lineclip';

import type { Box, Point } from '../../../domain/geodesy/mercator';
import { containsPoint } from '../../../domain/math/boxGeometry';
import { computeSignedArea } from '../../../domain/math/computeSignedArea';
import type { MapLayerContent, MapLine, MapPolygon } from '../mapLayer';
import type { MapView } from './mapView';
import { projectPath } from './projectPath';
import { closeRing, insetRing, normalizeRing } from './ringGeometry';

export type Polyline = readonly Point[];

export interface ProjectedLine {
  readonly line: MapLine;
  readonly polylines: readonly Polyline[];
}

export interface ProjectedPolygon {
  readonly polygon: MapPolygon;
  /** Clockwise. */
  readonly interior: Polyline;
  readonly outlines: readonly Polyline[];
  readonly bands: readonly Polyline[];
}

/** A layer's lines and polygons in the screen coordinates of a view, clipped to it. */
export interface ProjectedShapes {
  readonly lines: readonly ProjectedLine[];
  readonly polygons: readonly ProjectedPolygon[];
}

/** A polygon under this many band widths across has no room for its band. */
const MIN_BANDS_ACROSS = 5;

const convertToPair = ({ x, y }: Point): [number, number] => [x, y];
const convertToPoint = ([x, y]: readonly [number, number]): Point => ({ x, y });

function clipLine(points: Polyline, box: Box): Polyline[] {
  if (points.every((point) => containsPoint(box, point))) return [points];
  const parts = clipPolyline(points.map(convertToPair), [box.left, box.top, box.right, box.bottom]);
  return parts.map((part) => part.map(convertToPoint));
}

function clipRing(ring: Polyline, box: Box): Polyline {
  if (ring.every((point) => containsPoint(box, point))) return ring;
  return clipPolygon(ring.map(convertToPair), [box.left, box.top, box.right, box.bottom]).map(convertToPoint);
}

function projectPolygon(polygon: MapPolygon, view: MapView): ProjectedPolygon[] {
  return projectPath(polygon.ring, false, view).map((points) => {
    const ring = normalizeRing(points);
    const bandWidth = polygon.innerBand?.width ?? 0;
    const hasBand = bandWidth > 0 && computeSignedArea(ring) > (MIN_BANDS_ACROSS * bandWidth) ** 2;
    return {
      polygon,
      interior: clipRing(ring, view.screenBox),
      outlines: polygon.stroke ? clipLine(closeRing(ring), view.screenBox) : [],
      bands: hasBand ? clipLine(closeRing(insetRing(ring, bandWidth / 2)), view.screenBox) : [],
    };
  });
}

function projectLine(line: MapLine, view: MapView): ProjectedLine {
  const copies = projectPath(line.path, line.isGeodesic ?? false, view);
  return { line, polylines: copies.flatMap((points) => clipLine(points, view.screenBox)) };
}

export function projectShapes({ lines = [], polygons = [] }: MapLayerContent, view: MapView): ProjectedShapes {
  return {
    lines: lines.map((line) => projectLine(line, view)).filter(({ polylines }) => polylines.length > 0),
    polygons: polygons.flatMap((polygon) => projectPolygon(polygon, view)),
  };
}
