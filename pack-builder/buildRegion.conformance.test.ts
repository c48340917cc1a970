import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { distance } from 'geokdbush';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { classifyTilePixel } from '../dev/testing/classifyTilePixel';
import { PACK_SOURCE_DIRECTORY } from '../dev/testing/conformanceFiles';
import { createOfflineSourceOptions } from '../dev/testing/packSourceFixtures';
import { createStoreFileOpener, getBuiltPack } from '../dev/testing/packStoreFixtures';
import { type ElevationLevel, VOID_SAMPLE } from '../src/domain/elevation/elevationReader';
import { WORLD_BOUNDS } from '../src/domain/geodesy/boxIntersection';
import { solveGeodesic } from '../src/domain/geodesy/geodesic';
import type { AirwaySegment } from '../src/domain/navdb/airway';
import { METRES_PER_NM } from '../src/domain/units/conversionFactors';
import { getPackFilePath } from '../src/domain/packs/packPaths';
import { openNavdbFile } from '../src/formats/packs/navdbFile';
import { openElevationPack, openMapPack, openNavdbPack } from '../src/formats/packs/openPack';
import { buildRegion } from './buildRegion';
import { readBuiltRegions } from './output/packStore';
import { getRegionDefinition } from './regionDefinitions';

/** Deeper tiles would take minutes and exercise no other code. */
const MAX_ZOOMS = { colorado: 8, riviera: 8, world: 2 };

const storeDirectory = await mkdtemp(path.join(tmpdir(), 'hoverline-packs-'));
const openFile = createStoreFileOpener(storeDirectory);

function buildShallowRegion(regionId: string, maxZoom: number) {
  return buildRegion(
    { ...getRegionDefinition(regionId), maxZoom },
    storeDirectory,
    createOfflineSourceOptions(PACK_SOURCE_DIRECTORY, storeDirectory),
  );
}

async function openNavdb(regionId: string) {
  return openNavdbPack(await getBuiltPack(storeDirectory, regionId, 'navdb'), openFile);
}

async function openElevation(regionId: string) {
  return openElevationPack(await getBuiltPack(storeDirectory, regionId, 'elevation'), openFile);
}

async function loadAllBlocks(regionId: string) {
  const blockSamples: Int16Array[] = [];
  for (const block of (await openElevation(regionId)).findBlocks(WORLD_BOUNDS, 'full'))
    blockSamples.push(await block.loadSamples());
  return blockSamples;
}

function sumValues(values: readonly (number | null)[]) {
  return values.reduce<number>((sum, value) => sum + (value ?? NaN), 0);
}

beforeAll(async () => {
  for (const [regionId, maxZoom] of Object.entries(MAX_ZOOMS)) await buildShallowRegion(regionId, maxZoom);
});

afterAll(() => rm(storeDirectory, { recursive: true }));

describe('elevation', () => {
  it.each([
    ['Pikes Peak', { lat: 38.8405, lon: -105.0442 }, 4302],
    ['Grays Peak', { lat: 39.6339, lon: -105.8176 }, 4349],
    ['the one-sample spike', { lat: 38.915, lon: -105.44722 }, 3305],
  ])('reads %s', async (_, position, expectedM) => {
    const sampler = await (await openElevation('colorado')).loadSampler([position]);

    expect(sampler.getElevationM(position)).toBe(expectedM);
  });

  it.each<ElevationLevel>(['full', 'coarse'])('has 4,349 m as the highest sample of the %s level', async (level) => {
    const blocks = (await openElevation('colorado')).findBlocks(WORLD_BOUNDS, level);

    expect(Math.max(...blocks.map(({ maxElevationM }) => maxElevationM ?? NaN))).toBe(4349);
  });

  it('has 1,310 m as the lowest sample of Colorado', async () => {
    const blocks = await loadAllBlocks('colorado');

    expect(Math.min(...blocks.map((samples) => samples.reduce((first, second) => Math.min(first, second))))).toBe(1310);
  });

  it('keeps the 1,595 voids of N43E007, but for 12 on the edge that N43E006 also covers', async () => {
    const blocks = await loadAllBlocks('riviera');

    expect(sumValues(blocks.map((samples) => samples.filter((sample) => sample === VOID_SAMPLE).length))).toBe(
      1595 - 12,
    );
  });

  it('has no pack for the world relief', async () => {
    await expect(openElevation('world')).rejects.toThrow('has no elevation pack');
  });
});

describe('sites and navaids', () => {
  it.each([
    ['colorado', 'KAPA', 5885],
    ['colorado', 'KCOS', 6187],
    ['colorado', 'KPUB', 4726],
    ['colorado', '19CO', 6155],
    ['riviera', 'LNMC', 20],
    ['world', 'LNMC', 20],
  ])('gives %s site %s an elevation of %i ft', async (regionId, ident, elevationFt) => {
    expect((await openNavdb(regionId)).findPointsByIdent(ident, null)).toMatchObject([{ elevationFt }]);
  });

  it.each([
    ['colorado', 87],
    ['riviera', 23],
    // 103 rows are marked as unusable in their name, and SVHM is listed twice.
    ['world', 23_433 - 103 - 1],
  ])('has every open heliport of %s', async (regionId, expectedCount) => {
    expect((await openNavdb(regionId)).findPointsInBox(WORLD_BOUNDS, { kinds: ['heliport'] })).toHaveLength(
      expectedCount,
    );
  });

  it('takes BRK from the CIFP', async () => {
    expect((await openNavdb('colorado')).findPointsByIdent('BRK', null)).toMatchObject([
      { type: 'VOR/DME', frequencyKhz: 112_500, lat: 38.944511, lon: -104.633467 },
    ]);
  });

  it('keeps both navaids named BRK in the world', async () => {
    const points = (await openNavdb('world')).findPointsByIdent('BRK', { lat: 39, lon: -105 });

    expect(points.filter(({ kind }) => kind === 'navaid')).toMatchObject([
      { countryCode: 'US' },
      { countryCode: 'AT' },
    ]);
  });
});

describe('airways', () => {
  async function listNorthboundV81() {
    const segments = (await openNavdb('colorado')).findAirwaySegments('V81');
    const route: AirwaySegment[] = [];
    for (let segment = segments.find(({ from }) => from.ident === 'PUB'); segment && segment.from.ident !== 'BJC';) {
      route.push(segment);
      segment = segments.find(({ from }) => from.ident === route.at(-1)?.to.ident);
    }
    return route;
  }

  it('has the fixes and MEAs of V81 from PUB to BJC', async () => {
    expect((await listNorthboundV81()).map(({ to, meaFt }) => `${to.ident} ${meaFt}`)).toEqual([
      'ZITUG 9500',
      'JOWEE 9500',
      'BRK 9500',
      'HOHUM 10000',
      'SIGNE 9200',
      'BJC 9200',
    ]);
  });

  it('makes V81 102.8 NM as published and 102.90 NM on a sphere', async () => {
    const route = await listNorthboundV81();
    const sphericalKm = sumValues(route.map(({ from, to }) => distance(from.lon, from.lat, to.lon, to.lat)));

    expect(sumValues(route.map(({ publishedDistanceNm }) => publishedDistanceNm))).toBeCloseTo(102.8, 5);
    expect((sphericalKm * 1000) / METRES_PER_NM).toBeCloseTo(102.9, 2);
  });

  it('has the directional MEA of V134 between BINBE and FQF', async () => {
    const segment = (await openNavdb('colorado')).findAirwaySegments('V134').find(({ from }) => from.ident === 'BINBE');

    expect(segment).toMatchObject({ to: { ident: 'FQF' }, meaFt: 10_000, reverseMeaFt: 16_500 });
  });

  it('has the X-Plane segment ADUDU-LERMA', async () => {
    const segment = (await openNavdb('riviera'))
      .findAirwaySegments('N86')
      .find(({ from, to }) => from.ident === 'ADUDU' && to.ident === 'LERMA');

    expect(segment).toMatchObject({ level: 'low', meaFt: 5500, maxAltFt: 19_500 });
  });

  it('keeps the X-Plane data out of the main file', async () => {
    const mainNavdb = await openNavdbFile(
      openFile(getPackFilePath(await getBuiltPack(storeDirectory, 'riviera', 'navdb'), 'main.navdb')),
    );

    expect([
      ...mainNavdb.findAirwaySegmentsInBox(WORLD_BOUNDS),
      ...mainNavdb.findPointsInBox(WORLD_BOUNDS, { kinds: ['fix'] }),
    ]).toEqual([]);
  });

  it('ships the X-Plane notice and licence', async () => {
    const licencePath = getPackFilePath(await getBuiltPack(storeDirectory, 'riviera', 'navdb'), 'xplane-LICENSE.txt');

    expect(await readFile(path.join(storeDirectory, licencePath), 'utf8')).toMatch(
      /Robin A\. Peel[^]*GNU GENERAL PUBLIC LICENSE/,
    );
  });
});

describe('airspace and obstacles', () => {
  async function findSurfaceAirspace(name: string, type: string) {
    const airspaces = (await openNavdb('colorado')).findAirspacesInBox(WORLD_BOUNDS);
    return airspaces.find(
      (airspace) => airspace.name === name && airspace.type === type && airspace.lowerLimit.altitudeFt === 0,
    );
  }

  it.each([
    ['Colorado Springs', 'classC', 10_200],
    ['R-2601A', 'restricted', 12_499],
  ])('has %s from the ground up', async (name, type, altitudeFt) => {
    expect(await findSurfaceAirspace(name, type)).toMatchObject({
      lowerLimit: { reference: 'agl' },
      upperLimit: { altitudeFt, reference: 'msl' },
    });
  });

  it('makes the KCOS class C core a circle of 5.0 NM', async () => {
    // N38°48′21.00″ W104°42′03.00″, from its UC record.
    const center = { lat: 38.805833, lon: -104.700833 };
    const core = await findSurfaceAirspace('Colorado Springs', 'classC');

    expect(new Set(core?.boundary.map((position) => solveGeodesic(center, position).distanceNm.toFixed(2)))).toEqual(
      new Set(['5.00']),
    );
  });

  it('has 3,128 obstacles, of which 08-000066 is the tallest', async () => {
    const obstacles = (await openNavdb('colorado')).findObstaclesInBox(WORLD_BOUNDS);

    expect(obstacles).toHaveLength(3128);
    expect(obstacles[0]).toMatchObject({ id: '08-000066', heightAglFt: 960, topElevationFt: 6306 });
  });

  it('declares obstacles and airspace unknown on the Riviera', async () => {
    const navdb = await openNavdb('riviera');
    const monaco = { lat: 43.73, lon: 7.42 };

    expect([navdb.hasObstacleCoverage(monaco), navdb.hasAirspaceCoverage(monaco)]).toEqual([false, false]);
  });
});

it.each([
  ['colorado', 'Eleven Mile Canyon Reservoir', { lat: 38.935, lon: -105.52 }, 'water'],
  ['colorado', 'Pikes Peak', { lat: 38.84, lon: -105.04 }, 'land'],
  ['riviera', 'the Baie des Anges', { lat: 43.67, lon: 7.26 }, 'water'],
  ['riviera', 'Nice', { lat: 43.71, lon: 7.26 }, 'land'],
  ['world', 'the North Atlantic', { lat: 40, lon: -40 }, 'water'],
  ['world', 'the Sahara', { lat: 25, lon: 10 }, 'land'],
])('draws the %s map at %s', async (regionId, _, position, expectedClass) => {
  const tiles = await openMapPack(await getBuiltPack(storeDirectory, regionId, 'map'), openFile);

  expect(await classifyTilePixel(tiles, position)).toBe(expectedClass);
});

it.each([
  ['colorado', '2611', '2026-11-26'],
  ['riviera', '1310', '2013-10-17'],
])('takes the version and expiry of the %s navdb from its cycle', async (regionId, version, expiryDate) => {
  expect(await getBuiltPack(storeDirectory, regionId, 'navdb')).toMatchObject({
    version,
    expiresAt: `${expiryDate}T00:00:00.000Z`,
  });
});

it('gives the same digests when the Riviera is built again', async () => {
  const previousRegions = await readBuiltRegions(storeDirectory);

  expect(previousRegions).toContainEqual(await buildShallowRegion('riviera', MAX_ZOOMS.riviera));
});
