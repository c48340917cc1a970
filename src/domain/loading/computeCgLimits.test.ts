import { describe, expect, it } from 'vitest';

import { computeCgLimits } from './computeCgLimits';

function createEnvelope(...vertices: [armM: number, weightKg: number][]) {
  return vertices.map(([armM, weightKg]) => ({ armM, weightKg }));
}

/** The forward limit moves from 3.0 m at 1,000 kg to 3.2 m at 2,000 kg. With a hook load the aft limit is 3.4 m. */
const MODEL = {
  envelope: createEnvelope([3, 1000], [3.2, 2000], [3.5, 2000], [3.5, 1000]),
  externalLoadLimits: {
    maxInternalWeightKg: 2000,
    envelope: createEnvelope([3, 1000], [3, 2500], [3.4, 2500], [3.4, 1000]),
  },
};

describe('computeCgLimits', () => {
  it.each([
    [1000, 3],
    [1500, 3.1],
    [2000, 3.2],
  ])('reads the envelope at %d kg', (weightKg, forwardArmM) => {
    expect(computeCgLimits(MODEL, weightKg, false)).toEqual({ forwardArmM: expect.closeTo(forwardArmM), aftArmM: 3.5 });
  });

  it('takes the stricter limit of both envelopes with a hook load', () => {
    expect(computeCgLimits(MODEL, 1500, true)).toEqual({ forwardArmM: expect.closeTo(3.1), aftArmM: 3.4 });
  });

  it.each([999, 2001])('returns null at %d kg, beyond the envelope', (weightKg) => {
    expect(computeCgLimits(MODEL, weightKg, false)).toBeNull();
  });

  it('returns null without an envelope', () => {
    expect(computeCgLimits({ envelope: [], externalLoadLimits: null }, 1500, false)).toBeNull();
  });
});
