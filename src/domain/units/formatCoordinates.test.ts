import { expect, it } from 'vitest';

import { formatCoordinates } from './formatCoordinates';

it.each([
  ['degreesMinutes', 'N51 28.00 W000 27.00'],
  ['degreesMinutesSeconds', 'N51°28′00″ W000°27′00″'],
  ['decimalDegrees', 'N51.46667° W0.45000°'],
] as const)('formats a position in %s', (notation, expectedText) => {
  expect(formatCoordinates({ lat: 51 + 28 / 60, lon: -0.45 }, notation)).toBe(expectedText);
});

it('carries rounded minutes into the degrees', () => {
  expect(formatCoordinates({ lat: 46.99996, lon: 7 }, 'degreesMinutes', 1)).toBe('N47 00.0 E007 00.0');
});

it('uses degrees and minutes where MGRS has no UTM zone', () => {
  expect(formatCoordinates({ lat: 86, lon: 10 }, 'mgrs')).toBe('N86 00.00 E010 00.00');
});
