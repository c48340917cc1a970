import simplify from 'simplify-js';

import { normalizeBearingDeg, normalizeSignedAngleDeg } from '../../../src/domain/geodesy/angles';
import { computeDestination, solveGeodesic } from '../../../src/domain/geodesy/geodesic';
import type { LatLon } from '../../../src/domain/geodesy/latLon';
import { createPosition, parseNumber, sliceColumns } from '../fieldParsers';
import { parseCifpPosition } from './cifpFields';

/** A chord of this angle lies within 20 m of an arc with a radius of 30 NM. */
const MAX_ARC_STEP_DEG = 3;
/** Longer edges are divided, so that it does not matter whether a consumer takes them as geodesics or rhumb lines. */
const MAX_EDGE_NM = 10;
/** About 10 m. Some boundaries follow a road with hundreds of points that are metres apart. */
const SIMPLIFICATION_TOLERANCE_DEG = 0.0001;

/** Returns `ceil(stepCount)` evenly spaced fractions from 0 up to, but not including, 1. */
function listFractions(stepCount: number): number[] {
  const length = Math.max(1, Math.ceil(stepCount));
  return Array.from({ length }, (_, index) => index / length);
}

function expandCircle(line: string): LatLon[] {
  const center = parseCifpPosition(line, 52);
  const radiusNm = parseNumber('arc distance', sliceColumns(line, 71, 74)) / 10;
  return listFractions(360 / MAX_ARC_STEP_DEG).map((fraction) => computeDestination(center, 360 * fraction, radiusNm));
}

/** The published radius is rounded to 0.1 NM, so the radius is interpolated between the two end points instead. */
function expandArc(center: LatLon, start: LatLon, end: LatLon, direction: 1 | -1): LatLon[] {
  const startRadial = solveGeodesic(center, start);
  const endRadial = solveGeodesic(center, end);
  const sweepDeg = normalizeBearingDeg(direction * (endRadial.courseTrueDeg - startRadial.courseTrueDeg));
  return listFractions(sweepDeg / MAX_ARC_STEP_DEG).map((fraction) => {
    const radiusNm = startRadial.distanceNm + fraction * (endRadial.distanceNm - startRadial.distanceNm);
    return computeDestination(center, startRadial.courseTrueDeg + direction * sweepDeg * fraction, radiusNm);
  });
}

function expandGreatCircle(start: LatLon, end: LatLon): LatLon[] {
  const { distanceNm, courseTrueDeg } = solveGeodesic(start, end);
  return listFractions(distanceNm / MAX_EDGE_NM).map((fraction) =>
    computeDestination(start, courseTrueDeg, distanceNm * fraction),
  );
}

/** Returns the positions from a record's point up to, but not including, the next record's. */
function expandEdge(line: string, nextLine: string): LatLon[] {
  const edgeType = sliceColumns(line, 31);
  if (edgeType === 'C') return expandCircle(line);
  const start = parseCifpPosition(line, 33);
  const end = parseCifpPosition(nextLine, 33);
  switch (edgeType) {
    case 'G':
      return expandGreatCircle(start, end);
    case 'H':
      return [start];
    case 'L':
    case 'R':
      return expandArc(parseCifpPosition(line, 52), start, end, edgeType === 'R' ? 1 : -1);
    default:
      throw new RangeError(`the boundary type must be C, G, H, L or R, got ${JSON.stringify(edgeType)}`);
  }
}

function subdivideEdge(start: LatLon, end: LatLon): LatLon[] {
  return listFractions(solveGeodesic(start, end).distanceNm / MAX_EDGE_NM).map((fraction) => {
    const lon = start.lon + fraction * normalizeSignedAngleDeg(end.lon - start.lon);
    return createPosition(start.lat + fraction * (end.lat - start.lat), normalizeSignedAngleDeg(lon));
  });
}

/** Expands the `UC` or `UR` records of one ring into a closed polygon. */
export function parseCifpBoundary(ringLines: readonly string[]): LatLon[] {
  const positions = ringLines.flatMap((line, index) =>
    expandEdge(line, ringLines[(index + 1) % ringLines.length] ?? line),
  );
  const closedRing = [...positions, ...positions.slice(0, 1)].map(({ lat, lon }) => ({ x: lon, y: lat }));
  return simplify(closedRing, SIMPLIFICATION_TOLERANCE_DEG, true)
    .map(({ x, y }) => ({ lat: y, lon: x }))
    .flatMap((position, index, corners) => subdivideEdge(position, corners[index + 1] ?? position));
}
