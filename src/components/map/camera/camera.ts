import { normalizeBearingDeg, normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from '../../../domain/geodesy/angles';
import { computeWorldSizeDp, TILE_SIZE_DP, unwrapWorldX, type Point } from '../../../domain/geodesy/mercator';

/** `x` and `y` are the world coordinates at the centre of a canvas of `width` by `height` dp. */
export interface Camera extends Point {
  readonly zoom: number;
  /** True bearing of the top of the canvas. */
  readonly headingDeg: number;
  readonly width: number;
  readonly height: number;
}

const MAX_ZOOM = 18;

/** Rotates clockwise on the screen, whose y axis points down. */
export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  'worklet';
  const cos = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Projects the copy of `worldPoint` that is nearest to the camera. */
export function convertWorldToScreen(camera: Camera, worldPoint: Point): Point {
  'worklet';
  const worldSizeDp = computeWorldSizeDp(camera.zoom);
  const offset = rotatePoint(
    { x: unwrapWorldX(worldPoint.x, camera.x) - camera.x, y: worldPoint.y - camera.y },
    -camera.headingDeg,
  );
  return { x: camera.width / 2 + offset.x * worldSizeDp, y: camera.height / 2 + offset.y * worldSizeDp };
}

export function convertScreenToWorld(camera: Camera, screenPoint: Point): Point {
  'worklet';
  const worldSizeDp = computeWorldSizeDp(camera.zoom);
  const offset = rotatePoint(
    { x: screenPoint.x - camera.width / 2, y: screenPoint.y - camera.height / 2 },
    camera.headingDeg,
  );
  return { x: camera.x + offset.x / worldSizeDp, y: camera.y + offset.y / worldSizeDp };
}

/** Translates the camera so that `worldPoint` is drawn at `screenPoint`. */
export function anchorCamera(camera: Camera, worldPoint: Point, screenPoint: Point): Camera {
  'worklet';
  const currentPoint = convertScreenToWorld(camera, screenPoint);
  return { ...camera, x: camera.x + worldPoint.x - currentPoint.x, y: camera.y + worldPoint.y - currentPoint.y };
}

/** At the minimum zoom one copy of the world covers the longer side of the canvas. */
export function clampZoom({ width, height }: Camera, zoom: number): number {
  'worklet';
  const minZoom = Math.log2(Math.max(width, height, TILE_SIZE_DP) / TILE_SIZE_DP);
  return Math.max(minZoom, Math.min(MAX_ZOOM, zoom));
}

/** Wraps `x` and the heading, and limits the zoom and `y` so that the world covers a north-up canvas. */
export function normalizeCamera(camera: Camera): Camera {
  'worklet';
  const zoom = clampZoom(camera, camera.zoom);
  const minY = camera.height / 2 / computeWorldSizeDp(zoom);
  return {
    ...camera,
    x: camera.x - Math.floor(camera.x),
    y: Math.max(minY, Math.min(1 - minY, camera.y)),
    zoom,
    headingDeg: normalizeBearingDeg(camera.headingDeg),
  };
}

/** Moves the map by `offset` dp. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  return anchorCamera(camera, camera, { x: camera.width / 2 + offset.x, y: camera.height / 2 + offset.y });
}

export function zoomCamera(camera: Camera, zoomChange: number, focalPoint: Point): Camera {
  'worklet';
  const zoom = clampZoom(camera, camera.zoom + zoomChange);
  return anchorCamera({ ...camera, zoom }, convertScreenToWorld(camera, focalPoint), focalPoint);
}

export function rotateCamera(camera: Camera, headingChangeDeg: number, focalPoint: Point): Camera {
  'worklet';
  const headingDeg = camera.headingDeg + headingChangeDeg;
  return anchorCamera({ ...camera, headingDeg }, convertScreenToWorld(camera, focalPoint), focalPoint);
}

/** Interpolates by the shorter arcs. A world point that both cameras draw at `focalPoint` stays there. */
export function interpolateCamera(from: Camera, to: Camera, focalPoint: Point, progress: number): Camera {
  'worklet';
  const zoomChange = to.zoom - from.zoom;
  // Translating in proportion to the visible extent keeps the destination on screen during a large zoom.
  const travelFraction =
    Math.abs(zoomChange) < 0.01 ? progress : (1 - 2 ** (-zoomChange * progress)) / (1 - 2 ** -zoomChange);
  const start = convertScreenToWorld(from, focalPoint);
  const end = convertScreenToWorld(to, focalPoint);
  const worldPoint = {
    x: start.x + (unwrapWorldX(end.x, start.x) - start.x) * travelFraction,
    y: start.y + (end.y - start.y) * travelFraction,
  };
  const headingDeg = from.headingDeg + normalizeSignedAngleDeg(to.headingDeg - from.headingDeg) * progress;
  return anchorCamera({ ...to, zoom: from.zoom + zoomChange * progress, headingDeg }, worldPoint, focalPoint);
}
