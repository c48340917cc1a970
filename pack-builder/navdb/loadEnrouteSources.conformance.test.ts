import { expect, it } from 'vitest';

import { PACK_SOURCE_DIRECTORY } from '../../dev/testing/conformanceFiles';
import { createOfflineSourceOptions } from '../../dev/testing/packSourceFixtures';
import { loadCifp } from './loadEnrouteSources';

const { points, airwaySegments, airspaces } = await loadCifp(
  createOfflineSourceOptions(PACK_SOURCE_DIRECTORY, PACK_SOURCE_DIRECTORY),
);

it('reads all 32,547 fixes of the CIFP', () => {
  expect(points.filter(({ kind }) => kind === 'fix')).toHaveLength(32_547);
});

it('reads 17,634 airway legs, 797 with a directional MEA and 1,395 with an unknown one', () => {
  expect({
    legCount: airwaySegments.length,
    directionalCount: airwaySegments.filter(({ meaFt, reverseMeaFt }) => meaFt !== reverseMeaFt).length,
    unknownCount: airwaySegments.filter(({ meaFt }) => meaFt === null).length,
  }).toEqual({ legCount: 17_634, directionalCount: 797, unknownCount: 1395 });
});

it('does not join CGT to MRB on V8', () => {
  const legs = airwaySegments.filter(({ airway }) => airway === 'V8');

  expect([legs.some(({ to }) => to.ident === 'CGT'), legs.some(({ from }) => from.ident === 'CGT')]).toEqual([
    true,
    false,
  ]);
});

it('gives every airspace and airway leg its own id', () => {
  expect(new Set([...airspaces, ...airwaySegments].map(({ id }) => id)).size).toBe(
    airspaces.length + airwaySegments.length,
  );
});

it('closes every airspace boundary', () => {
  expect(airspaces.map(({ boundary }) => boundary.at(-1))).toEqual(airspaces.map(({ boundary }) => boundary[0]));
});
