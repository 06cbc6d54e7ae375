import { useLocalSearchParams } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveToFolder } from '@/features/shared/folders/moveToFolder';
import { useFolder } from '@/features/shared/folders/useFolder';
import { formatCount } from '@/features/shared/format';
import { Gone } from '@/features/shared/Gone';
import { DatedRows } from '@/features/shared/list/DatedRows';
import { useSelection } from '@/features/shared/list/useSelection';
import { folderLook } from '@/features/shared/looks';
import { goBack } from '@/features/shared/navigation';
import { useDocuments } from '@/features/shared/useDocuments';
import { useLibrary } from '@/features/shared/useLibrary';
import { space } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { BarTitle, CloseButton, TitleBar } from '@/ui/TitleBar';

const NONE = new Set<string>();

/** Picks Documents from the rest of the library, to move into a folder. */
export function ChooseFilesScreen(): ReactElement {
  const { folderId } = useLocalSearchParams<{ folderId: string }>();
  const library = useLibrary();
  const folder = useFolder(folderId);
  const all = useDocuments();
  const [unfiledOnly, setUnfiledOnly] = useState(false);
  const elsewhere = useMemo(
    () => all.filter((document) => document.folderId !== folderId),
    [all, folderId],
  );
  const shown = useMemo(
    () => (unfiledOnly ? elsewhere.filter((document) => !document.folderId) : elsewhere),
    [elsewhere, unfiledOnly],
  );
  const selection = useSelection(elsewhere);
  if (!folder) return <Gone />;

  const add = async (): Promise<void> => {
    if (await moveToFolder(library, selection.documents, folder)) goBack();
  };

  return (
    <Screen>
      <TitleBar>
        <CloseButton onPress={goBack} />
        <BarTitle
          title={`Add to ${folder.name}`}
          subtitle={`${formatCount(selection.documents.length)} selected`}
        />
        <Button
          compact
          kind="primary"
          label="Add"
          disabled={selection.documents.length === 0}
          onPress={add}
        />
      </TitleBar>
      <View style={styles.filter}>
        <Chip
          label="Unfiled only"
          glyph={folderLook(null).tile.glyph}
          isOn={unfiledOnly}
          onChange={setUnfiledOnly}
        />
      </View>
      {shown.length > 0 ? (
        <DatedRows
          documents={shown}
          details={['place', 'source', 'date']}
          selectedIds={selection.ids ?? NONE}
          onToggle={selection.toggle}
        />
      ) : (
        <EmptyState
          glyph={Files}
          title="No files to add"
          hint="Open one from a chat, or go back and choose Import."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.l, paddingVertical: space.xs },
});
