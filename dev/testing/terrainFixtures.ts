import { getTypeModel } from '../../src/domain/aircraft/typeModels';
import type { ElevationReader } from '../../src/domain/elevation/elevationReader';
import type { BoundingBox } from '../../src/domain/geodesy/boundingBox';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import type { Mission } from '../../src/domain/mission/mission';
import type { NavdbContent } from '../../src/domain/navdb/navdb';
import { computeMissionPlan } from '../../src/domain/plan/computeMissionPlan';
import type { MissionPlan } from '../../src/domain/plan/missionPlan';
import { createTerrainAnalyzer } from '../../src/domain/terrain/createTerrainAnalyzer';
import type { TerrainSources } from '../../src/domain/terrain/scanCorridor';
import { METRES_PER_FOOT } from '../../src/domain/units/conversionFactors';
import type { WeatherSet } from '../../src/domain/weather/weatherSet';
import { createAircraftFixture } from './aircraftFixtures';
import { createMissionFixture, createNorthboundPoints } from './missionFixtures';
import { createElevationFixture, createNavdbFixture } from './packFixtures';

/** The fixtures lie around 0°N 0°E, where a degree has these WGS 84 lengths. */
const NM_PER_DEGREE = { lat: 59.7053, lon: 60.1077 };
const FIXTURE_BOUNDS: BoundingBox = { west: -1, south: -1, east: 1, north: 1 };

export interface Offset {
  readonly northNm: number;
  readonly eastNm: number;
}

export function convertOffsetToPosition(northNm: number, eastNm = 0): LatLon {
  return { lat: northNm / NM_PER_DEGREE.lat, lon: eastNm / NM_PER_DEGREE.lon };
}

/** A box across the northbound route, between two distances from its departure. */
export function createBandBox(startNm: number, endNm: number): BoundingBox {
  return { west: -0.2, south: startNm / NM_PER_DEGREE.lat, east: 0.2, north: endNm / NM_PER_DEGREE.lat };
}

/** Samples are whole metres, so only a multiple of 1,250 ft (381 m) reads back exactly. Null is a void. */
export function createTerrainFixture(
  getElevationFt: (offset: Offset) => number | null,
  bounds = FIXTURE_BOUNDS,
): ElevationReader {
  return createElevationFixture({
    bounds,
    getElevationM({ lat, lon }) {
      const elevationFt = getElevationFt({ northNm: lat * NM_PER_DEGREE.lat, eastNm: lon * NM_PER_DEGREE.lon });
      return elevationFt === null ? null : Math.round(elevationFt * METRES_PER_FOOT);
    },
  });
}

/** Sea level, with a flat-topped ridge across the northbound route. */
export function createRidgeFixture(startNm: number, endNm: number, elevationFt: number | null): ElevationReader {
  return createTerrainFixture(({ northNm }) => (northNm >= startNm && northNm <= endNm ? elevationFt : 0));
}

export function createTerrainSourcesFixture(
  elevationReader = createTerrainFixture(() => 0),
  content: Partial<NavdbContent> = {},
): TerrainSources {
  const navdb = createNavdbFixture({
    obstacleCoverage: [FIXTURE_BOUNDS],
    airspaceCoverage: [FIXTURE_BOUNDS],
    ...content,
  });
  return { elevationReader, navdb };
}

/** Due north from 0°N 0°E, between sites at sea level. */
export function createNorthboundMission(legLengthsNm: readonly number[], overrides: Partial<Mission> = {}): Mission {
  return createMissionFixture({
    points: createNorthboundPoints(legLengthsNm, { lat: 0, lon: 0, elevationFt: 0 }),
    ...overrides,
  });
}

/** The aircraft cruises at 120 kt and climbs and descends at 1,000 ft/min: 500 ft per NM in still air. */
export async function planOverTerrain(
  mission: Mission,
  sources = createTerrainSourcesFixture(),
  weather: WeatherSet | null = null,
): Promise<MissionPlan> {
  const aircraft = createAircraftFixture({ cruiseSpeedKt: 120, climbRateFtPerMin: 1000, descentRateFtPerMin: 1000 });
  const terrain = await createTerrainAnalyzer(sources).analyzeRoute(mission.waypoints, mission.settings);
  return computeMissionPlan({ mission, aircraft, typeModel: getTypeModel(aircraft.typeModelId), weather, terrain });
}
