import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { Panel } from './Panel';

interface PanelScreenProps {
  /** In the wide layout, `work` is the panel beside the map and `wide` covers the map. Otherwise both fill the screen. */
  readonly variant: 'work' | 'wide';
  /** Set it when no tab bar covers the bottom safe area. */
  readonly hasBottomInset?: boolean;
  /** Hides the panel and keeps its content mounted. */
  readonly isHidden?: boolean;
  /** Lays out the content without the panel's surface, and lets touches through. */
  readonly isTransparent?: boolean;
  readonly children: ReactNode;
}

export function PanelScreen({
  variant,
  hasBottomInset = false,
  isHidden = false,
  isTransparent = false,
  children,
}: PanelScreenProps): ReactElement {
  const { isWide, safeArea, contentInsets, workPanelWidth } = useLayout();
  const floatingStyle =
    variant === 'wide' ? contentInsets : { ...contentInsets, left: undefined, width: workPanelWidth };
  const fullScreenStyle = [
    styles.fullScreen,
    { paddingTop: safeArea.top, paddingLeft: safeArea.left, paddingRight: safeArea.right },
    hasBottomInset && { paddingBottom: safeArea.bottom },
  ];
  return (
    <View aria-hidden={isHidden} style={[styles.screen, variant === 'wide' && styles.scrim, isHidden && styles.hidden]}>
      <Panel style={[styles.panel, isWide ? floatingStyle : fullScreenStyle, isTransparent && styles.transparent]}>
        {children}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
  // Unlike `display: 'none'`, this keeps the content's measured size.
  hidden: { transform: [{ translateY: '-100%' }], opacity: 0 },
  transparent: {
    pointerEvents: 'box-none',
    backgroundColor: colors.transparent,
    boxShadow: `0 0 0 ${colors.transparent}`,
  },
  panel: { position: 'absolute' },
  fullScreen: { inset: 0, borderWidth: 0, borderRadius: 0 },
});
