import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState, type ReactElement } from 'react';

import { DocumentList } from '@/features/shared/list/DocumentList';
import { SelectButton } from '@/features/shared/list/SelectButton';
import { useDocuments } from '@/features/shared/useDocuments';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { LargeTitle } from '@/ui/LargeTitle';

export function RecentsScreen(): ReactElement {
  const all = useDocuments();
  const [starredOnly, setStarredOnly] = useState(false);
  const documents = useMemo(
    () =>
      all
        .filter(({ lastOpenedAt, starred }) => lastOpenedAt !== null && (starred || !starredOnly))
        .sort((a, b) => (b.lastOpenedAt ?? 0) - (a.lastOpenedAt ?? 0)),
    [all, starredOnly],
  );

  return (
    <DocumentList
      documents={documents}
      datedBy="lastOpenedAt"
      details={['source', 'date', 'folder']}
      header={(select) => (
        <LargeTitle
          title="Recents"
          actions={documents.length > 0 && <SelectButton onPress={select} />}
        >
          <Chip label="Starred only" glyph={Star} isOn={starredOnly} onChange={setStarredOnly} />
        </LargeTitle>
      )}
      empty={
        starredOnly ? (
          <EmptyState
            glyph={Star}
            tone="star"
            title="No starred files"
            hint="Tap the star on a file to keep it close."
          />
        ) : (
          <EmptyState
            glyph={Clock}
            title="Files you open appear here."
            hint="Open one from a chat, or from your Library."
          />
        )
      }
    />
  );
}
