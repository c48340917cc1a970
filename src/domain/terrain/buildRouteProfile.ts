import type { FlownLeg, FlownRoute } from '../route/flownRoute';
import { MINUTES_PER_HOUR } from '../units/conversionFactors';
import { computeLegPath, type AltitudeFloor, type LegPath } from './computeLegPath';
import { continuesPattern, listTerrainLegs } from './listTerrainLegs';
import {
  convertFractionToDistanceNm,
  type DistanceRange,
  type OverheadNote,
  type ProfileLeg,
  type ProfileWaypoint,
  type RouteProfile,
  type TerrainLeg,
} from './routeProfile';
import type { RouteTerrain } from './routeTerrain';
import { roundUpAltitudeFt } from './terrainClearance';

/** The clearance does not apply within this distance of a take-off, hover or landing. */
const SITE_RADIUS_NM = 1;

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

function followTerrain(
  { leg, scan }: TerrainLeg,
  heightFt: number,
  nominalAltFt: number,
  siteAltFt: number | null,
): LegPath {
  const altitudesFt = scan?.sections.map(({ groundElevationFt }) =>
    groundElevationFt === null ? nominalAltFt : groundElevationFt + heightFt,
  ) ?? [nominalAltFt, nominalAltFt];
  const points = altitudesFt.map((altFt, index) => ({
    distanceNm: convertFractionToDistanceNm(leg, index / (altitudesFt.length - 1)),
    altFt,
  }));
  if (siteAltFt !== null) points.push({ distanceNm: getEndDistanceNm(leg), altFt: siteAltFt });
  return { points, overheadClimbFt: 0, overheadDescentFt: 0 };
}

function listOverheadNotes(
  { rows, aircraft }: FlownRoute,
  direction: OverheadNote['direction'],
  heightsFt: readonly number[],
): OverheadNote[] {
  const rateFtPerMin = direction === 'climb' ? aircraft.climbRateFtPerMin : aircraft.descentRateFtPerMin;
  return rows.flatMap(({ waypoint }, index) => {
    const heightFt = roundUpAltitudeFt(heightsFt[index] ?? 0);
    return heightFt > 0 ? [{ waypointId: waypoint.id, direction, heightFt, durationMin: heightFt / rateFtPerMin }] : [];
  });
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

export function buildRouteProfile(route: FlownRoute, terrain: RouteTerrain | null): RouteProfile {
  const { aircraft, rows } = route;
  const { clearanceFt } = route.mission.settings;
  const siteDistancesNm = [
    0,
    ...route.legs.filter((leg, index) => endsAtSite(route, leg, index)).map(getEndDistanceNm),
  ];
  const overheadClimbsFt: number[] = [];
  const overheadDescentsFt: number[] = [];
  let siteIndex = 0;
  let startAltFt = rows[0]?.altFt ?? null;

  function computePath(terrainLeg: TerrainLeg, cruiseAltFt: number, siteAltFt: number | null): LegPath {
    const { leg, heightAboveGroundFt } = terrainLeg;
    if (heightAboveGroundFt !== null) return followTerrain(terrainLeg, heightAboveGroundFt, cruiseAltFt, siteAltFt);

    const minutesPerNm = MINUTES_PER_HOUR / (leg.flight?.groundSpeedKt || aircraft.cruiseSpeedKt);
    const enRoute = {
      startNm: (siteDistancesNm[siteIndex] ?? 0) + SITE_RADIUS_NM,
      endNm: (siteDistancesNm[siteIndex + 1] ?? Infinity) - SITE_RADIUS_NM,
    };
    return computeLegPath({
      startNm: leg.startDistanceNm,
      endNm: getEndDistanceNm(leg),
      startAltFt: startAltFt ?? cruiseAltFt,
      cruiseAltFt,
      siteAltFt,
      climbFtPerNm: aircraft.climbRateFtPerMin * minutesPerNm,
      descentFtPerNm: aircraft.descentRateFtPerMin * minutesPerNm,
      floors: listFloors(terrainLeg, enRoute, cruiseAltFt, clearanceFt),
    });
  }

  const legs = listTerrainLegs(route, terrain).map((terrainLeg, legIndex): ProfileLeg => {
    const { leg } = terrainLeg;
    const isSite = endsAtSite(route, leg, legIndex);
    const siteAltFt = isSite ? (rows[leg.waypointIndex]?.altFt ?? null) : null;
    const legPath = leg.altFt === null ? null : computePath(terrainLeg, leg.altFt, siteAltFt);
    const path = legPath?.points ?? [];
    const startWaypointIndex = leg.kind === 'transit' ? leg.waypointIndex - 1 : leg.waypointIndex;
    overheadClimbsFt[startWaypointIndex] =
      (overheadClimbsFt[startWaypointIndex] ?? 0) + (legPath?.overheadClimbFt ?? 0);
    overheadDescentsFt[leg.waypointIndex] =
      (overheadDescentsFt[leg.waypointIndex] ?? 0) + (legPath?.overheadDescentFt ?? 0);
    startAltFt = isSite ? siteAltFt : (path[path.length - 1]?.altFt ?? null);
    if (isSite) siteIndex++;
    return { ...terrainLeg, path };
  });

  return {
    distanceNm: siteDistancesNm[siteDistancesNm.length - 1] ?? 0,
    clearanceFt,
    legs,
    waypoints: listProfileWaypoints(route, legs),
    overheadNotes: [
      ...listOverheadNotes(route, 'descent', overheadDescentsFt),
      ...listOverheadNotes(route, 'climb', overheadClimbsFt),
    ],
  };
}
