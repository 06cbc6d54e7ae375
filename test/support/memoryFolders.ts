import type { ExternalFile, FolderAccess, FolderEntry } from '@/core/files';

import { bytesOf, textOf } from './bytes';
import { reached, type Faults } from './faults';

const STORAGE = 'content://com.android.externalstorage.documents';

export const treeUri = (path: string) => `${STORAGE}/tree/${encodeURIComponent(path)}`;
const pathOf = (uri: string) => decodeURIComponent(uri.split('/').at(-1)!);

/** The phone's shared storage, with paths such as `Notes/plan.md` behind Android's URIs. */
export class MemoryFolders implements FolderAccess {
  keepsGrants = true;
  /** The folder that the person picks next; null cancels. */
  choice: string | null = 'Notes';
  isRevoked = false;
  isReadOnly = false;
  isCloud = false;
  files = new Map<string, Uint8Array>();

  constructor(private faults: Faults) {}

  put(path: string, content: string | Uint8Array) {
    this.files.set(path, bytesOf(content));
  }

  text(path: string) {
    return textOf(this.files.get(path)!);
  }

  async pick() {
    const path = this.choice;
    return path === null ? null : { uri: treeUri(path), label: path.split('/').at(-1)! };
  }

  list(uri: string) {
    return this.faults.read('folder.list', () => {
      const [tree] = uri.split('/document/');
      const folder = `${pathOf(uri)}/`;
      const entries = new Map<string, FolderEntry>();
      for (const path of this.files.keys()) {
        if (!path.startsWith(folder)) continue;
        const [name = '', ...deeper] = path.slice(folder.length).split('/');
        const entryUri = `${tree}/document/${encodeURIComponent(folder + name)}`;
        entries.set(name, { uri: entryUri, name, isFolder: deeper.length > 0 });
      }
      return this.isRevoked || entries.size === 0 ? null : [...entries.values()];
    });
  }

  file(uri: string): ExternalFile {
    const content = () => (this.isRevoked ? undefined : this.files.get(pathOf(uri)));
    return {
      uri,
      name: async () => pathOf(uri).split('/').at(-1)!,
      size: async () => content()?.length ?? null,
      read: () =>
        this.faults.read('original.read', () => {
          const bytes = content();
          if (!bytes) throw new Error(`No access to ${uri}`);
          return bytes.slice();
        }),
      release: async () => {},
    };
  }

  canWriteBack() {
    return !this.isCloud;
  }

  /** As on the phone, it empties the file first only when the new content is shorter. */
  write(uri: string, bytes: Uint8Array) {
    return this.faults.write('original.write', (isTorn) => {
      const before = this.files.get(pathOf(uri));
      if (!before || this.isRevoked || this.isReadOnly) throw new Error(`Cannot write ${uri}`);
      const written = reached(bytes, isTorn);
      const tail = bytes.length < before.length ? [] : before.slice(written.length);
      this.files.set(pathOf(uri), Uint8Array.from([...written, ...tail]));
    });
  }
}
