import { describe, expect, it } from 'vitest';

import { createFixFixture } from '../../../dev/testing/positionFixtures';
import { computeDestination } from '../geodesy/geodesic';
import { computeOwnship, type Ownship } from './ownship';
import type { PositionFix } from './positionFix';

/** Applies one onboard fix per second. */
function applyFixes(fixes: readonly Partial<PositionFix>[]) {
  return fixes.reduce<Ownship | null>(
    (previous, fields, index) =>
      computeOwnship(previous, { source: 'onboard', fix: createFixFixture(fields), receivedAtMs: index * 1000 }, null),
    null,
  );
}

describe('computeOwnship', () => {
  it('holds the last track below 5 kt', () => {
    expect(applyFixes([{ trackTrueDeg: 70 }, { gsKt: 4.9, trackTrueDeg: 250 }])?.trackTrueDeg).toBe(70);
  });

  it('measures the speed and track that a source omits', () => {
    const start = { lat: 39, lon: -105, gsKt: null, trackTrueDeg: null };

    const ownship = applyFixes([start, { ...start, ...computeDestination(start, 90, 90 / 3600) }]);

    expect(ownship).toMatchObject({ gsKt: expect.closeTo(90, 3), trackTrueDeg: expect.closeTo(90, 2) });
  });

  it('converges on a steady rate of descent', () => {
    const fixes = Array.from({ length: 60 }, (_, index) => ({ altFt: 9000 - index * 10 }));

    expect(applyFixes(fixes)?.verticalSpeedFtPerMin).toBeCloseTo(-600, 0);
  });

  it('does not read the altitude difference between two sources as a climb', () => {
    const tabletFix = { source: 'tablet', fix: createFixFixture({ altFt: 9100 }), receivedAtMs: 1000 } as const;

    expect(computeOwnship(applyFixes([{ altFt: 9000 }]), tabletFix, null).verticalSpeedFtPerMin).toBeNull();
  });
});
