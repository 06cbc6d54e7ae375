import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { Gone } from '@/features/shared/Gone';
import { goBack } from '@/features/shared/navigation';
import { showFailure } from '@/features/shared/showFailure';
import { useDocument, useLibrary } from '@/features/shared/useLibrary';
import { useServices } from '@/services';
import { Screen } from '@/ui/Screen';

import { Editor } from './Editor';
import type { StartingPoint } from './useDraft';

/** Reads the text, and any draft of it, before the editor appears. */
export function EditorScreen(): ReactElement {
  const { id, line } = useLocalSearchParams<{ id: string; line?: string }>();
  const library = useLibrary();
  const { diagnostics } = useServices();
  const document = useDocument(id);
  const [start, setStart] = useState<StartingPoint>();
  const exists = document !== undefined;

  useEffect(() => {
    if (!exists) return;
    diagnostics.track('editor_open', {});
    Promise.all([library.contents.read(id), library.drafts.read(id)]).then(
      ([stored, draft]) => setStart({ stored, draft }),
      (error: unknown) => {
        showFailure(error);
        goBack();
      },
    );
  }, [diagnostics, exists, id, library]);

  if (!document) return <Gone />;
  return (
    <Screen paper>
      {start && <Editor document={document} start={start} line={Number(line) || 1} />}
    </Screen>
  );
}
