// Comparing with a file in a granted folder, and writing back to it, in its Document's turn.
import type { DocumentRecord } from '@/core/records';
import { isTornWrite } from '@/core/tornWrite';

import { bestEffort } from './bestEffort';
import { decode, isBinary, readBytes, type Content, type HashedBytes } from './content';
import type { Context } from './context';

export type Original =
  | { state: 'notGranted' }
  /** Missing, unreadable, empty, binary or too large. It neither replaces nor takes our text. */
  | { state: 'unusable' }
  | { state: 'unchanged'; file: HashedBytes }
  | { state: 'changed'; file: Content };

const UNUSABLE: Original = { state: 'unusable' };

/** Compares the original with what we last read or wrote, once any pending write is finished. */
export async function checkOriginal(context: Context, id: string): Promise<Original> {
  const document = context.ledger.document(id);
  if (document.grantUri === null) return { state: 'notGranted' };
  const found = await readOriginal(context, document);
  if (!found) return UNUSABLE;

  const unfinished = await unfinishedWrite(context, document, found);
  if (unfinished) {
    if (!(await writeOriginal(context, id, unfinished))) return UNUSABLE;
    return markSynced(context, id, unfinished);
  }
  const { syncedHash, pendingHash, contentHash } = document;
  if ([syncedHash, pendingHash, contentHash].includes(found.hash)) {
    return markSynced(context, id, found);
  }

  await context.ledger.patch([id], { pendingHash: undefined });
  const file = decode(found);
  return file.text === '' || isBinary(file) ? UNUSABLE : { state: 'changed', file };
}

/** Writes the revision that the record marks as pending. False when the original refuses it. */
export async function writeBack(context: Context, id: string, file: HashedBytes): Promise<boolean> {
  if (!(await writeOriginal(context, id, file))) return false;
  // If the mark stays, the next check finds the original whole and clears it.
  await bestEffort(async () => {
    await markSynced(context, id, file);
    await context.copies.prune(context.ledger.document(id));
  });
  return true;
}

/** Finishes the writes that a kill cut short. One that fails is tried again on opening. */
export async function repairOriginals(context: Context): Promise<void> {
  const marked = context.ledger.documentsWhere(({ pendingHash }) => pendingHash !== undefined);
  for (const { id } of marked) {
    await bestEffort(() => context.inTurn([id], () => checkOriginal(context, id)));
  }
}

async function markSynced({ ledger }: Context, id: string, file: HashedBytes): Promise<Original> {
  await ledger.patch([id], { syncedHash: file.hash, pendingHash: undefined });
  return { state: 'unchanged', file };
}

async function writeOriginal(context: Context, id: string, file: HashedBytes): Promise<boolean> {
  const document = context.ledger.document(id);
  if (!document.originalWritable || document.originalUri === null) return false;
  try {
    await context.folderAccess.write(document.originalUri, file.bytes);
    return true;
  } catch {
    const left = await readOriginal(context, document);
    // The mark lets us write over part of a file, so it stays only if we may have left one.
    if (left?.hash === document.syncedHash) {
      await bestEffort(() => context.ledger.patch([id], { pendingHash: undefined }));
    }
    return left?.hash === file.hash;
  }
}

async function readOriginal(
  { folderAccess, crypto }: Context,
  { originalUri }: DocumentRecord,
): Promise<HashedBytes | null> {
  if (originalUri === null) return null;
  const file = folderAccess.file(originalUri);
  const found = await readBytes(file, crypto).catch(() => null);
  await bestEffort(() => file.release());
  return found;
}

/** The pending revision, where the original holds nothing but what writing it left behind. */
async function unfinishedWrite(
  { copies }: Context,
  { id, pendingHash, syncedHash }: DocumentRecord,
  found: HashedBytes,
): Promise<HashedBytes | null> {
  if (!pendingHash || !syncedHash || found.hash === pendingHash) return null;
  const bytes = await copies.read(id, pendingHash);
  if (!bytes) return null;
  const before = found.hash === syncedHash ? found.bytes : await copies.read(id, syncedHash);
  return isTornWrite(found.bytes, bytes, before) ? { bytes, hash: pendingHash } : null;
}
