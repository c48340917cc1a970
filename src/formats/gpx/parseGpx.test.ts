import { describe, expect, it } from 'vitest';

import { createGpxText, parseRouteFileText } from '../../../dev/testing/routeFileFixtures';

function parseGpxBody(body: string) {
  return parseRouteFileText(createGpxText(body));
}

describe('GPX import', () => {
  it('recognises a route by content and keeps its names', () => {
    const { routes } = parseGpxBody(`<rte><name>Search &amp; rescue</name>
      <rtept lat="39.57" lon="-104.85"><name>KAPA</name></rtept>
      <rtept lon='-105.27' lat='39.2'><name><![CDATA[Lake <north>]]></name></rtept></rte>`);

    expect(routes).toMatchObject([
      {
        name: 'Search & rescue',
        waypoints: [
          { name: 'KAPA', lat: 39.57, lon: -104.85 },
          { name: 'Lake <north>', lat: 39.2, lon: -105.27 },
        ],
      },
    ]);
  });

  it('keeps three points that share a name', () => {
    const { userPoints } = parseGpxBody(
      [1, 2, 3].map((lat) => `<wpt lat="${lat}" lon="7"><name>LZ</name></wpt>`).join(''),
    );

    expect(userPoints.map(({ name, lat }) => `${name} ${lat}`)).toEqual(['LZ 1', 'LZ 2', 'LZ 3']);
  });

  it('reads attributes that are padded with whitespace', () => {
    expect(parseGpxBody('<wpt\n  lat = " 46.5"\n  lon = "7.75 " />').userPoints).toMatchObject([
      { lat: 46.5, lon: 7.75 },
    ]);
  });

  it('joins the segments of a track into one route with numbered points', () => {
    const { routes } = parseGpxBody(
      '<trk><trkseg><trkpt lat="1" lon="2"/></trkseg><trkseg><trkpt lat="3" lon="4"/></trkseg></trk>',
    );

    expect(routes).toMatchObject([
      {
        waypoints: [
          { name: 'WP1', lat: 1 },
          { name: 'WP2', lat: 3 },
        ],
      },
    ]);
  });

  it.each([
    ['<ele>304.8</ele>', 1000],
    ['<ele>0</ele>', null],
    ['<ele>-32768</ele>', null],
    ['', null],
  ])('reads the elevation of a point with "%s" as %s', (element, expectedElevationFt) => {
    expect(parseGpxBody(`<wpt lat="1" lon="2">${element}</wpt>`).userPoints[0]?.elevationFt).toBe(expectedElevationFt);
  });

  it('does not take the altitude of a route point as its ground elevation', () => {
    const { routes } = parseGpxBody('<rte><rtept lat="1" lon="2"><ele>2590</ele></rtept></rte>');

    expect(routes[0]?.waypoints[0]?.elevationFt).toBeNull();
  });

  it('lists each skipped point with its cause', () => {
    const { skippedEntries } = parseGpxBody(`<wpt lat="1" lon="2"/><wpt lat="95" lon="2"><name>HIGH</name></wpt>
      <rte><rtept lat="1" lon="2"/><rtept lat="" lon="2"/><rtept lat="abc" lon="2"/></rte>`);

    expect(skippedEntries).toEqual([
      { kind: 'point', ordinal: 2, name: 'HIGH', reason: 'coordinatesOutOfRange', value: '95 / 2' },
      { kind: 'routePoint', ordinal: 2, name: '', reason: 'missingCoordinates', value: '' },
      { kind: 'routePoint', ordinal: 3, name: '', reason: 'invalidCoordinates', value: 'abc / 2' },
    ]);
  });
});
