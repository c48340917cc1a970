import { expect, it } from 'vitest';

import { computeMagneticVariationDeg, convertTrueToMagneticDeg } from './magneticVariation';

it('converts 070°T at 23°S 47°W on 2027-01-01 to 092°M', () => {
  const variationDeg = computeMagneticVariationDeg({ lat: -23, lon: -47 }, Date.parse('2027-01-01T00:00:00Z'));

  expect(convertTrueToMagneticDeg(70, variationDeg)).toBeCloseTo(92, 0);
});

it('wraps a magnetic bearing through north', () => {
  expect(convertTrueToMagneticDeg(3, 8)).toBe(355);
});
