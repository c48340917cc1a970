import path from 'node:path';

import { expect, it } from 'vitest';

import { createTemporaryDirectory, encodeHgt } from '../../dev/testing/packSourceFixtures';
import { VOID_SAMPLE } from '../../src/domain/elevation/elevationReader';
import { importHgtTiles, listHgtTiles } from './hgt';

const TILES = listHgtTiles({ west: 179.5, south: -16.8, east: -179.5, north: -16.2 });
const WEST_TILE = encodeHgt([1, 2, 3, 4, VOID_SAMPLE, -900, 7, 8, 9]);

async function importRaster(eastTile: Uint8Array) {
  const directory = await createTemporaryDirectory({ S17E179: WEST_TILE, S17W180: eastTile });
  return importHgtTiles(TILES, async ({ name }) => path.join(directory, name), directory);
}

/** At 2 samples per degree, 16°S is lattice row 212 and 179°E is column 718. */
async function readRow(rowIndex: number) {
  const raster = await importRaster(encodeHgt([30, 20, 10, 0, 0, 0, 0, 0, 0]));
  return [...raster.readWindow({ row: 212 + rowIndex, column: 718, rowCount: 1, columnCount: 6 }, 1)];
}

it('joins tiles at the higher sample of their shared edge, and is void beyond them', async () => {
  expect(await readRow(0)).toEqual([1, 2, 30, 20, 10, VOID_SAMPLE]);
});

it('keeps a void and raises the sea floor to 0', async () => {
  expect((await readRow(1)).slice(0, 3)).toEqual([4, VOID_SAMPLE, 0]);
});

it.each([
  [[1, 2, 3], 'S17W180: an HGT tile must be a square'],
  [[1, 2, 3, 4], 'S17W180 has 2 samples per row'],
])('rejects a tile of the samples %j', async (samples, expectedMessage) => {
  await expect(importRaster(encodeHgt(samples))).rejects.toThrow(expectedMessage);
});
