// What the library offers the screens. A change that fails rejects with a `Failure`, and
// leaves the state showing what is really stored.
import type { StoreApi } from 'zustand/vanilla';

import type { Crypto } from '@/core/device';
import type { Diagnostics } from '@/core/diagnostics';
import type { ExternalFile, FolderAccess, PrivateFiles, Sharing } from '@/core/files';
import type { DocumentRecord, Folder, FolderGrant, Settings } from '@/core/records';
import type { Repository } from '@/core/repository';

export interface LibraryServices {
  repository: Repository;
  privateFiles: PrivateFiles;
  folderAccess: FolderAccess;
  sharing: Sharing;
  crypto: Crypto;
  diagnostics: Diagnostics;
  now(): number;
}

export interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** By id. A `folderId` here is null or names one of `folders`. */
  documents: ReadonlyMap<string, DocumentRecord>;
  /** In the person's order. */
  folders: readonly Folder[];
  grants: readonly FolderGrant[];
  /** The URIs of the grants that the last listing could not open. */
  revokedGrants: ReadonlySet<string>;
  /** Set while a listing is taking new files in. */
  listing: { label: string; done: number; total: number } | null;
  settings: Settings;
  unreadableRecords: number;
}

export type Undo = () => Promise<void>;

export interface ImportReport {
  documents: DocumentRecord[];
  refused: { name: string | null; error: unknown }[];
}

export interface Intake {
  /** `isEditedCopy`: the file is known, and the library's copy has changed since it arrived. */
  receive(file: ExternalFile): Promise<{ document: DocumentRecord; isEditedCopy: boolean }>;
  /** One bad file does not stop the others. With `folderId`, all of them end up in it. */
  importFiles(files: readonly ExternalFile[], folderId?: string): Promise<ImportReport>;
}

export interface Documents {
  star(ids: readonly string[], starred: boolean): Promise<void>;
  rename(id: string, displayName: string): Promise<void>;
  move(ids: readonly string[], folderId: string | null): Promise<Undo>;
  remove(ids: readonly string[]): Promise<void>;
  rememberPlace(id: string, line: number): Promise<void>;
  share(id: string, version: 'received' | 'current'): Promise<void>;
}

/** Text as screens handle it, with `\n` line ends and no byte-order mark. */
export interface Revision {
  text: string;
  /** The `contentHash` of the stored text that this is, or that it began from. */
  baseHash: string;
}

export interface Opened extends Revision {
  /** Unsaved editor text that was left by a kill. */
  draft: Revision | null;
  /** Set when the original had changed elsewhere, and our own changes moved to this Document. */
  keptAs: DocumentRecord | null;
}

export type Saved =
  | { outcome: 'savedEverywhere' }
  /** `isFirst` is true once for each Document. */
  | { outcome: 'savedInCopy'; isFirst: boolean }
  /** The app's copy has the change, and the original refused it. */
  | { outcome: 'originalFailed' };

export type Ticked =
  | Saved
  /** The original changed elsewhere, so the tick was dropped. Open the Document again. */
  | { outcome: 'stale' };

export type EditSaved =
  | Saved
  /** The text had changed since the edit began, so the edit became a Document of its own. */
  | { outcome: 'keptApart'; document: DocumentRecord }
  /** The file's encoding cannot hold the text, and nothing was written. */
  | { outcome: 'needsUtf8' };

export interface Contents {
  /** Reads the text for the Reader, and counts as opening it. */
  open(id: string): Promise<Opened>;
  /** Reads the current text, after any writes under way, and changes nothing. */
  read(id: string): Promise<Revision>;
  setTask(id: string, line: number, checked: boolean): Promise<Ticked>;
  /** A save that stores the text also drops the draft. */
  save(id: string, edit: Revision): Promise<EditSaved>;
  saveAsUtf8Copy(id: string, text: string): Promise<DocumentRecord>;
}

export interface Drafts {
  read(id: string): Promise<Revision | null>;
  keep(id: string, draft: Revision): Promise<void>;
  drop(id: string): Promise<void>;
}

export type FolderDetails = Pick<Folder, 'name' | 'color'>;

export interface Folders {
  create(details: FolderDetails): Promise<Folder>;
  edit(id: string, details: FolderDetails): Promise<void>;
  reorder(ids: readonly string[]): Promise<void>;
  /** Its Documents become Unfiled. */
  remove(id: string): Promise<Undo>;
}

export interface ListingReport {
  label: string;
  added: number;
  leftOut: {
    /** Too large, not text or unreadable. */
    refusedFiles: number;
    /** Dot-folders and `node_modules`. */
    skippedFolders: number;
    foldersTooDeep: number;
    overFileLimit: boolean;
  };
}

export interface Grants {
  /** Asks for a folder and lists it; only once where grants don't last. Null on cancel. */
  add(): Promise<ListingReport | null>;
  /** Asks for a revoked folder again. Null on cancel. */
  repair(uri: string): Promise<ListingReport | null>;
  /** Lists every granted folder, and reports on those where something is new. */
  refresh(): Promise<ListingReport[]>;
  /** Forgets the grant, and keeps its Documents. */
  remove(uri: string): Promise<void>;
}

export interface Library {
  store: Pick<StoreApi<LibraryState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Never rejects: `status` says how it went, and a failed load can be tried again. */
  load(): Promise<void>;
  intake: Intake;
  documents: Documents;
  contents: Contents;
  drafts: Drafts;
  folders: Folders;
  grants: Grants;
  changeSettings(change: Partial<Settings>): Promise<void>;
}
