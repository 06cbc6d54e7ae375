import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import type { ExternalFile } from '@/core/files';

import { nameFullDisk, removeIfPresent, uriIn } from './disk';
import { displayNameOf } from './displayName';

export function externalFile(uri: string): ExternalFile {
  let measured: Promise<File> | undefined;
  let spool: string | undefined;

  /**
   * A provider that streams its content measures zero, and no read here can stop at a limit.
   * Only the older API can put a stream on disk, where it is measured without being loaded.
   */
  async function measure(): Promise<File> {
    const file = new File(uri);
    if (uri.startsWith('file:') || file.size > 0) return file;

    spool = uriIn(Paths.cache, `incoming-${randomUUID()}`);
    await copyAsync({ from: uri, to: spool }).catch((error: unknown) => {
      throw nameFullDisk(error);
    });
    return new File(spool);
  }

  return {
    uri,
    name: () => displayNameOf(uri),
    size: async () => (await (measured ??= measure())).size,
    read: async () => (await (measured ??= measure())).bytes(),
    async release() {
      if (spool) removeIfPresent(spool);
    },
  };
}

/** An attachment or a picked file, which iOS hands over as a copy in one of the app's inboxes. */
export function handedOverFile(uri: string): ExternalFile {
  const file = externalFile(uri);
  // The URI may spell the app's container with a leading /private.
  const container = Paths.document.parentDirectory.uri.replace('file://', '');
  const isOurCopy = uri.startsWith('file:') && uri.includes(container) && /Inbox\/[^/]+$/.test(uri);
  return isOurCopy ? { ...file, release: async () => removeIfPresent(uri) } : file;
}
