// The private copies. Each revision is a file named after its hash, and a whole one is never
// written again, so a kill cannot harm a revision that a record names.
import type { Crypto } from '@/core/device';
import { toFailure } from '@/core/failure';
import type { PrivateFiles } from '@/core/files';
import type { DocumentRecord } from '@/core/records';

import { bestEffort } from './bestEffort';
import { decode, type Content, type HashedBytes } from './content';

export interface Copies {
  /** The Documents that have files, whatever the records say. */
  ids(): Promise<string[]>;
  /** A Document's whole revisions, in no order. */
  revisions(id: string): Promise<Content[]>;
  /** Null when the revision is missing or damaged. */
  read(id: string, hash: string): Promise<Uint8Array | null>;
  /** A Document's text, from memory where it is the one being read. Null as for `read`. */
  current(document: DocumentRecord): Promise<Content | null>;
  /** Keeps the text that is about to be read in memory, in place of the last one. */
  hold(id: string, content: Content): void;
  write(id: string, revision: HashedBytes): Promise<void>;
  /** Removes the revisions that a stored record no longer names. */
  prune(document: DocumentRecord): Promise<void>;
  /** Removes all of a Document's files, its draft among them. */
  remove(id: string): Promise<void>;
}

const DIRECTORY = 'documents';

export function directoryOf(id: string): string {
  return `${DIRECTORY}/${id}`;
}

export function revisionPath(id: string, hash: string): string {
  return `${directoryOf(id)}/${hash}.md`;
}

export function createCopies(privateFiles: PrivateFiles, crypto: Crypto): Copies {
  let held: { id: string; content: Content } | null = null;

  async function readWhole(path: string, hash: string): Promise<Uint8Array | null> {
    try {
      const bytes = await privateFiles.read(path);
      return bytes && (await crypto.sha256(bytes)) === hash ? bytes : null;
    } catch (error) {
      throw toFailure(error, 'copyUnreadable');
    }
  }

  async function hashes(id: string): Promise<string[]> {
    const names = await privateFiles.list(directoryOf(id));
    return names.filter((name) => name.endsWith('.md')).map((name) => name.replace('.md', ''));
  }

  return {
    ids: () => privateFiles.list(DIRECTORY),

    async revisions(id) {
      const found: Content[] = [];
      for (const hash of await hashes(id)) {
        const bytes = await readWhole(revisionPath(id, hash), hash);
        if (bytes) found.push(decode({ bytes, hash }));
      }
      return found;
    },

    read: (id, hash) => readWhole(revisionPath(id, hash), hash),

    async current({ id, localPath, contentHash: hash }) {
      if (held?.id === id && held.content.hash === hash) return held.content;
      const bytes = await readWhole(localPath, hash);
      if (!bytes) return null;
      held = { id, content: decode({ bytes, hash }) };
      return held.content;
    },

    hold(id, content) {
      held = { id, content };
    },

    async write(id, { bytes, hash }) {
      const path = revisionPath(id, hash);
      if (await readWhole(path, hash)) return;
      try {
        await privateFiles.write(path, bytes);
      } catch (error) {
        await bestEffort(() => privateFiles.remove(path));
        throw toFailure(error, 'writeFailed');
      }
    },

    async prune({ id, contentHash, receivedHash, syncedHash, pendingHash }) {
      const needed = [contentHash, receivedHash, syncedHash, pendingHash];
      for (const hash of await hashes(id)) {
        if (!needed.includes(hash)) await privateFiles.remove(revisionPath(id, hash));
      }
    },

    remove(id) {
      if (held?.id === id) held = null;
      return privateFiles.remove(directoryOf(id));
    },
  };
}
