import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { readerKey, useRootStack } from './useRootStack';

/** Lets start-up and a screen's transition finish first. */
const SETTLE_MS = 400;

/** Keeps a Reader loaded off screen, so that opening a file never waits for a WebView. */
export function useWarmReader(): void {
  const stack = useRootStack();
  const warmUp = useDebouncedCallback(() => {
    if (!readerKey(stack)) stack.preload('reader', {});
  }, SETTLE_MS);

  useEffect(() => {
    warmUp();
    return stack.addListener('state', warmUp);
  }, [stack, warmUp]);
}
