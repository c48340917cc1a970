import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { zipSync } from 'fflate';
import { Hono } from 'hono';
import { PbfWriter } from 'pbf';
import { Compression, TileType } from 'pmtiles';
import { beforeEach, expect, it } from 'vitest';

import { classifyTilePixel } from '../dev/testing/classifyTilePixel';
import {
  createLoopbackSourceOptions,
  createTemporaryDirectory,
  encodeHgt,
  OURAIRPORTS_TABLES,
} from '../dev/testing/packSourceFixtures';
import { createStoreFileOpener, getBuiltPack } from '../dev/testing/packStoreFixtures';
import { openElevationPack, openMapPack, openNavdbPack } from '../src/formats/packs/openPack';
import { buildRegion } from './buildRegion';
import { writePmtiles } from './output/writePmtiles';
import type { RegionDefinition } from './regionDefinitions';
import type { SourceOptions } from './sources/locateSource';

const REGION: RegionDefinition = {
  id: 'mesa',
  name: 'Mesa',
  bounds: { west: 20, south: 10, east: 21, north: 11 },
  maxZoom: 3,
  sources: { relief: 'hgt' },
};
const CENTER = { lat: 10.5, lon: 20.5 };
const TOWN_ROW = '1\tMesa Town\t\t\t10.2\t20.2\tP\tPPL\tNA\t\t\t\t\t\t900\t\t\t\t2023-01-01';

let options: SourceOptions;
let storeDirectory: string;

/** A vector tile (field 3: layers) with one layer (field 1: name) that has no features. */
function encodeEmptyVectorTile() {
  const writer = new PbfWriter();
  writer.writeMessage(3, (name, layerWriter) => layerWriter.writeStringField(1, name), 'earth');
  return writer.finish();
}

async function startPublishers() {
  const directory = await createTemporaryDirectory({
    ...Object.fromEntries(Object.entries(OURAIRPORTS_TABLES).map(([table, csv]) => [`${table}.csv`, csv])),
    'cities500.zip': zipSync({ 'cities500.txt': Buffer.from(TOWN_ROW) }),
    'N10E020.hgt.gz': gzipSync(encodeHgt([0, 0, 0, 0, 1234, 0, 0, 0, 0])),
  });
  await writePmtiles(path.join(directory, '20270109.pmtiles'), {
    bounds: { west: 0, south: 0, east: 60, north: 60 },
    maxZoom: 4,
    tileType: TileType.Mvt,
    tileCompression: Compression.Gzip,
    metadata: { 'planetiler:osm:osmosisreplicationtime': '2027-01-09T04:00:00Z' },
    createTile: async () => gzipSync(encodeEmptyVectorTile()),
    onProgress: () => undefined,
  });
  const app = new Hono().get('*', serveStatic({ root: directory }));
  return createLoopbackSourceOptions(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
}

function readCatalogue(directory: string) {
  return readFile(path.join(directory, 'catalogue.json'), 'utf8');
}

beforeEach(async () => {
  options = await startPublishers();
  storeDirectory = await createTemporaryDirectory();
  await buildRegion(REGION, storeDirectory, options);
});

it('builds the navdb of a new region from downloaded sources', async () => {
  const navdb = await openNavdbPack(
    await getBuiltPack(storeDirectory, 'mesa', 'navdb'),
    createStoreFileOpener(storeDirectory),
  );

  expect(navdb.findPointsInBox(REGION.bounds).map(({ kind }) => kind)).toEqual([
    'airport',
    'navaid',
    'heliport',
    'town',
  ]);
});

it('dates a downloaded OurAirports edition by the build date, valid for 28 days', async () => {
  expect(await getBuiltPack(storeDirectory, 'mesa', 'navdb')).toMatchObject({
    version: '2027-01-10',
    expiresAt: '2027-02-07T00:00:00.000Z',
  });
});

it('builds its elevation pack', async () => {
  const reader = await openElevationPack(
    await getBuiltPack(storeDirectory, 'mesa', 'elevation'),
    createStoreFileOpener(storeDirectory),
  );

  expect((await reader.loadSampler([CENTER])).getElevationM(CENTER)).toBe(1234);
});

it('builds map tiles that are transparent outside the region', async () => {
  const tiles = await openMapPack(
    await getBuiltPack(storeDirectory, 'mesa', 'map'),
    createStoreFileOpener(storeDirectory),
  );

  expect([await classifyTilePixel(tiles, CENTER), await classifyTilePixel(tiles, { lat: 10.5, lon: 21.5 })]).toEqual([
    'land',
    'transparent',
  ]);
});

it('gives the same digests from the same sources', async () => {
  const otherStoreDirectory = await createTemporaryDirectory();

  await buildRegion(REGION, otherStoreDirectory, options);

  expect(await readCatalogue(otherStoreDirectory)).toBe(await readCatalogue(storeDirectory));
});

it('keeps the previous build when a source is damaged', async () => {
  const previousCatalogue = await readCatalogue(storeDirectory);
  await writeFile(path.join(options.cacheDirectory, 'static/elevation/mesa/N10E020.hgt.gz'), 'not gzip');

  await expect(buildRegion(REGION, storeDirectory, options)).rejects.toThrow('N10E020.hgt.gz');
  expect(await readCatalogue(storeDirectory)).toBe(previousCatalogue);
});
