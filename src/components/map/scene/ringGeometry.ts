import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Point } from '../../../domain/geodesy/mercator';
import { computeSignedArea } from '../../../domain/math/computeSignedArea';

const MIN_MITER_DIVISOR = 0.5;

function getCyclicVertex(ring: readonly Point[], index: number): Point {
  return ring[(index + ring.length) % ring.length] ?? { x: 0, y: 0 };
}

/** Returns the ring clockwise and without a repeated closing vertex. */
export function normalizeRing(ring: readonly Point[]): Point[] {
  const [first, last] = [getCyclicVertex(ring, 0), getCyclicVertex(ring, -1)];
  const openRing = ring.slice(0, first.x === last.x && first.y === last.y ? -1 : undefined);
  return computeSignedArea(openRing) >= 0 ? openRing : openRing.reverse();
}

export function closeRing(ring: readonly Point[]): Point[] {
  return [...ring, ...ring.slice(0, 1)];
}

function computeInwardNormal(from: Point, to: Point): Point {
  const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
  return { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
}

/** Offsets a clockwise ring inwards by `distance`. The miter of a sharp corner is limited. */
export function insetRing(ring: readonly Point[], distance: number): Point[] {
  return ring.map((vertex, index) => {
    const before = computeInwardNormal(getCyclicVertex(ring, index - 1), vertex);
    const after = computeInwardNormal(vertex, getCyclicVertex(ring, index + 1));
    const scale = distance / Math.max(MIN_MITER_DIVISOR, 1 + before.x * after.x + before.y * after.y);
    return { x: vertex.x + (before.x + after.x) * scale, y: vertex.y + (before.y + after.y) * scale };
  });
}

export function enclosesPoints(ring: readonly Point[], points: readonly Point[]): boolean {
  if (ring.length < 3) return false;
  const coordinates = [closeRing(ring).map(({ x, y }) => [x, y])];
  return points.every(({ x, y }) => booleanPointInPolygon([x, y], { type: 'Polygon', coordinates }));
}
