import type { LatLon } from '../../../domain/geodesy/latLon';
import type { Box, Point } from '../../../domain/geodesy/mercator';
import { containsPoint, createCenteredBox, expandBox, listCorners } from '../../../domain/math/boxGeometry';
import type { LabelSide, MapLabel, MapMarker } from '../mapLayer';
import { createCollisionGrid } from './createCollisionGrid';
import { createLineMask } from './createLineMask';
import { projectToScreen, type MapView } from './mapView';
import { projectPath } from './projectPath';
import type { ProjectedLine } from './projectShapes';
import { enclosesPoints } from './ringGeometry';

export interface LabelSize {
  readonly width: number;
  readonly height: number;
}

/** A marker's symbol or label that has a position on the screen. */
export interface Placement {
  readonly marker: MapMarker;
  readonly part: 'symbol' | 'label';
  readonly anchor: Point;
  readonly box: Box;
}

interface Candidate extends Omit<Placement, 'box'> {
  readonly priority: number;
}

const SIDE_DIRECTIONS: Record<LabelSide, Point> = {
  center: { x: 0, y: 0 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
  topLeft: { x: -1, y: -1 },
  topRight: { x: 1, y: -1 },
  bottomLeft: { x: -1, y: 1 },
  bottomRight: { x: 1, y: 1 },
};
const DEFAULT_SIDES: readonly LabelSide[] = ['bottom', 'right', 'left', 'top'];
const DEFAULT_GAPS_DP = [1];
/** Clear space between two labels. It absorbs the camera's movement between two placements. */
const LABEL_SPACING_DP = 5;
/** Distance from a label to the centre of a line that blocks labels. The mask's resolution adds up to 4 dp. */
const LINE_CLEARANCE_DP = 3;

/** In descending priority. The sort is stable, so a symbol precedes its own label. */
function listCandidates(markers: readonly MapMarker[], view: MapView): Candidate[] {
  const candidates: Candidate[] = [];
  for (const marker of markers) {
    const { symbol, label, priority } = marker;
    const anchor = projectToScreen(view.camera, marker.position);
    if (!containsPoint(view.screenBox, anchor)) continue;
    if (symbol) candidates.push({ marker, anchor, part: 'symbol', priority });
    if (label)
      candidates.push({ marker, anchor, part: 'label', priority: Math.min(priority, label.priority ?? priority) });
  }
  return candidates.sort((first, second) => second.priority - first.priority);
}

function computeLabelBox(anchor: Point, { width, height }: LabelSize, side: LabelSide, distanceDp: number): Box {
  const direction = SIDE_DIRECTIONS[side];
  const axisDistanceDp = direction.x !== 0 && direction.y !== 0 ? distanceDp * Math.SQRT1_2 : distanceDp;
  const center = {
    x: anchor.x + direction.x * (axisDistanceDp + width / 2),
    y: anchor.y + direction.y * (axisDistanceDp + height / 2),
  };
  return createCenteredBox(center, width, height);
}

function isEnclosed(box: Box, ring: readonly LatLon[], view: MapView): boolean {
  return projectPath(ring, false, view).some((points) => enclosesPoints(points, listCorners(box)));
}

/** Greedy decluttering. Returns the placements in descending priority; no label overlaps another placement. */
export function placeMarkers(
  markers: readonly MapMarker[],
  lines: readonly ProjectedLine[],
  view: MapView,
  measureLabel: (label: MapLabel) => LabelSize,
): Placement[] {
  const symbolGrid = createCollisionGrid();
  const labelGrid = createCollisionGrid();
  const blockingPolylines = lines.flatMap(({ line, polylines }) => (line.blocksLabels ? polylines : []));
  const lineMask = createLineMask(blockingPolylines, view.screenBox);
  const symbolBoxes = new Map<MapMarker, Box>();

  function placeSymbol({ marker, anchor }: Candidate): Box | null {
    const { symbol, collision = 'hide', spacing = 0 } = marker;
    const diameter = 2 * (symbol?.radius ?? 0);
    const box = createCenteredBox(anchor, diameter, diameter);
    const isObstructed = symbolGrid.hasCollision(expandBox(box, spacing)) || labelGrid.hasCollision(box);
    if (collision === 'hide' && isObstructed) return null;
    if (collision !== 'ignore') symbolGrid.insertBox(box);
    symbolBoxes.set(marker, box);
    return box;
  }

  function placeLabel({ marker, anchor }: Candidate): Box | null {
    const { symbol, label, spacing = 0 } = marker;
    const symbolBox = symbolBoxes.get(marker);
    if (!label || (symbol && !symbolBox)) return null;

    const size = measureLabel(label);
    const spacingDp = LABEL_SPACING_DP + (symbol ? 0 : spacing);
    for (const gapDp of label.gaps ?? DEFAULT_GAPS_DP) {
      for (const side of label.sides ?? (symbol ? DEFAULT_SIDES : ['center'])) {
        const box = computeLabelBox(anchor, size, side, (symbol?.radius ?? 0) + gapDp);
        if (symbolGrid.hasCollision(box, symbolBox) || labelGrid.hasCollision(expandBox(box, spacingDp))) continue;
        if (lineMask.crossesBox(expandBox(box, LINE_CLEARANCE_DP))) continue;
        if (label.enclosingRing && !isEnclosed(box, label.enclosingRing, view)) continue;
        labelGrid.insertBox(box);
        return box;
      }
    }
    return null;
  }

  return listCandidates(markers, view).flatMap((candidate) => {
    const { marker, part, anchor } = candidate;
    const box = part === 'symbol' ? placeSymbol(candidate) : placeLabel(candidate);
    return box ? [{ marker, part, anchor, box }] : [];
  });
}
