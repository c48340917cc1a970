import { describe, expect, it } from 'vitest';

import {
  createFixFixture,
  createNavaidFixture,
  createNavdbFixture,
  createSiteFixture,
  createTownFixture,
} from '../../../dev/testing/packFixtures';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import { solveGeodesic } from '../geodesy/geodesic';
import { createPositionPoint } from '../route/positionPoint';
import { matchNavdbPoint } from './matchNavdbPoint';
import { searchRoutePoints, suggestRoutePoints, type SearchContext } from './searchRoutePoints';

const BEACON = createNavaidFixture({ ident: 'BRK', name: 'Black Forest', lat: -23, lon: -47 });
const CONTEXT: SearchContext = {
  navdb: createNavdbFixture({
    points: [
      BEACON,
      createFixFixture({ ident: 'LAKE', lat: 45 }),
      createSiteFixture({ ident: 'XLC', name: 'Lake County', lat: 39.5, elevationFt: 9934 }),
      createTownFixture({ name: 'Lakewood', lat: 39.1 }),
    ],
  }),
  userPoints: [
    createUserPointFixture({ name: 'Lake hut', lat: 39.8, lon: -105 }),
    createUserPointFixture({ name: 'Lake LZ', lat: 39.2, lon: -105 }),
    createUserPointFixture({ name: 'Hütte 2', lat: 39, lon: -105, isLandingSite: true, elevationFt: 7950 }),
  ],
  near: { lat: 39, lon: -105 },
  timeMs: Date.UTC(2027, 0, 1),
};

function searchPoints(query: string) {
  return searchRoutePoints(query, CONTEXT).map(({ point }) => point);
}

describe('searchRoutePoints', () => {
  it('ranks the exact identifier, then whole words by distance, then prefixes', () => {
    expect(searchPoints('lake').map(({ name }) => name)).toEqual(['LAKE', 'Lake LZ', 'XLC', 'Lake hut', 'Lakewood']);
  });

  it('finds a user point whatever the case and accents', () => {
    expect(searchPoints('HUTTE')).toMatchObject([{ name: 'Hütte 2', kind: 'userSite', elevationFt: 7950 }]);
  });

  it('offers each reading of ambiguous coordinates', () => {
    expect(searchPoints('46.30.00 7.45.00').map(({ lat }) => lat)).toEqual([46.3, 46.5]);
  });

  it('offers unsigned coordinates in the local hemisphere before the literal reading', () => {
    expect(searchPoints('39.2 105.3').map(({ lon }) => lon)).toEqual([-105.3, 105.3]);
  });

  it('does not mirror coordinates that name their hemisphere', () => {
    expect(searchPoints('39.2N 105.3E').map(({ lon }) => lon)).toEqual([105.3]);
  });

  // At 23°S 47°W on 2027-01-01 the variation is 22°W, so 092°M is 070°T.
  it.each([
    ['BRK/092/12', 70],
    ['black forest/092T/12', 92],
  ])('places %s at 12 NM on %d°T', (query, courseTrueDeg) => {
    expect(searchPoints(query).map((point) => solveGeodesic(BEACON, point))).toMatchObject([
      { distanceNm: expect.closeTo(12, 6), courseTrueDeg: expect.closeTo(courseTrueDeg, 0) },
    ]);
  });

  it.each(['ZZZ/270/12', '...', 'nowhere'])('returns nothing for %s', (query) => {
    expect(searchPoints(query)).toEqual([]);
  });
});

describe('suggestRoutePoints', () => {
  it('lists sites and user points by distance, without the point that it starts from', () => {
    expect(suggestRoutePoints(CONTEXT).map(({ point }) => point.name)).toEqual(['Lake LZ', 'XLC', 'Lake hut']);
  });
});

describe('matchNavdbPoint', () => {
  it('gives an imported airport its kind and elevation', () => {
    const point = createPositionPoint('xlc', { lat: 39.501, lon: -105 });

    expect(matchNavdbPoint(point, CONTEXT.navdb)).toMatchObject({ kind: 'airport', navRef: 'XLC', elevationFt: 9934 });
  });

  it('keeps a point that has the identifier of a site 6 NM away', () => {
    const point = createPositionPoint('XLC', { lat: 39.6, lon: -105 });

    expect(matchNavdbPoint(point, CONTEXT.navdb)).toBe(point);
  });
});
