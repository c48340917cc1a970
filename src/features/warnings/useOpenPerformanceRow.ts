import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useUserScope } from '../../hooks/useUserScope';
import { memoizeByScope } from '../../services/UserScope';

interface OpenPerformanceRow {
  readonly openWaypointId: string | null;
  readonly setOpenWaypointId: (waypointId: string | null) => void;
}

const getOpenRowStore = memoizeByScope(() =>
  createStore<OpenPerformanceRow>((setState) => ({
    openWaypointId: null,
    setOpenWaypointId: (openWaypointId) => setState({ openWaypointId }),
  })),
);

/** The row whose details the Performance tab shows. A warning can set it before that tab is mounted. */
export function useOpenPerformanceRow(): OpenPerformanceRow {
  return useStore(getOpenRowStore(useUserScope()));
}
