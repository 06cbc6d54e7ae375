import type { DocumentRecord, Folder } from '@/core/records';
import type { Library } from '@/library/types';
import { present } from '@/ui/overlays';

import { counted } from '../format';
import { folderLook } from '../looks';
import { offerUndo } from '../offerUndo';
import { showFailure } from '../showFailure';
import { createFolder } from './FolderDialog';
import { MoveSheet, type Destination } from './MoveSheet';

/** Asks where to, and resolves with whether the Documents are there now. */
export async function chooseFolderAndMove(
  library: Library,
  documents: readonly DocumentRecord[],
): Promise<boolean> {
  const choice = await present<Destination>((overlay) => (
    <MoveSheet overlay={overlay} moving={documents} />
  ));
  const folder = choice === 'newFolder' ? await createFolder() : choice?.folder;
  return folder !== undefined && moveToFolder(library, documents, folder);
}

/** A null folder is Unfiled. Resolves with whether the Documents are there now. */
export async function moveToFolder(
  library: Library,
  documents: readonly DocumentRecord[],
  folder: Folder | null,
): Promise<boolean> {
  const folderId = folder?.id ?? null;
  const ids = documents.filter((document) => document.folderId !== folderId).map(({ id }) => id);
  if (ids.length === 0) return true;
  try {
    const undo = await library.documents.move(ids, folderId);
    offerUndo(`Moved ${counted(ids.length, 'file')} to ${folderLook(folder).title}`, undo);
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}
