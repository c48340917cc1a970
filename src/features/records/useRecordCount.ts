import { useCallback, useSyncExternalStore } from 'react';

import type { StoredRecord } from '../../domain/sync/storedRecord';
import { useUserScope } from '../../hooks/useUserScope';
import type { UserScope } from '../../services/UserScope';
import { listRecordStores } from './recordStores';

type RecordPredicate = (stored: StoredRecord<unknown>) => boolean;

/** Calls `listener` after a change in any record store. Returns the function that unsubscribes. */
export function subscribeToRecords(scope: UserScope, listener: () => void): () => void {
  const unsubscribeFunctions = listRecordStores(scope).map((store) => store.subscribe(listener));
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Counts the matching records of every kind, tombstones included. */
export function countRecords(scope: UserScope, isMatch: RecordPredicate): number {
  let matchCount = 0;
  for (const store of listRecordStores(scope)) {
    // This runs several times per edit, and spreading a Map's iterator is slow on Hermes.
    store.getState().storedRecords.forEach((stored) => {
      if (isMatch(stored)) matchCount += 1;
    });
  }
  return matchCount;
}

export function useRecordCount(isMatch: RecordPredicate): number {
  const scope = useUserScope();
  const subscribe = useCallback((listener: () => void) => subscribeToRecords(scope, listener), [scope]);
  return useSyncExternalStore(subscribe, () => countRecords(scope, isMatch));
}
