import { normalizeSignedAngleDeg } from '../geodesy/angles';
import type { LatLon } from '../geodesy/latLon';
import type { CellWindow } from './elevationGrid';
import { VOID_SAMPLE } from './elevationReader';

/**
 * Source terrain on a global lattice: the sample of (row, column) lies at latitude `90 - row / samplesPerDegree` and
 * longitude `column / samplesPerDegree - 180`. Columns wrap around the globe.
 */
export interface ElevationRaster {
  readonly samplesPerDegree: number;
  /** Returns `rowCount` x `columnCount` samples in metres, `stride` lattice steps apart. Unknown samples are void. */
  readWindow(window: CellWindow, stride: number): Int16Array;
}

/** Creates a raster that evaluates `getElevationM` at each lattice position that is read. */
export function createComputedRaster(
  samplesPerDegree: number,
  getElevationM: (position: LatLon) => number | null,
): ElevationRaster {
  return {
    samplesPerDegree,
    readWindow({ row, column, rowCount, columnCount }, stride) {
      const samples = new Int16Array(rowCount * columnCount);
      for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
        const lat = 90 - (row + rowIndex * stride) / samplesPerDegree;
        for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
          const lon = normalizeSignedAngleDeg((column + columnIndex * stride) / samplesPerDegree - 180);
          samples[rowIndex * columnCount + columnIndex] = Math.round(getElevationM({ lat, lon }) ?? VOID_SAMPLE);
        }
      }
      return samples;
    },
  };
}
