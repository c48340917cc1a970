import type { EnvelopeVertex, LateralEnvelope } from '../aircraft/loadingData';
import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import { clampNumber } from '../math/clampNumber';

/** A point within this distance of an edge, in the unit of either axis, is on the edge. */
const EDGE_TOLERANCE = 1e-5;

/** `x` is the arm that the envelope limits; `y` is the weight, or the longitudinal arm of a lateral envelope. */
export interface PolygonPoint {
  readonly x: number;
  readonly y: number;
}

export type PolygonPosition = 'inside' | 'left' | 'right' | 'above' | 'below';

export const getEnvelopePolygon = memoizeByIdentity((envelope: readonly EnvelopeVertex[]): readonly PolygonPoint[] =>
  envelope.map(({ armM, weightKg }) => ({ x: armM, y: weightKg })),
);

export const getLateralPolygon = memoizeByIdentity((envelope: LateralEnvelope): readonly PolygonPoint[] =>
  envelope.vertices.map((vertex) => ({ x: vertex.lateralArmM, y: 'armM' in vertex ? vertex.armM : vertex.weightKg })),
);

/** Ray casting that counts an edge as inside, and otherwise names the side of the nearest edge at the same `y`. */
export function locateInPolygon(polygon: readonly PolygonPoint[], x: number, y: number): PolygonPosition {
  let isInside = false;
  let nearestOffsetX = Infinity;
  let start = polygon[polygon.length - 1];
  if (!start) throw new RangeError('polygon must have at least one vertex');

  for (const end of polygon) {
    if (!isBeyondEdge(start, end, y)) {
      const offsetX = x - findNearestEdgeX(start, end, x, y);
      if (Math.abs(offsetX) <= EDGE_TOLERANCE) return 'inside';
      if (Math.abs(offsetX) < Math.abs(nearestOffsetX)) nearestOffsetX = offsetX;
      const isCrossed = start.y > y !== end.y > y;
      if (isCrossed && offsetX < 0) isInside = !isInside;
    }
    start = end;
  }

  if (isInside) return 'inside';
  if (nearestOffsetX === Infinity) return y > start.y ? 'above' : 'below';
  return nearestOffsetX < 0 ? 'left' : 'right';
}

/** Returns the least and the greatest `x` of the polygon's outline at `y`, or null when it does not reach `y`. */
export function computePolygonSpan(polygon: readonly PolygonPoint[], y: number): { minX: number; maxX: number } | null {
  const edgeXs = polygon.flatMap((end, index) => {
    const start = polygon.at(index - 1) ?? end;
    if (isBeyondEdge(start, end, y)) return [];
    return [start.x, end.x].map((x) => findNearestEdgeX(start, end, x, y));
  });
  return edgeXs.length === 0 ? null : { minX: Math.min(...edgeXs), maxX: Math.max(...edgeXs) };
}

function isBeyondEdge(start: PolygonPoint, end: PolygonPoint, y: number): boolean {
  const isAboveEdge = y > start.y + EDGE_TOLERANCE && y > end.y + EDGE_TOLERANCE;
  const isBelowEdge = y < start.y - EDGE_TOLERANCE && y < end.y - EDGE_TOLERANCE;
  return isAboveEdge || isBelowEdge;
}

function findNearestEdgeX(start: PolygonPoint, end: PolygonPoint, x: number, y: number): number {
  const lineX = start.y === end.y ? x : start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
  return clampNumber(lineX, Math.min(start.x, end.x), Math.max(start.x, end.x));
}
