import { spawnSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { getSamplePath, listSamples, readSampleBytes } from '../../../dev/testing/conformanceFiles';
import { createRoutePointFixture } from '../../../dev/testing/missionFixtures';
import { getRouteFileFailure } from '../../../dev/testing/routeFileFixtures';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import { serializeGpx } from '../gpx/serializeGpx';
import { serializeKml } from '../kml/serializeKml';
import type { ExportDocument } from './exportDocument';
import { parseRouteFile } from './parseRouteFile';

/** Sample, waypoint count of each route, user point count and skipped entry count, from the files' own elements. */
const IMPORTED_SAMPLES = [
  ['gpx/bas-network.gpx', [2, 8, 9], 12, 0],
  ['gpx/garmin-basecamp-route.gpx', [2, 2], 2, 0],
  ['gpx/gpx10-waypoints-routes.gpx', [60, 35, 13], 11, 0],
  ['gpx/skyvector-route.gpx', [13], 0, 0],
  ['kml/capitals.kmz', [], 5, 0],
  ['kml/foreflight-track-log.kmz', [], 1, 1],
  ['kml/gx-track.kml', [7], 0, 0],
  ['kml/hudson-reporting-points.kml', [], 6, 5],
  ['kml/multi-geometry.kml', [2, 2], 0, 0],
  ['kml/simbrief-route.kml', [22], 0, 0],
  ['garmin-fpl/bas-waypoints-only.fpl', [], 12, 0],
  ['garmin-fpl/esok-lfkb.fpl', [43], 0, 0],
  ['garmin-fpl/foreflight-iso-8859-15.fpl', [4], 0, 0],
  ['garmin-fpl/foreflight-utf16.fpl', [4], 0, 0],
  ['garmin-fpl/foreflight-utf8-bom.fpl', [4], 0, 0],
  ['garmin-fpl/littlenavmap-kykm-cylw.fpl', [11], 0, 0],
  ['garmin-fpl/skyvector-kclm-kbli.fpl', [5], 1, 0],
  ['garmin-wpt/guideline-user.wpt', [], 4, 0],
  ['garmin-wpt/invalid-characters-user.wpt', [], 24, 0],
  ['garmin-wpt/survey-grid-user.wpt', [], 24, 0],
  ['waypoint-csv/foreflight-with-header.csv', [], 36, 0],
  ['waypoint-csv/honeywell-fms.csv', [], 33, 0],
  ['cup/black-forest-landing-fields.cup', [], 62, 0],
  ['cup/hotzenwald-2018.cup', [], 251, 0],
  ['cup/task-aachen.cup', [], 4, 8],
] as const;

const EDGE_CASE_DOCUMENT: ExportDocument = {
  name: 'Search & <rescue> \u0007',
  routes: [{ name: ']]>', waypoints: [createRoutePointFixture({ lat: 1e-7, lon: 180, description: '"Dateline"' })] }],
  userPoints: [
    createUserPointFixture({ lat: -90, lon: 179.99999999, isLandingSite: true, elevationFt: -200, notes: 'Wires' }),
  ],
  tracks: [
    {
      name: 'Flight',
      segments: [[{ t: 0, lat: 39.5, lon: -105, altFt: 9500 }], [{ t: 2000, lat: 39.6, lon: -105, altFt: null }]],
    },
  ],
};

function runXmllint(xml: string, ...options: string[]) {
  const { status, stderr } = spawnSync('xmllint', ['--noout', '--nonet', ...options, '-'], {
    input: xml,
    encoding: 'utf8',
  });
  return { status, stderr };
}

function validateGpx(document: ExportDocument) {
  return runXmllint(serializeGpx(document), '--schema', getSamplePath('gpx/gpx11.xsd'));
}

describe('parseRouteFile on third-party files', () => {
  it.each(IMPORTED_SAMPLES)('imports %s', (sample, waypointCounts, userPointCount, skippedCount) => {
    const { routes, userPoints, skippedEntries } = parseRouteFile(readSampleBytes(sample));

    expect(routes.map(({ waypoints }) => waypoints.length)).toEqual(waypointCounts);
    expect(userPoints).toHaveLength(userPointCount);
    expect(skippedEntries).toHaveLength(skippedCount);
  });

  it.each([
    ['gpx/skyvector-route.gpx', 'EGOV', 53.248167, -4.535333],
    ['kml/simbrief-route.kml', 'EGLC', 51.505278, 0.055278],
    ['garmin-fpl/foreflight-utf16.fpl', 'MKJP', 17.935556, -76.7875],
    ['waypoint-csv/honeywell-fms.csv', '1L1S', 36 + 44.53 / 60, -(76 + 38.02 / 60)],
    ['cup/task-aachen.cup', 'Aachen Stolberg TV', 50 + 46.725 / 60, 6 + 14.618 / 60],
  ])('reads the first point of %s', (sample, name, lat, lon) => {
    const { routes, userPoints } = parseRouteFile(readSampleBytes(sample));

    expect(routes[0]?.waypoints[0] ?? userPoints[0]).toMatchObject({
      name,
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
    });
  });

  it('names the cause for a flight plan without coordinates', () => {
    expect(getRouteFileFailure(readSampleBytes('garmin-fpl/bas-route-only.fpl'))).toEqual({ code: 'noWaypointTable' });
  });

  it.each(['skydemon', 'garmin-gfp', 'nmea', 'icao-fpl'].flatMap(listSamples))('refuses the format of %s', (sample) => {
    expect(getRouteFileFailure(readSampleBytes(sample))).toEqual({ code: 'unknownFormat' });
  });
});

describe('exported XML', () => {
  it.each(IMPORTED_SAMPLES)('validates against the GPX 1.1 schema with the content of %s', (sample) => {
    expect(validateGpx({ name: sample, ...parseRouteFile(readSampleBytes(sample)) })).toMatchObject({ status: 0 });
  });

  it('validates against the GPX 1.1 schema with markup in names, limit coordinates and a track', () => {
    expect(validateGpx(EDGE_CASE_DOCUMENT)).toMatchObject({ status: 0 });
  });

  it('is well-formed KML with markup in names, limit coordinates and a track', () => {
    expect(runXmllint(serializeKml(EDGE_CASE_DOCUMENT))).toEqual({ status: 0, stderr: '' });
  });
});
