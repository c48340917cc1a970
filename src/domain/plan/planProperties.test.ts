import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { missionArbitrary } from '../../../dev/testing/missionArbitraries';
import { computePlanFixture } from '../../../dev/testing/planFixtures';
import { sumWeightKg } from '../loading/stations';

const RANDOM_PLANS = fc
  .sample(missionArbitrary, { seed: 4, numRuns: 300 })
  .map((mission) => computePlanFixture(mission));

describe('computeMissionPlan, on seeded random missions', () => {
  it('conserves weight over every step', () => {
    RANDOM_PLANS.forEach(({ mission, steps }) => {
      for (const { action, start, end, fuelUsedKg, upliftKg } of steps.filter(
        (step) => step.end.fuelKg > step.upliftKg,
      )) {
        const onKg = sumWeightKg(mission.loadItems.filter(({ onActionId }) => onActionId === action?.id));
        const offKg = sumWeightKg(mission.loadItems.filter(({ offActionId }) => offActionId === action?.id));

        expect(end.weightKg).toBeCloseTo(start.weightKg - fuelUsedKg + upliftKg + onKg - offKg, 6);
      }
    });
  });

  it('never raises the fuel without an uplift', () => {
    RANDOM_PLANS.forEach(({ steps }) => {
      for (const { action, end } of steps.filter((step) => step.end.fuelKg > step.start.fuelKg)) {
        expect(action).toMatchObject({ kind: 'landing', params: { fillToFuelKg: end.fuelKg } });
      }
    });
  });

  it('never has a worst case that is lighter than the plan', () => {
    RANDOM_PLANS.forEach(({ rows }) => {
      for (const { state, worstCase } of rows.flatMap(({ estimate }) => estimate?.hoverChecks ?? [])) {
        expect(worstCase?.weightKg ?? Infinity).toBeGreaterThanOrEqual(state.weightKg);
      }
    });
  });

  it('divides all the fuel on board among the parts of a breakdown', () => {
    RANDOM_PLANS.forEach(({ fuelBreakdowns }) => {
      for (const { onBoardKg, taxiKg, tripKg, contingencyKg, alternateKg, reserveKg, extraKg } of fuelBreakdowns) {
        expect(taxiKg + tripKg + contingencyKg + alternateKg + reserveKg + extraKg).toBeCloseTo(onBoardKg, 6);
      }
    });
  });

  it('names every row that does not pass in a warning', () => {
    RANDOM_PLANS.forEach(({ rows, warnings }) => {
      const namedIds = warnings
        .filter(({ severity }) => severity !== 'caution')
        .flatMap(({ waypointIds }) => waypointIds);
      for (const { waypoint } of rows.filter(({ status }) => status !== 'passed'))
        expect(namedIds).toContain(waypoint.id);
    });
  });
});
