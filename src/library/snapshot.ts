// The stored records in memory, and how the screens see them.
import { shallow } from 'zustand/vanilla/shallow';

import {
  DEFAULT_SETTINGS,
  type DocumentRecord,
  type Folder,
  type FolderGrant,
  type Settings,
} from '@/core/records';
import type { Records } from '@/core/repository';

import type { LibraryState } from './types';

export interface Snapshot {
  documents: ReadonlyMap<string, DocumentRecord>;
  folders: ReadonlyMap<string, Folder>;
  grants: ReadonlyMap<string, FolderGrant>;
  settings: Settings;
}

export const KINDS = ['documents', 'folders', 'grants'] as const;
export type Kind = (typeof KINDS)[number];
export type Keys = Partial<Record<Kind, readonly string[]>>;

type Shown = Pick<LibraryState, keyof Snapshot | 'revokedGrants'>;

export const EMPTY_SNAPSHOT: Snapshot = {
  documents: new Map(),
  folders: new Map(),
  grants: new Map(),
  settings: DEFAULT_SETTINGS,
};

const idOf = ({ id }: { id: string }): string => id;
const uriOf = ({ uri }: { uri: string }): string => uri;

export function keysOf({ documents, folders, grants }: Partial<Records>): Keys {
  return {
    documents: documents?.map(idOf),
    folders: folders?.map(idOf),
    grants: grants?.map(uriOf),
  };
}

export function recordsAt(snapshot: Snapshot, keys: Keys): Pick<Records, Kind> {
  const at = <Item>(items: ReadonlyMap<string, Item>, wanted: readonly string[] = []): Item[] =>
    wanted.flatMap((key) => items.get(key) ?? []);
  return {
    documents: at(snapshot.documents, keys.documents),
    folders: at(snapshot.folders, keys.folders),
    grants: at(snapshot.grants, keys.grants),
  };
}

export function withRecords(snapshot: Snapshot, records: Partial<Records>): Snapshot {
  return {
    documents: withItems(snapshot.documents, records.documents, idOf),
    folders: withItems(snapshot.folders, records.folders, idOf),
    grants: withItems(snapshot.grants, records.grants, uriOf),
    settings: records.settings ?? snapshot.settings,
  };
}

export function withoutKeys(snapshot: Snapshot, kind: Kind, keys: readonly string[]): Snapshot {
  const left = new Map<string, unknown>(snapshot[kind]);
  for (const key of keys) left.delete(key);
  return { ...snapshot, [kind]: left };
}

function withItems<Item>(
  items: ReadonlyMap<string, Item>,
  changed: readonly Item[] | undefined,
  keyOf: (item: NoInfer<Item>) => string,
): ReadonlyMap<string, Item> {
  if (!changed?.length) return items;
  const next = new Map(items);
  for (const item of changed) next.set(keyOf(item), item);
  return next;
}

/** Whatever is as it was in `previous` keeps its identity, so that rows stay memoised. */
export function show(snapshot: Snapshot, previous: Shown): Shown {
  const detached: DocumentRecord[] = [];
  snapshot.documents.forEach((document) => {
    const shown = withoutDeadLinks(document, snapshot);
    if (shown !== document) detached.push(shown);
  });
  const folders = [...snapshot.folders.values()].sort(
    (a, b) => a.sortOrder - b.sortOrder || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  );
  const grants = [...snapshot.grants.values()].sort(
    (a, b) => a.grantedAt - b.grantedAt || (a.uri < b.uri ? -1 : 1),
  );
  const revoked = [...previous.revokedGrants].filter((uri) => snapshot.grants.has(uri));
  return {
    documents: reuse(previous.documents, withItems(snapshot.documents, detached, idOf)),
    folders: reuse(previous.folders, folders),
    grants: reuse(previous.grants, grants),
    revokedGrants: reuse(previous.revokedGrants, new Set(revoked)),
    settings: reuse(previous.settings, snapshot.settings),
  };
}

function reuse<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

const detachedViews = new WeakMap<DocumentRecord, DocumentRecord>();

/**
 * A Document whose folder or grant is gone is shown without it, and stays stored as it is. So
 * deleting a folder is one write that cannot be half done, and so is bringing it back.
 */
function withoutDeadLinks(document: DocumentRecord, { folders, grants }: Snapshot): DocumentRecord {
  const folderId = document.folderId && folders.has(document.folderId) ? document.folderId : null;
  const grantUri = document.grantUri && grants.has(document.grantUri) ? document.grantUri : null;
  if (folderId === document.folderId && grantUri === document.grantUri) return document;

  const known = detachedViews.get(document);
  if (known?.folderId === folderId && known.grantUri === grantUri) return known;
  const originalWritable = document.originalWritable && grantUri !== null;
  const view = { ...document, folderId, grantUri, originalWritable };
  detachedViews.set(document, view);
  return view;
}
