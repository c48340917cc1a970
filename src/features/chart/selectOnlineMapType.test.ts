import { expect, it } from 'vitest';

import { createMapViewFixture } from '../../../dev/testing/mapFixtures';
import { WORLD_BOUNDS } from '../../domain/geodesy/boxIntersection';
import { selectOnlineMapType } from './selectOnlineMapType';

const WORLD = { isWorld: true, bounds: WORLD_BOUNDS, maxZoom: 5 };
const COLORADO = { isWorld: false, bounds: { west: -106, south: 38, east: -104, north: 40 }, maxZoom: 12 };
const IN_COLORADO = createMapViewFixture();
const IN_PARIS = createMapViewFixture({ center: { lat: 48.9, lon: 2.3 } });
const CONTINENT = createMapViewFixture({ zoom: 4 });

it.each([
  ['the chart inside a regional pack', 'auto', true, [COLORADO], IN_COLORADO, null],
  ['Google outside the regional packs', 'auto', true, [WORLD, COLORADO], IN_PARIS, 'terrain'],
  ['the chart outside the regional packs when offline', 'auto', false, [WORLD, COLORADO], IN_PARIS, null],
  ['the world pack at a zoom that it covers', 'auto', true, [WORLD], CONTINENT, null],
  ['Google at a continental zoom without the world pack', 'auto', true, [COLORADO], CONTINENT, 'terrain'],
  ['the chosen Google layer inside a regional pack', 'satellite', true, [COLORADO], IN_COLORADO, 'satellite'],
  ['the chart instead of the chosen Google layer when offline', 'satellite', false, [COLORADO], IN_COLORADO, null],
  ['the chosen chart outside the regional packs', 'chart', true, [WORLD], IN_PARIS, null],
] as const)('selects %s', (_, baseLayer, isOnline, tileSources, view, expectedMapType) => {
  expect(selectOnlineMapType({ baseLayer, isOnline, tileSources, view })).toBe(expectedMapType);
});
