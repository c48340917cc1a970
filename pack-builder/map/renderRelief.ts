import { createCanvas } from '@napi-rs/canvas';

import { chartColors } from '../../src/config/theme';
import { TILE_IMAGE_SIZE_PX } from '../../src/domain/packs/tileSource';
import type { TileTerrain } from './readTileTerrain';

const TINT_COUNT = 512;
const METRES_PER_TINT = 10;
/** Shades on each side of level ground. */
const SHADE_COUNT = 128;
const MAX_SHADOW_OPACITY = 0.56;
const MAX_HIGHLIGHT_OPACITY = 0.85;

/** Returns RGBA pixels with one column per elevation tint and one row per shade, darkest first. */
function createPalette(): Uint32Array {
  const rowCount = 2 * SHADE_COUNT + 1;
  const context = createCanvas(TINT_COUNT, rowCount).getContext('2d');
  const tints = context.createLinearGradient(0, 0, TINT_COUNT, 0);
  for (const { elevationM, color } of chartColors.elevationTints)
    tints.addColorStop(elevationM / METRES_PER_TINT / TINT_COUNT, color);
  context.fillStyle = tints;
  context.fillRect(0, 0, TINT_COUNT, rowCount);

  for (let row = 0; row < rowCount; row++) {
    const illumination = row / SHADE_COUNT - 1;
    context.fillStyle = illumination < 0 ? chartColors.hillshadeShadow : chartColors.hillshadeHighlight;
    context.globalAlpha = illumination < 0 ? -illumination * MAX_SHADOW_OPACITY : illumination * MAX_HIGHLIGHT_OPACITY;
    context.fillRect(0, row, TINT_COUNT, 1);
  }
  return new Uint32Array(context.getImageData(0, 0, TINT_COUNT, rowCount).data.slice().buffer);
}

const PALETTE = createPalette();

/** Interpolates `values`, which has the terrain's shape, bilinearly at each pixel. */
function resampleToPixels(values: Float32Array, { columnCount, pixelRows, pixelColumns }: TileTerrain): Float32Array {
  const pixelValues = new Float32Array(TILE_IMAGE_SIZE_PX ** 2);
  const rowValues = new Float32Array(columnCount);
  pixelRows.forEach((row, pixelY) => {
    const rowOffset = Math.floor(row) * columnCount;
    const rowFraction = row - Math.floor(row);
    for (let column = 0; column < columnCount; column++) {
      const upperValue = values[rowOffset + column] ?? 0;
      rowValues[column] = upperValue + rowFraction * ((values[rowOffset + columnCount + column] ?? 0) - upperValue);
    }
    for (let pixelX = 0; pixelX < pixelColumns.length; pixelX++) {
      const column = pixelColumns[pixelX] ?? 0;
      const leftColumn = Math.floor(column);
      const leftValue = rowValues[leftColumn] ?? 0;
      pixelValues[pixelY * pixelColumns.length + pixelX] =
        leftValue + (column - leftColumn) * ((rowValues[leftColumn + 1] ?? 0) - leftValue);
    }
  });
  return pixelValues;
}

/** Returns the RGBA pixels of the tinted and shaded terrain. */
export function renderRelief(terrain: TileTerrain): Uint8ClampedArray {
  const elevationsM = resampleToPixels(new Float32Array(terrain.elevationsM), terrain);
  const illumination = resampleToPixels(terrain.illumination, terrain);
  const pixels = new Uint32Array(elevationsM.length);
  for (let index = 0; index < pixels.length; index++) {
    const tintIndex = Math.min(TINT_COUNT - 1, Math.max(0, Math.floor((elevationsM[index] ?? 0) / METRES_PER_TINT)));
    const shadeIndex = Math.floor(((illumination[index] ?? 0) + 1) * SHADE_COUNT + 0.5);
    pixels[index] = PALETTE[shadeIndex * TINT_COUNT + tintIndex] ?? 0;
  }
  return new Uint8ClampedArray(pixels.buffer);
}
