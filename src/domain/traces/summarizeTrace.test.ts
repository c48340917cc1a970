import { describe, expect, it } from 'vitest';

import { createTracePointsFixture } from '../../../dev/testing/traceFixtures';
import { summarizeTrace } from './summarizeTrace';

describe('summarizeTrace', () => {
  it('adds the distances between points', () => {
    expect(summarizeTrace(createTracePointsFixture(11))).toEqual({
      pointCount: 11,
      distanceNm: expect.closeTo(1, 6),
      maxAltFt: 1100,
    });
  });

  it('excludes the distance across a gap', () => {
    expect(summarizeTrace(createTracePointsFixture(11, 5)).distanceNm).toBeCloseTo(0.9, 6);
  });

  it('returns null, not 0, when no altitude was recorded', () => {
    const points = createTracePointsFixture(3).map((point) => ({ ...point, altFt: null }));

    expect(summarizeTrace(points).maxAltFt).toBeNull();
  });
});
