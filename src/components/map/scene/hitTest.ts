import type { Point } from '../../../domain/geodesy/mercator';
import { convertScreenToWorld, convertWorldToScreen, type Camera } from '../camera/camera';
import type { MapTarget } from '../mapLayer';
import type { Placement } from './placeMarkers';
import type { ProjectedLine, ProjectedPolygon } from './projectShapes';
import { enclosesPoints } from './ringGeometry';
import type { HitShape } from './scene';

export interface HitArea {
  readonly shape: HitShape;
  readonly target: MapTarget;
  readonly isDraggable: boolean;
}

/** Half of the 44 dp touch target. */
const SYMBOL_HIT_RADIUS_DP = 22;
const LINE_HIT_RADIUS_DP = 12;
const LABEL_HIT_MARGIN_DP = 4;

function computeSegmentDistance(point: Point, from: Point, to: Point): number {
  'worklet';
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const projection = ((point.x - from.x) * deltaX + (point.y - from.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(point.x - from.x - fraction * deltaX, point.y - from.y - fraction * deltaY);
}

/** Returns the indexes of the shapes that contain `point`: single points before polylines, then nearest first. */
export function findHitIndexes(shapes: readonly HitShape[], point: Point): number[] {
  'worklet';
  const hits: { shapeIndex: number; rank: number }[] = [];
  shapes.forEach(({ points, radius }, shapeIndex) => {
    const distance = points.reduce(
      (minimum, to, index) => Math.min(minimum, computeSegmentDistance(point, points[index - 1] ?? to, to)),
      Infinity,
    );
    if (distance <= radius) hits.push({ shapeIndex, rank: distance + (points.length > 1 ? SYMBOL_HIT_RADIUS_DP : 0) });
  });
  return hits.sort((first, second) => first.rank - second.rank).map(({ shapeIndex }) => shapeIndex);
}

/** Converts a point on the screen of `camera` to the coordinates of a scene built for `sceneCamera`. */
export function convertScreenToScene(camera: Camera, sceneCamera: Camera, screenPoint: Point): Point {
  'worklet';
  return convertWorldToScreen(sceneCamera, convertScreenToWorld(camera, screenPoint));
}

function createPlacementShape({ part, anchor, box }: Placement): HitShape {
  if (part === 'symbol') return { points: [anchor], radius: SYMBOL_HIT_RADIUS_DP };

  const halfHeight = (box.bottom - box.top) / 2;
  const points = [box.left + halfHeight, box.right - halfHeight].map((x) => ({ x, y: box.top + halfHeight }));
  return { points, radius: halfHeight + LABEL_HIT_MARGIN_DP };
}

export function listHitAreas(placements: readonly Placement[], lines: readonly ProjectedLine[]): HitArea[] {
  const hitAreas: HitArea[] = [];
  for (const placement of placements) {
    const { target, isDraggable = false } = placement.marker;
    if (!target) continue;
    hitAreas.push({
      shape: createPlacementShape(placement),
      target,
      isDraggable: isDraggable && placement.part === 'symbol',
    });
  }
  for (const { line, polylines } of lines) {
    const { target, isDraggable = false } = line;
    if (!target) continue;
    polylines.forEach((points) =>
      hitAreas.push({ shape: { points, radius: LINE_HIT_RADIUS_DP }, target, isDraggable }),
    );
  }
  return hitAreas;
}

/** Returns each target at `point` once: symbols, then labels and lines, then the polygons that contain it. */
export function findTargets(
  hitAreas: readonly HitArea[],
  polygons: readonly ProjectedPolygon[],
  point: Point,
): MapTarget[] {
  const shapes = hitAreas.map(({ shape }) => shape);
  const targets = [
    ...findHitIndexes(shapes, point).map((index) => hitAreas[index]?.target),
    ...polygons.filter(({ interior }) => enclosesPoints(interior, [point])).map(({ polygon }) => polygon.target),
  ];
  return [...new Set(targets)].filter((target) => target !== undefined);
}
