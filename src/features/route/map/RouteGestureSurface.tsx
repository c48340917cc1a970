import type { ReactElement } from 'react';

import {
  MapGestureSurface,
  type MapDragEvent,
  type MapDragHandlers,
  type MapPressEvent,
} from '../../../components/map';
import type { RoutePoint } from '../../../domain/mission/mission';
import { placePoint, type Placement } from '../../../domain/route/pointPlacement';
import { createPositionPoint } from '../../../domain/route/positionPoint';
import { useMissionEditor } from '../../missionEditor';
import { isRouteTarget } from '../../routeMap';
import type { RouteTool, RouteToolProps } from '../routeTool';
import { useRouteEdits } from '../useRouteEdits';
import { useTargetPointFinder } from './useTargetPointFinder';

const PREVIEW_WAYPOINT_ID = 'preview';

/** Dragging a marker moves its waypoint, and dragging a leg splits it. */
function getDragPlacement({ target }: MapDragEvent): Placement {
  return isRouteTarget(target) && target.kind === 'leg'
    ? { kind: 'insert', index: target.waypointIndex }
    : { kind: 'replace', waypointId: target.id };
}

export function RouteGestureSurface({
  tool,
  onOpenTool,
}: RouteToolProps & { readonly tool: RouteTool | null }): ReactElement {
  const { storedMission, isReadOnly, selectedWaypointId, selectWaypoint, previewMission } = useMissionEditor();
  const { placeMapPoint } = useRouteEdits();
  const findTargetPoint = useTargetPointFinder();

  // While a form with a map preview is open, the map only pans and zooms.
  if (tool?.kind === 'action' || tool?.kind === 'newUserPoint') return <MapGestureSurface />;

  function snapToPoint({ position, targets }: Pick<MapPressEvent, 'position' | 'targets'>): RoutePoint {
    return findTargetPoint(targets) ?? createPositionPoint('', position);
  }

  function handleTap(event: MapPressEvent): void {
    const markerId = event.targets.find(({ kind }) => kind === 'waypoint')?.id;
    const waypoint = storedMission.waypoints.find(({ id }) => id === markerId);

    if (tool?.kind === 'mapPlacement') {
      const { waypointId } = tool;
      placeMapPoint(
        waypoint ?? snapToPoint(event),
        waypointId === null ? { kind: 'append' } : { kind: 'replace', waypointId },
      );
      if (waypointId !== null) onOpenTool(null);
    } else if (waypoint) {
      const opensDetails = waypoint.id === selectedWaypointId || tool?.kind === 'waypoint';
      selectWaypoint(waypoint.id);
      onOpenTool(opensDetails ? { kind: 'waypoint', waypointId: waypoint.id } : null);
    } else {
      const dismissesTool = tool !== null && findTargetPoint(event.targets) === null;
      onOpenTool(dismissesTool ? null : { kind: 'mapSelection', event });
    }
  }

  function handleLongPress(event: MapPressEvent): void {
    placeMapPoint(snapToPoint(event), { kind: 'append' });
    if (tool?.kind !== 'mapPlacement') onOpenTool(null);
  }

  const dragHandlers: MapDragHandlers = {
    onMove: (event) =>
      previewMission(placePoint(storedMission, snapToPoint(event), getDragPlacement(event), PREVIEW_WAYPOINT_ID)),
    onEnd(event) {
      previewMission(null);
      placeMapPoint(snapToPoint(event), getDragPlacement(event));
    },
    onCancel: () => previewMission(null),
  };

  if (isReadOnly) return <MapGestureSurface onTap={handleTap} />;
  return <MapGestureSurface onTap={handleTap} onLongPress={handleLongPress} drag={dragHandlers} />;
}
