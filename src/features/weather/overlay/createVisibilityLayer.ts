import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';

import type { MapLayerBuilder } from '../../../components/map';
import { flightCategoryColors } from '../../../config/theme';
import { projectBounds, unprojectFromWorld, type Box } from '../../../domain/geodesy/mercator';
import { listWorldCopies } from '../../../domain/math/boxGeometry';
import { VISIBILITY_LIMITS_KM } from '../../../domain/weather/flightCategory';
import { getForecastSampler } from '../../../domain/weather/forecastSampler';
import { getGridBounds } from '../../../domain/weather/gridExtent';
import type { ForecastGrid } from '../../../domain/weather/weatherSet';

const IMAGE_SIZE = 48;
const CHANNEL_COUNT = 4;
/** A category's colour is complete at its limit, and fades into the better category's up to this multiple of it. */
const BLEND_FACTOR = 1.25;

function createColorScale(): (visKm: number) => number[] {
  const convertToRgba = (color: string, opacity: number): number[] =>
    [...Skia.Color(color).slice(0, 3), opacity].map((channel) => channel * 255);
  const lifr = convertToRgba(flightCategoryColors.lifr, 0.36);
  const ifr = convertToRgba(flightCategoryColors.ifr, 0.27);
  const mvfr = convertToRgba(flightCategoryColors.mvfr, 0.27);
  const limitsKm = [VISIBILITY_LIMITS_KM.lifr, VISIBILITY_LIMITS_KM.ifr, VISIBILITY_LIMITS_KM.mvfr];
  return scaleLinear(
    limitsKm.flatMap((limitKm) => [limitKm, limitKm * BLEND_FACTOR]),
    [lifr, ifr, ifr, mvfr, mvfr, convertToRgba(flightCategoryColors.mvfr, 0)],
  ).clamp(true);
}

function computePixels(grid: ForecastGrid, { left, top, right, bottom }: Box, timeMs: number): Uint8Array {
  const sampleForecast = getForecastSampler(grid);
  const computeColor = createColorScale();
  const pixels = new Uint8Array(IMAGE_SIZE * IMAGE_SIZE * CHANNEL_COUNT);
  for (let row = 0; row < IMAGE_SIZE; row++) {
    const y = top + ((row + 0.5) / IMAGE_SIZE) * (bottom - top);
    for (let column = 0; column < IMAGE_SIZE; column++) {
      const { lat, lon } = unprojectFromWorld({ x: left + ((column + 0.5) / IMAGE_SIZE) * (right - left), y });
      const visKm = sampleForecast(lat, lon, 0, timeMs)?.visKm ?? null;
      if (visKm !== null) pixels.set(computeColor(visKm), (row * IMAGE_SIZE + column) * CHANNEL_COUNT);
    }
  }
  return pixels;
}

export function hasVisibility(grid: ForecastGrid): boolean {
  return grid.visKm.some((visKm) => visKm !== null);
}

/** Shades the area where the surface visibility is below VFR. */
export function createVisibilityLayer(grid: ForecastGrid, timeMs: number): MapLayerBuilder | null {
  if (!hasVisibility(grid)) return null;
  const worldBox = projectBounds(getGridBounds(grid));
  const imageInfo = {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const data = Skia.Data.fromBytes(computePixels(grid, worldBox, timeMs));
  const image = Skia.Image.MakeImage(imageInfo, data, IMAGE_SIZE * CHANNEL_COUNT);
  if (!image) return null;

  return (view) => ({
    drawRaster(canvas, projectBox) {
      const sourceRect = Skia.XYWHRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);
      for (const copy of listWorldCopies(worldBox, view.worldBox)) {
        canvas.drawImageRectOptions(image, sourceRect, projectBox(copy), FilterMode.Linear, MipmapMode.None);
      }
    },
  });
}
