import { StrokeCap, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import { computeDpPerNm } from '../../../domain/geodesy/mercator';
import { convertWorldToScreen, type Camera } from '../camera/camera';
import type { MapPose } from '../camera/cameraMotion';
import type { MapLabel, MapStroke, MapSymbol } from '../mapLayer';
import { createStrokePaint } from './paints';

/** A part of the line that extends ahead of the vehicle along its track. */
export interface TrackVectorSegment {
  readonly fromNm: number;
  readonly toNm: number;
  readonly stroke: MapStroke;
}

export interface MapVehicle {
  /** Drawn with its up direction along the track. */
  readonly symbol: MapSymbol;
  /** Drawn in order. */
  readonly trackVector?: readonly TrackVectorSegment[];
  readonly rangeRing?: { readonly radiusNm: number; readonly stroke: MapStroke; readonly label: MapLabel };
}

export interface SceneVehicle {
  readonly picture: SkPicture;
  readonly trackVector: readonly TrackVectorSegment[];
  readonly rangeRing: { readonly radiusNm: number; readonly stroke: MapStroke; readonly label: SkPicture } | null;
}

export function drawVehicle(canvas: SkCanvas, vehicle: SceneVehicle, pose: MapPose, camera: Camera): void {
  'worklet';
  const { x, y } = convertWorldToScreen(camera, pose);
  const dpPerNm = computeDpPerNm(pose.y, camera.zoom);
  canvas.save();
  canvas.translate(x, y);

  if (vehicle.rangeRing) {
    const radiusDp = vehicle.rangeRing.radiusNm * dpPerNm;
    const paint = createStrokePaint(vehicle.rangeRing.stroke);
    canvas.drawCircle(0, 0, radiusDp, paint);
    paint.dispose();
    canvas.save();
    canvas.translate(-radiusDp, 0);
    canvas.drawPicture(vehicle.rangeRing.label);
    canvas.restore();
  }

  canvas.rotate(pose.trackTrueDeg - camera.headingDeg, 0, 0);
  for (const { fromNm, toNm, stroke } of vehicle.trackVector) {
    const paint = createStrokePaint(stroke);
    paint.setStrokeCap(StrokeCap.Butt);
    canvas.drawLine(0, -fromNm * dpPerNm, 0, -toNm * dpPerNm, paint);
    paint.dispose();
  }
  canvas.drawPicture(vehicle.picture);
  canvas.restore();
}
