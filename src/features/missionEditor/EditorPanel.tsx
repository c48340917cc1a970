import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelScreen } from '../../components/layout/PanelScreen';
import { FULL_HEIGHT_SNAP_POINT, SHEET_HANDLE_HEIGHT, SHEET_PROPS } from '../../components/overlays/sheetProps';
import { sizes } from '../../config/theme';
import { type Layout, useLayout } from '../../hooks/useLayout';
import { type PanelSize, useEditorFrame } from './useEditorFrame';

const SNAP_SIZES: readonly PanelSize[] = ['collapsed', 'regular', 'expanded'];
/** The handle, header and totals. */
const COLLAPSED_SHEET_HEIGHT = 124;
const REGULAR_HEIGHT_FRACTION = 0.5;
/**
 * Every snap point of a fixed sheet is at the top, so that a rotation or a tab change keeps the index. The library
 * reports an index change asynchronously, and a late report would overwrite a newer `panelSize`.
 */
const FIXED_SHEET_PROPS = {
  snapPoints: ['99.97%', '99.98%', FULL_HEIGHT_SNAP_POINT],
  handleComponent: null,
  backgroundComponent: null,
  onChange: undefined,
};

/** Returns the sheet's height above the tab bar. */
export function computeSheetHeight({ height, safeArea }: Layout, size: PanelSize): number {
  const availableHeight = height - safeArea.top - safeArea.bottom - sizes.tabBarHeight;
  if (size === 'collapsed') return COLLAPSED_SHEET_HEIGHT;
  return size === 'expanded' ? availableHeight : Math.round(availableHeight * REGULAR_HEIGHT_FRACTION);
}

interface EditorPanelProps {
  readonly isMapTab: boolean;
  readonly tabBar: ReactNode;
  readonly children: ReactNode;
}

/**
 * A bottom sheet above a fixed tab bar. In the wide layout, and on a tab without the map, the sheet is fixed open
 * inside a panel. Every case renders one component tree, so that rotating a tablet keeps the state of an open form.
 */
export function EditorPanel({ isMapTab, tabBar, children }: EditorPanelProps): ReactElement {
  const layout = useLayout();
  const { isWide } = layout;
  const { panelSize, setPanelSize } = useEditorFrame();
  const fullHeight = computeSheetHeight(layout, 'expanded');
  const [containerHeight, setContainerHeight] = useState(fullHeight);
  // The container is shorter than fullHeight while the keyboard is open. Snap points must remain distinct.
  const regularHeight = Math.min(computeSheetHeight(layout, 'regular'), containerHeight - 1);
  const isFixed = isWide || !isMapTab;
  const sheetHeight = { collapsed: COLLAPSED_SHEET_HEIGHT, regular: regularHeight, expanded: containerHeight }[
    panelSize
  ];
  const contentHeight = isFixed ? containerHeight : sheetHeight - SHEET_HANDLE_HEIGHT;

  return (
    <PanelScreen
      variant={isMapTab ? 'work' : 'wide'}
      isTransparent={!isFixed}
      isHidden={isWide && panelSize === 'collapsed'}
    >
      <View
        style={styles.container}
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height || containerHeight)}
      >
        <BottomSheet
          {...SHEET_PROPS}
          animateOnMount={false}
          snapPoints={[COLLAPSED_SHEET_HEIGHT, regularHeight, FULL_HEIGHT_SNAP_POINT]}
          index={SNAP_SIZES.indexOf(panelSize)}
          onChange={(index) => setPanelSize(SNAP_SIZES[index] ?? panelSize)}
          {...(isFixed && FIXED_SHEET_PROPS)}
        >
          <View style={{ height: contentHeight }}>{children}</View>
        </BottomSheet>
      </View>
      {tabBar}
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});
