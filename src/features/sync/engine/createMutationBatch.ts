import { MAX_BODY_BYTES, MAX_MUTATIONS_PER_PUSH, type Mutation } from '../../../contract/syncEndpoint';
import type { OwnedRecord, RecordKind } from '../../../domain/sync/remoteRecord';
import { getSyncState, type StoredRecord } from '../../../domain/sync/storedRecord';
import type { PushFailure, SyncContext } from './syncContext';

/** A batch ends with the record that passes this length, so that it fits the 20 s timeout on a slow link. */
const TARGET_BATCH_LENGTH = 250_000;

export interface MutationBatch {
  readonly mutations: Mutation[];
  readonly failures: PushFailure[];
  readonly remainingIds: string[];
}

/** Takes the next batch from `recordIds`. It saves each mutation id first, so that a retry after a restart reuses it. */
export async function createMutationBatch(
  { collections, createId }: SyncContext,
  kind: RecordKind,
  recordIds: readonly string[],
): Promise<MutationBatch> {
  const { store } = collections[kind];
  const { formatVersion } = store.format;
  const mutations: Mutation[] = [];
  const failures: PushFailure[] = [];
  const entries: [string, StoredRecord<OwnedRecord>][] = [];
  let batchLength = 0;
  let consumedCount = 0;

  for (const recordId of recordIds) {
    if (mutations.length === MAX_MUTATIONS_PER_PUSH || batchLength >= TARGET_BATCH_LENGTH) break;
    consumedCount += 1;
    const stored = store.getState().storedRecords.get(recordId);
    if (stored === undefined || getSyncState(stored) !== 'local') continue;

    const body = stored.record && JSON.stringify(stored.record);
    if (body !== null && body.length > MAX_BODY_BYTES) {
      failures.push({ kind, recordId, reason: 'tooLarge' });
      continue;
    }
    const mutationId = stored.pendingMutationId ?? createId();
    if (stored.pendingMutationId === null) entries.push([recordId, { ...stored, pendingMutationId: mutationId }]);
    mutations.push({ kind, recordId, mutationId, baseRevision: stored.baseRevision, formatVersion, body });
    batchLength += body?.length ?? 0;
  }

  // A failed write does not stop the push: on a full disk the server's copy is the only durable one.
  if (entries.length > 0) await store.putStoredRecords(entries);
  return { mutations, failures, remainingIds: recordIds.slice(consumedCount) };
}
