import type { TracePoint } from './trace';

/** Bounds the points that are copied, and projected again by the map, when a trace grows by one. */
const MAX_CHUNK_POINT_COUNT = 256;

export type TracePath = readonly (readonly TracePoint[])[];

/** Splits at every gap. */
export function splitIntoSegments<Point extends TracePoint>(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    const lastSegment = segments.at(-1);
    if (lastSegment && !point.isAfterGap) lastSegment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** Only the last chunk changes identity. Consecutive chunks share a point unless a gap separates them. */
export function appendToPath(path: TracePath, point: TracePoint): TracePath {
  const lastChunk = path.at(-1);
  if (!lastChunk || point.isAfterGap) return [...path, [point]];
  if (lastChunk.length >= MAX_CHUNK_POINT_COUNT) return [...path, [...lastChunk.slice(-1), point]];
  return [...path.slice(0, -1), [...lastChunk, point]];
}
