import { solveGeodesic } from '../../geodesy/geodesic';
import type { LatLon } from '../../geodesy/latLon';
import { MINUTES_PER_HOUR } from '../../units/conversionFactors';
import { assignCruisingLevelsFt } from '../cruisingLevels';
import { MAX_SECTOR_NM, MIN_SECTOR_NM } from '../ifrLimits';
import {
  type IfrRoute,
  type IfrRouteQuery,
  type IfrRouteResult,
  type IfrWaypoint,
  ROUTE_MERITS,
  type RouteMerit,
} from '../ifrRoute';
import type { AirwayGraph } from './airwayGraph';
import { computeSharedFraction } from '../trackDistance';
import { createPathSearch } from './createPathSearch';
import { explainNoRoute } from './explainNoRoute';
import { findPath } from './findPath';
import type { GraphPath, PathSearch } from './pathSearch';
import {
  findAlternativePaths,
  findFewestChangesPath,
  findLowestPath,
  getHighestAltFt,
  minimizeAirwayChanges,
} from './pathVariants';

const MAX_ROUTE_COUNT = 5;
const MAX_SHARED_FRACTION = 0.7;
/** Limits the other routes to this multiple of the shortest, plus the allowance. */
const MAX_LENGTH_FACTOR = 1.4;
const LENGTH_ALLOWANCE_NM = 20;

/** Less is better. */
const MERIT_SCORERS: Record<RouteMerit, (route: IfrRoute) => number> = {
  shortest: ({ distanceNm }) => distanceNm,
  lowest: ({ highestMeaFt }) => highestMeaFt,
  fewestChanges: ({ airways }) => airways.length,
};

/** Each direct leg takes the level of the airway leg beside it. */
function convertPathToRoute(path: GraphPath, { cruiseSpeedKt }: IfrRouteQuery): IfrRoute {
  const { edges, distanceNm } = path;
  const levelsFt = assignCruisingLevelsFt(edges);
  const waypoints = edges.flatMap(({ from, to, airway, meaFt, levelFt }, edgeIndex): IfrWaypoint[] => {
    const altFt = levelsFt[edgeIndex] ?? levelFt;
    const waypoint = { ...to.fix, airway, meaFt, altFt };
    return edgeIndex === 0 ? [{ ...from.fix, airway: null, meaFt: null, altFt }, waypoint] : [waypoint];
  });
  const arrivalAltFt = levelsFt.at(-1);
  if (arrivalAltFt === undefined) throw new RangeError('path.edges must not be empty');
  return {
    merits: [],
    distanceNm,
    durationMin: (distanceNm / cruiseSpeedKt) * MINUTES_PER_HOUR,
    highestMeaFt: getHighestAltFt(path, 'meaFt'),
    airways: edges.map(({ airway }) => airway).filter((airway, index) => airway !== edges[index - 1]?.airway),
    waypoints,
    arrivalAltFt,
  };
}

function listCandidatePaths(fullSearch: PathSearch, shortestPath: GraphPath): GraphPath[] {
  const search = { ...fullSearch, maxDistanceNm: shortestPath.distanceNm * MAX_LENGTH_FACTOR + LENGTH_ALLOWANCE_NM };
  return [shortestPath, findLowestPath(search, 'meaFt'), findFewestChangesPath(search), ...findAlternativePaths(search)]
    .filter((path) => path !== null)
    .map((path) => minimizeAirwayChanges(search, path));
}

/** Each merit goes to the first route that has the best score. */
function assignMerits(routes: readonly IfrRoute[]): IfrRoute[] {
  const findBestIndex = (merit: RouteMerit): number => {
    const scores = routes.map(MERIT_SCORERS[merit]);
    return scores.indexOf(Math.min(...scores));
  };
  return routes.map((route, routeIndex) => ({
    ...route,
    merits: ROUTE_MERITS.filter((merit) => findBestIndex(merit) === routeIndex),
  }));
}

/** Keeps the routes that have a merit, and then those whose track differs from every route already kept. */
function selectDistinctRoutes(candidates: readonly IfrRoute[], query: IfrRouteQuery): IfrRoute[] {
  const getTrack = ({ waypoints }: IfrRoute): LatLon[] => [query.departure, ...waypoints, query.destination];
  const routes = candidates.filter(({ merits }) => merits.length > 0);
  for (const candidate of candidates) {
    const isDistinctFrom = (route: IfrRoute): boolean =>
      computeSharedFraction(getTrack(candidate), getTrack(route)) <= MAX_SHARED_FRACTION;
    if (routes.length < MAX_ROUTE_COUNT && routes.every(isDistinctFrom)) routes.push(candidate);
  }
  return routes;
}

/** Returns up to five routes that satisfy `isRouteValid`, the shortest first, or the reason why there is none. */
export function findIfrRoutes(
  graph: AirwayGraph,
  query: IfrRouteQuery,
  isRouteValid: (route: IfrRoute) => boolean,
): IfrRouteResult {
  const sectorNm = solveGeodesic(query.departure, query.destination).distanceNm;
  if (sectorNm < MIN_SECTOR_NM) return { routes: [], noRouteReason: { kind: 'sectorTooShort' } };
  if (sectorNm > MAX_SECTOR_NM) return { routes: [], noRouteReason: { kind: 'sectorTooLong' } };

  const search = createPathSearch(graph, query);
  const shortestPath = findPath(search);
  if (!shortestPath) return { routes: [], noRouteReason: explainNoRoute(graph, query) };

  const candidates = listCandidatePaths(search, shortestPath)
    .map((path) => convertPathToRoute(path, query))
    .filter(isRouteValid);
  if (candidates.length === 0) return { routes: [], noRouteReason: { kind: 'failedValidation' } };
  return { routes: selectDistinctRoutes(assignMerits(candidates), query), noRouteReason: null };
}
