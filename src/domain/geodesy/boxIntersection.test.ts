import { expect, it } from 'vitest';

import { intersectsBox, WORLD_BOUNDS } from './boxIntersection';

const PACIFIC_BOX = { west: 177, south: -19, east: -178, north: -16 };

it.each([
  ['east of the antimeridian', { west: -179, south: -18, east: -170, north: -17 }, true],
  ['west of the antimeridian', { west: 170, south: -18, east: 178, north: -17 }, true],
  ['of the whole world', WORLD_BOUNDS, true],
  ['at the prime meridian', { west: -1, south: -18, east: 1, north: -17 }, false],
  ['at other latitudes', { west: 178, south: 0, east: 179, north: 1 }, false],
])('intersects a box across the antimeridian with one %s', (_, box, expected) => {
  expect([intersectsBox(PACIFIC_BOX, box), intersectsBox(box, PACIFIC_BOX)]).toEqual([expected, expected]);
});
