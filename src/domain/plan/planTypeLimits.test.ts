import { describe, expect, it } from 'vitest';

import { createR66Fixture } from '../../../dev/testing/aircraftFixtures';
import { createMissionFixture, createNorthboundPoints } from '../../../dev/testing/missionFixtures';
import { addHover, computePlanFixture, getWarning, listWarningKinds } from '../../../dev/testing/planFixtures';
import type { Mission } from '../mission/mission';
import { updateConstraint, updateWaypoint, type WaypointChanges } from '../mission/waypointEdits';
import type { MissionPlan } from './missionPlan';

const ROUTE = createMissionFixture({ points: createNorthboundPoints([20, 20]), fuelKg: 150 });

function computeR66Plan(mission: Mission, changes: WaypointChanges): MissionPlan {
  return computePlanFixture(updateWaypoint(mission, 'waypoint-1', changes), { aircraft: createR66Fixture() });
}

describe('the Vne placard of the R66', () => {
  it.each([
    ['at a "no flight" cell', 12_000, 10],
    ['beside a "no flight" cell', 11_000, 5],
    ['above the placard', 17_000, -40],
  ])('fails a leg %s', (_, cruiseAltFt, tempC) => {
    const plan = computeR66Plan(ROUTE, { cruiseAltFt, tempC });

    expect(getWarning(plan, 'outsideVneChart').waypointIds).toContain('waypoint-1');
    expect(plan.rows[1]?.status).toBe('failed');
  });

  it('limits a leg at a negative pressure altitude to the sea-level speed', () => {
    const fastRoute = updateConstraint(ROUTE, 'waypoint-1', { speedKt: 160 });

    const plan = computeR66Plan(fastRoute, { cruiseAltFt: 500, qnhHpa: 1040 });

    expect(getWarning(plan, 'vneExceeded').waypointIds).toEqual(['waypoint-1']);
  });
});

describe('the substantiated density altitude of the R66, 11,000 ft', () => {
  const HOVER_ROUTE = addHover(ROUTE, 1);

  it.each([
    [0, 'passed'],
    [10, 'marginal'],
    [null, 'marginal'],
  ])('makes a light hover at 10,000 ft and tempC %s %s', (tempC, expectedStatus) => {
    expect(computeR66Plan(HOVER_ROUTE, { altFt: 10_000, tempC }).totals.hoverStatus).toBe(expectedStatus);
  });

  it('is the only hover warning when the weight is within the chart', () => {
    const kinds = listWarningKinds(computeR66Plan(HOVER_ROUTE, { altFt: 10_000, tempC: 10 }));

    expect(kinds.filter((kind) => kind.startsWith('hover'))).toEqual(['hoverNotSubstantiated']);
  });
});
