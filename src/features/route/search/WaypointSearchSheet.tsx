import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import type { RouteToolProps } from '../routeTool';
import { PointSearchSheet } from './PointSearchSheet';
import { useWaypointSearchActions } from './useWaypointSearchActions';

interface WaypointSearchSheetProps extends RouteToolProps {
  /** The waypoint to move, whose coordinates are then the editable query. Null adds a waypoint. */
  readonly waypointId: string | null;
}

export function WaypointSearchSheet({ waypointId, onOpenTool }: WaypointSearchSheetProps): ReactElement {
  const { t } = useTranslation('route');
  const { formatPosition } = useFormatters();
  const { waypoints } = useMissionEditor().storedMission;
  const searchActions = useWaypointSearchActions(waypointId, onOpenTool);
  const waypoint = waypoints.find(({ id }) => id === waypointId);

  return (
    <PointSearchSheet
      title={waypoint ? t('waypoint.moveTitle', { name: waypoint.name }) : t('addWaypoint')}
      near={waypoint ?? waypoints.at(-1)}
      initialQuery={waypoint && formatPosition(waypoint)}
      onClose={() => onOpenTool(waypoint ? { kind: 'waypoint', waypointId: waypoint.id } : null)}
      {...searchActions}
    />
  );
}
