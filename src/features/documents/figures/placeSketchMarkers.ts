import { clipPolyline } from 'lineclip';

import type { Box, Point } from '../../../domain/geodesy/mercator';
import { containsBox, createCenteredBox, overlapsBox } from '../../../domain/math/boxGeometry';
import type { Waypoint } from '../../../domain/mission/mission';
import { shortenWaypointName, sortByLabelPriority } from '../../terrain';
import { estimateTextWidthPx, TEXT_STYLES } from '../layout/textMetrics';
import type { Label } from './renderLabel';

export const MARKER_RADIUS = 3.5;
const LABEL_OFFSET = 6;
const LABEL_HEIGHT = 10;
/** Beside the marker first, then above, then below. */
const LABEL_DIRECTIONS = [0, -1, 1].flatMap((y) => (y === 0 ? [1, -1] : [0, 1, -1]).map((x) => [x, y] as const));

interface SketchMarker extends Point {
  readonly waypoint: Waypoint;
  readonly isFlyOver: boolean;
}

function isCrossedByTrack({ left, top, right, bottom }: Box, track: [number, number][]): boolean {
  return clipPolyline(track, [left, top, right, bottom]).length > 0;
}

function listLabelCenters({ x, y }: Point, labelWidth: number): Point[] {
  return LABEL_DIRECTIONS.map(([xDirection, yDirection]) => ({
    x: x + xDirection * (labelWidth / 2 + (yDirection === 0 ? LABEL_OFFSET : MARKER_RADIUS)),
    y: y + yDirection * (LABEL_HEIGHT / 2 + LABEL_OFFSET),
  }));
}

/** Returns the markers of `route` that do not overlap, and the names that fit beside the track within `bounds`. */
export function placeSketchMarkers(
  route: readonly SketchMarker[],
  trackPoints: readonly Point[],
  bounds: Box,
): { markers: SketchMarker[]; labels: Label[] } {
  const occupiedBoxes: Box[] = [];

  function reserveBox(box: Box): boolean {
    if (!containsBox(bounds, box) || occupiedBoxes.some((other) => overlapsBox(box, other))) return false;
    occupiedBoxes.push(box);
    return true;
  }

  const markers = sortByLabelPriority(route, null).filter((marker) =>
    reserveBox(createCenteredBox(marker, 2 * MARKER_RADIUS, 2 * MARKER_RADIUS)),
  );
  const track = trackPoints.map(({ x, y }): [number, number] => [x, y]);
  const labels = markers.flatMap((marker): Label[] => {
    const text = shortenWaypointName(marker.waypoint.name);
    const width = estimateTextWidthPx(text, TEXT_STYLES.body);
    const center = listLabelCenters(marker, width).find((point) => {
      const box = createCenteredBox(point, width, LABEL_HEIGHT);
      return !isCrossedByTrack(box, track) && reserveBox(box);
    });
    return center ? [{ ...center, text, isName: true }] : [];
  });
  return { markers, labels };
}
