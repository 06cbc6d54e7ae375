import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import type { WebViewProps } from '@/core/webView';

/** A URL outside this list would open in the browser unasked, so all come to `isThePage`. */
const EVERY_ORIGIN = ['*'];
/** iOS's usual glide, which a WebView lacks unless told. Android takes only a number. */
const NORMAL_DECELERATION = 0.998;

const isThePage = ({ url }: { url: string }): boolean => url === 'about:blank';

export function WebView(props: WebViewProps): ReactNode {
  const { ref, html, label, background, onMessage, onProcessGone } = props;
  const source = useMemo(() => ({ html }), [html]);

  return (
    <NativeWebView
      ref={ref as Ref<NativeWebView>}
      source={source}
      accessibilityLabel={label}
      containerStyle={{ backgroundColor: background }}
      style={styles.page}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isThePage}
      // iOS would load a link to preview it, and Android to fill a window that nobody sees.
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      // The page scales its own prose with the system's text size.
      textZoom={100}
      decelerationRate={NORMAL_DECELERATION}
      automaticallyAdjustContentInsets={false}
      // iOS would restore the status bar style of an earlier theme when the keyboard appears.
      autoManageStatusBarEnabled={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={onProcessGone}
      onContentProcessDidTerminate={onProcessGone}
    />
  );
}

// An opaque WKWebView is white until its first paint, whatever its colour.
const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
