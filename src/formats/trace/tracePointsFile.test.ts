import { describe, expect, it } from 'vitest';

import { parseTracePoints, serializeTracePoints } from './tracePointsFile';

const POINTS = [
  { t: 1_799_582_400_000, lat: -33.680787, lon: 151.288675, altFt: -12, gsKt: 120.5, isAfterGap: false },
  { t: 1_799_582_460_000, lat: 0, lon: -180, altFt: null, gsKt: null, isAfterGap: true },
];

describe('trace points file', () => {
  it('reads back what it wrote', () => {
    expect(parseTracePoints(serializeTracePoints(POINTS))).toEqual(POINTS);
  });

  it('returns no point from a line cut at any length', () => {
    const line = serializeTracePoints(POINTS.slice(0, 1)).trim();

    expect([...line].flatMap((_, length) => parseTracePoints(line.slice(0, length)))).toEqual([]);
  });
});
