// How text comes to be a Document's: the private copy first, then the record that names it.
import { variantName } from '@/core/fileNames';
import { countDiagrams } from '@/core/markdownFacts';
import type { DocumentRecord } from '@/core/records';

import { bestEffort } from './bestEffort';
import type { Content } from './content';
import type { Context } from './context';
import { revisionPath } from './copies';
import type { DocumentChange } from './ledger';

type NewDocument = Partial<DocumentRecord> & Pick<DocumentRecord, 'displayName' | 'source'>;

/** With an `id` among the details, it gives a record to files that are already there. */
export async function createDocument(
  { ledger, copies, crypto, now }: Context,
  content: Content,
  details: NewDocument,
): Promise<DocumentRecord> {
  const id = details.id ?? crypto.uuid();
  const document: DocumentRecord = {
    id,
    originalUri: null,
    folderId: null,
    ...revisionFields(id, content),
    diagramCount: countDiagrams(content.text),
    receivedHash: content.hash,
    syncedHash: null,
    grantUri: null,
    originalWritable: false,
    firstSeenAt: now(),
    lastOpenedAt: null,
    starred: false,
    ...details,
  };
  try {
    await copies.write(id, content);
    await ledger.save(() => ({ documents: [document] }));
  } catch (error) {
    await bestEffort(async () => {
      await ledger.ready();
      const isUnused = !details.id && !ledger.store.getState().documents.has(id);
      if (isUnused) await copies.remove(id);
    });
    throw error;
  }
  return ledger.document(id);
}

/** Writes the new revision, switches the record to it, and only then removes the old one. */
export async function switchRevision(
  { ledger, copies }: Context,
  id: string,
  content: Content,
  change: DocumentChange = {},
): Promise<void> {
  const diagramCount = change.diagramCount ?? countDiagrams(content.text);
  await copies.write(id, content);
  await ledger.patch([id], { ...change, ...revisionFields(id, content), diagramCount });
  copies.hold(id, content);
  await bestEffort(() => copies.prune(ledger.document(id)));
}

/** Makes a Document of text that must not replace `parent`'s, and files it beside it. */
export async function keepApart(
  context: Context,
  parent: Pick<DocumentRecord, 'displayName' | 'source' | 'folderId'>,
  content: Content,
  variant: 'my changes' | 'UTF-8' | 'other version',
): Promise<DocumentRecord> {
  const displayName = variantName(parent.displayName, variant);
  // An attempt that was cut short may have made it already.
  const [earlier] = context.ledger.documentsWhere(
    (document) => document.contentHash === content.hash && document.displayName === displayName,
  );
  if (earlier && (await context.copies.read(earlier.id, content.hash))) return earlier;

  const { source, folderId } = parent;
  const lastOpenedAt = context.now();
  return createDocument(context, content, { displayName, source, folderId, lastOpenedAt });
}

function revisionFields(
  id: string,
  { bytes, hash }: Content,
): Pick<DocumentRecord, 'localPath' | 'sizeBytes' | 'contentHash'> {
  return { localPath: revisionPath(id, hash), sizeBytes: bytes.length, contentHash: hash };
}
