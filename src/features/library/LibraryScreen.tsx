import { router, useFocusEffect } from 'expo-router';
import FolderKey from 'lucide-react-native/icons/folder-key';
import Import from 'lucide-react-native/icons/import';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import type { Settings } from '@/core/records';
import { useFolderAccess } from '@/features/shared/useFolderAccess';
import { useImport } from '@/features/shared/useImport';
import { showFailure } from '@/features/shared/showFailure';
import { useLibrary } from '@/features/shared/useLibrary';
import { useTheme } from '@/theme/useTheme';
import { IconButton } from '@/ui/IconButton';
import { LargeTitle } from '@/ui/LargeTitle';
import { Pill } from '@/ui/Pill';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';

import { FolderGroups } from './FolderGroups';
import { LibraryNotices } from './LibraryNotices';
import { SourceGroups } from './SourceGroups';

const SEGMENTS = [
  { value: 'source', label: 'Source' },
  { value: 'folders', label: 'Folders' },
] as const;

/** The stored rows show first, and an attachment that started the app opens first. */
const LISTING_DELAY_MS = 400;

export function LibraryScreen(): ReactElement {
  const library = useLibrary();
  const { colors } = useTheme();
  const folderAccess = useFolderAccess();
  const importFiles = useImport();
  const [segment, setSegment] = useState(library.store.getState().settings.librarySegment);
  const [isPulled, setIsPulled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(folderAccess.refresh, LISTING_DELAY_MS);
      return () => clearTimeout(timer);
    }, [folderAccess]),
  );

  function chooseSegment(librarySegment: Settings['librarySegment']): void {
    setSegment(librarySegment);
    library.changeSettings({ librarySegment }).catch(showFailure);
  }

  async function pull(): Promise<void> {
    setIsPulled(true);
    await folderAccess.refresh();
    setIsPulled(false);
  }

  const Groups = segment === 'source' ? SourceGroups : FolderGroups;
  return (
    <Screen>
      <LargeTitle
        title="Library"
        actions={
          <Pill>
            <IconButton glyph={Search} label="Search" onPress={() => router.navigate('/search')} />
            <IconButton glyph={FolderKey} label="Add folder access" onPress={folderAccess.add} />
            <IconButton glyph={Import} label="Import" onPress={importFiles} />
          </Pill>
        }
      >
        <Segments label="Group by" options={SEGMENTS} value={segment} onChange={chooseSegment} />
        <LibraryNotices />
      </LargeTitle>
      <Groups
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={pull}
            tintColor={colors.faint}
            colors={[colors.accent]}
            progressBackgroundColor={colors.raised}
          />
        }
      />
    </Screen>
  );
}
