import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useElementSize } from '../../src/hooks/useElementSize';
import type { HtmlViewProps } from '../../src/services/documents/HtmlView';

/** An iframe ignores the viewport meta element, so a transform does the scaling of a device's web view. */
export function IframeHtmlView({ html, contentWidthPx, accessibilityLabel }: HtmlViewProps): ReactElement {
  const { width, height, onLayout } = useElementSize();
  const scale = width / contentWidthPx;
  return (
    <View style={styles.container} onLayout={onLayout}>
      {width > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox=""
          width={contentWidthPx}
          height={height / scale}
          style={{ position: 'absolute', border: 0, transform: `scale(${scale})`, transformOrigin: '0 0' }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
