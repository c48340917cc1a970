import { getTypeModel } from '../../src/domain/aircraft/typeModels';
import { RADIANS_PER_DEGREE } from '../../src/domain/geodesy/angles';
import { computeDestination } from '../../src/domain/geodesy/geodesic';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import { createFlightContext, type Flight, type FlightContext, NO_FLIGHT } from '../../src/domain/guidance/flight';
import { advanceFlight, selectMission } from '../../src/domain/guidance/flightTransitions';
import type { Mission } from '../../src/domain/mission/mission';
import { computeMissionPlan } from '../../src/domain/plan/computeMissionPlan';
import type { Ownship } from '../../src/domain/position/ownship';
import { createAircraftFixture } from './aircraftFixtures';
import { createMissionFixture, createRoutePointFixture, FIXTURE_DEPARTURE_AT } from './missionFixtures';
import { createOwnshipFixture } from './positionFixtures';

/** East and north of the first waypoint. */
export type OffsetNm = readonly [eastNm: number, northNm: number];

export const FLIGHT_START_MS = Date.parse(FIXTURE_DEPARTURE_AT);

export function getOffsetPosition([eastNm, northNm]: OffsetNm): LatLon {
  const bearingDeg = Math.atan2(eastNm, northNm) / RADIANS_PER_DEGREE;
  return computeDestination(createRoutePointFixture(), bearingDeg, Math.hypot(eastNm, northNm));
}

/** The waypoints are named A, B, C and so on; A is at the origin, and `offsets` place the others. */
export function createOffsetMission(...offsets: OffsetNm[]): Mission {
  const points = [[0, 0] as const, ...offsets].map((offset, index) =>
    createRoutePointFixture({ ...getOffsetPosition(offset), name: String.fromCharCode('A'.charCodeAt(0) + index) }),
  );
  return createMissionFixture({ points });
}

export function createOwnshipAt(offset: OffsetNm, overrides: Partial<Ownship> = {}): Ownship {
  return createOwnshipFixture({ ...getOffsetPosition(offset), ...overrides });
}

/** An H225 that burns 712 kg/h, before departure. */
export function startFlightFixture(mission: Mission): FlightContext {
  const aircraft = createAircraftFixture();
  const typeModel = getTypeModel(aircraft.typeModelId);
  const flight = selectMission(createFlightContext(NO_FLIGHT, null), mission, aircraft, FLIGHT_START_MS);
  return createFlightContext(
    flight,
    computeMissionPlan({ mission, aircraft, typeModel, weather: null, terrain: null }),
  );
}

export function updateFlightFixture(context: FlightContext, changes: Partial<Flight>): FlightContext {
  return createFlightContext({ ...context.flight, ...changes }, context.plan);
}

export function applyOwnships(
  context: FlightContext,
  ownships: readonly Ownship[],
  nowMs = FLIGHT_START_MS,
): FlightContext {
  return ownships.reduce(
    (current, ownship) => updateFlightFixture(current, advanceFlight(current, ownship, nowMs)),
    context,
  );
}
