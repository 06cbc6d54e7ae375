import { fromBase64 } from '@exodus/bytes/base64.js';

import { createFileQueue } from '@/adapters/fileQueue';
import type { IncomingFiles } from '@/core/files';

import type { Phone } from '../phone';

const queue = createFileQueue();
const listening = Promise.withResolvers<void>();

/** Resolves once the app can take a file. */
export const appIsListening = listening.promise;

export const incomingFiles: IncomingFiles = {
  subscribe(listener) {
    listening.resolve();
    return queue.subscribe(listener);
  },
};

export const receive: Phone['receive'] = ({ name, base64, uri }) =>
  new Promise((taken) => {
    const bytes = fromBase64(base64);
    queue.add({
      uri,
      name: async () => name || null,
      size: async () => bytes.length,
      read: async () => bytes,
      release: async () => taken(),
    });
  });
