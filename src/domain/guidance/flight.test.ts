import { describe, expect, it } from 'vitest';

import { createAircraftFixture } from '../../../dev/testing/aircraftFixtures';
import {
  applyOwnships,
  createOffsetMission,
  createOwnshipAt,
  startFlightFixture,
  updateFlightFixture,
} from '../../../dev/testing/flightFixtures';
import { createLoadItemFixture } from '../../../dev/testing/missionFixtures';
import { addLanding } from '../../../dev/testing/planFixtures';
import { saveLoadItem } from '../mission/loadEdits';
import type { LoadItem } from '../mission/mission';
import { updateWaypoint } from '../mission/waypointEdits';
import { type FlightContext, isFlyingMission } from './flight';
import { goDirectToLeg } from './guidance';

const ROUTE = createOffsetMission([0, 10], [0, 20]);
const AIRBORNE = createOwnshipAt([0, 1]);
const STOP_AT_B = [createOwnshipAt([0, 10], { gsKt: 0 }), createOwnshipAt([0, 12])];
/** The empty H225 and its pilot. */
const OPERATING_WEIGHT_KG = 6700 + 85;

function departWithCargo(timing: Partial<LoadItem>): FlightContext {
  const cargo = createLoadItemFixture({ kind: 'cargo', weightKg: 900, ...timing });
  return applyOwnships(startFlightFixture(saveLoadItem(addLanding(ROUTE, 1), cargo)), [AIRBORNE]);
}

function selectLeg(context: FlightContext, legIndex: number): FlightContext {
  return updateFlightFixture(context, { guidance: goDirectToLeg(context.flight.guidance, legIndex, AIRBORNE) });
}

describe('the zero-fuel weight', () => {
  it('excludes a load after the stop at which it goes off', () => {
    const context = applyOwnships(departWithCargo({ offActionId: 'landing-1' }), STOP_AT_B);

    expect(context.zeroFuelWeightKg).toBe(OPERATING_WEIGHT_KG);
  });

  it('includes a load whose stop is skipped', () => {
    const context = selectLeg(departWithCargo({ offActionId: 'landing-1' }), 1);

    expect(context.zeroFuelWeightKg).toBe(OPERATING_WEIGHT_KG + 900);
  });

  it('includes a load that came on before a return to an earlier leg', () => {
    const context = selectLeg(applyOwnships(departWithCargo({ onActionId: 'landing-1' }), STOP_AT_B), 0);

    expect(context.zeroFuelWeightKg).toBe(OPERATING_WEIGHT_KG + 900);
  });
});

it('starts the fuel estimate from an uplift at the departure', () => {
  const { flight } = startFlightFixture(addLanding(ROUTE, 0, { fillToFuelKg: 2000 }));

  expect(flight.fuel?.enteredFuelKg).toBe(2000);
});

it.each([
  ['airport', true],
  ['heliport', false],
] as const)('after a landing 0.8 NM from the planned %s, hasArrived is %s', (kind, hasArrived) => {
  const context = startFlightFixture(updateWaypoint(addLanding(ROUTE, 1), 'waypoint-1', { kind }));

  const { flight } = applyOwnships(context, [AIRBORNE, createOwnshipAt([0.8, 10], { gsKt: 0 })]);

  expect(flight.guidance.hasArrived).toBe(hasArrived);
});

it.each([
  [6700, true],
  [6900, false],
])('with a saved empty weight of %d kg, isFlyingMission is %s', (emptyWeightKg, expected) => {
  const { flight } = startFlightFixture(ROUTE);

  expect(isFlyingMission(flight, ROUTE, createAircraftFixture({ emptyWeightKg }))).toBe(expected);
});
