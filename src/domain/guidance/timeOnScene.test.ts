import { describe, expect, it } from 'vitest';

import {
  applyOwnships,
  createOffsetMission,
  createOwnshipAt,
  FLIGHT_START_MS,
  startFlightFixture,
  updateFlightFixture,
} from '../../../dev/testing/flightFixtures';
import { createHoverAction, saveAction } from '../mission/actionEdits';
import { createFuelEstimate } from './fuelEstimate';
import { INITIAL_GUIDANCE, startDiversion } from './guidance';
import { computeSceneCountdown } from './timeOnScene';

// The 70 NM home take 30 min at 140 kt, and the reserve is 30 min: 712 kg in all.
const mission = saveAction(createOffsetMission([0, 10], [0, 80]), createHoverAction('hover', 'waypoint-1'));
const HOVERING = createOwnshipAt([0, 10], { gsKt: 0 });
const enRoute = applyOwnships(startFlightFixture(mission), [createOwnshipAt([0, 0])]);
const onScene = applyOwnships(enRoute, [HOVERING]);

describe('computeSceneCountdown', () => {
  it('returns null in transit', () => {
    expect(computeSceneCountdown(enRoute, HOVERING, FLIGHT_START_MS)).toBeNull();
  });

  it('counts down to the minimum fuel for the rest of the mission', () => {
    expect(computeSceneCountdown(onScene, HOVERING, FLIGHT_START_MS + 60_000)).toEqual({
      leaveFuelKg: expect.closeTo(712, 1),
      remainingMs: expect.closeTo(((1500 - 712) / 712) * 3_600_000 - 60_000, -2),
    });
  });

  it('is overdue after a gauge reading below the minimum', () => {
    const corrected = updateFlightFixture(onScene, { fuel: createFuelEstimate(700, 712, FLIGHT_START_MS) });

    expect(computeSceneCountdown(corrected, HOVERING, FLIGHT_START_MS)?.remainingMs).toBeLessThan(0);
  });

  it('with no mission keeps the flight back to the departure and the reserve', () => {
    const hovering = createOwnshipAt([0, 35], { gsKt: 0 });
    const target = { ...hovering, name: 'MARK', description: null, stopKind: 'hover' } as const;
    const guidance = startDiversion(INITIAL_GUIDANCE, createOwnshipAt([0, 1]), target, null);
    const context = applyOwnships(updateFlightFixture({ ...enRoute, plan: null }, { mission: null, guidance }), [
      hovering,
    ]);

    expect(computeSceneCountdown(context, hovering, FLIGHT_START_MS)?.leaveFuelKg).toBeCloseTo(
      (35 / 140) * 712 + 356,
      1,
    );
  });
});
