export const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** A file outside the app: an attachment, a picked file, or one in a granted folder. */
export interface ExternalFile {
  readonly uri: string;
  /** The sender's file name, or null where it gives none. */
  name(): Promise<string | null>;
  /** In bytes, found without loading the content; null where that cannot be known. */
  size(): Promise<number | null>;
  read(): Promise<Uint8Array>;
  /** Deletes any temporary copy that was made to hand the file over, never the original. */
  release(): Promise<void>;
}

/** Files that other apps open with this one, or share to it. */
export interface IncomingFiles {
  /** Files that arrived before the call are delivered first. Returns the way to unsubscribe. */
  subscribe(listener: (file: ExternalFile) => void): () => void;
}

export interface FilePicker {
  /** Empty when the person cancels. */
  pick(): Promise<ExternalFile[]>;
}

/** The app's own directory. Paths are relative, because iOS moves it on every update. */
export interface PrivateFiles {
  /** Null when there is no such file. */
  read(path: string): Promise<Uint8Array | null>;
  /** Creates missing directories. It is not atomic: a kill can leave part of the bytes. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** The names directly inside a directory; empty when it does not exist. */
  list(directory: string): Promise<string[]>;
  /** Removes a file, or a directory with all that it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
}

export interface FolderEntry {
  uri: string;
  name: string;
  isFolder: boolean;
}

export interface FolderAccess {
  /** False where access ends with the process, as on iOS. */
  readonly keepsGrants: boolean;
  /** Asks the person for a folder, starting at `startUri`. Null when they cancel. */
  pick(startUri?: string): Promise<{ uri: string; label: string } | null>;
  /** One level of a folder; null when it is gone or access to it was removed. */
  list(uri: string): Promise<FolderEntry[] | null>;
  file(uri: string): ExternalFile;
  /** True for a file on the phone's own storage: cloud providers can lose a write. */
  canWriteBack(uri: string): boolean;
  /** Replaces the whole content. It is not atomic: a kill can leave part of the bytes. */
  write(uri: string, bytes: Uint8Array): Promise<void>;
}

export interface SharedFile {
  /** The Document that it was made from. */
  documentId: string;
  name: string;
  mimeType: 'text/markdown' | 'application/pdf';
  bytes: Uint8Array;
}

export interface Sharing {
  /** Opens the system share sheet on a cached copy that carries the file's name. */
  share(file: SharedFile): Promise<void>;
  /** Deletes the cached copies of a Document. */
  forget(documentId: string): Promise<void>;
}
