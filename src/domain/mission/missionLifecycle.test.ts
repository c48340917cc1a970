import { describe, expect, it } from 'vitest';

import { createAircraftFixture } from '../../../dev/testing/aircraftFixtures';
import {
  createIdSequence,
  createLoadItemFixture,
  createMissionFixture,
  FIXTURE_DEPARTURE_AT,
} from '../../../dev/testing/missionFixtures';
import { addLanding, getTimeAfterDeparture } from '../../../dev/testing/planFixtures';
import type { Aircraft } from '../aircraft/aircraft';
import { getTypeModel } from '../aircraft/typeModels';
import { createMission } from './createMission';
import { duplicateMission } from './duplicateMission';
import { getStartFuelKg, saveLoadItem, setStartFuelKg } from './loadEdits';
import { DEFAULT_PLANNING_SETTINGS, type Mission } from './mission';
import {
  applyMissionEdit,
  archiveMission,
  markMissionFlown,
  markMissionPlanned,
  returnMissionToDraft,
} from './missionStatus';
import { updateConstraint, updateWaypoint } from './waypointEdits';

const NOW = '2027-01-10T12:00:00.000Z';

describe('createMission', () => {
  function createH225Mission(overrides: Partial<Aircraft>): Mission {
    return createMission({
      userId: 'user-1',
      name: 'New',
      departureAt: FIXTURE_DEPARTURE_AT,
      updatedAt: NOW,
      settings: DEFAULT_PLANNING_SETTINGS,
      aircraft: createAircraftFixture(overrides),
      typeModel: getTypeModel('h225'),
      defaultPilotName: 'Pilot',
      createId: createIdSequence(),
    });
  }

  it('seats one 85 kg pilot when the aircraft has no usual crew', () => {
    expect(createH225Mission({ standardLoad: [] }).loadItems).toMatchObject([
      { kind: 'crew', weightKg: 85, seat: 'pilot' },
      { kind: 'fuel' },
    ]);
  });

  it('starts with the usual crew of the aircraft', () => {
    expect(createH225Mission({}).loadItems).toMatchObject([
      { name: 'Captain' },
      { name: 'First officer' },
      { kind: 'fuel' },
    ]);
  });

  it.each([
    ['capacity', 6700, 2297],
    ['MTOW', 9000, 11_000 - 9000 - 170],
  ])('takes the most fuel that %s allows', (_, emptyWeightKg, expectedFuelKg) => {
    expect(getStartFuelKg(createH225Mission({ emptyWeightKg }))).toBe(expectedFuelKg);
  });
});

describe('mission status', () => {
  const aircraft = createAircraftFixture();
  const warnings = [{ id: 'overMtow', title: 'Over maximum weight', detail: '150 kg over' }];
  const draft = createMissionFixture();
  const planned = markMissionPlanned(draft, warnings, NOW);
  const flown = markMissionFlown(planned, aircraft, NOW);
  const changeFuel = (mission: Mission) => setStartFuelKg(mission, 900);

  it('records the acknowledged warnings when marked planned', () => {
    expect(planned).toMatchObject({ status: 'planned', acknowledgement: { acknowledgedAt: NOW, warnings } });
  });

  it.each([
    ['an edit', applyMissionEdit(planned, changeFuel, NOW)],
    ['a change of its aircraft', returnMissionToDraft(planned, NOW)],
  ])('returns to an unacknowledged draft after %s', (_, mission) => {
    expect(mission).toMatchObject({ status: 'draft', acknowledgement: null });
  });

  it('stays planned after an edit that changes nothing', () => {
    expect(applyMissionEdit(planned, (mission) => setStartFuelKg(mission, 1500), NOW)).toBe(planned);
  });

  it('keeps a snapshot of the aircraft when flown', () => {
    expect(flown).toMatchObject({ status: 'flown', aircraftSnapshot: aircraft });
  });

  it('does not go from draft to flown', () => {
    expect(markMissionFlown(draft, aircraft, NOW)).toBe(draft);
  });

  it('keeps the snapshot of the flight when archived', () => {
    expect(archiveMission(flown, createAircraftFixture({ emptyWeightKg: 7000 }), NOW)).toMatchObject({
      status: 'archived',
      aircraftSnapshot: aircraft,
    });
  });

  it.each([flown, archiveMission(draft, aircraft, NOW)])('ignores an edit when $status', (mission) => {
    expect(applyMissionEdit(mission, changeFuel, NOW)).toBe(mission);
  });
});

describe('duplicateMission', () => {
  const route = updateWaypoint(
    addLanding(createMissionFixture({ status: 'flown', appliedWeatherSetId: 'weather-1' }), 1),
    'waypoint-1',
    { tempC: -5 },
  );
  const original = saveLoadItem(
    updateConstraint(route, 'waypoint-2', { timeAt: getTimeAfterDeparture(30) }),
    createLoadItemFixture({ onActionId: 'landing-1' }),
  );
  const copy = duplicateMission(original, {
    name: 'Copy',
    departureAt: getTimeAfterDeparture(600),
    updatedAt: NOW,
    createId: createIdSequence('copy'),
  });

  it('returns a draft', () => {
    expect(copy).toMatchObject({ name: 'Copy', status: 'draft', aircraftSnapshot: null });
  });

  it('shares no id with the original', () => {
    expect(JSON.stringify(copy)).not.toMatch(/"(mission|waypoint|landing|passenger|fuel)-\d/);
  });

  it('boards a passenger at the copy of the landing', () => {
    expect(copy.loadItems.find(({ kind }) => kind === 'passenger')?.onActionId).toBe(copy.waypoints[1]?.actions[0]?.id);
  });

  it('moves time constraints with the departure', () => {
    expect(copy.waypoints[2]?.constraint.timeAt).toBe(getTimeAfterDeparture(630));
  });

  it('drops the weather of the original day', () => {
    expect([copy.appliedWeatherSetId, copy.waypoints[1]?.tempC]).toEqual([null, null]);
  });
});
