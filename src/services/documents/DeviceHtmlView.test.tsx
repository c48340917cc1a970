import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceHtmlView } from './DeviceHtmlView';

jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({ __esModule: true, default: {} }));

const HTML = '<!DOCTYPE html><p>Navigation log</p>';

function renderNativeView(onError = jest.fn()) {
  render(<DeviceHtmlView html={HTML} contentWidthPx={826} accessibilityLabel="Preview" onError={onError} />);
  return screen.getByLabelText('Preview');
}

describe('DeviceHtmlView', () => {
  it('gives the native web view the document, with scripts disabled', () => {
    expect(renderNativeView().props).toMatchObject({ newSource: { html: HTML }, javaScriptEnabled: false });
  });

  it('calls onError when the system ends the web content process', () => {
    const onError = jest.fn();
    const { props } = renderNativeView(onError);

    props[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']({ nativeEvent: {} });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
