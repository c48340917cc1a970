export { SyncConflicts } from './conflicts/SyncConflicts';
export { MissionSyncPill } from './MissionSyncPill';
export { SyncNotices } from './SyncNotices';
export { SyncRunner } from './SyncRunner';
export { SyncStatusLine } from './SyncStatusLine';
export { useSyncRefreshControl } from './useSyncRefreshControl';
