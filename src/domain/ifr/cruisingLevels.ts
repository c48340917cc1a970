import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import { computeMagneticVariationDeg, convertTrueToMagneticDeg } from '../geodesy/magneticVariation';

const SAME_DIRECTION_STEP_FT = 2000;
/** A lower level is not worth a level change for less than this distance. */
const MIN_LEVEL_DISTANCE_NM = 25;

export function computeMagneticCourseDeg(from: LatLon, to: LatLon, timeMs: number): number {
  return convertTrueToMagneticDeg(solveGeodesic(from, to).courseTrueDeg, computeMagneticVariationDeg(from, timeMs));
}

/** Returns the first IFR level at or above `minAltFt`: odd thousands on courses 000 to 179, and even ones otherwise. */
export function computeCruisingLevelFt(minAltFt: number, courseMagneticDeg: number): number {
  const offsetFt = courseMagneticDeg < 180 ? 1000 : 0;
  return Math.ceil((minAltFt - offsetFt) / SAME_DIRECTION_STEP_FT) * SAME_DIRECTION_STEP_FT + offsetFt;
}

interface LevelBand {
  readonly distanceNm: number;
  /** The lowest cruising level of the leg. */
  readonly levelFt: number;
  readonly maxAltFt: number;
}

/** Consecutive legs at one level. */
interface LevelRun extends LevelBand {
  readonly legCount: number;
}

function mergeRuns(first: LevelRun, second: LevelRun): LevelRun | null {
  const [lower, higher] = first.levelFt <= second.levelFt ? [first, second] : [second, first];
  const climbFt = higher.levelFt - lower.levelFt;
  const canRaiseLower =
    lower.distanceNm < MIN_LEVEL_DISTANCE_NM &&
    climbFt % SAME_DIRECTION_STEP_FT === 0 &&
    higher.levelFt <= lower.maxAltFt;
  if (climbFt > 0 && !canRaiseLower) return null;
  return {
    distanceNm: first.distanceNm + second.distanceNm,
    levelFt: higher.levelFt,
    maxAltFt: Math.min(first.maxAltFt, second.maxAltFt),
    legCount: first.legCount + second.legCount,
  };
}

function mergeAdjacentRuns(runs: readonly LevelRun[], maxClimbFt: number): LevelRun[] {
  const mergedRuns: LevelRun[] = [];
  for (const run of runs) {
    const previous = mergedRuns.at(-1);
    const mergedRun = previous && Math.abs(previous.levelFt - run.levelFt) <= maxClimbFt && mergeRuns(previous, run);
    if (mergedRun) mergedRuns.pop();
    mergedRuns.push(mergedRun || run);
  }
  return mergedRuns;
}

/** Returns each leg's level: its lowest, unless a short stretch can keep the level of the stretch beside it. */
export function assignCruisingLevelsFt(legs: readonly LevelBand[]): number[] {
  const singleLegRuns = legs.map(({ distanceNm, levelFt, maxAltFt }) => ({
    distanceNm,
    levelFt,
    maxAltFt,
    legCount: 1,
  }));
  const equalLevelRuns = mergeAdjacentRuns(singleLegRuns, 0);
  return mergeAdjacentRuns(equalLevelRuns, Infinity).flatMap(({ legCount, levelFt }) =>
    Array<number>(legCount).fill(levelFt),
  );
}
