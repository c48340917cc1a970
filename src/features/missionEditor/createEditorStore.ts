import isEqual from 'lodash.isequal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { findRescheduledLoadItems } from '../../domain/mission/loadSchedule';
import type { LoadItem, Mission } from '../../domain/mission/mission';
import { applyMissionEdit } from '../../domain/mission/missionStatus';
import { getIsoTime } from '../../services/clock/Clock';
import type { UserScope } from '../../services/UserScope';
import { getMissionStore } from '../records';
import {
  applyForecastToHistory,
  computeRedoStep,
  computeUndoStep,
  type EditHistory,
  EMPTY_EDIT_HISTORY,
  type HistoryStep,
  recordEdit,
} from './editHistory';

export interface EditorActions {
  /** Saves the edit at once, and returns a planned mission to draft. */
  editMission(edit: (mission: Mission) => Mission, options?: { readonly coalesceKey?: string }): void;
  /** Saves a status change, which is not an undo step. */
  saveMission(mission: Mission): void;
  /** Shows an unsaved mission in place of the stored one, until the next edit or a call with null. */
  previewMission(mission: Mission | null): void;
  undoEdit(): void;
  redoEdit(): void;
  selectWaypoint(waypointId: string | null): void;
  openDetails(): void;
  closeDetails(): void;
}

export interface EditorState {
  readonly history: EditHistory;
  /** The mission as this editor last saved it. */
  readonly savedMission: Mission | null;
  readonly preview: Mission | null;
  readonly selectedWaypointId: string | null;
  readonly areDetailsOpen: boolean;
  readonly actions: EditorActions;
}

/** Undo must not revert a change from elsewhere. A downloaded forecast keeps the history; any other change clears it. */
export function selectHistory({ history, savedMission }: EditorState, mission: Mission | null): EditHistory {
  if (!savedMission || !mission) return EMPTY_EDIT_HISTORY;

  const { appliedWeatherSetId, updatedAt, syncState } = mission;
  if (!isEqual({ ...savedMission, appliedWeatherSetId, updatedAt, syncState }, mission)) return EMPTY_EDIT_HISTORY;
  return appliedWeatherSetId === savedMission.appliedWeatherSetId
    ? history
    : applyForecastToHistory(history, appliedWeatherSetId);
}

export function createEditorStore(
  scope: UserScope,
  missionId: string,
  onLoadRescheduled: (items: readonly LoadItem[], undoEdit: () => void) => void,
): StoreApi<EditorState> {
  const missionStore = getMissionStore(scope);

  return createStore<EditorState>((setState, getState) => {
    function saveWithHistory(mission: Mission, history: EditHistory): void {
      setState({ history, savedMission: mission });
      void missionStore.saveRecord(mission);
    }

    function applyStep(computeStep: (history: EditHistory, currentMission: Mission) => HistoryStep | null): void {
      setState({ preview: null });
      const currentMission = missionStore.getRecord(missionId);
      const step = currentMission && computeStep(selectHistory(getState(), currentMission), currentMission);
      if (!step) return;
      const editedMission = applyMissionEdit(currentMission, () => step.mission, getIsoTime(scope.services.clock));
      if (editedMission !== currentMission) saveWithHistory(editedMission, step.history);
    }

    const actions: EditorActions = {
      editMission: (edit, options) =>
        applyStep((history, currentMission) => {
          const mission = edit(currentMission);
          const isRouteEdit = mission.waypoints !== currentMission.waypoints;
          const rescheduledItems = isRouteEdit ? findRescheduledLoadItems(currentMission, mission) : [];
          if (rescheduledItems.length > 0) onLoadRescheduled(rescheduledItems, actions.undoEdit);
          return { mission, history: recordEdit(history, currentMission, options?.coalesceKey ?? null) };
        }),
      saveMission: (mission) => saveWithHistory(mission, selectHistory(getState(), missionStore.getRecord(missionId))),
      previewMission: (preview) => setState({ preview }),
      undoEdit: () => applyStep(computeUndoStep),
      redoEdit: () => applyStep(computeRedoStep),
      selectWaypoint: (selectedWaypointId) => setState({ selectedWaypointId }),
      openDetails: () => setState({ areDetailsOpen: true }),
      closeDetails: () => setState({ areDetailsOpen: false }),
    };
    return {
      history: EMPTY_EDIT_HISTORY,
      savedMission: null,
      preview: null,
      selectedWaypointId: null,
      areDetailsOpen: false,
      actions,
    };
  });
}
