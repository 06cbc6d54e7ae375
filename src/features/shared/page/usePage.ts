import { useEffect, useEffectEvent, useState } from 'react';

import type { FromPage, PageChannel, PageEvent } from '@/core/pageMessages';

import { Page } from './Page';

/** After this many deaths within a minute, the document itself is the likely cause. */
const MAX_DEATHS = 3;
const MINUTE_MS = 60_000;

export interface PageLife {
  /** A new one after each death, so effects that depend on it send their state again. */
  page: Page;
  /** Counts the lives. */
  number: number;
  hasGivenUp: boolean;
  onDeath(): void;
  retry(): void;
}

export function usePage(): PageLife {
  const [{ page, number, deaths }, setLife] = useState(() => ({
    page: new Page(),
    number: 1,
    deaths: [] as number[],
  }));
  const restart = (recentDeaths: number[]): void =>
    setLife({ page: new Page(), number: number + 1, deaths: recentDeaths });
  return {
    page,
    number,
    hasGivenUp: deaths.length >= MAX_DEATHS,
    onDeath() {
      page.emit({ type: 'terminated' });
      restart([...deaths.filter((time) => Date.now() - time < MINUTE_MS), Date.now()]);
    },
    retry: () => restart([]),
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
