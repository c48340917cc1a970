import { Skia, type SkPath, type SkPicture } from '@shopify/react-native-skia';

import { computeWorldSizeDp } from '../../../domain/geodesy/mercator';
import type { MapStroke, RasterDrawer } from '../mapLayer';
import type { MapView } from './mapView';
import { createFillPaint, createStrokePaint } from './paints';
import type { Polyline, ProjectedShapes } from './projectShapes';
import { recordPicture } from './recordPicture';
import type { SceneLayer, ScenePath } from './scene';

/** A style is a fill colour or a stroke. */
type StyledPolylines = readonly [style: string | MapStroke | undefined, polylines: readonly Polyline[]];

function buildPath(polylines: readonly Polyline[], isClosed: boolean): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const polyline of polylines) {
    if (polyline.length > 1) builder.addPoly([...polyline], isClosed);
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Merges the shapes of each style into one path, so that a frame costs one draw call per style. */
function compileBatches(shapes: readonly StyledPolylines[]): ScenePath[] {
  const batches = new Map<string, { style: string | MapStroke; polylines: Polyline[] }>();
  for (const [style, polylines] of shapes) {
    if (!style) continue;
    const styleKey = typeof style === 'string' ? style : `${style.color} ${style.width} ${style.dash}`;
    const batch = batches.get(styleKey) ?? { style, polylines: [] };
    batch.polylines.push(...polylines);
    batches.set(styleKey, batch);
  }
  return [...batches.values()].map(({ style, polylines }) =>
    typeof style === 'string'
      ? { path: buildPath(polylines, true), paint: createFillPaint(style), strokeWidth: null }
      : { path: buildPath(polylines, false), paint: createStrokePaint(style), strokeWidth: style.width },
  );
}

function recordRaster(drawRaster: RasterDrawer, { camera }: MapView): SkPicture {
  const worldSizeDp = computeWorldSizeDp(camera.zoom);
  return recordPicture((canvas) => {
    canvas.translate(camera.width / 2, camera.height / 2);
    canvas.rotate(-camera.headingDeg, 0, 0);
    drawRaster(canvas, ({ left, top, right, bottom }) => ({
      x: (left - camera.x) * worldSizeDp,
      y: (top - camera.y) * worldSizeDp,
      width: (right - left) * worldSizeDp,
      height: (bottom - top) * worldSizeDp,
    }));
  });
}

/** The caller releases the result with `disposeSceneLayers`. */
export function compileLayer(
  drawRaster: RasterDrawer | undefined,
  { polygons, lines }: ProjectedShapes,
  view: MapView,
): SceneLayer {
  return {
    raster: drawRaster ? recordRaster(drawRaster, view) : null,
    paths: [
      ...compileBatches(polygons.map(({ polygon, interior }) => [polygon.fillColor, [interior]])),
      ...compileBatches(polygons.map(({ polygon, bands }) => [polygon.innerBand, bands])),
      ...compileBatches(polygons.map(({ polygon, outlines }) => [polygon.stroke, outlines])),
      ...compileBatches(lines.map(({ line, polylines }) => [line.casing, polylines])),
      ...compileBatches(lines.map(({ line, polylines }) => [line.stroke, polylines])),
    ],
  };
}

/** Runs on the UI thread after the layers have left the scene, so no frame can be drawing them. */
export function disposeSceneLayers(layers: readonly SceneLayer[]): void {
  'worklet';
  for (const { raster, paths } of layers) {
    raster?.dispose();
    for (const { path, paint } of paths) {
      path.dispose();
      paint.dispose();
    }
  }
}
