import { computeDestination } from '../../src/domain/geodesy/geodesic';
import { createLoadItem } from '../../src/domain/mission/loadEdits';
import {
  DEFAULT_PLANNING_SETTINGS,
  NO_MANUAL_WEATHER,
  type LoadItem,
  type Mission,
  type RoutePoint,
} from '../../src/domain/mission/mission';
import { createWaypoint } from '../../src/domain/mission/waypointEdits';

export const FIXTURE_DEPARTURE_AT = '2027-01-10T16:00:00.000Z';
const FIXTURE_MISSION_ID = 'mission-1';

export interface MissionFixtureOptions extends Partial<Mission> {
  readonly points?: readonly RoutePoint[];
  readonly fuelKg?: number;
  /** Added to the 85 kg pilot and the fuel. */
  readonly payload?: readonly LoadItem[];
}

/** Returns `<prefix>-1`, `<prefix>-2` and so on. */
export function createIdSequence(prefix = 'id'): () => string {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}

export function createRoutePointFixture(overrides: Partial<RoutePoint> = {}): RoutePoint {
  return {
    name: 'A',
    lat: 44.2,
    lon: -35.3,
    kind: 'airport',
    navRef: null,
    description: null,
    elevationFt: 100,
    ...overrides,
  };
}

/** Returns airports named A, B, C and so on, each due north of the previous one at the given distance. */
export function createNorthboundPoints(
  legLengthsNm: readonly number[],
  overrides: Partial<RoutePoint> = {},
): RoutePoint[] {
  const start = createRoutePointFixture(overrides);
  let distanceNm = 0;
  return [0, ...legLengthsNm].map((legLengthNm, index) => {
    distanceNm += legLengthNm;
    return { ...start, ...computeDestination(start, 0, distanceNm), name: (index + 10).toString(36).toUpperCase() };
  });
}

export function createLoadItemFixture(overrides: Partial<LoadItem> = {}): LoadItem {
  return createLoadItem({
    id: 'passenger-1',
    missionId: FIXTURE_MISSION_ID,
    kind: 'passenger',
    name: 'Ada Moreno',
    weightKg: 80,
    seat: '1A',
    ...overrides,
  });
}

/** By default: A, B and C with legs of 14 and 28 NM, one pilot and 1,500 kg of fuel. Waypoint ids are `waypoint-<index>`. */
export function createMissionFixture(options: MissionFixtureOptions = {}): Mission {
  const { points = createNorthboundPoints([14, 28]), fuelKg = 1500, payload = [], ...overrides } = options;
  const missionId = overrides.id ?? FIXTURE_MISSION_ID;
  return {
    id: missionId,
    userId: 'user-1',
    name: 'Test mission',
    aircraftId: 'aircraft-1',
    departureAt: FIXTURE_DEPARTURE_AT,
    status: 'draft',
    syncState: 'local',
    updatedAt: '2027-01-10T08:00:00.000Z',
    waypoints: points.map((point, seq) => ({ ...createWaypoint(`waypoint-${seq}`, missionId, point), seq })),
    loadItems: [
      createLoadItem({ id: 'pilot-1', missionId, kind: 'crew', name: 'Pilot', weightKg: 85, seat: 'pilot' }),
      ...payload,
      createLoadItem({ id: 'fuel-1', missionId, kind: 'fuel', name: '', weightKg: fuelKg }),
    ],
    settings: DEFAULT_PLANNING_SETTINGS,
    manualWeather: NO_MANUAL_WEATHER,
    appliedWeatherSetId: null,
    acknowledgement: null,
    aircraftSnapshot: null,
    ...overrides,
  };
}
