import type { ElevationRaster } from '../../src/domain/elevation/elevationRaster';

const SAMPLES_PER_DEGREE = 12;
const ROW_COUNT = 2161;
const COLUMN_COUNT = 4320;
/** Start of the `ROSE` variable in NOAA PMEL's netCDF edition. */
const DATA_OFFSET = 52_552;
const FILE_SIZE_BYTES = DATA_OFFSET + ROW_COUNT * COLUMN_COUNT * Float32Array.BYTES_PER_ELEMENT;

/** The file's rows run from south to north and its columns eastward from longitude 0. The sea floor reads as 0. */
export function parseEtopo5(bytes: Buffer): ElevationRaster {
  if (bytes.toString('latin1', 0, 3) !== 'CDF' || bytes.length !== FILE_SIZE_BYTES) {
    throw new RangeError(`ETOPO5 must be a netCDF file of ${FILE_SIZE_BYTES} bytes, got ${bytes.length} bytes`);
  }
  return {
    samplesPerDegree: SAMPLES_PER_DEGREE,
    readWindow({ row, column, rowCount, columnCount }, stride) {
      const samples = new Int16Array(rowCount * columnCount);
      for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
        const fileRow = ROW_COUNT - 1 - Math.min(ROW_COUNT - 1, Math.max(0, row + rowIndex * stride));
        for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
          const fileColumn = (column + columnIndex * stride + COLUMN_COUNT / 2) % COLUMN_COUNT;
          const offset = DATA_OFFSET + (fileRow * COLUMN_COUNT + fileColumn) * Float32Array.BYTES_PER_ELEMENT;
          samples[rowIndex * columnCount + columnIndex] = Math.max(0, bytes.readFloatBE(offset));
        }
      }
      return samples;
    },
  };
}
