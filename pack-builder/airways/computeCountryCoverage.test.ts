import { expect, it } from 'vitest';

import { createSiteFixture } from '../../dev/testing/packFixtures';
import { containsPosition } from '../../src/domain/geodesy/boundingBox';
import { computeCountryCoverage } from './computeCountryCoverage';

const SITES = [
  createSiteFixture({ lat: 42.94, lon: -78.73, countryCode: 'US' }),
  createSiteFixture({ lat: 43.68, lon: -79.63, countryCode: 'CA' }),
];

it.each([
  ['the domestic site', SITES[0], true],
  ['a position 2° from it', { lat: 41, lon: -78.7 }, true],
  ['the foreign site', SITES[1], false],
  ['a position 5° from it', { lat: 38, lon: -78.7 }, false],
])('decides the coverage of %s', (_description, position, isCovered) => {
  expect(computeCountryCoverage(SITES, ['US']).some((box) => containsPosition(box, position))).toBe(isCovered);
});
