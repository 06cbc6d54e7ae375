import { useRef, useState, type ReactElement } from 'react';

import { lineStart, setTaskBox } from '@/core/lines';
import type { DocumentRecord } from '@/core/records';
import { goBack } from '@/features/shared/navigation';
import { PageView } from '@/features/shared/page/PageView';
import { usePage, usePageEvent } from '@/features/shared/page/usePage';
import { useLibraryState } from '@/features/shared/useLibrary';
import { space } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { BarTitle, TitleBar } from '@/ui/TitleBar';

import { SourceInput } from './SourceInput';
import { SplitPanes } from './SplitPanes';
import { useDraft, type StartingPoint } from './useDraft';
import { useLeaving } from './useLeaving';
import { usePreview } from './usePreview';

interface Props {
  document: DocumentRecord;
  start: StartingPoint;
  /** The place that was being read. */
  line: number;
}

export function Editor({ document, start, line }: Props): ReactElement {
  const editorOnTop = useLibraryState((state) => state.settings.editorOnTop);
  const lifecycle = usePage();
  const draft = useDraft(document.id, start);
  const preview = usePreview(lifecycle.page, draft.text, line);
  const { isSaving, save } = useLeaving(document.id, draft, preview.currentLine);

  const [startOffset] = useState(() => Math.max(0, lineStart(draft.text(), Math.floor(line))));
  const cursor = useRef(startOffset);
  const [tickCount, setTickCount] = useState(0);

  // The input keeps its own text, so a tick in the preview has to give it a fresh start.
  usePageEvent(lifecycle.page, 'taskToggle', (task) => {
    const text = setTaskBox(draft.text(), task.line, task.checked);
    if (text === null || !preview.isCurrent())
      return lifecycle.page.send({ ...task, type: 'setTask', checked: !task.checked });
    draft.change(text);
    preview.update();
    setTickCount((count) => count + 1);
  });

  function type(text: string): void {
    draft.change(text);
    preview.follow(cursor.current);
  }

  function moveCursor(offset: number): void {
    if (offset !== cursor.current) preview.follow(offset);
    cursor.current = offset;
  }

  return (
    <>
      <TitleBar>
        <Button compact label="Discard" onPress={goBack} />
        <BarTitle
          centered
          title={document.displayName}
          subtitle={draft.isChanged ? 'Edited' : 'No changes'}
        />
        <Button compact kind="primary" label="Save" disabled={isSaving} onPress={save} />
      </TitleBar>
      <SplitPanes
        startsWithSource={editorOnTop}
        source={
          <SourceInput
            key={tickCount}
            current={() => ({ text: draft.text(), cursor: cursor.current })}
            readOnly={isSaving}
            onChangeText={type}
            onMoveCursor={moveCursor}
          />
        }
        preview={
          <PageView
            lifecycle={lifecycle}
            label="Preview"
            documentName={document.displayName}
            bottomInset={space.xl}
          />
        }
      />
    </>
  );
}
