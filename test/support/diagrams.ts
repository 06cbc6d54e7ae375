import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import type { HostedPage } from '../../scripts/page/hostPage';

const samples = readFileSync(join(__dirname, '../fixtures/diagram-types.md'), 'utf8');

/** The source of one diagram of each type that Mermaid has. */
export const DIAGRAM_TYPES = [...samples.matchAll(/```mermaid\n([^]*?)\n```\n/g)].map(
  (match) => match[1]!,
);

export const fenced = (source: string) => `\`\`\`mermaid\n${source}\n\`\`\`\n\n`;

export async function showDiagram(page: Page, host: HostedPage, source: string) {
  await host.show(fenced(source));
  const drawing = page.locator('figure > svg');
  await drawing.waitFor();
  return drawing;
}

/** Gives the SVG that the page sends to the viewer. */
export async function tapDiagram(host: HostedPage, target: Locator) {
  const [{ svg }] = await Promise.all([host.next('diagramTap'), target.click()]);
  return svg;
}
