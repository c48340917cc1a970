import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHEET_HANDLE_HEIGHT, SHEET_PROPS } from '../../components/overlays/sheetProps';
import { sizes } from '../../config/theme';
import { type Layout, useLayout } from '../../hooks/useLayout';
import { type PanelSize, useEditorFrame } from './useEditorFrame';

const SNAP_SIZES: readonly PanelSize[] = ['collapsed', 'regular', 'expanded'];
/** The handle, header and totals. */
const COLLAPSED_SHEET_HEIGHT = 124;
const REGULAR_HEIGHT_FRACTION = 0.5;

/** Returns the sheet's height above the tab bar. */
export function computeSheetHeight({ height, safeArea }: Layout, size: PanelSize): number {
  const availableHeight = height - safeArea.top - safeArea.bottom - sizes.tabBarHeight;
  if (size === 'collapsed') return COLLAPSED_SHEET_HEIGHT;
  return size === 'expanded' ? availableHeight : Math.round(availableHeight * REGULAR_HEIGHT_FRACTION);
}

interface EditorSheetProps {
  readonly tabBar: ReactNode;
  readonly children: ReactNode;
}

/** The editor's panel in the narrow layout: a bottom sheet above a fixed tab bar. */
export function EditorSheet({ tabBar, children }: EditorSheetProps): ReactElement {
  const layout = useLayout();
  const { top, left, right } = layout.safeArea;
  const { panelSize, setPanelSize } = useEditorFrame();
  const fullHeight = computeSheetHeight(layout, 'expanded');
  const [containerHeight, setContainerHeight] = useState(fullHeight);
  // The container is shorter than fullHeight while the keyboard is open. Snap points must remain distinct.
  const snapHeights = SNAP_SIZES.map((size, index) =>
    Math.min(computeSheetHeight(layout, size), containerHeight - SNAP_SIZES.length + index),
  );
  const snapIndex = SNAP_SIZES.indexOf(panelSize);
  const contentHeight = (snapHeights[snapIndex] ?? containerHeight) - SHEET_HANDLE_HEIGHT;

  return (
    <View style={[styles.container, { paddingTop: top }]}>
      <View
        style={styles.container}
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height || fullHeight)}
      >
        <BottomSheet
          {...SHEET_PROPS}
          animateOnMount={false}
          snapPoints={snapHeights}
          index={snapIndex}
          onChange={(index) => setPanelSize(SNAP_SIZES[index] ?? panelSize)}
        >
          <View style={{ height: contentHeight, paddingLeft: left, paddingRight: right }}>{children}</View>
        </BottomSheet>
      </View>
      {tabBar}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});
