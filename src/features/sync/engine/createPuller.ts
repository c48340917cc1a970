import { pullEndpoint, type PullResponse } from '../../../contract/syncEndpoint';
import { getRecordKey } from '../../../domain/sync/remoteRecord';
import { applyRemoteRecords } from './applyRemoteRecords';
import type { SkippedChange, SyncContext } from './syncContext';

export interface CursorStorage {
  loadCursor(): Promise<number>;
  saveCursor(cursor: number): Promise<void>;
}

/** Returns `cursor`, or an earlier one from which a pull returns all of `changes` again. */
function rewindCursor(cursor: number, changes: readonly SkippedChange[]): number {
  return changes.reduce((earliestCursor, { sequence }) => Math.min(earliestCursor, sequence - 1), cursor);
}

/**
 * Returns a function that pulls every new change and resolves with those that remain unapplied. The saved cursor never
 * passes a skipped change, so the next launch, possibly of a newer app version, pulls it again.
 */
export function createPuller(context: SyncContext, cursorStorage: CursorStorage): () => Promise<SkippedChange[]> {
  const { userId, apiClient } = context;
  const skippedChangesByKey = new Map<string, SkippedChange>();
  let cursor: number | null = null;

  return async function pullChanges() {
    cursor ??= await cursorStorage.loadCursor();
    let hasMore = true;
    while (hasMore) {
      const page: PullResponse = await apiClient.callEndpoint(pullEndpoint, { operation: 'pull', userId, cursor });
      const skippedChanges = await applyRemoteRecords(context, page.changes);
      for (const change of page.changes) skippedChangesByKey.delete(getRecordKey(change));
      for (const change of skippedChanges) skippedChangesByKey.set(getRecordKey(change), change);
      ({ cursor, hasMore } = page);
      await cursorStorage.saveCursor(rewindCursor(cursor, [...skippedChangesByKey.values()]));
    }
    return [...skippedChangesByKey.values()];
  };
}
