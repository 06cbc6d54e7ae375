import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import type { Page } from '@/features/shared/page/Page';
import { usePage, type PageLife } from '@/features/shared/page/usePage';

interface ReaderPage {
  life: PageLife;
  /** For overlays, whose props are fixed when they are presented. */
  getPage(): Page;
}

/** The Reader's page, which is reused from one Document to the next. */
export function useReaderPage(documentId: string | undefined): ReaderPage {
  const life = usePage();
  const currentPage = useRef(life.page);
  useEffect(() => {
    currentPage.current = life.page;
  }, [life.page]);

  // The crash limit applies to one Document.
  const resetCrashLimit = useEffectEvent(() => {
    if (life.hasGivenUp) life.retry();
  });
  useEffect(() => resetCrashLimit(), [documentId]);

  return { life, getPage: useCallback(() => currentPage.current, []) };
}
