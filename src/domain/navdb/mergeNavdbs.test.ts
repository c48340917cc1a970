import { expect, it } from 'vitest';

import { createAirspaceFixture, createNavdbFixture, createSiteFixture } from '../../../dev/testing/packFixtures';
import { WORLD_BOUNDS } from '../geodesy/boxIntersection';
import { mergeRegionalNavdbs } from './mergeNavdbs';

const REGION_BOUNDS = { west: -106, south: 38, east: -104, north: 40 };
const EAST_EDGE = { lat: 39, lon: -104.1 };

const worldNavdb = createNavdbFixture({
  points: [
    createSiteFixture({ ident: 'XINS', name: 'Coarse Mesa', lat: 39.001, lon: -105 }),
    createSiteFixture({ ident: 'MESA', name: 'Far', lat: 50, lon: 10, size: 'large' }),
    createSiteFixture({ ident: 'XOUT', name: 'Outer Mesa', lat: 39, lon: -103.9 }),
  ],
  airspaces: [createAirspaceFixture()],
});
const regionalNavdb = createNavdbFixture({
  points: [createSiteFixture({ ident: 'XINS', name: 'Detailed Mesa', lat: 39, lon: -105 })],
  airspaces: [createAirspaceFixture()],
  obstacleCoverage: [REGION_BOUNDS],
});
const navdb = mergeRegionalNavdbs([
  { bounds: WORLD_BOUNDS, navdb: worldNavdb },
  { bounds: REGION_BOUNDS, navdb: regionalNavdb },
]);

it('returns a site of two packs once, from the more detailed one', () => {
  expect(navdb.findPointsInBox(REGION_BOUNDS).map(({ name }) => name)).toEqual(['Detailed Mesa']);
});

it('returns an airspace of two packs once', () => {
  expect(navdb.findAirspacesInBox(REGION_BOUNDS)).toHaveLength(1);
});

it('sorts the nearest sites across packs', () => {
  expect(navdb.findNearestSites(EAST_EDGE, { limit: 2 }).map(({ ident }) => ident)).toEqual(['XOUT', 'XINS']);
});

it('ranks search results across packs by match and then distance', () => {
  expect(navdb.searchPoints('mesa', { near: EAST_EDGE, limit: 5 }).map(({ ident }) => ident)).toEqual([
    'MESA',
    'XOUT',
    'XINS',
  ]);
});

it('applies a limit to the highest display priorities of all packs', () => {
  expect(navdb.findPointsInBox(WORLD_BOUNDS, { limit: 1 })).toMatchObject([{ ident: 'MESA' }]);
});

it('has obstacle coverage only where a pack declares it', () => {
  expect([EAST_EDGE, { lat: 39, lon: -103.9 }].map(navdb.hasObstacleCoverage)).toEqual([true, false]);
});
