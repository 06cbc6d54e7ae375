// One AsyncStorage key for each record. docs/stored-format.md describes the format.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import {
  DEFAULT_SETTINGS,
  documentSchema,
  folderSchema,
  grantSchema,
  settingsSchema,
  type Settings,
} from '@/core/records';
import type { Records, Repository } from '@/core/repository';

type Entry = [key: string, value: string];

const FORMAT = 1;
const PREFIX = 'uncrease/';
const SET_ASIDE_PREFIX = 'set-aside/';
const SETTINGS_KEY = keyOf('settings', 'app');

/** `multiGet` compares each key with every other, so a large library is read in parts. */
const KEYS_PER_READ = 250;

/** The lost settings may have had diagnostics off. */
const SETTINGS_WHEN_UNREADABLE: Settings = {
  ...DEFAULT_SETTINGS,
  diagnosticsEnabled: false,
  installCounted: true,
};

/** What the last load could not read, by key. */
let unreadable = new Map<string, string>();

export const repository: Repository = {
  async load() {
    const unread = await readEntries();

    /** Moves the readable records of one kind out of `unread`. */
    function take<Stored extends object>(
      kind: keyof Records,
      schema: v.GenericSchema<unknown, Stored>,
    ): Stored[] {
      const prefix = keyOf(kind, '');
      const records: Stored[] = [];
      unread.forEach((value, key) => {
        const record = key.startsWith(prefix) ? parse(value, schema) : null;
        if (!record) return;
        records.push(record);
        unread.delete(key);
      });
      return records;
    }

    const documents = take('documents', documentSchema);
    const folders = take('folders', folderSchema);
    const grants = take('grants', grantSchema);
    const [stored] = take('settings', settingsSchema);
    const settings =
      stored ?? (unread.has(SETTINGS_KEY) ? SETTINGS_WHEN_UNREADABLE : DEFAULT_SETTINGS);
    unreadable = unread;
    return { documents, folders, grants, settings, unreadableRecords: unread.size };
  },

  async save({ documents = [], folders = [], grants = [], settings }) {
    const entries = [
      ...folders.map((folder) => toEntry(keyOf('folders', folder.id), folder)),
      ...grants.map((grant) => toEntry(keyOf('grants', grant.uri), grant)),
      ...documents.map((document) => toEntry(keyOf('documents', document.id), document)),
      ...(settings ? [toEntry(SETTINGS_KEY, settings)] : []),
    ];
    if (entries.length === 0) return;
    await setAsideUnreadable(entries);
    await AsyncStorage.multiSet(entries);
  },

  async remove(kind, keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => keyOf(kind, key)));
  },
};

function keyOf(kind: keyof Records, key: string): string {
  return `${PREFIX}${kind}/${key}`;
}

function toEntry(key: string, record: object): Entry {
  return [key, JSON.stringify({ format: FORMAT, record })];
}

/** Null for a damaged value, and for one in another format. */
function parse<Stored extends object>(
  value: string,
  schema: v.GenericSchema<unknown, Stored>,
): Stored | null {
  try {
    const { format, record } = JSON.parse(value) as { format: unknown; record: object };
    // Fields that a later release added stay on the record, and so are written back with it.
    return format === FORMAT ? Object.assign(record, v.parse(schema, record)) : null;
  } catch {
    return null;
  }
}

async function readEntries(): Promise<Map<string, string>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const entries = new Map<string, string>();
  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    const part = await AsyncStorage.multiGet(keys.slice(start, start + KEYS_PER_READ));
    for (const [key, value] of part) entries.set(key, value ?? '');
  }
  return entries;
}

/** The settings and a grant reuse their key, so a save could replace what we could not read. */
async function setAsideUnreadable(entries: readonly Entry[]): Promise<void> {
  for (const [key] of entries) {
    const value = unreadable.get(key);
    if (value === undefined) continue;
    await AsyncStorage.setItem(`${SET_ASIDE_PREFIX}${Date.now()}/${key}`, value);
    unreadable.delete(key);
  }
}
