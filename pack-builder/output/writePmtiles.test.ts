import path from 'node:path';

import { Compression, TileType } from 'pmtiles';
import { expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../dev/testing/packSourceFixtures';
import type { BoundingBox } from '../../src/domain/geodesy/boundingBox';
import { WORLD_BOUNDS } from '../../src/domain/geodesy/boxIntersection';
import { openPmtilesArchive } from '../../src/formats/packs/tileFile';
import type { Tile } from '../map/tileGrid';
import { createFileRangeReader } from '../sources/createFileRangeReader';
import { writePmtiles } from './writePmtiles';

async function writeArchive(bounds: BoundingBox, formatTile: (tile: Tile) => string) {
  const outputPath = path.join(await createTemporaryDirectory(), 'tiles.pmtiles');
  await writePmtiles(outputPath, {
    bounds,
    maxZoom: 5,
    tileType: TileType.Unknown,
    tileCompression: Compression.None,
    metadata: {},
    createTile: async (tile) => Buffer.from(formatTile(tile)),
    onProgress: () => undefined,
  });
  const archive = openPmtilesArchive(outputPath, createFileRangeReader(outputPath));

  async function readTileText(zoom: number, x: number, y: number) {
    const tile = await archive.getZxy(zoom, x, y);
    return tile ? Buffer.from(tile.data).toString() : null;
  }
  return { header: await archive.getHeader(), readTileText };
}

it('writes leaf directories that the pmtiles package reads', async () => {
  const { header, readTileText } = await writeArchive(WORLD_BOUNDS, ({ zoom, x, y }) => `${zoom}/${x}/${y}`);

  expect(header.leafDirectoryLength).toBeGreaterThan(0);
  expect([await readTileText(0, 0, 0), await readTileText(5, 31, 0)]).toEqual(['0/0/0', '5/31/0']);
});

it('stores identical tiles once', async () => {
  const { header } = await writeArchive(WORLD_BOUNDS, () => 'sea');

  expect(header).toMatchObject({ numAddressedTiles: 1 + 4 + 16 + 64 + 256 + 1024, tileDataLength: 'sea'.length });
});

it('covers only both sides of the antimeridian for a region across it', async () => {
  const { readTileText } = await writeArchive({ west: 179, south: -18, east: -179, north: -16 }, () => 'tile');

  expect(await Promise.all([30, 31, 0, 1].map((x) => readTileText(5, x, 17)))).toEqual([null, 'tile', 'tile', null]);
});
