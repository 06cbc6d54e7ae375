import FileText from 'lucide-react-native/icons/file-text';
import Import from 'lucide-react-native/icons/import';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { SOURCES } from '@/core/records';
import { summarize } from '@/features/shared/groups';
import { grantLook, REVOKED_GRANT, SOURCE_LOOKS } from '@/features/shared/looks';
import { useDocuments } from '@/features/shared/useDocuments';
import { useFolderAccess } from '@/features/shared/useFolderAccess';
import { useImport } from '@/features/shared/useImport';
import { useLibraryState } from '@/features/shared/useLibrary';
import { EmptyState } from '@/ui/EmptyState';
import { Row, rowPlace } from '@/ui/Row';
import { RowValue } from '@/ui/RowValue';
import { useContentPadding } from '@/ui/Screen';
import { SectionLabel } from '@/ui/SectionLabel';

import { GroupRow } from './GroupRow';

export function SourceGroups({
  refreshControl,
}: Pick<ScrollViewProps, 'refreshControl'>): ReactElement {
  const documents = useDocuments();
  const grants = useLibraryState((state) => state.grants);
  const revokedGrants = useLibraryState((state) => state.revokedGrants);
  const bySource = useMemo(() => summarize(documents, 'source'), [documents]);
  const byGrant = useMemo(() => summarize(documents, 'grantUri'), [documents]);
  const folderAccess = useFolderAccess();
  const importFiles = useImport();
  const padding = useContentPadding();
  const sources = SOURCES.filter((source) => bySource.has(source));

  if (sources.length === 0 && grants.length === 0) {
    return (
      <EmptyState
        glyph={FileText}
        title="No Markdown files yet."
        hint="Open one from a chat, or tap Import."
        action={{ label: 'Import', glyph: Import, onPress: importFiles }}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={padding} refreshControl={refreshControl}>
      {sources.length > 0 && <SectionLabel title="Received from" />}
      {sources.map((source, index) => (
        <GroupRow
          key={source}
          look={SOURCE_LOOKS[source]}
          summary={bySource.get(source)}
          place={rowPlace(index, sources.length)}
          href={`/source/${source}`}
        />
      ))}
      {grants.length > 0 && <SectionLabel title="Folder access" />}
      {grants.map((grant, index) =>
        revokedGrants.has(grant.uri) ? (
          <Row
            key={grant.uri}
            {...REVOKED_GRANT}
            title={grant.label}
            place={rowPlace(index, grants.length)}
            trailing={<RowValue leadsOn />}
            onPress={() => folderAccess.repair(grant.uri)}
          />
        ) : (
          <GroupRow
            key={grant.uri}
            look={grantLook(grant)}
            summary={byGrant.get(grant.uri)}
            place={rowPlace(index, grants.length)}
            // Not its URI: the router decodes parameters twice.
            href={`/grant/${index}`}
          />
        ),
      )}
    </ScrollView>
  );
}
