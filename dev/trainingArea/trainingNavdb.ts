import { computeDestination } from '../../src/domain/geodesy/geodesic';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import type { Airspace, AirspaceType } from '../../src/domain/navdb/airspace';
import { type AirwayFix, type AirwaySegment, formatAirwaySegmentId } from '../../src/domain/navdb/airway';
import type { NavdbContent } from '../../src/domain/navdb/navdb';
import type { Obstacle, ObstacleType } from '../../src/domain/navdb/obstacle';
import { computeIslandPosition } from './islandTerrain';
import {
  computeGroundPosition,
  TRAINING_FIXES,
  TRAINING_NAVAIDS,
  TRAINING_SITES,
  TRAINING_TOWNS,
} from './trainingPoints';
import { TRAINING_REGION } from './trainingRegion';

const CIRCLE_VERTEX_COUNT = 90;
const AIRWAY_MAX_ALT_FT = 17_500;
const WIND_TURBINE_COUNT = 8;

function getAirwayFix(ident: string): AirwayFix {
  const point = [...TRAINING_NAVAIDS, ...TRAINING_FIXES].find((candidate) => candidate.ident === ident);
  if (!point) throw new RangeError(`ident must be a training navaid or fix, got ${ident}`);
  return { ident, kind: point.kind, lat: point.lat, lon: point.lon };
}

function createSegment(
  airway: string,
  fromIdent: string,
  toIdent: string,
  meaFt: number,
  reverseMeaFt: number = meaFt,
): AirwaySegment {
  const from = getAirwayFix(fromIdent);
  const to = getAirwayFix(toIdent);
  const id = formatAirwaySegmentId(airway, from, to);
  return {
    id,
    airway,
    from,
    to,
    level: 'low',
    isRnav: airway.startsWith('T'),
    meaFt,
    reverseMeaFt,
    maxAltFt: AIRWAY_MAX_ALT_FT,
    publishedDistanceNm: null,
  };
}

function createCircle(center: LatLon, radiusNm: number): LatLon[] {
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    computeDestination(center, (360 * index) / CIRCLE_VERTEX_COUNT, radiusNm),
  );
}

function createAirspace(
  name: string,
  type: AirspaceType,
  [lowerFt, upperFt]: [number, number],
  vertices: readonly LatLon[],
): Airspace {
  return {
    id: `${name} ${lowerFt}`,
    name,
    type,
    lowerLimit: { altitudeFt: lowerFt, reference: lowerFt === 0 ? 'agl' : 'msl' },
    upperLimit: { altitudeFt: upperFt, reference: 'msl' },
    boundary: [...vertices, ...vertices.slice(0, 1)],
  };
}

function createObstacle(type: ObstacleType, heightAglFt: number, bearingDeg: number, coastFraction: number): Obstacle {
  const { elevationFt, ...position } = computeGroundPosition(bearingDeg, coastFraction);
  return {
    id: `QT-${bearingDeg}`,
    ...position,
    type,
    heightAglFt,
    topElevationFt: elevationFt + heightAglFt,
    isLighted: true,
    isVerified: true,
  };
}

export function createTrainingNavdbContent(): NavdbContent {
  const firingRange = [
    computeIslandPosition(195, 0.4),
    computeIslandPosition(198, 0.75),
    computeIslandPosition(228, 0.75),
    computeIslandPosition(235, 0.4),
  ];
  return {
    points: [...Object.values(TRAINING_SITES), ...TRAINING_NAVAIDS, ...TRAINING_FIXES, ...TRAINING_TOWNS],
    airwaySegments: [
      createSegment('V901', 'QPA', 'CREST', 14_000),
      createSegment('V901', 'CREST', 'QWH', 14_000, 15_000),
      createSegment('V902', 'QPA', 'GULLS', 5000),
      createSegment('V902', 'GULLS', 'QN', 5000),
      createSegment('V902', 'QN', 'SKUAS', 5000),
      createSegment('V902', 'SKUAS', 'QWH', 5000),
      createSegment('T903', 'QPA', 'TERNS', 4000),
      createSegment('T903', 'TERNS', 'SHOAL', 4000),
      createSegment('T903', 'SHOAL', 'QWH', 4000),
    ],
    airspaces: [
      createAirspace('Port Alder', 'classC', [0, 4000], createCircle(TRAINING_SITES.portAlder, 5)),
      createAirspace('Port Alder', 'classC', [1500, 4000], createCircle(TRAINING_SITES.portAlder, 9)),
      createAirspace('Westhaven', 'classD', [0, 2500], createCircle(TRAINING_SITES.westhaven, 4)),
      createAirspace('R-901', 'restricted', [0, 12_000], firingRange),
    ],
    obstacles: [
      createObstacle('tower', 720, 135, 0.72),
      createObstacle('tower', 310, 285, 0.55),
      createObstacle('stack', 420, 142, 0.95),
      createObstacle('building', 360, 126, 0.93),
      ...Array.from({ length: WIND_TURBINE_COUNT }, (_, index) =>
        createObstacle('windTurbine', 490, 18 + 2 * index, 0.84),
      ),
    ],
    obstacleCoverage: [TRAINING_REGION.bounds],
    airspaceCoverage: [TRAINING_REGION.bounds],
  };
}
