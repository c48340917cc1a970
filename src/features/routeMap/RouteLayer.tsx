import { memo, useMemo } from 'react';

import { useMapLayer, useMapView } from '../../components/map';
import type { Waypoint } from '../../domain/mission/mission';
import { buildRoutePath } from '../../domain/route/routePath';
import { buildRouteLines } from './buildRouteLines';
import { buildWaypointMarkers } from './buildWaypointMarkers';

interface RouteLayerProps {
  readonly waypoints: readonly Waypoint[];
  readonly selectedWaypointId?: string | null;
  /** In flight, an index of `buildRoutePath(waypoints)`; null when no leg is active, as during a direct-to. */
  readonly activeLegIndex?: number | null;
  /** Makes the markers and transit legs drag handles. */
  readonly isEditable?: boolean;
  /** Its marker hides no chart symbol, so that the drag can hit the symbol under it. */
  readonly draggedWaypointId?: string;
}

export const RouteLayer = memo(function RouteLayer({
  waypoints,
  selectedWaypointId = null,
  activeLegIndex,
  isEditable = false,
  draggedWaypointId,
}: RouteLayerProps): null {
  const isNight = useMapView((view) => view.isNight);
  const legs = useMemo(() => buildRoutePath(waypoints), [waypoints]);
  const content = useMemo(() => {
    const activeWaypointId = legs.find((_, legIndex) => legIndex === activeLegIndex)?.waypointId ?? null;
    return {
      lines: buildRouteLines(legs, { activeLegIndex, isEditable, isNight }),
      markers: buildWaypointMarkers(waypoints, { selectedWaypointId, activeWaypointId, draggedWaypointId, isEditable }),
    };
  }, [activeLegIndex, draggedWaypointId, isEditable, isNight, legs, selectedWaypointId, waypoints]);
  useMapLayer('route', content);
  return null;
});
