import { CEILING_RANGE_FT } from '../ifrLimits';
import type { IfrRouteQuery, NoRouteReason } from '../ifrRoute';
import type { AirwayGraph } from './airwayGraph';
import { createPathSearch, isEquippedFor } from './createPathSearch';
import { findPath } from './findPath';
import { findLowestPath, getHighestAltFt } from './pathVariants';

/** Relaxes one constraint of `query` after another, and names the first whose removal gives a route. */
export function explainNoRoute(graph: AirwayGraph, query: IfrRouteQuery): NoRouteReason {
  const unlimitedQuery = { ...query, ceilingFt: CEILING_RANGE_FT.max };
  const search = createPathSearch(graph, unlimitedQuery);

  const higherPath = findLowestPath(search, 'levelFt');
  if (higherPath) {
    const requiredCeilingFt = getHighestAltFt(higherPath, 'levelFt');
    return { kind: 'aboveCeiling', meaFt: getHighestAltFt(higherPath, 'meaFt'), requiredCeilingFt };
  }
  if (findPath(createPathSearch(graph, { ...unlimitedQuery, hasGnss: true }))) return { kind: 'gnssRequired' };

  const offLevelPath = findLowestPath({ ...search, isEdgeUsable: (edge) => isEquippedFor(edge, query) }, 'meaFt');
  if (offLevelPath)
    return { kind: 'aboveCeiling', meaFt: getHighestAltFt(offLevelPath, 'meaFt'), requiredCeilingFt: null };

  if (search.entryDistancesNm.size === 0) return { kind: 'departureOffNetwork' };
  return { kind: search.exitDistancesNm.size === 0 ? 'destinationOffNetwork' : 'notConnected' };
}
