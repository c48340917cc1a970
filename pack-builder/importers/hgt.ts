import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LRUCache } from 'lru-cache';

import type { ElevationRaster } from '../../src/domain/elevation/elevationRaster';
import { VOID_SAMPLE } from '../../src/domain/elevation/elevationReader';
import { normalizeSignedAngleDeg } from '../../src/domain/geodesy/angles';
import { type BoundingBox, computeLongitudeSpanDeg } from '../../src/domain/geodesy/boundingBox';
import { parseSourceBytes } from '../sources/readSource';

const STRIP_ROW_COUNT = 128;
/** 60 MB at 1 arc-second. */
const MAX_CACHED_STRIPS = 64;

/** One square degree. In a region across the antimeridian, `west` continues past 180. */
export interface HgtTile {
  readonly name: string;
  readonly south: number;
  readonly west: number;
}

function formatTileName(south: number, west: number): string {
  const lon = normalizeSignedAngleDeg(west);
  const latText = `${south < 0 ? 'S' : 'N'}${String(Math.abs(south)).padStart(2, '0')}`;
  return `${latText}${lon < 0 ? 'W' : 'E'}${String(Math.abs(lon)).padStart(3, '0')}`;
}

export function listHgtTiles(bounds: BoundingBox): HgtTile[] {
  const tiles: HgtTile[] = [];
  for (let south = Math.floor(bounds.south); south < bounds.north; south++) {
    for (let west = Math.floor(bounds.west); west < bounds.west + computeLongitudeSpanDeg(bounds); west++) {
      tiles.push({ name: formatTileName(south, west), south, west });
    }
  }
  return tiles;
}

/** Negative samples become 0: some editions hold the sea floor, and clearance is measured from the surface. */
function parseHgt(bytes: Buffer): { samples: Int16Array; edgeLength: number } {
  const edgeLength = Math.sqrt(bytes.length / Int16Array.BYTES_PER_ELEMENT);
  if (!Number.isInteger(edgeLength) || edgeLength < 2) {
    throw new RangeError(`an HGT tile must be a square of 16-bit samples, got ${bytes.length} bytes`);
  }
  const samples = new Int16Array(bytes.swap16().buffer, bytes.byteOffset, edgeLength ** 2);
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? VOID_SAMPLE;
    if (sample < 0 && sample !== VOID_SAMPLE) samples[index] = 0;
  }
  return { samples, edgeLength };
}

function getStripPath(workDirectory: string, tile: HgtTile, tileRow: number): string {
  return `${workDirectory}${path.sep}${tile.name}.${Math.floor(tileRow / STRIP_ROW_COUNT)}`;
}

/** Returns the first and last index, of `count` samples taken from `start` at `stride`, that lie in [0, maxOffset]. */
function clipSampleRange(start: number, count: number, stride: number, maxOffset: number): [number, number] {
  return [Math.max(0, Math.ceil(-start / stride)), Math.min(count - 1, Math.floor((maxOffset - start) / stride))];
}

function createStripRaster(
  tiles: readonly HgtTile[],
  samplesPerDegree: number,
  workDirectory: string,
): ElevationRaster {
  const strips = new LRUCache<string, Int16Array>({
    max: MAX_CACHED_STRIPS,
    memoMethod(stripPath) {
      const { buffer, byteOffset, length } = readFileSync(stripPath);
      return new Int16Array(buffer, byteOffset, length / Int16Array.BYTES_PER_ELEMENT);
    },
  });

  return {
    samplesPerDegree,
    readWindow({ row, column, rowCount, columnCount }, stride) {
      const samples = new Int16Array(rowCount * columnCount).fill(VOID_SAMPLE);
      for (const tile of tiles) {
        const startRow = row - (89 - tile.south) * samplesPerDegree;
        const startColumn = column - (tile.west + 180) * samplesPerDegree;
        const [firstRowIndex, lastRowIndex] = clipSampleRange(startRow, rowCount, stride, samplesPerDegree);
        const [firstColumnIndex, lastColumnIndex] = clipSampleRange(startColumn, columnCount, stride, samplesPerDegree);
        if (firstColumnIndex > lastColumnIndex) continue;

        for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex++) {
          const tileRow = startRow + rowIndex * stride;
          const strip = strips.memo(getStripPath(workDirectory, tile, tileRow));
          const stripOffset = (tileRow % STRIP_ROW_COUNT) * (samplesPerDegree + 1) + startColumn;
          for (let columnIndex = firstColumnIndex; columnIndex <= lastColumnIndex; columnIndex++) {
            // Neighbouring tiles share an edge, where the higher sample is kept.
            const sampleIndex = rowIndex * columnCount + columnIndex;
            samples[sampleIndex] = Math.max(
              samples[sampleIndex] ?? VOID_SAMPLE,
              strip[stripOffset + columnIndex * stride] ?? VOID_SAMPLE,
            );
          }
        }
      }
      return samples;
    },
  };
}

/** Unpacks the tiles into strips in `workDirectory`, so that memory use does not grow with the region. */
export async function importHgtTiles(
  tiles: readonly HgtTile[],
  locateTile: (tile: HgtTile) => Promise<string>,
  workDirectory: string,
): Promise<ElevationRaster> {
  let expectedEdgeLength: number | null = null;
  for (const tile of tiles) {
    const sourcePath = await locateTile(tile);
    const { samples, edgeLength } = await parseSourceBytes(sourcePath, parseHgt);
    expectedEdgeLength ??= edgeLength;
    if (edgeLength !== expectedEdgeLength) {
      throw new RangeError(
        `${sourcePath} has ${edgeLength} samples per row, and the region's other tiles have ${expectedEdgeLength}`,
      );
    }
    for (let tileRow = 0; tileRow < edgeLength; tileRow += STRIP_ROW_COUNT) {
      const strip = samples.subarray(tileRow * edgeLength, (tileRow + STRIP_ROW_COUNT) * edgeLength);
      await writeFile(getStripPath(workDirectory, tile, tileRow), strip);
    }
  }
  if (expectedEdgeLength === null) throw new RangeError('tiles must not be empty');
  return createStripRaster(tiles, expectedEdgeLength - 1, workDirectory);
}
