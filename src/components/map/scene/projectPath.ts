import { LRUCache } from 'lru-cache';

import { computeDestination, solveGeodesic } from '../../../domain/geodesy/geodesic';
import type { LatLon } from '../../../domain/geodesy/latLon';
import {
  computeWorldSizeDp,
  projectToWorld,
  unwrapWorldX,
  type Box,
  type Point,
} from '../../../domain/geodesy/mercator';
import { computePointsBox, listWorldCopies } from '../../../domain/math/boxGeometry';
import { rotatePoint } from '../camera/camera';
import type { MapView } from './mapView';

interface WorldPath {
  /** Continuous across the antimeridian, so `x` can lie outside [0, 1]. */
  readonly points: readonly Point[];
  readonly box: Box;
}

/** A 5 NM chord departs from its geodesic by under 3 m up to latitude 60°. */
const GEODESIC_CHORD_NM = 5;
const MAX_CHORDS_PER_GEODESIC = 128;
const MIN_VERTEX_SPACING_DP = 1.5;

const rhumbPathCache = new WeakMap<readonly LatLon[], WorldPath>();
const geodesicPathCache = new WeakMap<readonly LatLon[], WorldPath>();
/** Keyed by value, so that moving one waypoint solves only its two legs again. */
const geodesicVertexCache = new LRUCache<string, LatLon[]>({ max: 4000 });

function listIntermediatePositions(from: LatLon, to: LatLon): LatLon[] {
  const cacheKey = `${from.lat},${from.lon},${to.lat},${to.lon}`;
  const cachedPositions = geodesicVertexCache.get(cacheKey);
  if (cachedPositions) return cachedPositions;

  const { distanceNm, courseTrueDeg } = solveGeodesic(from, to);
  const chordCount = Math.min(MAX_CHORDS_PER_GEODESIC, Math.ceil(distanceNm / GEODESIC_CHORD_NM));
  const positions = Array.from({ length: Math.max(0, chordCount - 1) }, (_, chordIndex) =>
    computeDestination(from, courseTrueDeg, (distanceNm * (chordIndex + 1)) / chordCount),
  );
  geodesicVertexCache.set(cacheKey, positions);
  return positions;
}

function densifyGeodesics(path: readonly LatLon[]): LatLon[] {
  return path.flatMap((position, index) => {
    const previousPosition = path[index - 1];
    return previousPosition ? [...listIntermediatePositions(previousPosition, position), position] : [position];
  });
}

export function getWorldPath(path: readonly LatLon[], isGeodesic: boolean): WorldPath {
  const cache = isGeodesic ? geodesicPathCache : rhumbPathCache;
  const cachedPath = cache.get(path);
  if (cachedPath) return cachedPath;

  let previousX = 0.5;
  const points = (isGeodesic ? densifyGeodesics(path) : path).map((position) => {
    const { x, y } = projectToWorld(position);
    previousX = unwrapWorldX(x, previousX);
    return { x: previousX, y };
  });
  const worldPath = { points, box: computePointsBox(points) };
  cache.set(path, worldPath);
  return worldPath;
}

/** Returns the screen points of each copy of the path that the view shows, without vertices too close to see. */
export function projectPath(path: readonly LatLon[], isGeodesic: boolean, { camera, worldBox }: MapView): Point[][] {
  const { points, box } = getWorldPath(path, isGeodesic);
  const eastAxis = rotatePoint({ x: computeWorldSizeDp(camera.zoom), y: 0 }, -camera.headingDeg);

  return listWorldCopies(box, worldBox).map((copy) => {
    const worldOffset = Math.round(copy.left - box.left);
    const screenPoints: Point[] = [];
    let previous = { x: Infinity, y: Infinity };
    points.forEach((point, index) => {
      const east = point.x + worldOffset - camera.x;
      const south = point.y - camera.y;
      const x = camera.width / 2 + east * eastAxis.x - south * eastAxis.y;
      const y = camera.height / 2 + east * eastAxis.y + south * eastAxis.x;
      const spacingDp = Math.abs(x - previous.x) + Math.abs(y - previous.y);
      if (spacingDp < MIN_VERTEX_SPACING_DP && index < points.length - 1) return;
      previous = { x, y };
      screenPoints.push(previous);
    });
    return screenPoints;
  });
}
