import type { DocumentRecord } from '@/core/records';

import type { Content } from './content';
import type { Context } from './context';
import { checkOriginal } from './originals';
import { switchRevision } from './revisions';

/**
 * The Document that an opened or imported file already is, with any missing copy restored. The
 * current hash matches first. The received one never matches a granted file, whose Document
 * follows its original.
 */
export async function reuseByHash(
  context: Context,
  arrived: Content,
): Promise<DocumentRecord | null> {
  const { copies } = context;

  async function reuse(document: DocumentRecord): Promise<boolean> {
    // Opening it would bring in the original's new text, in place of the file that was asked for.
    if ((await checkOriginal(context, document.id)).state === 'changed') return false;
    await copies.write(document.id, arrived);
    const isEditLost = document.contentHash !== arrived.hash && !(await copies.current(document));
    if (isEditLost) await switchRevision(context, document.id, arrived);
    return true;
  }

  return (
    (await claimDocument(context, ({ contentHash }) => contentHash === arrived.hash, reuse)) ??
    (await claimDocument(
      context,
      ({ receivedHash, grantUri }) => receivedHash === arrived.hash && grantUri === null,
      reuse,
    ))
  );
}

/** Offers each matching Document to `claim`, in its turn, and gives the first that it takes. */
export async function claimDocument(
  { ledger, inTurn }: Context,
  matches: (document: DocumentRecord) => boolean,
  claim: (document: DocumentRecord) => Promise<boolean>,
): Promise<DocumentRecord | null> {
  for (const { id } of ledger.documentsWhere(matches)) {
    const isClaimed = await inTurn([id], async () => {
      // It may have been changed or deleted while we waited.
      const document = ledger.store.getState().documents.get(id);
      return document !== undefined && matches(document) && claim(document);
    });
    if (isClaimed) return ledger.document(id);
  }
  return null;
}
