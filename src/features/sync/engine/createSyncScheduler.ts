const EDIT_DELAY_MS = 2_000;
const INITIAL_RETRY_DELAY_MS = 5_000;
/** Also the longest retry delay. */
const POLL_INTERVAL_MS = 300_000;

export interface SyncScheduler {
  /** Resolves when a cycle that started after this call has ended. It never rejects. */
  runCycleNow(): Promise<void>;
  /** Runs one cycle for a burst of edits. After a failure the retry delay applies instead. */
  scheduleAfterEdit(): void;
  stopScheduler(): void;
}

/** Runs one cycle at a time, and repeats a failed one with exponential backoff. `runCycle` resolves to its success. */
export function createSyncScheduler(runCycle: () => Promise<boolean>): SyncScheduler {
  let lastCycle = Promise.resolve();
  let isCycleQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let repeatTimer: ReturnType<typeof setTimeout> | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearTimeout(repeatTimer);
    clearTimeout(editTimer);
    editTimer = undefined;
  }

  async function runQueuedCycle(): Promise<void> {
    isCycleQueued = false;
    clearTimers();
    if (isStopped) return;
    failureCount = (await runCycle()) ? 0 : failureCount + 1;
    if (isStopped) return;
    const retryDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
    repeatTimer = setTimeout(runCycleNow, failureCount === 0 ? POLL_INTERVAL_MS : retryDelayMs);
  }

  function runCycleNow(): Promise<void> {
    if (!isCycleQueued) lastCycle = lastCycle.then(runQueuedCycle);
    isCycleQueued = true;
    return lastCycle;
  }

  return {
    runCycleNow,
    scheduleAfterEdit() {
      if (failureCount === 0 && !isStopped) editTimer ??= setTimeout(runCycleNow, EDIT_DELAY_MS);
    },
    stopScheduler() {
      isStopped = true;
      clearTimers();
    },
  };
}
