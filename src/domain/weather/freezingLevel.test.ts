import { describe, expect, it } from 'vitest';

import { createWeatherSetFixture } from '../../../dev/testing/weatherFixtures';
import { computeFreezingLevelFt } from './freezingLevel';

const POSITION = { lat: 39, lon: -105 };
const TIME_MS = Date.parse('2027-01-10T16:00:00Z');
const { grid: ISA_GRID } = createWeatherSetFixture();

describe('computeFreezingLevelFt', () => {
  it('is 15 / 0.00198 = 7,576 ft in the standard atmosphere', () => {
    expect(computeFreezingLevelFt(ISA_GRID, POSITION, 1234, TIME_MS)).toBeCloseTo(7576, 0);
  });

  it('is the ground elevation when it freezes at the surface', () => {
    expect(computeFreezingLevelFt(ISA_GRID, POSITION, 9000, TIME_MS)).toBe(9000);
  });

  it('is null outside the forecast period', () => {
    expect(computeFreezingLevelFt(ISA_GRID, POSITION, 0, 0)).toBeNull();
  });
});
