import type { Folder } from '@/core/records';

import { useLibraryState } from '../useLibrary';

export function useFolder(id: string | null): Folder | undefined {
  return useLibraryState(({ folders }) => folders.find((folder) => folder.id === id));
}
