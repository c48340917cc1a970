import { describe, expect, it } from 'vitest';

import { createAircraftFixture, createAircraftModelFixture } from '../../../dev/testing/aircraftFixtures';
import { NO_OPERATOR_DATA } from '../aircraft/aircraft';
import { getTypeModel } from '../aircraft/typeModels';
import { assessHover } from './assessHover';
import { computeHoverCeiling } from './hoverCeiling';

const h225 = getTypeModel('h225');
const aw139 = getTypeModel('aw139');
/** A point of the H225's OGE chart whose limit is 9,645 kg. */
const CHART_POINT = { basis: 'oge', pressureAltFt: 6560, tempC: 10 } as const;
const SEA_LEVEL_ISA = { pressureAltFt: 0, tempC: 15 };

describe('assessHover', () => {
  it.each([
    [9500, 145, 'pass'],
    [9645, 0, 'pass'],
    [9645.2, -1, 'fail'],
  ])('gives %d kg a margin of %d kg', (weightKg, marginKg, verdict) => {
    expect(assessHover(h225, { ...CHART_POINT, weightKg })).toMatchObject({
      marginKg,
      verdict,
      governingLimit: 'chart',
    });
  });

  it('subtracts the configuration penalty from the limit', () => {
    expect(assessHover(h225, { ...CHART_POINT, weightKg: 9500, penaltyKg: 200 }).limitKg).toBe(9445);
  });

  it('names MTOW as the governing limit at sea level', () => {
    expect(assessHover(h225, { basis: 'oge', ...SEA_LEVEL_ISA, weightKg: 9000 }).governingLimit).toBe('mtow');
  });

  it('names the chart that it read', () => {
    expect(assessHover(h225, { ...CHART_POINT, weightKg: 9000 }).source).toMatchObject({
      location: expect.stringContaining('Figure 6b'),
    });
  });

  it.each([
    ['oge', 12_000, 10, 'higher'],
    ['oge', 0, 55, 'hotter'],
    ['categoryAClearArea', 8000, 25, 'hotter'],
    ['categoryAClearArea', 12_500, -25, 'higher'],
  ] as const)('fails %s at %d ft and %d °C as %s than the chart', (basis, pressureAltFt, tempC, direction) => {
    expect(assessHover(h225, { basis, pressureAltFt, tempC, weightKg: 7000 })).toMatchObject({
      status: 'outsideChart',
      outsideDirections: [direction],
      limitKg: null,
      verdict: 'fail',
    });
  });

  it.each([
    [10_000, 'pass'],
    [10_100, 'fail'],
  ])('judges %d kg by the chart edge when colder than the chart', (weightKg, verdict) => {
    expect(assessHover(h225, { basis: 'oge', pressureAltFt: 9880, tempC: -38, weightKg })).toMatchObject({
      status: 'chartEdge',
      outsideDirections: ['colder'],
      limitKg: 10_030,
      verdict,
    });
  });

  it('reads the chart edge when lower than the chart', () => {
    expect(assessHover(h225, { basis: 'oei', pressureAltFt: -200, tempC: 20, weightKg: 7000 })).toMatchObject({
      status: 'chartEdge',
      outsideDirections: ['lower'],
      limitKg: 7510,
    });
  });

  it('fails when colder and also higher than the chart', () => {
    expect(assessHover(h225, { basis: 'oge', pressureAltFt: 14_000, tempC: -38, weightKg: 7000 }).verdict).toBe('fail');
  });

  it('gives a lower bound when the next heavier weight has no published ceiling', () => {
    expect(assessHover(aw139, { basis: 'oei', ...SEA_LEVEL_ISA, weightKg: 5200 })).toMatchObject({
      status: 'chartEdge',
      limitKg: 5000,
    });
  });

  it('is unknown beside a rejected cell inside the chart', () => {
    expect(assessHover(h225, { basis: 'oei', pressureAltFt: 0, tempC: 12, weightKg: 7000 })).toMatchObject({
      status: 'chartGap',
      verdict: 'unknown',
    });
  });

  it('is unknown for a type with no chart', () => {
    const assessment = assessHover(getTypeModel('ec135-t2-plus'), { basis: 'ige', ...SEA_LEVEL_ISA, weightKg: 2000 });

    expect(assessment).toMatchObject({ status: 'noChart', verdict: 'unknown', source: null });
  });

  it("reads the operator's table in place of the type's chart", () => {
    const hoverOge = {
      pressureAltsFt: [0, 4000],
      tempsC: [0, 30],
      limitsKg: [
        [10_000, 9600],
        [9400, 9000],
      ],
    };
    const model = createAircraftModelFixture(
      createAircraftFixture({ operatorData: { ...NO_OPERATOR_DATA, hoverOge } }),
    );

    expect(assessHover(model, { basis: 'oge', pressureAltFt: 2000, tempC: 15, weightKg: 9000 })).toMatchObject({
      limitKg: 9500,
      source: { origin: 'operator' },
    });
  });
});

describe('computeHoverCeiling', () => {
  it.each([
    ['ige', 15_300],
    ['oge', 8000],
  ] as const)("finds the AW139's published %s ceiling at MTOW and ISA", (basis, pressureAltFt) => {
    expect(computeHoverCeiling(aw139, { basis, ...SEA_LEVEL_ISA, weightKg: 6400 })).toEqual({
      status: 'charted',
      pressureAltFt,
    });
  });

  it('equals the present altitude at the limit weight', () => {
    expect(computeHoverCeiling(h225, { ...CHART_POINT, weightKg: 9645 }).pressureAltFt).toBe(6560);
  });

  it('finds a ceiling below the present altitude', () => {
    const query = { basis: 'oge', pressureAltFt: 12_000, tempC: 15 - 12 * 1.9812, weightKg: 6400 } as const;

    expect(computeHoverCeiling(aw139, query).pressureAltFt).toBe(8000);
  });

  it('is a lower bound where the chart ends', () => {
    const ceiling = computeHoverCeiling(getTypeModel('h125'), {
      basis: 'oge',
      pressureAltFt: 0,
      tempC: 25,
      weightKg: 2000,
    });

    expect(ceiling).toEqual({ status: 'chartEdge', pressureAltFt: 4000 });
  });

  it('has no ceiling above MTOW', () => {
    expect(computeHoverCeiling(h225, { ...CHART_POINT, weightKg: 11_200 }).status).toBe('cannotHover');
  });

  it('has no data for a type with no chart', () => {
    expect(computeHoverCeiling(getTypeModel('ec135-t2-plus'), { ...CHART_POINT, weightKg: 2000 }).status).toBe(
      'noData',
    );
  });
});
