import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { dismissBrowser } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { IncomingFiles } from '@/core/files';

import { handedOverFile } from './externalFile';
import { createFileQueue } from './fileQueue';

// On Android a file: URI from another app could only point at our own private files.
const FILE_SCHEME = Platform.OS === 'android' ? 'content://' : 'file://';

/** What was sent with Share. On iOS that arrives as "Open with" does, and asking would throw. */
function takeSharedUris(): string[] {
  if (Platform.OS !== 'android') return [];
  const uris = getSharedPayloads().map(({ value }) => value);
  if (uris.length > 0) clearSharedPayloads();
  return uris;
}

/** The latest "Open with". The router's initial URL is only ever the activity's first. */
function takeOpenedUri(): string | null {
  const uri = Linking.getLinkingURL();
  if (uri) Linking.clearInitialURL();
  return uri;
}

/** On iOS the in-app browser would cover the Reader. `dismissBrowser` rejects if none is open. */
function closeInAppBrowser(): void {
  if (Platform.OS === 'ios') dismissBrowser().catch(() => {});
}

/** Listens from now on, for as long as the app runs. */
export function watchIncomingFiles(): IncomingFiles {
  const queue = createFileQueue();
  // One arrival is both remembered by the system and announced, and must be taken once.
  const unreleased = new Set<string>();

  function add(uri: string): void {
    if (!uri.startsWith(FILE_SCHEME) || unreleased.has(uri)) return;
    unreleased.add(uri);
    closeInAppBrowser();
    const file = handedOverFile(uri);
    queue.add({ ...file, release: () => file.release().finally(() => unreleased.delete(uri)) });
  }

  function collect(announced?: string): void {
    for (const uri of [announced, ...takeSharedUris(), takeOpenedUri()]) if (uri) add(uri);
  }

  Linking.addEventListener('url', ({ url }) => collect(url));
  collect();

  return {
    subscribe(listener) {
      // Nothing announces the intent of a new activity, or one that came during start-up.
      collect();
      return queue.subscribe(listener);
    },
  };
}
