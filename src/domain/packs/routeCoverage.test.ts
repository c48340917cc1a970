import { expect, it } from 'vitest';

import { createRegionPackFixture } from '../../../dev/testing/publishedPackFixtures';
import { WORLD_BOUNDS } from '../geodesy/boxIntersection';
import type { LatLon } from '../geodesy/latLon';
import { PACK_KINDS, type RegionPack } from './dataPack';
import { findCoverageGaps, findNeededPacks } from './routeCoverage';

const regionalPacks = PACK_KINDS.map((kind) => createRegionPackFixture({ kind }));
const worldPacks = [createRegionPackFixture({ kind: 'map' }, { id: 'world', name: 'World', bounds: WORLD_BOUNDS })];

const INSIDE = { lat: 39, lon: -105 };
const WEST_OF_REGION = { lat: 39, lon: -107 };
const EAST_OF_REGION = { lat: 39, lon: -103 };

function findOffer(route: readonly LatLon[], installedPacks: readonly RegionPack[]) {
  return findNeededPacks(findCoverageGaps(route, installedPacks), [...worldPacks, ...regionalPacks], installedPacks);
}

it('offers the region of a waypoint in preference to the world', () => {
  expect(findOffer([INSIDE], [])).toEqual(regionalPacks);
});

it('offers a region that a leg crosses between two waypoints outside it', () => {
  expect(findOffer([WEST_OF_REGION, EAST_OF_REGION], worldPacks)).toEqual(regionalPacks);
});

it('offers only the packs that are not installed', () => {
  expect(findOffer([INSIDE], regionalPacks.slice(0, 2))).toEqual(regionalPacks.slice(2));
});

it('offers nothing for a route inside the installed region', () => {
  expect(findOffer([INSIDE, { lat: 39.5, lon: -104.5 }], regionalPacks)).toEqual([]);
});

it('offers the world for a route that leaves every published region', () => {
  expect(findOffer([INSIDE, EAST_OF_REGION], regionalPacks)).toEqual(worldPacks);
});
