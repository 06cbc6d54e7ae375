import { router, useLocalSearchParams } from 'expo-router';
import Import from 'lucide-react-native/icons/import';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useFolder } from '@/features/shared/folders/useFolder';
import { Gone } from '@/features/shared/Gone';
import { folderLook } from '@/features/shared/looks';
import { useImport } from '@/features/shared/useImport';
import { useLibrary } from '@/features/shared/useLibrary';
import { showActionSheet } from '@/ui/ActionSheet';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { MenuButton } from '@/ui/MenuButton';
import { Pill } from '@/ui/Pill';

import { folderActions } from './folderActions';
import { GroupScreen } from './GroupScreen';

export function FolderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const library = useLibrary();
  const folder = useFolder(id);
  const importFiles = useImport(id);
  if (!folder) return <Gone />;
  const { title, tile } = folderLook(folder);

  function addFiles(): void {
    void showActionSheet(`Add to ${title}`, [
      {
        label: 'Choose from library',
        glyph: LibraryBig,
        onPress: () => router.navigate(`/choose/${id}`),
      },
      { label: 'Import', glyph: Import, onPress: importFiles },
    ]);
  }

  return (
    <GroupScreen
      title={title}
      field="folderId"
      value={id}
      actions={(select) => (
        <Pill>
          <IconButton glyph={Plus} label="Add files" onPress={addFiles} />
          <MenuButton
            actions={[
              { label: 'Select', glyph: ListChecks, onPress: select },
              ...folderActions(library, folder),
            ]}
          />
        </Pill>
      )}
      empty={
        <EmptyState
          {...tile}
          title="This folder is empty"
          hint="Add files from your library, or import new ones."
          action={{ label: 'Add files', glyph: Plus, onPress: addFiles }}
        />
      }
    />
  );
}
