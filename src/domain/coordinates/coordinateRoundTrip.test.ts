import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { solveGeodesic } from '../geodesy/geodesic';
import { isValidLatLon } from '../geodesy/latLon';
import { METRES_PER_NM } from '../units/conversionFactors';
import { formatCoordinates } from '../units/formatCoordinates';
import { parseCoordinates } from './parseCoordinates';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

function generateAngleDeg(limitDeg: number) {
  return fc.integer({ min: -limitDeg * 1e6, max: limitDeg * 1e6 }).map((microdegrees) => microdegrees / 1e6);
}

const positionArbitrary = fc.record({ lat: generateAngleDeg(90), lon: generateAngleDeg(180) });

describe('parseCoordinates of formatted positions', () => {
  // Each tolerance is half the diagonal of the notation's smallest step.
  it.each([
    ['decimalDegrees', 0.8],
    ['degreesMinutes', 13.2],
    ['degreesMinutesSeconds', 22],
    ['mgrs', 13.2],
  ] as const)('returns one position in %s, within %d m', (notation, toleranceM) => {
    fc.assert(
      fc.property(positionArbitrary, (position) => {
        const errorsM = parseCoordinates(formatCoordinates(position, notation)).map(
          (parsed) => solveGeodesic(position, parsed).distanceNm * METRES_PER_NM,
        );

        expect(errorsM).toHaveLength(1);
        expect(errorsM[0]).toBeLessThan(toleranceM);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('leaves N51 28.00 W000 27.00 unchanged after it is stored and shown again', () => {
    const texts = parseCoordinates('N51 28.00 W000 27.00').map((position) =>
      formatCoordinates(JSON.parse(JSON.stringify(position)), 'degreesMinutes'),
    );

    expect(texts).toEqual(['N51 28.00 W000 27.00']);
  });

  it('reads latitude 46.99996 back as 47 from tenths of a minute', () => {
    const text = formatCoordinates({ lat: 46.99996, lon: 7 }, 'degreesMinutes', 1);

    expect([text, parseCoordinates(text)]).toEqual(['N47 00.0 E007 00.0', [{ lat: 47, lon: 7 }]]);
  });

  it('returns only valid positions for arbitrary text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789NSEWUJ .,-°\'"/'), maxLength: 24 });

    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(parseCoordinates(text).every(isValidLatLon)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
