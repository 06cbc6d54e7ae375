import type { Page } from '@playwright/test';
import axe from 'axe-core';

import type { HostedPage } from '../../scripts/page/hostPage';
import { lines } from '../support/markdownDocuments';
import { expect, frames, test } from './reader';

const EVERYTHING = `---
title: Plan
---
# Plan

A [link](https://example.com), \`code\`, $x^2$, a note[^1] and ${'unbroken'.repeat(12)}.

[![Build](https://example.com/b.svg)](https://example.com) ![Chart](chart.png)

${['NOTE', 'TIP', 'IMPORTANT', 'WARNING', 'CAUTION'].map((kind) => `> [!${kind}]\n> Text`).join('\n\n')}

- [x] Done
- [ ] To do

| Service | Owner | Region | Runtime | Replicas | Escalation |
|---|---|---|---|---|---|
| a | b | c | d | e | f |

\`\`\`ts
class Cart { total(): number { return sum('price', 3, this.items); } } // A comment
\`\`\`

\`\`\`mermaid
flowchart LR
  A --> B
\`\`\`

$$
${'a_i + '.repeat(30)}z
$$

<details><summary>More</summary>Folded</details>

[^1]: The note.
`;

for (const scheme of ['dark', 'light'] as const) {
  test(`every kind of block is accessible in the ${scheme} theme`, async ({ page, reader }) => {
    await reader.setAppearance({ scheme });
    await reader.show(EVERYTHING);
    await expect(page.locator('figure > svg, .hljs-comment, math')).toHaveCount(4);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
    expect(violations.map(({ id, nodes }) => [id, nodes[0]?.html])).toEqual([]);

    for (const control of await page.locator('button, input, summary').all()) {
      const { width, height } = (await control.boundingBox())!;
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }
  });
}

test('nothing sticks out at 320 wide with text at twice the size', async ({ page, reader }) => {
  await page.setViewportSize({ width: 320, height: 6000 });
  await reader.setAppearance({ textScale: 2 });
  await reader.show(`${EVERYTHING}\nInline $\\frac{${'x y '.repeat(30)}}{2}$ too.`);
  await expect(page.locator('figure > svg, math')).toHaveCount(4);
  await frames(page);
  expect(await page.locator('article').evaluate((node) => node.scrollWidth)).toBe(320);
});

test('on a tablet the text is a centred column', async ({ page, reader }) => {
  await page.setViewportSize({ width: 1200, height: 800 });
  await reader.show('Text');
  expect(await page.locator('p').boundingBox()).toMatchObject({ x: 260, width: 680 });
});

test('code is copied by its button and by a long press, but not by a tap', async ({
  page,
  reader,
}) => {
  const code = 'if (a < b) {\n\treturn "&amp;";\n}';
  await reader.show(`\`\`\`js\n${code}\n\`\`\``);
  await page.locator('pre').tap();
  await page.getByRole('button', { name: 'Copy code' }).tap();

  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 80, y: 70 }],
  });
  await expect.poll(() => reader.heard('copyCode').map(({ text }) => text)).toEqual([code, code]);
});

test('a split fence looks like one block and copies whole', async ({ page, reader }) => {
  const code = lines(20_000, (n) => `line ${n}`);
  await reader.show(`\`\`\`\n${code}\`\`\`\n\nAfter`);
  expect(await copyFirstCodeBlock(page, reader)).toBe(code.trimEnd());

  await page
    .locator('pre')
    .first()
    .evaluate((pre) => pre.scrollIntoView(false));
  const second = (await page.locator('pre').nth(1).boundingBox())!;
  const first = (await page.locator('pre').first().boundingBox())!;
  expect(second.y).toBeCloseTo(first.y + first.height, 1);
});

async function copyFirstCodeBlock(page: Page, reader: HostedPage) {
  const message = reader.next('copyCode');
  await page.getByRole('button', { name: 'Copy code' }).first().tap();
  return (await message).text;
}

test('a fence inside a split list copies whole', async ({ page, reader }) => {
  const code = lines(5000, (n) => `line ${n}`).trimEnd();
  const indentedFence = `~~~\n${code}\n~~~`.replace(/^/gm, '  ');
  await reader.show(`- Step\n${indentedFence}`);
  expect(await copyFirstCodeBlock(page, reader)).toBe(code);
});

test('a fence with an oversized line copies whole', async ({ page, reader }) => {
  const code = `first\n${'{"a":1},'.repeat(20_000)}\nlast`;
  await reader.show(`~~~\n${code}\n~~~`);
  expect(await copyFirstCodeBlock(page, reader)).toBe(code);
});

test('the pieces of a split table share their columns and scroll as one', async ({
  page,
  reader,
}) => {
  const rows = lines(
    10_000,
    (n) => `| ${n} | ${'wide '.repeat(n % 500 > 250 ? 5 : 1)} | a-long-service-name |`,
  );
  await reader.show(`| Id | Note | Name |\n|---|---|---|\n${rows}`, 9000);
  await reader.send({ type: 'jump', line: 9060 });
  await expect(page.locator('table').nth(2)).toBeAttached();
  await page
    .getByText('9060', { exact: true })
    .evaluate((cell) => cell.closest('.table')!.scrollBy(90, 0));
  await frames(page, 10);
  const edges = await page
    .locator('tbody tr:first-child')
    .evaluateAll((all) =>
      all.map((row) => [...row.children].map((cell) => cell.getBoundingClientRect().left).join()),
    );
  expect(new Set(edges).size).toBe(1);
  expect(edges[0]).toMatch(/^-69,/);
});
