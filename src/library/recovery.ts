import { displayNameFor, variantName } from '@/core/fileNames';

import type { Context } from './context';
import { createDocument, keepApart } from './revisions';

/**
 * The system discards a database that it cannot open, which leaves the private copies with no
 * records. Each gets one again, so that names and folders are all that is lost.
 */
export async function recoverLostRecords(context: Context): Promise<void> {
  const { ledger, copies, door } = context;
  // A file on its way in has a copy and no record too.
  const lostIds = await door.runExclusive(async () =>
    (await copies.ids()).filter((id) => !ledger.store.getState().documents.has(id)),
  );

  for (const id of lostIds) {
    // Nothing says which revision was the current one, so each becomes a Document.
    const [first, ...others] = await copies.revisions(id);
    if (!first) continue;
    const displayName = displayNameFor(null, first.text);
    const details = { displayName, source: 'other', folderId: null } as const;
    for (const other of others) await keepApart(context, details, other, 'other version');
    await createDocument(context, first, {
      ...details,
      id,
      displayName: variantName(displayName, 'recovered'),
    });
  }
}
