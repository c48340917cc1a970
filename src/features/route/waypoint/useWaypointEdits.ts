import { useId } from 'react';

import type { Constraint } from '../../../domain/mission/mission';
import { updateConstraint, updateWaypoint, type WaypointChanges } from '../../../domain/mission/waypointEdits';
import type { PlanRow } from '../../../domain/plan/planRow';
import { useMissionEditor } from '../../missionEditor';
import type { FieldState } from '../fieldState';

export interface WaypointFieldsProps {
  readonly row: PlanRow;
  readonly fieldState: FieldState;
}

interface WaypointEdits {
  changeWaypoint(changes: WaypointChanges): void;
  changeConstraint(changes: Partial<Omit<Constraint, 'waypointId'>>): void;
}

/** Each change is saved at once. The keystrokes in one field form one undo step. */
export function useWaypointEdits(waypointId: string): WaypointEdits {
  const { editMission } = useMissionEditor();
  const formId = useId();
  const createEditOptions = (changes: object): { coalesceKey: string } => ({
    coalesceKey: `${formId}:${Object.keys(changes).join()}`,
  });

  return {
    changeWaypoint: (changes) =>
      editMission((mission) => updateWaypoint(mission, waypointId, changes), createEditOptions(changes)),
    changeConstraint: (changes) =>
      editMission((mission) => updateConstraint(mission, waypointId, changes), createEditOptions(changes)),
  };
}
