import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { ReaderParams } from '@/features/shared/navigation';
import type { Page } from '@/features/shared/page/Page';
import { usePageEvent } from '@/features/shared/page/usePage';
import { showFailure } from '@/features/shared/showFailure';
import { useLibrary } from '@/features/shared/useLibrary';
import type { Opened } from '@/library/types';

import { showOpeningNotices } from './openingNotices';
import { useReadingPlace } from './useReadingPlace';

export type ReadingState = { status: 'loading' | 'shown' } | { status: 'failed'; error: unknown };

interface Reading {
  state: ReadingState;
  currentLine(): number;
  reload(): void;
}

/** Puts a Document's text on the page at the reading place, also after the page has died. */
export function useReading(page: Page, params: ReaderParams): Reading {
  const { id, visit } = params;
  const library = useLibrary();
  const isFocused = useIsFocused();
  const { currentLine, moveTo } = useReadingPlace(params);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ id: string; state: ReadingState }>();
  const state: ReadingState = outcome && outcome.id === id ? outcome.state : { status: 'loading' };

  const show = useEffectEvent((openedId: string, opened: Opened) => {
    page.show(opened.text, currentLine());
    setOutcome({ id: openedId, state: { status: 'shown' } });
    if (isFocused) showOpeningNotices(library, openedId, opened).catch(showFailure);
  });

  useEffect(() => {
    if (!id) return;
    let isWanted = true;
    library.contents.open(id).then(
      (opened) => isWanted && show(id, opened),
      (error: unknown) => isWanted && setOutcome({ id, state: { status: 'failed', error } }),
    );
    return () => {
      isWanted = false;
    };
  }, [attempt, id, library, page, visit]);

  usePageEvent(page, 'scrolled', ({ line }) => {
    if (state.status === 'shown') moveTo(line);
  });

  return { state, currentLine, reload: () => setAttempt((count) => count + 1) };
}
