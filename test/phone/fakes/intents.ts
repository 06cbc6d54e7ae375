// After expo-linking's and expo-sharing's modules and lifecycle listeners.
import { posix } from 'node:path';

import { DeviceEventEmitter, Linking } from 'react-native';

import {
  bytesOf,
  disk,
  DOCUMENTS,
  isAndroid,
  pathOfUri,
  provided,
  textOf,
  uriOfPath,
} from './storage';

const SHARE_URL = 'uncrease://expo-sharing';

/** `cold` starts an activity. `unannounced` comes before React is ready, which drops the event. */
type Start = 'cold' | 'warm' | 'unannounced';

let firstUrl: string | null = null;
let latestUrl: string | null = null;
let sharedUris: string[] = [];

/** What the share sheet was opened on. */
export const shareSheet: { name: string; mimeType: string; text: unknown }[] = [];

export function openWith(url: string, start: Start) {
  latestUrl = url;
  if (start === 'cold') firstUrl = url;
  if (start === 'warm') DeviceEventEmitter.emit('url', { url });
}

export function shareToApp(uris: string[], start: Start) {
  sharedUris = uris;
  if (start === 'cold') openWith(SHARE_URL, start);
  if (start === 'warm') DeviceEventEmitter.emit('url', { url: SHARE_URL });
}

let attachments = 0;

/** A WhatsApp attachment: a nameless content URI on Android, and a copy in the Inbox on iOS. */
export function attach(name: string, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? bytesOf(content) : content;
  if (!isAndroid) {
    disk.put(`${DOCUMENTS}/Inbox/${name}`, bytes);
    return uriOfPath(`/private${DOCUMENTS}/Inbox/${name}`);
  }
  const uri = `content://com.whatsapp.provider.media/item/6f1c0de2-${(attachments += 1)}`;
  provided.set(uri, { name, bytes });
  return uri;
}

jest.mocked(Linking.getInitialURL).mockImplementation(async () => firstUrl);
jest
  .mocked(Linking.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

export const ExpoLinking = {
  getLinkingURL: () => latestUrl,
  clearInitialURL: () => void (latestUrl = null),
};

export const ExpoSharing = {
  getSharedPayloads() {
    if (!isAndroid) throw new Error('Failed to resolve the app group id');
    return sharedUris.map((value) => ({ value, shareType: 'text', mimeType: 'text/markdown' }));
  },
  clearSharedPayloads: () => void (sharedUris = []),
  async shareAsync(url: string, { mimeType }) {
    const bytes = url.startsWith('file:') && disk.files.get(pathOfUri(url));
    if (!bytes) throw new Error('Not allowed to read file under given URL.');
    shareSheet.push({ name: posix.basename(pathOfUri(url)), mimeType, text: textOf(bytes) });
  },
};

export function resetIntents() {
  firstUrl = latestUrl = null;
  sharedUris = [];
  shareSheet.length = 0;
}
