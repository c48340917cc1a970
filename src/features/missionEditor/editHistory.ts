import type { Mission } from '../../domain/mission/mission';

const MAX_UNDO_STEP_COUNT = 100;

export interface EditHistory {
  /** Both stacks have their top at the end. */
  readonly undoStack: readonly Mission[];
  readonly redoStack: readonly Mission[];
  readonly lastCoalesceKey: string | null;
}

export interface HistoryStep {
  readonly history: EditHistory;
  readonly mission: Mission;
}

export const EMPTY_EDIT_HISTORY: EditHistory = { undoStack: [], redoStack: [], lastCoalesceKey: null };

/** Consecutive edits with the same `coalesceKey`, such as the keystrokes in one field, form one undo step. */
export function recordEdit(history: EditHistory, missionBeforeEdit: Mission, coalesceKey: string | null): EditHistory {
  const isCoalesced = coalesceKey !== null && coalesceKey === history.lastCoalesceKey;
  const undoStack = isCoalesced
    ? history.undoStack
    : [...history.undoStack, missionBeforeEdit].slice(-MAX_UNDO_STEP_COUNT);
  return { undoStack, redoStack: [], lastCoalesceKey: coalesceKey };
}

export function computeUndoStep({ undoStack, redoStack }: EditHistory, currentMission: Mission): HistoryStep | null {
  const mission = undoStack.at(-1);
  const history = {
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, currentMission],
    lastCoalesceKey: null,
  };
  return mission ? { history, mission } : null;
}

export function computeRedoStep({ undoStack, redoStack }: EditHistory, currentMission: Mission): HistoryStep | null {
  const mission = redoStack.at(-1);
  const history = {
    undoStack: [...undoStack, currentMission],
    redoStack: redoStack.slice(0, -1),
    lastCoalesceKey: null,
  };
  return mission ? { history, mission } : null;
}

/** Gives every step the forecast `appliedWeatherSetId`, so that undo and redo keep it. */
export function applyForecastToHistory(history: EditHistory, appliedWeatherSetId: string | null): EditHistory {
  const applyForecast = (mission: Mission): Mission => ({ ...mission, appliedWeatherSetId });
  return {
    ...history,
    undoStack: history.undoStack.map(applyForecast),
    redoStack: history.redoStack.map(applyForecast),
  };
}
