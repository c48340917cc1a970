import type { FlownLeg, FlownRoute } from '../route/flownRoute';
import type { TerrainLeg } from './routeProfile';
import type { RouteTerrain } from './routeTerrain';
import { findTerrainClearance } from './terrainClearance';

export function continuesPattern(leg: FlownLeg, previousLeg: FlownLeg | undefined): boolean {
  return leg.actionId !== null && leg.actionId === previousLeg?.actionId;
}

function findHeightAboveGroundFt(route: FlownRoute, leg: FlownLeg): number | null {
  const action = route.rows[leg.waypointIndex]?.waypoint.actions.find(({ id }) => id === leg.actionId);
  return action?.kind === 'sarPattern' && action.params.altitudeReference === 'agl' ? action.params.altitudeFt : null;
}

export function listTerrainLegs(route: FlownRoute, terrain: RouteTerrain | null): TerrainLeg[] {
  let scanIndex = 0;
  return route.legs.map((leg, legIndex) => {
    scanIndex = continuesPattern(leg, route.legs[legIndex - 1]) ? scanIndex + 1 : 0;
    const clearance = findTerrainClearance(terrain, leg);
    return {
      leg,
      clearance,
      scan: clearance?.scans[scanIndex] ?? null,
      heightAboveGroundFt: findHeightAboveGroundFt(route, leg),
    };
  });
}

/** Returns each transit leg and the first leg of each SAR pattern: one leg for each clearance. */
export function selectFirstLegs<Leg extends TerrainLeg>(legs: readonly Leg[]): Leg[] {
  return legs.filter(({ leg }, index) => !continuesPattern(leg, legs[index - 1]?.leg));
}
