import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { missionArbitrary } from '../../../../dev/testing/missionArbitraries';
import {
  createLoadItemFixture,
  createMissionFixture,
  createNorthboundPoints,
  type MissionFixtureOptions,
} from '../../../../dev/testing/missionFixtures';
import {
  addHover,
  addLanding,
  computePlanFixture,
  getTimeAfterDeparture,
  getWarning,
  LINEAR_HOVER_AIRCRAFT,
} from '../../../../dev/testing/planFixtures';
import type { Mission } from '../../mission/mission';
import { updateConstraint, updateWaypoint } from '../../mission/waypointEdits';
import type { PlanWarning } from '../planWarning';
import { findRemedies } from './findRemedies';
import { applyRemedy, type EditRemedy, type Remedy } from './remedy';

/** Each leg and the hover at C burn 100 kg, so minimum fuel is 700 kg. The hover limit is 8,000 kg. */
function createHoverMission(options: MissionFixtureOptions): Mission {
  const route = createMissionFixture({ points: createNorthboundPoints([20, 20, 20]), ...options });
  return updateWaypoint(addHover(route, 2), 'waypoint-2', { altFt: 8000, tempC: 20 });
}

function createHookLoad(weightKg: number) {
  return createLoadItemFixture({ kind: 'cargo', seat: 'hook', weightKg });
}

function listRemedies(mission: Mission, kind: PlanWarning['kind']): Remedy[] {
  const plan = computePlanFixture(mission, { aircraft: LINEAR_HOVER_AIRCRAFT });
  return findRemedies(plan, getWarning(plan, kind));
}

describe('findRemedies', () => {
  it('offers the smallest fuel reduction that clears the worst case', () => {
    // The hover is planned at 8,285 − 200 kg, and its worst case is 8,285 − 140 kg.
    expect(listRemedies(createHoverMission({ fuelKg: 1500 }), 'hoverLimit')).toEqual([
      {
        kind: 'changeFuel',
        changes: [{ refuelAction: null, fuelKg: 1355, changeKg: -145 }],
        aboveReserveKg: 655,
        isSizedForWorstCase: true,
      },
    ]);
  });

  it('reduces the uplift that precedes the hover', () => {
    const mission = addLanding(createHoverMission({ fuelKg: 800 }), 1, { fillToFuelKg: 1500 });

    expect(listRemedies(mission, 'hoverLimit')).toMatchObject([
      { changes: [{ refuelAction: { id: 'landing-1' }, fuelKg: 1285 }] },
    ]);
  });

  it('also reduces the start fuel when more than the new fill could remain', () => {
    const mission = addLanding(createHoverMission({ fuelKg: 1500 }), 1, { fillToFuelKg: 1500 });

    expect(listRemedies(mission, 'hoverLimit')).toMatchObject([{ changes: [{ fuelKg: 1285 + 70 }, { fuelKg: 1285 }] }]);
  });

  it('offers a payload reduction when less fuel would be below the minimum', () => {
    const mission = createHoverMission({ fuelKg: 800, payload: [createHookLoad(900)] });

    // The worst case is 6,785 + 900 + 800 − 140 = 8,345 kg.
    expect(listRemedies(mission, 'hoverLimit')).toMatchObject([
      { kind: 'reducePayload', payloadKg: 345, payloadAtMinimumFuelKg: 245 },
    ]);
  });

  it('offers nothing for a hover above the chart', () => {
    const mission = updateWaypoint(createHoverMission({}), 'waypoint-2', { altFt: 12_000 });

    expect(listRemedies(mission, 'hoverLimit')).toEqual([]);
  });

  it('offers to enter the temperature first where ISA is assumed', () => {
    const mission = updateWaypoint(createHoverMission({}), 'waypoint-2', { tempC: null });

    expect(listRemedies(mission, 'hoverWorstCase')[0]).toEqual({
      kind: 'enterTemperature',
      waypointIds: ['waypoint-2'],
    });
  });

  it('offers minimum fuel for a shortfall', () => {
    expect(listRemedies(createHoverMission({ fuelKg: 600 }), 'fuelBelowReserve')).toMatchObject([
      { changes: [{ fuelKg: 700 }] },
    ]);
  });

  it('offers no more fuel than the tanks hold', () => {
    expect(listRemedies(createMissionFixture({ points: createNorthboundPoints([500]) }), 'fuelExhausted')).toEqual([]);
  });

  it('offers an earlier departure or a later arrival for a missed time', () => {
    // 50 NM at 150 kt take 20 min.
    const route = createMissionFixture({ points: createNorthboundPoints([50]) });
    const mission = updateConstraint(route, 'waypoint-1', { timeAt: getTimeAfterDeparture(15) });

    expect(listRemedies(mission, 'timeConstraintMissed')).toEqual([
      { kind: 'moveDeparture', departureAtMs: Date.parse(getTimeAfterDeparture(-5)) },
      { kind: 'acceptArrival', waypointId: 'waypoint-1', arrivalAtMs: Date.parse(getTimeAfterDeparture(20)) },
    ]);
  });
});

describe('applyRemedy, on 1,000 seeded random missions', () => {
  const isEditRemedy = (remedy: Remedy): remedy is EditRemedy =>
    remedy.kind !== 'reducePayload' && remedy.kind !== 'enterTemperature';
  const outcomes = fc.sample(missionArbitrary, { seed: 4, numRuns: 1000 }).flatMap((mission) => {
    const plan = computePlanFixture(mission);
    return plan.warnings.flatMap((warning) =>
      findRemedies(plan, warning)
        .filter(isEditRemedy)
        .map((remedy) => ({ plan, warning, remediedPlan: computePlanFixture(applyRemedy(mission, remedy)) })),
    );
  });

  function isSameCause(first: PlanWarning, second: PlanWarning): boolean {
    if ('refuelAction' in first && 'refuelAction' in second && first.refuelAction?.id !== second.refuelAction?.id)
      return false;
    return (
      first.kind === second.kind && first.waypointIds.some((id) => second.waypointIds.some((otherId) => otherId === id))
    );
  }

  it.each([
    'overMtow',
    'hoverLimit',
    'hoverWorstCase',
    'fuelExhausted',
    'fuelBelowReserve',
    'belowMinimumFuel',
    'fuelAboveCapacity',
    'timeConstraintMissed',
    'powerExceeded',
  ])('clears every %s warning that has a remedy', (kind) => {
    const clearedFlags = outcomes
      .filter(({ warning }) => warning.kind === kind)
      .map(({ warning, remediedPlan }) => !remediedPlan.warnings.some((other) => isSameCause(warning, other)));

    expect(new Set(clearedFlags)).toEqual(new Set([true]));
  });

  it('never causes a fuel shortfall by a reduction for weight', () => {
    const countShortfalls = (warnings: readonly PlanWarning[]) =>
      warnings.filter((warning) => 'minimumKg' in warning).length;
    const faults = outcomes
      .filter(({ warning }) => ['overMtow', 'hoverLimit', 'hoverWorstCase'].includes(warning.kind))
      .filter(({ plan, remediedPlan }) => countShortfalls(remediedPlan.warnings) > countShortfalls(plan.warnings));

    expect(faults.map(({ plan }) => plan.mission)).toEqual([]);
  });
});
