import { useMemo } from 'react';

import { MAX_LISTING_DEPTH, MAX_LISTING_FILE_COUNT } from '@/library/folderWalk';
import type { ListingReport } from '@/library/types';
import { useServices } from '@/services';
import { tell } from '@/ui/ask';
import { showToast } from '@/ui/toast';

import { counted } from './format';
import { showFailure } from './showFailure';
import { useLibrary } from './useLibrary';

export const DOWNLOAD_FOLDER_HINT =
  "Android doesn't let apps have the Download folder itself. Use Import for files there.";
export const ONE_TIME_HINT =
  "This phone doesn't let the app keep folder access, so a folder's files are copied in once. Add it again to get new ones.";

interface FolderAccessActions {
  add(): Promise<void>;
  repair(uri: string): Promise<void>;
  refresh(): Promise<void>;
}

/** Granting and listing folders, each followed by a word on how it went. */
export function useFolderAccess(): FolderAccessActions {
  const { grants } = useLibrary();
  const { keepsGrants } = useServices().folderAccess;

  return useMemo(() => {
    async function showAdded(report: ListingReport | null): Promise<void> {
      if (!keepsGrants && report)
        await tell(headline(report), [ONE_TIME_HINT, ...describeOmissions(report)].join('\n\n'));
      // The likeliest reason to leave the picker with nothing.
      else if (keepsGrants && !report) showToast('note', DOWNLOAD_FOLDER_HINT);
      else showListing(report);
    }
    return {
      add: () => grants.add().then(showAdded, showFailure),
      repair: (uri) => grants.repair(uri).then(showListing, showFailure),
      refresh: () => grants.refresh().then((reports) => reports.forEach(showListing), showFailure),
    };
  }, [grants, keepsGrants]);
}

function showListing(report: ListingReport | null): void {
  if (!report) return;
  const leftOut = describeOmissions(report);
  if (leftOut.length === 0) return showToast('done', headline(report));
  showToast('note', `${headline(report)}. Some things were left out.`, {
    label: 'Details',
    onPress: () => void tell('Left out', leftOut.join('\n\n')),
  });
}

function headline({ added, label }: ListingReport): string {
  return added > 0 ? `Added ${counted(added, 'file')} from ${label}` : `No new files in ${label}`;
}

function describeOmissions({ leftOut }: ListingReport): string[] {
  const { refusedFiles, skippedFolders, foldersTooDeep, overFileLimit } = leftOut;
  return [
    refusedFiles > 0 &&
      `Skipped ${counted(refusedFiles, 'file')}: too large, unreadable or not text.`,
    skippedFolders > 0 &&
      `Skipped ${counted(skippedFolders, 'folder')}: hidden, unreadable or node_modules.`,
    foldersTooDeep > 0 &&
      `Skipped ${counted(foldersTooDeep, 'folder')} more than ${MAX_LISTING_DEPTH} levels deep.`,
    overFileLimit && `Stopped after the first ${counted(MAX_LISTING_FILE_COUNT, 'file')}.`,
  ].filter((line) => line !== false);
}
