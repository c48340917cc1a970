import type { ReactElement } from 'react';

import { useLayout } from '../../../hooks/useLayout';
import { useEditorFrame, useMissionEditor } from '../../missionEditor';
import { MapProfilePanel } from '../../routeMap';

const REGULAR_HEIGHT = 208;
const COMPACT_HEIGHT = 184;
const MIN_REGULAR_WINDOW_HEIGHT = 760;

export function ProfilePanel(): ReactElement {
  const height = useLayout().height >= MIN_REGULAR_WINDOW_HEIGHT ? REGULAR_HEIGHT : COMPACT_HEIGHT;
  const { mapInsets } = useEditorFrame();
  const { plan, isPlanLoading, isReadOnly, selectedWaypointId, selectWaypoint, editMission } = useMissionEditor();

  return (
    <MapProfilePanel
      height={height}
      bottomInset={mapInsets.bottom}
      plan={plan}
      isLoading={isPlanLoading}
      selectedWaypointId={selectedWaypointId}
      onSelectWaypoint={selectWaypoint}
      onEditMission={isReadOnly ? null : editMission}
    />
  );
}
