import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUserScope } from '../../../hooks/useUserScope';
import { getTraceStore } from '../../records';
import { getRecordingStore } from '../recording/recordingStore';
import { endFlight } from '../state/flightLifecycle';
import { setFlightMessage } from '../state/messageStore';
import { usePanelActions } from './panelStore';

/** Ends the flight, then opens the trace that this saved, or else the mission list. */
export function useEndFlightAndExit(): () => Promise<void> {
  const scope = useUserScope();
  const { closePanel } = usePanelActions();
  const { openMissionList, openTraceReplay } = useAppNavigation();

  return async () => {
    const recordingStore = getRecordingStore(scope);
    const traceId = recordingStore.getState().value?.traceId;
    await endFlight(scope);
    closePanel();

    // A recording remains when saving failed. The in-flight screen shows that failure and can repeat the save.
    if (recordingStore.getState().value) return;

    // A message expires only while it is displayed, so it would otherwise appear on the next flight.
    setFlightMessage(scope, null);
    if (traceId && getTraceStore(scope).getRecord(traceId)) openTraceReplay(traceId);
    else openMissionList();
  };
}
