import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useUserScope } from '../../../hooks/useUserScope';
import type { UserScope } from '../../../services/UserScope';
import type { RecordStore } from '../../records';

/** A copy is null when that device deleted the record. */
export interface Conflict<Item> {
  readonly store: RecordStore<Item>;
  readonly recordId: string;
  readonly local: Item | null;
  readonly remote: Item | null;
}

export function useConflicts<Item>(getStore: (scope: UserScope) => RecordStore<Item>): Conflict<Item>[] {
  const store = getStore(useUserScope());
  const storedRecords = useStore(store, (state) => state.storedRecords);
  return useMemo(
    () =>
      [...storedRecords].flatMap(([recordId, { record, conflictCopy }]) =>
        conflictCopy ? [{ store, recordId, local: record, remote: conflictCopy.record }] : [],
      ),
    [store, storedRecords],
  );
}
