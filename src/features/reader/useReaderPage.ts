import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import type { Page } from '@/features/shared/page/Page';
import { usePage, type PageLifecycle } from '@/features/shared/page/usePage';

interface ReaderPage {
  lifecycle: PageLifecycle;
  /** For overlays, whose props are fixed when they are presented. */
  getPage(): Page;
}

/** The Reader's page, which is reused from one Document to the next. */
export function useReaderPage(documentId: string | undefined): ReaderPage {
  const lifecycle = usePage();
  const currentPage = useRef(lifecycle.page);
  useEffect(() => {
    currentPage.current = lifecycle.page;
  }, [lifecycle.page]);

  // The crash limit applies to one Document.
  const resetCrashLimit = useEffectEvent(() => {
    if (lifecycle.hasReachedCrashLimit) lifecycle.restartPage();
  });
  useEffect(() => resetCrashLimit(), [documentId]);

  return { lifecycle, getPage: useCallback(() => currentPage.current, []) };
}
