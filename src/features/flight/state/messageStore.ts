import { createStore } from 'zustand';

import { memoizeByScope, type UserScope } from '../../../services/UserScope';

export type FlightMessage =
  | { readonly kind: 'marked'; readonly userPointId: string; readonly name: string }
  | { readonly kind: 'traceSaved'; readonly distanceNm: number }
  | { readonly kind: 'traceGap'; readonly durationMs: number }
  | { readonly kind: 'refuelled'; readonly fuelKg: number }
  | { readonly kind: 'traceDiscarded' | 'foregroundOnly' | 'needsPosition' };

/** The in-flight screen shows these in place of toasts, which would cover the instruments. */
export const getMessageStore = memoizeByScope(() =>
  createStore<{ message: FlightMessage | null }>(() => ({ message: null })),
);

export function setFlightMessage(scope: UserScope, message: FlightMessage | null): void {
  getMessageStore(scope).setState({ message });
}
