import { around } from 'geokdbush';

import { solveGeodesic } from '../../geodesy/geodesic';
import type { LatLon } from '../../geodesy/latLon';
import { METRES_PER_KM, METRES_PER_NM } from '../../units/conversionFactors';
import { MAX_DIRECT_LEG_NM } from '../ifrLimits';
import type { IfrRouteQuery } from '../ifrRoute';
import type { AirwayGraph, GraphEdge, GraphNode } from './airwayGraph';
import { convertToEarthVector } from '../earthVector';
import type { PathSearch } from './pathSearch';

/** With more candidates, the shortest route would consist mostly of its direct legs. */
const JOIN_FIX_COUNT = 6;
const MAX_DIRECT_LEG_KM = (MAX_DIRECT_LEG_NM * METRES_PER_NM) / METRES_PER_KM;
const MAX_DETOUR_FACTOR = 2;

export function isEquippedFor({ isRnav }: GraphEdge, { hasGnss }: IfrRouteQuery): boolean {
  return hasGnss || !isRnav;
}

export function createPathSearch(graph: AirwayGraph, query: IfrRouteQuery): PathSearch {
  const { departure, destination, ceilingFt } = query;

  /** A fix serves only the nearer site, so that every path has at least one airway leg. */
  function findJoinDistancesNm(
    site: LatLon,
    otherSite: LatLon,
    excludedIdents: readonly string[],
  ): Map<GraphNode, number> {
    const computeLegNm = ({ fix }: GraphNode): number => solveGeodesic(site, fix).distanceNm;
    const canJoinAt = (node: GraphNode | undefined): boolean =>
      node !== undefined &&
      !excludedIdents.includes(node.fix.ident) &&
      node.edges.some((edge) => isEquippedFor(edge, query)) &&
      computeLegNm(node) < Math.min(MAX_DIRECT_LEG_NM, solveGeodesic(otherSite, node.fix).distanceNm);

    const nodes = around(graph.spatialIndex, site.lon, site.lat, JOIN_FIX_COUNT, MAX_DIRECT_LEG_KM, (nodeIndex) =>
      canJoinAt(graph.nodes[nodeIndex]),
    ).flatMap((nodeIndex) => graph.nodes[nodeIndex] ?? []);
    return new Map(nodes.map((node) => [node, computeLegNm(node)]));
  }

  return {
    graph,
    entryDistancesNm: findJoinDistancesNm(departure, destination, query.excludedEntryIdents),
    exitDistancesNm: findJoinDistancesNm(destination, departure, query.excludedExitIdents),
    destination: convertToEarthVector(destination),
    maxDistanceNm: MAX_DETOUR_FACTOR * solveGeodesic(departure, destination).distanceNm + 2 * MAX_DIRECT_LEG_NM,
    isEdgeUsable: (edge) => edge.levelFt <= ceilingFt && edge.levelFt <= edge.maxAltFt && isEquippedFor(edge, query),
  };
}
