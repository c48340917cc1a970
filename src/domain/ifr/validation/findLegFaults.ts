import { solveGeodesic } from '../../geodesy/geodesic';
import type { AirwayLeg } from '../airwayLeg';
import { computeMagneticCourseDeg } from '../cruisingLevels';
import { MAX_DIRECT_LEG_NM } from '../ifrLimits';
import type { ExpandedPoint } from './expandRoute';
import type { LegFault } from './flightPlanFault';

export interface LegConditions {
  readonly hasGnss: boolean;
  /** The date of the magnetic variation. */
  readonly timeMs: number;
}

function findAirwayFault(leg: AirwayLeg, levelFt: number | null, { hasGnss, timeMs }: LegConditions): LegFault | null {
  const { airway, meaFt, maxAltFt } = leg;
  const location = { airway, from: leg.from.ident, to: leg.to.ident };
  if (leg.isRnav && !hasGnss) return { kind: 'gnssRequired', airway };
  if (meaFt === null) return { kind: 'unknownMea', ...location };
  if (levelFt === null || levelFt < meaFt) return { kind: 'belowMea', altFt: meaFt, ...location };
  if (maxAltFt !== null && levelFt > maxAltFt) return { kind: 'aboveMaxAltitude', altFt: maxAltFt, ...location };

  const expectedRemainderFt = computeMagneticCourseDeg(leg.from, leg.to, timeMs) < 180 ? 1000 : 0;
  return levelFt % 2000 === expectedRemainderFt ? null : { kind: 'wrongCruisingLevel', altFt: levelFt, ...location };
}

/** Checks the IFR legs between `points`, and returns at most one fault for each. */
export function findLegFaults(points: readonly ExpandedPoint[], conditions: LegConditions): LegFault[] {
  return points.flatMap(({ point, airwayLeg, speedAndLevel, flightRules }, pointIndex): LegFault | [] => {
    const previousPoint = points[pointIndex - 1]?.point;
    if (!previousPoint || flightRules === 'vfr') return [];

    const ends = { from: previousPoint.name, to: point.name };
    const levelFt = speedAndLevel?.levelFt ?? null;
    if (airwayLeg) return findAirwayFault(airwayLeg, levelFt, conditions) ?? [];
    if (levelFt === null) return { kind: 'missingLevel', ...ends };

    const { distanceNm } = solveGeodesic(previousPoint, point);
    return distanceNm > MAX_DIRECT_LEG_NM ? { kind: 'directLegTooLong', distanceNm, ...ends } : [];
  });
}
