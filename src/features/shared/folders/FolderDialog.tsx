import { useState, type ReactElement } from 'react';

import { describeFailure } from '@/core/failure';
import { folderNameProblem } from '@/core/names';
import { FOLDER_COLORS, type Folder } from '@/core/records';
import { NameDialog } from '@/ui/NameDialog';
import { present, type Overlay } from '@/ui/overlays';

import { useLibrary, useLibraryState } from '../useLibrary';
import { ColorChoice } from './ColorChoice';

/** Resolves with the new folder, or undefined on cancel. */
export function createFolder(): Promise<Folder | undefined> {
  return present<Folder>((overlay) => <FolderDialog overlay={overlay} />);
}

export function editFolder(folder: Folder): void {
  void present<Folder>((overlay) => <FolderDialog overlay={overlay} folder={folder} />);
}

function FolderDialog({
  overlay,
  folder,
}: {
  overlay: Overlay<Folder>;
  folder?: Folder;
}): ReactElement {
  const library = useLibrary();
  const folders = useLibraryState((state) => state.folders);
  const nextInTurn = FOLDER_COLORS[folders.length % FOLDER_COLORS.length] ?? 'blue';
  const [color, setColor] = useState(folder?.color ?? nextInTurn);

  async function save(name: string): Promise<Folder> {
    if (!folder) return library.folders.create({ name, color });
    await library.folders.edit(folder.id, { name, color });
    return folder;
  }

  return (
    <NameDialog
      overlay={overlay}
      title={folder ? 'Edit folder' : 'New folder'}
      fieldLabel="Folder name"
      submitLabel={folder ? 'Save' : 'Create'}
      initialName={folder?.name ?? ''}
      problemWith={(name) => folderNameProblem(name, folders, folder?.id)}
      onSubmit={save}
      describeError={describeFailure}
    >
      <ColorChoice value={color} onChange={setColor} />
    </NameDialog>
  );
}
