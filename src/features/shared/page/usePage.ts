import { useEffect, useEffectEvent, useState } from 'react';

import type { FromPage, PageChannel, PageEvent } from '@/core/pageMessages';

import { Page } from './Page';

/** After this many crashes within `CRASH_WINDOW_MS`, the document itself is the likely cause. */
const MAX_CRASH_COUNT = 3;
const CRASH_WINDOW_MS = 60_000;

export interface PageLifecycle {
  /** Replaced after each crash, so effects that depend on it send their state again. */
  page: Page;
  /** Incremented whenever `page` is replaced. */
  generation: number;
  hasReachedCrashLimit: boolean;
  handleCrash(): void;
  restartPage(): void;
}

export function usePage(): PageLifecycle {
  const [{ page, generation, crashTimes }, setState] = useState(() => ({
    page: new Page(),
    generation: 1,
    crashTimes: [] as number[],
  }));
  const replacePage = (nextCrashTimes: number[]): void =>
    setState({ page: new Page(), generation: generation + 1, crashTimes: nextCrashTimes });
  return {
    page,
    generation,
    hasReachedCrashLimit: crashTimes.length >= MAX_CRASH_COUNT,
    handleCrash() {
      page.emitEvent({ type: 'terminated' });
      const now = Date.now();
      replacePage([...crashTimes.filter((time) => now - time < CRASH_WINDOW_MS), now]);
    },
    restartPage: () => replacePage([]),
  };
}

export function usePageEvent<Type extends FromPage['type']>(
  page: PageChannel,
  type: Type,
  listener: (event: PageEvent<Type>) => void,
): void {
  const handle = useEffectEvent(listener);
  useEffect(() => page.on(type, (event) => handle(event)), [page, type]);
}
