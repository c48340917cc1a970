import { getSyncState } from '../../domain/sync/storedRecord';
import { useRecordCount } from '../records';

export function useSyncCounts(): { readonly pendingCount: number; readonly conflictCount: number } {
  return {
    pendingCount: useRecordCount((stored) => getSyncState(stored) === 'local'),
    conflictCount: useRecordCount((stored) => getSyncState(stored) === 'conflict'),
  };
}
