// All that the app and the document page say to each other, as JSON.
// A `line` is a source line counted from 1. As a position it may have a fraction.

/** The heavy parts, which the page asks for only when a document needs them. */
export type PageBundle = 'mermaid' | 'maths' | 'highlight' | 'emoji';

export interface Heading {
  level: number;
  text: string;
  line: number;
}

export interface PrintProgress {
  stage: 'text' | 'diagrams';
  done: number;
  total: number;
}

export type ToPage =
  /** `bottomInset` is the room to leave under the last line, for whatever floats there. */
  | { type: 'appearance'; scheme: 'dark' | 'light'; textScale: number; bottomInset: number }
  /** Shows a new document from `line`. With `more`, this is only its start, sent ahead. */
  | { type: 'show'; text: string; line: number; more?: boolean }
  /** The whole current text of the same document. What is unchanged stays drawn and in place. */
  | { type: 'update'; text: string }
  /** Brings a line to the top of the screen. */
  | { type: 'jump'; line: number }
  /** Brings a line into view, unless it is in view already. */
  | { type: 'follow'; line: number }
  /** Takes back a tick that could not be saved. */
  | { type: 'setTask'; line: number; checked: boolean }
  | { type: 'requestOutline' }
  /** An empty query ends the search. */
  | { type: 'find'; query: string }
  | { type: 'findStep'; step: 1 | -1 }
  /** The answer to `imageTap`; null when the image could not be fetched. */
  | { type: 'image'; url: string; dataUri: string | null }
  /** Zooms in or out by one step, for those who cannot pinch. */
  | { type: 'zoom'; step: 1 | -1 }
  | { type: 'print'; job: number; title: string; cssMargins: boolean }
  | { type: 'cancelPrint'; job: number };

export type FromPage =
  | { type: 'ready' }
  /** The first screen of the last `show` is painted. */
  | { type: 'painted' }
  | { type: 'needBundle'; bundle: PageBundle }
  /** The box, and the page's own copy of the text, have already changed. */
  | { type: 'taskToggle'; line: number; checked: boolean }
  /** Any link that does not jump within the document. */
  | { type: 'linkTap'; url: string }
  | { type: 'copyCode'; text: string }
  /** `svg` is ready for react-native-svg. `title` is the heading above the diagram. */
  | { type: 'diagramTap'; svg: string; title: string | null }
  | { type: 'diagramError'; id: string }
  | { type: 'imageTap'; url: string }
  /** `line` is at the top of the screen. `readingDown` is false at either end of the document. */
  | { type: 'scrolled'; line: number; readingDown: boolean }
  /** `current` is the index of the heading being read, or -1 above the first. */
  | { type: 'outline'; headings: Heading[]; current: number }
  /** `current` counts from 1, and is 0 when nothing matches. */
  | { type: 'found'; count: number; current: number }
  | { type: 'printProgress'; job: number; progress: PrintProgress }
  | { type: 'printReady'; job: number; html: string }
  | { type: 'printFailed'; job: number }
  /** Emitted by the app on the page's behalf, when the WebView's process has died. */
  | { type: 'terminated' };

export type PageEvent<Type extends FromPage['type']> = Extract<FromPage, { type: Type }>;

/** The app's end of the conversation with one page. */
export interface PageChannel {
  send(message: ToPage): void;
  /** Returns the way to stop listening. */
  on<Type extends FromPage['type']>(
    type: Type,
    listener: (event: PageEvent<Type>) => void,
  ): () => void;
}
