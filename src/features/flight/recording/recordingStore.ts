import { z } from 'zod';
import { createStore, useStore } from 'zustand';

import type { TracePath } from '../../../domain/traces/traceSegments';
import { useUserScope } from '../../../hooks/useUserScope';
import { memoizeByScope } from '../../../services/UserScope';
import { createPersistedStore } from '../../records';

const recordingSchema = z.object({ traceId: z.string().min(1), startedAtMs: z.number() }).nullable();

/** The trace being recorded, or null. It becomes a `Trace` record when recording stops. */
export const getRecordingStore = memoizeByScope((scope) =>
  createPersistedStore(scope, { name: 'recording', formatVersion: 1, schema: recordingSchema, initialValue: null }),
);

interface LiveTrace {
  readonly path: TracePath;
  readonly isWriteFailing: boolean;
  readonly isStopping: boolean;
}

export const EMPTY_LIVE_TRACE: LiveTrace = { path: [], isWriteFailing: false, isStopping: false };

export const getLiveTraceStore = memoizeByScope(() => createStore<LiveTrace>(() => EMPTY_LIVE_TRACE));

/** Returns null while no trace is being recorded. */
export function useRecordingStartMs(): number | null {
  return useStore(getRecordingStore(useUserScope()), ({ value }) => value?.startedAtMs ?? null);
}

export function useLiveTrace<Selection>(selectState: (state: LiveTrace) => Selection): Selection {
  return useStore(getLiveTraceStore(useUserScope()), selectState);
}
