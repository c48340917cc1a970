import { z } from 'zod';
import { createStore, useStore } from 'zustand';

import { useUserScope } from '../../hooks/useUserScope';
import { memoizeByScope, type UserScope } from '../../services/UserScope';
import { createPersistedStore } from '../records';
import type { PushFailure, SkippedChange } from './engine/syncContext';

export interface SyncStatus {
  readonly isSyncing: boolean;
  /** Why the last cycle failed; null when it succeeded. */
  readonly error: unknown;
  readonly pushFailures: readonly PushFailure[];
  readonly skippedChanges: readonly SkippedChange[];
  /** Starts a cycle and resolves when it has ended. Null while no `SyncRunner` is mounted. */
  readonly runCycleNow: (() => Promise<void>) | null;
}

export const getSyncStatusStore = memoizeByScope(() =>
  createStore<SyncStatus>(() => ({
    isSyncing: false,
    error: null,
    pushFailures: [],
    skippedChanges: [],
    runCycleNow: null,
  })),
);

export const getSyncProgressStore = memoizeByScope((scope) =>
  createPersistedStore(scope, {
    name: 'sync',
    formatVersion: 1,
    schema: z.object({ cursor: z.int().nonnegative(), lastSyncedAtMs: z.number().nullable() }),
    initialValue: { cursor: 0, lastSyncedAtMs: null },
  }),
);

export async function requestSync(scope: UserScope): Promise<void> {
  await getSyncStatusStore(scope).getState().runCycleNow?.();
}

export function useSyncStatus<Selection>(selectStatus: (status: SyncStatus) => Selection): Selection {
  return useStore(getSyncStatusStore(useUserScope()), selectStatus);
}
