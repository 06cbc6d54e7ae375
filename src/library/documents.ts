import { Failure, toFailure } from '@/core/failure';
import { safeFileName } from '@/core/fileNames';
import { documentNameProblem, tidyName } from '@/core/names';

import type { Context } from './context';
import { deleteDocuments } from './deletion';
import { recordsAt } from './snapshot';
import type { Documents } from './types';

export function createDocuments(context: Context): Documents {
  const { ledger, copies, inTurn, sharing, diagnostics } = context;

  return {
    async star(ids, starred) {
      await ledger.patch(ids, { starred });
      if (starred) diagnostics.track('document_star', { count: ids.length });
    },

    async rename(id, displayName) {
      const message = documentNameProblem(displayName);
      if (message) throw new Failure('badName', { message });
      await ledger.patch([id], { displayName: tidyName(displayName) });
      diagnostics.track('document_rename', {});
    },

    async move(ids, folderId) {
      const earlierPlaces = new Map<string, string | null>();
      await ledger.save((stored) => {
        if (folderId !== null && !stored.folders.has(folderId)) throw new Failure('folderGone');
        const { documents } = recordsAt(stored, { documents: ids });
        const moving = documents.filter((document) => document.folderId !== folderId);
        for (const document of moving) earlierPlaces.set(document.id, document.folderId);
        return { documents: moving.map((document) => ({ ...document, folderId })) };
      });
      diagnostics.track('document_move', { count: ids.length });

      // A Document that has been moved again since stays where it is now.
      return () =>
        ledger.save((stored) => ({
          documents: [...earlierPlaces].flatMap(([id, earlierPlace]) => {
            const document = stored.documents.get(id);
            return document?.folderId === folderId ? { ...document, folderId: earlierPlace } : [];
          }),
        }));
    },

    async remove(ids) {
      await inTurn(ids, () => deleteDocuments(context, ids));
      diagnostics.track('document_delete', { count: ids.length });
    },

    async rememberPlace(id, line) {
      // JSON has no NaN or Infinity: storing one would make the record unreadable.
      if (Number.isFinite(line)) await ledger.patch([id], { readingLine: line });
    },

    async share(id, version) {
      const bytes = await inTurn([id], () => {
        const { receivedHash, contentHash } = ledger.document(id);
        return copies.read(id, version === 'received' ? receivedHash : contentHash);
      });
      if (!bytes) throw new Failure('copyMissing');
      const name = safeFileName(ledger.document(id).displayName, 'md');
      try {
        await sharing.share({ documentId: id, name, mimeType: 'text/markdown', bytes });
      } catch (error) {
        throw toFailure(error, 'shareFailed');
      }
      diagnostics.track('share_original', {});
    },
  };
}
