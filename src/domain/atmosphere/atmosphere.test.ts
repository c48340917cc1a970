import { describe, expect, it } from 'vitest';

import { HPA_PER_INCH_OF_MERCURY } from '../units/conversionFactors';
import { computeCalibratedAirspeedKt, computeDensityAltFt, computeIsaTempC, computePressureAltFt } from './atmosphere';

describe('FAA-H-8083-25 example: 5,883 ft, 30.10 inHg, 70 °F', () => {
  it('has a pressure altitude of 5,718 ft', () => {
    expect(computePressureAltFt(5883, 30.1 * HPA_PER_INCH_OF_MERCURY)).toBeCloseTo(5718, 0);
  });

  it('has a density altitude of about 7,700 ft', () => {
    expect(computeDensityAltFt(5718, (70 - 32) / 1.8)).toBeCloseTo(7700, -2);
  });
});

describe('Aviation Formulary examples', () => {
  it('gives a density altitude of 10,145 ft at 8,000 ft and 18 °C', () => {
    expect(computeDensityAltFt(8000, 18)).toBeCloseTo(10_145, 0);
  });

  it('gives 250 kt calibrated for 287.7 kt true at 10,000 ft and −6.72 °C', () => {
    expect(computeCalibratedAirspeedKt(287.7, { pressureAltFt: 10_000, tempC: -6.72 })).toBeCloseTo(250, 1);
  });
});

it('has equal density and pressure altitudes at the ISA temperature', () => {
  expect(computeDensityAltFt(9000, computeIsaTempC(9000))).toBeCloseTo(9000, 0);
});
