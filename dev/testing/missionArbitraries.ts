import fc from 'fast-check';

import type { SarPattern } from '../../src/domain/mission/legAction';
import { saveLoadItem } from '../../src/domain/mission/loadEdits';
import { listLoadActions } from '../../src/domain/mission/loadSchedule';
import { DEFAULT_PLANNING_SETTINGS, type Mission } from '../../src/domain/mission/mission';
import { updateConstraint } from '../../src/domain/mission/waypointEdits';
import { createLoadItemFixture, createMissionFixture, createNorthboundPoints } from './missionFixtures';
import { addConfigChange, addHover, addLanding, addSearch, getTimeAfterDeparture } from './planFixtures';

type WaypointEdit = (mission: Mission, waypointIndex: number) => Mission;

function createIntegerArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min, max }));
}

function createOptionalArbitrary(min: number, max: number): fc.Arbitrary<number | null> {
  return fc.option(createIntegerArbitrary(min, max), { freq: 2 });
}

const orientation = { courseTrueDeg: createIntegerArbitrary(0, 360), turnDirection: fc.constantFrom('left', 'right') };
const trackSpacingNm = createIntegerArbitrary(1, 20).map((tenths) => tenths / 10);
const legCount = createIntegerArbitrary(1, 12);
const lengthNm = createIntegerArbitrary(1, 8);

export const sarPatternArbitrary: fc.Arbitrary<SarPattern> = fc.oneof(
  fc.record({ ...orientation, type: fc.constant('expandingSquare'), trackSpacingNm, legCount }),
  fc.record({ ...orientation, type: fc.constant('sectorSearch'), radiusNm: lengthNm }),
  fc.record({
    ...orientation,
    type: fc.constantFrom('parallelTrack', 'creepingLine'),
    trackSpacingNm,
    legLengthNm: lengthNm,
    legCount,
  }),
  fc.record({
    ...orientation,
    type: fc.constant('trackLine'),
    trackSpacingNm,
    legLengthNm: lengthNm,
    isReturn: fc.boolean(),
  }),
);

function createEditArbitrary<Params>(
  params: fc.Arbitrary<Params>,
  applyEdit: (mission: Mission, waypointIndex: number, params: Params) => Mission,
): fc.Arbitrary<WaypointEdit> {
  return params.map((value) => (mission, waypointIndex) => applyEdit(mission, waypointIndex, value));
}

const waypointEditArbitrary = fc.oneof(
  createEditArbitrary(fc.record({ durationMin: createIntegerArbitrary(1, 15) }), addHover),
  createEditArbitrary(
    fc.record({
      durationMin: createIntegerArbitrary(0, 15),
      isRotorsRunning: fc.boolean(),
      fillToFuelKg: createOptionalArbitrary(800, 2400),
    }),
    addLanding,
  ),
  createEditArbitrary(fc.record({ pattern: sarPatternArbitrary, speedKt: createIntegerArbitrary(80, 120) }), addSearch),
  createEditArbitrary(
    fc.record({
      fuelBurnKgPerH: createOptionalArbitrary(500, 800),
      hoverWeightPenaltyKg: createOptionalArbitrary(0, 300),
    }),
    addConfigChange,
  ),
  createEditArbitrary(createIntegerArbitrary(4, 14), (mission, waypointIndex, minutesPerLeg) =>
    updateConstraint(mission, `waypoint-${waypointIndex}`, {
      timeAt: getTimeAfterDeparture(waypointIndex * minutesPerLeg),
    }),
  ),
);

const cargoArbitrary = fc.record({
  weightKg: createIntegerArbitrary(50, 1400),
  onIndex: createOptionalArbitrary(0, 3),
  offIndex: createOptionalArbitrary(0, 3),
});

/** H225 missions with every kind of action, many of them too heavy, short of fuel or late. */
export const missionArbitrary: fc.Arbitrary<Mission> = fc
  .record({
    legLengthsNm: fc.array(createIntegerArbitrary(0, 30), { minLength: 1, maxLength: 5 }),
    elevationFt: createIntegerArbitrary(0, 8000),
    fuelKg: createIntegerArbitrary(600, 2400),
    taxiFuelKg: createIntegerArbitrary(0, 50),
    contingencyPct: fc.constantFrom(0, 10),
    tempC: createOptionalArbitrary(-10, 25),
    wind: fc.record({ windDirDeg: createIntegerArbitrary(0, 360), windKt: createIntegerArbitrary(0, 40) }),
    edits: fc.array(fc.tuple(waypointEditArbitrary, fc.nat(5)), { maxLength: 7 }),
    cargo: fc.array(cargoArbitrary, { maxLength: 5 }),
  })
  .map(({ legLengthsNm, elevationFt, fuelKg, taxiFuelKg, contingencyPct, tempC, wind, edits, cargo }) => {
    let mission = createMissionFixture({
      points: createNorthboundPoints(legLengthsNm, { elevationFt }),
      fuelKg,
      settings: { ...DEFAULT_PLANNING_SETTINGS, taxiFuelKg, contingencyPct },
      manualWeather: { wind, tempC, qnhHpa: null },
    });
    for (const [applyEdit, index] of edits) mission = applyEdit(mission, index % mission.waypoints.length);

    const actionIds = listLoadActions(mission.waypoints).map(({ id }) => id);
    const getActionId = (index: number | null): string | null => actionIds[index ?? -1] ?? null;
    return cargo
      .map(({ weightKg, onIndex, offIndex }, index) =>
        createLoadItemFixture({
          id: `cargo-${index}`,
          kind: 'cargo',
          weightKg,
          seat: null,
          armM: 4.65,
          lateralArmM: 0,
          onActionId: getActionId(onIndex),
          offActionId: getActionId(offIndex),
        }),
      )
      .reduce(saveLoadItem, mission);
  });
