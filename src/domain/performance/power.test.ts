import { describe, expect, it } from 'vitest';

import { getTypeModel } from '../aircraft/typeModels';
import { computeCruiseFuelFlowKgPerH, computeHoverFuelFlowKgPerH } from './fuelFlow';
import { assessCruisePower, computeHoverPower } from './power';
import { assessVne } from './vne';

const h225 = getTypeModel('h225');
const SEA_LEVEL_ISA = { pressureAltFt: 0, tempC: 15 };

describe('computeHoverPower', () => {
  it('interpolates perfTable in temperature and weight', () => {
    const power = computeHoverPower(h225, { pressureAltFt: 0, tempC: -22.5, weightKg: 10_750 });

    expect(power).toEqual({ requiredPct: expect.closeTo((84.4 + 89.9 + 86.1 + 91.8) / 4), availablePct: 100 });
  });

  it.each([
    { pressureAltFt: -100, tempC: 15, weightKg: 9000 },
    { pressureAltFt: 12_100, tempC: 0, weightKg: 7000 },
    { pressureAltFt: 4000, tempC: 35, weightKg: 7000 },
    { pressureAltFt: 0, tempC: 15, weightKg: 11_100 },
    { pressureAltFt: 12_000, tempC: 30, weightKg: 8200 },
  ])('has no required power outside the chart at %o', (conditions) => {
    expect(computeHoverPower(h225, conditions).requiredPct).toBeNull();
  });

  it('has no data for a type with an empty perfTable', () => {
    const power = computeHoverPower(getTypeModel('r66'), { ...SEA_LEVEL_ISA, weightKg: 1000 });

    expect(power).toEqual({ requiredPct: null, availablePct: null });
  });
});

describe('assessCruisePower at 11,000 kg, sea level and ISA', () => {
  it.each([
    [140, 81, false],
    [145, 88, true],
    [170, null, true],
    [40, null, false],
  ])('at %d kt requires %s%% with isExceeded %s', (trueAirspeedKt, requiredPct, isExceeded) => {
    const power = assessCruisePower(h225, { ...SEA_LEVEL_ISA, weightKg: 11_000, trueAirspeedKt });

    expect(power).toEqual({ requiredPct, availablePct: 82.7, isExceeded });
  });
});

describe('charted fuel flow', () => {
  it('reads the hover flow at the required torque', () => {
    // 7,000 kg needs 53.4%; the scale has 540 kg/h at 51.4% and 560 kg/h at 55.5%.
    const flowKgPerH = computeHoverFuelFlowKgPerH(h225, { pressureAltFt: 0, tempC: -30, weightKg: 7000 });

    expect(flowKgPerH).toBeCloseTo(540 + (20 * 2) / 4.1);
  });

  it('interpolates the cruise flow in speed', () => {
    const conditions = { pressureAltFt: 0, tempC: -30, weightKg: 7000, trueAirspeedKt: 115 };

    expect(computeCruiseFuelFlowKgPerH(h225, conditions)).toBe((509 + 548) / 2);
  });

  it('converts true airspeed for a chart of indicated airspeed', () => {
    // 127.3 kt true is 120 kt calibrated at 4,000 ft and ISA.
    const conditions = { pressureAltFt: 4000, tempC: 7.1, weightKg: 6400, trueAirspeedKt: 127.3 };

    expect(computeCruiseFuelFlowKgPerH(getTypeModel('aw139'), conditions)).toBeCloseTo(361, 0);
  });
});

describe('assessVne', () => {
  const AIR = { pressureAltFt: 8000, tempC: 10 };

  it.each([
    ['r66', 1100, 107],
    ['r66', 900, 117],
    ['r44-ii', 1100, 97],
    ['r44-ii', 900, 107],
  ])('gives the %s at %d kg a Vne of %d kt', (typeModelId, weightKg, vneKt) => {
    expect(assessVne(getTypeModel(typeModelId), { ...AIR, weightKg, trueAirspeedKt: 100 })?.vneKt).toBe(vneKt);
  });

  it.each([
    [120, false],
    [128, true],
  ])('compares %d kt true as calibrated airspeed', (trueAirspeedKt, isExceeded) => {
    expect(assessVne(getTypeModel('r66'), { ...AIR, weightKg: 1100, trueAirspeedKt })?.isExceeded).toBe(isExceeded);
  });

  it('returns null for a type with no charted Vne', () => {
    expect(assessVne(h225, { ...AIR, weightKg: 9000, trueAirspeedKt: 190 })).toBeNull();
  });
});
