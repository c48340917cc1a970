import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it, vi } from 'vitest';

import {
  ALPHA,
  BRAVO,
  computeGridPosition,
  createAirwayFixture,
  createIfrQueryFixture,
  DELTA,
  IFR_FIXTURE_TIME_MS,
} from '../../dev/testing/ifrFixtures';
import { createTemporaryDirectory } from '../../dev/testing/packSourceFixtures';
import { writeAirwayNetwork } from '../../pack-builder/airways/airwayStore';
import type { BoundingBox } from '../../src/domain/geodesy/boundingBox';
import type { AirwaySegment } from '../../src/domain/navdb/airway';
import { createIfrRouter } from './createIfrRouter';

const QUERY = createIfrQueryFixture();
const REGION = { west: -92.2, south: 34, east: -89, north: 36 };
const V1 = createAirwayFixture('V1', [ALPHA, DELTA]);
const A1 = createAirwayFixture('A1', [ALPHA, DELTA]);

async function createRouter() {
  const storeDirectory = await createTemporaryDirectory();
  const readStoreFile = vi.fn((filePath: string) => readFile(path.join(storeDirectory, filePath)).catch(() => null));
  const router = createIfrRouter({ packStore: { readFile: readStoreFile }, getNowMs: () => IFR_FIXTURE_TIME_MS });
  return {
    router,
    readStoreFile,
    findAirways: async (query = QUERY) => (await router.findRoutes(query)).routes.flatMap(({ airways }) => airways),
    writeNetwork: (id: string, segments: AirwaySegment[], coverage: BoundingBox[] | null = null) =>
      writeAirwayNetwork(storeDirectory, {
        id,
        segments,
        coverage,
        edition: { name: id, cycle: '1', expiresAt: null, credit: '' },
      }),
  };
}

it.each([
  ['the regional network when it covers both sites', QUERY, 'V1'],
  [
    'the worldwide network when one site is outside the region',
    { ...QUERY, departure: computeGridPosition(-20) },
    'A1',
  ],
])('uses only %s', async (_description, query, expectedAirway) => {
  const { writeNetwork, findAirways } = await createRouter();
  await writeNetwork('world', A1);
  await writeNetwork('region', V1, [REGION]);

  expect(await findAirways(query)).toEqual([expectedAirway]);
});

it('does not use a high-level airway', async () => {
  const { writeNetwork, findAirways } = await createRouter();
  await writeNetwork('world', [...createAirwayFixture('J1', [ALPHA, DELTA], { level: 'high' }), ...V1]);

  expect(await findAirways()).toEqual(['V1']);
});

it('withholds a route that the validator reads as below the MEA', async () => {
  const { router, writeNetwork } = await createRouter();
  // The search goes through BRAVO, but "ALPHA V1 DELTA" denotes the segment that joins the two directly.
  const directSegments = createAirwayFixture('V1', [ALPHA, DELTA], { meaFt: 15_000 });
  await writeNetwork('world', [...directSegments, ...createAirwayFixture('V1', [ALPHA, BRAVO, DELTA])]);

  expect(await router.findRoutes({ ...QUERY, ceilingFt: 5000 })).toMatchObject({
    routes: [],
    noRouteReason: { kind: 'failedValidation' },
  });
});

it('reads a graph once for concurrent and later queries', async () => {
  const { writeNetwork, findAirways, readStoreFile } = await createRouter();
  await writeNetwork('world', V1);

  await Promise.all([findAirways(), findAirways()]);
  await findAirways();

  expect(readStoreFile.mock.calls.filter(([filePath]) => filePath.endsWith('graph.json'))).toHaveLength(1);
});

it('uses a graph that is published after the first query', async () => {
  const { writeNetwork, findAirways } = await createRouter();
  await writeNetwork('world', V1);
  await findAirways();

  await writeNetwork('world', A1);

  expect(await findAirways()).toEqual(['A1']);
});

it('reports noAirwayData before a network is published', async () => {
  const { router } = await createRouter();

  expect(await router.findRoutes(QUERY)).toEqual({
    edition: null,
    routes: [],
    noRouteReason: { kind: 'noAirwayData' },
  });
});
