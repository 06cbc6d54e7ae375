import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';

import type { DiagnosticEvents, Diagnostics } from '@/core/diagnostics';

import { reportError, type ErrorReport } from './errorReport';

const BATCH_DELAY_MS = 30_000;
const MAX_QUEUED = 100;
const TIMEOUT_MS = 10_000;

export type SentEvent =
  | { name: keyof DiagnosticEvents; params: Record<string, string | number> }
  | ({ name: 'error' } & ErrorReport);

type Send = (events: SentEvent[]) => Promise<void>;

/** Batches events in memory for `send`, and does nothing without it. Nothing is sent twice. */
export function createDiagnostics(send: Send | null, batchDelayMs = BATCH_DELAY_MS): Diagnostics {
  let isEnabled = false;
  let isSending = false;
  let queue: SentEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function takeQueue(): SentEvent[] {
    clearTimeout(timer);
    timer = undefined;
    const events = queue;
    queue = [];
    return events;
  }

  async function flush(): Promise<void> {
    if (!send || isSending) return;
    isSending = true;
    while (queue.length > 0) await send(takeQueue()).catch(() => {});
    isSending = false;
  }

  function enqueue(event: SentEvent): void {
    if (!send || !isEnabled || queue.length >= MAX_QUEUED) return;
    queue.push(event);
    timer ??= setTimeout(flush, batchDelayMs);
    if (queue.length === MAX_QUEUED) void flush();
  }

  // Timers stop in the background, and most visits end before the batch is due.
  AppState.addEventListener('change', (state) => {
    if (state === 'background') void flush();
  });

  return {
    track: (name, params) => enqueue({ name, params }),
    recordError(error) {
      enqueue({ name: 'error', ...reportError(error) });
      void flush();
    },
    setEnabled(enabled) {
      isEnabled = enabled;
      if (!enabled) takeQueue();
    },
  };
}

/** Null when there is no endpoint to post to. */
export function postTo(
  endpoint: string | undefined,
  app: { version: string; system: string },
): Send | null {
  if (!endpoint) return null;
  return async (events) => {
    const request = new AbortController();
    const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
    await fetch(endpoint, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...app, events }),
      credentials: 'omit',
      redirect: 'error',
      signal: request.signal,
    }).finally(() => clearTimeout(timer));
  };
}
