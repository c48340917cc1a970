import { type BlockSource, createElevationReader } from '../../domain/elevation/createElevationReader';
import { computeBlockWindow, countBlocks, type ElevationGrid } from '../../domain/elevation/elevationGrid';
import type { ElevationRaster } from '../../domain/elevation/elevationRaster';
import type { ElevationLevel, ElevationReader } from '../../domain/elevation/elevationReader';
import type { BoundingBox } from '../../domain/geodesy/boundingBox';
import { createRasterLevels, type RasterLevel, summarizeBlock } from './elevationLevels';
import { encodePackFileHeader, readPackFileHeader } from './packFileHeader';
import { type RangeReader, readExactRange } from './rangeReader';

const SIGNATURE = 'HLELEV01';
const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;

interface LevelHeader {
  readonly grid: ElevationGrid;
  readonly blockMaximaM: readonly (number | null)[];
  readonly voidBlockIndexes: readonly number[];
}

interface ElevationHeader extends Readonly<Record<ElevationLevel, LevelHeader>> {
  readonly bounds: BoundingBox;
}

function createLevelHeader({ grid, computeBlockSamples }: RasterLevel): LevelHeader {
  const summaries = Array.from({ length: countBlocks(grid) }, (_, index) => summarizeBlock(computeBlockSamples(index)));
  return {
    grid,
    blockMaximaM: summaries.map(({ maxElevationM }) => maxElevationM),
    voidBlockIndexes: summaries.flatMap(({ hasVoids }, blockIndex) => (hasVoids ? [blockIndex] : [])),
  };
}

/**
 * Yields the header, the full blocks and the coarse blocks. The raster is read once for the header's block maxima and
 * once for the samples, so that only one block is in memory at a time.
 */
export function* encodeElevationFile(raster: ElevationRaster, bounds: BoundingBox): Generator<Uint8Array> {
  const { full, coarse } = createRasterLevels(raster, bounds);
  const header: ElevationHeader = { bounds, full: createLevelHeader(full), coarse: createLevelHeader(coarse) };
  yield encodePackFileHeader(SIGNATURE, header);
  for (const { grid, computeBlockSamples } of [full, coarse]) {
    for (let blockIndex = 0; blockIndex < countBlocks(grid); blockIndex++) {
      yield new Uint8Array(computeBlockSamples(blockIndex).buffer);
    }
  }
}

function createBlockSource(readRange: RangeReader, header: LevelHeader, levelOffset: number): BlockSource {
  const { grid, blockMaximaM } = header;
  const voidBlockIndexes = new Set(header.voidBlockIndexes);
  return {
    grid,
    getBlockSummary: (blockIndex) => ({
      maxElevationM: blockMaximaM[blockIndex] ?? null,
      hasVoids: voidBlockIndexes.has(blockIndex),
    }),
    async readBlockSamples(blockIndex) {
      const { row, column, rowCount, columnCount } = computeBlockWindow(grid, blockIndex);
      const precedingSampleCount = row * grid.columnCount + rowCount * column;
      const offset = levelOffset + precedingSampleCount * BYTES_PER_SAMPLE;
      return new Int16Array(await readExactRange(readRange, offset, rowCount * columnCount * BYTES_PER_SAMPLE));
    },
  };
}

export async function openElevationFile(id: string, readRange: RangeReader): Promise<ElevationReader> {
  const { header, bodyOffset } = await readPackFileHeader(readRange, SIGNATURE);
  const { bounds, full, coarse } = header as ElevationHeader;
  const coarseOffset = bodyOffset + full.grid.rowCount * full.grid.columnCount * BYTES_PER_SAMPLE;
  const levels = {
    full: createBlockSource(readRange, full, bodyOffset),
    coarse: createBlockSource(readRange, coarse, coarseOffset),
  };
  return createElevationReader({ id, bounds, levels });
}
