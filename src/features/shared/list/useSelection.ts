import { useCallback, useMemo, useState } from 'react';

import type { DocumentRecord } from '@/core/records';
import { useServices } from '@/services';

export interface Selection {
  /** Null when no selection is being made. */
  ids: ReadonlySet<string> | null;
  documents: readonly DocumentRecord[];
  /** Starts the selection if there is none. */
  toggle(id: string): void;
  replace(documents: readonly DocumentRecord[]): void;
  end(): void;
}

/** A selection among `candidates`. One that leaves the list is no longer selected. */
export function useSelection(candidates: readonly DocumentRecord[]): Selection {
  const { device } = useServices();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const documents = useMemo(
    () => (ids ? candidates.filter(({ id }) => ids.has(id)) : []),
    [candidates, ids],
  );

  const toggle = useCallback(
    (id: string) => {
      device.haptic('select');
      setIds((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      });
    },
    [device],
  );

  return {
    ids,
    documents,
    toggle,
    replace: (chosen) => setIds(new Set(chosen.map(({ id }) => id))),
    end: () => setIds(null),
  };
}
