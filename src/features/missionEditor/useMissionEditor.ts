import { createContext } from 'react';

import type { MissionEditorRoutes } from '../../config/routes';
import type { Mission } from '../../domain/mission/mission';
import type { MissionPlan } from '../../domain/plan/missionPlan';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { EditorActions } from './createEditorStore';

export type EditorTab = keyof MissionEditorRoutes;

/** Every function has a stable identity while `isReadOnly` is unchanged. */
export interface MissionEditor extends EditorActions {
  /** The preview when there is one, and otherwise `storedMission`. */
  readonly mission: Mission;
  readonly storedMission: Mission;
  readonly plan: MissionPlan;
  /** True while the plan lacks terrain or weather that is still being read. */
  readonly isPlanLoading: boolean;
  /** True without a subscription, and for a flown or archived mission. */
  readonly isReadOnly: boolean;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly selectedWaypointId: string | null;
  readonly areDetailsOpen: boolean;
  openTab(tab: EditorTab): void;
}

export const MissionEditorContext = createContext<MissionEditor | null>(null);

export function useMissionEditor(): MissionEditor {
  return useRequiredContext(MissionEditorContext, 'MissionEditorContext');
}
