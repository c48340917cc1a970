import {
  getTracePointsDirectory,
  getTracePointsPath,
  parseTraceId,
  parseTracePoints,
} from '../../../formats/trace/tracePointsFile';
import type { UserScope } from '../../../services/UserScope';
import { getStorageHealthStore, getTraceStore, reportFileProblem } from '../../records';
import { getRecordingStore } from './recordingStore';

/** When the stored recording is damaged, the newest points file that has no trace record is the running one. */
export async function recoverRecording(scope: UserScope): Promise<void> {
  const { fileStore } = scope.services;
  const store = getRecordingStore(scope);
  const isDamaged = getStorageHealthStore(scope)
    .getState()
    .fileProblems.some(({ path }) => path.includes('state/recording'));
  if (store.getState().value || !isDamaged) return;

  const directory = getTracePointsDirectory(scope.directory);
  try {
    const { storedRecords } = getTraceStore(scope).getState();
    const traceIds = (await fileStore.listDirectory(directory))
      .map(parseTraceId)
      .filter((traceId) => !storedRecords.has(traceId));
    for (const traceId of traceIds) {
      const [firstPoint] = parseTracePoints(await fileStore.readText(getTracePointsPath(scope.directory, traceId)));
      const isNewest = firstPoint && firstPoint.t > (store.getState().value?.startedAtMs ?? -Infinity);
      if (isNewest) await store.updateValue(() => ({ traceId, startedAtMs: firstPoint.t }));
    }
  } catch {
    reportFileProblem(scope, { path: directory, reason: 'unreadable' });
  }
}
