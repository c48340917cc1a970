import { useId } from 'react';

import { saveAction } from '../../../domain/mission/actionEdits';
import type { LegAction } from '../../../domain/mission/legAction';
import type { PlanRow } from '../../../domain/plan/planRow';
import { useMissionEditor } from '../../missionEditor';
import type { FieldState } from '../fieldState';

export interface ActionFieldsProps<Action extends LegAction> {
  readonly action: Action;
  readonly row: PlanRow;
  readonly fieldState: FieldState;
}

interface ActionEdits<Action extends LegAction> {
  /** Ignores null, which a required field never reports. */
  changeDuration(durationMin: number | null): void;
  changeParams(changes: Partial<Action['params']>): void;
}

/** Each change is saved at once. The keystrokes in one field form one undo step. */
export function useActionEdits<Action extends LegAction>(action: Action): ActionEdits<Action> {
  const { editMission } = useMissionEditor();
  const formId = useId();

  function saveChanges(editedAction: Action, fieldNames: readonly string[]): void {
    editMission((mission) => saveAction(mission, editedAction), { coalesceKey: `${formId}:${fieldNames.join()}` });
  }

  return {
    changeDuration: (durationMin) =>
      saveChanges({ ...action, durationMin: durationMin ?? action.durationMin }, ['durationMin']),
    changeParams: (changes) =>
      saveChanges({ ...action, params: { ...action.params, ...changes } }, Object.keys(changes)),
  };
}
