// A program, because Jest's sandbox cannot drive a browser. It reads diagram sources as JSON, and
// writes for each the labels that the page shows and the SVG that it sends to the viewer.
import { json } from 'node:stream/consumers';

import { chromium } from '@playwright/test';

import { findChromium } from '../../scripts/chromium';
import { hostPage } from '../../scripts/page/hostPage';
import { showDiagram, tapDiagram } from './diagrams';

async function draw() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  const host = await hostPage(page);
  const drawn: { labels: string[]; svg: string }[] = [];
  for (const source of (await json(process.stdin)) as string[]) {
    const drawing = await showDiagram(page, host, source);
    const labels = await drawing.locator('text').allTextContents();
    drawn.push({ labels, svg: await tapDiagram(host, drawing) });
  }
  await browser.close();
  console.log(JSON.stringify(drawn));
}

void draw();
