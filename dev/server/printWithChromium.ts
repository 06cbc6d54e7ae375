import { chromium, type Browser } from '@playwright/test';

import { findChromium } from '../../scripts/chromium';
import { A4 } from '../../src/core/printing';

const IDLE_MS = 60_000;

let browser: Promise<Browser> | undefined;
let running = 0;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

/** Prints as Android's WebView does: on A4, with JavaScript off. Nothing is fetched. */
export async function printOn(printer: Browser, html: string): Promise<Buffer> {
  const context = await printer.newContext({ javaScriptEnabled: false, offline: true });
  try {
    const page = await context.newPage();
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({ width: `${A4.width / 72}in`, height: `${A4.height / 72}in` });
  } finally {
    await context.close();
  }
}

/** An open Chromium keeps the process alive. */
export function closePrinter(): void {
  // A browser that failed to start, or has died, has nothing left to close.
  browser?.then((open) => open.close()).catch(() => {});
  browser = undefined;
}

/** Keeps one Chromium between prints, because starting it takes longer than most prints do. */
export async function printWithChromium(html: string): Promise<Buffer> {
  clearTimeout(idleTimer);
  running += 1;
  try {
    browser ??= chromium.launch({
      executablePath: findChromium(),
      // Playwright's own handlers would keep the server alive after it is told to stop.
      handleSIGINT: false,
      handleSIGTERM: false,
      handleSIGHUP: false,
    });
    return await printOn(await browser, html);
  } catch (error) {
    closePrinter();
    throw error;
  } finally {
    running -= 1;
    if (running === 0) idleTimer = setTimeout(closePrinter, IDLE_MS);
  }
}
