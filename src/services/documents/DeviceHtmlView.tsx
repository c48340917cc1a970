import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from './HtmlView';

/** The web view fits the document's viewport to its width, and zooms on a pinch. */
export function DeviceHtmlView({ html, accessibilityLabel, onError }: HtmlViewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      // react-native-webview requires this value for a static `html` source.
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes="none"
      textZoom={100}
      nestedScrollEnabled
      accessibilityLabel={accessibilityLabel}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
