import FolderInput from 'lucide-react-native/icons/folder-input';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { DocumentRecord } from '@/core/records';
import { BottomBar } from '@/ui/BottomBar';
import { Button } from '@/ui/Button';
import { BarTitle, CloseButton, TitleBar } from '@/ui/TitleBar';

import { deleteDocuments } from '../deleteDocuments';
import { chooseFolderAndMove } from '../folders/moveToFolder';
import { formatCount } from '../format';
import { showFailure } from '../showFailure';
import { useLibrary } from '../useLibrary';
import type { Selection } from './useSelection';

interface HeaderProps {
  selection: Selection;
  all: readonly DocumentRecord[];
}

export function SelectionHeader({ selection, all }: HeaderProps): ReactElement {
  const hasAll = selection.documents.length === all.length;
  return (
    <TitleBar>
      <CloseButton onPress={selection.end} />
      <BarTitle title={`${formatCount(selection.documents.length)} selected`} />
      <Button
        compact
        label={hasAll ? 'Select none' : 'Select all'}
        onPress={() => selection.replace(hasAll ? [] : all)}
      />
    </TitleBar>
  );
}

export function SelectionActions({ selection }: { selection: Selection }): ReactElement {
  const library = useLibrary();
  const { documents, end } = selection;
  const allStarred = documents.length > 0 && documents.every(({ starred }) => starred);

  function star(): void {
    const ids = documents.map(({ id }) => id);
    library.documents.star(ids, !allStarred).then(end, showFailure);
  }

  async function move(): Promise<void> {
    if (await chooseFolderAndMove(library, documents)) end();
  }

  async function remove(): Promise<void> {
    if (await deleteDocuments(library, documents)) end();
  }

  return (
    <BottomBar
      disabled={documents.length === 0}
      items={[
        {
          label: allStarred ? 'Unstar' : 'Star',
          glyph: allStarred ? StarOff : Star,
          tone: 'ink',
          onPress: star,
        },
        { label: 'Move to folder', glyph: FolderInput, tone: 'ink', onPress: move },
        { label: 'Delete', glyph: Trash, tone: 'danger', onPress: remove },
      ]}
    />
  );
}
