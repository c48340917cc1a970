import { describe, expect, it } from 'vitest';

import { DEFAULT_UNIT_PREFERENCES } from '../domain/units/unitPreferences';
import { createFormatters } from './createFormatters';

function createTestFormatters(units = {}, fuelDensityKgPerL: number | null = null) {
  return createFormatters({ ...DEFAULT_UNIT_PREFERENCES, ...units }, fuelDensityKgPerL);
}

describe('formatQuantity', () => {
  it.each([
    ['distance', 'km', 10, '18.5 km'],
    ['speed', 'mph', 100, '115 mph'],
    ['altitude', 'm', 10_000, '3,048 m'],
    ['arm', 'in', 2.54, '100.0 in'],
    ['temperature', 'f', -40, '−40 °F'],
    ['pressure', 'inHg', 1013.25, '29.92 inHg'],
    ['pressure', 'hpa', 1013.25, '1013 hPa'],
  ] as const)('converts %s to %s', (kind, unit, storedValue, expectedText) => {
    expect(createTestFormatters({ [kind]: unit }).formatQuantity(kind, storedValue)).toBe(expectedText);
  });

  it.each([
    ['l', '1,000 L'],
    ['kg', '800 kg'],
    ['lb', '1,764 lb'],
  ])('formats 1000 L of fuel at 0.80 kg/L in %s', (fuel, expectedText) => {
    expect(createTestFormatters({ fuel }, 0.8).formatQuantity('fuel', 800)).toBe(expectedText);
  });

  it('formats fuel by weight when the density is unknown', () => {
    expect(createTestFormatters({ fuel: 'l' }).formatQuantity('fuel', 800)).toBe('800 kg');
  });

  it.each([null, NaN, Infinity])('formats %s as a dash', (value) => {
    expect(createTestFormatters().formatQuantity('weight', value)).toBe('–');
  });

  it('keeps a small negative margin negative when rounding down', () => {
    expect(createTestFormatters().formatQuantity('weight', -0.2, { rounding: 'down' })).toBe('−1 kg');
  });

  it('does not round a conversion error up', () => {
    expect(createTestFormatters({ weight: 'lb' }).formatQuantity('weight', 907.18474, { rounding: 'up' })).toBe(
      '2,000 lb',
    );
  });
});

it.each([
  [23.6, '024°T'],
  [0, '360°T'],
  [359.7, '360°T'],
])('formats the bearing %d', (bearingDeg, expectedText) => {
  expect(createTestFormatters().formatBearing(bearingDeg, 'T')).toBe(expectedText);
});

it('carries rounded minutes of a duration into the hours', () => {
  expect(createTestFormatters().formatDuration(59.6)).toBe('1:00');
});

it('determines "Tomorrow" by UTC days', () => {
  const nowMs = Date.parse('2027-01-10T23:30:00Z');

  expect(createTestFormatters().formatRelativeDateTime('2027-01-11T00:10:00Z', nowMs)).toBe('Tomorrow 00:10Z');
});
