import type { Box, Point } from '../../../domain/geodesy/mercator';
import type { Waypoint } from '../../../domain/mission/mission';
import { shortenWaypointName, sortByLabelPriority } from '../../terrain';
import { estimateTextWidthPx, TEXT_STYLES } from '../layout/textMetrics';
import type { Label } from './renderLabel';

export const MARKER_RADIUS = 3.5;
const LABEL_OFFSET = 8;
const LABEL_HEIGHT = 12;

interface SketchMarker extends Point {
  readonly waypoint: Waypoint;
  readonly isFlyOver: boolean;
}

function createBox({ x, y }: Point, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

/** Lists the centres of a label beside `marker`, starting with the side that faces away from its neighbours. */
function listLabelCentres(marker: Point, neighbours: readonly Point[], labelWidth: number): Point[] {
  const directions = [
    { x: 1, y: 0 },
    { x: -1, y: 0 },
    { x: 0, y: -1 },
    { x: 0, y: 1 },
  ];
  const computeLegAlignment = (direction: Point): number =>
    Math.max(
      ...neighbours.map(({ x, y }) =>
        Math.cos(Math.atan2(y - marker.y, x - marker.x) - Math.atan2(direction.y, direction.x)),
      ),
    );
  return directions
    .sort((first, second) => computeLegAlignment(first) - computeLegAlignment(second))
    .map(({ x, y }) => ({
      x: marker.x + x * (LABEL_OFFSET + labelWidth / 2),
      y: marker.y + y * (MARKER_RADIUS + 2 + LABEL_HEIGHT / 2),
    }));
}

/** Returns the markers of `route` that do not overlap, and the names that fit between them within `bounds`. */
export function placeSketchMarkers(
  route: readonly SketchMarker[],
  bounds: Box,
): { markers: SketchMarker[]; labels: Label[] } {
  const occupiedBoxes: Box[] = [];

  function reserveBox(box: Box): boolean {
    const isInBounds =
      box.left >= bounds.left && box.right <= bounds.right && box.top >= bounds.top && box.bottom <= bounds.bottom;
    if (!isInBounds || occupiedBoxes.some((other) => doBoxesOverlap(box, other))) return false;
    occupiedBoxes.push(box);
    return true;
  }

  const markers = sortByLabelPriority(route, null).filter((marker) =>
    reserveBox(createBox(marker, 2 * MARKER_RADIUS, 2 * MARKER_RADIUS)),
  );
  const labels = markers.flatMap((marker): Label[] => {
    const { name, seq } = marker.waypoint;
    const text = shortenWaypointName(name);
    const width = estimateTextWidthPx(text, TEXT_STYLES.body);
    const neighbours = [route[seq - 1], route[seq + 1]].filter((neighbour) => neighbour !== undefined);
    const centre = listLabelCentres(marker, neighbours, width).find((point) =>
      reserveBox(createBox(point, width, LABEL_HEIGHT)),
    );
    return centre ? [{ ...centre, text, isName: true }] : [];
  });
  return { markers, labels };
}
