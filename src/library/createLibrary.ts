import { Mutex } from 'async-mutex';

import { bestEffort } from './bestEffort';
import type { Context } from './context';
import { createCopies } from './copies';
import { finishDeletions } from './deletion';
import { createDocuments } from './documents';
import { createDrafts } from './drafts';
import { createFolders } from './folders';
import { createGrants } from './grants';
import { createIntake, createTakeIn } from './intake';
import { createLedger } from './ledger';
import { createListing } from './listing';
import { repairOriginals } from './originals';
import { createReading } from './reading';
import { recoverLostRecords } from './recovery';
import { createSaving } from './saving';
import { changeSettings, countInstall, obeyDiagnosticsSetting } from './settings';
import { createTurns } from './turns';
import type { Library, LibraryServices } from './types';

/** The one owner of stored state. Whatever is asked of it waits until a `load` has succeeded. */
export function createLibrary({ repository, ...services }: LibraryServices): Library {
  const ledger = createLedger(repository);
  const context: Context = {
    ...services,
    ledger,
    copies: createCopies(services.privateFiles, services.crypto),
    door: new Mutex(),
    inTurn: createTurns(ledger),
  };
  const takeIn = createTakeIn(context);
  obeyDiagnosticsSetting(context);

  return {
    store: ledger.store,
    intake: createIntake(context, takeIn),
    documents: createDocuments(context),
    contents: { ...createReading(context), ...createSaving(context) },
    drafts: createDrafts(context),
    folders: createFolders(context),
    grants: createGrants(context, createListing(context, takeIn)),
    changeSettings: (change) => changeSettings(context, change),

    async load() {
      if (!(await ledger.load())) return;
      // The screens have their records by now, and wait for none of this.
      await repairOriginals(context);
      await bestEffort(() => finishDeletions(context));
      const isNewDatabase = !ledger.store.getState().settings.installCounted;
      if (isNewDatabase)
        await bestEffort(() => recoverLostRecords(context).then(() => countInstall(context)));
    },
  };
}
