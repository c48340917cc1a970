import { expect, it, vi } from 'vitest';

import { createElevationFixture, createMemoryRangeReader } from '../../../dev/testing/packFixtures';
import { createComputedRaster } from '../../domain/elevation/elevationRaster';
import { type ElevationReader, VOID_SAMPLE } from '../../domain/elevation/elevationReader';
import { mergeElevationReaders } from '../../domain/elevation/mergeElevationReaders';
import { WORLD_BOUNDS } from '../../domain/geodesy/boxIntersection';
import type { LatLon } from '../../domain/geodesy/latLon';
import { encodeElevationFile, openElevationFile } from './elevationFile';
import { concatenateBytes } from './rangeReader';

/** 301 x 301 samples: 3 x 3 full blocks, the last of each row and column partial. */
const BOUNDS = { west: 7, south: 43, east: 7.25, north: 43.25 };
const PEAK = { lat: 43.2, lon: 7.05 };
const VOID = { lat: 43.1, lon: 7.15 };

function isSamePosition(first: LatLon, second: LatLon) {
  return Math.hypot(first.lat - second.lat, first.lon - second.lon) < 1e-6;
}

/** A plane that rises 1 m per sample eastward and 2 m per sample northward, with one peak and one void. */
function getElevationM(position: LatLon) {
  if (isSamePosition(position, VOID)) return null;
  return isSamePosition(position, PEAK) ? 3000 : 1200 * (position.lon - 7) + 2400 * (position.lat - 43);
}

const fileBytes = concatenateBytes([...encodeElevationFile(createComputedRaster(1200, getElevationM), BOUNDS)]);
const reader = await openElevationFile('test', createMemoryRangeReader(fileBytes));

async function readElevationM(elevationReader: ElevationReader, position: LatLon) {
  return (await elevationReader.loadSampler([position])).getElevationM(position);
}

function createPointBox({ lat, lon }: LatLon) {
  return { west: lon, south: lat, east: lon, north: lat };
}

it.each([
  [43, 7, 0],
  [43.25, 7, 600],
  [43, 7.25, 300],
  [43.25, 7.25, 900],
  [43.05, 7.2, 360],
  [43.2003, 7.0497, 3000],
])('reads the sample nearest to %d, %d', async (lat, lon, expectedM) => {
  expect(await readElevationM(reader, { lat, lon })).toBe(expectedM);
});

it.each([VOID, { lat: 42.999, lon: 7.1 }, { lat: 43.1, lon: 6.999 }, { lat: 43.1, lon: 7.251 }])(
  'reads null at $lat, $lon',
  async (position) => {
    expect(await readElevationM(reader, position)).toBeNull();
  },
);

it('gives each block its maximum and whether it has voids', () => {
  const blocks = [PEAK, VOID].flatMap((position) => reader.findBlocks(createPointBox(position), 'full'));

  // The centre block's north-east sample is row 128 and column 255: 2 * (300 - 128) + 255.
  expect(blocks).toMatchObject([
    { maxElevationM: 3000, hasVoids: false },
    { maxElevationM: 599, hasVoids: true },
  ]);
});

it('returns each block once for a box that contains the pack', () => {
  expect(reader.findBlocks(WORLD_BOUNDS, 'full')).toHaveLength(9);
});

it('keeps a one-sample peak and a one-sample void in the coarse level', async () => {
  const [block] = reader.findBlocks(BOUNDS, 'coarse');

  expect([...((await block?.loadSamples()) ?? [])].filter((sample) => sample > 900 || sample < 0)).toEqual([
    3000,
    VOID_SAMPLE,
  ]);
});

it('reads a block again after a failed read', async () => {
  const readRange = vi.fn(createMemoryRangeReader(fileBytes));
  const failingReader = await openElevationFile('test', readRange);
  readRange.mockRejectedValueOnce(new Error('EIO'));
  await expect(readElevationM(failingReader, PEAK)).rejects.toThrow('EIO');

  expect(await readElevationM(failingReader, PEAK)).toBe(3000);
});

it.each([
  [179.9, 100],
  [-179.9, 200],
])('reads longitude %d of a pack across the antimeridian', async (lon, expectedM) => {
  const bounds = { west: 179.8, south: -17.1, east: -179.8, north: -16.9 };
  const pacificReader = createElevationFixture({ bounds, getElevationM: (position) => (position.lon > 0 ? 100 : 200) });

  expect(await readElevationM(pacificReader, { lat: -17, lon })).toBe(expectedM);
});

it.each([
  [PEAK, 3000],
  [VOID, 1000],
])('takes the highest known sample of overlapping packs at %o', async (position, expectedM) => {
  const mergedReader = mergeElevationReaders([
    reader,
    createElevationFixture({ bounds: BOUNDS, getElevationM: () => 1000 }),
  ]);

  expect(await readElevationM(mergedReader, position)).toBe(expectedM);
});
