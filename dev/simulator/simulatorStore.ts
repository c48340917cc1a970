import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PositionSourceKind } from '../../src/domain/position/positionFix';
import type { SimulatedAircraft } from './autopilot';

interface SimulatorState {
  readonly aircraft: SimulatedAircraft | null;
  /** Simulated seconds per second. 0 holds the aircraft where it is, with its speed. */
  readonly speedUp: number;
  /** The source that delivers the fixes. Null is a position drop-out. */
  readonly source: PositionSourceKind | null;
  readonly isFlyingLow: boolean;
  readonly isLocationDenied: boolean;
  /** How far the speed-up has moved the app's clock ahead of the system clock. */
  readonly clockOffsetMs: number;
}

/** Persisted in the browser's local storage, so that a reload continues the flight as a restart would. */
export const simulatorStore = createStore<SimulatorState>()(
  persist(
    (): SimulatorState => ({
      aircraft: null,
      speedUp: 1,
      source: 'onboard',
      isFlyingLow: false,
      isLocationDenied: false,
      clockOffsetMs: 0,
    }),
    { name: 'hoverline-flight-simulator' },
  ),
);
