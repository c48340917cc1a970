import type { FlownLeg, FlownRoute } from '../route/flownRoute';
import type { TerrainLeg } from './routeProfile';
import type { RouteTerrain } from './routeTerrain';
import { findTerrainClearance } from './terrainClearance';

function findHeightAboveGroundFt(route: FlownRoute, leg: FlownLeg): number | null {
  const action = route.rows[leg.waypointIndex]?.waypoint.actions.find(({ id }) => id === leg.actionId);
  return action?.kind === 'sarPattern' && action.params.altitudeReference === 'agl' ? action.params.altitudeFt : null;
}

export function listTerrainLegs(route: FlownRoute, terrain: RouteTerrain | null): TerrainLeg[] {
  let scanIndex = 0;
  return route.legs.map((leg, legIndex) => {
    const continuesPattern = leg.actionId !== null && leg.actionId === route.legs[legIndex - 1]?.actionId;
    scanIndex = continuesPattern ? scanIndex + 1 : 0;
    const clearance = findTerrainClearance(terrain, leg);
    return {
      leg,
      clearance,
      scan: clearance?.scans[scanIndex] ?? null,
      heightAboveGroundFt: findHeightAboveGroundFt(route, leg),
    };
  });
}
