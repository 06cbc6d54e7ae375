import { getDocumentAsync } from 'expo-document-picker';

import type { ExternalFile, FilePicker } from '@/core/files';

import { uriFrom } from '../senders';

export async function chooseFiles(): Promise<File[]> {
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? []);
}

function asDownload(file: File): ExternalFile {
  return {
    uri: uriFrom('Downloads'),
    name: async () => file.name,
    size: async () => file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    release: async () => {},
  };
}

/** Picks real files, and hands them over as if they lay in the phone's Downloads. */
export const filePicker: FilePicker = { pick: async () => (await chooseFiles()).map(asDownload) };
