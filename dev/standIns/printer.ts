import type { Printer } from '@/core/printing';

/** Has the dev server print the HTML with Chromium: see dev/server/printEndpoint.ts. */
export const printer: Printer = {
  setsMargins: false,

  async print(html) {
    const response = await fetch('/dev/print', {
      method: 'POST',
      headers: { 'Content-Type': 'text/html; charset=utf-8' },
      body: html,
    });
    if (!response.ok) throw new Error(`Printing failed: ${await response.text()}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
