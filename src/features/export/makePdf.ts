import { Mutex } from 'async-mutex';

import type { PageChannel, PrintProgress } from '@/core/pageMessages';
import type { Printer } from '@/core/printing';

/** How long the page may say nothing. Only one enormous block keeps it from reporting. */
const PAGE_SILENCE_MS = 60_000;
const PRINT_MS = 30_000;
const PRINT_MS_PER_MEGABYTE = 30_000;

export type ExportProgress = PrintProgress | { stage: 'printing' } | { stage: 'ready' };

export interface PdfRequest {
  page: PageChannel;
  printer: Printer;
  title: string;
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

const printerTurns = new Mutex();
let lastJob = 0;

async function requestHtml(request: PdfRequest): Promise<string> {
  const { page, printer, title, signal, onProgress } = request;
  const job = ++lastJob;
  let subscriptions: (() => void)[] = [];
  let silence: ReturnType<typeof setTimeout> | undefined;

  try {
    return await new Promise<string>((resolve, reject) => {
      const fail = (reason: string): void => reject(new Error(reason));
      const expectWord = (): void => {
        clearTimeout(silence);
        silence = setTimeout(() => fail('The page stopped answering.'), PAGE_SILENCE_MS);
      };
      subscriptions = [
        page.on('printProgress', (event) => {
          if (event.job !== job) return;
          expectWord();
          onProgress(event.progress);
        }),
        page.on('printReady', (event) => event.job === job && resolve(event.html)),
        page.on('printFailed', (event) => event.job === job && fail('The page failed to print.')),
        page.on('terminated', () =>
          fail(`The WebView process terminated during print job ${job}.`),
        ),
      ];
      signal.addEventListener('abort', () => fail('The export was cancelled.'));
      expectWord();
      page.send({ type: 'print', job, title, cssMargins: !printer.setsMargins });
    });
  } catch (error) {
    page.send({ type: 'cancelPrint', job });
    throw error;
  } finally {
    clearTimeout(silence);
    for (const unsubscribe of subscriptions) unsubscribe();
  }
}

/** Neither system reports a print whose renderer died, so one that takes too long counts as dead. */
function printInTime(printer: Printer, html: string): Promise<Uint8Array> {
  const limit = PRINT_MS + (html.length / 1e6) * PRINT_MS_PER_MEGABYTE;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The printer stopped answering.')), limit);
    printer
      .print(html)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Rejects on a failure, a time-out or an abort. */
export async function makePdf(request: PdfRequest): Promise<Uint8Array> {
  const { printer, signal, onProgress } = request;
  const html = await requestHtml(request);
  onProgress({ stage: 'printing' });
  // A print cannot be stopped, and two at once hang. So a cancelled one still keeps its turn.
  const pdf = await printerTurns.runExclusive(() =>
    signal.aborted ? null : printInTime(printer, html),
  );
  if (!pdf || signal.aborted) throw new Error('The export was cancelled.');
  return pdf;
}
