import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/core/files';

import { removeIfPresent, uriIn, writeFile } from './disk';

const cached = (path: string): string => uriIn(Paths.cache, `shared/${path}`);

export const sharing: Sharing = {
  async share({ documentId, name, mimeType, bytes }) {
    // The copy stays afterwards: the receiving app may read it long after the sheet has closed.
    const uri = cached(`${documentId}/${name}`);
    writeFile(uri, bytes);
    await shareAsync(uri, { mimeType });
  },

  forget: async (documentId) => removeIfPresent(cached(documentId)),
};
