// What the library stores. Each schema is both the type and the check on what is read back.
import * as v from 'valibot';

export const SOURCES = [
  'whatsapp',
  'telegram',
  'drive',
  'downloads',
  'documents',
  'other',
] as const;
export type Source = (typeof SOURCES)[number];

export const FOLDER_COLORS = ['blue', 'teal', 'green', 'amber', 'pink', 'violet'] as const;
export type FolderColor = (typeof FOLDER_COLORS)[number];

/** Milliseconds since 1970. */
const time = v.number();
/** SHA-256 of a file's bytes, in hex. */
const hash = v.string();

export const documentSchema = v.object({
  id: v.string(),
  displayName: v.string(),
  originalUri: v.nullable(v.string()),
  /** The current text's private copy, relative to the app's own directory. */
  localPath: v.string(),
  source: v.picklist(SOURCES),
  folderId: v.nullable(v.string()),
  sizeBytes: v.number(),
  contentHash: hash,
  /** The file as it arrived. It differs from `contentHash` once the text was changed here. */
  receivedHash: hash,
  /** A granted original as we last read or wrote it; null for any other file. */
  syncedHash: v.nullable(hash),
  /** The granted folder that listed this file. */
  grantUri: v.nullable(v.string()),
  firstSeenAt: time,
  lastOpenedAt: v.nullable(time),
  starred: v.boolean(),
  originalWritable: v.boolean(),
  diagramCount: v.number(),
  /** The source line at the top of the screen when the Reader was left. */
  readingLine: v.optional(v.number()),
  /** The pending-write mark: what is being written to the original, until it is known whole. */
  pendingHash: v.optional(hash),
  /** Where the same file last came from, when that was not `originalUri`. */
  lastUri: v.optional(v.string()),
  /** The person was told that changes are saved in the app's copy. */
  copyNoted: v.optional(v.boolean()),
});
export type DocumentRecord = Readonly<v.InferOutput<typeof documentSchema>>;

export const folderSchema = v.object({
  id: v.string(),
  name: v.string(),
  color: v.picklist(FOLDER_COLORS),
  createdAt: time,
  sortOrder: v.number(),
});
export type Folder = Readonly<v.InferOutput<typeof folderSchema>>;

export const grantSchema = v.object({
  uri: v.string(),
  label: v.string(),
  grantedAt: time,
  lastListedAt: v.nullable(time),
  /** Files deleted from the library, which a listing must not bring back. */
  deletedUris: v.array(v.string()),
  /** By URI, the size of each file that was refused. It is read again once that changes. */
  refusedSizes: v.optional(v.record(v.string(), v.nullable(v.number()))),
});
export type FolderGrant = Readonly<v.InferOutput<typeof grantSchema>>;

export const settingsSchema = v.object({
  theme: v.optional(v.picklist(['system', 'dark', 'light']), 'system'),
  editorOnTop: v.optional(v.boolean(), true),
  diagnosticsEnabled: v.optional(v.boolean(), true),
  librarySegment: v.optional(v.picklist(['source', 'folders']), 'source'),
  installCounted: v.optional(v.boolean(), false),
});
export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = v.getDefaults(settingsSchema);
