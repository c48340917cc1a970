import { useCallback, useState } from 'react';

import type { Waypoint } from '../../domain/mission/mission';
import { useLayout } from '../../hooks/useLayout';
import { useEditorFrame, useMissionEditor } from '../missionEditor';
import type { RouteTool, RouteToolProps } from './routeTool';

/** False once an undo or a sync has removed the waypoint or the action that the tool edits. */
function hasSubject(tool: RouteTool, waypoints: readonly Waypoint[]): boolean {
  if (!('waypointId' in tool) || tool.waypointId === null) return true;
  const waypoint = waypoints.find(({ id }) => id === tool.waypointId);
  return waypoint !== undefined && (tool.kind !== 'action' || waypoint.actions.some(({ id }) => id === tool.actionId));
}

/** Holds the open tool. In the narrow layout, the sheet is lowered while the pilot places points on the map. */
export function useRouteTool(): RouteToolProps & { readonly tool: RouteTool | null } {
  const { isWide } = useLayout();
  const { setPanelSize } = useEditorFrame();
  const { waypoints } = useMissionEditor().storedMission;
  const [tool, setTool] = useState<RouteTool | null>(null);
  if (tool && !hasSubject(tool, waypoints)) setTool(null);

  const isPlacing = tool?.kind === 'mapPlacement';
  const onOpenTool = useCallback(
    (nextTool: RouteTool | null) => {
      const isNextToolPlacement = nextTool?.kind === 'mapPlacement';
      if (!isWide && isNextToolPlacement !== isPlacing) setPanelSize(isNextToolPlacement ? 'collapsed' : 'regular');
      setTool(nextTool);
    },
    [isPlacing, isWide, setPanelSize],
  );

  return { tool, onOpenTool };
}
