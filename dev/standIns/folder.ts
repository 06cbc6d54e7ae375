import { get, set } from 'idb-keyval';

import type { FolderAccess, FolderEntry } from '@/core/files';

import type { PhoneFolder } from '../phone';
import { NOTES } from './folderNotes';

const TREE = 'content://com.android.externalstorage.documents/tree/primary%3ANotes';
const INSIDE = `${TREE}/document/primary%3ANotes%2F`;

const uriOf = (path: string): string => INSIDE + encodeURIComponent(path);
const pathOf = (uri: string): string => decodeURIComponent(uri.slice(INSIDE.length));
const encode = (text: string): Uint8Array => new TextEncoder().encode(text);
const encodeAll = (texts: Record<string, string>): Map<string, Uint8Array> =>
  new Map(Object.entries(texts).map(([path, text]) => [path, encode(text)]));

const state = { files: encodeAll(NOTES), isGranted: false, isReadOnly: false, keepsGrants: true };
let contentReads = 0;
let cancelsNextPick = false;

/** Brings back the folder as the last visit left it. */
export async function loadFolder(): Promise<void> {
  Object.assign(state, await get('folder'));
  state.isGranted &&= state.keepsGrants;
}

function store(change: Partial<typeof state> = {}): Promise<void> {
  return set('folder', Object.assign(state, change));
}

function contentOf(uri: string): Uint8Array | undefined {
  return state.isGranted ? state.files.get(pathOf(uri)) : undefined;
}

/** The folder as the app sees it. */
export const folderAccess: FolderAccess = {
  get keepsGrants() {
    return state.keepsGrants;
  },

  async pick() {
    if (cancelsNextPick) {
      cancelsNextPick = false;
      return null;
    }
    await store({ isGranted: true });
    return { uri: TREE, label: 'Notes' };
  },

  async list(uri) {
    if (!state.isGranted) return null;
    const parent = uri === TREE ? '' : `${pathOf(uri)}/`;
    const entries = new Map<string, FolderEntry>();
    for (const path of state.files.keys()) {
      if (!path.startsWith(parent)) continue;
      const [name = '', ...below] = path.slice(parent.length).split('/');
      entries.set(name, { uri: uriOf(parent + name), name, isFolder: below.length > 0 });
    }
    return [...entries.values()];
  },

  file: (uri) => ({
    uri,
    name: async () => pathOf(uri).split('/').at(-1) ?? null,
    size: async () => contentOf(uri)?.length ?? null,
    async read() {
      const bytes = contentOf(uri);
      if (!bytes) throw new Error(`Permission denied, or no such file: ${uri}`);
      contentReads += 1;
      return bytes.slice();
    },
    release: async () => {},
  }),

  canWriteBack: () => state.keepsGrants,

  async write(uri, bytes) {
    if (!contentOf(uri) || state.isReadOnly) throw new Error(`Permission denied: ${uri}`);
    state.files.set(pathOf(uri), bytes.slice());
    await store();
  },
};

/** The folder as the rest of the phone sees it. */
export const folder: PhoneFolder = {
  fill: (texts) => store({ files: encodeAll(texts) }),
  write(path, text) {
    if (text === null) state.files.delete(path);
    else state.files.set(path, encode(text));
    return store();
  },
  read(path) {
    const bytes = state.files.get(path);
    return bytes ? new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes) : null;
  },
  setReadOnly: (isReadOnly) => store({ isReadOnly }),
  revoke: () => store({ isGranted: false }),
  setKeepsGrants: (keepsGrants) => store({ keepsGrants }),
  cancelNextPick() {
    cancelsNextPick = true;
  },
  status: () => {
    const { files, ...flags } = state;
    return { ...flags, paths: [...files.keys()] };
  },
  get contentReads() {
    return contentReads;
  },
};
