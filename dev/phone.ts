// `window.phone`: the rest of the phone, as the panel and the browser tests drive it.
// It appears once the app can take a file. Only the folder's state survives a reload.
import type { SentEvent } from '@/adapters/diagnostics';

export interface Phone {
  /**
   * Another app opens this file with ours. Resolves once the app has taken or refused it.
   * An empty `name` is a sender that gives none.
   */
  receive(file: { name: string; base64: string; uri: string }): Promise<void>;
  /** All that reached the share sheet. The browser also downloads each. */
  shared: SharedItem[];
  /** The links that the app opened. The browser also opens each, so tests block other hosts. */
  openedLinks: string[];
  copiedTexts: string[];
  /** The events that the real diagnostics queue let through. */
  diagnostics: SentEvent[];
  /** Every URL that the app passed to `fetchImage`. */
  requestedImages: string[];
  /** Answers `fetchImage(url)` with a `data:` URI, or with null to fail, without the network. */
  serveImage(url: string, dataUri: string | null): void;
  /** Breaks every such call from now on. Null mends it, and lets those that hang go on. */
  setFault(target: FaultTarget, fault: Fault | null): void;
  /** The system ends the process of every WebView. */
  killWebViews(): void;
  folder: PhoneFolder;
}

export interface SharedItem {
  name: string;
  mimeType: string;
  base64: string;
}

export type FaultTarget = 'fileWrite' | 'recordWrite' | 'print';
export type Fault = 'fail' | 'diskFull' | 'hang';

/** "Notes", the folder that "Add folder access" grants. A path is like `drafts/plan.md`. */
export interface PhoneFolder {
  /** Replaces all that it holds with these texts, by path. It starts with a few notes. */
  fill(files: Record<string, string>): Promise<void>;
  /** Another app writes a file; null deletes it. */
  write(path: string, text: string | null): Promise<void>;
  read(path: string): string | null;
  setReadOnly(isReadOnly: boolean): Promise<void>;
  /** Takes the grant away, until the app asks for the folder again. */
  revoke(): Promise<void>;
  /** False plays iOS, where a grant does not last. */
  setKeepsGrants(keepsGrants: boolean): Promise<void>;
  /** The person backs out of the next folder picker. */
  cancelNextPick(): void;
  status(): FolderStatus;
  /** How often the app has read a file's content since the page loaded. */
  readonly contentReads: number;
}

export interface FolderStatus {
  paths: string[];
  isGranted: boolean;
  isReadOnly: boolean;
  keepsGrants: boolean;
}

declare global {
  interface Window {
    phone: Phone;
  }
}
