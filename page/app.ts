// The page's end of its conversation with the app.
import type { FromPage, ToPage } from '@/core/pageMessages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

type Message<Type extends ToPage['type']> = Extract<ToPage, { type: Type }>;

const listeners: ((message: ToPage) => void)[] = [];

export function post(message: FromPage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function on<Type extends ToPage['type']>(
  type: Type,
  listener: (message: Message<Type>) => void,
): void {
  listeners.push((message) => {
    if (message.type === type) listener(message as Message<Type>);
  });
}

function receive(event: MessageEvent<string>): void {
  // The WebView dispatches its events itself. One that a window posted has a source.
  if (event.source) return;
  const message = JSON.parse(event.data) as ToPage;
  for (const listener of listeners) listener(message);
}

// Android dispatches on the document and iOS on the window. Capturing hears both.
window.addEventListener('message', receive, { capture: true });
