import type { ElevationRaster } from '../../src/domain/elevation/elevationRaster';
import { VOID_SAMPLE } from '../../src/domain/elevation/elevationReader';
import { RADIANS_PER_DEGREE } from '../../src/domain/geodesy/angles';
import { unprojectFromWorld } from '../../src/domain/geodesy/mercator';
import { TILE_IMAGE_SIZE_PX } from '../../src/domain/packs/tileSource';
import type { Tile } from './tileGrid';

const METRES_PER_DEGREE = 111_195;
/** One sample for the slope kernel and one for interpolation. */
const MARGIN_SAMPLES = 2;
/** Slopes flatten as samples move apart, so they are exaggerated by a power of the spacing relative to this one. */
const REFERENCE_SPACING_M = 20;
const EXAGGERATION_EXPONENT = 0.38;
/** Shade of a vertical face regardless of its aspect. It keeps ridges visible that run along the light. */
const STEEPNESS_SHADE = 0.15;

/** The samples under one tile, with a margin. */
export interface TileTerrain {
  readonly columnCount: number;
  readonly elevationsM: Int16Array;
  /** From -1 in full shadow, through 0 on level ground, to 1 facing the light in the north-west. */
  readonly illumination: Float32Array;
  /** The fractional sample row of each pixel row, and the fractional sample column of each pixel column. */
  readonly pixelRows: readonly number[];
  readonly pixelColumns: readonly number[];
}

/** Replaces each void of a line of samples by the previous known sample, and leading voids by the first. */
function fillLineVoids(samples: Int16Array, firstIndex: number, step: number, count: number): void {
  const endIndex = firstIndex + step * count;
  let knownSample = VOID_SAMPLE;
  for (let index = firstIndex; index < endIndex && knownSample === VOID_SAMPLE; index += step) {
    knownSample = samples[index] ?? VOID_SAMPLE;
  }
  for (let index = firstIndex; index < endIndex; index += step) {
    if (samples[index] === VOID_SAMPLE) samples[index] = knownSample;
    else knownSample = samples[index] ?? VOID_SAMPLE;
  }
}

/** For the picture only: a void would otherwise be shaded as a cliff. */
function fillVoids(samples: Int16Array, rowCount: number, columnCount: number): void {
  if (!samples.includes(VOID_SAMPLE)) return;
  for (let row = 0; row < rowCount; row++) fillLineVoids(samples, row * columnCount, 1, columnCount);
  for (let column = 0; column < columnCount; column++) fillLineVoids(samples, column, columnCount, rowCount);
}

function computeIllumination(
  samples: Int16Array,
  columnCount: number,
  northDeg: number,
  spacingDeg: number,
): Float32Array {
  const illumination = new Float32Array(samples.length);
  const spacingM = spacingDeg * METRES_PER_DEGREE;
  const southScale = (spacingM / REFERENCE_SPACING_M) ** EXAGGERATION_EXPONENT / (8 * spacingM);
  // Horn's kernel weights the three samples of each side 1, 2, 1.
  const sumSide = (index: number, step: number): number =>
    (samples[index - step] ?? 0) + 2 * (samples[index] ?? 0) + (samples[index + step] ?? 0);

  for (let row = 1; row < samples.length / columnCount - 1; row++) {
    const eastScale = southScale / Math.cos((northDeg - row * spacingDeg) * RADIANS_PER_DEGREE);
    for (let index = row * columnCount + 1; index < (row + 1) * columnCount - 1; index++) {
      const eastSlope = (sumSide(index + 1, columnCount) - sumSide(index - 1, columnCount)) * eastScale;
      const southSlope = (sumSide(index + columnCount, 1) - sumSide(index - columnCount, 1)) * southScale;
      const squaredSlope = eastSlope * eastSlope + southSlope * southSlope;
      const light = (eastSlope + southSlope) * Math.SQRT1_2 - STEEPNESS_SHADE * Math.sqrt(squaredSlope);
      illumination[index] = Math.max(-1, light / Math.sqrt(1 + squaredSlope));
    }
  }
  return illumination;
}

export function readTileTerrain(raster: ElevationRaster, tile: Tile): TileTerrain {
  const { samplesPerDegree } = raster;
  const tileCount = 2 ** tile.zoom;
  const samplesPerTile = (360 * samplesPerDegree) / tileCount;
  const stride = Math.max(1, Math.floor(samplesPerTile / TILE_IMAGE_SIZE_PX));

  // Positions are counted in strides from the lattice's origin, so that neighbouring tiles use the same samples.
  const pixelFractions = Array.from({ length: TILE_IMAGE_SIZE_PX }, (_, pixel) => (pixel + 0.5) / TILE_IMAGE_SIZE_PX);
  const columns = pixelFractions.map((fraction) => ((tile.x + fraction) * samplesPerTile) / stride);
  const rows = pixelFractions.map((fraction) => {
    const { lat } = unprojectFromWorld({ x: 0, y: (tile.y + fraction) / tileCount });
    return ((90 - lat) * samplesPerDegree) / stride;
  });
  const firstRow = Math.floor(Math.min(...rows)) - MARGIN_SAMPLES;
  const firstColumn = Math.floor(Math.min(...columns)) - MARGIN_SAMPLES;
  const rowCount = Math.ceil(Math.max(...rows)) + MARGIN_SAMPLES + 1 - firstRow;
  const columnCount = Math.ceil(Math.max(...columns)) + MARGIN_SAMPLES + 1 - firstColumn;

  const elevationsM = raster.readWindow(
    { row: firstRow * stride, column: firstColumn * stride, rowCount, columnCount },
    stride,
  );
  fillVoids(elevationsM, rowCount, columnCount);
  const spacingDeg = stride / samplesPerDegree;
  return {
    columnCount,
    elevationsM,
    illumination: computeIllumination(elevationsM, columnCount, 90 - firstRow * spacingDeg, spacingDeg),
    pixelRows: rows.map((row) => row - firstRow),
    pixelColumns: columns.map((column) => column - firstColumn),
  };
}
