// What the adapters share about the app's own storage.
import { Directory, File, Paths } from 'expo-file-system';

import { Failure, toFailure } from '@/core/failure';

const NEARLY_FULL_BYTES = 1024 * 1024;

/** `new File(root, path)` would leave `[`, `]` and `|` unescaped, which Android rejects. */
export function uriIn(root: Directory, path: string): string {
  return root.uri + path.split('/').map(encodeURIComponent).join('/');
}

export function writeFile(uri: string, bytes: Uint8Array): void {
  const file = new File(uri);
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(bytes);
  } catch (error) {
    throw nameFullDisk(error, bytes.length);
  }
  // When the disk fills partway, Android writes what fits and reports nothing.
  if (file.size !== bytes.length) throw new Failure('diskFull');
}

export function removeIfPresent(uri: string): void {
  [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
}

/** iOS words its errors in the person's language, so the free space is asked as well. */
export function nameFullDisk(error: unknown, bytesNeeded = 0): unknown {
  const isFull =
    toFailure(error, 'unknown').reason === 'diskFull' ||
    Paths.availableDiskSpace < bytesNeeded + NEARLY_FULL_BYTES;
  return isFull ? new Failure('diskFull', { cause: error }) : error;
}
