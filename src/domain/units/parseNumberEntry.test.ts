import { expect, it } from 'vitest';

import { parseNumberEntry } from './parseNumberEntry';

it.each([
  ['82,5', 82.5],
  ['82.5', 82.5],
  [' 82 ', 82],
  ['0,125', 0.125],
  [',5', 0.5],
  ['−12', -12],
  ['1 250', 1250],
  ["1'250", 1250],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1,250,000', 1_250_000],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseNumberEntry(text)).toEqual({ status: 'valid', value: expectedValue });
});

it.each(['1,250', '1.250'])('reports both readings of %j', (text) => {
  expect(parseNumberEntry(text)).toEqual({ status: 'ambiguous', groupedValue: 1250, decimalValue: 1.25 });
});

it('parses three decimals when hasThreeDecimals is true', () => {
  expect(parseNumberEntry('4,662', { hasThreeDecimals: true })).toEqual({ status: 'valid', value: 4.662 });
});

it.each(['21o0', '1e3', '0x10', '-', '1,2,3', '12 34', 'Infinity'])('rejects %j', (text) => {
  expect(parseNumberEntry(text)).toEqual({ status: 'invalid' });
});

it('distinguishes empty text from zero', () => {
  expect(parseNumberEntry('  ')).toEqual({ status: 'empty' });
});
