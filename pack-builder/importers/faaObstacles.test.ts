import { expect, it } from 'vitest';

import { createFixedWidthLine } from '../../dev/testing/packSourceFixtures';
import { WORLD_BOUNDS } from '../../src/domain/geodesy/boxIntersection';
import { parseFaaObstacles } from './faaObstacles';

const HEADER = ['  CURRENCY DATE = 01/19/25', 'LATITUDE', 'OAS#', '-----'];
const RECORD = createFixedWidthLine(128, {
  1: '99-000001 U',
  36: '39 30 00.00N 104 45 18.00W',
  63: 'WINDMILL',
  84: '00490 06490 U',
});

it('parses a record and the currency date', async () => {
  expect(await parseFaaObstacles([...HEADER, RECORD], WORLD_BOUNDS)).toEqual({
    currencyDate: '2025-01-19',
    obstacles: [
      {
        id: '99-000001',
        lat: 39.5,
        lon: -104.755,
        type: 'windTurbine',
        heightAglFt: 490,
        topElevationFt: 6490,
        isLighted: null,
        isVerified: false,
      },
    ],
  });
});

it('rejects a record that is cut off within its elevation', async () => {
  await expect(parseFaaObstacles([...HEADER, RECORD.slice(0, 92)], WORLD_BOUNDS)).rejects.toThrow(
    'at least 96 characters, got 92',
  );
});
