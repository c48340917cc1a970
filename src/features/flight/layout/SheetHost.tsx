import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useLayout } from '../../../hooks/useLayout';

interface SheetHostProps {
  readonly topBarHeight: number;
  readonly children: ReactNode;
}

/** Fills the window below the top bar. In the wide layout sheets open there too; on a phone they need its full height. */
export function SheetHost({ topBarHeight, children }: SheetHostProps): ReactElement {
  const { isWide, safeArea } = useLayout();
  // A sheet adds the top safe area itself.
  const overlap = isWide ? safeArea.top : topBarHeight;
  return (
    <View style={[styles.fill, { marginTop: -overlap }]}>
      <Portal.Host>
        <View style={[styles.fill, { marginTop: overlap }]}>{children}</View>
      </Portal.Host>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
});
