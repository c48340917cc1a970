import { describe, expect, it } from 'vitest';

import { createAircraftFixture, createAw139Fixture } from '../../../dev/testing/aircraftFixtures';
import { mergeOperatorData } from './mergeOperatorData';
import r66 from './typeModelData/r66.json';
import { getTypeModel, listTypeModels } from './typeModels';
import { typeModelSchema } from './typeModelSchema';

describe('type models', () => {
  it('loads six valid data files', () => {
    expect(listTypeModels().map(({ name }) => name)).toEqual(['H225', 'AW139', 'EC135 T2+', 'H125', 'R66', 'R44 II']);
  });

  it('throws for an unknown id', () => {
    expect(() => getTypeModel('s92')).toThrow('"s92"');
  });

  it.each([
    [9500, true],
    [10_000, false],
  ])('computes hoverIgeOk from the IGE curves for %d kg at 6,000 ft and 15 °C', (weightKg, hoverIgeOk) => {
    expect(getTypeModel('h225').perfTable).toContainEqual(
      expect.objectContaining({ altFt: 6000, tempC: 15, weightKg, hoverIgeOk }),
    );
  });

  it('rejects a data file whose table keys do not ascend', () => {
    const speedsKt = { ...r66.vneChart.speedsKt, keys: [...r66.vneChart.speedsKt.keys].reverse() };

    expect(typeModelSchema.safeParse({ ...r66, vneChart: { ...r66.vneChart, speedsKt } }).success).toBe(false);
  });
});

describe('mergeOperatorData', () => {
  it('labels only the overridden figures as operator data', () => {
    expect(mergeOperatorData(createAw139Fixture(), getTypeModel('aw139')).sources).toMatchObject({
      stations: { origin: 'operator' },
      envelope: { origin: 'manual' },
    });
  });

  it.each([
    [null, 712],
    [650, 650],
  ])('resolves a profile burn of %s to %d kg/h', (fuelBurnKgPerH, expectedKgPerH) => {
    const model = mergeOperatorData(createAircraftFixture({ fuelBurnKgPerH }), getTypeModel('h225'));

    expect(model.fuelBurnKgPerH).toBe(expectedKgPerH);
  });
});
