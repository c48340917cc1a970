import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '../../../components/layout/Panel';
import { useMapPadding } from '../../../components/map';
import type { LatLon } from '../../../domain/geodesy/latLon';
import type { Mission } from '../../../domain/mission/mission';
import { useEditorFrame } from '../../missionEditor';
import { useMissionPlan } from '../../plan';
import { RouteCursorLayer } from '../../routeMap';
import { VerticalProfile } from '../../terrain';

const PROFILE_HEIGHT = 184;

/** The vertical profile of an option, which cannot be edited until it is the mission's route. */
export function OptionProfile({ mission }: { readonly mission: Mission }): ReactElement | null {
  const { plan, isLoading } = useMissionPlan(mission);
  const [selectedWaypointId, setSelectedWaypointId] = useState<string | null>(null);
  const [cursorPosition, setCursorPosition] = useState<LatLon | null>(null);
  useMapPadding({ bottom: useEditorFrame().mapInsets.bottom + PROFILE_HEIGHT });
  if (!plan) return null;

  return (
    <Panel style={styles.panel}>
      <RouteCursorLayer position={cursorPosition} />
      <VerticalProfile
        plan={plan}
        isLoading={isLoading}
        selectedWaypointId={selectedWaypointId}
        onSelectWaypoint={setSelectedWaypointId}
        onCursorChange={setCursorPosition}
        onEditMission={null}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { height: PROFILE_HEIGHT },
});
