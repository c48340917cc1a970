import type { SKRSContext2D } from '@napi-rs/canvas';

import { chartColors } from '../../src/config/theme';
import type { AreaClass, ChartFeature, LineClass } from './chartFeature';

/** Line widths are given at this zoom, and change by `WIDTH_FACTOR_PER_ZOOM` for each level. */
const REFERENCE_ZOOM = 12;
const WIDTH_FACTOR_PER_ZOOM = 1.2;
const MIN_WIDTH_PX = 1;

interface DrawPass {
  readonly featureClass: AreaClass | LineClass;
  readonly color: string;
  readonly opacity: number;
  /** Omitted for a filled area. */
  readonly widthPx?: number;
  readonly minZoom?: number;
}

/** Bottom to top. */
const DRAW_PASSES: readonly DrawPass[] = [
  { featureClass: 'builtUpArea', color: chartColors.builtUpArea, opacity: 0.17 },
  { featureClass: 'stream', color: chartColors.water, opacity: 0.8, widthPx: 1.6, minZoom: 10 },
  { featureClass: 'river', color: chartColors.water, opacity: 1, widthPx: 3.2 },
  { featureClass: 'water', color: chartColors.water, opacity: 1 },
  { featureClass: 'stateBorder', color: chartColors.border, opacity: 0.45, widthPx: 4, minZoom: 3 },
  { featureClass: 'countryBorder', color: chartColors.border, opacity: 0.8, widthPx: 6 },
  { featureClass: 'minorRoad', color: chartColors.road, opacity: 0.5, widthPx: 1.2 },
  { featureClass: 'secondaryRoad', color: chartColors.road, opacity: 0.75, widthPx: 2, minZoom: 8 },
  { featureClass: 'primaryRoad', color: chartColors.roadCasing, opacity: 0.7, widthPx: 2.8, minZoom: 6 },
  { featureClass: 'highway', color: chartColors.roadCasing, opacity: 0.65, widthPx: 8, minZoom: 6 },
  { featureClass: 'highway', color: chartColors.highway, opacity: 1, widthPx: 5, minZoom: 6 },
  { featureClass: 'taxiway', color: chartColors.runway, opacity: 0.4, widthPx: 1.6, minZoom: 11 },
  { featureClass: 'runway', color: chartColors.runway, opacity: 1, widthPx: 5.5 },
];

function tracePaths(context: SKRSContext2D, paths: ChartFeature['paths']): void {
  context.beginPath();
  for (const path of paths) {
    path.forEach(({ x, y }, index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
  }
}

export function drawFeatures(context: SKRSContext2D, features: readonly ChartFeature[], zoom: number): void {
  context.lineJoin = 'round';
  for (const { featureClass, color, opacity, widthPx, minZoom = 0 } of DRAW_PASSES) {
    if (zoom < minZoom) continue;
    const passFeatures = features.filter((feature) => feature.featureClass === featureClass);
    context.globalAlpha = opacity;
    if (widthPx === undefined) {
      context.fillStyle = color;
      for (const { paths } of passFeatures) {
        tracePaths(context, paths);
        context.fill('evenodd');
      }
    } else {
      context.strokeStyle = color;
      context.lineWidth = Math.max(MIN_WIDTH_PX, widthPx * WIDTH_FACTOR_PER_ZOOM ** (zoom - REFERENCE_ZOOM));
      tracePaths(
        context,
        passFeatures.flatMap(({ paths }) => paths),
      );
      context.stroke();
    }
  }
}
