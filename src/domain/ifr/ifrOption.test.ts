import { expect, it } from 'vitest';

import {
  computeGridPosition,
  EAST_AIRPORT,
  findClearFixtureRoutes,
  TWO_AIRWAY_SEGMENTS,
  WEST_AIRPORT,
} from '../../../dev/testing/ifrFixtures';
import { createIdSequence, createLoadItemFixture, createMissionFixture } from '../../../dev/testing/missionFixtures';
import { addHover, addLanding, computePlanFixture } from '../../../dev/testing/planFixtures';
import { type Mission, NO_MANUAL_WEATHER } from '../mission/mission';
import { createPositionPoint } from '../route/positionPoint';
import { createIfrOption } from './ifrOption';
import { listRouteRemovals } from './listRouteRemovals';

const [HIGH_ROUTE, LOW_ROUTE] = (await findClearFixtureRoutes(TWO_AIRWAY_SEGMENTS)).routes;
const SCENE = createPositionPoint('SCENE', computeGridPosition(30, 10));
const POINTS = [WEST_AIRPORT, SCENE, EAST_AIRPORT];

function createOption(mission: Mission, route = HIGH_ROUTE, sectorIndex = 0) {
  const plan = computePlanFixture(mission);
  return createIfrOption(plan, plan.sectors[sectorIndex], route, createIdSequence());
}

it('replaces only the waypoints of the chosen sector', () => {
  const mission = addLanding(addLanding(createMissionFixture({ points: [SCENE, ...POINTS, SCENE] }), 1), 3);

  const { waypoints } = createOption(mission, HIGH_ROUTE, 1).plan.mission;

  expect(waypoints.map(({ name, actions }) => name + '*'.repeat(actions.length)).join(' ')).toBe(
    'SCENE KWST* ALPHA BRAVO DELTA KEST* SCENE',
  );
});

it('gives each leg its airway, level and flight rules', () => {
  const { rows } = createOption(
    createMissionFixture({ points: [WEST_AIRPORT, { ...EAST_AIRPORT, kind: 'heliport' }] }),
  );

  expect(rows.map(({ waypoint }) => waypoint)).toMatchObject([
    { airway: null, cruiseAltFt: 9000, flightRules: 'ifr' },
    { airway: 'V1', cruiseAltFt: 9000, flightRules: 'ifr' },
    { airway: 'V1', cruiseAltFt: 9000, flightRules: 'ifr' },
    { airway: null, cruiseAltFt: 9000, flightRules: 'vfr' },
  ]);
});

it('computes time and fuel with the wind of the mission', () => {
  const manualWeather = { ...NO_MANUAL_WEATHER, wind: { windDirDeg: 91, windKt: 20 } };

  // 130 NM at 100 kt, and 10 kg per minute.
  expect(createOption(createMissionFixture({ points: POINTS, manualWeather }))).toMatchObject({
    durationMin: expect.closeTo(78, 1),
    fuelUsedKg: expect.closeTo(780, 0),
  });
});

it('reports freezing air only on the route above the freezing level', () => {
  // 10 °C at 100 ft puts the freezing level near 5,100 ft.
  const mission = createMissionFixture({ points: POINTS, manualWeather: { ...NO_MANUAL_WEATHER, tempC: 10 } });

  expect([HIGH_ROUTE, LOW_ROUTE].map((route) => createOption(mission, route).freezingAir)).toMatchObject([
    { altFt: 9000 },
    null,
  ]);
});

it('warns when only the longer route leaves less than the reserve', () => {
  // The direct route burns 650 kg and this one 700 kg. The reserve is 300 kg.
  const mission = createMissionFixture({ points: [WEST_AIRPORT, EAST_AIRPORT], fuelKg: 975 });

  expect(createOption(mission, LOW_ROUTE).addedWarnings.map(({ kind }) => kind)).toEqual(['fuelBelowReserve']);
});

it('lists the hover and the hoisted person that the route removes', () => {
  const payload = [createLoadItemFixture({ name: 'Survivor', onActionId: 'hover-1' })];
  const mission = addHover(createMissionFixture({ points: POINTS, payload }), 1);

  expect(listRouteRemovals(mission, createOption(mission).plan.mission)).toEqual([
    { kind: 'hover', name: 'SCENE' },
    { kind: 'loadTransfer', name: 'Survivor' },
  ]);
});
