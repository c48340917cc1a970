import FlatQueue from 'flatqueue';

import type { AirwayGraph, GraphEdge, GraphNode } from './airwayGraph';
import { computeChordNm, type EarthVector } from '../earthVector';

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

/** A partial path, linked back to its entry. */
interface SearchLabel {
  readonly node: GraphNode;
  readonly edge: GraphEdge | null;
  readonly previous: SearchLabel | null;
  readonly stateIndex: number;
  readonly costNm: number;
  readonly distanceNm: number;
}

function listEdges(lastLabel: SearchLabel): GraphEdge[] {
  const edges: GraphEdge[] = [];
  for (let label: SearchLabel | null = lastLabel; label?.edge; label = label.previous) edges.push(label.edge);
  return edges.reverse();
}

/** A* search for the cheapest path from any entry to any exit. The chord to the destination is the heuristic. */
export function findPath(search: PathSearch): GraphPath | null {
  const { exitDistancesNm, destination, maxDistanceNm, isEdgeUsable, getEdgePenaltyNm } = search;
  const { airwayChangePenaltyNm = 0 } = search;
  const { nodes, searchCosts } = search.graph;
  const queue = new FlatQueue<SearchLabel>();
  const visitedStateIndexes: number[] = [];
  let bestPath: GraphPath | null = null;
  let bestCostNm = Infinity;

  function enqueueLabel(label: SearchLabel): void {
    const remainingNm = computeChordNm(label.node, destination);
    if (label.distanceNm + remainingNm > maxDistanceNm) return;
    searchCosts[label.stateIndex] = label.costNm;
    visitedStateIndexes.push(label.stateIndex);
    queue.push(label, label.costNm + remainingNm);
  }

  function expandLabel(label: SearchLabel): void {
    for (const edge of label.node.edges) {
      // The cost of an airway change depends on the edge of arrival, so that search has one state per edge.
      const stateIndex = airwayChangePenaltyNm > 0 ? nodes.length + edge.index : edge.to.index;
      let costNm = label.costNm + edge.distanceNm + (getEdgePenaltyNm?.(edge) ?? 0);
      if (airwayChangePenaltyNm > 0 && label.edge && label.edge.airway !== edge.airway) costNm += airwayChangePenaltyNm;
      if (costNm >= (searchCosts[stateIndex] ?? Infinity) || !isEdgeUsable(edge)) continue;
      const distanceNm = label.distanceNm + edge.distanceNm;
      enqueueLabel({ node: edge.to, edge, previous: label, stateIndex, costNm, distanceNm });
    }
  }

  for (const [node, distanceNm] of search.entryDistancesNm) {
    enqueueLabel({ node, edge: null, previous: null, stateIndex: node.index, costNm: distanceNm, distanceNm });
  }
  while ((queue.peekValue() ?? Infinity) < bestCostNm) {
    const label = queue.pop();
    if (!label || label.costNm !== searchCosts[label.stateIndex]) continue;
    const exitDistanceNm = exitDistancesNm.get(label.node);
    if (exitDistanceNm !== undefined && label.costNm + exitDistanceNm < bestCostNm) {
      bestCostNm = label.costNm + exitDistanceNm;
      bestPath = { edges: listEdges(label), distanceNm: label.distanceNm + exitDistanceNm };
    }
    expandLabel(label);
  }

  for (const stateIndex of visitedStateIndexes) searchCosts[stateIndex] = Infinity;
  return bestPath;
}

/** Returns `search` limited to the edges that also satisfy `isEdgeAllowed`. */
export function restrictSearch(search: PathSearch, isEdgeAllowed: (edge: GraphEdge) => boolean): PathSearch {
  return { ...search, isEdgeUsable: (edge) => isEdgeAllowed(edge) && search.isEdgeUsable(edge) };
}
