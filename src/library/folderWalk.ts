import { isMarkdownFileName } from '@/core/fileNames';
import type { FolderAccess, FolderEntry } from '@/core/files';

import type { ListingReport } from './types';

export const MAX_LISTING_DEPTH = 5;
export const MAX_LISTING_FILE_COUNT = 2000;

export interface Walk {
  files: FolderEntry[];
  leftOut: Omit<ListingReport['leftOut'], 'refusedFiles'>;
  /** True when a file that was listed before, and is not among `files`, is really gone. */
  isComplete: boolean;
}

/** File calls block on a phone, so touches and drawing get their turn between two of them. */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** The Markdown files in a folder, the shallowest first. Null when it cannot be opened. */
export async function walkFolder(folderAccess: FolderAccess, root: string): Promise<Walk | null> {
  const files: FolderEntry[] = [];
  const leftOut = { skippedFolders: 0, foldersTooDeep: 0, overFileLimit: false };
  let isComplete = true;

  const waiting = [{ uri: root, depth: 0 }];
  for (let folder = waiting.shift(); folder; folder = waiting.shift()) {
    await yieldToScreen();
    const entries = await folderAccess.list(folder.uri).catch(() => null);
    if (!entries && folder.depth === 0) return null;
    if (!entries) {
      leftOut.skippedFolders++;
      isComplete = false;
    }

    for (const entry of entries ?? []) {
      // Among files, a dot marks Android's bin (`.trashed-…`) and macOS's sidecars (`._…`).
      const isHidden = entry.name.startsWith('.');
      if (!entry.isFolder) {
        if (!isHidden && isMarkdownFileName(entry.name)) files.push(entry);
      } else if (isHidden || entry.name === 'node_modules') {
        leftOut.skippedFolders++;
      } else if (folder.depth === MAX_LISTING_DEPTH) {
        leftOut.foldersTooDeep++;
      } else {
        waiting.push({ uri: entry.uri, depth: folder.depth + 1 });
      }
    }
    if (files.length > MAX_LISTING_FILE_COUNT) {
      leftOut.overFileLimit = true;
      return { files: files.slice(0, MAX_LISTING_FILE_COUNT), leftOut, isComplete: false };
    }
  }
  return { files, leftOut, isComplete };
}
