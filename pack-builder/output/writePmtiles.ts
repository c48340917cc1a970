import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import type { Entry } from 'pmtiles';

import { listTiles, type Tile } from '../map/tileGrid';
import { type ArchiveDescription, encodePmtilesIndex } from './encodePmtilesIndex';

/** Overlaps the drawing of one tile with the encoding or fetching of others, which runs on other threads. */
const CONCURRENT_TILE_COUNT = 4;

interface ArchiveOptions extends ArchiveDescription {
  /** Resolves with null to omit the tile. */
  readonly createTile: (tile: Tile) => Promise<Uint8Array | null>;
  readonly onProgress: (fraction: number) => void;
}

/** Writes the tiles that cover `bounds`, holding only a few in memory. Identical tiles are stored once. */
export async function writePmtiles(outputPath: string, options: ArchiveOptions): Promise<void> {
  const tiles = listTiles(options.bounds, options.maxZoom);
  const entries: Entry[] = [];
  const offsetsByDigest = new Map<string, number>();
  let tileDataLength = 0;

  async function* generateTileData(): AsyncGenerator<Uint8Array> {
    const createResult = async (tile: Tile): Promise<[number, Uint8Array | null]> => [
      tile.id,
      await options.createTile(tile),
    ];
    const results: AsyncIterable<[number, Uint8Array | null]> = Readable.from(tiles).map(createResult, {
      concurrency: CONCURRENT_TILE_COUNT,
    });
    let finishedTileCount = 0;
    for await (const [tileId, bytes] of results) {
      finishedTileCount += 1;
      options.onProgress(finishedTileCount / tiles.length);
      if (!bytes) continue;
      const digest = createHash('sha256').update(bytes).digest('base64');
      const existingOffset = offsetsByDigest.get(digest);
      entries.push({ tileId, offset: existingOffset ?? tileDataLength, length: bytes.length, runLength: 1 });
      if (existingOffset !== undefined) continue;
      offsetsByDigest.set(digest, tileDataLength);
      tileDataLength += bytes.length;
      yield bytes;
    }
  }

  const tileDataPath = `${outputPath}.tiles`;
  try {
    await writeFile(tileDataPath, generateTileData());
    await writeFile(outputPath, encodePmtilesIndex(options, entries, tileDataLength));
    await writeFile(outputPath, createReadStream(tileDataPath), { flag: 'a' });
  } finally {
    await rm(tileDataPath, { force: true });
  }
}
