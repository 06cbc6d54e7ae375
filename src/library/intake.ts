// The one road in: size, bytes, text, hash, private copy, record.
import { isEdited } from '@/core/changes';
import { Failure } from '@/core/failure';
import { displayNameFor } from '@/core/fileNames';
import type { ExternalFile } from '@/core/files';
import type { DocumentRecord } from '@/core/records';
import { detectSource } from '@/core/sources';

import { bestEffort } from './bestEffort';
import { readContent, type Content } from './content';
import type { Context } from './context';
import type { DocumentChange } from './ledger';
import { reuseByHash } from './reuse';
import { createDocument } from './revisions';
import type { ImportReport, Intake } from './types';

/** What differs between a file from another app, from Import and from a granted folder. */
export interface Arrival {
  /** The Document that already is this file, if there is one. */
  reuse(content: Content): Promise<DocumentRecord | null>;
  /** What a new Document starts with. */
  details(content: Content): DocumentChange;
}

export type TakeIn = (
  file: ExternalFile,
  arrival: Arrival,
) => Promise<{ document: DocumentRecord; content: Content; isNew: boolean }>;

export function createTakeIn(context: Context): TakeIn {
  return async (file, arrival) => {
    try {
      // Reading needs no records, so on a cold start it runs while they load.
      const content = await readContent(file, context.crypto);
      return await context.door.runExclusive(async () => {
        await context.ledger.ready();
        const known = await arrival.reuse(content);
        if (known) return { document: known, content, isNew: false };

        const document = await createDocument(context, content, {
          displayName: displayNameFor(await nameOf(file), content.text),
          originalUri: file.uri,
          source: detectSource(file.uri),
          ...arrival.details(content),
        });
        return { document, content, isNew: true };
      });
    } finally {
      await bestEffort(() => file.release());
    }
  };
}

export function createIntake(context: Context, takeIn: TakeIn): Intake {
  const { ledger, copies, diagnostics, now } = context;

  /** The text stays in memory, since the Reader is likely to ask for it next. */
  async function takeInToRead(
    file: ExternalFile,
    details: DocumentChange,
  ): ReturnType<Intake['receive']> {
    const { document, content, isNew } = await takeIn(file, {
      reuse: (arrived) => reuseByHash(context, arrived),
      details: () => details,
    });
    const isEditedCopy = document.contentHash !== content.hash;
    if (!isEditedCopy) copies.hold(document.id, content);
    return { document: isNew ? document : await noteReturn(document, file), isEditedCopy };
  }

  /** A known file opens even on a full disk, where this cannot be stored. */
  async function noteReturn(known: DocumentRecord, { uri }: ExternalFile): Promise<DocumentRecord> {
    const lastUri = uri === known.originalUri ? known.lastUri : uri;
    await bestEffort(() => ledger.patch([known.id], { lastOpenedAt: now(), lastUri }));
    return ledger.document(known.id);
  }

  /** Android replays an old intent when it recreates the app, after our access has lapsed. */
  async function storedCopyOf(file: ExternalFile, error: unknown): ReturnType<Intake['receive']> {
    if (!(error instanceof Failure && error.reason === 'unreadable')) throw error;
    await ledger.ready();
    const [known] = ledger.documentsWhere(
      ({ originalUri, lastUri }) => originalUri === file.uri || lastUri === file.uri,
    );
    if (!known) throw error;
    return { document: await noteReturn(known, file), isEditedCopy: isEdited(known) };
  }

  return {
    async receive(file) {
      const received = await takeInToRead(file, { lastOpenedAt: now() }).catch((error: unknown) =>
        storedCopyOf(file, error),
      );
      diagnostics.track('file_receive', { source: detectSource(file.uri) });
      return received;
    },

    async importFiles(files, folderId) {
      const documents = new Map<string, DocumentRecord>();
      const refused: ImportReport['refused'] = [];
      const filing = folderId === undefined ? {} : { folderId };
      for (const file of files) {
        try {
          const { id } = (await takeInToRead(file, filing)).document;
          await ledger.patch([id], filing);
          documents.set(id, ledger.document(id));
        } catch (error) {
          refused.push({ name: await nameOf(file), error });
        }
      }
      if (documents.size > 0) diagnostics.track('file_import', { count: documents.size });
      return { documents: [...documents.values()], refused };
    },
  };
}

function nameOf(file: ExternalFile): Promise<string | null> {
  return file.name().catch(() => null);
}
