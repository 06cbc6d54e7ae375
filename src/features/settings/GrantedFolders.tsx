import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FolderGrant } from '@/core/records';
import { counted } from '@/features/shared/format';
import { summarize } from '@/features/shared/groups';
import { grantLook, REVOKED_GRANT } from '@/features/shared/looks';
import { showFailure } from '@/features/shared/showFailure';
import { useDocuments } from '@/features/shared/useDocuments';
import {
  DOWNLOAD_FOLDER_HINT,
  ONE_TIME_HINT,
  useFolderAccess,
} from '@/features/shared/useFolderAccess';
import { useLibrary, useLibraryState } from '@/features/shared/useLibrary';
import { useServices } from '@/services';
import { size, space } from '@/theme/tokens';
import { Footnote } from '@/ui/Footnote';
import { Row, rowPlace } from '@/ui/Row';
import { SectionLabel } from '@/ui/SectionLabel';
import { BAR_TEXT_GROWTH, Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';
import { Touchable } from '@/ui/Touchable';

export function GrantedFolders(): ReactElement {
  const library = useLibrary();
  const { keepsGrants } = useServices().folderAccess;
  const folderAccess = useFolderAccess();
  const grants = useLibraryState((state) => state.grants);
  const revokedGrants = useLibraryState((state) => state.revokedGrants);
  const documents = useDocuments();
  const byGrant = useMemo(() => summarize(documents, 'grantUri'), [documents]);
  const rowCount = grants.length + 1;

  function remove({ uri, label }: FolderGrant): void {
    library.grants
      .remove(uri)
      .then(
        () => showToast('done', `Removed ${label}. Its files stay in your library.`),
        showFailure,
      );
  }

  return (
    <>
      <SectionLabel title="Granted folders" />
      {grants.map((grant, index) => (
        <Row
          key={grant.uri}
          {...grantLook(grant)}
          place={rowPlace(index, rowCount)}
          detail={counted(byGrant.get(grant.uri)?.count ?? 0, 'file')}
          {...(revokedGrants.has(grant.uri) && {
            ...REVOKED_GRANT,
            onPress: () => folderAccess.repair(grant.uri),
          })}
          control={
            <Touchable
              aria-label={`Remove ${grant.label}`}
              onPress={() => remove(grant)}
              style={styles.remove}
            >
              <Text tone="danger" maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
                Remove
              </Text>
            </Touchable>
          }
        />
      ))}
      <Row
        tile={{ glyph: Plus, tone: 'accent' }}
        title="Add folder access"
        titleTone="accent"
        place={rowPlace(grants.length, rowCount)}
        onPress={folderAccess.add}
      />
      <Footnote>{keepsGrants ? DOWNLOAD_FOLDER_HINT : ONE_TIME_HINT}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  remove: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.m },
});
