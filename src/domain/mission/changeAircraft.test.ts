import { expect, it } from 'vitest';

import { createAircraftFixture, createAw139Fixture } from '../../../dev/testing/aircraftFixtures';
import { createIdSequence, createLoadItemFixture, createMissionFixture } from '../../../dev/testing/missionFixtures';
import { addHover } from '../../../dev/testing/planFixtures';
import type { StandardLoadItem } from '../aircraft/aircraft';
import { changeAircraft } from './changeAircraft';

const HOIST: StandardLoadItem = { kind: 'cargo', name: 'Hoist', weightKg: 60, seat: null, armM: 4, lateralArmM: 1 };
const RAFT: StandardLoadItem = { ...HOIST, name: 'Raft', weightKg: 45 };
const H225 = createAircraftFixture({ id: 'first', standardLoad: [HOIST] });
const SECOND_H225 = createAircraftFixture({ id: 'second', standardLoad: [RAFT] });
const AW139 = createAw139Fixture({ standardLoad: [] });

const PAYLOAD = [
  createLoadItemFixture({ ...HOIST, id: 'hoist' }),
  createLoadItemFixture({ id: 'pump', kind: 'cargo', name: 'Pump', seat: null, armM: 4.5 }),
];
const MISSION = addHover(createMissionFixture({ aircraftId: H225.id, payload: PAYLOAD }), 1, { fuelBurnKgPerH: 650 });

it('replaces the role equipment and keeps the other cargo', () => {
  const { loadItems } = changeAircraft(MISSION, H225, SECOND_H225, createIdSequence());

  expect(loadItems.filter(({ kind }) => kind === 'cargo').map(({ name }) => name)).toEqual(['Pump', 'Raft']);
});

it.each([
  ['the same type', 4.5, SECOND_H225],
  ['another type', null, AW139],
])('for %s, sets an entered arm to %s', (_, expectedArmM, aircraft) => {
  const { loadItems } = changeAircraft(MISSION, H225, aircraft, createIdSequence());

  expect(loadItems.find(({ id }) => id === 'pump')?.armM).toBe(expectedArmM);
});

it.each([
  ['the same type', 650, SECOND_H225],
  ['another type', null, AW139],
])('for %s, sets the burn of an action to %s', (_, expectedBurnKgPerH, aircraft) => {
  const { waypoints } = changeAircraft(MISSION, H225, aircraft, createIdSequence());

  expect(waypoints[1]?.actions[0]?.params.fuelBurnKgPerH).toBe(expectedBurnKgPerH);
});
