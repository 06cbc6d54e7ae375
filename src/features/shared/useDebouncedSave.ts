import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback, type DebouncedState } from 'use-debounce';

const PAUSE_MS = 400;
const LONGEST_WAIT_MS = 3000;

/** Saves after a pause, and at once when the screen or the app is left: a kill may follow. */
export function useDebouncedSave<Args extends unknown[]>(
  save: (...args: Args) => void,
): DebouncedState<(...args: Args) => void> {
  const debounced = useDebouncedCallback(save, PAUSE_MS, {
    maxWait: LONGEST_WAIT_MS,
    flushOnExit: true,
  });
  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => debounced.flush());
    return () => leaving.remove();
  }, [debounced]);
  return debounced;
}
