import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import type { Folder } from '@/core/records';
import { createFolder } from '@/features/shared/folders/FolderDialog';
import { summarize } from '@/features/shared/groups';
import { folderLook } from '@/features/shared/looks';
import { useDocuments } from '@/features/shared/useDocuments';
import { useLibrary, useLibraryState } from '@/features/shared/useLibrary';
import { useServices } from '@/services';
import { space } from '@/theme/tokens';
import { showActionSheet } from '@/ui/ActionSheet';
import { Button } from '@/ui/Button';
import { Footnote } from '@/ui/Footnote';
import { rowPlace } from '@/ui/Row';
import { useContentPadding } from '@/ui/Screen';
import { SectionLabel } from '@/ui/SectionLabel';

import { folderActions } from './folderActions';
import { GroupRow } from './GroupRow';

export function FolderGroups({
  refreshControl,
}: Pick<ScrollViewProps, 'refreshControl'>): ReactElement {
  const library = useLibrary();
  const { device } = useServices();
  const documents = useDocuments();
  const folders = useLibraryState((state) => state.folders);
  const byFolder = useMemo(() => summarize(documents, 'folderId'), [documents]);

  function change(folder: Folder): void {
    device.haptic('hold');
    void showActionSheet(folder.name, folderActions(library, folder));
  }

  return (
    <FlashList
      data={folders}
      keyExtractor={({ id }) => id}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.head}>
          <GroupRow look={folderLook(null)} summary={byFolder.get(null)} href="/unfiled" />
          <SectionLabel
            title="Your folders"
            action={
              <Button
                compact
                kind="accent"
                glyph={Plus}
                label="New folder"
                onPress={createFolder}
              />
            }
          />
        </View>
      }
      renderItem={({ item: folder, index }) => (
        <GroupRow
          look={folderLook(folder)}
          summary={byFolder.get(folder.id)}
          place={rowPlace(index, folders.length)}
          href={`/folder/${folder.id}`}
          hold={{ label: 'Change folder', onHold: () => change(folder) }}
        />
      )}
      ListFooterComponent={
        <Footnote>
          {folders.length > 0
            ? 'Touch and hold a folder to change it.'
            : 'No folders yet. Make one for a project or a course, then move files into it.'}
        </Footnote>
      }
    />
  );
}

const styles = StyleSheet.create({ head: { paddingTop: space.m } });
