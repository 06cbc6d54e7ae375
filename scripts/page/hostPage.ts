// Plays the app for the built page, in tests and benchmarks.
import type { Page } from '@playwright/test';

import type { FromPage, PageBundle, PageEvent, ToPage } from '../../src/core/pageMessages';
import { readGenerated } from './generated';

export type Appearance = Omit<Extract<ToPage, { type: 'appearance' }>, 'type'>;

export interface HostedPage {
  send(message: ToPage): Promise<void>;
  /** Every message of a type that the page has sent so far. */
  heard<Type extends FromPage['type']>(type: Type): PageEvent<Type>[];
  /** The next message of a type. Call it before doing what causes the message. */
  next<Type extends FromPage['type']>(type: Type): Promise<PageEvent<Type>>;
  /** Resolves when the first screen is painted. */
  show(text: string, line?: number): Promise<void>;
  setAppearance(change: Partial<Appearance>): Promise<void>;
}

declare global {
  interface Window {
    tellApp(data: string): void;
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

/** `html` is for a benchmark's peer, which speaks the same messages. */
export async function hostPage(page: Page, html?: string): Promise<HostedPage> {
  const messages: FromPage[] = [];
  const waiting = new Set<(message: FromPage) => void>();
  let appearance: Appearance = { scheme: 'dark', textScale: 1, bottomInset: 0 };

  const host: HostedPage = {
    send: (message) =>
      page.evaluate((data) => {
        window.dispatchEvent(new MessageEvent('message', { data }));
      }, JSON.stringify(message)),
    heard: <Type extends FromPage['type']>(type: Type) =>
      messages.filter((message): message is PageEvent<Type> => message.type === type),
    next: <Type extends FromPage['type']>(type: Type) =>
      new Promise<PageEvent<Type>>((resolve) => {
        waiting.add(function listener(message) {
          if (message.type !== type) return;
          waiting.delete(listener);
          resolve(message as PageEvent<Type>);
        });
      }),
    async show(text, line = 1) {
      await Promise.all([host.next('painted'), host.send({ type: 'show', text, line })]);
    },
    setAppearance(change) {
      appearance = { ...appearance, ...change };
      return host.send({ type: 'appearance', ...appearance });
    },
  };

  async function inject(bundle: PageBundle): Promise<void> {
    // As on a phone, an injected script is not subject to the page's policy.
    await page.evaluate(await readGenerated(bundle)).catch((error: Error) => {
      if (!/closed|ended/.test(error.message)) throw error;
    });
  }

  await page.exposeFunction('tellApp', (data: string) => {
    const message = JSON.parse(data) as FromPage;
    messages.push(message);
    for (const listener of waiting) listener(message);
    if (message.type === 'needBundle') void inject(message.bundle);
  });
  await page.evaluate(() => {
    window.ReactNativeWebView = { postMessage: window.tellApp };
  });
  await Promise.all([host.next('ready'), page.setContent(html ?? (await readGenerated('page')))]);
  await host.setAppearance({});
  return host;
}
