import { i18n } from '../../config/i18n/i18n';
import type { RecordKind, RecordRef } from '../../domain/sync/remoteRecord';
import type { UserScope } from '../../services/UserScope';
import { getAircraftStore, getMissionStore, getTraceStore, getUserPointStore, type RecordStore } from '../records';

function getEitherCopy<Item>(store: RecordStore<Item>, recordId: string): Item | null {
  const stored = store.getState().storedRecords.get(recordId);
  return stored?.record ?? stored?.conflictCopy?.record ?? null;
}

/** Falls back to the name of the kind for a record that is deleted or has no name. */
export function getRecordName(scope: UserScope, { kind, recordId }: RecordRef): string {
  const names: Record<RecordKind, string | null | undefined> = {
    missions: getEitherCopy(getMissionStore(scope), recordId)?.name,
    aircraft: getEitherCopy(getAircraftStore(scope), recordId)?.registration,
    userPoints: getEitherCopy(getUserPointStore(scope), recordId)?.name,
    traces: getEitherCopy(getTraceStore(scope), recordId)?.missionName,
  };
  return names[kind] ?? i18n.t(`kinds.${kind}`, { ns: 'sync' });
}
