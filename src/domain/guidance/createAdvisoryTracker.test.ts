import { describe, expect, it } from 'vitest';

import { createAirspaceFixture } from '../../../dev/testing/packFixtures';
import { createAdvisoryTracker } from './createAdvisoryTracker';
import type { Hazard } from './findHazards';

const TERRAIN: Hazard = { kind: 'terrain', id: 'terrain', distanceNm: 1.5, elevationFt: 5000 };
const AIRSPACE: Hazard = { kind: 'airspace', id: 'R-1', distanceNm: 0, airspace: createAirspaceFixture() };

describe('createAdvisoryTracker', () => {
  it('alerts once for a hazard that flickers', () => {
    const tracker = createAdvisoryTracker();

    const alerts = [[TERRAIN], [TERRAIN], [], [TERRAIN]].map(
      (hazards, index) => tracker.updateHazards(hazards, index * 5000).shouldAlert,
    );

    expect(alerts).toEqual([true, false, false, false]);
  });

  it('alerts for the next ridge after 20 s clear of terrain', () => {
    const tracker = createAdvisoryTracker();
    tracker.updateHazards([TERRAIN], 0);

    expect(tracker.updateHazards([TERRAIN], 20_000).shouldAlert).toBe(true);
  });

  it('shows terrain in preference to nearer airspace', () => {
    expect(createAdvisoryTracker().updateHazards([AIRSPACE, TERRAIN], 0).hazard).toBe(TERRAIN);
  });

  it('shows the next hazard when one is dismissed', () => {
    const tracker = createAdvisoryTracker();
    tracker.updateHazards([AIRSPACE, TERRAIN], 0);

    tracker.dismissHazard(TERRAIN.id);

    expect(tracker.updateHazards([AIRSPACE, TERRAIN], 1000).hazard).toBe(AIRSPACE);
  });

  it('clears the banner 3 s after the hazard', () => {
    const tracker = createAdvisoryTracker();
    tracker.updateHazards([TERRAIN], 0);

    expect([2999, 3000].map((nowMs) => tracker.updateHazards([], nowMs).hazard)).toEqual([TERRAIN, null]);
  });
});
