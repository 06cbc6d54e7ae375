import { toBase64 } from '@exodus/bytes/base64.js';

import type { Sharing } from '@/core/files';

import type { SharedItem } from '../phone';

export const shared: SharedItem[] = [];

/** A share sheet with one target: the browser's downloads. */
export const sharing: Sharing = {
  async share({ name, mimeType, bytes }) {
    shared.push({ name, mimeType, base64: toBase64(bytes) });

    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // Nothing is cached, so there is nothing to delete.
  forget: async () => {},
};
