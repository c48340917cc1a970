import { describe, expect, it } from 'vitest';

import {
  createOffsetMission,
  createOwnshipAt,
  FLIGHT_START_MS,
  getOffsetPosition,
  startFlightFixture,
  updateFlightFixture,
} from '../../../dev/testing/flightFixtures';
import {
  createLoadItemFixture,
  createMissionFixture,
  createRoutePointFixture,
} from '../../../dev/testing/missionFixtures';
import { assessLandingSites } from './assessLandingSites';
import { createFlightContext, type FlightContext, NO_FLIGHT } from './flight';
import { createFuelEstimate } from './fuelEstimate';
import type { LandingSite } from './landingSite';

const SITE: LandingSite = {
  ...getOffsetPosition([0, 35]),
  id: 'site',
  name: 'Site',
  kind: 'airport',
  ident: null,
  elevationFt: 0,
  runway: null,
};
const defaultContext = startFlightFixture(createOffsetMission([0, 10]));

function assessSite(context: FlightContext, overrides: Partial<LandingSite> = {}, gsKt = 140) {
  return assessLandingSites(
    [{ site: { ...SITE, ...overrides }, distanceNm: 35, bearingTrueDeg: 0 }],
    context,
    createOwnshipAt([0, 0], { gsKt }),
    FLIGHT_START_MS,
  )[0];
}

describe('assessLandingSites', () => {
  it('burns 30 min of fuel over 35 NM at a measured 70 kt', () => {
    expect(assessSite(defaultContext, {}, 70)).toMatchObject({ timeToGoMs: 1_800_000, arrivalFuelKg: 1500 - 356 });
  });

  it('uses the 140 kt cruise speed from the hover', () => {
    expect(assessSite(defaultContext, {}, 2).timeToGoMs).toBe(900_000);
  });

  it('gives the margin to the 11,000 kg MTOW at a sea-level airport', () => {
    expect(assessSite(defaultContext).hover?.assessment).toMatchObject({
      basis: 'ige',
      marginKg: 11_000 - (6700 + 85 + 1500 - 178),
    });
  });

  it('deducts only the 178 kg burned at cruise speed from the weight when searching at 70 kt', () => {
    expect(assessSite(defaultContext, {}, 70).hover?.assessment.marginKg).toBe(11_000 - (6700 + 85 + 1500 - 178));
  });

  it.each([
    [0, 'passed'],
    [7000, 'marginal'],
    [12_000, 'failed'],
  ])('agrees with a planned landing on a heliport at %i ft: %s', (elevationFt, expectedStatus) => {
    const site = { ...SITE, kind: 'heliport', elevationFt } as const;
    const context = startFlightFixture(
      createMissionFixture({
        points: [createRoutePointFixture(), createRoutePointFixture(site)],
        payload: [createLoadItemFixture({ kind: 'cargo', weightKg: 1500, seat: 'hook' })],
      }),
    );

    expect(assessSite(context, site).hover).toMatchObject({
      status: expectedStatus,
      assessment: context.plan?.rows[1].estimate?.governingHover.assessment,
    });
  });

  it('flags an arrival below the 356 kg reserve', () => {
    const context = updateFlightFixture(defaultContext, { fuel: createFuelEstimate(533, 0, FLIGHT_START_MS) });

    expect(assessSite(context)).toMatchObject({ arrivalFuelKg: 355, isBelowReserve: true });
  });

  it('has no margin for a site of unknown elevation', () => {
    expect(assessSite(defaultContext, { elevationFt: null }).hover).toBeNull();
  });

  it('has a time but no fuel or margin without an aircraft', () => {
    expect(assessSite(createFlightContext(NO_FLIGHT, null))).toMatchObject({
      timeToGoMs: 900_000,
      arrivalFuelKg: null,
      hover: null,
    });
  });
});
