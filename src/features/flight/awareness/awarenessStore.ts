import { createStore, useStore } from 'zustand';

import { createAdvisoryTracker } from '../../../domain/guidance/createAdvisoryTracker';
import type { Hazard } from '../../../domain/guidance/findHazards';
import type { TerrainAhead } from '../../../domain/guidance/terrainAhead';
import { useUserScope } from '../../../hooks/useUserScope';
import { memoizeByScope, type UserScope } from '../../../services/UserScope';

interface AwarenessState {
  /** Null while there is no position. */
  readonly terrain: TerrainAhead | null;
  readonly hazard: Hazard | null;
}

export const NO_AWARENESS: AwarenessState = { terrain: null, hazard: null };

export const getAwarenessStore = memoizeByScope(() => createStore<AwarenessState>(() => NO_AWARENESS));
export const getAdvisoryTracker = memoizeByScope(createAdvisoryTracker);

export function dismissHazard(scope: UserScope, hazardId: string): void {
  getAdvisoryTracker(scope).dismissHazard(hazardId);
  getAwarenessStore(scope).setState({ hazard: null });
}

export function useAwareness<Selection>(selectState: (state: AwarenessState) => Selection): Selection {
  return useStore(getAwarenessStore(useUserScope()), selectState);
}
