import { convertFractionToDistanceNm, type DistanceRange, type ProfileLeg, type RouteProfile } from './routeProfile';
import type { CorridorSection } from './routeTerrain';
import { computeSafeAltFt } from './terrainClearance';

const UNKNOWN_SECTIONS: readonly CorridorSection[] = [
  { maxElevationFt: null, groundElevationFt: null, isComplete: false },
];

/** Consecutive sections, reduced by maximum to the resolution of a chart. */
export interface ProfileColumn extends CorridorSection, DistanceRange {
  /** The leg is planned below the safe altitude of this terrain. */
  readonly isConflict: boolean;
}

export function isBelowSafeAltitude({ leg, heightAboveGroundFt }: ProfileLeg, safeAltFt: number | null): boolean {
  return heightAboveGroundFt === null && leg.altFt !== null && safeAltFt !== null && leg.altFt < safeAltFt;
}

function selectMaximum(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.max(first, second);
}

function mergeColumns(first: ProfileColumn, second: ProfileColumn): ProfileColumn {
  return {
    startNm: first.startNm,
    endNm: second.endNm,
    maxElevationFt: selectMaximum(first.maxElevationFt, second.maxElevationFt),
    groundElevationFt: selectMaximum(first.groundElevationFt, second.groundElevationFt),
    isComplete: first.isComplete && second.isComplete,
    isConflict: first.isConflict || second.isConflict,
  };
}

export function listProfileColumns(profile: RouteProfile, minWidthNm: number): ProfileColumn[] {
  const columns: ProfileColumn[] = [];
  for (const profileLeg of profile.legs) {
    const { leg, scan } = profileLeg;
    (scan?.sections ?? UNKNOWN_SECTIONS).forEach(
      ({ maxElevationFt, groundElevationFt, isComplete }, index, { length }) => {
        const safeAltFt = maxElevationFt === null ? null : computeSafeAltFt(maxElevationFt, profile.clearanceFt);
        const column = {
          startNm: convertFractionToDistanceNm(leg, index / length),
          endNm: convertFractionToDistanceNm(leg, (index + 1) / length),
          maxElevationFt,
          groundElevationFt,
          isComplete,
          isConflict: isBelowSafeAltitude(profileLeg, safeAltFt),
        };
        const previous = columns[columns.length - 1];
        if (previous && previous.endNm - previous.startNm < minWidthNm)
          columns[columns.length - 1] = mergeColumns(previous, column);
        else columns.push(column);
      },
    );
  }
  return columns;
}

/** Returns each run of consecutive columns that satisfy `isIncluded`. */
export function findColumnRanges(
  columns: readonly ProfileColumn[],
  isIncluded: (column: ProfileColumn) => boolean,
): DistanceRange[] {
  const ranges: DistanceRange[] = [];
  let isInRange = false;
  for (const column of columns) {
    if (isIncluded(column)) {
      const startNm = (isInRange ? ranges.pop()?.startNm : null) ?? column.startNm;
      ranges.push({ startNm, endNm: column.endNm });
    }
    isInRange = isIncluded(column);
  }
  return ranges;
}
