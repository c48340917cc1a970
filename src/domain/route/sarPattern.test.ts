import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sarPatternArbitrary } from '../../../dev/testing/missionArbitraries';
import { RADIANS_PER_DEGREE } from '../geodesy/angles';
import { solveGeodesic } from '../geodesy/geodesic';
import type { SarPattern } from '../mission/legAction';
import { computeSarPatternLengthNm, expandSarPattern } from './sarPattern';

const DATUM = { lat: 39.2, lon: -105.3 };
const NORTH_THEN_RIGHT = { courseTrueDeg: 0, turnDirection: 'right' } as const;

/** Returns each turn point as "east north", in NM from the datum. */
function listOffsets(pattern: SarPattern): string[] {
  return expandSarPattern(DATUM, pattern).map((point) => {
    const { distanceNm, courseTrueDeg } = solveGeodesic(DATUM, point);
    const courseRad = courseTrueDeg * RADIANS_PER_DEGREE;
    return [Math.sin(courseRad), Math.cos(courseRad)]
      .map((factor) => Number((distanceNm * factor).toFixed(2)))
      .join(' ');
  });
}

function computeFormulaLengthNm(pattern: SarPattern): number {
  switch (pattern.type) {
    case 'expandingSquare':
      return pattern.trackSpacingNm * Math.floor((pattern.legCount + 1) ** 2 / 4);
    case 'sectorSearch':
      return 9 * pattern.radiusNm;
    case 'trackLine':
      return pattern.isReturn
        ? 2 * pattern.legLengthNm + pattern.trackSpacingNm
        : 3 * (pattern.legLengthNm + pattern.trackSpacingNm);
    default:
      return pattern.legCount * pattern.legLengthNm + (pattern.legCount - 1) * pattern.trackSpacingNm;
  }
}

describe('expandSarPattern', () => {
  it.each([
    [{ type: 'expandingSquare', trackSpacingNm: 1, legCount: 6 }, ['0 1', '1 1', '1 -1', '-1 -1', '-1 2', '2 2']],
    [{ type: 'sectorSearch', radiusNm: 5 }, ['0 5', '4.33 2.5', '-4.33 -2.5', '-4.33 2.5', '4.33 -2.5', '0 -5', '0 0']],
    [
      { type: 'parallelTrack', trackSpacingNm: 2, legLengthNm: 18, legCount: 3 },
      ['0 18', '2 18', '2 0', '4 0', '4 18'],
    ],
    [{ type: 'creepingLine', trackSpacingNm: 2, legLengthNm: 8, legCount: 2 }, ['0 8', '2 8', '2 0']],
    [{ type: 'trackLine', trackSpacingNm: 1, legLengthNm: 9, isReturn: true }, ['0 9', '1 9', '1 0']],
    [{ type: 'trackLine', trackSpacingNm: 1, legLengthNm: 9, isReturn: false }, ['0 9', '1 9', '1 0', '-1 0', '-1 9']],
  ] as const)('gives the turn points of %o', (parameters, expectedOffsets) => {
    expect(listOffsets({ ...NORTH_THEN_RIGHT, ...parameters })).toEqual(expectedOffsets);
  });

  it('rotates to the first course and mirrors for left turns', () => {
    const offsets = listOffsets({
      type: 'expandingSquare',
      courseTrueDeg: 90,
      turnDirection: 'left',
      trackSpacingNm: 1,
      legCount: 3,
    });

    expect(offsets).toEqual(['1 0', '1 1', '-1 1']);
  });

  it('gives geodesic legs of the formula length at any position', () => {
    const positionArbitrary = fc.record({
      lat: fc.integer({ min: -89, max: 89 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    const property = fc.property(positionArbitrary, sarPatternArbitrary, (start, pattern) => {
      const points = expandSarPattern(start, pattern);
      const lengthNm = points.reduce(
        (sumNm, point, index) => sumNm + solveGeodesic(points[index - 1] ?? start, point).distanceNm,
        0,
      );

      expect(lengthNm).toBeCloseTo(computeFormulaLengthNm(pattern), 2);
    });

    fc.assert(property, { seed: 3 });
  });
});

describe('computeSarPatternLengthNm', () => {
  it.each([
    [{ type: 'expandingSquare', trackSpacingNm: 1, legCount: 6 }, 12],
    [{ type: 'sectorSearch', radiusNm: 5 }, 45],
    [{ type: 'parallelTrack', trackSpacingNm: 2, legLengthNm: 18, legCount: 5 }, 98],
    [{ type: 'creepingLine', trackSpacingNm: 2, legLengthNm: 8, legCount: 10 }, 98],
  ] as const)('gives %o a length of %d NM', (parameters, expectedLengthNm) => {
    expect(computeSarPatternLengthNm({ ...NORTH_THEN_RIGHT, ...parameters })).toBeCloseTo(expectedLengthNm, 9);
  });
});
