import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** The browser for tests, benchmarks and the PDFs made in development. */
export function findChromium(): string {
  const path =
    process.env.CHROMIUM ??
    USUAL_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  return path;
}
