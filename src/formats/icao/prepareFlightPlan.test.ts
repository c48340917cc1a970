import { describe, expect, it } from 'vitest';

import { createAw139Fixture } from '../../../dev/testing/aircraftFixtures';
import {
  EAST_AIRPORT,
  findClearFixtureRoutes,
  TWO_AIRWAY_SEGMENTS,
  WEST_AIRPORT,
} from '../../../dev/testing/ifrFixtures';
import { createIdSequence, createLoadItemFixture, createMissionFixture } from '../../../dev/testing/missionFixtures';
import { createNavdbFixture } from '../../../dev/testing/packFixtures';
import {
  addHover,
  addLanding,
  addSearch,
  computePlanFixture,
  ROUND_FIGURE_AIRCRAFT,
} from '../../../dev/testing/planFixtures';
import { applyIfrRoute } from '../../domain/ifr/applyIfrRoute';
import { type Mission, NO_MANUAL_WEATHER, type RoutePoint } from '../../domain/mission/mission';
import { updateWaypoint } from '../../domain/mission/waypointEdits';
import { DEFAULT_FILING_DETAILS } from './buildFlightPlan';
import { formatIcaoPosition } from './icaoFields';
import { prepareFlightPlan } from './prepareFlightPlan';

const AIRCRAFT = {
  ...ROUND_FIGURE_AIRCRAFT,
  registration: 'G-ABCD',
  icao: { equipment: 'SDGR', surveillance: 'S', pbn: 'B2D2' },
};
const NAVDB = createNavdbFixture({ airwaySegments: TWO_AIRWAY_SEGMENTS });
const [V1_ROUTE] = (await findClearFixtureRoutes(TWO_AIRWAY_SEGMENTS)).routes;
/** A at 4412N, B at 4426N and C at 4454N: legs of 7 and 14 min. */
const VFR_MISSION = createMissionFixture();

function prepareSector(mission: Mission, { sectorIndex = 0, aircraft = AIRCRAFT, details = {}, navdb = NAVDB } = {}) {
  return prepareFlightPlan(
    computePlanFixture(mission, { aircraft }),
    sectorIndex,
    { ...DEFAULT_FILING_DETAILS, ...details },
    navdb,
  );
}

function createIfrMission(points: RoutePoint[] = [WEST_AIRPORT, EAST_AIRPORT]) {
  const mission = createMissionFixture({ points });
  const [departure, destination] = mission.waypoints;
  return applyIfrRoute(mission, { departure, destination }, V1_ROUTE, createIdSequence('fix'));
}

describe('IFR', () => {
  it('writes the message of a sector between two airports', () => {
    expect(prepareSector(createIfrMission())).toMatchObject({
      messageText: [
        '(FPL-GABCD-IG',
        '-EC25/M-SDGR/S',
        '-KWST1600',
        '-N0120A090 DCT ALPHA V1 DELTA DCT',
        '-KEST0105',
        '-PBN/B2D2 DOF/270110 PER/H)',
      ].join('\n'),
      faults: [],
      isRouteChecked: true,
    });
  });

  it.each<[string, RoutePoint[], string]>([
    ['Y', [WEST_AIRPORT, { ...EAST_AIRPORT, kind: 'heliport' }], 'N0120A090 DCT ALPHA V1 DELTA/N0120VFR VFR DCT'],
    ['Z', [{ ...WEST_AIRPORT, kind: 'heliport' }, EAST_AIRPORT], 'N0120VFR DCT ALPHA/N0120A090 IFR V1 DELTA DCT'],
  ])('files rules %s for a heliport at one end', (flightRules, points, route) => {
    expect(prepareSector(createIfrMission(points))).toMatchObject({ message: { flightRules, route }, faults: [] });
  });

  it('names the fix at which the level changes along an airway', () => {
    const mission = updateWaypoint(createIfrMission(), 'fix-3', { cruiseAltFt: 11_000 });

    expect(prepareSector(mission)?.message.route).toBe('N0120A090 DCT ALPHA V1 BRAVO/N0120A110 V1 DELTA/N0120A090 DCT');
  });

  it('reports an altitude that was edited to below the MEA', () => {
    const mission = updateWaypoint(createIfrMission(), 'fix-3', { cruiseAltFt: 7000 });

    expect(prepareSector(mission)?.faults).toEqual([
      { kind: 'belowMea', airway: 'V1', from: 'BRAVO', to: 'DELTA', altFt: 8500 },
    ]);
  });

  it('reports the route as unchecked where the navdb has no airways', () => {
    expect(prepareSector(createIfrMission(), { navdb: createNavdbFixture() })).toMatchObject({
      faults: [],
      isRouteChecked: false,
    });
  });
});

describe('sites', () => {
  it('writes ZZZZ with the name and position of a site whose identifier has digits', () => {
    const hospital: RoutePoint = {
      ...EAST_AIRPORT,
      lat: 35.5,
      lon: -91.25,
      name: '19CO',
      navRef: '19CO',
      description: 'Hôpital St-Luc (Roof/2)',
    };

    expect(prepareSector(createMissionFixture({ points: [WEST_AIRPORT, hospital] }))).toMatchObject({
      message: { destination: 'ZZZZ', otherInformation: { DEST: 'HOPITAL ST LUC ROOF 2 3530N09115W' } },
      faults: [],
    });
  });

  it('writes the alternate of the landing', () => {
    const alternate = { name: 'Rig 4', navRef: null, lat: 45, lon: -35 };

    expect(prepareSector(addLanding(VFR_MISSION, 2, { alternate }))?.message).toMatchObject({
      alternates: ['ZZZZ'],
      otherInformation: { ALTN: 'RIG 4 4500N03500W' },
    });
  });

  it.each([
    [{ lat: 46.9999, lon: -7.9999 }, '4700N00800W'],
    [{ lat: -5.5, lon: 174.25 }, '0530S17415E'],
  ])('rounds %j to %s', (position, expectedText) => {
    expect(formatIcaoPosition(position)).toBe(expectedText);
  });

  it('starts the second sector after the ground time, on the next day', () => {
    const mission = addLanding({ ...VFR_MISSION, departureAt: '2027-01-10T23:40:00.000Z' }, 1, { durationMin: 20 });

    expect(prepareSector(mission, { sectorIndex: 1 })?.message).toMatchObject({
      departureTime: '0007',
      totalTime: '0014',
      otherInformation: { DEP: 'B 4426N03518W', DOF: '270111' },
    });
  });
});

describe('delays', () => {
  it.each([
    [0, '4412N03518W'],
    [1, '4426N03518W'],
    [2, '4454N03518W'],
  ])('files a hover at waypoint %i as a delay that counts in the total time', (waypointIndex, expectedPoint) => {
    expect(prepareSector(addHover(VFR_MISSION, waypointIndex))).toMatchObject({
      message: { totalTime: '0031', otherInformation: { DLE: `${expectedPoint}0010` } },
      faults: [],
    });
  });

  it('files a search as a delay, without its turning points', () => {
    // Nine legs of 2 NM at 60 kt.
    const pattern = { type: 'sectorSearch', radiusNm: 2, courseTrueDeg: 0, turnDirection: 'right' } as const;

    expect(prepareSector(addSearch(VFR_MISSION, 1, { pattern, speedKt: 60 }))?.message).toMatchObject({
      route: 'N0120VFR DCT 4426N03518W DCT',
      otherInformation: { DLE: '4426N03518W0018' },
    });
  });

  it('leaves a hover before a landing out of the next sector', () => {
    const mission = addLanding(addHover(VFR_MISSION, 1), 1);

    expect(prepareSector(mission, { sectorIndex: 1 })?.message.otherInformation.DLE).toBe('');
  });
});

describe('item 19', () => {
  it('gives the endurance and the persons on board', () => {
    // 1,500 kg at 600 kg/h.
    expect(prepareSector(createMissionFixture({ payload: [createLoadItemFixture()] }))?.supplementaryText).toBe(
      'E/0230 P/002',
    );
  });

  it('notes persons who are hoisted on board', () => {
    const mission = addHover(createMissionFixture({ payload: [createLoadItemFixture({ onActionId: 'hover-1' })] }), 1);

    expect(prepareSector(mission)?.supplementaryText).toBe('E/0230 P/001 N/UP TO 2 PERSONS AFTER HOIST');
  });

  it('reports fuel that does not last the sector', () => {
    expect(prepareSector(createMissionFixture({ fuelKg: 200 }))?.faults).toEqual([{ kind: 'enduranceTooShort' }]);
  });
});

it('gives an AW139 the light wake category', () => {
  const aircraft = { ...createAw139Fixture(), icao: AIRCRAFT.icao };

  expect(prepareSector(VFR_MISSION, { aircraft })?.message).toMatchObject({ aircraftType: 'A139', wakeCategory: 'L' });
});

it('reports equipment that has not been entered', () => {
  const aircraft = { ...AIRCRAFT, icao: { equipment: '', surveillance: '', pbn: '' } };

  expect(prepareSector(VFR_MISSION, { aircraft })?.faults).toEqual([{ kind: 'malformedItem', item: 10 }]);
});

it('keeps remarks from beginning another item', () => {
  expect(prepareSector(VFR_MISSION, { details: { remarks: 'hoist)\n-STS/HEAD' } })).toMatchObject({
    message: { otherInformation: { RMK: 'HOIST STS HEAD' } },
    faults: [],
  });
});

it('wraps the message at 69 characters', () => {
  const messageText = prepareSector(VFR_MISSION, { details: { remarks: 'A '.repeat(100) } })?.messageText ?? '';

  expect(Math.max(...messageText.split('\n').map((line) => line.length))).toBe(69);
});

it('returns null when a leg cannot be flown', () => {
  const manualWeather = { ...NO_MANUAL_WEATHER, wind: { windDirDeg: 0, windKt: 150 } };

  expect(prepareSector({ ...VFR_MISSION, manualWeather })).toBeNull();
});
