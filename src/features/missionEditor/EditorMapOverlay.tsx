import { Portal } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useEditorFrame } from './useEditorFrame';

export const MAP_OVERLAY_HOST_NAME = 'editorMapOverlay';

interface EditorMapOverlayProps {
  /** The tab's `MapGestureSurface`. */
  readonly gestures: ReactNode;
  /** Positioned within the map area that no panel covers. */
  readonly children?: ReactNode;
}

/** Renders a tab's map controls behind the editor's panel, while the tab is focused. */
export function EditorMapOverlay({ gestures, children }: EditorMapOverlayProps): ReactElement | null {
  const { mapInsets } = useEditorFrame();
  if (!useIsScreenFocused()) return null;
  return (
    <Portal hostName={MAP_OVERLAY_HOST_NAME}>
      <View key="overlay" style={styles.overlay}>
        {gestures}
        <View style={[styles.mapArea, mapInsets]}>{children}</View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  mapArea: { position: 'absolute', pointerEvents: 'box-none' },
});
