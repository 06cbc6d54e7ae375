import type { FromPage, PageChannel, PageEvent, ToPage } from '@/core/pageMessages';
import type { WebViewHandle } from '@/core/webView';

import { BUNDLES } from './bundles';

/** Enough for a first screen, and quick to hand over however long the rest is. */
const HEAD_LENGTH = 16 * 1024;

/** One life of the document page, from its loading until its process ends. */
export class Page implements PageChannel {
  private view: WebViewHandle | null = null;
  private readonly listeners = new Set<(event: FromPage) => void>();
  /** What was sent before the page was ready; null once it is. */
  private waiting: ToPage[] | null = [];
  /** A long text of which the page has only the head so far. */
  private unsentText: string | null = null;

  attach(view: WebViewHandle | null): void {
    this.view = view;
  }

  readonly receive = (data: string): void => {
    const event = JSON.parse(data) as FromPage;
    if (event.type === 'ready') this.sendWaiting();
    if (event.type === 'painted') this.sendRest();
    if (event.type === 'needBundle') this.view?.injectJavaScript(BUNDLES[event.bundle]());
    this.emitEvent(event);
  };

  emitEvent(event: FromPage): void {
    for (const listener of [...this.listeners]) listener(event);
  }

  show(text: string, line: number): void {
    const more = line <= 1 && text.length > 2 * HEAD_LENGTH;
    this.unsentText = more ? text : null;
    this.post({ type: 'show', text: more ? text.slice(0, HEAD_LENGTH) : text, line, more });
  }

  send(message: ToPage): void {
    if (message.type !== 'appearance') this.sendRest();
    this.post(message);
  }

  on<Type extends FromPage['type']>(
    type: Type,
    listener: (event: PageEvent<Type>) => void,
  ): () => void {
    const filtered = (event: FromPage): void => {
      if (event.type === type) listener(event as PageEvent<Type>);
    };
    this.listeners.add(filtered);
    return () => void this.listeners.delete(filtered);
  }

  private post(message: ToPage): void {
    if (this.waiting) this.waiting.push(message);
    else this.view?.postMessage(JSON.stringify(message));
  }

  private sendWaiting(): void {
    const messages = this.waiting ?? [];
    this.waiting = null;
    for (const message of messages) this.post(message);
  }

  private sendRest(): void {
    if (this.unsentText !== null) this.post({ type: 'update', text: this.unsentText });
    this.unsentText = null;
  }
}
