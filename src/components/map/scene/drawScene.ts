import type { SkCanvas } from '@shopify/react-native-skia';

import { containsPoint, expandBox } from '../../../domain/math/boxGeometry';
import { convertWorldToScreen, rotatePoint, type Camera } from '../camera/camera';
import type { Scene } from './scene';

/** Exceeds half the width of the longest label. */
const SPRITE_CULL_MARGIN_DP = 120;

function drawLayers(canvas: SkCanvas, scene: Scene, camera: Camera): void {
  'worklet';
  const origin = convertWorldToScreen(camera, scene.camera);
  const scale = 2 ** (camera.zoom - scene.camera.zoom);
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.rotate(scene.camera.headingDeg - camera.headingDeg, 0, 0);
  canvas.scale(scale, scale);
  canvas.translate(-scene.camera.width / 2, -scene.camera.height / 2);
  for (const { raster, paths } of scene.layers) {
    if (raster) canvas.drawPicture(raster);
    for (const { path, paint, strokeWidth } of paths) {
      if (strokeWidth !== null) paint.setStrokeWidth(strokeWidth / scale);
      canvas.drawPath(path, paint);
    }
  }
  canvas.restore();
}

function drawSprites(canvas: SkCanvas, scene: Scene, camera: Camera): void {
  'worklet';
  const origin = convertWorldToScreen(camera, scene.camera);
  const scale = 2 ** (camera.zoom - scene.camera.zoom);
  const xAxis = rotatePoint({ x: scale, y: 0 }, scene.camera.headingDeg - camera.headingDeg);
  const cullBox = expandBox({ left: 0, top: 0, right: camera.width, bottom: camera.height }, SPRITE_CULL_MARGIN_DP);

  for (const sprite of scene.sprites) {
    const sceneX = sprite.x - scene.camera.width / 2;
    const sceneY = sprite.y - scene.camera.height / 2;
    const center = {
      x: origin.x + sceneX * xAxis.x - sceneY * xAxis.y + sprite.offsetX,
      y: origin.y + sceneX * xAxis.y + sceneY * xAxis.x + sprite.offsetY,
    };
    if (!containsPoint(cullBox, center)) continue;

    canvas.save();
    canvas.translate(center.x, center.y);
    if (sprite.bearingDeg !== null) canvas.rotate(sprite.bearingDeg - camera.headingDeg, 0, 0);
    canvas.drawPicture(sprite.picture);
    canvas.restore();
  }
}

/** Draws a scene through the live camera, which can differ from the camera that the scene was built for. */
export function drawScene(canvas: SkCanvas, scene: Scene, camera: Camera): void {
  'worklet';
  drawLayers(canvas, scene, camera);
  drawSprites(canvas, scene, camera);
}
