import { Mutex } from 'async-mutex';

import type { Ledger } from './ledger';

/** Runs work on Documents' files after all that was asked of them earlier, and alone. */
export type InTurn = <Result>(
  ids: readonly string[],
  work: () => Promise<Result>,
) => Promise<Result>;

/** Each Document has its own queue, so a slow original holds up no other file. */
export function createTurns(ledger: Ledger): InTurn {
  const queues = new Map<string, Mutex>();

  async function waitForTurn(id: string): Promise<() => void> {
    const queue = queues.get(id) ?? new Mutex();
    queues.set(id, queue);
    const release = await queue.acquire();
    return () => {
      release();
      if (!queue.isLocked()) queues.delete(id);
    };
  }

  return async (ids, work) => {
    // All queues are joined in one go, so two callers can never each hold what the other needs.
    const releases = await Promise.all([...new Set(ids)].map(waitForTurn));
    try {
      await ledger.ready();
      return await work();
    } finally {
      releases.forEach((release) => release());
    }
  };
}
