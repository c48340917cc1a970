import { PortalHost, PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { useMapPadding } from '../../components/map/useMapPadding';
import { sizes, spacing } from '../../config/theme';
import { type Layout, useLayout } from '../../hooks/useLayout';
import { EditorHeader } from './EditorHeader';
import { MAP_OVERLAY_HOST_NAME } from './EditorMapOverlay';
import { computeSheetHeight, EditorPanel } from './EditorPanel';
import { EditorTabBar } from './EditorTabBar';
import { EditorTotals } from './EditorTotals';
import { ExpandPanelButton } from './ExpandPanelButton';
import { EditorFrameContext, type PanelSize } from './useEditorFrame';
import type { EditorTab } from './useMissionEditor';

/** These tabs work beside the map. The others cover it. */
const MAP_TABS: readonly EditorTab[] = ['Route', 'Weather', 'IfrOptions'];
/** These tabs perform one task, with figures and a primary action of their own. */
const TASK_TABS: readonly EditorTab[] = ['IfrOptions', 'FmsExport'];
/** A lower sheet has no room for a pinned footer. */
const MIN_FOOTER_SHEET_HEIGHT = 480;

function hasRoomForFooter(layout: Layout, panelSize: PanelSize): boolean {
  return layout.isWide || panelSize === 'expanded' || computeSheetHeight(layout, panelSize) >= MIN_FOOTER_SHEET_HEIGHT;
}

function computeMapInsets(layout: Layout, isCollapsed: boolean): EdgeInsets {
  const { isWide, contentInsets, workPanelWidth } = layout;
  if (isWide) {
    const panelWidth = isCollapsed ? sizes.flightTouchTarget : workPanelWidth;
    return { ...contentInsets, right: contentInsets.right + panelWidth + sizes.panelInset };
  }
  // The expanded sheet hides the map, which keeps its regular area meanwhile.
  const sheetHeight = computeSheetHeight(layout, isCollapsed ? 'collapsed' : 'regular');
  return { ...contentInsets, bottom: contentInsets.bottom + sizes.tabBarHeight + sheetHeight };
}

interface EditorFrameProps {
  readonly activeTab: EditorTab;
  readonly menuButton: ReactNode;
  readonly readOnlyBar: ReactNode;
  readonly renderStatusActions: (isStretched: boolean) => ReactNode;
  readonly children: ReactNode;
}

/** The editor's panel or sheet, with its header, totals and tab bar around the active tab. */
export function EditorFrame(props: EditorFrameProps): ReactElement {
  const { activeTab, menuButton, readOnlyBar, renderStatusActions, children } = props;
  const layout = useLayout();
  const { isWide } = layout;
  const isMapTab = MAP_TABS.includes(activeTab);
  const [panelSize, setPanelSize] = useState<PanelSize>('regular');
  const [sizedTab, setSizedTab] = useState(activeTab);
  if (sizedTab !== activeTab) {
    setSizedTab(activeTab);
    setPanelSize('regular');
  }

  const isTaskTab = TASK_TABS.includes(activeTab);
  const hasFooterActions = !isTaskTab && (isMapTab ? hasRoomForFooter(layout, panelSize) : !isWide);
  const isCollapsed = panelSize === 'collapsed';
  const mapInsets = useMemo(() => computeMapInsets(layout, isCollapsed), [layout, isCollapsed]);
  const frameState = useMemo(
    () => ({ mapInsets, panelSize, hasFooterActions, setPanelSize }),
    [mapInsets, panelSize, hasFooterActions],
  );
  useMapPadding(mapInsets);

  const content = (
    <>
      <EditorHeader isMapTab={isMapTab}>
        {isWide && !isMapTab && !isTaskTab && renderStatusActions(false)}
        {menuButton}
      </EditorHeader>
      {isMapTab && !isTaskTab && <EditorTotals />}
      {!isTaskTab && readOnlyBar}
      <View style={styles.tabContent}>{children}</View>
      {hasFooterActions && <View style={styles.footer}>{renderStatusActions(true)}</View>}
    </>
  );

  return (
    <EditorFrameContext value={frameState}>
      {/* Both portal hosts are inside the editor's contexts, so that sheets and map overlays can use them. */}
      <Portal.Host>
        <PortalProvider shouldAddRootHost={false}>
          <PortalHost name={MAP_OVERLAY_HOST_NAME} />
          {isWide && isCollapsed && <ExpandPanelButton />}
          <EditorPanel isMapTab={isMapTab} tabBar={<EditorTabBar activeTab={activeTab} />}>
            {content}
          </EditorPanel>
        </PortalProvider>
      </Portal.Host>
    </EditorFrameContext>
  );
}

const styles = StyleSheet.create({
  tabContent: { flex: 1 },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
