import { useCallback, useEffect, useEffectEvent } from 'react';

import { useMapCamera } from '../../components/map';
import { isWorldwideBox } from '../../domain/geodesy/boxIntersection';
import type { Waypoint } from '../../domain/mission/mission';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useInstalledPacks } from '../packs';
import { computeRouteBounds } from './computeRouteBounds';

/** Below this zoom the map shows an overview, not an area that the user chose to plan in. */
const MIN_PLANNING_ZOOM = 6;

/**
 * Fits the camera to the route when the screen gains focus and when `routeId` changes, but not after an edit. For an
 * empty route it replaces an overview by an installed region. Returns a function that fits the route again.
 */
export function useFitRoute(routeId: string | null, waypoints: readonly Waypoint[]): () => void {
  const camera = useMapCamera();
  const isFocused = useIsScreenFocused();
  const regionBounds = useInstalledPacks().find(({ region }) => !isWorldwideBox(region.bounds))?.region.bounds;
  const emptyRouteBounds = waypoints.length === 0 ? regionBounds : undefined;

  const fitRoute = useCallback(() => {
    const bounds = computeRouteBounds(waypoints) ?? regionBounds;
    if (bounds) camera.fitBounds(bounds);
  }, [camera, regionBounds, waypoints]);

  const fitExistingRoute = useEffectEvent(() => {
    if (waypoints.length > 0) fitRoute();
  });

  useEffect(() => {
    if (isFocused) fitExistingRoute();
  }, [isFocused, routeId]);

  useEffect(() => {
    if (isFocused && emptyRouteBounds && camera.getZoom() < MIN_PLANNING_ZOOM) camera.fitBounds(emptyRouteBounds);
  }, [camera, emptyRouteBounds, isFocused]);

  return fitRoute;
}
