import { VOID_SAMPLE, type ElevationReader } from '../elevation/elevationReader';
import { containsPosition, type BoundingBox } from '../geodesy/boundingBox';
import { interpolateChords, splitIntoChords, type Chord, type GeodesicLeg } from '../geodesy/chords';
import { clipChordsToRing } from '../geodesy/clipChordsToRing';
import type { LatLon } from '../geodesy/latLon';
import type { Navdb } from '../navdb/navdb';
import { METRES_PER_FOOT } from '../units/conversionFactors';
import { computeCorridorBounds, createCorridorStrips, locateInStrip, type CorridorStrip } from './corridorStrip';
import type { AirspaceCrossing, CorridorPoint, CorridorScan } from './routeTerrain';
import { listSectionCenters, sampleGroundProfile } from './sampleGroundProfile';
import { getSectionIndex, scanCorridorCells, type SectionPeak } from './scanCorridorCells';
import { selectHigherPoint } from './terrainClearance';

const SECTION_LENGTH_NM = 0.2;
const MIN_SECTION_COUNT = 32;
const MAX_SECTION_COUNT = 500;

export interface TerrainSources {
  readonly elevationReader: ElevationReader;
  readonly navdb: Navdb;
}

function isBoxCovered({ west, south, east, north }: BoundingBox, isCovered: (position: LatLon) => boolean): boolean {
  return [south, north].every((lat) => isCovered({ lat, lon: west }) && isCovered({ lat, lon: east }));
}

function findHighestObstacles(
  navdb: Navdb,
  strips: readonly CorridorStrip[],
  sectionCount: number,
): (CorridorPoint | null)[] {
  const obstacleBySection = new Array<CorridorPoint | null>(sectionCount).fill(null);
  for (const strip of strips) {
    for (const obstacle of navdb.findObstaclesInBox(strip.bounds)) {
      const legFraction = locateInStrip(strip, obstacle);
      if (legFraction === null) continue;
      const point = {
        lat: obstacle.lat,
        lon: obstacle.lon,
        elevationFt: obstacle.topElevationFt,
        obstacle,
        legFraction,
      };
      const index = getSectionIndex(legFraction, sectionCount);
      obstacleBySection[index] = selectHigherPoint(obstacleBySection[index] ?? null, point);
    }
  }
  return obstacleBySection;
}

function findAirspaceCrossings(
  navdb: Navdb,
  strips: readonly CorridorStrip[],
  chords: readonly Chord[],
): AirspaceCrossing[] {
  const candidates = strips.flatMap((strip) => navdb.findAirspacesInBox(strip.bounds));
  const airspaceById = new Map(candidates.map((airspace) => [airspace.id, airspace]));
  return [...airspaceById.values()]
    .flatMap((airspace) => clipChordsToRing(chords, airspace.boundary).map((range) => ({ ...range, airspace })))
    .sort((first, second) => first.startFraction - second.startFraction);
}

function createTerrainPoint({ elevationM, lat, lon }: SectionPeak, legFraction: number): CorridorPoint | null {
  if (elevationM === VOID_SAMPLE) return null;
  return { lat, lon, elevationFt: elevationM / METRES_PER_FOOT, obstacle: null, legFraction };
}

export async function scanCorridor(
  { elevationReader, navdb }: TerrainSources,
  leg: GeodesicLeg,
  halfWidthNm: number,
): Promise<CorridorScan> {
  const sectionCount = Math.min(
    Math.max(Math.round(leg.distanceNm / SECTION_LENGTH_NM), MIN_SECTION_COUNT),
    MAX_SECTION_COUNT,
  );
  const chords = splitIntoChords(leg);
  const strips = createCorridorStrips(chords, halfWidthNm);
  const peaks = await scanCorridorCells(elevationReader, strips, sectionCount);
  const groundElevationsFt = await sampleGroundProfile(elevationReader, listSectionCenters(chords, sectionCount));
  const obstacles = findHighestObstacles(navdb, strips, sectionCount);
  const highestPoints = peaks.map((peak, index) =>
    selectHigherPoint(createTerrainPoint(peak, (index + 0.5) / sectionCount), obstacles[index] ?? null),
  );

  const isCorridorCovered = (isCovered: (position: LatLon) => boolean): boolean =>
    strips.every((strip) => isBoxCovered(strip.bounds, isCovered));
  const isInOnePack = elevationReader.coverage.some((box) =>
    isCorridorCovered((position) => containsPosition(box, position)),
  );

  function isSectionCovered(index: number): boolean {
    const start = interpolateChords(chords, index / sectionCount);
    const end = interpolateChords(chords, (index + 1) / sectionCount);
    return isBoxCovered(computeCorridorBounds(start, end, halfWidthNm), (position) =>
      elevationReader.coverage.some((box) => containsPosition(box, position)),
    );
  }

  const sections = peaks.map((peak, index) => ({
    maxElevationFt: highestPoints[index]?.elevationFt ?? groundElevationsFt[index] ?? null,
    groundElevationFt: groundElevationsFt[index] ?? null,
    isComplete: !peak.hasVoid && (isInOnePack || isSectionCovered(index)),
  }));
  return {
    sections,
    unknownFraction: sections.filter((section) => !section.isComplete).length / sectionCount,
    highestPoint: highestPoints.reduce(selectHigherPoint, null),
    obstacles: obstacles.filter((point) => point !== null),
    hasObstacleData: isCorridorCovered((position) => navdb.hasObstacleCoverage(position)),
    airspaceCrossings: findAirspaceCrossings(navdb, strips, chords),
    hasAirspaceData: isCorridorCovered((position) => navdb.hasAirspaceCoverage(position)),
  };
}
