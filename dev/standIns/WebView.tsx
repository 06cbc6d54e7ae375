import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import type { WebViewProps } from '@/core/webView';

import { pressEscape } from './backButton';
import { addPinch } from './pinch';

type ToFrame = { message: string } | { script: string };

const NONCE = crypto.randomUUID();
const system = new EventTarget();

export function killWebViews(): void {
  system.dispatchEvent(new Event('kill'));
}

/** A phone's bridge and injected scripts are exempt from the page's policy, so ours are too. */
function withBridge(html: string): string {
  const bridge = `<script nonce="${NONCE}">ReactNativeWebView = frameElement.bridge</script>`;
  return html
    .replace('script-src ', `script-src 'nonce-${NONCE}' `)
    .replace('<head>', `<head>${bridge}`);
}

function deliver(page: Document, delivery: ToFrame): void {
  if ('message' in delivery) {
    page.dispatchEvent(new MessageEvent('message', { data: delivery.message }));
    return;
  }
  const script = page.createElement('script');
  script.nonce = NONCE;
  script.textContent = delivery.script;
  page.head.appendChild(script).remove();
}

/** Escape plays the back button, which works wherever the focus is. */
function forwardEscape(page: Document): void {
  page.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape') pressEscape();
  });
}

export function WebView(props: WebViewProps): ReactNode {
  const { ref, html, label, background } = props;
  const frameRef = useRef<HTMLIFrameElement>(null);
  // As between two processes, each message is copied, and arrives later and in order.
  const [{ port1: appEnd, port2: pageEnd }] = useState(() => new MessageChannel());
  const source = useMemo(() => withBridge(html), [html]);
  const onMessage = useEffectEvent(props.onMessage);
  const onProcessGone = useEffectEvent(props.onProcessGone);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => appEnd.postMessage({ message } satisfies ToFrame),
      injectJavaScript: (script) => appEnd.postMessage({ script } satisfies ToFrame),
    }),
    [appEnd],
  );

  useLayoutEffect(() => {
    const frame = frameRef.current;
    if (!frame) return;
    const mounted = new AbortController();
    const { signal } = mounted;
    const toPage = ({ data }: MessageEvent<ToFrame>): void => {
      if (frame.contentDocument) deliver(frame.contentDocument, data);
    };
    const die = (): void => {
      frame.srcdoc = '';
      onProcessGone();
    };

    Object.assign(frame, { bridge: { postMessage: (data: string) => pageEnd.postMessage(data) } });
    appEnd.addEventListener('message', ({ data }) => onMessage(data), { signal });
    pageEnd.addEventListener('message', toPage, { signal });
    system.addEventListener('kill', die, { signal });
    appEnd.start();
    pageEnd.start();
    return () => mounted.abort();
  }, [appEnd, pageEnd]);

  return (
    <div style={{ flex: 1, position: 'relative', overflow: 'auto hidden' }}>
      <iframe
        ref={frameRef}
        title={label}
        srcDoc={source}
        style={{ position: 'absolute', width: '100%', height: '100%', border: 0, background }}
        onLoad={({ currentTarget: frame }) => {
          if (frame.contentDocument) forwardEscape(frame.contentDocument);
          addPinch(frame);
        }}
      />
    </div>
  );
}
