// Files are removed only for Documents that a note names. The lack of a record is never enough,
// since storage that failed can look the same.
import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { bestEffort } from './bestEffort';
import type { Context } from './context';
import { recordsAt } from './snapshot';

const NOTES = 'deleting';

/** The records go before the files, so a kill never leaves a Document without its text. */
export async function deleteDocuments(context: Context, ids: readonly string[]): Promise<void> {
  const { ledger, privateFiles, crypto } = context;
  const note = `${NOTES}/${crypto.uuid()}`;
  // Deleting must work on a full disk, where no note can be written.
  await bestEffort(() => privateFiles.write(note, utf8fromString(`${ids.join('\n')}\n`)));
  try {
    await excludeFromListings(context, ids);
    await ledger.remove('documents', ids);
  } finally {
    await bestEffort(() => removeFiles(context, ids, note));
  }
}

/** Removes the files that a kill left behind, in the middle of a delete. */
export async function finishDeletions(context: Context): Promise<void> {
  for (const name of await context.privateFiles.list(NOTES)) {
    const note = `${NOTES}/${name}`;
    const bytes = await context.privateFiles.read(note);
    const wholeLines = bytes ? utf8toStringLoose(bytes).split('\n').slice(0, -1) : [];
    await removeFiles(context, wholeLines, note);
  }
}

function excludeFromListings({ ledger }: Context, ids: readonly string[]): Promise<void> {
  return ledger.save((stored) => {
    const { documents } = recordsAt(stored, { documents: ids });
    const grants = [...stored.grants.values()].flatMap((grant) => {
      const uris = documents.flatMap(({ grantUri, originalUri }) =>
        grantUri === grant.uri && originalUri !== null ? originalUri : [],
      );
      if (uris.length === 0) return [];
      return { ...grant, deletedUris: [...new Set([...grant.deletedUris, ...uris])] };
    });
    return { grants };
  });
}

async function removeFiles(context: Context, ids: readonly string[], note: string): Promise<void> {
  await context.ledger.ready();
  const { documents } = context.ledger.store.getState();
  for (const id of ids) {
    // An empty id would name the directory of all Documents.
    if (id === '' || documents.has(id)) continue;
    await context.copies.remove(id);
    await context.sharing.forget(id);
  }
  await context.privateFiles.remove(note);
}
