import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { lineAt } from '@/core/lines';
import type { Page } from '@/features/shared/page/Page';
import { usePageEvent } from '@/features/shared/page/usePage';

const DEBOUNCE_MS = 300;

interface Preview {
  /** False while it lags behind the typing, when its line numbers cannot be trusted. */
  isCurrent(): boolean;
  update(): void;
  /** Soon shows the current text, at the cursor. */
  follow(cursor: number): void;
  /** The line at the top of the preview, or the cursor's if the preview has yet to follow it. */
  currentLine(): number;
}

export function usePreview(page: Page, text: () => string, startLine: number): Preview {
  const shownText = useRef('');
  const topLine = useRef(startLine);
  const lastCursor = useRef(0);

  const isCurrent = (): boolean => text() === shownText.current;

  function update(): void {
    if (!isCurrent()) page.send({ type: 'update', text: text() });
    shownText.current = text();
  }

  const catchUp = useDebouncedCallback(() => {
    update();
    page.send({ type: 'follow', line: lineAt(text(), lastCursor.current) });
  }, DEBOUNCE_MS);

  useEffect(() => {
    shownText.current = text();
    page.show(text(), topLine.current);
  }, [page, text]);

  usePageEvent(page, 'scrolled', ({ line }) => {
    topLine.current = line;
  });

  return {
    isCurrent,
    update,
    follow(cursor) {
      lastCursor.current = cursor;
      catchUp();
    },
    currentLine: () => (catchUp.isPending() ? lineAt(text(), lastCursor.current) : topLine.current),
  };
}
