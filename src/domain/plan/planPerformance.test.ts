import { describe, expect, it } from 'vitest';

import { createR66Fixture } from '../../../dev/testing/aircraftFixtures';
import { createMissionFixture, createNorthboundPoints } from '../../../dev/testing/missionFixtures';
import {
  addConfigChange,
  addHover,
  addLanding,
  addSearch,
  computePlanFixture,
  getWarning,
  LINEAR_HOVER_AIRCRAFT,
  listWarningKinds,
} from '../../../dev/testing/planFixtures';
import { setMarginBasis } from '../mission/actionEdits';
import type { Mission } from '../mission/mission';
import { updateConstraint, updateWaypoint, type WaypointChanges } from '../mission/waypointEdits';
import { computeCheckCeiling } from './hoverDetails';
import type { MissionPlan } from './missionPlan';

/** 8,285 kg at take-off and 8,185 kg at B, where the worst case is 8,215 kg. */
const ROUTE = createMissionFixture({ points: createNorthboundPoints([20, 20]) });

function computeHoverPlan(changes: WaypointChanges, route: Mission = ROUTE): MissionPlan {
  return computePlanFixture(updateWaypoint(addHover(route, 1), 'waypoint-1', changes), {
    aircraft: LINEAR_HOVER_AIRCRAFT,
  });
}

function getGoverningHover({ rows }: MissionPlan, waypointIndex: number) {
  const estimate = rows[waypointIndex]?.estimate;
  if (!estimate) throw new Error(`row ${waypointIndex} has no estimate`);
  return estimate.governingHover;
}

describe('hover margin', () => {
  it('is the limit at the altitude and temperature of the hover, less the weight', () => {
    expect(computeHoverPlan({ altFt: 5000, tempC: 20 }).totals).toMatchObject({
      hoverMarginKg: 10_000 - 1000 - 400 - 8185,
      hoverStatus: 'passed',
    });
  });

  it('fails the row when it is negative', () => {
    expect(computeHoverPlan({ altFt: 8000, tempC: 20 }).rows.map(({ status }) => status)).toEqual([
      'passed',
      'failed',
      'passed',
    ]);
  });

  it('is reduced by the penalty of the configuration', () => {
    const route = addConfigChange(ROUTE, 1, { hoverWeightPenaltyKg: 150 });

    expect(computeHoverPlan({ altFt: 5000, tempC: 20 }, route).totals.hoverMarginKg).toBe(8600 - 150 - 8185);
  });

  it('has no figure, and fails, above the chart', () => {
    expect(computeHoverPlan({ altFt: 10_500, tempC: 0 }).totals).toMatchObject({
      hoverMarginKg: null,
      hoverStatus: 'failed',
    });
  });

  it('does not fail a fly-over row', () => {
    const mission = updateWaypoint(ROUTE, 'waypoint-1', { cruiseAltFt: 8000, tempC: 20 });

    expect(computePlanFixture(mission, { aircraft: LINEAR_HOVER_AIRCRAFT }).rows[1]).toMatchObject({
      status: 'passed',
      estimate: { governingHover: { assessment: { marginKg: 8000 - 8185 } } },
    });
  });

  it('needs acknowledgement where the elevation is unknown', () => {
    const plan = computePlanFixture(updateWaypoint(ROUTE, 'waypoint-2', { elevationFt: null }));

    expect(getWarning(plan, 'noHoverData')).toMatchObject({
      severity: 'warning',
      missing: 'elevation',
      waypointIds: ['waypoint-2'],
    });
  });

  it('is unknown in the totals when one site has none', () => {
    const plan = computePlanFixture(updateWaypoint(ROUTE, 'waypoint-2', { elevationFt: null }));

    expect(plan.totals).toMatchObject({ hoverMarginKg: null, hoverStatus: 'noData' });
  });

  it('is governed by the take-off at a stop where fuel is taken on', () => {
    const plan = computePlanFixture(addLanding(ROUTE, 1, { fillToFuelKg: 2200 }));

    expect(getGoverningHover(plan, 1)).toMatchObject({ phase: 'takeOff', state: { weightKg: 6785 + 2200 } });
  });

  it('gives the ceiling at the standard lapse rate', () => {
    const plan = computeHoverPlan({ altFt: 5000, tempC: 20 });

    // The limit falls by 200 − 20 × 1.98 = 160.4 kg per 1,000 ft, so a margin of 415 kg lasts 2,588 ft.
    expect(computeCheckCeiling(plan.model, getGoverningHover(plan, 1)).pressureAltFt).toBe(7580);
  });
});

describe('margin basis', () => {
  it.each([
    ['airport', 'ige'],
    ['heliport', 'oge'],
  ] as const)('of a take-off from a site of kind %s is %s', (kind, expectedBasis) => {
    const plan = computePlanFixture(createMissionFixture({ points: createNorthboundPoints([20], { kind }) }));

    expect(getGoverningHover(plan, 0).basis).toBe(expectedBasis);
  });

  it('can be set for the first take-off', () => {
    const plan = computePlanFixture(setMarginBasis(ROUTE, 'waypoint-0', null, 'categoryA'));

    expect(getGoverningHover(plan, 0).assessment?.basis).toBe('categoryAClearArea');
  });

  it('is kept when a landing action is added at the waypoint', () => {
    const mission = addLanding(setMarginBasis(ROUTE, 'waypoint-2', null, 'categoryA'), 2);

    expect(getGoverningHover(computePlanFixture(mission), 2).basis).toBe('categoryA');
  });

  it('selects the Category A chart of each phase at a heliport', () => {
    const mission = addLanding(updateWaypoint(ROUTE, 'waypoint-1', { kind: 'heliport' }), 1, { basis: 'categoryA' });
    const checks = computePlanFixture(mission).rows[1]?.estimate?.hoverChecks;

    expect(checks?.map(({ assessment }) => assessment?.basis)).toEqual([
      'categoryAHelipadLanding',
      'categoryAHelipadTakeoff',
    ]);
  });
});

describe('the worst case', () => {
  it('has 70% of the burn', () => {
    expect(getGoverningHover(computeHoverPlan({}), 1).worstCase?.weightKg).toBeCloseTo(8285 - 70);
  });

  it('has earlier searches unflown', () => {
    const pattern = {
      type: 'expandingSquare',
      courseTrueDeg: 180,
      turnDirection: 'right',
      trackSpacingNm: 20,
      legCount: 1,
    } as const;
    const plan = computeHoverPlan({}, addSearch(ROUTE, 0, { pattern }));

    expect(getGoverningHover(plan, 1).worstCase?.weightKg).toBeCloseTo(8285 - 70);
  });

  it('is ISA + 25 °C where ISA is assumed', () => {
    expect(getGoverningHover(computeHoverPlan({ altFt: 5000 }), 1).worstCase?.tempC).toBeCloseTo(5.1 + 25, 1);
  });

  it('makes the row marginal when only it fails', () => {
    expect(computeHoverPlan({ altFt: 8000 }).rows[1]?.status).toBe('marginal');
  });

  it.each([
    ['temperature', { altFt: 8000 }],
    ['weight', { altFt: 8000, tempC: 10 }],
  ])('names the %s as its cause', (reason, changes) => {
    expect(getWarning(computeHoverPlan(changes), 'hoverWorstCase')).toMatchObject({ reason });
  });
});

describe('cruise limits', () => {
  it('warn when a leg needs more than continuous power', () => {
    const mission = updateConstraint(updateWaypoint(ROUTE, 'waypoint-1', { cruiseAltFt: 8000 }), 'waypoint-1', {
      speedKt: 190,
    });

    expect(listWarningKinds(computePlanFixture(mission))).toEqual(['powerExceeded']);
  });

  it('warn when a leg is faster than the charted Vne', () => {
    const route = createMissionFixture({ points: createNorthboundPoints([20]), fuelKg: 150 });
    const plan = computePlanFixture(updateConstraint(route, 'waypoint-1', { speedKt: 160 }), {
      aircraft: createR66Fixture(),
    });

    expect(getWarning(plan, 'vneExceeded').waypointIds).toEqual(['waypoint-1']);
  });
});
