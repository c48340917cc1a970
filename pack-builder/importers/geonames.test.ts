import { expect, it } from 'vitest';

import { WORLD_BOUNDS } from '../../src/domain/geodesy/boxIntersection';
import { parseGeonamesTowns } from './geonames';

function createRow(name: string, featureCode: string, population: number) {
  return `1\t${name}\t\t\t10.2\t20.2\tP\t${featureCode}\tNA\t\t\t\t\t\t${population}\t\t\t\t2023-01-01`;
}

it('reads a population of 0 as unknown', async () => {
  expect(await parseGeonamesTowns([createRow('Mesa', 'PPL', 0)], WORLD_BOUNDS)).toMatchObject([
    { name: 'Mesa', population: null },
  ]);
});

it('omits a section of a town', async () => {
  expect(await parseGeonamesTowns([createRow('Old Quarter', 'PPLX', 900)], WORLD_BOUNDS)).toEqual([]);
});

it('rejects an empty file', async () => {
  await expect(parseGeonamesTowns([], WORLD_BOUNDS)).rejects.toThrow('the file is empty');
});
