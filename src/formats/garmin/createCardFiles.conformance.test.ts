import { spawnSync } from 'node:child_process';

import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { getSamplePath, readSampleBytes, readSampleText } from '../../../dev/testing/conformanceFiles';
import {
  buildFmsExportFixture,
  CENTENNIAL_AIRPORT,
  createNamedPoints,
  createNumberedPoints,
} from '../../../dev/testing/fmsFixtures';
import { createMissionFixture } from '../../../dev/testing/missionFixtures';
import { createFixFixture, createNavaidFixture, createNavdbFixture } from '../../../dev/testing/packFixtures';
import { addSearch } from '../../../dev/testing/planFixtures';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import type { Mission } from '../../domain/mission/mission';
import { convertNavPointToRoutePoint } from '../../domain/navdb/convertNavPointToRoutePoint';
import { createPositionPoint } from '../../domain/route/positionPoint';
import { createCardFiles } from './createCardFiles';

describe('a GTN 750 survey grid', () => {
  function parseUserWpt(text: string) {
    const { data: rows } = Papa.parse<string[]>(text, { skipEmptyLines: true });
    return rows.map(([name = '', , lat, lon]) => createPositionPoint(name, { lat: Number(lat), lon: Number(lon) }));
  }

  const points = parseUserWpt(readSampleText('garmin-wpt/survey-grid-user.wpt'));
  const [userWaypointFile, routeFile] = createCardFiles(buildFmsExportFixture(createMissionFixture({ points })));

  it('reproduces survey-grid.gfp byte for byte', () => {
    expect(new TextEncoder().encode(routeFile?.content)).toEqual(readSampleBytes('garmin-gfp/survey-grid.gfp'));
  });

  it('reproduces the identifiers and positions of survey-grid-user.wpt', () => {
    expect(parseUserWpt(userWaypointFile?.content ?? '')).toMatchObject(
      points.map(({ name, lat, lon }) => ({ name, lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) })),
    );
  });
});

describe('FlightPlanv1.xsd', () => {
  const navPoints = [
    createNavaidFixture({ ident: 'BRK', type: 'VORTAC', icaoRegion: 'K2' }),
    createNavaidFixture({ ident: 'AP', type: 'NDB', lat: 39.4 }),
    createFixFixture({ ident: 'ABC', lat: 40 }),
    createFixFixture({ ident: 'ABC', lat: 6.5 }),
  ];
  const extremePoints = [
    createPositionPoint('POLE', { lat: -90, lon: 180 }),
    createPositionPoint('ORIGIN', { lat: 1e-9, lon: -1e-9 }),
  ];

  function exportContents(mission: Mission) {
    const navdb = createNavdbFixture({ points: navPoints });
    const fmsExport = buildFmsExportFixture(mission, {
      version: 'g1000',
      navdb,
      userPoints: [createUserPointFixture()],
    });
    return createCardFiles(fmsExport).map(({ content }) => content);
  }

  function runXmllint(xml: string) {
    const schemaPath = getSamplePath('garmin-fpl/FlightPlanv1.xsd');
    const { error, stderr } = spawnSync('xmllint', ['--nonet', '--noout', '--schema', schemaPath, '-'], { input: xml });
    if (error) throw error;
    return stderr.toString().trim();
  }

  it.each([
    [
      'a round trip',
      createMissionFixture({ points: [CENTENNIAL_AIRPORT, ...createNamedPoints(['LZ']), CENTENNIAL_AIRPORT] }),
    ],
    ['navaids and two fixes named ABC', createMissionFixture({ points: navPoints.map(convertNavPointToRoutePoint) })],
    ['a SAR pattern', addSearch(createMissionFixture(), 1)],
    ['three points named LZ', createMissionFixture({ points: createNamedPoints(['LZ', 'LZ', 'LZ']) })],
    [
      'markup and non-Latin names',
      createMissionFixture({
        name: '<b>Über & "so"</b> a very long name',
        points: createNamedPoints(['Hütte 2', '救助', '</x>']),
      }),
    ],
    ['extreme coordinates', createMissionFixture({ points: extremePoints })],
    ['every part of a 350-point route', createMissionFixture({ points: createNumberedPoints(350) })],
  ])('accepts %s', (_description, mission) => {
    expect(new Set(exportContents(mission).map(runXmllint))).toEqual(new Set(['- validates']));
  });

  it('rejects a route point that is missing from the table', () => {
    const [xml = ''] = exportContents(createMissionFixture());

    expect(runXmllint(xml.replace('<waypoint-identifier>', '<waypoint-identifier>X'))).toContain('fails to validate');
  });
});
