// After expo-file-system's FileSystemFile, FileSystemDirectory and FileSystemLegacyModule.
import { posix } from 'node:path';

import { CACHE, disk, DOCUMENTS, isAndroid, pathOfUri, provided, uriOfPath } from './storage';

const ENOSPC = 'java.io.IOException: write failed: ENOSPC (No space left on device)';
/** iOS words its errors in the person's language. */
const NO_ROOM = 'Die Datei konnte nicht gesichert werden, da das Volume voll ist.';

function contentAt(uri: string) {
  const content = provided.get(uri);
  if (!content) throw new Error(`java.lang.SecurityException: Permission Denial: reading ${uri}`);
  return content;
}

abstract class FileSystemPath {
  protected readonly address: string;
  abstract readonly exists: boolean;

  constructor(uri: string) {
    this.address = uri.replace(/\/$/, '');
  }

  protected get isContent() {
    return this.address.startsWith('content:');
  }

  protected get path() {
    return pathOfUri(this.address);
  }

  validatePath() {
    if (!isAndroid && !this.address.startsWith('file:')) throw new Error('wrong type');
  }

  delete() {
    if (!this.exists) throw new Error(`Unable to delete: '${this.address}' does not exist`);
    if (this.isContent) return void provided.delete(this.address);
    for (const entries of [disk.files, disk.folders]) {
      for (const path of entries.keys()) {
        if (`${path}/`.startsWith(`${this.path}/`)) entries.delete(path);
      }
    }
  }
}

class FileSystemFile extends FileSystemPath {
  private get stored() {
    return this.isContent ? provided.get(this.address)?.bytes : disk.files.get(this.path);
  }

  get uri() {
    return this.address;
  }

  get exists() {
    return this.stored !== undefined;
  }

  /** Null when unreadable, whatever its type says. */
  get size() {
    return provided.get(this.address)?.isPipe ? 0 : (this.stored?.length ?? null);
  }

  async bytes() {
    if (!this.stored) throw new Error(`Unable to open ${this.address}`);
    disk.bytesLoaded += this.stored.length;
    return this.stored.slice();
  }

  write(bytes: Uint8Array) {
    if (this.isContent) return this.writeToProvider(bytes, 'w');
    if (!disk.folders.has(posix.dirname(this.path))) throw new Error('No such file or directory');
    if (bytes.length > disk.freeBytes && !isAndroid) throw new Error(NO_ROOM);
    if (bytes.length > 0 && disk.freeBytes === 0) throw new Error(ENOSPC);
    // Android makes one FileChannel.write, and ignores how much of it was taken.
    disk.files.set(this.path, bytes.slice(0, disk.freeBytes));
  }

  open(mode: string) {
    this.writeToProvider(new Uint8Array(), mode);
    return { close() {} };
  }

  private writeToProvider(bytes: Uint8Array, mode: string) {
    const content = contentAt(this.address);
    if (content.isReadOnly) throw new Error(`Permission Denial: writing ${this.address}`);
    if (bytes.length > disk.freeBytes) throw new Error(ENOSPC);
    if (content.losesWrites) return;
    const tail = mode === 'wt' ? [] : content.bytes!.subarray(bytes.length);
    content.bytes = Uint8Array.from([...bytes, ...tail]);
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return `${this.address}/`;
  }

  get exists() {
    return this.isContent ? !!provided.get(this.address)?.children : disk.folders.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Unable to create: it already exists');
    if (!intermediates && !disk.folders.has(posix.dirname(this.path))) {
      throw new Error('Unable to create: no parent');
    }
    disk.makeFolder(this.path);
  }

  listAsRecords() {
    if (this.isContent) {
      // A revoked tree lists as an empty one.
      const uris = provided.get(this.address)?.children ?? [];
      return uris.map((uri) => ({ uri, isDirectory: !!provided.get(uri)?.children }));
    }
    if (!this.exists) throw new Error('The folder does not exist');
    return [...disk.folders, ...disk.files.keys()]
      .filter((path) => posix.dirname(path) === this.path)
      .map((path) => ({ uri: uriOfPath(path), isDirectory: disk.folders.has(path) }));
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  documentDirectory: `${uriOfPath(DOCUMENTS)}/`,
  cacheDirectory: `${uriOfPath(CACHE)}/`,
  pickDirectoryAsync: jest.fn(),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};

export const legacyFileSystem = {
  async copyAsync({ from, to }) {
    const bytes = contentAt(from).bytes!;
    disk.files.set(pathOfUri(to), bytes.slice(0, disk.freeBytes));
    if (bytes.length > disk.freeBytes) throw new Error(ENOSPC);
  },
};

/** After modules/display-name. */
export const DisplayName = isAndroid
  ? {
      async query(uri: string) {
        if (/\/tree\/[^/]+\/?$/.test(uri)) throw new Error(`Unsupported Uri ${uri}`);
        return contentAt(uri.replace(/\/$/, '')).name ?? null;
      },
    }
  : undefined;
