import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createAirspaceFixture,
  createAirwaySegmentFixture,
  createFixFixture,
  createMemoryRangeReader,
  createNavaidFixture,
  createNavdbFixture,
  createObstacleFixture,
  createSiteFixture,
  createTownFixture,
} from '../../../dev/testing/packFixtures';
import { WORLD_BOUNDS } from '../../domain/geodesy/boxIntersection';
import { EMPTY_NAVDB_CONTENT } from '../../domain/navdb/navdb';
import type { NavPoint } from '../../domain/navdb/navPoint';
import { encodeNavdbFile, openNavdbFile } from './navdbFile';

const ORIGIN = { lat: 0, lon: 0 };
const ANTIMERIDIAN_BOX = { west: 179, south: -18, east: -179, north: -16 };

function listNames(points: readonly NavPoint[]) {
  return points.map(({ name }) => name);
}

function searchNames(points: readonly NavPoint[], query: string, limit = 10) {
  return listNames(createNavdbFixture({ points }).searchPoints(query, { near: ORIGIN, limit }));
}

describe('the file', () => {
  it('returns every record as it was written', async () => {
    const site = createSiteFixture({
      name: 'Aéroport Saint-Éloi',
      size: 'large',
      elevationFt: null,
      otherCodes: ['SEL'],
      runways: [
        { name: '09/27', lengthFt: 5000, widthFt: null, surface: 'grass', isLighted: true, headingTrueDeg: 92 },
      ],
      frequencies: [{ type: 'TWR', description: null, frequencyMhz: 118.3 }],
    });
    const records = {
      points: [site, createNavaidFixture(), createTownFixture(), createFixFixture()],
      airwaySegments: [createAirwaySegmentFixture()],
      airspaces: [createAirspaceFixture()],
      obstacles: [createObstacleFixture()],
    };

    const navdb = await openNavdbFile(createMemoryRangeReader(encodeNavdbFile({ ...EMPTY_NAVDB_CONTENT, ...records })));

    expect({
      points: navdb.findPointsInBox(WORLD_BOUNDS),
      airwaySegments: navdb.findAirwaySegmentsInBox(WORLD_BOUNDS),
      airspaces: navdb.findAirspacesInBox(WORLD_BOUNDS),
      obstacles: navdb.findObstaclesInBox(WORLD_BOUNDS),
    }).toEqual(records);
  });

  it('is rejected when it is truncated', async () => {
    const bytes = encodeNavdbFile(EMPTY_NAVDB_CONTENT).slice(0, -1);

    await expect(openNavdbFile(createMemoryRangeReader(bytes))).rejects.toThrow('truncated');
  });

  it('is rejected when it has another format version', async () => {
    const bytes = encodeNavdbFile(EMPTY_NAVDB_CONTENT);
    bytes.set(Buffer.from('HLNAVDB2'));

    await expect(openNavdbFile(createMemoryRangeReader(bytes))).rejects.toThrow('signature must be HLNAVDB1');
  });
});

describe('searchPoints', () => {
  it.each([
    ['ZURI', 'Zürich'],
    ['zürich', 'Zurich'],
    ['tromso', 'Tromsø'],
    ['lodz', 'Łódź'],
    ['hosp luke', "St. Luke's Hospital"],
    ['lukes', 'St. Luke’s Hospital'],
    ['azur', "Côte d'Azur"],
    ['моск', 'Москва'],
  ])('matches "%s" to "%s"', (query, name) => {
    expect(searchNames([createTownFixture({ name }), createTownFixture()], query)).toEqual([name]);
  });

  it.each(['', ' - ', 'ville', 'test airport x9'])('matches nothing to "%s"', (query) => {
    expect(searchNames([createTownFixture(), createSiteFixture()], query)).toEqual([]);
  });

  it('matches the IATA code of a site', () => {
    expect(searchNames([createSiteFixture({ name: 'Centennial', otherCodes: ['APA'] })], 'apa')).toEqual([
      'Centennial',
    ]);
  });

  it('ranks an identifier above a whole word, and that above a nearer prefix', () => {
    const points = [
      createTownFixture({ name: 'Denver', lat: 1, lon: 0 }),
      createTownFixture({ name: 'Den Helder', lat: 2, lon: 0 }),
      createNavaidFixture({ ident: 'DEN', name: 'Mile High', lat: 3, lon: 0 }),
    ];

    expect(searchNames(points, 'den')).toEqual(['Mile High', 'Den Helder', 'Denver']);
  });

  it('ranks a town above nearer sites that are named after it', () => {
    const points = [createSiteFixture({ name: 'Denver Health', ...ORIGIN }), createTownFixture({ name: 'Denver' })];

    expect(searchNames(points, 'denver')).toEqual(['Denver', 'Denver Health']);
  });

  it('returns the nearest distinct points for any limit', () => {
    const latitudesArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 89 }), { minLength: 1, maxLength: 60 });
    const property = fc.property(latitudesArbitrary, fc.integer({ min: 0, max: 12 }), (latitudes, limit) => {
      const towns = latitudes.map((lat, index) =>
        createTownFixture({ name: `Saint Sauveur ${lat}`, lat, lon: 0, population: 2 ** (index % 20) }),
      );
      const expectedNames = [...latitudes]
        .sort((first, second) => first - second)
        .slice(0, limit)
        .map((lat) => `Saint Sauveur ${lat}`);

      expect(searchNames(towns, 'sa', limit)).toEqual(expectedNames);
    });

    fc.assert(property, { seed: 5 });
  });
});

describe('spatial queries', () => {
  const navdb = createNavdbFixture({
    points: [
      createSiteFixture({ name: 'West airport', lat: -17, lon: 179.5, size: 'medium' }),
      createSiteFixture({ name: 'East pad', lat: -17, lon: -179.9, kind: 'heliport' }),
      createTownFixture({ name: 'Village', lat: -17, lon: 179.9, population: 500 }),
      createFixFixture({ ident: 'ABC', lat: 10, lon: 0 }),
      createFixFixture({ ident: 'ABC', lat: 45, lon: 0 }),
    ],
    airspaces: [createAirspaceFixture({ box: ANTIMERIDIAN_BOX })],
    obstacles: [200, 900, 50].map((heightAglFt, index) => createObstacleFixture({ lat: index, heightAglFt })),
  });
  const position = { lat: -17, lon: 179.9 };

  it('finds the nearest sites across the antimeridian', () => {
    expect(listNames(navdb.findNearestSites(position, { limit: 5 }))).toEqual(['East pad', 'West airport']);
  });

  it('filters the nearest sites by kind', () => {
    expect(listNames(navdb.findNearestSites(position, { limit: 5, kinds: ['airport'] }))).toEqual(['West airport']);
  });

  it('omits the sites beyond maxDistanceNm', () => {
    // At 17°S, 0.2° of longitude is 11.5 NM and 0.4° is 23 NM.
    expect(listNames(navdb.findNearestSites(position, { limit: 5, maxDistanceNm: 20 }))).toEqual(['East pad']);
  });

  it.each([
    [0, ['West airport', 'East pad', 'Village']],
    [50, ['West airport', 'East pad']],
    [70, ['West airport']],
  ])('lists the points in a box from priority %i, highest first', (minPriority, expectedNames) => {
    expect(listNames(navdb.findPointsInBox(ANTIMERIDIAN_BOX, { minPriority }))).toEqual(expectedNames);
  });

  it('does not match the name of a town as an identifier', () => {
    expect(navdb.findPointsByIdent('Village', null)).toEqual([]);
  });

  it('orders the points of one identifier by distance', () => {
    expect(navdb.findPointsByIdent('abc', { lat: 50, lon: 0 }).map(({ lat }) => lat)).toEqual([45, 10]);
  });

  it.each([
    [179.2, 1],
    [-179.8, 1],
    [0, 0],
  ])(
    'finds an airspace across the antimeridian from a box at longitude %d only if they meet',
    (west, expectedCount) => {
      expect(navdb.findAirspacesInBox({ ...ANTIMERIDIAN_BOX, west, east: west + 0.5 })).toHaveLength(expectedCount);
    },
  );

  it('lists the obstacles from minHeightAglFt, tallest first', () => {
    expect(
      navdb.findObstaclesInBox(WORLD_BOUNDS, { minHeightAglFt: 200 }).map(({ heightAglFt }) => heightAglFt),
    ).toEqual([900, 200]);
  });
});

it('finds the segments of an airway by its whole name', () => {
  const navdb = createNavdbFixture({
    airwaySegments: ['V8', 'V81'].map((airway) => createAirwaySegmentFixture({ airway })),
  });

  expect(navdb.findAirwaySegments('v8').map(({ airway }) => airway)).toEqual(['V8']);
});
