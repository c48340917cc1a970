import type { ElevationReader } from '../../src/domain/elevation/elevationReader';
import { mergeElevationReaders } from '../../src/domain/elevation/mergeElevationReaders';
import { computeDestination } from '../../src/domain/geodesy/geodesic';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import { type ClearRouteResult, findClearRoutes, type SectorQuery } from '../../src/domain/ifr/findClearRoutes';
import type { IfrRouteQuery, IfrRoutesResponse } from '../../src/domain/ifr/ifrRoute';
import { buildAirwayGraph } from '../../src/domain/ifr/router/airwayGraph';
import { findIfrRoutes } from '../../src/domain/ifr/router/findIfrRoutes';
import type { RoutePoint } from '../../src/domain/mission/mission';
import type { AirwayFix, AirwaySegment } from '../../src/domain/navdb/airway';
import { createRoutePointFixture, FIXTURE_DEPARTURE_AT } from './missionFixtures';
import { createAirwaySegmentFixture, createNavdbFixture } from './packFixtures';

export const IFR_FIXTURE_TIME_MS = Date.parse(FIXTURE_DEPARTURE_AT);

/** The magnetic variation here is within 1° of zero. */
const GRID_ORIGIN = { lat: 35, lon: -92 };

export function computeGridPosition(eastNm: number, northNm = 0): LatLon {
  return computeDestination(computeDestination(GRID_ORIGIN, 90, eastNm), 0, northNm);
}

export function createGridFix(ident: string, eastNm: number, northNm = 0): AirwayFix {
  return { ident, kind: 'fix', ...computeGridPosition(eastNm, northNm) };
}

export function createAirwayFixture(
  airway: string,
  fixes: readonly AirwayFix[],
  overrides: Partial<AirwaySegment> = {},
): AirwaySegment[] {
  return fixes.flatMap((to, index) => {
    const from = fixes[index - 1];
    return from ? createAirwaySegmentFixture({ airway, from, to, meaFt: 3000, ...overrides }) : [];
  });
}

function createGridAirport(ident: string, eastNm: number): RoutePoint {
  return createRoutePointFixture({ name: ident, navRef: ident, ...computeGridPosition(eastNm) });
}

export const WEST_AIRPORT = createGridAirport('KWST', -5);
export const EAST_AIRPORT = createGridAirport('KEST', 125);
export const ALPHA = createGridFix('ALPHA', 0);
export const BRAVO = createGridFix('BRAVO', 60);
export const DELTA = createGridFix('DELTA', 120);
export const NORTH = createGridFix('NORTH', 60, 25);
export const SOUTH = createGridFix('SOUTH', 60, -45);

/** From ALPHA to DELTA, V1 is 120 NM with an MEA of 8,500 ft, and V2 is 130 NM with 3,000 ft. */
export const TWO_AIRWAY_SEGMENTS = [
  ...createAirwayFixture('V1', [ALPHA, BRAVO, DELTA], { meaFt: 8500 }),
  ...createAirwayFixture('V2', [ALPHA, NORTH, DELTA]),
];

export function createIfrQueryFixture(overrides: Partial<IfrRouteQuery> = {}): IfrRouteQuery {
  return {
    departure: WEST_AIRPORT,
    destination: EAST_AIRPORT,
    ceilingFt: 17_000,
    cruiseSpeedKt: 120,
    hasGnss: true,
    excludedEntryIdents: [],
    excludedExitIdents: [],
    ...overrides,
  };
}

/** Runs the router without its validator. */
export function findFixtureRoutes(
  segments: readonly AirwaySegment[],
  queryOverrides: Partial<IfrRouteQuery> = {},
): IfrRoutesResponse {
  const graph = buildAirwayGraph(segments, IFR_FIXTURE_TIME_MS);
  return {
    edition: { name: 'Test airways', cycle: '2613', expiresAt: '2027-01-21T00:00:00.000Z', credit: 'Fixture' },
    ...findIfrRoutes(graph, createIfrQueryFixture(queryOverrides), () => true),
  };
}

/** By default no terrain is known. */
export function findClearFixtureRoutes(
  segments: readonly AirwaySegment[],
  sectorOverrides: Partial<SectorQuery> = {},
  elevationReader: ElevationReader = mergeElevationReaders([]),
): Promise<ClearRouteResult> {
  const sector = {
    ...createIfrQueryFixture(),
    departure: WEST_AIRPORT,
    destination: EAST_AIRPORT,
    takeOffTimeMs: IFR_FIXTURE_TIME_MS,
  };
  return findClearRoutes(
    { ...sector, ...sectorOverrides },
    { elevationReader, navdb: createNavdbFixture() },
    async (query) => findFixtureRoutes(segments, query),
  );
}
