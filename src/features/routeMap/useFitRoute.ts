import { useCallback, useEffect, useEffectEvent } from 'react';

import { useMapCamera } from '../../components/map';
import type { Waypoint } from '../../domain/mission/mission';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { computeRouteBounds } from './computeRouteBounds';

/**
 * Fits the camera to the route when the screen gains focus and when `routeId` changes, but not after an edit.
 * Returns a function that fits it again.
 */
export function useFitRoute(routeId: string | null, waypoints: readonly Waypoint[]): () => void {
  const camera = useMapCamera();
  const isFocused = useIsScreenFocused();

  const fitRoute = useCallback(() => {
    const bounds = computeRouteBounds(waypoints);
    if (bounds) camera.fitBounds(bounds);
  }, [camera, waypoints]);
  const fitCurrentRoute = useEffectEvent(fitRoute);

  useEffect(() => {
    if (isFocused) fitCurrentRoute();
  }, [isFocused, routeId]);

  return fitRoute;
}
