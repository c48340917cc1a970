import type { BlockSummary } from '../../domain/elevation/createElevationReader';
import { type CellWindow, computeBlockWindow, type ElevationGrid } from '../../domain/elevation/elevationGrid';
import type { ElevationRaster } from '../../domain/elevation/elevationRaster';
import { type ElevationLevel, VOID_SAMPLE } from '../../domain/elevation/elevationReader';
import { type BoundingBox, computeLongitudeSpanDeg } from '../../domain/geodesy/boundingBox';

const FULL_BLOCK_SIZE = 128;
const COARSE_BLOCK_SIZE = 256;
const COARSE_CELLS_PER_DEGREE = 600;

export interface RasterLevel {
  readonly grid: ElevationGrid;
  computeBlockSamples(blockIndex: number): Int16Array;
}

export function summarizeBlock(samples: Int16Array): BlockSummary {
  let maxSample = VOID_SAMPLE;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? VOID_SAMPLE;
    if (sample > maxSample) maxSample = sample;
  }
  return { maxElevationM: maxSample === VOID_SAMPLE ? null : maxSample, hasVoids: samples.includes(VOID_SAMPLE) };
}

/** Each output cell is the maximum of `factor` x `factor` samples, or void if any of them is. */
function reduceByMaximum(samples: Int16Array, { rowCount, columnCount }: CellWindow, factor: number): Int16Array {
  const reducedColumnCount = Math.ceil(columnCount / factor);
  const maxima = new Int16Array(Math.ceil(rowCount / factor) * reducedColumnCount).fill(VOID_SAMPLE + 1);
  for (let row = 0; row < rowCount; row++) {
    const rowOffset = Math.floor(row / factor) * reducedColumnCount;
    for (let column = 0; column < columnCount; column++) {
      const cellIndex = rowOffset + Math.floor(column / factor);
      const maximum = maxima[cellIndex] ?? VOID_SAMPLE;
      const sample = samples[row * columnCount + column] ?? VOID_SAMPLE;
      if (maximum !== VOID_SAMPLE && (sample > maximum || sample === VOID_SAMPLE)) maxima[cellIndex] = sample;
    }
  }
  return maxima;
}

/** Divides the lattice samples of `raster` that cover `bounds` into the blocks of both levels. */
export function createRasterLevels(raster: ElevationRaster, bounds: BoundingBox): Record<ElevationLevel, RasterLevel> {
  const { samplesPerDegree } = raster;
  const firstRow = Math.round((90 - bounds.north) * samplesPerDegree);
  const lastRow = Math.round((90 - bounds.south) * samplesPerDegree);
  const firstColumn = Math.round((bounds.west + 180) * samplesPerDegree);
  const lastColumn = Math.round((bounds.west + computeLongitudeSpanDeg(bounds) + 180) * samplesPerDegree);
  const fullGrid: ElevationGrid = {
    north: 90 - (firstRow - 0.5) / samplesPerDegree,
    west: (firstColumn - 0.5) / samplesPerDegree - 180,
    cellsPerDegree: samplesPerDegree,
    rowCount: lastRow - firstRow + 1,
    columnCount: lastColumn - firstColumn + 1,
    blockSize: FULL_BLOCK_SIZE,
  };
  const factor = Math.ceil(samplesPerDegree / COARSE_CELLS_PER_DEGREE);
  const coarseGrid: ElevationGrid = {
    ...fullGrid,
    cellsPerDegree: samplesPerDegree / factor,
    rowCount: Math.ceil(fullGrid.rowCount / factor),
    columnCount: Math.ceil(fullGrid.columnCount / factor),
    blockSize: COARSE_BLOCK_SIZE,
  };

  function readFullWindow(window: CellWindow): Int16Array {
    return raster.readWindow({ ...window, row: firstRow + window.row, column: firstColumn + window.column }, 1);
  }

  return {
    full: {
      grid: fullGrid,
      computeBlockSamples: (blockIndex) => readFullWindow(computeBlockWindow(fullGrid, blockIndex)),
    },
    coarse: {
      grid: coarseGrid,
      computeBlockSamples(blockIndex) {
        const fullWindow = computeBlockWindow({ ...fullGrid, blockSize: COARSE_BLOCK_SIZE * factor }, blockIndex);
        return reduceByMaximum(readFullWindow(fullWindow), fullWindow, factor);
      },
    },
  };
}
