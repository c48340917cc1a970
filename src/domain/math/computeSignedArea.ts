import type { Point } from '../geodesy/mercator';

/** The shoelace formula. The area is positive for a ring that is clockwise when y points down. */
export function computeSignedArea(ring: readonly Point[]): number {
  return ring.reduce((area, vertex, index) => {
    const next = ring[(index + 1) % ring.length] ?? vertex;
    return area + (vertex.x * next.y - next.x * vertex.y) / 2;
  }, 0);
}
