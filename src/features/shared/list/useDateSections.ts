import { startOfToday } from 'date-fns/startOfToday';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { dateSectionFinder, type DateSection } from '@/core/dateSections';
import { useServices } from '@/services';

const CLOCK_CHECK_MS = 30_000;

/** Looking now and then also catches a changed clock or time zone, as a timer for midnight would not. */
function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_CHECK_MS);
  const wakeUp = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    wakeUp.remove();
  };
}

/** Gives a time's section, and a new function when the day changes. */
export function useDateSections(): (time: number) => DateSection {
  const { device } = useServices();
  const today = useSyncExternalStore(watchClock, () => startOfToday().getTime());
  return useMemo(() => dateSectionFinder(today, device.firstWeekday()), [device, today]);
}
