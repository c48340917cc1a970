import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../hooks/useRequiredContext';

/** The work panel has no `expanded` size; it treats it as `regular`. */
export type PanelSize = 'collapsed' | 'regular' | 'expanded';

export interface EditorFrameState {
  /** Distance from each window edge to the map area that no panel covers, including the panel inset. */
  readonly mapInsets: EdgeInsets;
  readonly panelSize: PanelSize;
  /** True when the frame shows the status actions below the tab's content. */
  readonly hasFooterActions: boolean;
  setPanelSize(size: PanelSize): void;
}

export const EditorFrameContext = createContext<EditorFrameState | null>(null);

export function useEditorFrame(): EditorFrameState {
  return useRequiredContext(EditorFrameContext, 'EditorFrameContext');
}
