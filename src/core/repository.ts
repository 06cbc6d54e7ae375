import type { DocumentRecord, Folder, FolderGrant, Settings } from './records';

export interface Records {
  documents: readonly DocumentRecord[];
  folders: readonly Folder[];
  grants: readonly FolderGrant[];
  settings: Settings;
}

export interface StoredLibrary extends Records {
  /** How many records could not be read. They stay in storage, untouched. */
  unreadableRecords: number;
}

export interface Repository {
  /** Rejects when storage cannot be read, which must never look like an empty library. */
  load(): Promise<StoredLibrary>;
  /** One batch write. When it fails or is cut short, any part of it may have been stored. */
  save(records: Partial<Records>): Promise<void>;
  /** Documents and folders go by id, grants by URI. */
  remove(kind: 'documents' | 'folders' | 'grants', keys: readonly string[]): Promise<void>;
}
