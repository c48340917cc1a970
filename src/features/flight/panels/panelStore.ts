import { createStore, useStore } from 'zustand';

import { useUserScope } from '../../../hooks/useUserScope';
import { memoizeByScope } from '../../../services/UserScope';

export type FlightPanel =
  | { readonly kind: 'menu' | 'nearest' | 'route' | 'missions' | 'fuel' | 'marks' }
  | { readonly kind: 'mark' | 'search'; readonly userPointId: string };

interface PanelState {
  readonly panel: FlightPanel | null;
  readonly actions: { openPanel(panel: FlightPanel): void; closePanel(): void };
}

const getPanelStore = memoizeByScope(() =>
  createStore<PanelState>((setState) => ({
    panel: null,
    actions: { openPanel: (panel) => setState({ panel }), closePanel: () => setState({ panel: null }) },
  })),
);

export function useOpenPanel(): FlightPanel | null {
  return useStore(getPanelStore(useUserScope()), ({ panel }) => panel);
}

export function usePanelActions(): PanelState['actions'] {
  return useStore(getPanelStore(useUserScope()), ({ actions }) => actions);
}
