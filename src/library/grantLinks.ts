// Which Document a listed file is. Only a listing goes by URI: each file has its own original.
import { hasChangesOnlyInApp } from '@/core/changes';
import type { FolderEntry } from '@/core/files';
import type { DocumentRecord } from '@/core/records';

import type { Context } from './context';
import type { Walk } from './folderWalk';
import type { Arrival } from './intake';
import type { DocumentChange } from './ledger';
import { claimDocument } from './reuse';

interface GrantLinks {
  /** The files that are neither in the library nor deleted from it. */
  unknownFiles: FolderEntry[];
  arrivalOf(file: FolderEntry): Arrival;
}

/** Ties the Documents that a removed or lost grant left to this one, and sorts out the rest. */
export async function linkFiles(
  context: Context,
  grantUri: string,
  walk: Walk,
): Promise<GrantLinks> {
  const { ledger, copies, folderAccess } = context;
  const { grants, revokedGrants } = ledger.store.getState();
  const listed = new Map(walk.files.map((file) => [identityOf(file.uri), file]));
  const fileOf = ({ originalUri }: DocumentRecord): FolderEntry | undefined =>
    listed.get(identityOf(originalUri ?? ''));
  const linkTo = ({ uri }: FolderEntry): DocumentChange => ({
    originalUri: uri,
    grantUri,
    originalWritable: folderAccess.canWriteBack(uri),
  });

  const known = new Set(grants.flatMap(({ deletedUris }) => deletedUris.map(identityOf)));
  await ledger.save((stored) => {
    const documents: DocumentRecord[] = [];
    stored.documents.forEach((document) => {
      if (document.grantUri === null) return;
      const file = fileOf(document);
      if (!file) return;
      known.add(identityOf(file.uri));
      const isAdrift =
        !stored.grants.has(document.grantUri) || revokedGrants.has(document.grantUri);
      if (isAdrift) documents.push({ ...document, ...linkTo(file) });
    });
    return { documents };
  });

  /** One whose file was renamed or moved counts as unlinked, and so keeps its folder and star. */
  const isUnlinked = (document: DocumentRecord): boolean =>
    document.grantUri === null ||
    (document.grantUri === grantUri && walk.isComplete && !fileOf(document));

  return {
    unknownFiles: walk.files.filter(({ uri }) => !known.has(identityOf(uri))),
    arrivalOf: (file) => ({
      details: ({ hash }) => ({ ...linkTo(file), syncedHash: hash, source: 'documents' }),
      reuse: (content) =>
        claimDocument(
          context,
          (document) =>
            document.contentHash === content.hash &&
            isUnlinked(document) &&
            !hasChangesOnlyInApp(document),
          async ({ id }) => {
            await copies.write(id, content);
            const synced = { syncedHash: content.hash, pendingHash: undefined };
            await ledger.patch([id], { ...linkTo(file), ...synced });
            return true;
          },
        ),
    }),
  };
}

/** Android puts the granted folder in a file's URI, so two grants that overlap give it two. */
function identityOf(uri: string): string {
  return uri.replace(/\/tree\/[^/]+(?=\/document\/)/, '');
}
