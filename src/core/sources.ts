import type { Source } from './records';

/** The start of a content provider's authority, and the source that it stands for. */
const SENDERS: [prefix: string, source: Source][] = [
  ['com.whatsapp.', 'whatsapp'],
  ['org.telegram.', 'telegram'],
  ['org.thunderdog.challegram.', 'telegram'],
  ['com.google.android.apps.docs.', 'drive'],
  ['com.android.providers.downloads.', 'downloads'],
  ['downloads.', 'downloads'],
  ['com.android.externalstorage.documents.', 'documents'],
];

/** These serve files from anywhere on the phone, so only the path tells a download. */
const FILE_MANAGERS = [
  'com.google.android.apps.nbu.files.',
  'com.sec.android.app.myfiles.',
  'media.',
];

/** A work profile or a cloned app puts `<user>@` before the authority. */
const CONTENT_URI = /^content:\/\/(?:[^/@]*@)?([^/?#]+)([^?#]*)/i;
const DOWNLOAD_FOLDER = /(?:\/|%2F)Downloads?(?:\/|%2F)/i;

export function detectSource(uri: string): Source {
  const [, authority = '', path = ''] = CONTENT_URI.exec(uri) ?? [];
  const isFrom = (prefix: string): boolean => `${authority}.`.startsWith(prefix);

  if (FILE_MANAGERS.some(isFrom) && DOWNLOAD_FOLDER.test(path)) return 'downloads';
  return SENDERS.find(([prefix]) => isFrom(prefix))?.[1] ?? 'other';
}
