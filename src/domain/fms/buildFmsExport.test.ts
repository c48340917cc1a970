import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildFmsExportFixture,
  CENTENNIAL_AIRPORT,
  createNamedPoints,
  createNumberedPoints,
} from '../../../dev/testing/fmsFixtures';
import { createMissionFixture } from '../../../dev/testing/missionFixtures';
import { createNavaidFixture, createNavdbFixture } from '../../../dev/testing/packFixtures';
import { addSearch } from '../../../dev/testing/planFixtures';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import type { SarPattern } from '../mission/legAction';
import type { RoutePoint } from '../mission/mission';
import { convertNavPointToRoutePoint } from '../navdb/convertNavPointToRoutePoint';
import { convertUserPointToRoutePoint } from '../userPoints/userPoint';
import type { FmsExportInput } from './buildFmsExport';
import { FMS_VERSIONS, type FmsExport, type FmsVersion } from './fmsExport';

const SQUARE = {
  type: 'expandingSquare',
  courseTrueDeg: 0,
  turnDirection: 'right',
  trackSpacingNm: 1,
  legCount: 3,
} as const;

function exportPoints(points: readonly RoutePoint[], overrides: Partial<FmsExportInput> = {}) {
  return buildFmsExportFixture(createMissionFixture({ points }), overrides);
}

function exportSearch(pattern: SarPattern, version: FmsVersion = 'gtn') {
  const mission = createMissionFixture({ points: createNamedPoints(['BASE', 'DATUM', 'HOME']) });
  return buildFmsExportFixture(addSearch(mission, 1, { pattern }), { version });
}

function listIdentifiers({ parts }: FmsExport) {
  return parts.flat().map(({ waypoint }) => waypoint.identifier);
}

describe('GTN identifiers', () => {
  it.each([
    ['Hütte 2', 'HUTTE2'],
    ['Platform 12', 'PLAT12'],
    ['Tower 1234', 'TO1234'],
    ['Øst-Å', 'OSTA'],
    ['Вертодром 3', 'USR3'],
    ['<b>,"x"', 'BX'],
  ])('converts %s to %s', (name, expectedIdentifier) => {
    expect(listIdentifiers(exportPoints(createNamedPoints([name, 'END'])))[0]).toBe(expectedIdentifier);
  });

  it('numbers three points that are all named LZ', () => {
    expect(listIdentifiers(exportPoints(createNamedPoints(['LZ', 'LZ', 'LZ'])))).toEqual(['LZ', 'LZ2', 'LZ3']);
  });

  it('leaves LZ2 to the point that is named LZ 2', () => {
    expect(listIdentifiers(exportPoints(createNamedPoints(['LZ', 'LZ', 'LZ 2'])))).toEqual(['LZ', 'LZ3', 'LZ2']);
  });

  it('does not give a user waypoint the identifier of an airport on the route', () => {
    const points = [...createNamedPoints(['KAPA']), CENTENNIAL_AIRPORT];

    expect(listIdentifiers(exportPoints(points))).toEqual(['KAPA2', 'KAPA']);
  });
});

describe('G1000 identifiers', () => {
  function listG1000Identifiers(names: readonly string[]) {
    return listIdentifiers(exportPoints(createNamedPoints(names), { version: 'g1000' }));
  }

  it('differ between missions that use one name for two positions', () => {
    expect(listG1000Identifiers(['DATUM', 'END'])[0]).not.toBe(listG1000Identifiers(['START', 'DATUM'])[1]);
  });

  it('are equal between missions that share a point', () => {
    expect(listG1000Identifiers(['DATUM', 'A'])[0]).toBe(listG1000Identifiers(['DATUM', 'B', 'C'])[0]);
  });

  it('change for every turn point when the track spacing changes', () => {
    const originalIdentifiers = listIdentifiers(exportSearch(SQUARE, 'g1000'));
    const editedIdentifiers = listIdentifiers(exportSearch({ ...SQUARE, trackSpacingNm: 2 }, 'g1000'));

    expect(editedIdentifiers.filter((identifier) => !originalIdentifiers.includes(identifier))).toHaveLength(3);
  });
});

it.each(FMS_VERSIONS)('gives distinct points distinct identifiers of up to six characters for %s', (version) => {
  const name = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('LZ', 'LZ 2', 'Pad 7', 'Mark 163045'));
  fc.assert(
    fc.property(fc.array(name, { minLength: 2, maxLength: 20, size: 'max' }), (names) => {
      const identifiers = listIdentifiers(exportPoints(createNamedPoints(names), { version }));

      expect(new Set(identifiers.filter((identifier) => /^[A-Z0-9]{1,6}$/.test(identifier))).size).toBe(names.length);
    }),
  );
});

describe('SAR patterns', () => {
  it('inserts the turn points after their waypoint', () => {
    expect(listIdentifiers(exportSearch(SQUARE))).toEqual(['BASE', 'DATUM', 'DATU01', 'DATU02', 'DATU03', 'HOME']);
  });

  it('uses the waypoint itself where a sector search ends at its datum', () => {
    const fmsExport = exportSearch({ type: 'sectorSearch', courseTrueDeg: 0, turnDirection: 'right', radiusNm: 2 });

    expect(listIdentifiers(fmsExport).slice(-2)).toEqual(['DATUM', 'HOME']);
  });
});

describe('published points', () => {
  const ndb = createNavaidFixture({ ident: 'AP', type: 'NDB', icaoRegion: 'K2' });
  const ndbPoint = convertNavPointToRoutePoint(ndb);

  function exportDeparture(point: RoutePoint) {
    const navdb = createNavdbFixture({ points: [ndb] });
    return exportPoints([point, CENTENNIAL_AIRPORT], { navdb }).parts[0]?.[0]?.waypoint;
  }

  it('takes the type and region of a navaid from the navdb', () => {
    expect(exportDeparture(ndbPoint)).toMatchObject({ identifier: 'AP', type: 'ndb', icaoRegion: 'K2' });
  });

  it.each<[string, RoutePoint]>([
    ['a heliport', { ...ndbPoint, kind: 'heliport', name: '19CO', navRef: '19CO' }],
    ['an airport without an ICAO indicator', { ...ndbPoint, kind: 'airport', name: 'US-0123', navRef: 'US-0123' }],
    ['a navaid that is not in the navdb', { ...ndbPoint, name: 'XYZ', navRef: 'XYZ' }],
    ['a navaid whose namesake in the navdb is 60 NM away', { ...ndbPoint, lat: ndb.lat + 1 }],
  ])('exports %s as a user waypoint at its planned position', (_description, point) => {
    expect(exportDeparture(point)).toMatchObject({ type: 'user', lat: point.lat, lon: point.lon });
  });
});

describe('long routes', () => {
  it.each([
    ['gtn', 100, [100]],
    ['gtn', 101, [100, 2]],
    ['gtn', 199, [100, 100]],
    ['g1000', 99, [99]],
    ['g1000', 250, [99, 99, 54]],
  ] as const)('splits a %s route of %i points into parts of %j', (version, pointCount, expectedCounts) => {
    const { parts } = exportPoints(createNumberedPoints(pointCount), { version });

    expect(parts.map((part) => part.length)).toEqual(expectedCounts);
  });

  it('starts a part at the last point of the previous part', () => {
    const { parts } = exportPoints(createNumberedPoints(150));

    expect(parts.map((part) => `${part[0]?.waypoint.name}-${part.at(-1)?.waypoint.name}`)).toEqual([
      'WP1-WP100',
      'WP100-WP150',
    ]);
  });
});

it('exports a chosen user point once when the route contains it', () => {
  const onRoute = createUserPointFixture({ name: 'Ridge' });
  const userPoints = [onRoute, createUserPointFixture({ name: 'Lake', lat: 45 })];

  const fmsExport = exportPoints([CENTENNIAL_AIRPORT, convertUserPointToRoutePoint(onRoute)], { userPoints });

  expect(fmsExport.userWaypoints.map(({ identifier }) => identifier)).toEqual(['RIDGE', 'LAKE']);
});
