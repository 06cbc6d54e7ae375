import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

const PORT = process.env.PORT ?? '4173';
// Set APP_URL to test an app that is already being served.
const baseURL = process.env.APP_URL ?? `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    locale: 'en-US',
  },
  projects: [
    { name: 'page', testDir: 'test/page' },
    { name: 'flows', testDir: 'test/flows' },
  ],
  webServer: process.env.APP_URL
    ? undefined
    : {
        command: 'npm run preview',
        url: baseURL,
        env: { PORT },
        timeout: 600_000,
        // Lets the preview delete its build.
        gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
      },
});
