import { LRUCache } from 'lru-cache';

import { normalizeBearingDeg } from '../geodesy/angles';
import type { BoundingBox } from '../geodesy/boundingBox';
import type { LatLon } from '../geodesy/latLon';
import {
  computeBlockWindow,
  computeWindowBounds,
  countBlockColumns,
  type ElevationGrid,
  findBlockIndexes,
} from './elevationGrid';
import {
  type ElevationBlock,
  type ElevationLevel,
  type ElevationReader,
  type ElevationSampler,
  VOID_SAMPLE,
} from './elevationReader';

/** 16 MB of full blocks and 8 MB of coarse blocks. */
const MAX_CACHED_BLOCKS: Readonly<Record<ElevationLevel, number>> = { full: 512, coarse: 64 };

export type BlockSummary = Pick<ElevationBlock, 'maxElevationM' | 'hasVoids'>;

export interface BlockSource {
  readonly grid: ElevationGrid;
  getBlockSummary(blockIndex: number): BlockSummary;
  readBlockSamples(blockIndex: number): Promise<Int16Array>;
}

export interface ElevationSource {
  readonly id: string;
  readonly bounds: BoundingBox;
  readonly levels: Readonly<Record<ElevationLevel, BlockSource>>;
}

type BlockLoader = (blockIndex: number) => Promise<Int16Array>;

function createBlockLoader(source: BlockSource, maxBlockCount: number): BlockLoader {
  const cache = new LRUCache<number, Promise<Int16Array>>({ max: maxBlockCount });
  return (blockIndex) => {
    const cachedSamples = cache.get(blockIndex);
    if (cachedSamples) return cachedSamples;
    const samples = source.readBlockSamples(blockIndex);
    cache.set(blockIndex, samples);
    samples.catch(() => cache.delete(blockIndex));
    return samples;
  };
}

async function loadGridSampler(
  grid: ElevationGrid,
  loadBlock: BlockLoader,
  positions: readonly LatLon[],
): Promise<ElevationSampler> {
  const { north, west, cellsPerDegree, rowCount, columnCount, blockSize } = grid;
  const blockColumnCount = countBlockColumns(grid);

  function locateSample({ lat, lon }: LatLon): { blockIndex: number; sampleIndex: number } | null {
    const row = Math.floor((north - lat) * cellsPerDegree);
    const column = Math.floor(normalizeBearingDeg(lon - west) * cellsPerDegree);
    if (!(row >= 0 && row < rowCount && column < columnCount)) return null;
    const rowInBlock = row % blockSize;
    const columnInBlock = column % blockSize;
    const firstColumn = column - columnInBlock;
    return {
      blockIndex: ((row - rowInBlock) * blockColumnCount + firstColumn) / blockSize,
      sampleIndex: rowInBlock * Math.min(blockSize, columnCount - firstColumn) + columnInBlock,
    };
  }

  const blockIndexes = new Set<number>();
  for (const position of positions) {
    const location = locateSample(position);
    if (location) blockIndexes.add(location.blockIndex);
  }
  const blockSamples = await Promise.all([...blockIndexes].map(loadBlock));
  const samplesByBlock = new Map([...blockIndexes].map((blockIndex, index) => [blockIndex, blockSamples[index]]));

  return {
    getElevationM(position) {
      const location = locateSample(position);
      const sample = location && samplesByBlock.get(location.blockIndex)?.[location.sampleIndex];
      return sample === VOID_SAMPLE ? null : (sample ?? null);
    },
  };
}

/** Creates the reader of one pack. */
export function createElevationReader({ id, bounds, levels }: ElevationSource): ElevationReader {
  const blockLoaders = {
    full: createBlockLoader(levels.full, MAX_CACHED_BLOCKS.full),
    coarse: createBlockLoader(levels.coarse, MAX_CACHED_BLOCKS.coarse),
  };

  function createBlock(level: ElevationLevel, blockIndex: number): ElevationBlock {
    const { grid, getBlockSummary } = levels[level];
    const window = computeBlockWindow(grid, blockIndex);
    const { maxElevationM, hasVoids } = getBlockSummary(blockIndex);
    return {
      id: `${id}/${level}/${blockIndex}`,
      bounds: computeWindowBounds(grid, window),
      cellSizeDeg: 1 / grid.cellsPerDegree,
      rowCount: window.rowCount,
      columnCount: window.columnCount,
      maxElevationM,
      hasVoids,
      loadSamples: () => blockLoaders[level](blockIndex),
    };
  }

  return {
    coverage: [bounds],
    findBlocks: (box, level) =>
      findBlockIndexes(levels[level].grid, box).map((blockIndex) => createBlock(level, blockIndex)),
    loadSampler: (positions) => loadGridSampler(levels.full.grid, blockLoaders.full, positions),
  };
}
