import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DocumentRecord } from '@/core/records';
import type { Library, LibraryState } from '@/library/types';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary needs a <Root> above it.');
  return library;
}

export function useLibraryState<Part>(select: (state: LibraryState) => Part): Part {
  return useStore(useLibrary().store, select);
}

export function useDocument(id: string | undefined): DocumentRecord | undefined {
  return useLibraryState(({ documents }) => (id ? documents.get(id) : undefined));
}
