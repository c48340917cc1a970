import { aircraftFormat, missionFormat, traceFormat, userPointFormat } from '../../contract/recordFormats';
import type { OwnedRecord } from '../../domain/sync/remoteRecord';
import { memoizeByScope, type UserScope } from '../../services/UserScope';
import { createRecordStore, type RecordStore } from './createRecordStore';

export const getMissionStore = memoizeByScope((scope) => createRecordStore(scope, missionFormat));
export const getAircraftStore = memoizeByScope((scope) => createRecordStore(scope, aircraftFormat));
export const getUserPointStore = memoizeByScope((scope) => createRecordStore(scope, userPointFormat));
export const getTraceStore = memoizeByScope((scope) => createRecordStore(scope, traceFormat));

export function listRecordStores(scope: UserScope): RecordStore<OwnedRecord>[] {
  return [getAircraftStore(scope), getUserPointStore(scope), getMissionStore(scope), getTraceStore(scope)];
}
