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
  const { mission, selectedWaypointId, isReadOnly } = useMissionEditor();
  const { tool, onOpenTool } = useRouteTool();

  return (
    <>
      <UserPointLayer />
      <RouteLayer waypoints={mission.waypoints} selectedWaypointId={selectedWaypointId} isEditable={!isReadOnly} />
      <RouteMapOverlay tool={tool} onOpenTool={onOpenTool} />
      <WaypointList onOpenTool={onOpenTool} />
      {tool && <RouteToolSheet tool={tool} onOpenTool={onOpenTool} />}
    </>
  );
}
