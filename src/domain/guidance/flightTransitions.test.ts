import { describe, expect, it } from 'vitest';

import {
  applyOwnships,
  createOffsetMission,
  createOwnshipAt,
  FLIGHT_START_MS,
  startFlightFixture,
  updateFlightFixture,
} from '../../../dev/testing/flightFixtures';
import { createLandingAction, saveAction } from '../mission/actionEdits';
import type { LandingParams } from '../mission/legAction';
import type { Flight } from './flight';
import { applyFlightEvent, clearMission, correctFuel, selectMission } from './flightTransitions';
import { computeFuelOnBoardKg } from './fuelEstimate';
import { goDirectToLeg, INITIAL_GUIDANCE } from './guidance';

const HALF_HOUR_LATER_MS = FLIGHT_START_MS + 1_800_000;
const mission = createOffsetMission([0, 10], [0, 20]);
const AIRBORNE = createOwnshipAt([0, 0]);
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

  it('counts 3 min of burn when the first fix is 7 NM out at 140 kt', () => {
    const { flight } = applyOwnships(startFlightFixture(mission), [createOwnshipAt([0, 7])]);

    expect(getFuelKg(flight, FLIGHT_START_MS)).toBeCloseTo(1500 - 35.6, 3);
  });
});

describe('a planned uplift to 2,000 kg', () => {
  const approaching = applyOwnships(startFlightWithLanding({ fillToFuelKg: 2000 }), [AIRBORNE]);
  const landed = applyOwnships(approaching, [LANDED_AT_B]);

  function getFuelSevenNmAfterKg(flight: Flight) {
    return getFuelKg(
      applyOwnships(updateFlightFixture(landed, flight), [createOwnshipAt([0, 17])]).flight,
      FLIGHT_START_MS,
    );
  }

  it('applies on leaving the stop', () => {
    expect(getFuelSevenNmAfterKg(landed.flight)).toBeCloseTo(2000 - 35.6, 3);
  });

  it('applies when the aircraft leaves on a direct-to', () => {
    const guidance = goDirectToLeg(landed.flight.guidance, 1, LANDED_AT_B);

    expect(getFuelSevenNmAfterKg({ ...landed.flight, guidance })).toBeCloseTo(2000 - 35.6, 3);
  });

  it('does not apply when the stop is skipped', () => {
    expect(getFuelSevenNmAfterKg(applyFlightEvent(approaching, 'passed'))).toBe(1500);
  });

  it('does not replace a gauge reading taken at the stop', () => {
    expect(getFuelSevenNmAfterKg(correctFuel(landed.flight, 1700, FLIGHT_START_MS))).toBe(1700);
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
