import { describe, expect, it } from 'vitest';

import { createFixFixture } from '../../../dev/testing/positionFixtures';
import { computeSeaLevelAltitudeFt, loadGeoid } from './seaLevelAltitude';

describe('computeSeaLevelAltitudeFt', () => {
  it.each([
    ['ellipsoid', 600],
    ['msl', 554],
  ] as const)('returns 554 m at 48N 11E for an %s altitude of %i m', async (altitudeDatum, altitudeM) => {
    const fix = createFixFixture({ lat: 48, lon: 11, altFt: altitudeM / 0.3048, altitudeDatum });

    const altFt = computeSeaLevelAltitudeFt(fix, await loadGeoid());

    expect(Number(altFt) * 0.3048).toBeCloseTo(554, 0);
  });

  it('returns null for a pressure altitude', () => {
    expect(computeSeaLevelAltitudeFt(createFixFixture({ altitudeDatum: 'pressure' }), () => 0)).toBeNull();
  });

  it('returns null for an ellipsoid height until the geoid is loaded', () => {
    expect(computeSeaLevelAltitudeFt(createFixFixture({ altitudeDatum: 'ellipsoid' }), null)).toBeNull();
  });
});
