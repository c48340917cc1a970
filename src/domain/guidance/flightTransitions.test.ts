import { describe, expect, it } from 'vitest';

import {
  applyOwnships,
  createOffsetMission,
  createOwnshipAt,
  FLIGHT_START_MS,
  startFlightFixture,
} from '../../../dev/testing/flightFixtures';
import { createLandingAction, saveAction } from '../mission/actionEdits';
import type { LandingParams } from '../mission/legAction';
import type { Flight } from './flight';
import { applyFlightEvent, clearMission, selectMission } from './flightTransitions';
import { computeFuelOnBoardKg } from './fuelEstimate';
import { INITIAL_GUIDANCE } from './guidance';

const HALF_HOUR_LATER_MS = FLIGHT_START_MS + 1_800_000;
const mission = createOffsetMission([0, 10], [0, 20]);
const AIRBORNE = createOwnshipAt([0, 1]);
const LANDED_AT_B = createOwnshipAt([0, 10], { gsKt: 0 });

function getFuelKg({ fuel }: Flight, nowMs = HALF_HOUR_LATER_MS) {
  return fuel && computeFuelOnBoardKg(fuel, nowMs);
}

function startFlightWithLanding(params: Partial<LandingParams>) {
  const landing = createLandingAction('landing', 'waypoint-1');
  return startFlightFixture(saveAction(mission, { ...landing, params: { ...landing.params, ...params } }));
}

describe('the fuel estimate', () => {
  it('does not fall before departure', () => {
    expect(getFuelKg(applyOwnships(startFlightFixture(mission), [createOwnshipAt([0, 0], { gsKt: 3 })]).flight)).toBe(
      1500,
    );
  });

  it('falls at the planning rate with no further fix', () => {
    expect(getFuelKg(applyOwnships(startFlightFixture(mission), [AIRBORNE]).flight)).toBe(1500 - 356);
  });

  it.each([
    [true, 1500 - 356],
    [false, 1500],
  ])('on the ground with isRotorsRunning %s is %i kg after 30 min', (isRotorsRunning, expectedFuelKg) => {
    expect(getFuelKg(applyOwnships(startFlightWithLanding({ isRotorsRunning }), [AIRBORNE, LANDED_AT_B]).flight)).toBe(
      expectedFuelKg,
    );
  });

  it('takes the planned uplift on leaving a refuelling stop', () => {
    const { flight } = applyOwnships(startFlightWithLanding({ fillToFuelKg: 2000 }), [
      AIRBORNE,
      LANDED_AT_B,
      createOwnshipAt([0, 11]),
    ]);

    expect(getFuelKg(flight, FLIGHT_START_MS)).toBe(2000);
  });

  it('takes no uplift when the refuelling stop is skipped', () => {
    const context = applyOwnships(startFlightWithLanding({ fillToFuelKg: 2000 }), [AIRBORNE]);

    expect(getFuelKg(applyFlightEvent(context, 'passed', FLIGHT_START_MS), FLIGHT_START_MS)).toBe(1500);
  });
});

describe('a change of mission', () => {
  const underway = applyOwnships(startFlightFixture(mission), [AIRBORNE, createOwnshipAt([0, 11])]);
  const otherMission = createOffsetMission([5, 5], [9, 9]);

  it('keeps no guidance state', () => {
    expect(selectMission(underway, otherMission, underway.flight.aircraft, HALF_HOUR_LATER_MS).guidance).toEqual(
      INITIAL_GUIDANCE,
    );
  });

  it('does not refill the tanks in the air', () => {
    expect(getFuelKg(selectMission(underway, otherMission, underway.flight.aircraft, HALF_HOUR_LATER_MS))).toBe(
      1500 - 356,
    );
  });

  it("starts from the new mission's fuel after the final landing", () => {
    const landed = applyOwnships(underway, [createOwnshipAt([0, 20], { gsKt: 0 })]);

    expect(getFuelKg(selectMission(landed, otherMission, landed.flight.aircraft, HALF_HOUR_LATER_MS))).toBe(1500);
  });

  it('keeps the 85 kg pilot on board when the mission is cleared in the air', () => {
    expect(clearMission(underway)).toMatchObject({ mission: null, payloadKg: 85 });
  });
});
