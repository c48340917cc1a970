import { resolveConflict } from '../../../domain/sync/reconcileRecord';
import type { RecordStore } from '../../records';

/** Resolves to whether the choice was saved. */
export async function keepOneCopy<Item>(
  store: RecordStore<Item>,
  recordId: string,
  keptCopy: 'local' | 'remote',
): Promise<boolean> {
  const stored = store.getState().storedRecords.get(recordId);
  return stored !== undefined && store.putStoredRecords([[recordId, resolveConflict(stored, keptCopy)]]);
}

/** `localCopy` is the device's copy under a new id. It must be on disk before the server's copy replaces the original. */
export async function keepBothCopies<Item>(
  store: RecordStore<Item>,
  recordId: string,
  localCopy: Item,
): Promise<boolean> {
  return (await store.saveRecord(localCopy)) && keepOneCopy(store, recordId, 'remote');
}
