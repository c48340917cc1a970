import { useEffect, useRef } from 'react';

import { useMapCamera } from '../../../components/map';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useMissionEditor } from '../../missionEditor';
import { useFitRoute } from '../../routeMap';

/**
 * Fits the route when the tab opens and when several waypoints arrive at once, as from an import, and reveals a
 * waypoint when the pilot selects it. Returns a function that fits the route.
 */
export function useRouteCamera(): () => void {
  const camera = useMapCamera();
  const isFocused = useIsScreenFocused();
  const { storedMission, selectedWaypointId } = useMissionEditor();
  const { waypoints } = storedMission;
  const fitRoute = useFitRoute(storedMission.id, waypoints);
  const previousRef = useRef({ waypoints, selectedWaypointId });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { waypoints, selectedWaypointId };
    if (!isFocused) return;

    if (waypoints !== previous.waypoints) {
      const previousIds = new Set(previous.waypoints.map(({ id }) => id));
      if (waypoints.filter(({ id }) => !previousIds.has(id)).length > 1) fitRoute();
    } else if (selectedWaypointId !== previous.selectedWaypointId) {
      const selectedWaypoint = waypoints.find(({ id }) => id === selectedWaypointId);
      if (selectedWaypoint) camera.revealPosition(selectedWaypoint);
    }
  }, [camera, fitRoute, isFocused, selectedWaypointId, waypoints]);

  return fitRoute;
}
