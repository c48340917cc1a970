import { describe, expect, it } from 'vitest';

import {
  ALPHA,
  BRAVO,
  computeGridPosition,
  createAirwayFixture,
  createGridFix,
  createIfrQueryFixture,
  DELTA,
  EAST_AIRPORT,
  findFixtureRoutes,
  IFR_FIXTURE_TIME_MS,
  NORTH,
  SOUTH,
  TWO_AIRWAY_SEGMENTS,
  WEST_AIRPORT,
} from '../../../../dev/testing/ifrFixtures';
import type { AirwaySegment } from '../../navdb/airway';
import { buildAirwayGraph } from './airwayGraph';
import { findIfrRoutes } from './findIfrRoutes';

const WESTBOUND = { departure: EAST_AIRPORT, destination: WEST_AIRPORT };

function createV1(overrides: Partial<AirwaySegment> = {}) {
  return createAirwayFixture('V1', [ALPHA, BRAVO, DELTA], overrides);
}

function listAirways(...parameters: Parameters<typeof findFixtureRoutes>) {
  return findFixtureRoutes(...parameters).routes.map(({ airways }) => airways.join(' '));
}

describe('routes', () => {
  it('includes both direct legs in the distance and the time', () => {
    const [route] = findFixtureRoutes(createV1()).routes;

    // 5 + 120 + 5 NM at 120 kt.
    expect(route).toMatchObject({ distanceNm: expect.closeTo(130, 3), durationMin: expect.closeTo(65, 3) });
  });

  it('lists every fix with the airway, MEA and level of the leg into it', () => {
    expect(findFixtureRoutes(createV1({ meaFt: 4200 })).routes[0].waypoints).toMatchObject([
      { ident: 'ALPHA', airway: null, meaFt: null, altFt: 5000 },
      { ident: 'BRAVO', airway: 'V1', meaFt: 4200, altFt: 5000 },
      { ident: 'DELTA', airway: 'V1', meaFt: 4200, altFt: 5000 },
    ]);
  });

  it('labels the shortest route, the lowest one and the one with the fewest changes', () => {
    const { routes } = findFixtureRoutes([
      ...createAirwayFixture('V1', [ALPHA, BRAVO], { meaFt: 9000 }),
      ...createAirwayFixture('V2', [BRAVO, DELTA]),
      ...createAirwayFixture('V3', [ALPHA, NORTH]),
      ...createAirwayFixture('V4', [NORTH, DELTA]),
      ...createAirwayFixture('V5', [ALPHA, SOUTH, DELTA], { meaFt: 7000 }),
    ]);

    expect(routes).toMatchObject([
      { airways: ['V1', 'V2'], merits: ['shortest'] },
      { airways: ['V3', 'V4'], merits: ['lowest'] },
      { airways: ['V5'], merits: ['fewestChanges'] },
    ]);
  });

  it('returns five of seven separate tracks', () => {
    const segments = [...'ABCDEFG'].flatMap((letter, index) =>
      createAirwayFixture(`V${index}`, [ALPHA, createGridFix(`MID${letter}`, 60, 10 * index - 30), DELTA]),
    );

    expect(new Set(listAirways(segments)).size).toBe(5);
  });

  it('omits a route that overlies another through different fixes', () => {
    const overlay = createAirwayFixture('T1', [ALPHA, createGridFix('CLOSE', 60, 1), DELTA]);

    expect(listAirways([...createV1(), ...overlay])).toEqual(['V1']);
  });

  it('stays on one airway where another shares a leg', () => {
    expect(listAirways([...createAirwayFixture('V9', [BRAVO, DELTA]), ...createV1()])).toEqual(['V1']);
  });

  it('crosses the antimeridian', () => {
    const segments = createAirwayFixture('A1', [
      { ...ALPHA, lat: -17, lon: 179.5 },
      { ...DELTA, lat: -17, lon: -179.5 },
    ]);

    expect(
      listAirways(segments, { departure: { lat: -17, lon: 179.4 }, destination: { lat: -17, lon: -179.4 } }),
    ).toEqual(['A1']);
  });

  it('gives the merits of a route that fails validation to the next route', () => {
    const graph = buildAirwayGraph(TWO_AIRWAY_SEGMENTS, IFR_FIXTURE_TIME_MS);

    const { routes } = findIfrRoutes(graph, createIfrQueryFixture(), ({ airways }) => !airways.includes('V1'));

    expect(routes).toMatchObject([{ airways: ['V2'], merits: ['shortest', 'lowest', 'fewestChanges'] }]);
  });
});

describe('constraints', () => {
  it('flies an even level westbound', () => {
    expect(findFixtureRoutes(createV1({ meaFt: 4200 }), WESTBOUND).routes[0].arrivalAltFt).toBe(6000);
  });

  it('uses the MEA of the direction flown', () => {
    const segments = createV1({ meaFt: 5000, reverseMeaFt: 12_000 });

    expect(findFixtureRoutes(segments, WESTBOUND).routes[0].highestMeaFt).toBe(12_000);
  });

  it('omits an airway whose cruising level exceeds ceilingFt although its MEA does not', () => {
    expect(listAirways(TWO_AIRWAY_SEGMENTS, { ceilingFt: 8500 })).toEqual(['V2']);
  });

  it.each<[string, Partial<AirwaySegment>]>([
    ['whose MEA is unknown', { meaFt: null }],
    ['whose maximum altitude is below the cruising level', { meaFt: 5500, maxAltFt: 6500 }],
    ['that is RNAV, without GNSS', { isRnav: true }],
  ])('omits an airway %s', (_description, overrides) => {
    const segments = [...createV1(overrides), ...createAirwayFixture('V2', [ALPHA, NORTH, DELTA])];

    expect(listAirways(segments, { hasGnss: false })).toEqual(['V2']);
  });
});

describe('no route', () => {
  it('gives the ceiling that the lowest route needs', () => {
    const segments = [
      ...createV1({ meaFt: 14_000 }),
      ...createAirwayFixture('V2', [ALPHA, NORTH, DELTA], { meaFt: 12_300 }),
    ];

    expect(findFixtureRoutes(segments, { ceilingFt: 10_000 }).noRouteReason).toEqual({
      kind: 'aboveCeiling',
      meaFt: 12_300,
      requiredCeilingFt: 13_000,
    });
  });

  it('gives only the MEA when no cruising level fits the airway', () => {
    expect(findFixtureRoutes(createV1({ meaFt: 16_500 }), WESTBOUND).noRouteReason).toEqual({
      kind: 'aboveCeiling',
      meaFt: 16_500,
      requiredCeilingFt: null,
    });
  });

  it('does not cross a gap in an airway', () => {
    const segments = [...createAirwayFixture('V1', [ALPHA, BRAVO]), ...createAirwayFixture('V1', [NORTH, DELTA])];

    expect(findFixtureRoutes(segments).noRouteReason).toEqual({ kind: 'notConnected' });
  });

  it.each([
    ['gnssRequired', { hasGnss: false }],
    ['departureOffNetwork', { departure: computeGridPosition(-51) }],
    ['destinationOffNetwork', { destination: computeGridPosition(171) }],
    ['departureOffNetwork', { excludedEntryIdents: ['ALPHA'] }],
    ['sectorTooShort', { destination: WEST_AIRPORT }],
    ['sectorTooLong', { destination: computeGridPosition(3100) }],
  ])('reports %s', (expectedKind, query) => {
    expect(findFixtureRoutes(createV1({ isRnav: true }), query).noRouteReason).toEqual({ kind: expectedKind });
  });
});
