import { describe, expect, it } from 'vitest';

import { createWindBarbPaths } from './createWindBarbPaths';

function countMatches(text: string | undefined, pattern: RegExp) {
  return text?.match(pattern)?.length ?? 0;
}

describe('createWindBarbPaths', () => {
  it.each([
    [5, 0, 0, 1],
    [18, 0, 2, 0],
    [25, 0, 2, 1],
    [48, 1, 0, 0],
    [115, 2, 1, 1],
  ])('draws %d kt as %d pennants, %d feathers and %d half feathers', (windKt, ...expectedCounts) => {
    const { pennants, lines } = createWindBarbPaths(windKt, false) ?? {};

    expect([countMatches(pennants, /Z/g), countMatches(lines, /l12 /g), countMatches(lines, /l6 /g)]).toEqual(
      expectedCounts,
    );
  });

  it('mirrors the feathers in the southern hemisphere', () => {
    expect(createWindBarbPaths(10, true)?.lines).toContain('l-12 ');
  });

  it('returns null for a calm', () => {
    expect(createWindBarbPaths(2, false)).toBeNull();
  });
});
