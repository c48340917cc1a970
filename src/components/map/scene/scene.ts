import type { SkPaint, SkPath, SkPicture } from '@shopify/react-native-skia';

import type { Point } from '../../../domain/geodesy/mercator';
import type { Camera } from '../camera/camera';
import type { SceneVehicle } from './drawVehicle';

export interface ScenePath {
  readonly path: SkPath;
  readonly paint: SkPaint;
  /** In dp on the screen; null for a fill. */
  readonly strokeWidth: number | null;
}

export interface SceneLayer {
  readonly raster: SkPicture | null;
  readonly paths: readonly ScenePath[];
}

/** A picture of constant size. Its anchor moves with the map, and its offset is in screen dp. */
export interface SceneSprite {
  readonly picture: SkPicture;
  readonly x: number;
  readonly y: number;
  readonly offsetX: number;
  readonly offsetY: number;
  readonly bearingDeg: number | null;
}

/** Everything that the UI thread needs to draw a frame. Coordinates are the screen coordinates of `camera`. */
export interface Scene {
  readonly id: number;
  readonly camera: Camera;
  readonly layers: readonly SceneLayer[];
  readonly sprites: readonly SceneSprite[];
  readonly vehicle: SceneVehicle | null;
  readonly dragHandles: readonly HitShape[];
}

/** The area within `radius` dp of a polyline, or of a single point. */
export interface HitShape {
  readonly points: readonly Point[];
  readonly radius: number;
}
