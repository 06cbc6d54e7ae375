import type { Ref } from 'react';

export const PAGE_ZOOM = { min: 0.5, max: 5 } as const;

export interface WebViewHandle {
  /** Arrives in the page as a `message` event. */
  postMessage(data: string): void;
  injectJavaScript(script: string): void;
}

/** The part of a WebView that the app uses. The page answers through `ReactNativeWebView`. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  html: string;
  /** Its name for screen readers. */
  label: string;
  /** Shown until the page paints, so that nothing flashes white. */
  background: string;
  onMessage(data: string): void;
  /** The system ended the page's process. The view is blank until it is mounted anew. */
  onProcessGone(): void;
}
