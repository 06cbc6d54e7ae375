import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/core/files';

import { handedOverFile } from './externalFile';

export const filePicker: FilePicker = {
  async pick() {
    const { assets } = await getDocumentAsync({
      // Some phones know no type for .md, and would grey such files out.
      type: '*/*',
      multiple: true,
      // A copy would hide the source, and be made before the size is checked.
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({ uri }) => handedOverFile(uri));
  },
};
