export { createPersistedStore, type PersistedStore } from './createPersistedStore';
export type { RecordStore, StoredRecord } from './createRecordStore';
export { openUserDirectory } from './openUserDirectory';
export { RecordsGate } from './RecordsGate';
export { getAircraftStore, getMissionStore, getTraceStore, getUserPointStore } from './recordStores';
export { reportFileProblem, runReportedWrite } from './storageHealthStore';
export { StorageNotice } from './StorageNotice';
export { useRecord, useRecords } from './useRecords';
export { deleteWeatherSet, listWeatherSetIds, loadWeatherSet, saveWeatherSet, useWeatherSet } from './weatherSets';
