// Prints a document as the app does, and reads the PDF back.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { printOn } from '../../dev/server/printWithChromium';
import { findChromium } from '../../scripts/chromium';
import { readPdf, type PdfPage } from '../support/readPdf';
import { expect, test as base } from './reader';

export const MARGIN = 42.5;

export const readCase = (name: string) =>
  readFileSync(join(__dirname, '../fixtures/cases', name), 'utf8');

export const times = (count: number, make: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => make(index));

export function table(
  columns: number,
  rows: number,
  cell = (row: number, column: number) => `r${row}c${column}.`,
) {
  const line = (make: (column: number) => string) => `|${times(columns, make).join('|')}|\n`;
  const body = times(rows, (row) => line((column) => cell(row, column)));
  return `${line((column) => `Head${column}.`)}${line(() => '-')}${body.join('')}\n`;
}

/** The numbers of the pages that hold a text. */
export const pagesWith = (pages: PdfPage[], text: string) =>
  pages.flatMap((page, index) => (page.text.includes(text) ? [index + 1] : []));

export const test = base.extend<{ print(text: string): Promise<PdfPage[]> }>({
  // Android's WebView has this smallest font size.
  launchOptions: { executablePath: findChromium(), args: ['--blink-settings=minimumFontSize=8'] },

  /** Every PDF must be A4, with no blank page and no text outside the margins. */
  print: ({ browser, reader }, provide) =>
    provide(async (text) => {
      await reader.show(text);
      const ready = reader.next('printReady');
      await reader.send({ type: 'print', job: 1, title: 'Notes', cssMargins: true });
      const { pages } = await readPdf(await printOn(browser, (await ready).html));

      for (const { width, height, runs } of pages) {
        expect([Math.round(width), Math.round(height)]).toEqual([595, 842]);
        expect(runs).not.toEqual([]);
        const outside = runs.filter(
          ({ left, right, baseline }) =>
            Math.min(left, width - right, baseline, height - baseline) < MARGIN - 1,
        );
        expect(outside).toEqual([]);
      }
      return pages;
    }),
});
