import type { ReactElement } from 'react';

import { useMissionEditor } from '../missionEditor';
import { RouteLayer } from '../routeMap';
import { UserPointLayer } from '../userPoints';
import { WaypointList } from './list/WaypointList';
import { RouteMapOverlay } from './map/RouteMapOverlay';
import { RouteToolSheet } from './RouteToolSheet';
import { useRouteTool } from './useRouteTool';

/** The Route tab: the waypoint list, the map's layers and controls, and the sheet of the open tool. */
export function RouteEditor(): ReactElement {
  const { mission, storedMission, selectedWaypointId, isReadOnly } = useMissionEditor();
  const { tool, onOpenTool } = useRouteTool();
  // A drag's preview shares every earlier waypoint with the stored mission.
  const draggedWaypoint = mission.waypoints.find((waypoint, index) => waypoint !== storedMission.waypoints[index]);

  return (
    <>
      <UserPointLayer />
      <RouteLayer
        waypoints={mission.waypoints}
        selectedWaypointId={selectedWaypointId}
        draggedWaypointId={draggedWaypoint?.id}
        isEditable={!isReadOnly}
      />
      <RouteMapOverlay tool={tool} onOpenTool={onOpenTool} />
      <WaypointList onOpenTool={onOpenTool} />
      {tool && <RouteToolSheet tool={tool} onOpenTool={onOpenTool} />}
    </>
  );
}
