import type { RoutePoint } from '../mission/mission';
import type { TerrainSources } from '../terrain/scanCorridor';
import { convertFixToRoutePoint } from './airwayLeg';
import { computeCruisingLevelFt, computeMagneticCourseDeg } from './cruisingLevels';
import { computeDirectLegClearance, type DirectLegClearance } from './directLegClearance';
import type { IfrRoute, IfrRouteQuery, IfrRoutesResponse, NoRouteReason } from './ifrRoute';

const MAX_REQUEST_COUNT = 3;

export interface DirectLeg extends DirectLegClearance {
  /** The fix at which the leg joins or leaves the airways. */
  readonly fixIdent: string;
  readonly altFt: number;
}

/** A route whose direct legs are at altitudes that clear the known terrain. */
export interface ClearRoute extends IfrRoute {
  readonly departureLeg: DirectLeg;
  readonly arrivalLeg: DirectLeg;
}

export type NoClearRouteReason = NoRouteReason | { readonly kind: 'terrain'; readonly requiredCeilingFt: number };

export interface ClearRouteResult extends Pick<IfrRoutesResponse, 'edition'> {
  readonly routes: readonly ClearRoute[];
  readonly noRouteReason: NoClearRouteReason | null;
}

export interface SectorQuery extends Pick<IfrRouteQuery, 'ceilingFt' | 'cruiseSpeedKt' | 'hasGnss'> {
  readonly departure: RoutePoint;
  readonly destination: RoutePoint;
  readonly takeOffTimeMs: number;
}

type RouteFetcher = (query: IfrRouteQuery) => Promise<IfrRoutesResponse>;

function createRouteClearer(sector: SectorQuery, sources: TerrainSources): (route: IfrRoute) => Promise<ClearRoute> {
  const clearancesByLeg = new Map<string, DirectLegClearance>();

  async function clearLeg(
    from: RoutePoint,
    to: RoutePoint,
    fixIdent: string,
    proposedAltFt: number,
  ): Promise<DirectLeg> {
    const legKey = [from.lat, from.lon, to.lat, to.lon].join();
    const clearance = clearancesByLeg.get(legKey) ?? (await computeDirectLegClearance(sources, from, to));
    clearancesByLeg.set(legKey, clearance);
    const { minAltFt } = clearance;
    if (minAltFt === null || minAltFt <= proposedAltFt) return { ...clearance, fixIdent, altFt: proposedAltFt };
    const altFt = computeCruisingLevelFt(minAltFt, computeMagneticCourseDeg(from, to, sector.takeOffTimeMs));
    return { ...clearance, fixIdent, altFt };
  }

  return async (route) => {
    const entry = route.waypoints[0];
    const exit = route.waypoints.at(-1);
    if (!entry || !exit) throw new RangeError('route.waypoints must not be empty');
    return {
      ...route,
      departureLeg: await clearLeg(sector.departure, convertFixToRoutePoint(entry), entry.ident, entry.altFt),
      arrivalLeg: await clearLeg(convertFixToRoutePoint(exit), sector.destination, exit.ident, route.arrivalAltFt),
    };
  };
}

function getHighestLevelFt({ departureLeg, waypoints, arrivalLeg }: ClearRoute): number {
  return Math.max(...[departureLeg, ...waypoints, arrivalLeg].map(({ altFt }) => altFt));
}

/**
 * Fetches routes and raises their direct legs to clear the terrain, which only the device knows. Where that exceeds the
 * ceiling, the request is repeated without the obstructed fixes.
 */
async function searchBelowCeiling(
  sector: SectorQuery,
  sources: TerrainSources,
  fetchRoutes: RouteFetcher,
): Promise<ClearRouteResult> {
  const { departure, destination, ceilingFt, cruiseSpeedKt, hasGnss } = sector;
  const clearRoute = createRouteClearer(sector, sources);
  const obstructedRoutes: ClearRoute[] = [];
  const listObstructedIdents = (legKey: 'departureLeg' | 'arrivalLeg'): string[] =>
    obstructedRoutes.flatMap((route) => (route[legKey].altFt > ceilingFt ? route[legKey].fixIdent : []));
  let result: ClearRouteResult = { edition: null, routes: [], noRouteReason: null };

  for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount++) {
    const response = await fetchRoutes({
      departure: { lat: departure.lat, lon: departure.lon },
      destination: { lat: destination.lat, lon: destination.lon },
      ceilingFt,
      cruiseSpeedKt,
      hasGnss,
      excludedEntryIdents: listObstructedIdents('departureLeg'),
      excludedExitIdents: listObstructedIdents('arrivalLeg'),
    });
    const routes: ClearRoute[] = [];
    for (const proposedRoute of response.routes) {
      const route = await clearRoute(proposedRoute);
      if (getHighestLevelFt(route) <= ceilingFt) routes.push(route);
      else obstructedRoutes.push(route);
    }
    if (routes.length > 0 || result.routes.length === 0) result = { ...response, routes };
    if (routes.length === response.routes.length) break;
  }

  if (result.routes.length > 0 || obstructedRoutes.length === 0) return result;
  const requiredCeilingFt = Math.min(...obstructedRoutes.map(getHighestLevelFt));
  return { ...result, noRouteReason: { kind: 'terrain', requiredCeilingFt } };
}

/** Returns the routes that clear the terrain. The ceiling that it reports as required also clears the direct legs. */
export async function findClearRoutes(
  sector: SectorQuery,
  sources: TerrainSources,
  fetchRoutes: RouteFetcher,
): Promise<ClearRouteResult> {
  const result = await searchBelowCeiling(sector, sources, fetchRoutes);
  const ceilingFt = result.noRouteReason?.kind === 'aboveCeiling' ? result.noRouteReason.requiredCeilingFt : null;
  if (ceilingFt === null) return result;

  const raisedResult = await searchBelowCeiling({ ...sector, ceilingFt }, sources, fetchRoutes);
  return raisedResult.noRouteReason?.kind === 'terrain' ? raisedResult : result;
}
