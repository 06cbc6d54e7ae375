// The one road out, for a tick and for Save: the private copy, the record, then the original.
import { Failure } from '@/core/failure';
import { MAX_FILE_BYTES } from '@/core/files';
import { restoreLineEnds } from '@/core/lineEnds';
import { normalizeLineEnds, setTaskBox } from '@/core/lines';
import { encodeText, type StoredText } from '@/core/text';

import { bestEffort } from './bestEffort';
import { decode, hashed, type Content } from './content';
import type { Context } from './context';
import { dropDraft } from './drafts';
import type { DocumentChange } from './ledger';
import { checkOriginal, writeBack, type Original } from './originals';
import { currentContent } from './reading';
import { keepApart, switchRevision } from './revisions';
import type { Contents, EditSaved, Revision, Saved } from './types';

/** What an edit is saved as when the copy that it began from has gone missing. */
const PLAIN_TEXT: StoredText = { raw: '', encoding: 'utf-8', hasByteOrderMark: false };

export function createSaving(context: Context): Omit<Contents, 'open' | 'read'> {
  const { ledger, copies, inTurn, diagnostics } = context;

  async function finishEditing(id: string): Promise<void> {
    await bestEffort(() => dropDraft(context, id));
    diagnostics.track('editor_save', {});
  }

  return {
    setTask(id, line, checked) {
      const seen = ledger.store.getState().documents.get(id);
      return inTurn([id], async () => {
        const original = await checkOriginal(context, id);
        const { receivedHash, diagramCount } = ledger.document(id);
        const wasReloadedSince = seen !== undefined && seen.receivedHash !== receivedHash;
        if (original.state === 'changed' || wasReloadedSince) return { outcome: 'stale' };

        const ticked = await withTask(context, await currentContent(context, id), line, checked);
        if (!ticked) return { outcome: 'stale' };
        const saved = await store(context, id, ticked, original, { diagramCount });
        diagnostics.track('task_toggle', {});
        return saved;
      });
    },

    save: (id, edit) =>
      inTurn([id], async () => {
        const saved = await saveEdit(context, id, edit);
        if (saved.outcome !== 'needsUtf8') await finishEditing(id);
        return saved;
      }),

    saveAsUtf8Copy: (id, text) =>
      inTurn([id], async () => {
        const document = ledger.document(id);
        const { raw } = (await copies.current(document)) ?? PLAIN_TEXT;
        const content = await toContent(context, encodeLike({ ...PLAIN_TEXT, raw }, text));
        const copy = await keepApart(context, document, content, 'UTF-8');
        await finishEditing(id);
        return copy;
      }),
  };
}

async function saveEdit(context: Context, id: string, edit: Revision): Promise<EditSaved> {
  const original = await checkOriginal(context, id);
  const document = context.ledger.document(id);
  const before = (await context.copies.current(document)) ?? PLAIN_TEXT;
  const edited = await withText(context, before, edit.text);
  if (!edited) return { outcome: 'needsUtf8' };

  const undoesLaterChange = ![edit.baseHash, edited.hash].includes(document.contentHash);
  if (original.state === 'changed' || undoesLaterChange) {
    const kept = await keepApart(context, document, edited, 'my changes');
    return { outcome: 'keptApart', document: kept };
  }
  return store(context, id, edited, original);
}

async function store(
  context: Context,
  id: string,
  content: Content,
  original: Original,
  change?: DocumentChange,
): Promise<Saved> {
  const { originalWritable, copyNoted } = context.ledger.document(id);
  if (!originalWritable) {
    await switchRevision(context, id, content, { ...change, copyNoted: true });
    return { outcome: 'savedInCopy', isFirst: !copyNoted };
  }
  if (original.state !== 'unchanged') {
    await switchRevision(context, id, content, change);
    return { outcome: 'originalFailed' };
  }
  if (original.file.hash === content.hash) {
    await switchRevision(context, id, content, change);
    return { outcome: 'savedEverywhere' };
  }
  await switchRevision(context, id, content, { ...change, pendingHash: content.hash });
  return {
    outcome: (await writeBack(context, id, content)) ? 'savedEverywhere' : 'originalFailed',
  };
}

/** Null when the line has no box. Nothing is decoded, so ticks stay quick in a large file. */
async function withTask(
  { crypto }: Context,
  before: Content,
  line: number,
  checked: boolean,
): Promise<Content | null> {
  const raw = setTaskBox(before.raw, line, checked);
  const text = before.text === before.raw ? raw : setTaskBox(before.text, line, checked);
  if (raw === null || text === null) return null;
  return { ...before, raw, text, ...(await hashed(encodeText({ ...before, raw }), crypto)) };
}

/** Null when the encoding lacks a character, or the bytes would be read back as other text. */
async function withText(
  context: Context,
  before: StoredText,
  text: string,
): Promise<Content | null> {
  let bytes: Uint8Array;
  try {
    bytes = encodeLike(before, text);
  } catch {
    return null;
  }
  const content = await toContent(context, bytes);
  const readsBack =
    content.encoding === before.encoding || content.text === normalizeLineEnds(text);
  return readsBack ? content : null;
}

function encodeLike(before: StoredText, text: string): Uint8Array {
  return encodeText({ ...before, raw: restoreLineEnds(normalizeLineEnds(text), before.raw) });
}

async function toContent({ crypto }: Context, bytes: Uint8Array): Promise<Content> {
  if (bytes.length > MAX_FILE_BYTES) throw new Failure('tooLargeToSave');
  return decode(await hashed(bytes, crypto));
}
