import { sumBy } from '../../domain/collections/sumBy';
import { getSectorSites, listSectorRows } from '../../domain/ifr/sectorSites';
import type { Waypoint } from '../../domain/mission/mission';
import type { MissionPlan, PlanSector } from '../../domain/plan/missionPlan';
import type { PlanState } from '../../domain/plan/planStep';
import { isFlightStep } from '../../domain/plan/sectors';
import { formatIcaoPosition, NAMED_POINT_PATTERN } from './icaoFields';
import type { FiledLeg } from './serializeRouteText';

export type FlownSector = PlanSector & { readonly landing: PlanState };

/** Only a navaid or a fix has a name that ATC knows in a route. */
export function formatRoutePoint(waypoint: Waypoint): string {
  const { kind, navRef } = waypoint;
  const isNamed = (kind === 'navaid' || kind === 'fix') && navRef !== null && NAMED_POINT_PATTERN.test(navRef);
  return isNamed ? navRef : formatIcaoPosition(waypoint);
}

/** Returns the whole minutes of hovering, searching and holding at each point of item 15. */
export function sumDelaysMin({ rows }: MissionPlan, sector: FlownSector): Map<string, number> {
  const { takeOff, landing } = sector;
  const delaysMin = new Map<string, number>();
  for (const { waypoint, steps } of rows.slice(sector.fromWaypointIndex, sector.toWaypointIndex + 1)) {
    const delaySteps = steps
      .filter((step) => isFlightStep(step) && step.kind !== 'transit')
      .filter(({ start, end }) => start.timeMs >= takeOff.timeMs && end.timeMs <= landing.timeMs);
    const delayMin = Math.round(sumBy(delaySteps, ({ durationMin }) => durationMin));
    const point = formatRoutePoint(waypoint);
    if (delayMin > 0) delaysMin.set(point, (delaysMin.get(point) ?? 0) + delayMin);
  }
  return delaysMin;
}

/** Item 15 omits both sites, so a site at which the flight is delayed is added as a point of its own. */
export function listFiledLegs(
  plan: MissionPlan,
  sector: PlanSector,
  delaysMin: ReadonlyMap<string, number>,
): FiledLeg[] {
  const { departure } = getSectorSites(plan, sector);
  const rows = listSectorRows(plan, sector);
  const legEnds =
    rows.length > 0 ? rows : [{ waypoint: { ...departure, airway: null, flightRules: 'vfr' as const }, leg: null }];

  const legs = legEnds.map(({ waypoint, leg }): FiledLeg => {
    const { airway, flightRules } = waypoint;
    const point = formatRoutePoint(waypoint);
    return {
      point,
      airway,
      flightRules,
      speedKt: leg?.flight?.trueAirspeedKt ?? plan.aircraft.cruiseSpeedKt,
      levelFt: flightRules === 'ifr' ? (leg?.altFt ?? null) : null,
      isPointRequired: delaysMin.has(point),
    };
  });

  const departurePoint = formatRoutePoint(departure);
  const isDepartureDelayed = delaysMin.has(departurePoint) && !legs.some(({ point }) => point === departurePoint);
  return legs.flatMap((leg, legIndex) => {
    // An airway needs a named point at each end, even where that point is the site.
    const isOnAirway = leg.airway !== null;
    const startsAtPoint = legIndex === 0 && (isDepartureDelayed || isOnAirway);
    const endsAtPoint = legIndex === legs.length - 1 && (leg.isPointRequired || isOnAirway);
    const directLeg = { ...leg, airway: null };
    return [
      ...(startsAtPoint ? [{ ...directLeg, point: departurePoint }] : []),
      leg,
      ...(endsAtPoint ? [directLeg] : []),
    ];
  });
}
