import { expect, it } from 'vitest';

import { assignCruisingLevelsFt, computeCruisingLevelFt } from './cruisingLevels';

it.each([
  [9000, 0, 9000],
  [9001, 179.9, 11_000],
  [9000, 180, 10_000],
  [10_000, 359, 10_000],
])('raises %i ft on a course of %d to %i ft', (minAltFt, courseMagneticDeg, expectedLevelFt) => {
  expect(computeCruisingLevelFt(minAltFt, courseMagneticDeg)).toBe(expectedLevelFt);
});

it.each([
  ['keeps the level over a short lower leg', { distanceNm: 10, levelFt: 5000, maxAltFt: 17_000 }, 9000],
  ['descends for a long lower leg', { distanceNm: 30, levelFt: 5000, maxAltFt: 17_000 }, 5000],
  ['descends for a leg in the other semicircle', { distanceNm: 10, levelFt: 6000, maxAltFt: 17_000 }, 6000],
  ['descends for a maximum altitude', { distanceNm: 10, levelFt: 5000, maxAltFt: 8000 }, 5000],
])('%s', (_description, middleLeg, expectedLevelFt) => {
  const outerLeg = { distanceNm: 40, levelFt: 9000, maxAltFt: 17_000 };

  expect(assignCruisingLevelsFt([outerLeg, middleLeg, outerLeg])).toEqual([9000, expectedLevelFt, 9000]);
});
