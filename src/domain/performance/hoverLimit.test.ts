import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { HoverChart } from '../aircraft/typeModel';
import { getTypeModel, listTypeModels } from '../aircraft/typeModels';
import { computeDensityAltFt, computeIsaTempC } from '../atmosphere/atmosphere';
import { KG_PER_POUND } from '../units/conversionFactors';
import { computeHoverLimitKg, listChartedBases, selectHoverBasis } from './hoverLimit';

const h225 = getTypeModel('h225');
const charts = listTypeModels().flatMap((model) => listChartedBases(model).map((basis) => ({ model, basis })));

function findPressureAltFt(densityAltFt: number, tempC: number) {
  let pressureAltFt = -2000;
  while (computeDensityAltFt(pressureAltFt, tempC) < densityAltFt) pressureAltFt += 1;
  return pressureAltFt;
}

/** Omits the upper point of a discontinuity, and ceilings at the top of their table, which are lower bounds. */
function listChartPoints(chart: HoverChart | undefined) {
  switch (chart?.kind) {
    case 'curves':
      return chart.curves.flatMap(({ tempC, pressureAltsFt, limitsKg }) =>
        pressureAltsFt.map((pressureAltFt) => ({
          pressureAltFt,
          tempC,
          limitKg: limitsKg[pressureAltsFt.lastIndexOf(pressureAltFt)],
        })),
      );
    case 'grid':
      return chart.pressureAltsFt.flatMap((pressureAltFt, rowIndex) =>
        chart.tempsC.map((tempC, columnIndex) => ({
          pressureAltFt,
          tempC,
          limitKg: chart.limitsKg[rowIndex]?.[columnIndex],
        })),
      );
    case 'ceilings':
      return chart.rows.flatMap(({ weightKg, cells }) =>
        cells.flatMap(({ reference, tempC, ceilingFt }) => {
          if (ceilingFt === null || ceilingFt === 18_000) return [];
          const offsetC = reference === 'isa' ? computeIsaTempC(ceilingFt) : 0;
          return { pressureAltFt: ceilingFt, tempC: tempC + offsetC, limitKg: weightKg };
        }),
      );
    default:
      return [];
  }
}

describe.each(charts)('$model.name $basis chart', ({ model, basis }) => {
  it('reproduces every point of the data file, rounded down and at most MTOW', () => {
    const points = listChartPoints(model.hoverCharts[basis]);
    const expectedLimitsKg = points.map(({ limitKg }) => {
      if (!limitKg) return null;
      return limitKg > model.mtowKg - 0.01 ? model.mtowKg : Math.floor(limitKg + 0.001);
    });

    expect(points.length).toBeGreaterThan(0);
    expect(points.map((point) => computeHoverLimitKg(model, { ...point, basis }))).toEqual(expectedLimitsKg);
  });

  it('returns null when higher, lower, hotter or colder than the chart', () => {
    const outsidePoints = [
      { pressureAltFt: 18_100, tempC: -25 },
      { pressureAltFt: -2100, tempC: 15 },
      { pressureAltFt: 1000, tempC: 51 },
      { pressureAltFt: 1000, tempC: -41 },
    ];

    expect(outsidePoints.map((point) => computeHoverLimitKg(model, { ...point, basis }))).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });
});

describe('H225 IGE discontinuity at 7,000 ft density altitude', () => {
  it.each([-30, -25, -15, -5, 0, 5, 15, 20, 25, 35, 40])('uses the lower branch just above it at %d °C', (tempC) => {
    const limitKg = computeHoverLimitKg(h225, { basis: 'ige', pressureAltFt: findPressureAltFt(7000, tempC), tempC });

    expect(limitKg).toBeLessThanOrEqual(9805);
    expect(limitKg).toBeGreaterThan(9795);
  });

  it('uses the upper branch just below it, between the 10 °C and 20 °C curves', () => {
    const limitKg = computeHoverLimitKg(h225, { basis: 'ige', pressureAltFt: findPressureAltFt(6985, 15), tempC: 15 });

    expect(limitKg).toBeCloseTo((10_650 + 10_490) / 2, -1);
  });

  it('interpolates at equal density altitude at KAPA on a 15 °C day', () => {
    // 5,885 ft and 15 °C is 7,241 ft density altitude: 30% of the way from 9,805 kg to 9,575 kg on both curves.
    expect(computeHoverLimitKg(h225, { basis: 'ige', pressureAltFt: 5885, tempC: 15 })).toBeCloseTo(9736, -1);
  });
});

describe('computeHoverLimitKg', () => {
  it('returns MTOW below the altitude at which a curve reaches it', () => {
    expect(computeHoverLimitKg(h225, { basis: 'oge', pressureAltFt: -500, tempC: 15 })).toBe(11_000);
  });

  it('returns MTOW below a traced curve that ends 2 lb short of it', () => {
    const limitKg = computeHoverLimitKg(getTypeModel('r44-ii'), { basis: 'oge', pressureAltFt: 0, tempC: 20 });

    expect(limitKg).toBeCloseTo(2500 * KG_PER_POUND, 5);
  });

  it('returns null below a curve that does not reach MTOW', () => {
    expect(computeHoverLimitKg(h225, { basis: 'oge', pressureAltFt: -2000, tempC: 50 })).toBeNull();
  });

  it('returns null above the end of the hotter of two curves', () => {
    expect(computeHoverLimitKg(h225, { basis: 'oge', pressureAltFt: 4000, tempC: 45 })).toBeNull();
  });

  it('returns null beside a null cell', () => {
    expect(computeHoverLimitKg(h225, { basis: 'oei', pressureAltFt: 500, tempC: 15 })).toBeNull();
  });

  it('interpolates a grid in altitude and temperature', () => {
    const limitKg = computeHoverLimitKg(h225, { basis: 'oei', pressureAltFt: 1500, tempC: 15 });

    expect(limitKg).toBe((7600 + 7250 + 7310 + 7000) / 4);
  });

  it('interpolates the weight between two ceilings', () => {
    // At ISA the OGE ceilings are 13,000 ft for 6,000 kg and 8,000 ft for 6,400 kg.
    const conditions = { basis: 'oge', pressureAltFt: 10_500, tempC: computeIsaTempC(10_500) } as const;

    expect(computeHoverLimitKg(getTypeModel('aw139'), conditions)).toBe(6200);
  });

  it('uses the OGE chart for a type with no IGE chart', () => {
    expect(computeHoverLimitKg(getTypeModel('h125'), { basis: 'ige', pressureAltFt: 1000, tempC: 20 })).toBe(2370);
  });

  it('returns null for a type with no hover chart', () => {
    expect(
      computeHoverLimitKg(getTypeModel('ec135-t2-plus'), { basis: 'oge', pressureAltFt: 0, tempC: 15 }),
    ).toBeNull();
  });

  it('never rises with altitude or temperature for the H225', () => {
    const conditionsArbitrary = fc.record({
      basis: fc.constantFrom('ige' as const, 'oge' as const),
      pressureAltFt: fc.integer({ min: 0, max: 12_000 }),
      tempC: fc.integer({ min: -30, max: 48 }),
    });
    const property = fc.property(conditionsArbitrary, fc.nat(500), fc.nat(2), (conditions, climbFt, warmingC) => {
      const worseAir = { pressureAltFt: conditions.pressureAltFt + climbFt, tempC: conditions.tempC + warmingC };

      expect(computeHoverLimitKg(h225, { ...conditions, ...worseAir }) ?? 0).toBeLessThanOrEqual(
        computeHoverLimitKg(h225, conditions) ?? 0,
      );
    });

    fc.assert(property, { seed: 225, numRuns: 2000 });
  });
});

it.each([
  [{ isAirport: true, phase: 'landing' }, 'categoryAClearArea'],
  [{ isAirport: false, phase: 'takeoff' }, 'categoryAHelipadTakeoff'],
  [{ isAirport: false, phase: 'landing' }, 'categoryAHelipadLanding'],
] as const)('selects the Category A chart for %o', (site, expectedBasis) => {
  expect(selectHoverBasis('categoryA', site)).toBe(expectedBasis);
});
