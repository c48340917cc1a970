import type { ReactElement } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { useMissionEditor } from '../missionEditor';
import { UserPointSheet } from '../userPoints';
import { ActionSheet } from './actions/ActionSheet';
import type { RouteTool, RouteToolProps } from './routeTool';
import { WaypointSearchSheet } from './search/WaypointSearchSheet';
import { WaypointSheet } from './waypoint/WaypointSheet';

/** Renders nothing for a tool that is shown on the map. */
export function RouteToolSheet({
  tool,
  onOpenTool,
}: RouteToolProps & { readonly tool: RouteTool }): ReactElement | null {
  const { isWide } = useLayout();
  const { plan } = useMissionEditor();
  const row = 'waypointId' in tool ? plan.rows.find(({ waypoint }) => waypoint.id === tool.waypointId) : undefined;

  switch (tool.kind) {
    case 'search':
      return isWide && tool.waypointId === null ? null : (
        <WaypointSearchSheet waypointId={tool.waypointId} onOpenTool={onOpenTool} />
      );
    case 'waypoint':
      return row ? <WaypointSheet key={tool.waypointId} row={row} onOpenTool={onOpenTool} /> : null;
    case 'action': {
      const action = row?.waypoint.actions.find(({ id }) => id === tool.actionId);
      return row && action ? (
        <ActionSheet key={action.id} action={action} row={row} onClose={() => onOpenTool(tool.returnTool)} />
      ) : null;
    }
    case 'newUserPoint':
      return <UserPointSheet subject={tool} onClose={() => onOpenTool(null)} />;
    case 'mapPlacement':
    case 'mapSelection':
      return null;
  }
}
