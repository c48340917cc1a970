import { expect, it } from 'vitest';

import { parseTimeOfDay } from './parseTimeOfDay';

it.each([
  ['1630', 16 * 60 + 30],
  ['16:30', 16 * 60 + 30],
  ['930Z', 9 * 60 + 30],
  ['0000', 0],
])('parses %j', (text, expectedMinutes) => {
  expect(parseTimeOfDay(text)).toBe(expectedMinutes);
});

it.each(['', '16', '2400', '1260'])('rejects %j', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
});
