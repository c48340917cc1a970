import { describe, expect, it } from 'vitest';

import { MS_PER_HOUR } from '../units/conversionFactors';
import { computeSunTimes } from './sunTimes';

const LONGYEARBYEN = { lat: 78.25, lon: 15.47 };

describe('computeSunTimes', () => {
  it('uses the local day when the UTC date has already advanced', () => {
    // On the equator at 150°W, the equinox sun rises near 06:00 and sets near 18:00 local time, which is UTC − 10 h.
    const timeMs = Date.parse('2027-03-21T01:00:00Z');
    const { sunriseAtMs, sunsetAtMs } = computeSunTimes({ lat: 0, lon: -150 }, timeMs);

    expect([sunriseAtMs, sunsetAtMs].map((eventMs) => Math.round((Number(eventMs) - timeMs) / MS_PER_HOUR))).toEqual([
      -9, 3,
    ]);
  });

  it.each([
    ['2027-01-10T12:00:00Z', false],
    ['2027-06-21T00:00:00Z', true],
  ])('has no sunrise or sunset at 78°N on %s', (time, isSunUp) => {
    expect(computeSunTimes(LONGYEARBYEN, Date.parse(time))).toEqual({ sunriseAtMs: null, sunsetAtMs: null, isSunUp });
  });
});
