import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../config/theme';

/** A large phone in landscape is wide enough for the rail, but not tall enough. */
const WIDE_LAYOUT_MIN_HEIGHT = 560;

export interface Layout {
  readonly width: number;
  readonly height: number;
  /** True for the rail and work panel; false for bottom tabs and the bottom sheet. */
  readonly isWide: boolean;
  readonly safeArea: EdgeInsets;
  /** Distance from each window edge to floating panels: safe area and panel inset, plus the rail when `isWide`. */
  readonly contentInsets: EdgeInsets;
  readonly workPanelWidth: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  return useMemo(() => {
    const isWide = width >= sizes.wideLayoutMinWidth && height >= WIDE_LAYOUT_MIN_HEIGHT;
    const railOffset = isWide ? sizes.railWidth + sizes.panelInset : 0;
    return {
      width,
      height,
      isWide,
      safeArea,
      contentInsets: {
        top: safeArea.top + sizes.panelInset,
        right: safeArea.right + sizes.panelInset,
        bottom: safeArea.bottom + sizes.panelInset,
        left: safeArea.left + sizes.panelInset + railOffset,
      },
      workPanelWidth: Math.min(sizes.workPanelWidth, Math.round(width * sizes.workPanelMaxWidthFraction)),
    };
  }, [width, height, safeArea]);
}
