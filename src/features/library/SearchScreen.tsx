import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { searchByName } from '@/core/search';
import { DocumentList } from '@/features/shared/list/DocumentList';
import { goBack } from '@/features/shared/navigation';
import { useDocuments } from '@/features/shared/useDocuments';
import { useServices } from '@/services';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/SearchField';
import { BackButton, TitleBar } from '@/ui/TitleBar';

export function SearchScreen(): ReactElement {
  const { diagnostics } = useServices();
  const documents = useDocuments();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchByName(documents, query), [documents, query]);

  useEffect(() => diagnostics.track('search_open', {}), [diagnostics]);

  return (
    <DocumentList
      documents={matches}
      details={['place', 'source', 'date']}
      header={() => (
        <TitleBar>
          <BackButton onPress={goBack} />
          <SearchField label="Search by name" value={query} onChangeText={setQuery} />
        </TitleBar>
      )}
      empty={
        <EmptyState glyph={SearchX} title="No files found" hint="Try another part of the name." />
      }
    />
  );
}
