// Files as people really write and save them. The expectations are model-labelled.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { setTaskBox } from '../../src/core/lines';
import { decodeText, encodeText } from '../../src/core/text';
import { expect, test, topOf } from './reader';

const bytesOf = (name) => new Uint8Array(readFileSync(join(__dirname, '../fixtures/cases', name)));
const textOf = (name) => decodeText(bytesOf(name)).text;

for (const [name, expected] of Object.entries<any>(JSON.parse(textOf('expected.json')))) {
  test(`${name}: ${expected.right}`, async ({ page, reader }) => {
    const { shows = [], hides = [], count = {}, jumps = {}, diagrams = 0, toggle } = expected;
    const article = page.locator('article');
    // Room below, so that any heading can reach the top.
    await reader.setAppearance({ bottomInset: 900 });
    await reader.show(textOf(name));

    await expect(article.locator('figure > svg')).toHaveCount(diagrams);
    for (const [selector, number] of Object.entries<number>(count)) {
      await expect(article.locator(selector)).toHaveCount(number);
    }
    for (const text of shows) await expect.poll(() => article.innerText()).toContain(text);
    for (const text of hides) await expect(article).not.toContainText(text);

    for (const [link, target] of Object.entries<number>(jumps)) {
      await page.getByRole('link', { name: link }).tap();
      await expect.poll(() => topOf(article.locator('h2').nth(target))).toBeCloseTo(12, -0.5);
      expect(reader.heard('linkTap')).toEqual([]);
    }

    if (toggle) {
      const toggled = reader.next('taskToggle');
      await page.getByRole('checkbox').nth(toggle.checkbox).tap();
      const { line, checked } = await toggled;
      expect(line).toBe(toggle.line);
      const before = bytesOf(name);
      const file = decodeText(before);
      const after = encodeText({ ...file, raw: setTaskBox(file.raw, line, checked)! });
      expect(after).toHaveLength(before.length);
      expect(after.filter((byte, at) => byte !== before[at])).toHaveLength(1);
    }
  });
}

/** The rectangles of an element's text, one a line. */
const textBoxes = (element) =>
  element.evaluate((node) => {
    const range = document.createRange();
    range.selectNodeContents(node);
    return [...range.getClientRects()].filter(({ width }) => width > 0).map((box) => box.toJSON());
  });
const overflowOf = (element) => element.evaluate((node) => node.scrollWidth - node.clientWidth);

test('a wide table scrolls by itself and splits no word', async ({ page, reader }) => {
  await page.setViewportSize({ width: 360, height: 800 });
  await reader.show(textOf('table-wide-a.md'));
  expect(await overflowOf(page.locator('.table'))).toBeGreaterThan(200);
  expect(await overflowOf(page.locator('html'))).toBe(0);
  for (const cell of await page.locator('th, td').all()) {
    const words = (await cell.innerText()).split(/[ -]/);
    expect((await textBoxes(cell)).length).toBeLessThanOrEqual(words.length);
  }
});

test('Arabic sits at the right edge, and English and code at the left', async ({
  page,
  reader,
}) => {
  await reader.show(`${textOf('rtl-a.md')}\n| الاسم | العدد |\n|---|---|\n| أ | 1 |`);
  const edges = async (selector) => (await textBoxes(page.locator(selector).first()))[0];
  expect((await edges('h1')).right).toBeCloseTo(370, 0);
  await expect(page.locator('li').first()).toHaveCSS('direction', 'rtl');
  expect((await edges('li + li')).right).toBeGreaterThan(340);
  expect((await edges('th')).right).toBeGreaterThan(340);
  expect((await edges('p')).left).toBe(20);
  expect((await edges('code')).left).toBeLessThan(40);
});

test('a block takes the direction of most of its words', async ({ page, reader }) => {
  await reader.show('API هي واجهة برمجة التطبيقات.\n\nThe word سلام means peace.');
  await expect(page.locator('p').first()).toHaveCSS('direction', 'rtl');
  await expect(page.locator('p').last()).toHaveCSS('direction', 'ltr');
});

test('box-drawing art lines up, joins and scrolls', async ({ page, reader }) => {
  await reader.show(textOf('box-art-a.md'));
  await page.evaluate(() => document.fonts.ready);
  const rows = await textBoxes(page.locator('pre code'));
  const lengths = textOf('box-art-a.md')
    .split('\n')
    .slice(1, 5)
    .map((line) => line.length);
  expect(rows).toHaveLength(4);
  rows.forEach((row, at) =>
    expect(row.width / lengths[at]!).toBeCloseTo(rows[0].width / lengths[0]!, 2),
  );
  expect(rows[1].top).toBeLessThanOrEqual(rows[0].bottom);
  expect(await overflowOf(page.locator('pre'))).toBeGreaterThan(0);
});
