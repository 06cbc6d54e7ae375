import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const RETRY_INTERVAL_MS = 1000;

interface ModalPresentation {
  /** The Modal's `key`. A new value remounts it, which presents it again. */
  attempt: number;
  /** True on iOS until the Modal's `onShow` has fired. */
  isPending: boolean;
  markShown(): void;
}

/**
 * iOS refuses to present a Modal over the share sheet, a picker or the in-app browser, and React
 * Native neither reports that nor retries. This retries until the Modal is shown.
 */
export function useModalPresentation(): ModalPresentation {
  const [attempt, setAttempt] = useState(0);
  const [shownAttempt, setShownAttempt] = useState<number>();
  const isPending = Platform.OS === 'ios' && shownAttempt !== attempt;

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setAttempt(attempt + 1), RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [attempt, isPending]);

  return { attempt, isPending, markShown: () => setShownAttempt(attempt) };
}
