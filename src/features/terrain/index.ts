export { getRouteAnalysis } from './getRouteAnalysis';
export { useRouteTerrain } from './useRouteTerrain';
