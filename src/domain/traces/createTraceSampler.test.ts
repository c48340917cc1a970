import { describe, expect, it } from 'vitest';

import { createTraceSampler, type TraceSample } from './createTraceSampler';

function sampleFixes(fixes: readonly Partial<TraceSample>[]) {
  const samplePoint = createTraceSampler(null);
  return fixes.flatMap(
    (fields, index) => samplePoint({ t: index * 1000, lat: 39, lon: -105, altFt: 9000, gsKt: 100, ...fields }) ?? [],
  );
}

describe('createTraceSampler', () => {
  it('samples a 1 Hz source every 2 s', () => {
    expect(sampleFixes(Array(7).fill({})).map(({ t }) => t)).toEqual([0, 2000, 4000, 6000]);
  });

  it.each([
    ['1.9 kt', { gsKt: 1.9 }, 1],
    ['2 kt', { gsKt: 2 }, 2],
    ['a vertical climb of 19 ft', { gsKt: 0, altFt: 9019 }, 1],
    ['a vertical climb of 20 ft', { gsKt: 0, altFt: 9020 }, 2],
    ['no speed and no displacement', { gsKt: null }, 1],
    ['no speed and 110 m of displacement', { gsKt: null, lat: 39.001 }, 2],
  ])('decides whether to record %s', (_, fields, expectedPointCount) => {
    expect(sampleFixes([{}, { t: 2000, ...fields }])).toHaveLength(expectedPointCount);
  });

  it('marks the point after 10 s without a fix', () => {
    expect(sampleFixes([{}, { t: 9000 }, { t: 19_000 }]).map(({ isAfterGap }) => isAfterGap)).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('does not treat a stationary minute as a gap', () => {
    expect(sampleFixes([...Array(60).fill({ gsKt: 0 }), {}]).at(-1)).toMatchObject({ t: 60_000, isAfterGap: false });
  });
});
