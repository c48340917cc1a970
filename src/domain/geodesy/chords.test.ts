import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { METRES_PER_NM } from '../units/conversionFactors';
import { CHORD_TOLERANCE_M, interpolateChords, splitIntoChords } from './chords';
import { computeDestination, solveGeodesic } from './geodesic';

function createRange(min: number, max: number) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

describe('interpolateChords', () => {
  it('stays within CHORD_TOLERANCE_M of the geodesic', () => {
    const ranges = {
      lat: createRange(-80, 80),
      lon: createRange(-180, 180),
      courseDeg: createRange(0, 360),
      distanceNm: createRange(0, 300),
      fraction: createRange(0, 1),
    };

    const property = fc.property(fc.record(ranges), ({ courseDeg, distanceNm, fraction, ...from }) => {
      const to = computeDestination(from, courseDeg, distanceNm);
      const position = interpolateChords(splitIntoChords({ from, to, ...solveGeodesic(from, to) }), fraction);
      const expectedPosition = computeDestination(from, courseDeg, fraction * distanceNm);
      expect(solveGeodesic(position, expectedPosition).distanceNm * METRES_PER_NM).toBeLessThanOrEqual(
        CHORD_TOLERANCE_M,
      );
    });

    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});
