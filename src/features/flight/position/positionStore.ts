import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import type { FixQuality } from '../../../domain/position/fixAge';
import type { Ownship } from '../../../domain/position/ownship';
import type { PositionSourceKind } from '../../../domain/position/positionFix';
import { useUserScope } from '../../../hooks/useUserScope';
import { createSteadyClock } from '../../../services/clock/createSteadyClock';
import type { LinkStatus } from '../../../services/position/PositionSource';
import { memoizeByScope } from '../../../services/UserScope';

/** Changes on every fix, so only instruments select more than a primitive from it. */
export interface PositionState {
  /** The last known state, also while the position is lost. */
  readonly ownship: Ownship | null;
  /** `none` is before the first fix. */
  readonly quality: FixQuality | 'none';
  readonly ageSeconds: number;
  /** The flight clock at the last fix. It advances once a second while none arrives. */
  readonly timeMs: number;
  /** The system clock at the same instant. */
  readonly wallClockMs: number;
  readonly linkStatuses: Readonly<Partial<Record<PositionSourceKind, LinkStatus>>>;
  /** The sources run while this is above 0. */
  readonly consumerCount: number;
}

export const NO_POSITION = { ownship: null, quality: 'none', ageSeconds: 0, linkStatuses: {} } as const;

export const getFlightClock = memoizeByScope(({ services }) => createSteadyClock(services.clock));

export const getPositionStore = memoizeByScope((scope) =>
  createStore<PositionState>(() => ({
    ...NO_POSITION,
    timeMs: getFlightClock(scope).getTimeMs(),
    wallClockMs: scope.services.clock.getEpochMs(),
    consumerCount: 0,
  })),
);

/** Returns null while the position is lost. */
export function selectCurrentOwnship({ ownship, quality }: PositionState): Ownship | null {
  return quality === 'lost' ? null : ownship;
}

export function usePosition<Selection>(selectState: (state: PositionState) => Selection): Selection {
  return useStore(getPositionStore(useUserScope()), selectState);
}

export function useHasPosition(): boolean {
  return usePosition((state) => selectCurrentOwnship(state) !== null);
}

/** Keeps the position sources running while `isRequired` is true. */
export function usePositionUpdates(isRequired: boolean): void {
  const store = getPositionStore(useUserScope());
  useEffect(() => {
    if (!isRequired) return undefined;
    store.setState(({ consumerCount }) => ({ consumerCount: consumerCount + 1 }));
    return () => store.setState(({ consumerCount }) => ({ consumerCount: consumerCount - 1 }));
  }, [isRequired, store]);
}
