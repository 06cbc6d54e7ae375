// Draws every icon from assets/mark.svg. Run `npm run icons` after changing the mark.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { schemes } from '../src/theme/tokens';
import { findChromium } from './chromium';

const ROOT = join(__dirname, '..');
const { solid, onSolid, ink } = schemes.dark;

interface Icon {
  path: string;
  /** The mark's height, in percent of the picture's. */
  height: number;
  color: string;
  ground?: string;
  radius?: string;
  pixels?: number;
}

const ICONS: Icon[] = [
  { path: 'assets/icon.png', height: 62, color: onSolid, ground: solid },
  // Android may crop all but the middle 61% to a circle. It tints this one for themed icons too.
  { path: 'assets/adaptive-icon.png', height: 42, color: onSolid },
  // Android crops a splash to a circle too.
  { path: 'assets/splash-light.png', height: 76, color: solid },
  { path: 'assets/splash-dark.png', height: 76, color: ink },
  {
    path: 'dev/public/favicon.png',
    height: 72,
    color: onSolid,
    ground: solid,
    radius: '22%',
    pixels: 96,
  },
];

async function drawIcons(): Promise<void> {
  const mark = await readFile(join(ROOT, 'assets/mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();

  for (const { path, height, color, ground = 'none', radius = '0', pixels = 1024 } of ICONS) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center }
        div { color: ${color}; background: ${ground}; border-radius: ${radius} }
        svg { height: ${height}vh }
      </style>
      <div>${mark}</div>`);
    await page.screenshot({ path: join(ROOT, path), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
