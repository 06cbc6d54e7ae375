// The phone's disk, and the content that other apps provide.
import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

export const CONTAINER = isAndroid
  ? '/data/user/0/app.uncrease.reader'
  : '/var/mobile/Containers/Data/Application/5C1D';
export const DOCUMENTS = `${CONTAINER}/${isAndroid ? 'files' : 'Documents'}`;
export const CACHE = `${CONTAINER}/${isAndroid ? 'cache' : 'Library/Caches'}`;

export const bytesOf = (text: string) => Uint8Array.from(Buffer.from(text));
export const textOf = (bytes?: Uint8Array | null) => bytes && Buffer.from(bytes).toString();

export interface Content {
  name?: string;
  bytes?: Uint8Array;
  /** The URIs in a folder. */
  children?: string[];
  /** It streams through a pipe, and so measures zero. */
  isPipe?: boolean;
  isReadOnly?: boolean;
  /** It accepts a write and stores nothing. */
  losesWrites?: boolean;
}

/** Android's content providers, by URI. To revoke a grant, delete its entry. */
export const provided = new Map<string, Content>();

export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  freeBytes: 0,
  /** How much content has been loaded into memory, from the disk or a provider. */
  bytesLoaded: 0,

  makeFolder(path: string) {
    for (let folder = path; folder !== '/'; folder = posix.dirname(folder))
      disk.folders.add(folder);
  },

  put(path: string, bytes: Uint8Array) {
    disk.makeFolder(posix.dirname(path));
    disk.files.set(path, bytes);
  },
};

export const uriOfPath = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export function pathOfUri(uri: string) {
  // JavaFile.kt parses with java.net.URI.
  if (isAndroid && /[[\]| ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return decodeURIComponent(uri.replace(/^file:\/\/(\/private)?|\/$/g, ''));
}

export function resetStorage() {
  provided.clear();
  Object.assign(disk, { files: new Map(), folders: new Set(), freeBytes: 2 ** 30, bytesLoaded: 0 });
  disk.makeFolder(DOCUMENTS);
  disk.makeFolder(CACHE);
}
