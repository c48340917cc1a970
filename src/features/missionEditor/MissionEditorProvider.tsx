import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FormattersProvider } from '../../components/FormattersProvider';
import { useShowToast } from '../../components/overlays/ToastProvider';
import { isMissionEditable } from '../../domain/mission/missionStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUserScope } from '../../hooks/useUserScope';
import { useSubscription } from '../account';
import { useMissionPlan } from '../plan';
import { getMissionStore, useRecord } from '../records';
import { createEditorStore, selectHistory } from './createEditorStore';
import { MissionUnavailable } from './MissionUnavailable';
import { type EditorTab, MissionEditorContext } from './useMissionEditor';

interface MissionEditorProviderProps {
  /** Must not change while mounted; use it as the `key`. */
  readonly missionId: string;
  readonly children: ReactNode;
}

export function MissionEditorProvider({ missionId, children }: MissionEditorProviderProps): ReactElement {
  const { t } = useTranslation(['missions', 'common']);
  const scope = useUserScope();
  const showToast = useShowToast();
  const navigation = useAppNavigation();
  const isSubscribed = useSubscription().status === 'active';
  const [store] = useState(() =>
    createEditorStore(scope, missionId, (items, undoEdit) =>
      showToast({
        message: t('editor.loadRescheduled', { count: items.length }),
        action: { label: t('common:undo'), onPress: undoEdit },
      }),
    ),
  );
  const state = useStore(store);
  const storedMission = useRecord(getMissionStore, missionId);
  const { plan, isLoading } = useMissionPlan(storedMission && (state.preview ?? storedMission));

  const actions = useMemo(() => {
    const { openSubscriptionGate, openMissionEditor } = navigation;
    const gatedActions = {
      editMission: openSubscriptionGate,
      saveMission: openSubscriptionGate,
      undoEdit: openSubscriptionGate,
      redoEdit: openSubscriptionGate,
    };
    return {
      ...state.actions,
      ...(!isSubscribed && gatedActions),
      openTab: (tab: EditorTab) => openMissionEditor(missionId, tab),
    };
  }, [state.actions, isSubscribed, navigation, missionId]);

  if (!storedMission || !plan) return <MissionUnavailable mission={storedMission} onEdit={actions.editMission} />;

  const { mission } = plan;
  const isReadOnly = !isSubscribed || !isMissionEditable(storedMission);
  const { undoStack, redoStack } = selectHistory(state, storedMission);
  const editor = {
    ...actions,
    mission,
    storedMission,
    plan,
    isPlanLoading: isLoading,
    isReadOnly,
    canUndo: !isReadOnly && undoStack.length > 0,
    canRedo: !isReadOnly && redoStack.length > 0,
    selectedWaypointId: mission.waypoints.find(({ id }) => id === state.selectedWaypointId)?.id ?? null,
    areDetailsOpen: state.areDetailsOpen,
  };
  return (
    <MissionEditorContext value={editor}>
      <FormattersProvider fuelDensityKgPerL={plan.aircraft.fuelDensityKgPerL}>{children}</FormattersProvider>
    </MissionEditorContext>
  );
}
