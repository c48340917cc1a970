import { createStore } from 'zustand/vanilla';

import { memoizeByScope } from '../../services/UserScope';

interface MapFailureState {
  /** Mounts the map again. Null while the map works. */
  readonly retryRender: (() => void) | null;
}

/** The map lies under the screens and receives no touches, so each screen's `MapChrome` shows its failure. */
export const getMapFailureStore = memoizeByScope(() => createStore<MapFailureState>(() => ({ retryRender: null })));
