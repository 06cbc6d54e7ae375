// Takes a folder's new files in, one at a time, by the same road as any other file.
import { Failure, type FailureReason } from '@/core/failure';
import type { ExternalFile, FolderEntry } from '@/core/files';
import type { FolderGrant } from '@/core/records';

import { bestEffort } from './bestEffort';
import type { Context } from './context';
import { walkFolder, yieldToScreen } from './folderWalk';
import { linkFiles } from './grantLinks';
import type { Arrival, TakeIn } from './intake';
import { reuseByHash } from './reuse';
import type { ListingReport } from './types';

export interface Listing {
  /** Null when the folder cannot be opened. `hasNews` is false where a listing would repeat itself. */
  listGrant(grant: FolderGrant): Promise<{ report: ListingReport; hasNews: boolean } | null>;
  /** For a folder that we cannot come back to. Its files come in as imported ones do. */
  listOnce(folder: { uri: string; label: string }): Promise<ListingReport | null>;
}

interface Tally {
  added: number;
  /** Too large or not text, which reading them again would not change. */
  unfit: FolderEntry[];
  unreadable: number;
}

const UNFIT: readonly FailureReason[] = ['tooLarge', 'notText'];

export function createListing(context: Context, takeIn: TakeIn): Listing {
  const { ledger, folderAccess, now } = context;

  const sizeOf = ({ uri }: FolderEntry): Promise<number | null> =>
    folderAccess
      .file(uri)
      .size()
      .catch(() => null);

  /** The listing has the name already, and asking a provider for it can cost a copy. */
  function fileOf({ uri, name }: FolderEntry): ExternalFile {
    const file = folderAccess.file(uri);
    return {
      uri,
      name: async () => name,
      size: () => file.size(),
      read: () => file.read(),
      release: () => file.release(),
    };
  }

  /** A bad file is counted and passed over. A failure of ours, such as a full disk, ends it. */
  async function takeInEach(
    label: string,
    files: readonly FolderEntry[],
    arrivalOf: (file: FolderEntry) => Arrival,
    isWanted: () => boolean = () => true,
  ): Promise<Tally> {
    const tally: Tally = { added: 0, unfit: [], unreadable: 0 };
    try {
      for (const [done, file] of files.entries()) {
        ledger.store.setState({ listing: { label, done, total: files.length } });
        await yieldToScreen();
        if (!isWanted()) break;
        try {
          if ((await takeIn(fileOf(file), arrivalOf(file))).isNew) tally.added++;
        } catch (error) {
          const reason = error instanceof Failure ? error.reason : 'unknown';
          if (UNFIT.includes(reason)) tally.unfit.push(file);
          else if (reason === 'unreadable') tally.unreadable++;
          else throw error;
        }
      }
    } finally {
      if (files.length > 0) ledger.store.setState({ listing: null });
    }
    return tally;
  }

  function markRevoked(uri: string, isRevoked: boolean): void {
    const revokedGrants = new Set(ledger.store.getState().revokedGrants);
    if (revokedGrants.has(uri) === isRevoked) return;
    if (isRevoked) revokedGrants.add(uri);
    else revokedGrants.delete(uri);
    ledger.store.setState({ revokedGrants });
  }

  return {
    async listGrant({ uri, label, refusedSizes: refusedBefore = {} }) {
      const walk = await walkFolder(folderAccess, uri);
      markRevoked(uri, walk === null);
      if (!walk) return null;

      const { unknownFiles, arrivalOf } = await linkFiles(context, uri, walk);
      const refusedSizes: Record<string, number | null> = {};
      for (const file of unknownFiles) {
        const size = refusedBefore[file.uri];
        if (size !== undefined && size === (await sizeOf(file))) refusedSizes[file.uri] = size;
      }
      const untried = unknownFiles.filter((file) => !(file.uri in refusedSizes));
      const { added, unfit, unreadable } = await takeInEach(label, untried, arrivalOf, () =>
        ledger.store.getState().grants.some((grant) => grant.uri === uri),
      );
      for (const file of unfit) refusedSizes[file.uri] = await sizeOf(file);

      await bestEffort(() =>
        ledger.save((stored) => {
          const grant = stored.grants.get(uri);
          return { grants: grant ? [{ ...grant, lastListedAt: now(), refusedSizes }] : [] };
        }),
      );
      const refusedFiles = Object.keys(refusedSizes).length + unreadable;
      return {
        report: { label, added, leftOut: { ...walk.leftOut, refusedFiles } },
        hasNews: added > 0 || unfit.length > 0,
      };
    },

    async listOnce({ uri, label }) {
      const walk = await walkFolder(folderAccess, uri);
      if (!walk) return null;
      const { added, unfit, unreadable } = await takeInEach(label, walk.files, () => ({
        reuse: (content) => reuseByHash(context, content),
        details: () => ({ source: 'documents' }),
      }));
      return {
        label,
        added,
        leftOut: { ...walk.leftOut, refusedFiles: unfit.length + unreadable },
      };
    },
  };
}
