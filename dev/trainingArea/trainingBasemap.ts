import type { GeographicFeature } from '../../pack-builder/importers/geojson';
import { expandBox } from '../../src/domain/geodesy/expandBox';
import { computeDestination } from '../../src/domain/geodesy/geodesic';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import { listBoxOutline } from '../../src/domain/geodesy/listBoxOutline';
import type { Site, Town } from '../../src/domain/navdb/navPoint';
import { METRES_PER_FOOT, METRES_PER_NM } from '../../src/domain/units/conversionFactors';
import { createSeededRandom } from './createSeededRandom';
import { computeIslandPosition } from './islandTerrain';
import { TRAINING_SITES, TRAINING_TOWNS } from './trainingPoints';
import { TRAINING_REGION } from './trainingRegion';

const COAST_VERTEX_COUNT = 2880;
const ROAD_VERTEX_COUNT = 360;
const ROAD_COAST_FRACTION = 0.87;
const ROAD_OCTAVE_COUNT = 3;
const TOWN_VERTEX_COUNT = 18;
const PEOPLE_PER_SQUARE_NM = 12_000;

function createRing(vertexCount: number, computeVertex: (bearingDeg: number) => LatLon): LatLon[] {
  const vertices = Array.from({ length: vertexCount }, (_, index) => computeVertex((360 * index) / vertexCount));
  return [...vertices, ...vertices.slice(0, 1)];
}

function createTownOutline(town: Town): LatLon[] {
  const population = town.population ?? 0;
  const getRandom = createSeededRandom(population);
  const radiusNm = Math.sqrt(population / PEOPLE_PER_SQUARE_NM / Math.PI);
  return createRing(TOWN_VERTEX_COUNT, (bearingDeg) =>
    computeDestination(town, bearingDeg, radiusNm * (0.7 + 0.6 * getRandom())),
  );
}

function createRunwayLines(site: Site): LatLon[][] {
  return site.runways.flatMap(({ headingTrueDeg, lengthFt }) => {
    if (headingTrueDeg === null || lengthFt === null) return [];
    const halfLengthNm = (lengthFt * METRES_PER_FOOT) / METRES_PER_NM / 2;
    return [
      [computeDestination(site, headingTrueDeg, -halfLengthNm), computeDestination(site, headingTrueDeg, halfLengthNm)],
    ];
  });
}

export function createTrainingBasemap(): GeographicFeature[] {
  const coast = createRing(COAST_VERTEX_COUNT, (bearingDeg) => computeIslandPosition(bearingDeg, 1));
  const ringRoad = createRing(ROAD_VERTEX_COUNT, (bearingDeg) =>
    computeIslandPosition(bearingDeg, ROAD_COAST_FRACTION, ROAD_OCTAVE_COUNT),
  );
  return [
    { featureClass: 'water', paths: [listBoxOutline(expandBox(TRAINING_REGION.bounds, 10)), coast] },
    { featureClass: 'highway', paths: [ringRoad] },
    { featureClass: 'builtUpArea', paths: TRAINING_TOWNS.map(createTownOutline) },
    { featureClass: 'runway', paths: Object.values(TRAINING_SITES).flatMap(createRunwayLines) },
  ];
}
