import { describe, expect, it } from 'vitest';

import {
  createLoadItemFixture,
  createMissionFixture,
  createNorthboundPoints,
} from '../../../dev/testing/missionFixtures';
import {
  addConfigChange,
  addHover,
  addLanding,
  computePlanFixture,
  getWarning,
  listWarningKinds,
  ROUND_FIGURE_AIRCRAFT,
} from '../../../dev/testing/planFixtures';
import { NO_OPERATOR_DATA, type Aircraft } from '../aircraft/aircraft';
import { removeLoadItem, saveLoadItem, setStartFuelKg } from '../mission/loadEdits';
import { NO_MANUAL_WEATHER, type LoadItem, type Mission } from '../mission/mission';
import { KG_PER_POUND, METRES_PER_INCH } from '../units/conversionFactors';
import type { MissionPlan } from './missionPlan';

/** 8,285 kg at take-off. Each leg burns 100 kg. */
const ROUTE = createMissionFixture({
  points: createNorthboundPoints([20, 20, 20]),
  manualWeather: { ...NO_MANUAL_WEATHER, tempC: 10 },
});
const SHUTTLE = addLanding(addLanding(ROUTE, 1), 2);

function addItems(mission: Mission, ...items: Partial<LoadItem>[]): Mission {
  return items
    .map((item, index) => createLoadItemFixture({ id: `item-${index}`, ...item }))
    .reduce(saveLoadItem, mission);
}

function listRowWeightsKg({ rows }: MissionPlan): number[] {
  return rows.map(({ estimate }) => Math.round(Number(estimate?.heaviest.weightKg)));
}

describe('weight', () => {
  it('counts an item from the landing at which it comes on to the one at which it goes off', () => {
    const mission = addItems(SHUTTLE, { weightKg: 80, onActionId: 'landing-1', offActionId: 'landing-2' });

    expect(listRowWeightsKg(computePlanFixture(mission))).toEqual([8285, 8185 + 80, 8085 + 80, 7985]);
  });

  it('counts a hoisted load with the fuel at the start of the hover', () => {
    const mission = addItems(addHover(ROUTE, 1, { durationMin: 10 }), { weightKg: 80, onActionId: 'hover-1' });

    expect(computePlanFixture(mission).rows[1]?.estimate?.governingHover.state.weightKg).toBeCloseTo(8185 + 80);
  });

  it('counts a load that is lifted and set down in one hover', () => {
    const load = { kind: 'cargo', seat: 'hook', weightKg: 900, onActionId: 'hover-1', offActionId: 'hover-1' } as const;

    expect(listRowWeightsKg(computePlanFixture(addItems(addHover(ROUTE, 1), load)))).toEqual([
      8285,
      8185 + 900,
      7985,
      7885,
    ]);
  });

  it('carries an item whose stored action does not exist from the departure', () => {
    const mission = {
      ...ROUTE,
      loadItems: [...ROUTE.loadItems, createLoadItemFixture({ weightKg: 80, onActionId: 'deleted' })],
    };

    expect(computePlanFixture(mission).totals.takeOffWeightKg).toBe(8285 + 80);
  });

  it('keeps the weight change of a configuration until the next change', () => {
    const mission = addConfigChange(addConfigChange(ROUTE, 1, { weightChange: { weightKg: 50, armM: 4.6 } }), 2);

    expect(listRowWeightsKg(computePlanFixture(mission))).toEqual([8285, 8185 + 50, 8085 + 50, 7985]);
  });
});

describe('sectors', () => {
  it('run from each take-off to the next landing', () => {
    const { sectors } = computePlanFixture(addHover(addLanding(addLanding(ROUTE, 2), 3), 1));

    expect(sectors.map((sector) => [sector.fromWaypointIndex, sector.toWaypointIndex])).toEqual([
      [0, 2],
      [2, 3],
    ]);
  });

  it('begin after a landing action at the departure', () => {
    expect(computePlanFixture(addLanding(ROUTE, 0, { durationMin: 10 })).sectors).toMatchObject([
      { takeOff: { fuelKg: 1400 } },
    ]);
  });

  it('list the items on board', () => {
    const { sectors } = computePlanFixture(addItems(SHUTTLE, { onActionId: 'landing-1', offActionId: 'landing-2' }));

    expect(sectors.map(({ items }) => items.map(({ id }) => id))).toEqual([
      ['pilot-1'],
      ['pilot-1', 'item-0'],
      ['pilot-1'],
    ]);
  });
});

describe('load warnings', () => {
  const overweightMission = addItems(ROUTE, { kind: 'cargo', seat: 'hook', weightKg: 2865 });

  it('give one entry for a weight over MTOW, with the figures of the heaviest point', () => {
    const warnings = computePlanFixture(overweightMission).warnings.filter(({ severity }) => severity === 'warning');

    expect(warnings).toMatchObject([
      { kind: 'overMtow', waypointIds: ['waypoint-0', 'waypoint-1'], balance: { overweightKg: 150 } },
    ]);
  });

  it('fail the rows that are over MTOW', () => {
    expect(computePlanFixture(overweightMission).rows.map(({ status }) => status)).toEqual([
      'failed',
      'failed',
      'passed',
      'passed',
    ]);
  });

  it.each([
    ['two people in one seat', addItems(SHUTTLE, {}, {}), ['sharedSeat']],
    ['one seat used on two sectors', addItems(SHUTTLE, { offActionId: 'landing-1' }, { onActionId: 'landing-1' }), []],
    [
      '351 kg in a compartment for 350 kg',
      addItems(ROUTE, { kind: 'baggage', seat: 'baggage', weightKg: 351 }),
      ['stationOverload'],
    ],
    ['an item with neither station nor arm', addItems(ROUTE, { seat: null }), ['noItemArm']],
    ['a seat that the aircraft does not have', addItems(ROUTE, { seat: '9Z' }), ['noItemArm']],
    ['no crew', removeLoadItem(ROUTE, 'pilot-1'), ['noCrew']],
  ])('for %s', (_, mission, expectedKinds) => {
    expect(listWarningKinds(computePlanFixture(mission))).toEqual(expectedKinds);
  });

  it('include a CG that leaves the envelope only at zero fuel', () => {
    // (6,700 × 4.72 + 85 × 1.3 + 850 × 2) / 7,635 = 4.379 m, and the forward limit is 4.4 m.
    const mission = addItems(ROUTE, { kind: 'cargo', seat: null, weightKg: 850, armM: 2, lateralArmM: 0 });

    expect(getWarning(computePlanFixture(mission), 'outsideEnvelope')).toMatchObject({
      direction: 'forward',
      isZeroFuelOnly: true,
    });
  });

  it('pass no row of an aircraft without an envelope', () => {
    const plan = computePlanFixture(ROUTE, { aircraft: { ...ROUND_FIGURE_AIRCRAFT, operatorData: NO_OPERATOR_DATA } });

    expect(plan.rows.map(({ status }) => status)).toEqual(['noData', 'noData', 'noData', 'noData']);
  });
});

describe('the helicopter of FAA-H-8083-1, chapter 8', () => {
  const convertPounds = (pounds: number) => pounds * KG_PER_POUND;
  const convertInches = (inches: number) => inches * METRES_PER_INCH;
  // The handbook's envelope figure was not available. These limits lie between its two published results.
  const corners = [
    [0, 1500],
    [0, 2250],
    [1, 2250],
    [1, 1500],
  ];
  const aircraft: Aircraft = {
    ...ROUND_FIGURE_AIRCRAFT,
    emptyWeightKg: convertPounds(1545),
    emptyArmM: convertInches(101.4),
    emptyLateralArmM: convertInches(0.2),
    fuelBurnKgPerH: convertPounds(26 * 6),
    operatorData: {
      ...NO_OPERATOR_DATA,
      fuelArms: [{ fuelKg: convertPounds(288), armM: convertInches(96), lateralArmM: convertInches(-8.4) }],
      envelope: corners.map(([isAft, pounds]) => ({
        armM: convertInches(isAft ? 96 : 92),
        weightKg: convertPounds(pounds),
      })),
      lateralEnvelope: {
        axis: 'weight',
        vertices: corners.map(([isRight, pounds]) => ({
          lateralArmM: convertInches(isRight ? 0.9 : -1.5),
          weightKg: convertPounds(pounds),
        })),
      },
    },
  };
  const route = addLanding(createMissionFixture({ points: createNorthboundPoints([120, 10]) }), 1);
  const mission = addItems(
    setStartFuelKg(removeLoadItem(route, 'pilot-1'), convertPounds(288)),
    {
      kind: 'crew',
      seat: null,
      weightKg: convertPounds(200),
      armM: convertInches(64),
      lateralArmM: convertInches(13.5),
    },
    {
      seat: null,
      weightKg: convertPounds(170),
      armM: convertInches(64),
      lateralArmM: convertInches(-13.5),
      offActionId: 'landing-1',
    },
  );
  const plan = computePlanFixture(mission, { aircraft });

  it.each([
    ['at take-off', 0, { pounds: 2203, armIn: 94.4, lateralArmIn: -0.77 }],
    ['after 26 gal are burned and the passenger leaves', 1, { pounds: 1877, armIn: 97.04, lateralArmIn: 1900 / 1877 }],
  ])('has the published weight and CG %s', (_, sectorIndex, { pounds, armIn, lateralArmIn }) => {
    expect(plan.sectors[sectorIndex]?.takeOff.balance).toMatchObject({
      weightKg: expect.closeTo(convertPounds(pounds)),
      armM: expect.closeTo(convertInches(armIn), 3),
      lateralArmM: expect.closeTo(convertInches(lateralArmIn), 3),
    });
  });

  it('is outside the aft and right limits from the landing at which the passenger leaves', () => {
    expect(plan.warnings.filter(({ kind }) => kind === 'outsideEnvelope')).toMatchObject([
      { direction: 'aft', waypointIds: ['waypoint-1', 'waypoint-2'] },
      { direction: 'right', waypointIds: ['waypoint-1', 'waypoint-2'] },
    ]);
  });
});
