export { createLegLine } from './buildRouteLines';
export { ROUTE_PRIORITIES } from './buildWaypointMarkers';
export { DirectToLayer } from './DirectToLayer';
export { MapProfilePanel } from './MapProfilePanel';
export { RouteCursorLayer } from './RouteCursorLayer';
export { RouteLayer } from './RouteLayer';
export { isRouteTarget, type RouteTarget } from './routeTarget';
export { SarPatternPreviewLayer } from './SarPatternPreviewLayer';
export { useFitRoute } from './useFitRoute';
