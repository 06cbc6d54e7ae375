import type { Copies } from './copies';
import type { Ledger } from './ledger';
import type { InTurn } from './turns';
import type { LibraryServices } from './types';

/** What the parts of the library work with. Records are reached only through the ledger. */
export interface Context extends Omit<LibraryServices, 'repository'> {
  ledger: Ledger;
  copies: Copies;
  inTurn: InTurn;
}
