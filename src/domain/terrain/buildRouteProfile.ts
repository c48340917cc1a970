import type { FlownLeg, FlownRoute } from '../route/flownRoute';
import { MINUTES_PER_HOUR } from '../units/conversionFactors';
import { computeLegPath, type AltitudeFloor, type LegPath } from './computeLegPath';
import { computeTerrainFollowingPath } from './computeTerrainFollowingPath';
import { listOverheadNotes } from './listOverheadNotes';
import { continuesPattern, listTerrainLegs } from './listTerrainLegs';
import {
  convertFractionToDistanceNm,
  type DistanceRange,
  type ProfileLeg,
  type ProfileWaypoint,
  type RouteProfile,
  type TerrainLeg,
} from './routeProfile';
import type { RouteTerrain } from './routeTerrain';

/** The clearance does not apply within this distance of a take-off, hover or landing. */
const SITE_RADIUS_NM = 1;

interface LegContext {
  /** Null when it is unknown. The leg then starts at its cruise altitude. */
  readonly startAltFt: number | null;
  readonly siteAltFt: number | null;
  /** Where the clearance applies, between the previous site and the next. */
  readonly enRoute: DistanceRange;
}

function getEndDistanceNm(leg: FlownLeg): number {
  return convertFractionToDistanceNm(leg, 1);
}

/** True when the next thing that the aircraft does after the leg is a hover or a landing. */
function endsAtSite({ legs, rows }: FlownRoute, leg: FlownLeg, legIndex: number): boolean {
  const nextLeg = legs[legIndex + 1];
  if (!nextLeg) return true;
  if (continuesPattern(nextLeg, leg)) return false;

  const actions = rows[leg.waypointIndex]?.waypoint.actions ?? [];
  const laterActions = actions.slice(actions.findIndex(({ id }) => id === leg.actionId) + 1);
  const nextAction = laterActions.find(({ kind }) => kind !== 'configChange');
  return nextAction?.kind === 'hover' || nextAction?.kind === 'landing';
}

/** A leg that the pilot has set too low is drawn where it is planned, so no floor is above `cruiseAltFt`. */
function listFloors(
  { leg, scan }: TerrainLeg,
  enRoute: DistanceRange,
  cruiseAltFt: number,
  clearanceFt: number,
): AltitudeFloor[] {
  const floors: AltitudeFloor[] = [];
  scan?.sections.forEach(({ maxElevationFt }, index, { length }) => {
    const startNm = Math.max(convertFractionToDistanceNm(leg, index / length), enRoute.startNm);
    const endNm = Math.min(convertFractionToDistanceNm(leg, (index + 1) / length), enRoute.endNm);
    if (maxElevationFt === null || startNm >= endNm) return;
    floors.push({ startNm, endNm, altFt: Math.min(maxElevationFt + clearanceFt, cruiseAltFt) });
  });
  return floors;
}

/** A waypoint is drawn where the path hovers or lands there, or else where it arrives. */
function listProfileWaypoints(route: FlownRoute, legs: readonly ProfileLeg[]): ProfileWaypoint[] {
  const waypoints = route.rows.map(({ waypoint, altFt }): ProfileWaypoint => ({ waypoint, distanceNm: 0, altFt }));
  legs.forEach(({ leg, path }, legIndex) => {
    const row = route.rows[leg.waypointIndex];
    const isSite = endsAtSite(route, leg, legIndex);
    if (!row || leg.waypointIndex === 0 || (leg.kind !== 'transit' && !isSite)) return;
    const altFt = isSite ? row.altFt : (path[path.length - 1]?.altFt ?? null);
    waypoints[leg.waypointIndex] = { waypoint: row.waypoint, distanceNm: getEndDistanceNm(leg), altFt };
  });
  return waypoints;
}

function computePath({ aircraft, mission }: FlownRoute, terrainLeg: TerrainLeg, context: LegContext): LegPath {
  const { leg, scan, heightAboveGroundFt } = terrainLeg;
  if (leg.altFt === null) return { points: [], overheadClimbFt: 0, overheadDescentFt: 0 };

  const minutesPerNm = MINUTES_PER_HOUR / (leg.flight?.groundSpeedKt || aircraft.cruiseSpeedKt);
  const input = {
    startNm: leg.startDistanceNm,
    endNm: getEndDistanceNm(leg),
    startAltFt: context.startAltFt ?? leg.altFt,
    cruiseAltFt: leg.altFt,
    siteAltFt: context.siteAltFt,
    climbFtPerNm: aircraft.climbRateFtPerMin * minutesPerNm,
    descentFtPerNm: aircraft.descentRateFtPerMin * minutesPerNm,
  };
  if (scan && heightAboveGroundFt !== null)
    return computeTerrainFollowingPath(input, scan.sections, heightAboveGroundFt);
  return computeLegPath({
    ...input,
    floors: listFloors(terrainLeg, context.enRoute, leg.altFt, mission.settings.clearanceFt),
  });
}

export function buildRouteProfile(route: FlownRoute, terrain: RouteTerrain | null): RouteProfile {
  const siteLegs = route.legs.filter((leg, legIndex) => endsAtSite(route, leg, legIndex));
  let siteIndex = 0;
  let previousSiteNm = 0;
  let startAltFt = route.rows[0]?.altFt ?? null;

  const legs = listTerrainLegs(route, terrain).map((terrainLeg): ProfileLeg => {
    const { leg } = terrainLeg;
    const siteLeg = siteLegs[siteIndex] ?? leg;
    const siteAltFt = leg === siteLeg ? (route.rows[leg.waypointIndex]?.altFt ?? null) : null;
    const enRoute = { startNm: previousSiteNm + SITE_RADIUS_NM, endNm: getEndDistanceNm(siteLeg) - SITE_RADIUS_NM };
    const { points, ...overheads } = computePath(route, terrainLeg, { startAltFt, siteAltFt, enRoute });
    if (leg === siteLeg) {
      siteIndex++;
      previousSiteNm = getEndDistanceNm(leg);
      startAltFt = siteAltFt;
    } else {
      startAltFt = points[points.length - 1]?.altFt ?? null;
    }
    return { ...terrainLeg, ...overheads, path: points };
  });

  return {
    // The last leg ends at a site.
    distanceNm: previousSiteNm,
    clearanceFt: route.mission.settings.clearanceFt,
    legs,
    waypoints: listProfileWaypoints(route, legs),
    overheadNotes: listOverheadNotes(route, legs),
  };
}
