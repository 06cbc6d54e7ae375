import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FolderAccess, FolderEntry } from '@/core/files';

import { nameFullDisk } from './disk';
import { displayNameOf } from './displayName';
import { externalFile } from './externalFile';

const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const isOnOwnStorage = (uri: string): boolean =>
  uri.startsWith('content://com.android.externalstorage.documents/');

/** Android answers no question about a bare tree, only about the document at its root. */
const rootOf = (uri: string): string =>
  uri.replace(/^(content:.*\/tree\/([^/]+))\/?$/, '$1/document/$2');

async function toEntry(item: Directory | File): Promise<FolderEntry> {
  const { uri } = item;
  // Only the phone's own storage spells names out in its URIs, which saves a query for each.
  const name = isOnOwnStorage(uri) ? item.name : await displayNameOf(uri);
  return { uri, name: name ?? item.name, isFolder: item instanceof Directory };
}

export const folderAccess: FolderAccess = {
  keepsGrants: Platform.OS === 'android',

  async pick(startUri) {
    try {
      const { uri, name } = await Directory.pickDirectoryAsync(startUri && rootOf(startUri));
      return { uri, label: (await displayNameOf(rootOf(uri))) ?? name };
    } catch (error) {
      if (CANCEL_CODES.includes((error as { code: string }).code)) return null;
      throw error;
    }
  },

  async list(uri) {
    // A revoked folder would list as an empty one.
    const directory = new Directory(uri);
    return directory.exists ? Promise.all(directory.list().map(toEntry)) : null;
  },

  file: externalFile,

  canWriteBack: isOnOwnStorage,

  async write(uri, bytes) {
    const file = new File(uri);
    try {
      // Android's plain write mode leaves the old tail after shorter content.
      if (bytes.length < file.size) file.open(FileMode.Truncate).close();
      file.write(bytes);
    } catch (error) {
      throw nameFullDisk(error, bytes.length);
    }

    const stored = await file.bytes();
    if (stored.length !== bytes.length || stored.some((byte, index) => byte !== bytes[index])) {
      throw new Error('The file does not hold what was written to it.');
    }
  },
};
