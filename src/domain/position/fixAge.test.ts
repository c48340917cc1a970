import { describe, expect, it } from 'vitest';

import { getFixQuality, shouldAcceptFix } from './fixAge';

describe('getFixQuality', () => {
  it.each([
    [2999, 'live'],
    [3000, 'stale'],
    [9999, 'stale'],
    [10_000, 'lost'],
  ])('grades an age of %i ms as %s', (ageMs, expectedQuality) => {
    expect(getFixQuality(ageMs)).toBe(expectedQuality);
  });
});

describe('shouldAcceptFix', () => {
  it.each([
    ['tablet', 2999, 'onboard', false],
    ['tablet', 3000, 'onboard', true],
    ['onboard', 1, 'tablet', true],
    ['tablet', 1, 'tablet', true],
  ] as const)('for a fix from %s %i ms after one from %s returns %s', (source, receivedAtMs, lastSource, expected) => {
    expect(shouldAcceptFix({ source: lastSource, receivedAtMs: 0 }, { source, receivedAtMs })).toBe(expected);
  });
});
