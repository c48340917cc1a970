import { type ReactElement, useState } from 'react';

import type { Mission } from '../../../domain/mission/mission';
import { useEditorFrame } from '../../missionEditor';
import { useMissionPlan } from '../../plan';
import { MapProfilePanel } from '../../routeMap';

const PROFILE_HEIGHT = 184;

/** The vertical profile of an option, which cannot be edited until it is the mission's route. */
export function OptionProfile({ mission }: { readonly mission: Mission }): ReactElement | null {
  const { plan, isLoading } = useMissionPlan(mission);
  const [selectedWaypointId, setSelectedWaypointId] = useState<string | null>(null);
  const { mapInsets } = useEditorFrame();
  if (!plan) return null;

  return (
    <MapProfilePanel
      height={PROFILE_HEIGHT}
      bottomInset={mapInsets.bottom}
      plan={plan}
      isLoading={isLoading}
      selectedWaypointId={selectedWaypointId}
      onSelectWaypoint={setSelectedWaypointId}
      onEditMission={null}
    />
  );
}
