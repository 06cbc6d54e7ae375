import { Mutex } from 'async-mutex';

import { Failure, toFailure } from '@/core/failure';

import type { Context } from './context';
import type { Listing } from './listing';
import type { Grants, ListingReport } from './types';

type PickedFolder = Parameters<Listing['listOnce']>[0];

export function createGrants(context: Context, listing: Listing): Grants {
  const { ledger, folderAccess, diagnostics, now } = context;
  // Two listings at once would both take the same new file in.
  const listings = new Mutex();

  /** Null also when the grant was removed while it waited. */
  function list(uri: string): ReturnType<Listing['listGrant']> {
    return listings.runExclusive(async () => {
      const grant = ledger.store.getState().grants.find((candidate) => candidate.uri === uri);
      return grant ? listing.listGrant(grant) : null;
    });
  }

  /** A folder that has moved has a new URI, and its grant takes the place of the lost one. */
  async function grantAndList(
    folder: PickedFolder,
    lostUri?: string,
  ): Promise<ListingReport | null> {
    await ledger.save(({ grants }) => {
      const earlier = grants.get(folder.uri) ?? grants.get(lostUri ?? folder.uri);
      const fresh = { grantedAt: now(), lastListedAt: null, deletedUris: [] };
      return { grants: [{ ...fresh, ...earlier, ...folder, refusedSizes: {} }] };
    });
    if (lostUri !== undefined && lostUri !== folder.uri) await ledger.remove('grants', [lostUri]);
    return (await list(folder.uri))?.report ?? null;
  }

  async function ask(lostUri?: string): Promise<ListingReport | null> {
    await ledger.ready();
    const folder = await folderAccess.pick(lostUri).catch((error: unknown) => {
      throw toFailure(error, 'folderUnreadable');
    });
    if (!folder) return null;

    const report = folderAccess.keepsGrants
      ? await grantAndList(folder, lostUri)
      : await listings.runExclusive(() => listing.listOnce(folder));
    if (!report) throw new Failure('folderUnreadable');
    diagnostics.track('grant_add', {});
    return report;
  }

  return {
    add: () => ask(),
    repair: ask,

    async refresh() {
      await ledger.ready();
      const reports: ListingReport[] = [];
      for (const { uri } of ledger.store.getState().grants) {
        const listed = await list(uri);
        if (listed?.hasNews) reports.push(listed.report);
      }
      return reports;
    },

    async remove(uri) {
      await ledger.remove('grants', [uri]);
      diagnostics.track('grant_remove', {});
    },
  };
}
