import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, motion, radii } from '../../config/theme';

export const SHEET_HANDLE_HEIGHT = 22;

/** The library ignores a move to position 0 at mount and on a resize, so a full sheet stops just short of the top. */
export const FULL_HEIGHT_SNAP_POINT = '99.99%';

function SheetHandle(): ReactElement {
  return (
    <View collapsable={false} style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

/** Appearance and gestures of every bottom sheet. Only the handle drags it, so it can contain any scroll view. */
export const SHEET_PROPS = {
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
  enableDynamicSizing: false,
  enableContentPanningGesture: false,
  enableOverDrag: false,
  animationConfigs: motion.spring,
  handleComponent: SheetHandle,
  backgroundComponent: SheetBackground,
} satisfies Partial<BottomSheetProps>;

const styles = StyleSheet.create({
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  background: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.panel,
  },
});
