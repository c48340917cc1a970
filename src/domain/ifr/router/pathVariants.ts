import type { GraphEdge, GraphNode } from './airwayGraph';
import { findPath } from './findPath';
import { type GraphPath, type PathSearch, restrictSearch } from './pathSearch';

/** Exceeds any route's length, so the number of changes decides and the length breaks ties. */
const AIRWAY_CHANGE_PENALTY_NM = 100_000;
/** Share of an edge's length that is added for each earlier path through its end. */
const REUSE_PENALTY_FRACTION = 0.3;
const ALTERNATIVE_SEARCH_COUNT = 12;

type AltitudeKey = 'meaFt' | 'levelFt';

export function getHighestAltFt({ edges }: GraphPath, altitudeKey: AltitudeKey): number {
  return Math.max(...edges.map((edge) => edge[altitudeKey]));
}

/** Returns the shortest of the paths whose highest altitude is least, by lowering the limit until no path is left. */
export function findLowestPath(search: PathSearch, altitudeKey: AltitudeKey): GraphPath | null {
  let lowestPath: GraphPath | null = null;
  let path = findPath(search);
  while (path) {
    lowestPath = path;
    const limitFt = getHighestAltFt(path, altitudeKey);
    path = findPath(restrictSearch(search, (edge) => edge[altitudeKey] < limitFt));
  }
  return lowestPath;
}

export function findFewestChangesPath(search: PathSearch): GraphPath | null {
  return findPath({ ...search, airwayChangePenaltyNm: AIRWAY_CHANGE_PENALTY_NM });
}

/** Airways share legs. This keeps the fixes of `path` and its highest MEA, and names as few airways as possible. */
export function minimizeAirwayChanges(search: PathSearch, path: GraphPath): GraphPath {
  const nextNodes = new Map(path.edges.map(({ from, to }) => [from, to]));
  const highestMeaFt = getHighestAltFt(path, 'meaFt');
  const entries = [...search.entryDistancesNm].filter(([node]) => node === path.edges[0]?.from);
  const exits = [...search.exitDistancesNm].filter(([node]) => node === path.edges.at(-1)?.to);
  const sameFixesSearch = restrictSearch(
    { ...search, entryDistancesNm: new Map(entries), exitDistancesNm: new Map(exits) },
    ({ from, to, meaFt }) => nextNodes.get(from) === to && meaFt <= highestMeaFt,
  );
  return findFewestChangesPath(sameFixesSearch) ?? path;
}

/** The penalty method: each search makes the fixes of the paths before it more expensive. Paths can repeat. */
export function findAlternativePaths(search: PathSearch): GraphPath[] {
  const useCounts = new Map<GraphNode, number>();
  const getEdgePenaltyNm = ({ to, distanceNm }: GraphEdge): number =>
    (useCounts.get(to) ?? 0) * REUSE_PENALTY_FRACTION * distanceNm;

  const paths: GraphPath[] = [];
  while (paths.length < ALTERNATIVE_SEARCH_COUNT) {
    const path = findPath({ ...search, getEdgePenaltyNm });
    if (!path) break;
    paths.push(path);
    for (const { to } of path.edges) useCounts.set(to, (useCounts.get(to) ?? 0) + 1);
  }
  return paths.sort((first, second) => first.distanceNm - second.distanceNm);
}
