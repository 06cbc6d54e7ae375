import { Failure } from '@/core/failure';
import { folderNameProblem, freeFolderName, tidyName } from '@/core/names';
import type { Folder } from '@/core/records';

import type { Context } from './context';
import type { Folders } from './types';

export function createFolders({ ledger, crypto, diagnostics, now }: Context): Folders {
  const inOrder = (): readonly Folder[] => ledger.store.getState().folders;

  function find(id: string): Folder {
    const folder = inOrder().find((candidate) => candidate.id === id);
    if (!folder) throw new Failure('folderGone');
    return folder;
  }

  function checkedName(name: string, ownId: string): string {
    const message = folderNameProblem(name, inOrder(), ownId);
    if (message) throw new Failure('badName', { message });
    return tidyName(name);
  }

  return {
    async create({ name, color }) {
      const id = crypto.uuid();
      await ledger.save(() => {
        const sortOrder = Math.max(-1, ...inOrder().map((folder) => folder.sortOrder)) + 1;
        return {
          folders: [{ id, name: checkedName(name, id), color, createdAt: now(), sortOrder }],
        };
      });
      diagnostics.track('folder_create', {});
      return find(id);
    },

    async edit(id, { name, color }) {
      await ledger.save(() => ({ folders: [{ ...find(id), name: checkedName(name, id), color }] }));
      diagnostics.track('folder_edit', {});
    },

    async reorder(ids) {
      await ledger.save((stored) => {
        // A folder that the caller did not know of goes last.
        const order = new Set([...ids, ...inOrder().map((folder) => folder.id)]);
        const folders = [...order]
          .flatMap((id) => stored.folders.get(id) ?? [])
          .flatMap((folder, sortOrder) =>
            folder.sortOrder === sortOrder ? [] : { ...folder, sortOrder },
          );
        return { folders };
      });
      diagnostics.track('folder_reorder', {});
    },

    // Its Documents still name the folder, so they are Unfiled without it and return with it.
    async remove(id) {
      const { folders } = await ledger.remove('folders', [id]);
      diagnostics.track('folder_delete', {});
      return () =>
        ledger.save((stored) => ({
          folders: folders
            .filter((folder) => !stored.folders.has(folder.id))
            .map((folder) => ({ ...folder, name: freeFolderName(folder.name, inOrder()) })),
        }));
    },
  };
}
