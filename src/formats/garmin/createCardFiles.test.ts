import { describe, expect, it } from 'vitest';

import { buildFmsExportFixture, CENTENNIAL_AIRPORT, createNumberedPoints } from '../../../dev/testing/fmsFixtures';
import { createMissionFixture } from '../../../dev/testing/missionFixtures';
import { createFixFixture, createNavdbFixture } from '../../../dev/testing/packFixtures';
import { addSearch } from '../../../dev/testing/planFixtures';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import type { FmsExportInput } from '../../domain/fms/buildFmsExport';
import type { Mission, RoutePoint } from '../../domain/mission/mission';
import { convertNavPointToRoutePoint } from '../../domain/navdb/convertNavPointToRoutePoint';
import { createPositionPoint } from '../../domain/route/positionPoint';
import { findDescendants, parseXml } from '../xml/parseXml';
import { createCardFiles } from './createCardFiles';
import { parseFpl } from './parseFpl';

const NORTH_ABC_FIX = createFixFixture({ ident: 'ABC', lat: 40, lon: -105 });
/** 2,000 NM from the other ABC. */
const SOUTH_ABC_FIX = createFixFixture({ ident: 'ABC', lat: 6.5, lon: -105 });
const BBBBB_FIX = createFixFixture({ ident: 'BBBBB', lat: 41, lon: -105 });
const NAVDB = createNavdbFixture({ points: [NORTH_ABC_FIX, SOUTH_ABC_FIX, BBBBB_FIX] });
const NORTH_ABC = convertNavPointToRoutePoint(NORTH_ABC_FIX);
const SOUTH_ABC = convertNavPointToRoutePoint(SOUTH_ABC_FIX);
const BBBBB = convertNavPointToRoutePoint(BBBBB_FIX);
const HUT: RoutePoint = { ...createPositionPoint('Hütte 2', { lat: 39.5, lon: -105.25 }), kind: 'userPoint' };

/** Every leg is planned on V1. */
function createAirwayMission(points: readonly RoutePoint[]): Mission {
  const mission = createMissionFixture({ points });
  return { ...mission, waypoints: mission.waypoints.map((waypoint) => ({ ...waypoint, airway: 'V1' })) };
}

function exportFiles(mission: Mission, overrides: Partial<FmsExportInput> = {}) {
  return createCardFiles(buildFmsExportFixture(mission, { navdb: NAVDB, ...overrides }));
}

function exportLastFileContent(mission: Mission, overrides: Partial<FmsExportInput> = {}) {
  return exportFiles(mission, overrides).at(-1)?.content ?? '';
}

describe('GTN', () => {
  it('writes the user point Hütte 2 in upper-case ASCII', () => {
    expect(exportFiles(createAirwayMission([HUT, NORTH_ABC]))[0]).toEqual({
      path: 'user.wpt',
      content: 'HUTTE2,HUTTE 2,39.5000000,-105.2500000\r\n',
    });
  });

  it('writes an airway only between named fixes', () => {
    expect(exportLastFileContent(createAirwayMission([HUT, NORTH_ABC, BBBBB, HUT]))).toBe(
      'FPN/RI:F:N39300W105150:F:ABC,N40000W105000.V1.BBBBB,N41000W105000:F:N39300W105150',
    );
  });

  it('writes no airway from the end of a SAR pattern', () => {
    const mission = addSearch(createAirwayMission([NORTH_ABC, BBBBB]), 0);

    expect(exportLastFileContent(mission)).toMatch(/:F:BBBBB,N41000W105000$/);
  });

  it('starts a later part with a fix, not with the airway into it', () => {
    const mission = createAirwayMission([...createNumberedPoints(98), NORTH_ABC, BBBBB, HUT]);

    expect(exportLastFileContent(mission)).toBe('FPN/RI:F:BBBBB,N41000W105000:F:N39300W105150');
  });

  it('writes the coordinates of two fixes named ABC, 2,000 NM apart', () => {
    expect(exportLastFileContent(createMissionFixture({ points: [NORTH_ABC, SOUTH_ABC] }))).toBe(
      'FPN/RI:F:ABC,N40000W105000:F:ABC,N06300W105000',
    );
  });

  it.each([
    [44 + 12.4 / 60, -(122 + 45.1 / 60), 'N44124W122451'],
    [44 + 59.97 / 60, 7 + 59.97 / 60, 'N45000E008000'],
    [-0.5, -0.05, 'S00300W000030'],
    [-90, 180, 'S90000E180000'],
  ])('writes %f, %f as %s', (lat, lon, expectedText) => {
    const mission = createMissionFixture({ points: [HUT, createPositionPoint('END', { lat, lon })] });

    expect(exportLastFileContent(mission).split(':F:').at(-1)).toBe(expectedText);
  });

  it('omits user.wpt when there is no user waypoint', () => {
    const files = exportFiles(createMissionFixture({ points: [CENTENNIAL_AIRPORT, BBBBB] }));

    expect(files.map(({ path }) => path)).toEqual(['FPL/TEST_MISSION.gfp']);
  });
});

describe('G1000', () => {
  function exportXml(points: readonly RoutePoint[], overrides: Partial<FmsExportInput> = {}) {
    return parseXml(exportLastFileContent(createMissionFixture({ points }), { version: 'g1000', ...overrides }));
  }

  it('keeps the coordinates of two fixes named ABC, 2,000 NM apart', () => {
    const { routes } = parseFpl(exportXml([NORTH_ABC, SOUTH_ABC, NORTH_ABC]));

    expect(routes[0]?.waypoints.map(({ lat }) => lat)).toEqual([40, 6.5, 40]);
  });

  it('lists the base of a round trip once in the waypoint table', () => {
    const root = exportXml([CENTENNIAL_AIRPORT, HUT, CENTENNIAL_AIRPORT]);

    expect(findDescendants(root, ['waypoint'])).toHaveLength(2);
  });

  it('adds a chosen user point to the table and not to the route', () => {
    const { userPoints } = parseFpl(exportXml([CENTENNIAL_AIRPORT, HUT], { userPoints: [createUserPointFixture()] }));

    expect(userPoints).toMatchObject([{ notes: 'RIDGE LZ', lat: 44.5, lon: -35.25 }]);
  });

  it.each([
    ['Crew change, Pueblo', 2, ['CREW_CHANGE_PUEBLO.fpl']],
    ['../a/b\\c', 2, ['A_B_C.fpl']],
    ['救助', 2, ['ROUTE.fpl']],
    ['Cheesman Lake search and rescue', 150, ['CHEESMAN_LAKE_SEARCH_1OF2.fpl', 'CHEESMAN_LAKE_SEARCH_2OF2.fpl']],
  ])('names the files of "%s" with %i points %j', (name, pointCount, expectedPaths) => {
    const mission = createMissionFixture({ name, points: createNumberedPoints(pointCount) });

    expect(exportFiles(mission, { version: 'g1000' }).map(({ path }) => path)).toEqual(expectedPaths);
  });
});
