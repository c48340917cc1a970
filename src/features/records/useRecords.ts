import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useUserScope } from '../../hooks/useUserScope';
import type { UserScope } from '../../services/UserScope';
import { listLiveRecords, type RecordStore } from './createRecordStore';

type RecordStoreGetter<Item> = (scope: UserScope) => RecordStore<Item>;

/** Returns every record of a store, in no particular order. `RecordsGate` has loaded them. */
export function useRecords<Item>(getStore: RecordStoreGetter<Item>): readonly Item[] {
  const storedRecords = useStore(getStore(useUserScope()), (state) => state.storedRecords);
  return useMemo(() => listLiveRecords(storedRecords), [storedRecords]);
}

export function useRecord<Item>(getStore: RecordStoreGetter<Item>, id: string | null | undefined): Item | null {
  return useStore(getStore(useUserScope()), (state) => (id ? (state.storedRecords.get(id)?.record ?? null) : null));
}
