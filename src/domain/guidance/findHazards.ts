import { computeAirspaceLimits } from '../airspace/airspaceLimits';
import { RADIANS_PER_DEGREE } from '../geodesy/angles';
import { type BoundingBox, computePathBounds } from '../geodesy/boundingBox';
import { type GeodesicLeg, splitIntoChords } from '../geodesy/chords';
import { clipChordsToRing } from '../geodesy/clipChordsToRing';
import { expandBox } from '../geodesy/expandBox';
import { computeDestination, solveGeodesic } from '../geodesy/geodesic';
import type { Airspace } from '../navdb/airspace';
import type { Navdb } from '../navdb/navdb';
import type { Obstacle } from '../navdb/obstacle';
import type { Ownship } from '../position/ownship';
import { MINUTES_PER_HOUR } from '../units/conversionFactors';
import { WARNING_CLEARANCE_FT } from './clearanceBands';
import { createGeodesicLeg } from './guidanceLeg';
import type { ActiveGuidance } from './sequencing';
import type { TerrainAhead } from './terrainAhead';

const LOOK_AHEAD_MIN = 1;
const MIN_LOOK_AHEAD_SPEED_KT = 30;
const OBSTACLE_HALF_WIDTH_NM = 0.1;
/** An aircraft that is already below the required clearance, as on take-off, is advised when it will lose this much more. */
const MIN_CLOSURE_FT = 20;
const MIN_APPROACH_DISTANCE_NM = 1.5;
const APPROACH_MARGIN_NM = 0.25;
/** An aircraft whose position lengthens the active leg by more than this has left the search. */
const MAX_PATTERN_DETOUR_NM = 2;

export type Hazard = { readonly id: string; readonly distanceNm: number } & (
  | { readonly kind: 'terrain'; readonly elevationFt: number }
  | { readonly kind: 'obstacle'; readonly obstacle: Obstacle }
  | { readonly kind: 'airspace'; readonly airspace: Airspace }
);

/** The straight path of the next 60 s at the present ground speed and vertical speed. */
export interface ProjectedPath extends GeodesicLeg {
  readonly startAltFt: number | null;
  readonly climbFtPerNm: number;
}

/** Returns null below 30 kt, where the track does not predict the path. */
export function projectPath(ownship: Ownship): ProjectedPath | null {
  const { lat, lon, altFt, gsKt, trackTrueDeg, verticalSpeedFtPerMin } = ownship;
  if (gsKt === null || gsKt < MIN_LOOK_AHEAD_SPEED_KT || trackTrueDeg === null) return null;

  const speedNmPerMin = gsKt / MINUTES_PER_HOUR;
  const leg = createGeodesicLeg(
    { lat, lon },
    computeDestination(ownship, trackTrueDeg, speedNmPerMin * LOOK_AHEAD_MIN),
  );
  return { ...leg, startAltFt: altFt, climbFtPerNm: (verticalSpeedFtPerMin ?? 0) / speedNmPerMin };
}

/** True near the active leg of a SAR pattern, and from just before the path reaches the active hover or landing point. */
export function isAdvisoryInhibited(active: ActiveGuidance | null, path: ProjectedPath): boolean {
  if (!active) return false;
  if (active.leg.pattern) {
    const { from, to, distanceNm } = active.leg;
    const detourNm = solveGeodesic(from, path.from).distanceNm + solveGeodesic(path.from, to).distanceNm - distanceNm;
    return detourNm <= MAX_PATTERN_DETOUR_NM;
  }
  const approachDistanceNm = Math.max(MIN_APPROACH_DISTANCE_NM, path.distanceNm + APPROACH_MARGIN_NM);
  return active.leg.stopKind !== null && solveGeodesic(path.from, active.leg.to).distanceNm <= approachDistanceNm;
}

/** Nearest first. */
export function findHazards(path: ProjectedPath, terrain: TerrainAhead, navdb: Navdb): Hazard[] {
  const bounds = computePathBounds([path.from, path.to]);
  if (!bounds) return [];

  const box = expandBox(bounds, OBSTACLE_HALF_WIDTH_NM);
  return [
    ...findTerrainHazards(path, terrain),
    ...findObstacleHazards(path, navdb, box),
    ...findAirspaceHazards(path, navdb, box, terrain),
  ].sort((first, second) => first.distanceNm - second.distanceNm);
}

function computeClearanceFt(path: ProjectedPath, distanceNm: number, elevationFt: number | null): number | null {
  if (path.startAltFt === null || elevationFt === null) return null;
  return path.startAltFt + path.climbFtPerNm * distanceNm - elevationFt;
}

function findTerrainHazards(path: ProjectedPath, { samples }: TerrainAhead): Hazard[] {
  const presentClearanceFt = computeClearanceFt(path, 0, samples[0]?.elevationFt ?? null) ?? Infinity;
  const thresholdFt =
    presentClearanceFt < WARNING_CLEARANCE_FT ? presentClearanceFt - MIN_CLOSURE_FT : WARNING_CLEARANCE_FT;
  const conflicts = samples.filter(
    ({ distanceNm, elevationFt }) =>
      distanceNm <= path.distanceNm && (computeClearanceFt(path, distanceNm, elevationFt) ?? Infinity) < thresholdFt,
  );
  const [nearest] = conflicts;
  if (!nearest) return [];

  const elevationFt = Math.max(...conflicts.map((sample) => sample.elevationFt ?? -Infinity));
  return [{ kind: 'terrain', id: 'terrain', distanceNm: nearest.distanceNm, elevationFt }];
}

function findObstacleHazards(path: ProjectedPath, navdb: Navdb, box: BoundingBox): Hazard[] {
  return navdb.findObstaclesInBox(box).flatMap((obstacle) => {
    const { distanceNm, courseTrueDeg } = solveGeodesic(path.from, obstacle);
    const relativeBearingRad = (courseTrueDeg - path.courseTrueDeg) * RADIANS_PER_DEGREE;
    const alongNm = distanceNm * Math.cos(relativeBearingRad);
    const acrossNm = Math.abs(distanceNm * Math.sin(relativeBearingRad));
    const isOnPath = alongNm >= 0 && alongNm <= path.distanceNm && acrossNm <= OBSTACLE_HALF_WIDTH_NM;
    const clearanceFt = computeClearanceFt(path, alongNm, obstacle.topElevationFt) ?? Infinity;
    return isOnPath && clearanceFt < WARNING_CLEARANCE_FT
      ? { kind: 'obstacle', id: obstacle.id, distanceNm, obstacle }
      : [];
  });
}

/** The volumes of one name are one hazard. With no altitude, the lateral limits alone decide. */
function findAirspaceHazards(path: ProjectedPath, navdb: Navdb, box: BoundingBox, terrain: TerrainAhead): Hazard[] {
  const airspaces = navdb.findAirspacesInBox(box).filter(({ type }) => type === 'restricted' || type === 'prohibited');
  return airspaces.flatMap((airspace) => {
    const entry = clipChordsToRing(splitIntoChords(path), airspace.boundary).find(({ startFraction, endFraction }) =>
      isWithinVerticalLimits(path, airspace, terrain, [startFraction * path.distanceNm, endFraction * path.distanceNm]),
    );
    return entry
      ? { kind: 'airspace', id: airspace.name, distanceNm: entry.startFraction * path.distanceNm, airspace }
      : [];
  });
}

/** QNH is not known in flight, so a flight level is read as an altitude. */
function isWithinVerticalLimits(
  { startAltFt, climbFtPerNm }: ProjectedPath,
  airspace: Airspace,
  { samples }: TerrainAhead,
  rangeNm: readonly [number, number],
): boolean {
  if (startAltFt === null) return true;
  const groundElevationFt = samples.find(({ distanceNm }) => distanceNm >= rangeNm[0])?.elevationFt ?? null;
  const { lowerFt, upperFt } = computeAirspaceLimits(airspace, groundElevationFt, 0);
  const altitudesFt = rangeNm.map((distanceNm) => startAltFt + climbFtPerNm * distanceNm);
  return Math.max(...altitudesFt) >= lowerFt && Math.min(...altitudesFt) <= upperFt;
}
