import { hasUnsentEdit } from '../../domain/sync/storedRecord';
import type { UserScope } from '../../services/UserScope';
import { countRecords, getStorageHealthStore, subscribeToRecords } from '../records';
import { createCursorStorage } from './createCursorStorage';
import { restoreAttachments } from './engine/applyRemoteRecords';
import { createPuller } from './engine/createPuller';
import { createSyncScheduler } from './engine/createSyncScheduler';
import { pushRecords } from './engine/pushRecords';
import { runWithPlanInvalidation } from './engine/runWithPlanInvalidation';
import type { SyncContext } from './engine/syncContext';
import { getPlanInvalidationContext } from './getPlanInvalidationContext';
import { getSyncCollections } from './getSyncCollections';
import { getSyncProgressStore, getSyncStatusStore } from './syncStatusStore';

/** Syncs the loaded record stores after each edit and on request. Returns the function that stops it. */
export function startSync(scope: UserScope, isSubscribed: () => boolean): () => void {
  const { apiClient, clock, createId, networkMonitor } = scope.services;
  const statusStore = getSyncStatusStore(scope);
  const abortController = new AbortController();
  const { signal } = abortController;
  const context: SyncContext = {
    userId: scope.userId,
    apiClient: { callEndpoint: (endpoint, request) => apiClient.callEndpoint(endpoint, request, { signal }) },
    collections: getSyncCollections(scope),
    createId,
  };
  const pullChanges = createPuller(context, createCursorStorage(scope));
  const healthStore = getStorageHealthStore(scope);
  const checkedPaths = new Set<string>();

  async function runPush(): Promise<void> {
    if (isSubscribed()) statusStore.setState({ pushFailures: await pushRecords(context) });
  }

  async function runPull(): Promise<void> {
    const skippedChanges = await runWithPlanInvalidation(getPlanInvalidationContext(scope), pullChanges);
    statusStore.setState({ skippedChanges });
  }

  async function runRestore(): Promise<void> {
    const damagedPaths = healthStore.getState().fileProblems.map(({ path }) => path);
    if (damagedPaths.every((path) => checkedPaths.has(path))) return;
    await restoreAttachments(context);
    damagedPaths.forEach((path) => checkedPaths.add(path));
  }

  async function runCycle(): Promise<boolean> {
    if (!networkMonitor.isOnline()) return false;
    statusStore.setState({ isSyncing: true });
    // The pull runs even after a failed push: a lapsed account may pull but not push.
    const errors: unknown[] = [];
    for (const runStep of [runPush, runPull, runRestore]) await runStep().catch((error: unknown) => errors.push(error));

    statusStore.setState({ isSyncing: false, error: errors[0] ?? null });
    if (errors.length > 0 || signal.aborted) return false;
    await getSyncProgressStore(scope).updateValue((progress) => ({ ...progress, lastSyncedAtMs: clock.getEpochMs() }));
    return true;
  }

  const scheduler = createSyncScheduler(runCycle);
  const unsubscribeFromRecords = subscribeToRecords(scope, () => {
    if (countRecords(scope, hasUnsentEdit) > 0) scheduler.scheduleAfterEdit();
  });
  const unsubscribeFromHealth = healthStore.subscribe(({ fileProblems }, previous) => {
    if (fileProblems.length > previous.fileProblems.length) scheduler.scheduleAfterEdit();
  });
  statusStore.setState({ runCycleNow: scheduler.runCycleNow });

  return () => {
    statusStore.setState({ runCycleNow: null });
    unsubscribeFromRecords();
    unsubscribeFromHealth();
    scheduler.stopScheduler();
    abortController.abort();
  };
}
