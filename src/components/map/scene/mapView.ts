import { normalizeSignedAngleDeg } from '../../../domain/geodesy/angles';
import type { BoundingBox } from '../../../domain/geodesy/boundingBox';
import type { LatLon } from '../../../domain/geodesy/latLon';
import {
  computeDpPerNm,
  projectToWorld,
  unprojectFromWorld,
  type Box,
  type Point,
} from '../../../domain/geodesy/mercator';
import { computePointsBox, expandBox, listCorners } from '../../../domain/math/boxGeometry';
import { convertScreenToWorld, convertWorldToScreen, type Camera } from '../camera/camera';

/**
 * A snapshot of the camera that layers are built for. Its screen coordinates are the scene's local coordinates:
 * they stay small at every zoom, so Skia's 32-bit floats represent them exactly enough.
 */
export interface MapView {
  readonly camera: Camera;
  readonly zoom: number;
  readonly dpPerNm: number;
  readonly isNight: boolean;
  /** The canvas plus the margin that can be panned into before the next view, in three coordinate systems. */
  readonly screenBox: Box;
  readonly worldBox: Box;
  readonly bounds: BoundingBox;
}

const VIEW_MARGIN_DP = 224;
const MAX_PAN_DP = 96;
const MAX_ZOOM_CHANGE = 0.2;
const MAX_HEADING_CHANGE_DEG = 4;

function unprojectBox({ left, top, right, bottom }: Box): BoundingBox {
  const { lat: north, lon: west } = unprojectFromWorld({ x: left, y: top });
  const { lat: south, lon: east } = unprojectFromWorld({ x: right, y: bottom });
  return right - left >= 1 ? { west: -180, south, east: 180, north } : { west, south, east, north };
}

export function createMapView(camera: Camera, isNight: boolean): MapView {
  const screenBox = expandBox({ left: 0, top: 0, right: camera.width, bottom: camera.height }, VIEW_MARGIN_DP);
  const worldBox = computePointsBox(listCorners(screenBox).map((corner) => convertScreenToWorld(camera, corner)));
  return {
    camera,
    zoom: camera.zoom,
    dpPerNm: computeDpPerNm(camera.y, camera.zoom),
    isNight,
    screenBox,
    worldBox,
    bounds: unprojectBox(worldBox),
  };
}

export function projectToScreen(camera: Camera, position: LatLon): Point {
  return convertWorldToScreen(camera, projectToWorld(position));
}

export function unprojectFromScreen(camera: Camera, screenPoint: Point): LatLon {
  'worklet';
  return unprojectFromWorld(convertScreenToWorld(camera, screenPoint));
}

/** Returns how far `camera` has moved from `viewCamera`, as a fraction of the movement that requires a new view. */
export function computeViewDeviation(viewCamera: Camera, camera: Camera): number {
  'worklet';
  if (camera.width !== viewCamera.width || camera.height !== viewCamera.height) return Infinity;

  const viewCenter = convertWorldToScreen(camera, viewCamera);
  return Math.max(
    Math.hypot(viewCenter.x - camera.width / 2, viewCenter.y - camera.height / 2) / MAX_PAN_DP,
    Math.abs(camera.zoom - viewCamera.zoom) / MAX_ZOOM_CHANGE,
    Math.abs(normalizeSignedAngleDeg(camera.headingDeg - viewCamera.headingDeg)) / MAX_HEADING_CHANGE_DEG,
  );
}
