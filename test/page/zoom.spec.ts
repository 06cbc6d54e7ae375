import type { Locator, Page } from '@playwright/test';

import { pinch } from '../../scripts/page/pinch';
import { expect, frames, test } from './reader';

const MIDDLE = { x: 195, y: 420 };
const COLUMNS = ['Service', 'Owner', 'Region', 'Runtime', 'Replicas', 'Memory', 'Escalation'];
const WIDE_TABLE = `|${COLUMNS.join('|')}|\n|${'-|'.repeat(COLUMNS.length)}\n`;

const paragraphs = (count: number) =>
  Array.from({ length: count }, (_, paragraph) =>
    Array.from({ length: 60 }, (_, word) => `w${paragraph}x${word}`).join(' '),
  ).join('\n\n');

const scale = (page: Page) => page.evaluate(() => visualViewport!.scale);
const expectScale = (page: Page, value: number) =>
  expect.poll(() => scale(page)).toBeCloseTo(value, 1);

/** Where an element is on the screen, in points. */
const onScreen = (element: Locator) =>
  element.evaluate((target) => {
    const { x, y, width, height } = target.getBoundingClientRect();
    const { offsetLeft, offsetTop, scale: zoom } = visualViewport!;
    return {
      x: (x - offsetLeft) * zoom,
      y: (y - offsetTop) * zoom,
      width: width * zoom,
      height: height * zoom,
    };
  });

const expectColumnFillsScreen = (page: Page) =>
  expect(async () => {
    const { x, width } = await onScreen(page.locator('article'));
    expect(Math.abs(x) + Math.abs(width - page.viewportSize()!.width)).toBeLessThan(3);
  }).toPass({ timeout: 15_000 });

/** Marks the letter in the middle of the screen, and gives the way to see where it has gone. */
async function followLetter(page: Page) {
  const letter = await page.evaluateHandle(({ x, y }) => {
    const { offsetLeft, offsetTop, scale: zoom } = visualViewport!;
    return document.caretRangeFromPoint(offsetLeft + x / zoom, offsetTop + y / zoom)!;
  }, MIDDLE);
  return () =>
    letter.evaluate((range, middle) => {
      const { x, y, height } = range.getBoundingClientRect();
      const { offsetLeft, offsetTop, scale: zoom } = visualViewport!;
      // In the page's own pixels, in which a line is 26 high.
      return {
        across: Math.abs(x - offsetLeft - middle.x / zoom),
        down: Math.abs(y + height / 2 - offsetTop - middle.y / zoom),
      };
    }, MIDDLE);
}

test('a pinch zooms in at the fingers, up to 5×, and the text does not reflow', async ({
  page,
  reader,
}) => {
  await reader.show(paragraphs(300), 301);
  const drift = await followLetter(page);

  await pinch(page, { ...MIDDLE, by: 2.5 });
  await expect.poll(() => scale(page)).toBeGreaterThan(1.8);
  expect((await drift()).across).toBeLessThan(15);
  expect((await drift()).down).toBeLessThan(26);

  await pinch(page, { ...MIDDLE, by: 4 });
  await expectScale(page, 5);
  expect(await page.locator('article').evaluate((column) => column.clientWidth)).toBe(390);
});

test('below 1× the column widens around the line under the fingers, and narrows again', async ({
  page,
  reader,
}) => {
  await reader.show(paragraphs(2000), 2001);

  for (const by of [0.7, 0.3, 1.4]) {
    const drift = await followLetter(page);
    const before = await scale(page);
    await pinch(page, { ...MIDDLE, by });
    await expect.poll(() => scale(page)).not.toBeCloseTo(before, 1);
    await expectColumnFillsScreen(page);
    expect(await scale(page)).toBeLessThan(0.9);
    expect(await scale(page)).toBeGreaterThanOrEqual(0.5);
    expect((await drift()).down).toBeLessThan(30);
  }

  await pinch(page, { ...MIDDLE, by: 2.5 });
  await expect.poll(() => page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
});

test('a short page zooms out to 0.5×, which brings a wide table into view', async ({
  page,
  reader,
}) => {
  await reader.show(WIDE_TABLE);
  const lastColumn = page.getByRole('columnheader', { name: 'Escalation' });
  expect((await onScreen(lastColumn)).x).toBeGreaterThan(390);

  await pinch(page, { ...MIDDLE, by: 0.3 });
  await expectScale(page, 0.5);
  await expectColumnFillsScreen(page);
  const { x, width } = await onScreen(lastColumn);
  expect(x + width).toBeLessThan(390);
});

test('zoom steps reach both limits without a pinch, and a pinch still works after', async ({
  page,
  reader,
}) => {
  await reader.show(paragraphs(300), 301);
  const walk = async (step: 1 | -1, scales: number[]) => {
    for (const expected of scales) {
      await reader.send({ type: 'zoom', step });
      await expectScale(page, expected);
      await frames(page);
      await expectScale(page, expected);
    }
  };
  await walk(1, [1.5, 2, 3, 5, 5]);
  await walk(-1, [3, 2, 1.5, 1, 0.75, 0.5, 0.5]);
  await expectColumnFillsScreen(page);
  await walk(1, [0.75, 1]);
  await expectColumnFillsScreen(page);
  await expect(page.getByText(/^w150x0 /)).toBeInViewport();

  await pinch(page, { ...MIDDLE, by: 2.5 });
  await expect.poll(() => scale(page)).toBeGreaterThan(1.8);
});

for (const [name, by] of [
  ['0.5×', 0.3],
  ['5×', 3],
] as const) {
  test(`tasks, links and diagrams can be tapped at ${name}`, async ({ page, reader }) => {
    await reader.show(
      '- [ ] Pack\n\n[Map](https://example.com)\n\n```mermaid\nflowchart LR\nA --> B\n```',
    );
    await expect(page.locator('figure svg')).toBeVisible();
    await pinch(page, { ...MIDDLE, by });
    await pinch(page, { ...MIDDLE, by });
    await expectScale(page, parseFloat(name));
    if (by < 1) await expectColumnFillsScreen(page);

    for (const [selector, type] of [
      ['input', 'taskToggle'],
      ['p a', 'linkTap'],
      ['figure svg', 'diagramTap'],
    ] as const) {
      const target = page.locator(selector);
      await target.evaluate((element) =>
        element.scrollIntoView({ block: 'center', inline: 'center' }),
      );
      await frames(page);
      const { x, y, width, height } = await onScreen(target);
      const zoom = await scale(page);
      await page.touchscreen.tap((x + width / 2) / zoom, (y + height / 2) / zoom);
      await expect.poll(() => reader.heard(type)).toHaveLength(1);
    }
  });
}

for (const pinchFactor of [0.3, 4]) {
  test(`a new document opens at 1× after a pinch by ${pinchFactor}`, async ({ page, reader }) => {
    await reader.show(paragraphs(50));
    await pinch(page, { ...MIDDLE, by: pinchFactor });
    await expect.poll(() => scale(page)).not.toBeCloseTo(1, 1);

    await reader.show('# Short');
    await expectScale(page, 1);
    await expect.poll(() => onScreen(page.locator('h1'))).toMatchObject({ x: 20, y: 16 });
  });
}
