import { describe, expect, it } from 'vitest';

import { createMissionFixture, createRoutePointFixture } from '../../../dev/testing/missionFixtures';
import { parseRouteFileText } from '../../../dev/testing/routeFileFixtures';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import { createSarPatternAction, saveAction } from '../../domain/mission/actionEdits';
import type { ExportDocument } from './exportDocument';
import { EXPORT_FORMATS } from './exportFormats';
import { listFlownPoints } from './listFlownPoints';

const TRACK_DOCUMENT: ExportDocument = {
  name: 'Flight',
  tracks: [
    {
      name: 'Flight',
      segments: [
        [{ t: Date.UTC(2027, 0, 10, 16), lat: 39.5, lon: -105, altFt: 1000 }],
        [{ t: Date.UTC(2027, 0, 10, 17), lat: 39.6, lon: -105, altFt: null }],
      ],
    },
  ],
};

describe.each(['gpx', 'kml'] as const)('%s export', (format) => {
  function reimportDocument(content: Omit<ExportDocument, 'name'>) {
    return parseRouteFileText(EXPORT_FORMATS[format].serializeDocument({ name: 'Export', ...content }));
  }

  function reimportNames(points: readonly (readonly [name: string, lat: number])[]) {
    const waypoints = points.map(([name, lat]) => createRoutePointFixture({ name, lat }));
    return reimportDocument({ routes: [{ name: 'Route', waypoints }] }).routes[0]?.waypoints.map(({ name }) => name);
  }

  it('keeps the names and positions of a route', () => {
    const points = [
      { name: 'Hütte <2> & "Co"', lat: 51.4666667, lon: -0.45 },
      { name: ']]>', lat: -0.0000001, lon: 179.5 },
    ];

    const { routes } = reimportDocument({
      routes: [{ name: '</name>', waypoints: points.map(createRoutePointFixture) }],
    });

    expect(routes).toMatchObject([{ name: '</name>', waypoints: points }]);
  });

  it('keeps the landing site flag, elevation and notes of a user point', () => {
    const fields = { isLandingSite: true, elevationFt: 7950, notes: "<b>Wires</b> & pilot's gate\nApproach from S" };

    expect(reimportDocument({ userPoints: [createUserPointFixture(fields)] }).userPoints).toMatchObject([fields]);
  });

  it('removes characters that XML cannot represent', () => {
    expect(reimportNames([['LZ\u0000\u001b\ud800 🚁', 1]])).toEqual(['LZ 🚁']);
  });

  it('gives three points named LZ unique names', () => {
    expect(
      reimportNames([
        ['LZ', 1],
        ['LZ', 2],
        ['LZ', 3],
      ]),
    ).toEqual(['LZ', 'LZ 2', 'LZ 3']);
  });

  it('does not generate a name that another point has', () => {
    expect(
      reimportNames([
        ['LZ', 1],
        ['lz', 2],
        ['LZ 2', 3],
      ]),
    ).toEqual(['LZ', 'lz 3', 'LZ 2']);
  });

  it('keeps one name for the base of a round trip', () => {
    expect(
      reimportNames([
        ['BASE', 1],
        ['LZ', 2],
        ['BASE', 1],
      ]),
    ).toEqual(['BASE', 'LZ', 'BASE']);
  });
});

describe('track export', () => {
  it('writes one GPX segment per recorded segment, and no unknown altitude', () => {
    expect(EXPORT_FORMATS.gpx.serializeDocument(TRACK_DOCUMENT).replace(/>\s+</g, '><')).toContain(
      '<trkseg><trkpt lat="39.5000000" lon="-105.0000000"><ele>304.80</ele><time>2027-01-10T16:00:00.000Z</time></trkpt></trkseg>' +
        '<trkseg><trkpt lat="39.6000000" lon="-105.0000000"><time>2027-01-10T17:00:00.000Z</time></trkpt></trkseg>',
    );
  });

  it('writes one KML track per recorded segment, on the ground where the altitude is unknown', () => {
    expect(EXPORT_FORMATS.kml.serializeDocument(TRACK_DOCUMENT).replace(/>\s+</g, '><')).toContain(
      '<gx:Track><altitudeMode>absolute</altitudeMode><when>2027-01-10T16:00:00.000Z</when><gx:coord>-105.0000000 39.5000000 304.80</gx:coord></gx:Track>' +
        '<gx:Track><altitudeMode>clampToGround</altitudeMode><when>2027-01-10T17:00:00.000Z</when><gx:coord>-105.0000000 39.6000000</gx:coord></gx:Track>',
    );
  });
});

describe('listFlownPoints', () => {
  it('inserts the turn points of a SAR pattern after its waypoint', () => {
    const action = createSarPatternAction('action-1', 'waypoint-1');
    const pattern = {
      type: 'expandingSquare',
      courseTrueDeg: 0,
      turnDirection: 'right',
      trackSpacingNm: 1,
      legCount: 3,
    } as const;
    const mission = saveAction(createMissionFixture(), { ...action, params: { ...action.params, pattern } });

    expect(listFlownPoints(mission.waypoints).map(({ name }) => name)).toEqual(['A', 'B', 'B-1', 'B-2', 'B-3', 'C']);
  });
});
