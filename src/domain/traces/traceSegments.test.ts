import { describe, expect, it } from 'vitest';

import { createTracePointsFixture } from '../../../dev/testing/traceFixtures';
import { appendToPath, splitIntoSegments, type TracePath } from './traceSegments';

describe('splitIntoSegments', () => {
  it('starts a segment after a gap', () => {
    expect(splitIntoSegments(createTracePointsFixture(5, 3)).map(({ length }) => length)).toEqual([3, 2]);
  });
});

describe('appendToPath', () => {
  it('draws no line across a gap', () => {
    const path = createTracePointsFixture(5, 3).reduce<TracePath>(appendToPath, []);

    expect(path.map(({ length }) => length)).toEqual([3, 2]);
  });

  it('joins a full chunk to the next by a shared point', () => {
    const points = createTracePointsFixture(257);

    expect(points.reduce<TracePath>(appendToPath, [])).toEqual([points.slice(0, 256), points.slice(255)]);
  });
});
