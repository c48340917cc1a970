import { hasEqualContent } from './hasEqualContent';
import { findMutationRevision, type RemoteRecord } from './remoteRecord';
import { applyLocalEdit, createSyncedRecord, type RecordRevision, type StoredRecord } from './storedRecord';

export type IncomingRevision<Item> = RecordRevision<Item> & Pick<RemoteRecord, 'mutationIds'>;

/** Records that the pending push produced `revision`. The record stays dirty when an edit followed the push. */
export function acknowledgePush<Item>(stored: StoredRecord<Item>, revision: number): StoredRecord<Item> {
  return { ...createSyncedRecord({ revision, record: stored.record }), isDirty: stored.isEditedSincePush };
}

/** Combines the server's copy with the device's. It never discards a local edit, and returns `stored` when unchanged. */
export function reconcileRecord<Item extends object>(
  stored: StoredRecord<Item> | undefined,
  incoming: IncomingRevision<Item>,
): StoredRecord<Item> {
  const { revision, record } = incoming;
  if (stored === undefined) return createSyncedRecord(incoming);

  // The reply to a push may have been lost.
  const pushedRevision = findMutationRevision(incoming, stored.pendingMutationId);
  const local = pushedRevision === null ? stored : acknowledgePush(stored, pushedRevision);

  if (local.conflictCopy !== null && revision <= local.conflictCopy.revision) return local;
  if (revision < local.baseRevision) return local;
  if (revision === local.baseRevision) {
    const isEditRedundant = local.isDirty && local.pendingMutationId === null && hasEqualContent(local.record, record);
    return isEditRedundant ? { ...local, isDirty: false } : local;
  }
  if (!local.isDirty || hasEqualContent(local.record, record)) return createSyncedRecord(incoming);
  return { ...local, pendingMutationId: null, isEditedSincePush: false, conflictCopy: { revision, record } };
}

export function resolveConflict<Item>(stored: StoredRecord<Item>, keptCopy: 'local' | 'remote'): StoredRecord<Item> {
  if (stored.conflictCopy === null) return stored;
  const remote = createSyncedRecord(stored.conflictCopy);
  return keptCopy === 'remote' ? remote : applyLocalEdit(remote, stored.record);
}
