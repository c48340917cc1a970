import { MISSION_RANGES } from '../mission/missionLimits';
import { computeCruisingLevelFt, computeMagneticCourseDeg } from './cruisingLevels';
import type { ExpandedPoint } from './validation/expandRoute';

/** The lowest cruising level, or the MEA itself where no level fits below the top of the airway. */
function selectAirwayLevelFt({ airwayLeg }: ExpandedPoint, timeMs: number): number | null {
  if (!airwayLeg || airwayLeg.meaFt === null) return null;
  const { from, to, meaFt, maxAltFt } = airwayLeg;
  const levelFt = computeCruisingLevelFt(meaFt, computeMagneticCourseDeg(from, to, timeMs));
  return Math.min(levelFt <= (maxAltFt ?? levelFt) ? levelFt : meaFt, MISSION_RANGES.altitudeFt.max);
}

/** Gives a level to the IFR legs for which the text has none. A direct leg takes that of the airway leg beside it. */
export function assignDefaultLevels(points: readonly ExpandedPoint[], timeMs: number): ExpandedPoint[] {
  const airwayLevelsFt = points.map((point) => selectAirwayLevelFt(point, timeMs));
  return points.map((point, index) => {
    if (point.speedAndLevel || point.flightRules === 'vfr') return point;
    const levelFt = point.airwayLeg ? airwayLevelsFt[index] : (airwayLevelsFt[index + 1] ?? airwayLevelsFt[index - 1]);
    return { ...point, speedAndLevel: { speedKt: null, levelFt: levelFt ?? null } };
  });
}
