import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';

import type { DateSection } from '@/core/dateSections';
import type { DocumentRecord } from '@/core/records';
import type { RowPlace } from '@/ui/Row';
import { useContentPadding } from '@/ui/Screen';
import { SectionLabel } from '@/ui/SectionLabel';

import { formatDate, formatSize } from '../format';
import { folderLook, SOURCE_LOOKS } from '../looks';
import { useLibraryState } from '../useLibrary';
import { DocumentRow } from './DocumentRow';
import { useDateSections } from './useDateSections';

export interface DatedRowsProps {
  /** The latest by `datedBy` first. */
  documents: readonly DocumentRecord[];
  datedBy?: 'firstSeenAt' | 'lastOpenedAt';
  /** What each row says under the name. `place` is the folder, or else "Unfiled". */
  details: readonly ('source' | 'date' | 'size' | 'folder' | 'place')[];
}

interface Props extends DatedRowsProps {
  selectedIds: ReadonlySet<string> | null;
  onToggle(id: string): void;
}

type Item = DateSection | DocumentRecord;

/** Documents as a virtualised list, with a card for each date section. */
export function DatedRows(props: Props): ReactElement {
  const { documents, datedBy = 'firstSeenAt', details, selectedIds, onToggle } = props;
  const folders = useLibraryState((state) => state.folders);
  const sectionOf = useDateSections();
  const items = useMemo(
    () => withSectionTitles(documents, (document) => sectionOf(document[datedBy] ?? 0)),
    [datedBy, documents, sectionOf],
  );

  function describe(document: DocumentRecord): string {
    const time = document[datedBy] ?? 0;
    const folder = folders.find(({ id }) => id === document.folderId);
    const facts = {
      source: SOURCE_LOOKS[document.source].title,
      date: formatDate(time, sectionOf(time)),
      size: formatSize(document.sizeBytes),
      folder: folder?.name,
      place: folderLook(folder).title,
    };
    return details.flatMap((detail) => facts[detail] ?? []).join(' · ');
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (isDocument(item) ? item.id : item)}
      getItemType={(item) => typeof item}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) =>
        isDocument(item) ? (
          <DocumentRow
            document={item}
            detail={describe(item)}
            place={placeBetween(items[index - 1], items[index + 1])}
            isSelected={selectedIds?.has(item.id)}
            onToggle={onToggle}
          />
        ) : (
          <SectionLabel title={item} />
        )
      }
    />
  );
}

function isDocument(item: Item | undefined): item is DocumentRecord {
  return typeof item === 'object';
}

function withSectionTitles(
  documents: readonly DocumentRecord[],
  sectionOf: (document: DocumentRecord) => DateSection,
): Item[] {
  const items: Item[] = [];
  let current: DateSection | undefined;
  for (const document of documents) {
    const section = sectionOf(document);
    if (section !== current) items.push(section);
    current = section;
    items.push(document);
  }
  return items;
}

function placeBetween(above: Item | undefined, below: Item | undefined): RowPlace {
  if (isDocument(above)) return isDocument(below) ? 'middle' : 'last';
  return isDocument(below) ? 'first' : 'only';
}
