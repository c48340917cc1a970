import { expect, it } from 'vitest';

import { getDisplayUnit } from '../../domain/units/displayUnit';
import { DEFAULT_UNIT_PREFERENCES } from '../../domain/units/unitPreferences';
import { formatQuantityEntry, parseQuantityEntry } from './quantityEntry';

const KILOGRAMS = getDisplayUnit('weight', DEFAULT_UNIT_PREFERENCES, null);
const POUNDS = getDisplayUnit('weight', { ...DEFAULT_UNIT_PREFERENCES, weight: 'lb' }, null);
const RULES = { min: 0, max: 2000 };

it('stores 2000 lb as 907.18 kg', () => {
  expect(parseQuantityEntry('2000', POUNDS, RULES)).toEqual({ value: expect.closeTo(907.18, 2) });
});

it('shows 907.18474 kg as 2000 lb', () => {
  expect(formatQuantityEntry(907.18474, POUNDS)).toBe('2000');
});

it('stores 1000 L at 0.80 kg/L as 800 kg', () => {
  const litres = getDisplayUnit('fuel', { ...DEFAULT_UNIT_PREFERENCES, fuel: 'l' }, 0.8);

  expect(parseQuantityEntry('1000', litres, RULES)).toEqual({ value: 800 });
});

it.each([
  ['', 'Enter a value'],
  ['21o0', 'Enter a number'],
  ['1,250', 'Ambiguous: type 1250 or 1.25'],
  ['2001', 'Enter 0 to 2,000'],
])('returns an error for %j', (text, expectedError) => {
  expect(parseQuantityEntry(text, KILOGRAMS, RULES)).toEqual({ error: expectedError });
});

it('returns null for an empty optional field', () => {
  expect(parseQuantityEntry('', KILOGRAMS, { ...RULES, isOptional: true })).toEqual({ value: null });
});
