import { setTimeout as waitMs } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 500;

/** Polls `url` with GET. `logLocation` completes the error message of a timeout. */
export async function waitForHttpStatus(url: string, expectedStatus: number, logLocation: string): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(url, { signal: AbortSignal.timeout(STARTUP_TIMEOUT_MS) }).catch(() => null);
    if (response?.status === expectedStatus) return;
    await waitMs(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not return ${expectedStatus} within ${STARTUP_TIMEOUT_MS} ms: see ${logLocation}`);
}
