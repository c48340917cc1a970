import { describe, expect, it } from 'vitest';

import { getOffsetPosition } from '../../../dev/testing/flightFixtures';
import { createNavdbFixture, createSiteFixture } from '../../../dev/testing/packFixtures';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import { findNearestLandingSites, type LandingSiteKind } from './landingSite';

const navdb = createNavdbFixture({
  points: [
    createSiteFixture({ name: 'Airport', ...getOffsetPosition([0, 9]) }),
    createSiteFixture({ name: 'Hospital', kind: 'heliport', ...getOffsetPosition([-3, 0]) }),
  ],
});
const userPoints = [
  createUserPointFixture({ name: 'Meadow', isLandingSite: true, ...getOffsetPosition([5, 0]) }),
  createUserPointFixture({ name: 'Summit', isLandingSite: false, ...getOffsetPosition([1, 0]) }),
];

function findNames(kind: LandingSiteKind | null, limit = 20) {
  return findNearestLandingSites({ navdb, userPoints, position: getOffsetPosition([0, 0]), kind, limit }).map(
    ({ site }) => site.name,
  );
}

describe('findNearestLandingSites', () => {
  it('sorts published sites and user sites together by distance', () => {
    expect(findNames(null)).toEqual(['Hospital', 'Meadow', 'Airport']);
  });

  it('applies the limit after merging', () => {
    expect(findNames(null, 2)).toEqual(['Hospital', 'Meadow']);
  });

  it.each([
    ['airport', 'Airport'],
    ['heliport', 'Hospital'],
    ['userSite', 'Meadow'],
  ] as const)('filters by the kind %s', (kind, expectedName) => {
    expect(findNames(kind)).toEqual([expectedName]);
  });
});
