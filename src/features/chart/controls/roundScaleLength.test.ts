import { expect, it } from 'vitest';

import { roundScaleLength } from './roundScaleLength';

it.each([
  [0.034, 0.02],
  [1, 1],
  [1.99, 1],
  [9.9, 5],
  [480, 200],
])('rounds a scale length of %d down to %d', (maxLength, expectedLength) => {
  expect(roundScaleLength(maxLength)).toBeCloseTo(expectedLength, 6);
});
