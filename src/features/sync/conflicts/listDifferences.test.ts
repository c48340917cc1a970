import { expect, it } from 'vitest';

import { createAircraftFixture } from '../../../../dev/testing/aircraftFixtures';
import {
  createLoadItemFixture,
  createMissionFixture,
  createRoutePointFixture,
} from '../../../../dev/testing/missionFixtures';
import { createFormatters } from '../../../config/createFormatters';
import { setStartFuelKg } from '../../../domain/mission/loadEdits';
import type { Mission } from '../../../domain/mission/mission';
import { updateConstraint } from '../../../domain/mission/waypointEdits';
import { DEFAULT_UNIT_PREFERENCES } from '../../../domain/units/unitPreferences';
import { listDifferences, type RecordSection } from './listDifferences';
import { listAircraftSections, listMissionSections } from './recordSections';

const formatters = createFormatters(
  { ...DEFAULT_UNIT_PREFERENCES, weight: 'kg', fuel: 'kg', arm: 'm', speed: 'kt' },
  null,
);
const aircraft = createAircraftFixture();
const points = [createRoutePointFixture({ name: 'BASE' }), createRoutePointFixture({ name: 'RIDGE' })];
const mission = createMissionFixture({ points, fuelKg: 1500 });

function listRows(localSections: RecordSection[], remoteSections: RecordSection[]) {
  return listDifferences(localSections, remoteSections, formatters).map(({ label, localValue, remoteValue }) => [
    label,
    localValue,
    remoteValue,
  ]);
}

function listSections(copy: Mission) {
  return listMissionSections(copy, { aircraft, weatherSet: null }, formatters);
}

it.each([
  [['Fuel', '1,500 kg', '1,800 kg'], setStartFuelKg(mission, 1800)],
  [['Status', 'Draft', 'Planned'], { ...mission, status: 'planned' as const }],
  [['Departure', '10 Jan 16:00Z', '11 Jan 06:30Z'], { ...mission, departureAt: '2027-01-11T06:30:00.000Z' }],
  [['RIDGE · Speed', 'Not set', '90 kt'], updateConstraint(mission, 'waypoint-1', { speedKt: 90 })],
  [
    ['Medic · Weight', null, '82 kg'],
    createMissionFixture({ points, payload: [createLoadItemFixture({ name: 'Medic', weightKg: 82 })] }),
  ],
])('lists only the row %j for one changed mission field', (expectedRow, remoteMission) => {
  expect(listRows(listSections(mission), listSections(remoteMission))).toEqual([expectedRow]);
});

it('summarizes the remaining copy when the other is deleted', () => {
  expect(listRows(listSections(mission), [])).toContainEqual(['Route', 'BASE → RIDGE', null]);
});

it('lists a changed aircraft figure with its unit', () => {
  const localSections = listAircraftSections({ ...aircraft, emptyWeightKg: 7000 });
  const remoteSections = listAircraftSections({ ...aircraft, emptyWeightKg: 7100 });

  expect(listRows(localSections, remoteSections)).toEqual([['Empty weight', '7,000 kg', '7,100 kg']]);
});
