import path from 'node:path';

import { expect, it } from 'vitest';

import { createTemporaryDirectory, OURAIRPORTS_TABLES } from '../../dev/testing/packSourceFixtures';
import { importOurAirportsSites } from './ourAirportsSites';

async function importSites(airports = OURAIRPORTS_TABLES.airports) {
  const directory = await createTemporaryDirectory({ ...OURAIRPORTS_TABLES, airports });
  const paths = {
    airports: path.join(directory, 'airports'),
    runways: path.join(directory, 'runways'),
    frequencies: path.join(directory, 'airport-frequencies'),
  };
  return importOurAirportsSites(paths, { west: 20, south: 10, east: 21, north: 11 });
}

it('imports the open sites within the bounds', async () => {
  expect((await importSites()).map(({ name }) => name)).toEqual(['Mesa "North", Régional', 'Clinic Heliport']);
});

it.each([
  ['Clinic Heliport [CLOSED]', 1],
  ['(?Duplicate?)Clinic Heliport', 1],
  ['Closed Canyon Heliport (North)', 2],
])('decides by its bracketed note whether "%s" is open', async (name, expectedSiteCount) => {
  expect(await importSites(OURAIRPORTS_TABLES.airports.replace('Clinic Heliport', name))).toHaveLength(
    expectedSiteCount,
  );
});

it('replaces a generated identifier by the national code', async () => {
  expect(await importSites()).toMatchObject([
    { ident: 'XAAA', icaoCode: 'XAAA', otherCodes: ['AAA'] },
    { ident: '42XX', icaoCode: null, otherCodes: [] },
  ]);
});

it('reads an empty elevation as unknown and NA as a country', async () => {
  expect(await importSites()).toMatchObject([{ elevationFt: 5885, countryCode: 'NA' }, { elevationFt: null }]);
});

it('lists the open runways, longest first', async () => {
  expect((await importSites())[0]?.runways).toEqual([
    { name: '17R/35L', lengthFt: 7001, widthFt: 75, surface: 'paved', isLighted: true, headingTrueDeg: 178 },
    { name: '10/28', lengthFt: 2000, widthFt: null, surface: 'grass', isLighted: false, headingTrueDeg: null },
  ]);
});

it.each([
  ['10.05,', ',', 'row 2: latitude must be a number, got ""'],
  ['10.05,', '100.05,', 'row 2: lat must be within ±90'],
  ['5885', '"5,885"', 'row 2: elevation_ft must be a number, got "5,885"'],
  ['closed', 'abandoned', 'row 4: type must be one of'],
])('rejects a row in which %s is replaced by %s', async (original, replacement, expectedMessage) => {
  await expect(importSites(OURAIRPORTS_TABLES.airports.replace(original, replacement))).rejects.toThrow(
    expectedMessage,
  );
});
