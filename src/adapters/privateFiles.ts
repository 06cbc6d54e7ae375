import { Directory, File, Paths } from 'expo-file-system';

import type { PrivateFiles } from '@/core/files';

import { removeIfPresent, uriIn, writeFile } from './disk';

const uriOf = (path: string): string => uriIn(Paths.document, path);

export const privateFiles: PrivateFiles = {
  async read(path) {
    const file = new File(uriOf(path));
    return file.exists ? file.bytes() : null;
  },

  write: async (path, bytes) => writeFile(uriOf(path), bytes),

  async list(path) {
    const directory = new Directory(uriOf(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  remove: async (path) => removeIfPresent(uriOf(path)),
};
