// Unsaved editor text. Each draft is a new numbered file, so a kill leaves the one before it.
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';

import { toFailure } from '@/core/failure';

import { bestEffort } from './bestEffort';
import type { Context } from './context';
import { directoryOf } from './copies';
import type { Drafts, Revision } from './types';

const draftSchema = v.object({ baseHash: v.string(), text: v.string() });

export function createDrafts(context: Context): Drafts {
  const { inTurn, ledger } = context;
  return {
    read: (id) => inTurn([id], () => readDraft(context, id)),
    drop: (id) => inTurn([id], () => dropDraft(context, id)),
    keep: (id, draft) =>
      inTurn([id], async () => {
        if (ledger.store.getState().documents.has(id)) await writeDraft(context, id, draft);
      }),
  };
}

export async function readDraft(context: Context, id: string): Promise<Revision | null> {
  try {
    for (const number of await draftNumbers(context, id)) {
      const draft = parse(await context.privateFiles.read(draftPath(id, number)));
      if (draft) return draft;
    }
    return null;
  } catch (error) {
    throw toFailure(error, 'copyUnreadable');
  }
}

export async function dropDraft({ privateFiles }: Context, id: string): Promise<void> {
  try {
    await privateFiles.remove(draftDirectory(id));
  } catch (error) {
    throw toFailure(error, 'writeFailed');
  }
}

async function writeDraft(
  context: Context,
  id: string,
  { baseHash, text }: Revision,
): Promise<void> {
  const { privateFiles } = context;
  try {
    const older = await draftNumbers(context, id);
    const bytes = utf8fromStringLoose(JSON.stringify({ baseHash, text }));
    await privateFiles.write(draftPath(id, (older[0] ?? 0) + 1), bytes);
    for (const number of older) await bestEffort(() => privateFiles.remove(draftPath(id, number)));
  } catch (error) {
    throw toFailure(error, 'writeFailed');
  }
}

/** The newest first. */
async function draftNumbers({ privateFiles }: Context, id: string): Promise<number[]> {
  const names = await privateFiles.list(draftDirectory(id));
  return names
    .map((name) => Number.parseInt(name, 10))
    .filter(Number.isInteger)
    .sort((a, b) => b - a);
}

/** Null for a draft whose write was cut short. */
function parse(bytes: Uint8Array | null): Revision | null {
  try {
    return bytes && v.parse(draftSchema, JSON.parse(utf8toString(bytes)));
  } catch {
    return null;
  }
}

function draftDirectory(id: string): string {
  return `${directoryOf(id)}/drafts`;
}

function draftPath(id: string, number: number): string {
  return `${draftDirectory(id)}/${number}.json`;
}
