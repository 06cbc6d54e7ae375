import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Palette from 'lucide-react-native/icons/palette';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';

import type { Folder } from '@/core/records';
import { editFolder } from '@/features/shared/folders/FolderDialog';
import { counted } from '@/features/shared/format';
import { summarize } from '@/features/shared/groups';
import { offerUndo } from '@/features/shared/offerUndo';
import { showFailure } from '@/features/shared/showFailure';
import type { Library } from '@/library/types';
import type { Action } from '@/ui/ActionList';
import { ask } from '@/ui/ask';

/** What a long press on a folder and the menu inside it both offer. */
export function folderActions(library: Library, folder: Folder): Action[] {
  return [
    { label: 'Rename', glyph: TextCursorInput, onPress: () => editFolder(folder) },
    { label: 'Change colour', glyph: Palette, onPress: () => editFolder(folder) },
    { label: 'Reorder folders', glyph: ArrowUpDown, onPress: () => router.navigate('/reorder') },
    {
      label: 'Delete folder',
      glyph: Trash,
      destructive: true,
      onPress: () => deleteFolder(library, folder).catch(showFailure),
    },
  ];
}

async function deleteFolder(library: Library, { id, name }: Folder): Promise<void> {
  const { documents } = library.store.getState();
  const count = summarize(documents.values(), 'folderId').get(id)?.count;
  const answer = await ask({
    title: `Delete “${name}”?`,
    message: count
      ? `${counted(count, 'file')} will become Unfiled. No file is deleted.`
      : 'This folder is empty.',
    answers: [{ label: 'Delete', kind: 'danger' }],
  });
  if (answer) offerUndo(`Deleted ${name}`, await library.folders.remove(id));
}
