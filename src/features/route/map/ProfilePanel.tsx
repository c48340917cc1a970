import { useState, type ReactElement } from 'react';

import { Panel } from '../../../components/layout/Panel';
import { useMapPadding } from '../../../components/map';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { useLayout } from '../../../hooks/useLayout';
import { useEditorFrame, useMissionEditor } from '../../missionEditor';
import { RouteCursorLayer } from '../../routeMap';
import { VerticalProfile } from '../../terrain';

const REGULAR_HEIGHT = 208;
const COMPACT_HEIGHT = 184;
const MIN_REGULAR_WINDOW_HEIGHT = 760;

export function ProfilePanel(): ReactElement {
  const height = useLayout().height >= MIN_REGULAR_WINDOW_HEIGHT ? REGULAR_HEIGHT : COMPACT_HEIGHT;
  const { mapInsets } = useEditorFrame();
  const { plan, isPlanLoading, isReadOnly, selectedWaypointId, selectWaypoint, editMission } = useMissionEditor();
  const [cursorPosition, setCursorPosition] = useState<LatLon | null>(null);
  useMapPadding({ bottom: mapInsets.bottom + height });

  return (
    <Panel style={{ height }}>
      <RouteCursorLayer position={cursorPosition} />
      <VerticalProfile
        plan={plan}
        isLoading={isPlanLoading}
        selectedWaypointId={selectedWaypointId}
        onSelectWaypoint={selectWaypoint}
        onCursorChange={setCursorPosition}
        onEditMission={isReadOnly ? null : editMission}
      />
    </Panel>
  );
}
