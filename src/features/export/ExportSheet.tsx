import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { safeFileName } from '@/core/fileNames';
import type { ExportSheetProps } from '@/features/shared/exportSheet';
import { showFailure } from '@/features/shared/showFailure';
import { useServices } from '@/services';
import { space } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { BAR_TEXT_GROWTH, Text } from '@/ui/Text';
import { Tile } from '@/ui/Tile';

import { describeProgress } from './describeProgress';
import { makePdf, type ExportProgress } from './makePdf';

const FAILED = "Couldn't create the PDF. Try again.";
const STARTING: ExportProgress = { stage: 'text', done: 0, total: 1 };

/** Makes the PDF while it is open, and hands it to the share sheet once it has closed. */
export function ExportSheet({ overlay, document, getPage }: ExportSheetProps): ReactElement {
  const { printer, sharing, diagnostics } = useServices();
  const [state, setState] = useState<ExportProgress | 'failed'>(STARTING);
  const pdf = useRef<Uint8Array>(null);
  const title = document.displayName;
  const name = safeFileName(title, 'pdf');
  const isWorking = overlay.isOpen && state !== 'failed';

  const onMade = useEffectEvent((bytes: Uint8Array) => {
    pdf.current = bytes;
    setState({ stage: 'ready' });
    overlay.close();
  });

  useEffect(() => {
    if (!isWorking) return;
    const work = new AbortController();
    makePdf({ page: getPage(), printer, title, signal: work.signal, onProgress: setState }).then(
      (bytes) => onMade(bytes),
      (error: unknown) => {
        if (work.signal.aborted) return;
        diagnostics.recordError(error);
        AccessibilityInfo.announceForAccessibility(FAILED);
        setState('failed');
      },
    );
    return () => work.abort();
  }, [diagnostics, getPage, isWorking, printer, title]);

  function cancel(): void {
    pdf.current = null;
    overlay.close();
  }

  // iOS cannot present the share sheet while this one is up or still closing.
  function onClosed(): void {
    const bytes = pdf.current;
    pdf.current = null;
    overlay.onClosed();
    if (!bytes) return;
    diagnostics.track('export_pdf', {});
    sharing
      .share({ documentId: document.id, name, mimeType: 'application/pdf', bytes })
      .catch(showFailure);
  }

  return (
    <Sheet
      overlay={{ isOpen: overlay.isOpen, close: cancel, onClosed }}
      title="Export PDF"
      subtitle="A4, light theme"
    >
      <Status name={name} state={state} />
      <View style={styles.row}>
        <Button label="Cancel" onPress={cancel} style={styles.grow} />
        {state === 'failed' && (
          <Button
            kind="primary"
            label="Try again"
            onPress={() => setState(STARTING)}
            style={styles.grow}
          />
        )}
      </View>
    </Sheet>
  );
}

interface StatusProps {
  name: string;
  state: ExportProgress | 'failed';
}

function Status({ name, state }: StatusProps): ReactElement {
  const progress = state === 'failed' ? null : describeProgress(state);
  return (
    <Card>
      <View style={styles.row}>
        <Tile glyph={progress ? FileText : CircleAlert} tone="danger" />
        <View style={styles.grow}>
          <Text
            variant="row"
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {name}
          </Text>
          <Text
            variant="detail"
            tone={progress ? 'faint' : 'danger'}
            role={progress ? undefined : 'alert'}
          >
            {progress?.text ?? FAILED}
          </Text>
        </View>
      </View>
      {progress && <ProgressBar label="Export progress" fraction={progress.fraction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  grow: { flex: 1 },
});
