import { describe, expect, it } from 'vitest';

import { createTracePointsFixture } from '../../../dev/testing/traceFixtures';
import { buildTraceProfile } from './traceProfile';

describe('buildTraceProfile', () => {
  const points = createTracePointsFixture(4000, 1234);
  const profile = buildTraceProfile(points);

  it('keeps every tenth point, both sides of the gap and the last point', () => {
    expect(profile).toHaveLength(400 + 2 + 1);
  });

  it('measures the distance over all points, including the gap', () => {
    expect(profile.at(-1)?.distanceNm).toBeCloseTo(399.9, 4);
  });
});
