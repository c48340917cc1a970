import { describe, expect, it } from 'vitest';

import { readSampleText } from '../../../dev/testing/conformanceFiles';
import { computeIsaTempC } from '../atmosphere/atmosphere';
import { computeCruiseFuelFlowKgPerH } from '../performance/fuelFlow';
import { computeHoverLimitKg } from '../performance/hoverLimit';
import { interpolateTable } from '../performance/lookupTable';
import { assessCruisePower, computeHoverPower } from '../performance/power';
import { assessVne } from '../performance/vne';
import { KG_PER_POUND, METRES_PER_INCH } from '../units/conversionFactors';
import type { HoverBasis, LookupTable } from './typeModel';
import { getTypeModel } from './typeModels';

const EMPTY_TABLE: LookupTable = { keys: [], values: [] };

function readReference(typeModelId: string) {
  return JSON.parse(readSampleText(`../reference/aircraft/${typeModelId}.json`));
}

function expectLimit(
  typeModelId: string,
  basis: HoverBasis,
  pressureAltFt: number,
  tempC: number,
  chartKg: number | null,
) {
  const model = getTypeModel(typeModelId);
  const limitKg = computeHoverLimitKg(model, { basis, pressureAltFt, tempC });
  const label = `${pressureAltFt} ft, ${tempC} °C`;
  if (chartKg === null) {
    expect(limitKg, label).toBeNull();
    return;
  }
  const expectedKg = Math.min(chartKg, model.mtowKg);
  expect(limitKg, label).toBeLessThanOrEqual(expectedKg + 0.002);
  expect(limitKg, label).toBeGreaterThan(expectedKg - 1);
}

function getColumnTempC(column: { temperatureC?: number; isaDeviationC: number }, pressureAltFt: number) {
  return column.temperatureC ?? computeIsaTempC(pressureAltFt) + column.isaDeviationC;
}

it.each([
  ['h225', 'oei', 'hoverOgeOeiLoMaxWeight'],
  ['h225', 'oeiContinuous', 'hoverOgeOeiContinuousMaxWeight'],
  ['h225', 'categoryAClearArea', 'categoryAClearAreaMaxWeight'],
  ['h225', 'categoryAHelipadTakeoff', 'categoryAHelipadTakeoffMaxWeight'],
  ['h225', 'categoryAHelipadLanding', 'categoryAHelipadLandingMaxWeight'],
  ['h125', 'oge', 'hoverOgeMaxWeight'],
] as const)('reproduces every cell of the %s %s table', (typeModelId, basis, key) => {
  const table = readReference(typeModelId)[key];
  for (const [rowIndex, pressureAltFt] of table.pressureAltitudeFt.entries()) {
    for (const [columnIndex, tempC] of table.temperatureC.entries()) {
      expectLimit(typeModelId, basis, pressureAltFt, tempC, table.maxWeightKg[rowIndex][columnIndex]);
    }
  }
});

it.each(['aw139', 'ec135-t2-plus', 'h125'])('has the reference envelope and MTOW of the %s', (typeModelId) => {
  const { longitudinalVertices, maxTakeoffWeightKg } = readReference(typeModelId).cgEnvelope;

  expect(getTypeModel(typeModelId)).toMatchObject({ envelope: longitudinalVertices, mtowKg: maxTakeoffWeightKg });
});

describe('H225', () => {
  const reference = readReference('h225');
  const model = getTypeModel('h225');

  it.each([
    ['ige', 'hoverIgeMaxWeight'],
    ['oge', 'hoverOgeMaxWeight'],
  ] as const)('reproduces every %s point, with the lower weight at a discontinuity', (basis, key) => {
    for (const { temperatureC, pressureAltitudeFt, maxWeightKg } of reference[key].curves) {
      for (const altFt of pressureAltitudeFt) {
        expectLimit('h225', basis, altFt, temperatureC, maxWeightKg[pressureAltitudeFt.lastIndexOf(altFt)]);
      }
    }
  });

  it('reproduces the upper weight of each discontinuity 6 ft below it', () => {
    for (const { temperatureC: tempC, pressureAltitudeFt, maxWeightKg } of reference.hoverIgeMaxWeight.curves) {
      for (const [index, altFt] of pressureAltitudeFt.entries()) {
        if (altFt !== pressureAltitudeFt[index + 1]) continue;
        expect(computeHoverLimitKg(model, { basis: 'ige', pressureAltFt: altFt - 6, tempC })).toBeCloseTo(
          maxWeightKg[index],
          -1,
        );
      }
    }
  });

  it('reproduces every hover torque', () => {
    for (const chart of reference.hoverOgeTorque.charts) {
      for (const [index, weightKg] of reference.hoverOgeTorque.weightKg.entries()) {
        expect(
          computeHoverPower(model, { pressureAltFt: chart.pressureAltitudeFt, tempC: chart.temperatureC, weightKg }),
        ).toEqual({
          requiredPct: chart.torqueRequiredPct[index],
          availablePct: chart.takeoffTorqueAvailablePct,
        });
      }
    }
  });

  it('reproduces every point of the fuel flow scales', () => {
    const table = model.powerCharts?.fuelFlowByPowerKgPerH ?? EMPTY_TABLE;
    for (const { pressureAltitudeFt, temperatureC, torquePct, fuelFlowKgPerH } of reference.fuelFlowByTorque.charts) {
      expect(
        torquePct.map((powerPct: number) => interpolateTable(table, [pressureAltitudeFt, temperatureC, powerPct])),
      ).toEqual(fuelFlowKgPerH);
    }
  });

  function listLevelFlightPoints() {
    const points = [];
    for (const [chartIndex, chart] of reference.levelFlight.charts.entries()) {
      const endurance = reference.maxEndurance.charts[chartIndex];
      for (const [weightIndex, weightKg] of reference.levelFlight.weightKg.entries()) {
        const speedsKt = [endurance.trueAirspeedKt[weightIndex], ...reference.levelFlight.trueAirspeedKt];
        const torquesPct = [endurance.torqueRequiredPct[weightIndex], ...chart.torqueRequiredPct[weightIndex]];
        const flowsKgPerH = [endurance.fuelFlowKgPerH[weightIndex], ...chart.fuelFlowKgPerH[weightIndex]];
        for (const [index, trueAirspeedKt] of speedsKt.entries()) {
          points.push({
            conditions: {
              pressureAltFt: chart.pressureAltitudeFt,
              tempC: chart.temperatureC,
              weightKg,
              trueAirspeedKt,
            },
            power: { requiredPct: torquesPct[index], availablePct: chart.maxContinuousTorquePct },
            flowKgPerH: flowsKgPerH[index],
          });
        }
      }
    }
    return points.filter(({ power }) => power.requiredPct !== null);
  }

  it('reproduces every cruise and endurance torque and flow', () => {
    for (const { conditions, power, flowKgPerH } of listLevelFlightPoints()) {
      expect(assessCruisePower(model, conditions)).toMatchObject(power);
      expect(computeCruiseFuelFlowKgPerH(model, conditions)).toBe(flowKgPerH);
    }
  });

  it('plans with the highest sustainable cruise flow', () => {
    const sustainablePoints = listLevelFlightPoints().filter(({ power }) => power.requiredPct <= power.availablePct);

    expect(model.fuelBurnKgPerH).toBe(Math.max(...sustainablePoints.map((point) => point.flowKgPerH)));
  });
});

describe('AW139', () => {
  const reference = readReference('aw139');
  const model = getTypeModel('aw139');

  it.each([
    ['ige', 'igeTakeoffCeilingFt'],
    ['oge', 'ogeTakeoffCeilingFt'],
    ['igeContinuous', 'igeContinuousCeilingFt'],
    ['ogeContinuous', 'ogeContinuousCeilingFt'],
    ['oei', 'ogeOei150SecondCeilingFt'],
    ['oeiContinuous', 'ogeOeiContinuousCeilingFt'],
    ['oeiIge', 'igeOei150SecondCeilingFt'],
    ['oeiIgeContinuous', 'igeOeiContinuousCeilingFt'],
  ] as const)('reproduces every %s ceiling, as a lower bound at the top of its table', (basis, key) => {
    for (const table of reference.hoverCeiling.tables) {
      for (const [index, pressureAltFt] of table[key].entries()) {
        if (pressureAltFt === null) continue;
        const tempC = getColumnTempC(table.temperatureColumns[index], pressureAltFt);
        if (pressureAltFt < 18_000) expectLimit('aw139', basis, pressureAltFt, tempC, table.weightKg);
        else expect(computeHoverLimitKg(model, { basis, pressureAltFt, tempC })).toBeGreaterThanOrEqual(table.weightKg);
      }
    }
  });

  it('reproduces every cruise flow', () => {
    const flowsKgPerH = model.cruiseFuelFlowChart?.flowsKgPerH ?? EMPTY_TABLE;
    for (const table of reference.cruiseFuelFlow.tables) {
      for (const [altitudeIndex, altFt] of table.pressureAltitudeFt.entries()) {
        for (const [speedIndex, speedKt] of table.airspeedKt.entries()) {
          for (const [columnIndex, column] of table.temperatureColumns.entries()) {
            const tempC = Number(getColumnTempC(column, altFt).toFixed(1));
            expect(interpolateTable(flowsKgPerH, [table.weightKg, altFt, tempC, speedKt])).toBe(
              table.fuelFlowKgPerH[altitudeIndex][speedIndex][columnIndex],
            );
          }
        }
      }
    }
  });
});

describe.each(['r66', 'r44-ii'])('%s', (typeModelId) => {
  const reference = readReference(typeModelId);
  const model = getTypeModel(typeModelId);

  it.each(['ige', 'oge'] as const)('reproduces every %s point', (basis) => {
    for (const { temperatureC, pressureAltitudeFt, weightLb } of reference.hoverCeiling[`${basis}Curves`]) {
      for (const [index, altFt] of pressureAltitudeFt.entries()) {
        expectLimit(typeModelId, basis, altFt, temperatureC, weightLb[index] * KG_PER_POUND);
      }
    }
  });

  it('reproduces every cell of the Vne placard', () => {
    const placard = reference.neverExceedSpeed;
    for (const [rowIndex, pressureAltFt] of placard.pressureAltitudeFt.entries()) {
      for (const [columnIndex, tempC] of placard.temperatureC.entries()) {
        const weightKg = model.vneChart?.weightCorrection?.weightKg ?? 0;
        const assessment = assessVne(model, { pressureAltFt, tempC, weightKg, trueAirspeedKt: 100 });
        expect(assessment?.vneKt ?? null).toBe(placard.indicatedAirspeedKt[rowIndex][columnIndex]);
      }
    }
  });

  it('has the reference envelope', () => {
    const expectedEnvelope = reference.cgEnvelope.longitudinalVertices.map(
      (vertex: { armIn: number; weightLb: number }) => ({
        armM: expect.closeTo(vertex.armIn * METRES_PER_INCH, 5),
        weightKg: expect.closeTo(vertex.weightLb * KG_PER_POUND, 5),
      }),
    );

    expect(model.envelope).toEqual(expectedEnvelope);
  });

  it('has the reference stations', () => {
    const expectedStations = reference.loading.stations.map((station: { armIn: number; lateralArmIn: number }) => ({
      armM: expect.closeTo(station.armIn * METRES_PER_INCH, 5),
      lateralArmM: expect.closeTo(station.lateralArmIn * METRES_PER_INCH, 5),
    }));

    expect(model.stations).toMatchObject(expectedStations);
  });
});
