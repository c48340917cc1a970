import { createStore } from 'zustand/vanilla';

import { getApiErrorCode, type ApiErrorCode } from '../../../api/ApiError';
import { memoizeByScope, type UserScope } from '../../../services/UserScope';
import { getWeatherStore } from '../weatherStore';
import { fetchMissionWeather, type DownloadProblem } from './fetchMissionWeather';

const RETRYABLE_ERROR_CODES: readonly (ApiErrorCode | null)[] = [
  'unreachable',
  'timeout',
  'providerFailed',
  'rateLimited',
  'internal',
  'unauthenticated',
];

export type DownloadStatus =
  | { readonly kind: 'running'; readonly controller: AbortController }
  | { readonly kind: 'failed'; readonly error: unknown }
  | { readonly kind: 'refused'; readonly problem: DownloadProblem };

/** By mission id. A mission has no status before its first attempt and after a successful one. */
export const getDownloadStatusStore = memoizeByScope(() =>
  createStore<Record<string, DownloadStatus | undefined>>(() => ({})),
);

async function setQueued(scope: UserScope, missionId: string, isQueued: boolean): Promise<void> {
  await getWeatherStore(scope).updateValue((state) => {
    const otherIds = state.queuedMissionIds.filter((id) => id !== missionId);
    return { ...state, queuedMissionIds: isQueued ? [...otherIds, missionId] : otherIds };
  });
}

/** Queues the download before it starts, so that it also survives a restart. It resolves to the resulting status. */
export async function downloadWeather(scope: UserScope, missionId: string): Promise<DownloadStatus | undefined> {
  const statusStore = getDownloadStatusStore(scope);
  const currentStatus = statusStore.getState()[missionId];
  if (currentStatus?.kind === 'running') return currentStatus;

  const controller = new AbortController();
  statusStore.setState({ [missionId]: { kind: 'running', controller } });
  await setQueued(scope, missionId, true);
  const status = await fetchMissionWeather(scope, missionId, controller.signal).then(
    (problem): DownloadStatus | undefined => (problem ? { kind: 'refused', problem } : undefined),
    (error: unknown): DownloadStatus => ({ kind: 'failed', error }),
  );
  if (controller.signal.aborted) return undefined;

  const isRetryable = status?.kind === 'failed' && RETRYABLE_ERROR_CODES.includes(getApiErrorCode(status.error));
  statusStore.setState({ [missionId]: status });
  await setQueued(scope, missionId, isRetryable);
  return status;
}

export async function cancelWeatherDownload(scope: UserScope, missionId: string): Promise<void> {
  const statusStore = getDownloadStatusStore(scope);
  const status = statusStore.getState()[missionId];
  if (status?.kind === 'running') status.controller.abort();
  statusStore.setState({ [missionId]: undefined });
  await setQueued(scope, missionId, false);
}

export async function runQueuedDownloads(scope: UserScope): Promise<void> {
  const store = getWeatherStore(scope);
  await store.waitUntilLoaded();
  const getQueuedIds = (): readonly string[] => store.getState().value.queuedMissionIds;
  for (const missionId of getQueuedIds()) {
    // The user can cancel a download while an earlier one runs.
    if (getQueuedIds().includes(missionId)) await downloadWeather(scope, missionId);
  }
}
