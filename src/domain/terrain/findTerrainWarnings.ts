import type { FlownRoute } from '../route/flownRoute';
import { listTerrainLegs, selectFirstLegs } from './listTerrainLegs';
import type { TerrainLeg } from './routeProfile';
import type { RouteTerrain } from './routeTerrain';
import type { NoTerrainDataWarning, TerrainWarning } from './terrainWarning';

/** A leg that is partly unknown still warns when it is too low for the known part. */
function findClearanceWarnings({ leg, clearance, heightAboveGroundFt }: TerrainLeg): TerrainWarning[] {
  const { actionId, altFt } = leg;
  const waypointIds = [leg.waypointId] as const;
  if (actionId !== null && heightAboveGroundFt !== null) {
    return [{ kind: 'visualTerrainSeparation', waypointIds, actionId, heightFt: heightAboveGroundFt }];
  }
  if (!clearance?.highestPoint || clearance.knownSafeAltFt === null) return [];
  if (altFt === null || altFt >= clearance.knownSafeAltFt) return [];
  const { knownSafeAltFt: safeAltFt, highestPoint } = clearance;
  return [{ kind: 'belowSafeAltitude', waypointIds, actionId, altFt, safeAltFt, highestPoint }];
}

function findNoDataWarnings(legs: readonly TerrainLeg[]): NoTerrainDataWarning[] {
  const unknownLegs = legs.filter(
    ({ scan, heightAboveGroundFt }) => heightAboveGroundFt === null && scan?.unknownFraction !== 0,
  );
  if (unknownLegs.length === 0) return [];
  return [
    {
      kind: 'noTerrainData',
      waypointIds: [...new Set(unknownLegs.map(({ leg }) => leg.waypointId))],
      distanceNm: unknownLegs.reduce(
        (sumNm, { leg, scan }) => sumNm + leg.distanceNm * (scan?.unknownFraction ?? 1),
        0,
      ),
    },
  ];
}

/** A SAR pattern gives at most one warning for all its legs. */
export function findTerrainWarnings(route: FlownRoute, terrain: RouteTerrain | null): TerrainWarning[] {
  const legs = listTerrainLegs(route, terrain);
  return [...selectFirstLegs(legs).flatMap(findClearanceWarnings), ...findNoDataWarnings(legs)];
}
