import { expect, it } from 'vitest';

import { parseXplaneAirways } from './xplane';

const HEADER = ['I', '640 Version - data cycle 2013.10, build 1'];
const LEG = 'AAAAA  10.000000  020.000000 BBB  10.500000  020.000000';

async function parseSegments(rows: readonly string[], navaidPositions = new Map()) {
  return (await parseXplaneAirways([...HEADER, ...rows, '99'], navaidPositions)).airwaySegments;
}

it('gives each airway of a shared leg its own segment', async () => {
  expect((await parseSegments([`${LEG} 1 055 195 M1-AB E-G7`])).map(({ airway }) => airway)).toEqual([
    'M1',
    'AB E',
    'G7',
  ]);
});

it('reads a base of 0 as unknown', async () => {
  expect(await parseSegments([`${LEG} 1 000 195 G7`])).toMatchObject([{ meaFt: null, maxAltFt: 19_500 }]);
});

it('keeps the low-level altitudes of a leg that is listed at both levels', async () => {
  expect(await parseSegments([`${LEG} 2 195 460 G7`, `${LEG} 1 055 195 G7`])).toMatchObject([
    { level: 'both', meaFt: 5500 },
  ]);
});

it('classifies a fix as a navaid only when one of its name is at its position', async () => {
  const navaidPositions = new Map([
    ['AAAAA', [{ lat: 50, lon: 20 }]],
    ['BBB', [{ lat: 10.5, lon: 20 }]],
  ]);

  expect(await parseSegments([`${LEG} 1 055 195 G7`], navaidPositions)).toMatchObject([
    { from: { kind: 'fix' }, to: { kind: 'navaid' } },
  ]);
});

it.each([
  [['I', '1100 Version - data cycle 2020.01', '99'], 'the header must start "640 Version'],
  [[...HEADER, `${LEG} 1 055 195 G7`], 'the file is truncated'],
])('rejects invalid file %#', async (lines, expectedMessage) => {
  await expect(parseXplaneAirways(lines, new Map())).rejects.toThrow(expectedMessage);
});
