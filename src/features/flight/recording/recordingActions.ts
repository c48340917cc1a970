import { i18n } from '../../../config/i18n/i18n';
import type { Flight } from '../../../domain/guidance/flight';
import { markMissionFlown } from '../../../domain/mission/missionStatus';
import { hasMovement, summarizeTrace } from '../../../domain/traces/summarizeTrace';
import type { TracePoint } from '../../../domain/traces/trace';
import { appendToPath, type TracePath } from '../../../domain/traces/traceSegments';
import { getTracePointsPath } from '../../../formats/trace/tracePointsFile';
import { getIsoTime } from '../../../services/clock/Clock';
import type { UserScope } from '../../../services/UserScope';
import { getMissionStore, getTraceStore } from '../../records';
import { getFlightClock } from '../position/positionStore';
import { getFlightStore } from '../state/flightStore';
import { setFlightMessage } from '../state/messageStore';
import { EMPTY_LIVE_TRACE, getLiveTraceStore, getRecordingStore } from './recordingStore';

/** A shorter silence has already been shown as "Position lost". */
const MIN_REPORTED_GAP_MS = 30_000;

export async function startRecording(scope: UserScope): Promise<void> {
  const store = getRecordingStore(scope);
  if (store.getState().value) return;

  await store.updateValue(() => ({
    traceId: scope.services.createId(),
    startedAtMs: getFlightClock(scope).getTimeMs(),
  }));
  await resumeRecording(scope);
  await startBackgroundRecording(scope);
}

/** Points the trace writer at this user's recording, or stops it when there is none. */
export async function resumeRecording(scope: UserScope): Promise<void> {
  const { writer } = scope.services.traceRecording;
  const recording = getRecordingStore(scope).getState().value;
  try {
    // A record exists already when the process was killed in the middle of stopping.
    if (!recording || getTraceStore(scope).getRecord(recording.traceId)) return await clearRecording(scope);
    const points = await writer.openTrace(getTracePointsPath(scope.directory, recording.traceId));
    getLiveTraceStore(scope).setState({ path: points.reduce<TracePath>(appendToPath, []) });
  } catch {
    getLiveTraceStore(scope).setState({ isWriteFailing: recording !== null });
  }
}

/** The system can end background updates with no event, so this is repeated on every return to the foreground. */
export async function startBackgroundRecording(scope: UserScope): Promise<void> {
  if (!getRecordingStore(scope).getState().value) return;
  const notification = {
    title: i18n.t('flight:recording.notificationTitle'),
    body: i18n.t('flight:recording.notificationBody'),
  };
  await scope.services.traceRecording.backgroundLocation
    .startUpdates(notification)
    .catch(() => setFlightMessage(scope, { kind: 'foregroundOnly' }));
}

/** The recording stays stored until its points and its record are on disk, so that a failed stop can be repeated. */
export async function stopRecording(scope: UserScope): Promise<void> {
  const { writer } = scope.services.traceRecording;
  const liveTraceStore = getLiveTraceStore(scope);
  const recording = getRecordingStore(scope).getState().value;
  if (!recording || liveTraceStore.getState().isStopping) return;

  const flight = getFlightStore(scope).getState().value;
  liveTraceStore.setState({ isStopping: true });
  try {
    await writer.openTrace(getTracePointsPath(scope.directory, recording.traceId));
    await saveTrace(scope, recording.traceId, await writer.closeTrace(), flight);
    await clearRecording(scope);
  } catch {
    liveTraceStore.setState({ isStopping: false, isWriteFailing: true });
  }
}

/** Saves a running trace and starts another. */
export async function restartRecording(scope: UserScope): Promise<void> {
  if (!getRecordingStore(scope).getState().value) return;
  await stopRecording(scope);
  await startRecording(scope);
}

/** Mirrors the trace writer's events into the live trace. Returns the function that unsubscribes. */
export function subscribeToTraceWriter(scope: UserScope): () => void {
  const store = getLiveTraceStore(scope);
  return scope.services.traceRecording.writer.subscribe((event) => {
    if (event.kind !== 'point') return store.setState({ isWriteFailing: event.kind === 'writeFailed' });

    const { path } = store.getState();
    const durationMs = event.point.t - (path.at(-1)?.at(-1)?.t ?? event.point.t);
    if (event.point.isAfterGap && durationMs >= MIN_REPORTED_GAP_MS)
      setFlightMessage(scope, { kind: 'traceGap', durationMs });
    store.setState({ path: appendToPath(path, event.point) });
  });
}

/** A recording in which the aircraft never moved is discarded, so that it does not make the mission flown. */
async function saveTrace(
  scope: UserScope,
  traceId: string,
  points: readonly TracePoint[],
  { mission, aircraft }: Flight,
): Promise<void> {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || !hasMovement(points)) {
    await scope.services.fileStore.deleteFile(getTracePointsPath(scope.directory, traceId));
    return setFlightMessage(scope, { kind: 'traceDiscarded' });
  }

  const summary = summarizeTrace(points);
  const isSaved = await getTraceStore(scope).saveRecord({
    ...summary,
    id: traceId,
    userId: scope.userId,
    missionId: mission?.id ?? null,
    missionName: mission?.name ?? null,
    startedAt: new Date(firstPoint.t).toISOString(),
    endedAt: new Date(lastPoint.t).toISOString(),
  });
  if (!isSaved) throw new Error(`The record of trace ${traceId} was not written`);

  const savedMission = mission && getMissionStore(scope).getRecord(mission.id);
  if (savedMission?.status === 'planned') {
    await getMissionStore(scope).saveRecord(markMissionFlown(savedMission, aircraft, getIsoTime(scope.services.clock)));
  }
  setFlightMessage(scope, { kind: 'traceSaved', distanceNm: summary.distanceNm });
}

async function clearRecording(scope: UserScope): Promise<void> {
  const { writer, backgroundLocation } = scope.services.traceRecording;
  const store = getRecordingStore(scope);
  await writer.closeTrace();
  if (store.getState().value) await store.updateValue(() => null);
  getLiveTraceStore(scope).setState(EMPTY_LIVE_TRACE);
  // With no open trace, updates that failed to stop record nothing; the next launch stops them again.
  await backgroundLocation.stopUpdates().catch(() => undefined);
}
