import { describe, expect, it } from 'vitest';

import { createAircraftFixture, createAircraftModelFixture } from '../../../dev/testing/aircraftFixtures';
import { createLoadItemFixture } from '../../../dev/testing/missionFixtures';
import type { TypeModel } from '../aircraft/typeModel';
import { getTypeModel } from '../aircraft/typeModels';
import { KG_PER_POUND as LB, METRES_PER_INCH as INCH } from '../units/conversionFactors';
import { assessBalance, computeFuelArms } from './assessBalance';
import { findStationFaults } from './stationFaults';
import { sumZeroFuelLoad, type WeighedItem } from './zeroFuelLoad';

const h225 = createAircraftModelFixture();

function createImperialItem(weightLb: number, armIn: number, lateralArmIn = 0) {
  return createLoadItemFixture({
    weightKg: weightLb * LB,
    seat: null,
    armM: armIn * INCH,
    lateralArmM: lateralArmIn * INCH,
  });
}

function createImperialAircraft(weightLb: number, armIn: number, lateralArmIn = 0) {
  return { emptyWeightKg: weightLb * LB, emptyArmM: armIn * INCH, emptyLateralArmM: lateralArmIn * INCH };
}

function assessPoint(model: TypeModel, weightKg: number, armM: number, lateralArmM = 0, externalKg = 0) {
  return assessBalance(
    model,
    { weightKg, externalKg, momentKgM: weightKg * armM, lateralMomentKgM: weightKg * lateralArmM },
    0,
  );
}

function assessItems(model: TypeModel, items: readonly WeighedItem[], fuelKg: number) {
  return assessBalance(model, sumZeroFuelLoad(createAircraftFixture(), model, items), fuelKg);
}

describe('FAA-H-8083-1 helicopter example', () => {
  // The handbook's envelope figure was not available. These limits lie between its two published results.
  const model: TypeModel = {
    ...h225,
    mtowKg: 2250 * LB,
    envelope: [
      [92, 1500],
      [92, 2250],
      [96.5, 2250],
      [96.5, 1500],
    ].map(([armIn = 0, weightLb = 0]) => ({ armM: armIn * INCH, weightKg: weightLb * LB })),
    lateralEnvelope: {
      axis: 'weight',
      vertices: [
        [-1, 1500],
        [-1, 2250],
        [0.9, 2250],
        [0.9, 1500],
      ].map(([armIn = 0, weightLb = 0]) => ({ lateralArmM: armIn * INCH, weightKg: weightLb * LB })),
    },
    fuelArms: [{ fuelKg: 288 * LB, armM: 96 * INCH, lateralArmM: -8.4 * INCH }],
  };
  const aircraft = createImperialAircraft(1545, 101.4, 0.2);
  const pilot = createImperialItem(200, 64, 13.5);
  const passenger = createImperialItem(170, 64, -13.5);

  it('is within limits at take-off', () => {
    expect(assessBalance(model, sumZeroFuelLoad(aircraft, model, [pilot, passenger]), 288 * LB)).toMatchObject({
      weightKg: expect.closeTo(2203 * LB),
      armM: expect.closeTo(94.4 * INCH, 2),
      lateralArmM: expect.closeTo(-0.77 * INCH, 3),
      longitudinal: 'inside',
      lateral: 'inside',
    });
  });

  it('is aft and right of the limits after 26 gal are burned and the passenger leaves', () => {
    expect(assessBalance(model, sumZeroFuelLoad(aircraft, model, [pilot]), 132 * LB)).toMatchObject({
      weightKg: expect.closeTo(1877 * LB),
      armM: expect.closeTo(97.04 * INCH, 3),
      lateralArmM: expect.closeTo((1900 / 1877) * INCH, 4),
      longitudinal: 'aft',
      lateral: 'right',
    });
  });
});

describe('published loading examples', () => {
  it('reproduces the EC135 T2+ flight manual example', () => {
    const model = getTypeModel('ec135-t2-plus');
    const occupants = ['pilot', 'copilot', '1A', '1B', '1C', '2A', '2B'].map((seat) =>
      createLoadItemFixture({ seat, weightKg: 80 }),
    );
    const baggage = createLoadItemFixture({ kind: 'baggage', seat: 'baggage', weightKg: 76 });
    const load = sumZeroFuelLoad({ emptyWeightKg: 1544, emptyArmM: 4.56, emptyLateralArmM: 0 }, model, [
      ...occupants,
      baggage,
    ]);

    expect(assessBalance(model, load, 572)).toMatchObject({
      weightKg: 2752,
      armM: expect.closeTo(4.257, 3),
      longitudinal: 'inside',
    });
  });

  it.each([
    [0, 4292.8, 201.3],
    [994, 5286.8, 199.4],
  ])('reproduces the MD 902 flight manual example with %d lb of fuel', (fuelLb, weightLb, armIn) => {
    const model = { ...h225, fuelArms: [{ fuelKg: 994 * LB, armM: 191.1 * INCH, lateralArmM: 0 }] };
    const occupants = [130.7, 173, 213].map((rowArmIn) => createImperialItem(340, rowArmIn));
    const load = sumZeroFuelLoad(createImperialAircraft(3272.8, 688_665 / 3272.8), model, occupants);

    const balance = assessBalance(model, load, fuelLb * LB);

    expect(balance.weightKg / LB).toBeCloseTo(weightLb, 1);
    expect(Number(balance.armM) / INCH).toBeCloseTo(armIn, 1);
  });

  it('reproduces the FAA-H-8083-25 weight shift of 100 lb from station 30 to station 150', () => {
    const aircraft = createImperialAircraft(7900, (616_000 - 100 * 30) / 7900);

    const balance = assessBalance(h225, sumZeroFuelLoad(aircraft, h225, [createImperialItem(100, 150)]), 0);

    expect(balance.armM).toBeCloseTo(78.5 * INCH, 6);
  });
});

describe('assessBalance', () => {
  it.each([
    [8000, 4.4, 'inside'],
    [10_000, 4.46, 'inside'],
    [11_000, 4.6, 'inside'],
    [11_000, 4.82, 'inside'],
    [9000, 4.6, 'inside'],
    [10_000, 4.459, 'forward'],
    [11_000, 4.83, 'aft'],
    [11_001, 4.6, 'overweight'],
    [5999, 4.6, 'underweight'],
  ])('locates %d kg at %d m as %s', (weightKg, armM, expectedPosition) => {
    expect(assessPoint(h225, weightKg, armM).longitudinal).toBe(expectedPosition);
  });

  it.each([
    [2200, 'inside'],
    [2300, 'left'],
  ])('follows the step in the H125 lateral envelope at %d kg', (weightKg, expectedPosition) => {
    expect(assessPoint(getTypeModel('h125'), weightKg, 3.3, -0.12).lateral).toBe(expectedPosition);
  });

  it.each([
    [95, 'inside'],
    [102.5, 'right'],
  ])('reads the R66 lateral limit at a CG of %d in', (armIn, expectedPosition) => {
    expect(assessPoint(getTypeModel('r66'), 900, armIn * INCH, 3 * INCH).lateral).toBe(expectedPosition);
  });

  it('rounds the excess over MTOW up', () => {
    expect(assessPoint(h225, 11_000.2, 4.6).overweightKg).toBe(1);
  });

  it("applies the H125's internal weight limit while a load is on the hook", () => {
    expect(assessPoint(getTypeModel('h125'), 2350, 3.3, 0, 50).overweightKg).toBe(2350 - 50 - 2250);
  });

  it('has no data without an envelope', () => {
    expect(assessPoint(getTypeModel('h225'), 9000, 4.6)).toMatchObject({ longitudinal: 'noData', lateral: 'noData' });
  });

  it('counts the weight but has no CG when an item names a missing station', () => {
    const balance = assessItems(h225, [createLoadItemFixture({ seat: '9Z', weightKg: 80 })], 0);

    expect(balance).toMatchObject({ weightKg: 6780, armM: null, longitudinal: 'noData' });
  });

  it('has no lateral CG when a station has no lateral arm', () => {
    expect(assessItems(getTypeModel('aw139'), [createLoadItemFixture({ seat: 'pilot' })], 0).lateralArmM).toBeNull();
  });

  it('has no CG with fuel on board and no fuel arm', () => {
    expect(assessItems({ ...h225, fuelArms: [] }, [], 500).armM).toBeNull();
  });
});

it.each([
  [100, 4.55],
  [900, 4.625],
  [3000, null],
])('gives %d kg of fuel an arm of %s m', (fuelKg, expectedArmM) => {
  expect(computeFuelArms(h225.fuelArms, fuelKg).armM).toBe(expectedArmM);
});

describe('findStationFaults', () => {
  it('reports two people in one seat', () => {
    const items = [createLoadItemFixture({ id: 'a' }), createLoadItemFixture({ id: 'b' })];

    expect(findStationFaults(h225, items)).toMatchObject([{ kind: 'sharedSeat', itemIds: ['a', 'b'] }]);
  });

  it('accepts a load equal to the station limit', () => {
    expect(
      findStationFaults(h225, [createLoadItemFixture({ kind: 'baggage', seat: 'baggage', weightKg: 350 })]),
    ).toEqual([]);
  });

  it("counts baggage under a seat towards the seat's limit", () => {
    const items = [
      createLoadItemFixture({ seat: 'frontLeft', weightKg: 270 * LB }),
      createLoadItemFixture({ kind: 'baggage', seat: 'frontLeftBaggage', weightKg: 40 * LB }),
    ];

    expect(findStationFaults(getTypeModel('r66'), items)).toMatchObject([
      { kind: 'overload', station: { id: 'frontLeft' } },
    ]);
  });
});
