import type { Source } from '@/core/records';
import { createLibrary } from '@/library/createLibrary';
import type { FolderDetails, LibraryServices } from '@/library/types';

import { SAMPLES } from '.';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const FOLDERS = [
  { name: 'Thesis', color: 'violet' },
  { name: 'Payments API', color: 'blue' },
  { name: 'Lecture notes', color: 'green' },
  { name: 'Recipes', color: 'amber' },
] as const satisfies FolderDetails[];

const SENDERS: Record<Source, string> = {
  whatsapp: 'content://com.whatsapp.provider.media/item',
  telegram: 'content://org.telegram.messenger.provider/media',
  drive: 'content://com.google.android.apps.docs.storage/document',
  downloads: 'content://com.android.providers.downloads.documents/document',
  documents: 'content://com.android.externalstorage.documents/document',
  other: 'content://com.google.android.gm.sapi/attachment',
};

interface History {
  from: Source;
  ago: number;
  folder?: (typeof FOLDERS)[number]['name'];
  starred?: true;
}

const HISTORIES: Record<string, History> = {
  'Checkout redesign.md': { from: 'whatsapp', ago: 3 * MINUTE },
  'Chapter 3 draft.md': { from: 'drive', ago: 29 * MINUTE, folder: 'Thesis', starred: true },
  'Standup notes.md': { from: 'telegram', ago: 71 * MINUTE },
  'Supervisor feedback.md': { from: 'whatsapp', ago: 98 * MINUTE, folder: 'Thesis' },
  'Survey results, second round, all 24 stops.md': { from: 'telegram', ago: DAY, folder: 'Thesis' },
  'Webhook retries.md': { from: 'other', ago: DAY + 85 * MINUTE, folder: 'Payments API' },
  'README.md': { from: 'downloads', ago: DAY + 200 * MINUTE },
  'Week 9: graphs.md': { from: 'documents', ago: 3 * DAY, folder: 'Lecture notes', starred: true },
  'Flatbread.md': { from: 'whatsapp', ago: 3 * DAY + 2 * HOUR, folder: 'Recipes' },
  'Methods outline.md': { from: 'downloads', ago: 6 * DAY, folder: 'Thesis', starred: true },
  'Reading list.md': { from: 'documents', ago: 11 * DAY, folder: 'Thesis' },
  'Offer summary.md': { from: 'other', ago: 40 * DAY },
  'Proposal.md': { from: 'other', ago: 330 * DAY, folder: 'Thesis' },
};

/** Fills storage as months of use would have. Call it before the app's own library loads. */
export async function seedSampleLibrary(services: LibraryServices): Promise<void> {
  const today = services.now();
  let ago = 0;
  const library = createLibrary({ ...services, now: () => today - ago });
  const [files] = await Promise.all([
    Promise.all(SAMPLES.map(async ({ name, read }) => ({ name, bytes: await read() }))),
    library.load(),
  ]);
  if (library.store.getState().status !== 'ready') return;

  const folderIdOf = (name?: string): string | null =>
    library.store.getState().folders.find((folder) => folder.name === name)?.id ?? null;
  // A reload may have cut an earlier run short.
  for (const folder of FOLDERS) if (!folderIdOf(folder.name)) await library.folders.create(folder);

  for (const { name, bytes } of files) {
    const history = HISTORIES[name];
    if (!history) throw new Error(`The sample ${name} has no history.`);
    ago = history.ago;
    const { document } = await library.intake.receive({
      uri: `${SENDERS[history.from]}/${services.crypto.uuid()}`,
      name: async () => name,
      size: async () => bytes.length,
      read: async () => bytes,
      release: async () => {},
    });
    await library.documents.move([document.id], folderIdOf(history.folder));
    if (history.starred) await library.documents.star([document.id], true);
  }
}
