import type { Settings } from './records';

/** As `Date.getDay` counts: Sunday is 0. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface Crypto {
  /** In hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  uuid(): string;
}

/** The small things that screens ask of the system. */
export interface Device {
  readonly appVersion: string;
  firstWeekday(): Weekday;
  copyText(text: string): Promise<void>;
  /** Opens an `http`, `https` or `mailto` link that the person has confirmed. */
  openLink(url: string): Promise<void>;
  /** Fetches one image over HTTPS, up to a size limit, as a `data:` URI. */
  fetchImage(url: string): Promise<string>;
  haptic(kind: 'select' | 'hold'): void;
  /** Themes what the system draws: keyboards, sheets and the window behind the app. */
  applyTheme(theme: Settings['theme'], background: string): void;
  /** Takes over the system's back button, until the returned function is called. */
  interceptBack(onBack: () => void): () => void;
  /** Reports errors that nothing caught, until the returned function is called. */
  watchUncaughtErrors(onError: (error: unknown, isFatal: boolean) => void): () => void;
  hideSplash(): void;
}
