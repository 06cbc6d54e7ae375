import { hasChangesOnlyInApp } from '@/core/changes';
import { Failure } from '@/core/failure';
import type { DocumentRecord } from '@/core/records';

import { bestEffort } from './bestEffort';
import { decode, type Content } from './content';
import type { Context } from './context';
import { dropDraft, readDraft } from './drafts';
import { checkOriginal } from './originals';
import { keepApart, switchRevision } from './revisions';
import type { Contents } from './types';

export function createReading(context: Context): Pick<Contents, 'open' | 'read'> {
  const { ledger, inTurn, diagnostics, now } = context;
  return {
    open: (id) =>
      inTurn([id], async () => {
        const draft = await readDraft(context, id);
        const keptAs = await followOriginal(context, id);
        const { text, hash } = await currentContent(context, id);
        // A kill just after a save leaves a draft that says nothing new.
        const isDraftSaved = draft?.text === text;
        if (isDraftSaved) await bestEffort(() => dropDraft(context, id));
        // The text does not wait for this write, and still opens on a full disk.
        void bestEffort(() => ledger.patch([id], { lastOpenedAt: now() }));
        diagnostics.track('document_open', { source: ledger.document(id).source });
        return { text, baseHash: hash, draft: isDraftSaved ? null : draft, keptAs };
      }),

    read: (id) =>
      inTurn([id], async () => {
        const { text, hash } = await currentContent(context, id);
        return { text, baseHash: hash };
      }),
  };
}

export async function currentContent({ ledger, copies }: Context, id: string): Promise<Content> {
  const content = await copies.current(ledger.document(id));
  if (!content) throw new Failure('copyMissing');
  return content;
}

/**
 * Takes a granted original's text where it has changed, or where our copy is missing. Changes of
 * ours that it lacks first move to a Document of their own, which is returned.
 */
async function followOriginal(context: Context, id: string): Promise<DocumentRecord | null> {
  const original = await checkOriginal(context, id);
  if (original.state === 'notGranted' || original.state === 'unusable') return null;
  const document = context.ledger.document(id);
  const ours = await context.copies.current(document);
  if (original.state === 'unchanged' && ours) return null;

  const keptAs =
    ours && hasChangesOnlyInApp(document)
      ? await keepApart(context, document, ours, 'my changes')
      : null;
  const theirs = original.state === 'changed' ? original.file : decode(original.file);
  await switchRevision(context, id, theirs, { receivedHash: theirs.hash, syncedHash: theirs.hash });
  return keptAs;
}
