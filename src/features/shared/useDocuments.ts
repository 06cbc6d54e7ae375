import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { DocumentRecord } from '@/core/records';
import type { LibraryState } from '@/library/types';

import { useLibraryState } from './useLibrary';

const sorted = new WeakMap<LibraryState['documents'], readonly DocumentRecord[]>();

/** Sorted once for each state of the library, however many screens ask. */
function newestFirst({ documents }: LibraryState): readonly DocumentRecord[] {
  const list =
    sorted.get(documents) ?? [...documents.values()].sort((a, b) => b.firstSeenAt - a.firstSeenAt);
  sorted.set(documents, list);
  return list;
}

/**
 * Every Document, the last to arrive first. A covered screen keeps its old list until it is back
 * in view, so that a tick in the Reader costs the lists beneath it nothing.
 */
export function useDocuments(): readonly DocumentRecord[] {
  const isFocused = useIsFocused();
  const current = useLibraryState((state) => (isFocused ? newestFirst(state) : null));
  const [lastSeen, setLastSeen] = useState(current ?? []);
  if (current && current !== lastSeen) setLastSeen(current);
  return current ?? lastSeen;
}
