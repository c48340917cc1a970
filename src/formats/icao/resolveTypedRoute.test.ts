import { describe, expect, it } from 'vitest';

import {
  ALPHA,
  BRAVO,
  computeGridPosition,
  createAirwayFixture,
  createGridFix,
  DELTA,
  EAST_AIRPORT,
  IFR_FIXTURE_TIME_MS,
  NORTH,
  SOUTH,
  TWO_AIRWAY_SEGMENTS,
  WEST_AIRPORT,
} from '../../../dev/testing/ifrFixtures';
import { createIdSequence, createMissionFixture } from '../../../dev/testing/missionFixtures';
import { createFixFixture, createNavdbFixture, createSiteFixture } from '../../../dev/testing/packFixtures';
import { addLanding } from '../../../dev/testing/planFixtures';
import { appendTypedRoute, createTypedWaypoints, replaceWithTypedRoute } from '../../domain/ifr/applyTypedRoute';
import type { Mission } from '../../domain/mission/mission';
import { resolveTypedRoute } from './resolveTypedRoute';

const DISTANT_ALPHA = createGridFix('ALPHA', 2000);
const CCCCC = createGridFix('CCCCC', 150);
const NAVDB = createNavdbFixture({
  points: [
    createSiteFixture({ ident: 'KWST', ...computeGridPosition(-5) }),
    createSiteFixture({ ident: 'KEST', ...computeGridPosition(125) }),
    createSiteFixture({ ident: '19CO', kind: 'heliport', ...computeGridPosition(122) }),
    createSiteFixture({ ident: 'V2', ...computeGridPosition(123) }),
    ...[ALPHA, BRAVO, DELTA, DISTANT_ALPHA, createGridFix('AAAAA', 10, 10)].map(({ ident, lat, lon }) =>
      createFixFixture({ ident, lat, lon }),
    ),
  ],
  airwaySegments: [
    ...createAirwayFixture('V1', [DISTANT_ALPHA, createGridFix('DELTA', 2050)]),
    ...TWO_AIRWAY_SEGMENTS,
    ...createAirwayFixture('V1', [DELTA, CCCCC], { meaFt: null }),
    ...createAirwayFixture('V8', [ALPHA, SOUTH]),
    ...createAirwayFixture('V8', [NORTH, DELTA]),
  ],
});

function resolveText(text: string) {
  return resolveTypedRoute(text, { navdb: NAVDB, near: WEST_AIRPORT, timeMs: IFR_FIXTURE_TIME_MS });
}

function createWaypoints(text: string) {
  const points = resolveText(text);
  if (!Array.isArray(points)) throw new Error(`"${text}" must be a route, got ${JSON.stringify(points)}`);
  return createTypedWaypoints('mission-1', points, createIdSequence());
}

function formatNames({ waypoints }: Pick<Mission, 'waypoints'>) {
  return waypoints.map(({ name }) => name).join(' ');
}

describe('reading', () => {
  it.each([
    ['KWST ALPHA V1 DELTA KEST', 'KWST ALPHA BRAVO DELTA KEST'],
    ['KEST DELTA V2 ALPHA KWST', 'KEST DELTA NORTH ALPHA KWST'],
    [' kwst dct alpha\tv1\r\ndelta\u00a0dct 19co ', 'KWST ALPHA BRAVO DELTA 19CO'],
    ['KWST..ALPHA.V1.BRAVO..KEST', 'KWST ALPHA BRAVO KEST'],
    ['KWST ALPHA V2 DELTA V2', 'KWST ALPHA NORTH DELTA V2'],
    ['KWST 3510N09100W BRAVO090010 KEST', 'KWST 3510N09100W BRAVO090010 KEST'],
    ['KWST KEST', 'KWST KEST'],
  ])('expands %j', (text, expectedNames) => {
    expect(formatNames({ waypoints: createWaypoints(text) })).toBe(expectedNames);
  });

  it.each([
    ['AAAAA V1 CCCCC', { kind: 'notOnAirway', point: 'AAAAA', airway: 'V1' }],
    ['ALPHA V1 NORTH', { kind: 'notOnAirway', point: 'NORTH', airway: 'V1' }],
    ['ALPHA V8 DELTA', { kind: 'airwayGap', airway: 'V8', from: 'ALPHA', to: 'DELTA' }],
    ['ALPHA V99 DELTA', { kind: 'unknownAirway', point: 'ALPHA', airway: 'V99' }],
    ['KWST ALPHA V1', { kind: 'missingExitFix', airway: 'V1' }],
    ['KWST DCT XXXXX', { kind: 'unknownPoint', point: 'XXXXX' }],
    ['N0450F340 ALPHA V1 DELTA', { kind: 'outOfRange', element: 'N0450F340' }],
  ])('reports the fault in %j', (text, expectedFault) => {
    expect(resolveText(text)).toEqual(expectedFault);
  });

  it('refuses more than 1,000 waypoints', () => {
    expect(resolveText('ALPHA BRAVO '.repeat(501))).toEqual({ kind: 'tooManyWaypoints' });
  });

  it.each(['KWST', 'memorial hospital', 'st mary'])('does not parse %j as a route', (text) => {
    expect(resolveText(text)).toBeNull();
  });

  it('flies the airway and the direct legs beside it at the first level above the MEA', () => {
    const [, ...waypoints] = createWaypoints('KWST ALPHA V1 DELTA KEST');

    expect(waypoints.map(({ cruiseAltFt }) => cruiseAltFt)).toEqual([9000, 9000, 9000, 9000]);
  });

  it('sets no altitude on a leg whose MEA is unknown', () => {
    expect(createWaypoints('BRAVO V1 CCCCC').at(-1)?.cruiseAltFt).toBeNull();
  });

  it('applies the speeds, levels and rules of item 15', () => {
    expect(createWaypoints('N0110A050 DCT ALPHA V2 NORTH/N0090VFR VFR DCT KEST')).toMatchObject([
      { cruiseAltFt: 5000, flightRules: 'ifr', constraint: { speedKt: 110 } },
      { cruiseAltFt: 5000, flightRules: 'ifr', constraint: { speedKt: 110 } },
      { cruiseAltFt: null, flightRules: 'vfr', constraint: { speedKt: 90 } },
    ]);
  });
});

describe('applying', () => {
  const mission = addLanding(createMissionFixture({ points: [WEST_AIRPORT, EAST_AIRPORT] }), 1);

  it.each([
    ['KWST ALPHA V1 DELTA KEST', 'KWST ALPHA BRAVO DELTA KEST'],
    ['ALPHA V1 DELTA', 'KWST ALPHA BRAVO DELTA KEST'],
    ['KEST DELTA 19CO', 'KEST DELTA 19CO'],
  ])('replaces the route with %j', (text, expectedNames) => {
    expect(formatNames(replaceWithTypedRoute(mission, createWaypoints(text)))).toBe(expectedNames);
  });

  it('keeps the landing of a destination that the text repeats', () => {
    const { waypoints } = replaceWithTypedRoute(mission, createWaypoints('KWST ALPHA KEST'));

    expect(waypoints.at(-1)?.actions).toEqual(mission.waypoints[1].actions);
  });

  it('appends a route without repeating the last waypoint', () => {
    expect(formatNames(appendTypedRoute(mission, createWaypoints('KEST DELTA KWST')))).toBe('KWST KEST DELTA KWST');
  });
});
