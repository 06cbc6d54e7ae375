// The only user of the repository. The state changes after a write, so it shows what is stored.
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Failure, toFailure } from '@/core/failure';
import { DEFAULT_SETTINGS, type DocumentRecord } from '@/core/records';
import type { Records, Repository } from '@/core/repository';

import { bestEffort } from './bestEffort';
import {
  EMPTY_SNAPSHOT,
  KINDS,
  keysOf,
  recordsAt,
  show,
  withoutKeys,
  withRecords,
  type Keys,
  type Kind,
  type Snapshot,
} from './snapshot';
import type { LibraryState } from './types';

export type DocumentChange = Partial<Omit<DocumentRecord, 'id'>>;

export interface Ledger {
  store: StoreApi<LibraryState>;
  /** True when it was this call that loaded the records. */
  load(): Promise<boolean>;
  /** Waits for a load to succeed. Rejects while a failed write leaves storage in doubt. */
  ready(): Promise<void>;
  /** As the screens see it. Throws when it was deleted. */
  document(id: string): DocumentRecord;
  /** Those that pass the test, the last opened first. */
  documentsWhere(test: (document: DocumentRecord) => boolean): DocumentRecord[];
  /** One batch write. `change` runs after all earlier writes, so it never undoes one. */
  save(change: (stored: Snapshot) => Partial<Records>): Promise<void>;
  /** Passes over Documents that are gone, or that have these values already. */
  patch(ids: readonly string[], change: DocumentChange): Promise<void>;
  /** Gives back what it removed. */
  remove(kind: Kind, keys: readonly string[]): Promise<Pick<Records, Kind>>;
}

export function createLedger(repository: Repository): Ledger {
  const store = createStore<LibraryState>(() => ({
    status: 'loading',
    documents: new Map(),
    folders: [],
    grants: [],
    revokedGrants: new Set(),
    listing: null,
    settings: DEFAULT_SETTINGS,
    unreadableRecords: 0,
  }));
  const writes = new Mutex();
  let stored = EMPTY_SNAPSHOT;
  let isInDoubt = false;

  const loaded = new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(({ status }) => {
      if (status !== 'ready') return;
      unsubscribe();
      resolve();
    });
  });

  function publish(snapshot: Snapshot, more?: Partial<LibraryState>): void {
    stored = snapshot;
    store.setState((state) => ({ ...show(snapshot, state), ...more }));
  }

  async function readStorage(): Promise<void> {
    const { unreadableRecords, ...records } = await repository.load();
    isInDoubt = false;
    publish(withRecords(EMPTY_SNAPSHOT, records), { status: 'ready', unreadableRecords });
  }

  async function resolveDoubt(): Promise<void> {
    try {
      if (isInDoubt) await readStorage();
    } catch (error) {
      throw toFailure(error, 'unknown');
    }
  }

  /** Any part of a failed write may be stored. Take it back, or else find out what is there. */
  async function recover(keys: Keys, withSettings: boolean): Promise<void> {
    try {
      const settings = withSettings ? stored.settings : undefined;
      await repository.save({ ...recordsAt(stored, keys), settings });
      for (const kind of KINDS) {
        const added = keys[kind]?.filter((key) => !stored[kind].has(key)) ?? [];
        if (added.length > 0) await repository.remove(kind, added);
      }
    } catch {
      isInDoubt = true;
      await bestEffort(resolveDoubt);
    }
  }

  async function inOrder<Result>(write: () => Promise<Result>): Promise<Result> {
    await loaded;
    return writes.runExclusive(async () => {
      await resolveDoubt();
      return write();
    });
  }

  const save: Ledger['save'] = (change) =>
    inOrder(async () => {
      const records = change(stored);
      if (!records.settings && KINDS.every((kind) => !records[kind]?.length)) return;
      try {
        await repository.save(records);
      } catch (error) {
        await recover(keysOf(records), records.settings !== undefined);
        throw toFailure(error, 'writeFailed');
      }
      publish(withRecords(stored, records));
    });

  return {
    store,
    save,

    load: () =>
      writes.runExclusive(async () => {
        if (store.getState().status === 'ready') return false;
        store.setState({ status: 'loading' });
        try {
          await readStorage();
          return true;
        } catch {
          store.setState({ status: 'failed' });
          return false;
        }
      }),

    async ready() {
      await loaded;
      if (isInDoubt) await writes.runExclusive(resolveDoubt);
    },

    document(id) {
      const document = store.getState().documents.get(id);
      if (!document) throw new Failure('documentGone');
      return document;
    },

    documentsWhere: (test) =>
      [...store.getState().documents.values()]
        .filter(test)
        .sort((a, b) => (b.lastOpenedAt ?? 0) - (a.lastOpenedAt ?? 0)),

    patch: (ids, change) =>
      save((snapshot) => {
        const fields = Object.keys(change) as (keyof DocumentChange)[];
        const documents = recordsAt(snapshot, { documents: ids })
          .documents.filter((document) => fields.some((field) => document[field] !== change[field]))
          .map((document) => ({ ...document, ...change }));
        return { documents };
      }),

    remove: (kind, keys) =>
      inOrder(async () => {
        try {
          await repository.remove(kind, keys);
        } catch (error) {
          await recover({ [kind]: keys }, false);
          throw toFailure(error, 'writeFailed');
        }
        const removed = recordsAt(stored, { [kind]: keys });
        publish(withoutKeys(stored, kind, keys));
        return removed;
      }),
  };
}
