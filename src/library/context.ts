import type { Mutex } from 'async-mutex';

import type { Copies } from './copies';
import type { Ledger } from './ledger';
import type { InTurn } from './turns';
import type { LibraryServices } from './types';

/** What the parts of the library work with. Records are reached only through the ledger. */
export interface Context extends Omit<LibraryServices, 'repository'> {
  ledger: Ledger;
  copies: Copies;
  /** One file at a time is matched and stored, so the same file twice at once is one Document. */
  door: Mutex;
  inTurn: InTurn;
}
