import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';

import type { DocumentRecord } from '@/core/records';
import { CheckMark } from '@/ui/CheckMark';
import { IconButton } from '@/ui/IconButton';
import { Row, type RowPlace } from '@/ui/Row';

import { SOURCE_LOOKS } from '../looks';
import { openReader } from '../navigation';
import { showFailure } from '../showFailure';
import { useLibrary } from '../useLibrary';

interface Props {
  document: DocumentRecord;
  detail: string;
  place: RowPlace;
  /** Undefined outside a selection. */
  isSelected: boolean | undefined;
  onToggle(id: string): void;
}

export const DocumentRow = memo(function DocumentRow(props: Props): ReactElement {
  const { document, detail, place, isSelected, onToggle } = props;
  const { id, displayName, starred } = document;
  const library = useLibrary();
  const look = { title: displayName, tile: SOURCE_LOOKS[document.source].tile, detail, place };

  if (isSelected !== undefined) {
    return (
      <Row
        {...look}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<CheckMark checked={isSelected} />}
        onPress={() => onToggle(id)}
        // Without it, lifting the finger that began the selection would count as a tap.
        hold={{ label: 'Select', onHold: () => onToggle(id) }}
      />
    );
  }
  return (
    <Row
      {...look}
      onPress={() => openReader(id)}
      hold={{ label: 'Select', onHold: () => onToggle(id) }}
      control={
        <IconButton
          glyph={Star}
          label={starred ? 'Unstar' : 'Star'}
          tone={starred ? 'star' : 'faint'}
          filled={starred}
          onPress={() => library.documents.star([id], !starred).catch(showFailure)}
        />
      }
    />
  );
});
