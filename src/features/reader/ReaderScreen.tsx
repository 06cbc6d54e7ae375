import { useIsFocused, useLocalSearchParams } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DocumentRecord } from '@/core/records';
import type { ExportSheetProps } from '@/features/shared/exportSheet';
import { Gone } from '@/features/shared/Gone';
import { openEditor, type ReaderParams } from '@/features/shared/navigation';
import { PageView } from '@/features/shared/page/PageView';
import { useDocument, useLibrary } from '@/features/shared/useLibrary';
import { themedStyles } from '@/theme/useTheme';
import type { Action } from '@/ui/ActionList';
import { FLOATING_BAR_ROOM } from '@/ui/FloatingBar';
import { present } from '@/ui/overlays';
import { Screen } from '@/ui/Screen';

import { documentActions } from './documentActions';
import { FindBar } from './FindBar';
import { PageCover } from './PageCover';
import { ReaderBar } from './ReaderBar';
import { ReaderHeader } from './ReaderHeader';
import { useReaderPage } from './useReaderPage';
import { useReading } from './useReading';
import { useTicks } from './useTicks';

interface Props {
  ExportSheet: ComponentType<ExportSheetProps>;
}

/** It is mounted ahead of need with no Document, so that its page is warm when one is opened. */
export function ReaderScreen({ ExportSheet }: Props): ReactElement {
  const styles = useStyles();
  const params = useLocalSearchParams<ReaderParams>();
  const library = useLibrary();
  const document = useDocument(params.id);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { lifecycle, getPage } = useReaderPage(params.id);
  const { page } = lifecycle;
  const reading = useReading(page, params);
  const isShown = reading.state.status === 'shown';
  useTicks(page, params.id, reading.reload);

  // A search ends with the text or the page that it was made in.
  const showing = `${params.id} ${params.visit} ${lifecycle.generation}`;
  const [findingIn, setFindingIn] = useState<string>();
  const isFinding = findingIn === showing;

  if (params.id && !document) return <Gone />;

  function actionsFor(shown: DocumentRecord): Action[] {
    const textActions = [
      { label: 'Edit', glyph: Pencil, onPress: () => openEditor(shown.id, reading.currentLine()) },
      {
        label: 'Export PDF',
        glyph: FileDown,
        onPress: () =>
          present((overlay) => (
            <ExportSheet overlay={overlay} document={shown} getPage={getPage} />
          )),
      },
    ];
    return [...(isShown ? textActions : []), ...documentActions(library, shown)];
  }

  return (
    <Screen paper>
      {isFinding ? (
        <FindBar page={page} onClose={() => setFindingIn(undefined)} />
      ) : (
        <ReaderHeader
          document={document}
          actionsFor={actionsFor}
          onZoom={(step) => page.send({ type: 'zoom', step })}
        />
      )}
      <View style={styles.page}>
        <PageView
          lifecycle={lifecycle}
          label="Document"
          documentName={document?.displayName ?? ''}
          bottomInset={insets.bottom + FLOATING_BAR_ROOM}
        />
        {isFocused && !isShown && <PageCover state={reading.state} onRetry={reading.reload} />}
      </View>
      {document && isShown && !isFinding && (
        <ReaderBar document={document} page={page} onFind={() => setFindingIn(showing)} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line },
}));
