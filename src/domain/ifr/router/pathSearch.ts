import type { EarthVector } from '../earthVector';
import type { AirwayGraph, GraphEdge, GraphNode } from './airwayGraph';

export interface PathSearch {
  readonly graph: AirwayGraph;
  /** The nodes at which a path can begin and end, with the lengths of their direct legs. */
  readonly entryDistancesNm: ReadonlyMap<GraphNode, number>;
  readonly exitDistancesNm: ReadonlyMap<GraphNode, number>;
  readonly destination: EarthVector;
  readonly maxDistanceNm: number;
  readonly isEdgeUsable: (edge: GraphEdge) => boolean;
  /** Added to the cost of an edge, which is otherwise its length. */
  readonly getEdgePenaltyNm?: (edge: GraphEdge) => number;
  readonly airwayChangePenaltyNm?: number;
}

export interface GraphPath {
  readonly edges: readonly GraphEdge[];
  /** With both direct legs. */
  readonly distanceNm: number;
}

/** Returns `search` limited to the edges that also satisfy `isEdgeAllowed`. */
export function restrictSearch(search: PathSearch, isEdgeAllowed: (edge: GraphEdge) => boolean): PathSearch {
  return { ...search, isEdgeUsable: (edge) => isEdgeAllowed(edge) && search.isEdgeUsable(edge) };
}
