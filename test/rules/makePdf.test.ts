import { EventEmitter } from 'node:events';

import type { ToPage } from '@/core/pageMessages';
import { describeProgress } from '@/features/export/describeProgress';
import { makePdf, type ExportProgress } from '@/features/export/makePdf';

const PDF = new Uint8Array([1]);

let prints: { resolve(pdf: Uint8Array): void; reject(error: Error): void }[];

function startExport(setsMargins = false) {
  const events = new EventEmitter();
  const sent: ToPage[] = [];
  const progress: ExportProgress[] = [];
  const work = new AbortController();
  const outcome = makePdf({
    title: 'Notes',
    signal: work.signal,
    onProgress: (step) => progress.push(step),
    printer: {
      setsMargins,
      print: () => new Promise((resolve, reject) => prints.push({ resolve, reject })),
    },
    page: {
      send: (message) => sent.push(message),
      on(type, listener) {
        events.on(type, listener);
        return () => events.off(type, listener);
      },
    },
  }).catch(() => 'failed');
  const { job } = sent[0] as { job: number };
  async function pageSays(type: string, details = {}) {
    events.emit(type, { type, job, html: '<p>Notes</p>', ...details });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { outcome, sent, progress, job, events, pageSays, cancel: () => work.abort() };
}

beforeEach(() => {
  jest.useFakeTimers();
  prints = [];
});
afterEach(() => jest.useRealTimers());

test.each([true, false])('asks for CSS margins unless the printer sets them (%s)', async (sets) => {
  const { outcome, sent, pageSays, events } = startExport(sets);
  await pageSays('printReady');
  prints[0]!.resolve(PDF);

  expect(await outcome).toBe(PDF);
  expect(sent).toMatchObject([{ type: 'print', title: 'Notes', cssMargins: !sets }]);
  expect(events.eventNames()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test('ignores what the page says about an earlier export', async () => {
  const { outcome, job, pageSays } = startExport();
  await pageSays('printReady', { job: job - 1 });
  await pageSays('printFailed');

  expect(await outcome).toBe('failed');
  expect(prints).toEqual([]);
});

test('waits as long as the page reports progress, and gives up when it falls silent', async () => {
  const { outcome, sent, job, progress, pageSays } = startExport();
  for (let done = 0; done < 5; done++) {
    await jest.advanceTimersByTimeAsync(20_000);
    await pageSays('printProgress', { progress: { stage: 'diagrams', done, total: 9 } });
  }
  expect(progress).toHaveLength(5);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toBe('failed');
  expect(sent.at(-1)).toEqual({ type: 'cancelPrint', job });
});

test('a cancelled print is discarded, and the next one waits for it to end', async () => {
  const first = startExport();
  await first.pageSays('printReady');
  first.cancel();
  const neverStarted = startExport();
  await neverStarted.pageSays('printReady');
  neverStarted.cancel();
  const last = startExport();
  await last.pageSays('printReady');
  expect(prints).toHaveLength(1);

  prints[0]!.resolve(new Uint8Array());
  await jest.advanceTimersByTimeAsync(0);
  expect(prints).toHaveLength(2);
  prints[1]!.resolve(PDF);
  expect(await Promise.all([first.outcome, neverStarted.outcome, last.outcome])).toEqual([
    'failed',
    'failed',
    PDF,
  ]);
});

test.each([
  ['fails', () => prints[0]!.reject(new Error('No renderer'))],
  ['never answers', () => jest.advanceTimersByTimeAsync(31_000)],
])('trying again works after a printer that %s', async (_, misbehave) => {
  const first = startExport();
  await first.pageSays('printReady');
  await misbehave();
  expect(await first.outcome).toBe('failed');

  const second = startExport();
  await second.pageSays('printReady');
  prints[1]!.resolve(PDF);
  expect(await second.outcome).toBe(PDF);
});

test('the bar only moves forward, and counts diagrams from 1', () => {
  const steps = [
    describeProgress({ stage: 'text', done: 0, total: 0 }),
    describeProgress({ stage: 'text', done: 3, total: 4 }),
    describeProgress({ stage: 'diagrams', done: 0, total: 3 }),
    describeProgress({ stage: 'diagrams', done: 2, total: 3 }),
    describeProgress({ stage: 'printing' }),
    describeProgress({ stage: 'ready' }),
  ];
  const fractions = steps.map(({ fraction }) => fraction);
  expect(fractions).toEqual([...new Set([0, ...fractions, 1])].sort());
  expect(steps[3]!.text).toBe('Drawing diagram 3 of 3');
});
