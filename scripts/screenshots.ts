// Redraws the README's strip of screenshots from the running app.
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from './chromium';
import { startPreview } from './previewServer';

const SCREEN = { width: 390, height: 800 };
const GAP = 24;

const tap = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

const SCENES: ((page: Page) => Promise<void>)[] = [
  async (page) => {
    await tap(page, 'WhatsApp');
    await tap(page, 'Checkout redesign');
  },
  (page) => tap(page, 'Move to folder'),
  async (page) => {
    await tap(page, 'Close');
    await tap(page, 'Back');
    await page.getByRole('heading', { name: 'WhatsApp' }).waitFor();
    await tap(page, 'Back');
    await page.getByRole('tab', { name: 'Recents' }).click();
  },
  async (page) => {
    await page.emulateMedia({ colorScheme: 'light' });
    for (const name of ['Checkout redesign', 'Outline', 'Flow']) await tap(page, name);
  },
  async (page) => {
    await tap(page, 'More');
    await page.getByRole('menuitem', { name: 'Edit' }).click();
  },
];

async function drawStrip(): Promise<void> {
  const preview = await startPreview();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const app = await browser.newPage({ viewport: SCREEN, isMobile: true, colorScheme: 'dark' });
  await app.goto(preview.url);

  let images = '';
  for (const scene of SCENES) {
    await scene(app);
    await app.waitForTimeout(2000);
    const picture = (await app.screenshot()).toString('base64');
    images += `<img src="data:image/png;base64,${picture}" style="border-radius:28px;outline:1px solid #8886">`;
  }

  const width = SCENES.length * (SCREEN.width + GAP);
  const strip = await browser.newPage({ viewport: { width, height: SCREEN.height + GAP } });
  await strip.setContent(`<body style="display:flex;gap:${GAP}px;margin:${GAP / 2}px">${images}`);
  await strip.screenshot({ path: join(__dirname, '../docs/screens.png'), omitBackground: true });
  await browser.close();
  await preview.close();
}

void drawStrip();
