import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';

import type { DocumentRecord, Folder } from '@/core/records';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import type { Overlay } from '@/ui/overlays';
import { Row, rowPlace } from '@/ui/Row';
import { RowValue } from '@/ui/RowValue';
import { Sheet } from '@/ui/Sheet';
import { SheetList } from '@/ui/SheetList';

import { counted, formatCount } from '../format';
import { summarize } from '../groups';
import { folderLook } from '../looks';
import { useLibraryState } from '../useLibrary';

/** A null folder is Unfiled. */
export type Destination = { folder: Folder | null } | 'newFolder';

interface Props {
  overlay: Overlay<Destination>;
  moving: readonly DocumentRecord[];
}

export function MoveSheet({ overlay, moving }: Props): ReactElement {
  const folders = useLibraryState((state) => state.folders);
  const documents = useLibraryState((state) => state.documents);
  const choices = useMemo(() => {
    const groups = summarize(documents.values(), 'folderId');
    return [null, ...folders].map((folder) => {
      const id = folder?.id ?? null;
      const isCurrent = moving.every(({ folderId }) => folderId === id);
      return { folder, isCurrent, count: groups.get(id)?.count ?? 0 };
    });
  }, [documents, folders, moving]);

  return (
    <Sheet
      overlay={overlay}
      title="Move to folder"
      subtitle={moving.length === 1 ? moving[0]?.displayName : counted(moving.length, 'file')}
    >
      <SheetList
        data={choices}
        renderItem={({ item: { folder, isCurrent, count }, index }) => {
          const look = folderLook(folder);
          return (
            <Row
              {...look}
              place={rowPlace(index, choices.length)}
              aria-label={`${look.title}, ${isCurrent ? 'current folder' : counted(count, 'file')}`}
              trailing={
                isCurrent ? (
                  <Icon glyph={Check} tone="accent" />
                ) : (
                  <RowValue value={formatCount(count)} />
                )
              }
              onPress={() => overlay.close({ folder })}
            />
          );
        }}
      />
      <Button
        kind="primary"
        glyph={Plus}
        label="New folder"
        onPress={() => overlay.close('newFolder')}
      />
    </Sheet>
  );
}
