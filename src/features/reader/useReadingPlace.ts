import { useCallback, useEffect, useRef } from 'react';

import type { ReaderParams } from '@/features/shared/navigation';
import { useDebouncedSave } from '@/features/shared/useDebouncedSave';
import { useLibrary } from '@/features/shared/useLibrary';

interface ReadingPlace {
  currentLine(): number;
  moveTo(line: number): void;
}

/** The source line at the top of the screen, which is remembered for the next visit. */
export function useReadingPlace({ id, line: startLine, visit }: ReaderParams): ReadingPlace {
  const library = useLibrary();
  const line = useRef(1);
  const remember = useDebouncedSave((documentId: string, lastLine: number) => {
    // The person asked for no change here, so a failure is not worth an interruption.
    library.documents.rememberPlace(documentId, lastLine).catch(() => {});
  });

  useEffect(() => {
    const remembered = library.store.getState().documents.get(id ?? '')?.readingLine;
    line.current = Number(startLine) || remembered || 1;
    return () => remember.flush();
  }, [id, library, remember, startLine, visit]);

  return {
    currentLine: useCallback(() => line.current, []),
    moveTo(newLine) {
      if (id && newLine !== line.current) remember(id, newLine);
      line.current = newLine;
    },
  };
}
