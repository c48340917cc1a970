import FlatQueue from 'flatqueue';

import { memoizeByIdentity } from '../../collections/memoizeByIdentity';
import type { AirwayGraph, GraphEdge } from './airwayGraph';
import type { GraphPath, PathSearch } from './pathSearch';

const NO_INDEX = -1;

type PathFinder = (search: PathSearch) => GraphPath | null;

/**
 * The search reads typed copies of the graph and reuses its working memory, so its inner loop allocates nothing. A state
 * is a node. Where airway changes have a cost, a state is instead the edge of arrival, numbered after the nodes.
 */
function createPathFinder({ nodes }: AirwayGraph): PathFinder {
  const edges = nodes.flatMap((node) => node.edges);
  const edgeLengthsNm = Float64Array.from(edges, ({ distanceNm }) => distanceNm);
  const coordinates = Float64Array.from(nodes.flatMap(({ x, y, z }) => [x, y, z]));
  const nodeIndexByState = Int32Array.from([...nodes, ...edges.map(({ to }) => to)], ({ index }) => index);
  const firstEdgeIndexes = new Int32Array(nodes.length + 1);
  for (const node of nodes) firstEdgeIndexes[node.index + 1] = (firstEdgeIndexes[node.index] ?? 0) + node.edges.length;

  const nodeCount = nodes.length;
  const stateCount = nodeIndexByState.length;
  const exitLegsNm = new Float64Array(nodeCount).fill(Infinity);
  const costsNm = new Float64Array(stateCount).fill(Infinity);
  const distancesNm = new Float64Array(stateCount);
  const previousStates = new Int32Array(stateCount);
  const arrivalEdgeIndexes = new Int32Array(stateCount);
  const expandedFlags = new Uint8Array(stateCount);
  const queue = new FlatQueue<number>();
  const reachedStates: number[] = [];

  /** Returns false when no path through the state can stay within `maxDistanceNm`. */
  function enqueueState(
    { destination, maxDistanceNm }: PathSearch,
    state: number,
    costNm: number,
    distanceNm: number,
  ): boolean {
    const offset = 3 * (nodeIndexByState[state] ?? 0);
    const deltaX = (coordinates[offset] ?? 0) - destination.x;
    const deltaY = (coordinates[offset + 1] ?? 0) - destination.y;
    const deltaZ = (coordinates[offset + 2] ?? 0) - destination.z;
    const chordNm = Math.sqrt(deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
    if (distanceNm + chordNm > maxDistanceNm) return false;

    costsNm[state] = costNm;
    distancesNm[state] = distanceNm;
    expandedFlags[state] = 0;
    reachedStates.push(state);
    queue.push(state, costNm + chordNm);
    return true;
  }

  function expandState(search: PathSearch, state: number, nodeIndex: number): void {
    const { isEdgeUsable, getEdgePenaltyNm, airwayChangePenaltyNm } = search;
    const arrivalAirway = airwayChangePenaltyNm && edges[arrivalEdgeIndexes[state] ?? NO_INDEX]?.airway;
    const stateCostNm = costsNm[state] ?? Infinity;
    const endEdgeIndex = firstEdgeIndexes[nodeIndex + 1] ?? 0;
    expandedFlags[state] = 1;

    for (let edgeIndex = firstEdgeIndexes[nodeIndex] ?? 0; edgeIndex < endEdgeIndex; edgeIndex++) {
      const edgeState = nodeCount + edgeIndex;
      const nextState = airwayChangePenaltyNm ? edgeState : (nodeIndexByState[edgeState] ?? 0);
      const lengthNm = edgeLengthsNm[edgeIndex] ?? Infinity;
      const knownCostNm = costsNm[nextState] ?? Infinity;
      let costNm = stateCostNm + lengthNm;
      if (costNm >= knownCostNm) continue;

      const edge = edges[edgeIndex];
      if (edge === undefined || !isEdgeUsable(edge)) continue;
      if (getEdgePenaltyNm) costNm += getEdgePenaltyNm(edge);
      if (arrivalAirway && arrivalAirway !== edge.airway) costNm += airwayChangePenaltyNm;
      if (costNm < knownCostNm && enqueueState(search, nextState, costNm, (distancesNm[state] ?? 0) + lengthNm)) {
        previousStates[nextState] = state;
        arrivalEdgeIndexes[nextState] = edgeIndex;
      }
    }
  }

  function findBestExitState(search: PathSearch): number {
    let bestState = NO_INDEX;
    let bestCostNm = Infinity;
    while ((queue.peekValue() ?? Infinity) < bestCostNm) {
      const state = queue.pop() ?? NO_INDEX;
      if (expandedFlags[state] === 1) continue;
      const nodeIndex = nodeIndexByState[state] ?? 0;
      const totalCostNm = (costsNm[state] ?? Infinity) + (exitLegsNm[nodeIndex] ?? Infinity);
      if (totalCostNm < bestCostNm) {
        bestState = state;
        bestCostNm = totalCostNm;
      }
      expandState(search, state, nodeIndex);
    }
    return bestState;
  }

  function tracePath(exitState: number): GraphPath {
    const pathEdges: GraphEdge[] = [];
    for (let state = exitState; arrivalEdgeIndexes[state] !== NO_INDEX; state = previousStates[state] ?? 0) {
      const edge = edges[arrivalEdgeIndexes[state] ?? NO_INDEX];
      if (edge !== undefined) pathEdges.push(edge);
    }
    const exitLegNm = exitLegsNm[nodeIndexByState[exitState] ?? 0] ?? Infinity;
    return { edges: pathEdges.reverse(), distanceNm: (distancesNm[exitState] ?? Infinity) + exitLegNm };
  }

  return (search) => {
    try {
      for (const [{ index }, legNm] of search.exitDistancesNm) exitLegsNm[index] = legNm;
      for (const [{ index }, legNm] of search.entryDistancesNm) {
        if (enqueueState(search, index, legNm, legNm)) arrivalEdgeIndexes[index] = NO_INDEX;
      }
      const exitState = findBestExitState(search);
      return exitState === NO_INDEX ? null : tracePath(exitState);
    } finally {
      for (const { index } of search.exitDistancesNm.keys()) exitLegsNm[index] = Infinity;
      for (const state of reachedStates) costsNm[state] = Infinity;
      reachedStates.length = 0;
      queue.clear();
    }
  };
}

const getPathFinder = memoizeByIdentity(createPathFinder);

/** A* search for the cheapest path from any entry to any exit. The chord to the destination is the heuristic. */
export function findPath(search: PathSearch): GraphPath | null {
  return getPathFinder(search.graph)(search);
}
