import { describe, expect, it } from 'vitest';

import { createTracePointsFixture, TRACE_START_MS } from '../../../dev/testing/traceFixtures';
import { computeReplayFrame } from './replayFrame';

const points = createTracePointsFixture(10, 6);

describe('computeReplayFrame', () => {
  it('interpolates between two points', () => {
    expect(computeReplayFrame(points, TRACE_START_MS + 3000)).toMatchObject({
      lat: expect.closeTo((points[1].lat + points[2].lat) / 2, 7),
      altFt: 1015,
      trackTrueDeg: 0,
    });
  });

  it('holds the last position and has no figures inside a gap', () => {
    expect(computeReplayFrame(points, TRACE_START_MS + 11_000)).toMatchObject({
      lat: points[5].lat,
      altFt: null,
      isInGap: true,
    });
  });

  it.each([
    [-5000, 1000],
    [99_000, 1090],
  ])('clamps the time %i ms after the start', (offsetMs, expectedAltFt) => {
    expect(computeReplayFrame(points, TRACE_START_MS + offsetMs)?.altFt).toBe(expectedAltFt);
  });
});
