import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import type { PrivateFiles } from '@/core/files';

const disk = createStore('private-files', 'files');

async function pathsUnder(directory: string): Promise<string[]> {
  const range = IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
  const paths = await disk('readonly', (files) => promisifyRequest(files.getAllKeys(range)));
  return paths.map(String);
}

/** The app's own directory, as one IndexedDB entry for each path. */
export const privateFiles: PrivateFiles = {
  read: async (path) => (await get<Uint8Array>(path, disk)) ?? null,

  write: (path, bytes) => set(path, bytes, disk),

  async list(directory) {
    const inside = (await pathsUnder(directory)).map((path) => path.slice(directory.length + 1));
    return [...new Set(inside.map((path) => path.replace(/\/.*/, '')))];
  },

  remove: async (path) => delMany([path, ...(await pathsUnder(path))], disk),
};
