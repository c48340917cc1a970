import type { LegPath, LegPathInput } from './computeLegPath';
import type { CorridorSection } from './routeTerrain';

/** Raises each altitude so that it is at most `maxDropFt` below the one before it. */
function limitDrops(altitudesFt: readonly number[], maxDropFt: number): number[] {
  let previousAltFt = -Infinity;
  return altitudesFt.map((altFt) => {
    previousAltFt = Math.max(altFt, previousAltFt - maxDropFt);
    return previousAltFt;
  });
}

/** The lowest path within the aircraft's rates that keeps `heightFt` above the ground, or `cruiseAltFt` over unknown ground. */
export function computeTerrainFollowingPath(
  input: Omit<LegPathInput, 'floors'>,
  sections: readonly CorridorSection[],
  heightFt: number,
): LegPath {
  const { startNm, endNm, startAltFt, cruiseAltFt, siteAltFt } = input;
  const stepNm = (endNm - startNm) / sections.length;
  const targetsFt = sections.map(({ groundElevationFt }) =>
    groundElevationFt === null ? cruiseAltFt : groundElevationFt + heightFt,
  );
  // In reverse, a limit on drops is a limit on climbs.
  const climbLimitedFt = limitDrops(targetsFt.reverse(), input.climbFtPerNm * stepNm).reverse();
  const altitudesFt = limitDrops([startAltFt, ...climbLimitedFt], input.descentFtPerNm * stepNm);
  const points = altitudesFt.map((altFt, index) => ({ distanceNm: startNm + index * stepNm, altFt }));
  if (siteAltFt !== null) points.push({ distanceNm: endNm, altFt: siteAltFt });
  return { points, overheadClimbFt: 0, overheadDescentFt: 0 };
}
