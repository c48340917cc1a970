export type SyncState = 'local' | 'synced' | 'conflict';

export interface RecordRevision<Item> {
  readonly revision: number;
  /** Null is a tombstone. */
  readonly record: Item | null;
}

/** The content of one record file on a device. The push queue is derived from these fields. */
export interface StoredRecord<Item> {
  /** Null is a tombstone. */
  readonly record: Item | null;
  /** The server revision that `record` was derived from; 0 before the first sync. */
  readonly baseRevision: number;
  readonly isDirty: boolean;
  /** Id of a push that may have reached the server. Every retry reuses it until the outcome is known. */
  readonly pendingMutationId: string | null;
  /** An edit followed the first attempt of the pending push, so the server may hold earlier content under its id. */
  readonly isEditedSincePush: boolean;
  /** The server's copy when both copies changed. The record is not pushed until the user chooses. */
  readonly conflictCopy: RecordRevision<Item> | null;
}

export function createSyncedRecord<Item>({ revision, record }: RecordRevision<Item>): StoredRecord<Item> {
  return {
    record,
    baseRevision: revision,
    isDirty: false,
    pendingMutationId: null,
    isEditedSincePush: false,
    conflictCopy: null,
  };
}

export function applyLocalEdit<Item>(stored: StoredRecord<Item> | undefined, record: Item | null): StoredRecord<Item> {
  const previous = stored ?? createSyncedRecord<Item>({ revision: 0, record: null });
  return { ...previous, record, isDirty: true, isEditedSincePush: previous.pendingMutationId !== null };
}

export function getSyncState(stored: StoredRecord<unknown>): SyncState {
  if (stored.conflictCopy !== null) return 'conflict';
  return stored.isDirty ? 'local' : 'synced';
}

/** Whether the record has content that no push has carried yet. */
export function hasUnsentEdit(stored: StoredRecord<unknown>): boolean {
  return getSyncState(stored) === 'local' && (stored.pendingMutationId === null || stored.isEditedSincePush);
}

/** Sets the record's own `syncState` field, which only a mission has. */
export function updateSyncStateField<Item extends object>(stored: StoredRecord<Item>): StoredRecord<Item> {
  const { record } = stored;
  const syncState = getSyncState(stored);
  const isFieldStale = record !== null && 'syncState' in record && record.syncState !== syncState;
  return isFieldStale ? { ...stored, record: { ...record, syncState } } : stored;
}
