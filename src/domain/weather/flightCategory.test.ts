import { describe, expect, it } from 'vitest';

import { createConditionsFixture } from '../../../dev/testing/weatherFixtures';
import { computeFlightCategory, convertStatuteMilesToKm } from './flightCategory';

describe('computeFlightCategory', () => {
  it.each([
    [6, 'none', 'vfr'],
    [6, 3100, 'vfr'],
    [6, 3000, 'mvfr'],
    [5, 'none', 'mvfr'],
    [3, 1000, 'mvfr'],
    [2.5, 'none', 'ifr'],
    [10, 900, 'ifr'],
    [1, 500, 'ifr'],
    [0, 'none', 'lifr'],
    [10, 0, 'lifr'],
    [null, null, null],
    [10, null, null],
    [null, 'none', null],
    [4, null, null],
    [null, 400, 'lifr'],
  ] as const)('for %s SM and a ceiling of %s returns %s', (statuteMiles, ceilingFt, expectedCategory) => {
    const visibility =
      statuteMiles === null ? null : { visKm: convertStatuteMilesToKm(statuteMiles), isLowerBound: false };

    expect(computeFlightCategory(createConditionsFixture({ visibility, ceilingFt }))).toBe(expectedCategory);
  });
});
