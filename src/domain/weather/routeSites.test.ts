import { describe, expect, it } from 'vitest';

import { createMetarFixture } from '../../../dev/testing/weatherFixtures';
import { computeDestination } from '../geodesy/geodesic';
import { findSiteReport } from './routeSites';

const POSITION = { lat: 39, lon: -105 };
const METARS = [
  createMetarFixture({ station: 'KFAR', ...computeDestination(POSITION, 0, 30) }),
  createMetarFixture({ station: 'KNEA', ...computeDestination(POSITION, 90, 12) }),
];

describe('findSiteReport', () => {
  it("prefers the site's own report", () => {
    expect(findSiteReport(METARS, { ...POSITION, navRef: 'KFAR' })).toMatchObject({
      report: { station: 'KFAR' },
      distanceNm: null,
    });
  });

  it("falls back to the nearest station's report, with its distance", () => {
    expect(findSiteReport(METARS, { ...POSITION, navRef: null })).toMatchObject({
      report: { station: 'KNEA' },
      distanceNm: expect.closeTo(12),
    });
  });
});
